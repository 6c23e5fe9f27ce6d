import {getCircle, sendRequest} from '../__tests__/support/circle.js';
import {circleLinks} from '../server/circle/tables.js';
import {openCircle} from './support/circle.js';
import {expect, test} from './support/fixtures.js';

async function submitUsername(page, username) {
  await page.getByTestId('circle.add').click();
  await page.getByTestId('addContact.username').fill(username);
  await page.getByTestId('addContact.send').click();
}

test('acceptance check 9: an unknown username shows the neutral message and creates no link', async ({
  server,
  member,
  openPhone,
}) => {
  const linkCount = await server.db.$count(circleLinks);
  const {page} = await openCircle(openPhone, member);
  await submitUsername(page, 'nobody_x');
  await expect(
    page.getByText('Request sent if that user exists'),
  ).toBeVisible();
  await expect(page.getByTestId('circle.sent')).toContainText('@nobody_x');
  expect(await server.db.$count(circleLinks)).toBe(linkCount);

  const newcomer = await server.signUpMember({username: 'nobody_x'});
  const {page: newcomerPage} = await openCircle(openPhone, newcomer);
  await newcomerPage.getByTestId('circle.tabs.incoming').click();
  await expect(newcomerPage.getByText('No requests waiting')).toBeVisible();
});

test('acceptance check 10: an accepted request connects both members and shares no notes', async ({
  server,
  member,
  openPhone,
}) => {
  const ruth = await server.signUpMember({displayName: 'Ruth'});
  const note = await member.put('/notes/John/3/16', {
    text: 'A private note',
    updatedAt: new Date(server.clock.now()).toISOString(),
  });
  expect(note.status).toBe(200);
  const {page: gracePage} = await openCircle(openPhone, member);
  await submitUsername(gracePage, ` @${ruth.user.username.toUpperCase()}`);
  await expect(
    gracePage.getByText('Request sent if that user exists'),
  ).toBeVisible();

  const {page: ruthPage} = await openCircle(openPhone, ruth);
  await expect(ruthPage.getByTestId('tabs.circle.badge')).toHaveText('1');
  await ruthPage.getByTestId('circle.tabs.incoming').click();
  await ruthPage.getByTestId('circle.incoming.accept').click();
  await expect(ruthPage.getByTestId('tabs.circle.badge')).toBeHidden();
  await ruthPage.getByTestId('circle.tabs.connections').click();
  await expect(ruthPage.getByTestId('circle.connection')).toContainText(
    'Grace',
  );

  await gracePage.getByTestId('circle.refresh').click();
  await gracePage.getByTestId('circle.tabs.connections').click();
  await expect(gracePage.getByTestId('circle.connection')).toContainText(
    'Ruth',
  );
  expect((await ruth.get('/notes')).body.items).toEqual([]);
});

test('adding yourself shows an error beside the field', async ({
  member,
  openPhone,
}) => {
  const {page} = await openCircle(openPhone, member);
  await submitUsername(page, member.user.username);
  await expect(page.getByTestId('addContact.username.error')).toContainText(
    'your own username',
  );
});

test('a request that failed offline is sent by Retry', async ({
  member,
  openPhone,
}) => {
  const {page, setOffline} = await openCircle(openPhone, member);
  await setOffline(true);
  await submitUsername(page, 'naomi');
  await expect(page.getByTestId('addContact.error')).toBeVisible();
  await setOffline(false);
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByTestId('circle.sent')).toContainText('@naomi');
  await page.getByTestId('circle.add').click();
  await expect(page.getByTestId('addContact.username')).toHaveValue('');
});

test('a sent request can be cancelled', async ({member, openPhone}) => {
  await sendRequest(member, 'naomi');
  const {page} = await openCircle(openPhone, member);
  await page.getByTestId('circle.tabs.sent').click();
  await page.getByTestId('circle.sent.cancel').click();
  await expect(page.getByText('No requests sent')).toBeVisible();
});

test('an incoming request can be declined', async ({
  server,
  member,
  openPhone,
}) => {
  await sendRequest(await server.signUpMember(), member.user.username);
  const {page} = await openCircle(openPhone, member);
  await page.getByTestId('circle.tabs.incoming').click();
  await page.getByTestId('circle.incoming.decline').click();
  await expect(page.getByText('No requests waiting')).toBeVisible();
  expect((await getCircle(member)).connections).toEqual([]);
});

test('a requester can be blocked and unblocked', async ({
  server,
  member,
  openPhone,
}) => {
  await sendRequest(
    await server.signUpMember({displayName: 'Saul'}),
    member.user.username,
  );
  const {page} = await openCircle(openPhone, member);
  await page.getByTestId('circle.tabs.incoming').click();
  await page.getByTestId('circle.incoming.block').click();
  await page.getByTestId('confirmPopup.confirm').click();
  await page.getByTestId('circle.blockedPeople').click();
  await page.getByRole('button', {name: 'Unblock Saul'}).click();
  await page.getByTestId('confirmPopup.confirm').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});
