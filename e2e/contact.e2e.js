import {getCircle} from '../__tests__/support/circle.js';
import {addContact, openCircle, SHARED_PHONE} from './support/circle.js';
import {expect, test} from './support/fixtures.js';

test('removing a contact returns to a list without them', async ({
  server,
  member,
  openPhone,
}) => {
  const ruth = await addContact({server, member}, 'Ruth');
  const {page} = await openCircle(openPhone, member);
  await page.getByTestId('circle.connection').click();
  await page.getByTestId('contact.remove').click();
  await page.getByTestId('confirmPopup.confirm').click();
  await expect(page.getByTestId('contact')).toBeHidden();
  await expect(page.getByTestId('circle.empty')).toBeVisible();
  expect((await getCircle(ruth)).connections).toEqual([]);
});

test('a number can be shared and taken back', async ({
  server,
  member,
  openPhone,
}) => {
  const ruth = await addContact({server, member}, 'Ruth');
  const getNumberSeenByRuth = async () =>
    (await getCircle(ruth)).connections[0].phone;
  const {page} = await openCircle(openPhone, member);
  await page.getByTestId('circle.connection').click();
  await page.getByTestId('contact.shareNumber').click();
  await page.getByTestId('shareNumber.phone').fill(SHARED_PHONE);
  await page.getByTestId('shareNumber.submit').click();
  await expect.poll(getNumberSeenByRuth).toBe(SHARED_PHONE);
  await page.getByTestId('contact.stopSharing').click();
  await expect.poll(getNumberSeenByRuth).toBeNull();
});

test('blocking a contact moves them to the blocked list', async ({
  server,
  member,
  openPhone,
}) => {
  await addContact({server, member}, 'Saul');
  const {page} = await openCircle(openPhone, member);
  await page.getByTestId('circle.connection').click();
  await page.getByTestId('contact.block').click();
  await page.getByTestId('confirmPopup.confirm').click();
  await expect(page.getByTestId('circle.empty')).toBeVisible();
  expect((await getCircle(member)).blocked).toMatchObject([
    {displayName: 'Saul'},
  ]);
});
