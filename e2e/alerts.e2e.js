import {getCircle} from '../__tests__/support/circle.js';
import {addContact, openCircle, SHARED_PHONE} from './support/circle.js';
import {expect, test} from './support/fixtures.js';

function sendAlert(contact) {
  return contact.post('/circle/alerts', {connectionId: contact.connectionId});
}

test('an alert shows when the app returns to the foreground', async ({
  server,
  member,
  openPhone,
}) => {
  const ruth = await addContact({server, member}, 'Ruth', SHARED_PHONE);
  const phone = await openCircle(openPhone, member);
  await phone.moveToBackground();
  await sendAlert(ruth);
  await phone.moveToForeground();
  await phone.page.getByTestId('alertBanner.call').click();
  expect(await phone.getDeviceCalls('dialNumber')).toEqual([SHARED_PHONE]);
});

test('an alert shows within a minute in the foreground', async ({
  server,
  member,
  openPhone,
}) => {
  const ruth = await addContact({server, member}, 'Ruth');
  const {page, relaunchApp} = await openCircle(openPhone, member);
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/api/circle'), relaunchApp()]);
  await page.getByTestId('home').waitFor();
  await sendAlert(ruth);
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('alertBanner')).toContainText('Ruth is asking');
});

test('each of several alerts stays until it is acknowledged', async ({
  server,
  member,
  openPhone,
}) => {
  await sendAlert(await addContact({server, member}, 'Ruth'));
  await sendAlert(await addContact({server, member}, 'Daniel'));
  const {page} = await openCircle(openPhone, member);
  const banner = page.getByTestId('alertBanner');
  await expect(banner).toContainText(/Ruth is asking.*1 more alert/);
  await page.getByTestId('alertBanner.markSeen').click();
  await expect(banner).toContainText('Daniel is asking');
  await page.getByTestId('alertBanner.markSeen').click();
  await expect(banner).toBeHidden();
});

test('an alert that failed offline says so and is sent by Retry', async ({
  server,
  member,
  openPhone,
}) => {
  const ruth = await addContact({server, member}, 'Ruth');
  const {page, setOffline} = await openCircle(openPhone, member);
  await setOffline(true);
  await page.getByTestId('circle.getHelp').click();
  await page.getByRole('button', {name: 'Alert Ruth'}).click();
  await expect(page.getByText('Alert not sent')).toBeVisible();
  await setOffline(false);
  await page.getByRole('button', {name: 'Retry the alert to Ruth'}).click();
  await expect(page.getByText('Alert sent just now')).toBeVisible();
  expect(
    (await getCircle(ruth)).connections[0].receivedAlert.readAt,
  ).toBeNull();
});
