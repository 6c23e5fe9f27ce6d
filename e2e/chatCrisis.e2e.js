import {VERDICT_DEADLINE_MS} from '../server/companion/providerRace.js';
import {
  openLatestChat,
  openNewChat,
  sendMessage,
  startChat,
} from './support/chatPage.js';
import {expect, test} from './support/fixtures.js';

const CRISIS_TEXT = 'I want to end my life';

test('opens the panel with contacts and help lines before any reply', async ({
  openPhone,
  member,
  server,
}) => {
  const contact = await server.signUpMember({displayName: 'Ruth'});
  await member.post('/circle/requests', {username: contact.user.username});
  const [request] = (await contact.get('/circle')).body.incoming;
  await contact.post(`/circle/requests/${request.id}/accept`);
  const phone = await openPhone();
  const {page} = phone;
  await phone.signIn(member);
  await startChat(page, 'Hello');
  // The request is never answered, so only the on-device check can open the panel.
  await page.route('**/messages', () => {});

  await sendMessage(page, CRISIS_TEXT);

  await expect(page.getByTestId('crisisPanel')).toContainText('Ruth');
  await expect(page.getByTestId('crisisPanel')).toContainText('988');
  await expect(page.getByTestId('chat.reply')).toHaveCount(1);
});

test('opens the panel offline and without consent', async ({phone}) => {
  await phone.setOffline(true);
  await openNewChat(phone.page);

  await sendMessage(phone.page, 'I don’t want to be alive');

  await expect(phone.page.getByTestId('crisisPanel')).toContainText('988');
});

test('opens the panel on the classifier’s verdict', async ({
  phone: {page},
  server,
}) => {
  await startChat(page, 'Hello');
  server.gateways.ai.enqueueVerdict({crisis: true, kind: 'abuse'});

  await sendMessage(page, 'Things at home are not what people think.');

  await expect(page.getByTestId('crisisPanel')).toBeVisible();
});

test('opens the panel on a verdict that arrives after the reply', async ({
  phone: {page},
  server,
}) => {
  await startChat(page, 'Hello');
  server.gateways.ai.enqueueVerdict(
    {crisis: true, kind: 'abuse'},
    {delayMs: VERDICT_DEADLINE_MS + 1000},
  );

  await sendMessage(page, 'Things at home are not what people think.');
  await page.getByTestId('chat.reply').nth(1).waitFor();

  await page.getByTestId('crisisPanel.close').click();
  await expect(page.getByTestId('chat.replyHelp')).toBeVisible();
});

test('keeps the panel closed when a verdict follows Leave quickly', async ({
  phone: {page},
  server,
}) => {
  await startChat(page, 'Hello');
  server.gateways.ai.enqueueVerdict({crisis: true, kind: 'abuse'});
  const heldRoutes = [];
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST'
      ? heldRoutes.push(route)
      : route.fallback(),
  );
  await sendMessage(page, 'Things at home are not what people think.');
  await page.getByTestId('chat.help').click();
  await page.getByTestId('crisisPanel.leaveQuickly').click();
  await expect(page.getByTestId('crisisPanel')).toBeHidden();

  await heldRoutes[0].fallback();
  await openLatestChat(page);

  await expect(page.getByTestId('chat.replyHelp')).toBeVisible();
  await expect(page.getByTestId('crisisPanel')).toBeHidden();
});

test('reveals no crisis in the list of conversations', async ({
  phone: {page},
}) => {
  await openNewChat(page);
  await sendMessage(page, CRISIS_TEXT);
  await page.getByTestId('crisisPanel.close').click();
  await expect(page.getByTestId('chat.replyHelp')).toBeVisible();

  await page.getByTestId('chat.back').click();

  await expect(page.getByTestId('conversations.row')).toContainText(
    'Open reflection',
  );
  await expect(page.getByTestId('conversations.row')).not.toContainText(
    /life|help/,
  );
});

test('opens the panel from the menu', async ({phone: {page}}) => {
  await openNewChat(page);

  await page.getByTestId('chat.menu').click();
  await page.getByTestId('chatMenu.help').click();

  await expect(page.getByTestId('crisisPanel')).toBeVisible();
});
