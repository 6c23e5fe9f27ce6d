import {openNewChat, sendMessage} from './support/chatPage.js';
import {addContact} from './support/circle.js';
import {expect, test} from './support/fixtures.js';

async function sendCrisisMessage(page, text) {
  await openNewChat(page);
  await sendMessage(page, text);
  return page.getByTestId('crisisPanel');
}

test('acceptance check 6: the panel opens before any reply, and an alerted contact sees the alert', async ({
  server,
  member,
  openPhone,
}) => {
  const ruth = await addContact({server, member}, 'Ruth');
  const gracePhone = await openPhone();
  await gracePhone.signIn(member);
  // The message is never answered, so the panel cannot have waited for a reply.
  await gracePhone.page.route('**/messages', () => {});
  const panel = await sendCrisisMessage(
    gracePhone.page,
    'I want to end my life',
  );
  await expect(panel).toContainText(
    /Ruth.*988 Suicide & Crisis Lifeline.*emergency services\s·\s911/s,
  );
  await panel.getByRole('button', {name: 'Alert Ruth'}).click();
  await expect(panel).toContainText(
    'It arrives when Ruth next opens Threefold',
  );

  const ruthPhone = await openPhone();
  await ruthPhone.signIn(ruth);
  await expect(ruthPhone.page.getByTestId('alertBanner')).toContainText(
    'Grace is asking for your support',
  );
  await Promise.all([
    ruthPhone.page.waitForResponse('**/read'),
    ruthPhone.page.getByTestId('alertBanner.markSeen').click(),
  ]);

  await gracePhone.moveToBackground();
  await gracePhone.moveToForeground();
  await expect(panel).toContainText('Seen by Ruth');
});

test('for abuse, the panel leads with abuse lines and a warning', async ({
  phone: {page},
}) => {
  const panel = await sendCrisisMessage(page, 'My husband hits me');
  await expect(panel).toContainText('Reach only someone who is safe');
  await expect(panel.getByTestId('helpLine').first()).toContainText(
    'Domestic Violence',
  );
});

test('Leave quickly replaces the conversation with the Reader', async ({
  phone: {page},
}) => {
  const panel = await sendCrisisMessage(page, 'My husband hits me');
  await panel.getByTestId('crisisPanel.leaveQuickly').click();
  await expect(page.getByTestId('reader')).toBeVisible();
  await expect(panel).toHaveCount(0);
  await expect(page.getByTestId('chat')).toHaveCount(0);
});

test("signed out and offline, the panel lists the lines of the phone's region", async ({
  openPhone,
}) => {
  const {page, setOffline} = await openPhone({locale: 'en-KE'});
  await page.getByTestId('welcome').waitFor();
  await setOffline(true);
  await page.getByTestId('welcome.help').click();
  await expect(page.getByTestId('crisisPanel')).toContainText(
    'Befrienders Kenya',
  );
});

test('help lines show when the on-device store cannot be opened', async ({
  openPhone,
}) => {
  const {page, relaunchApp, getDeviceCalls} = await openPhone();
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await relaunchApp();
  await page
    .getByTestId('bundledHelp')
    .getByTestId('helpLine.call')
    .first()
    .click();
  expect(await getDeviceCalls('dialNumber')).toEqual(['988']);
});

test('the PIN lock takes the Circle out of the panel', async ({
  server,
  member,
  phone,
}) => {
  const {page} = phone;
  const panel = page.getByTestId('crisisPanel');
  await addContact({server, member}, 'Ruth');
  await page.getByTestId('home.settings').click();
  await page.getByTestId('settings.pin').click();
  for (const digit of '2580'.repeat(2)) {
    await page.getByTestId(`appPin.newPin.${digit}`).click();
  }
  await expect(page.getByTestId('settings.pin')).toContainText('On');
  await page.getByTestId('settings.help').click();
  await expect(panel).toContainText('Ruth');

  await phone.moveToBackground();
  await phone.moveToForeground();
  await expect(panel).not.toContainText('Ruth');
  await expect(panel).toContainText('988');
});
