import {
  openLatestChat,
  openNewChat,
  sendMessage,
  startChat,
} from './support/chatPage.js';
import {expect, test} from './support/fixtures.js';

const MESSAGE = 'I get defensive whenever we talk about money.';

test('asks for consent once, naming the provider', async ({phone: {page}}) => {
  await openNewChat(page);
  await expect(page.getByTestId('chat.careNote')).toContainText(
    'Not professional care',
  );
  await sendMessage(page, MESSAGE);
  await expect(page.getByTestId('consent')).toContainText(
    'Your messages go to a local stand-in',
  );
  await page.getByTestId('consent.accept').click();
  await expect(page.getByTestId('chat.reply')).toHaveCount(1);

  await sendMessage(page, 'Yes');

  await expect(page.getByTestId('chat.reply')).toHaveCount(2);
});

test('sends nothing and keeps the text when consent is declined', async ({
  phone: {page},
  member,
}) => {
  await openNewChat(page);
  await sendMessage(page, MESSAGE);

  await page.getByTestId('consent.decline').click();

  await expect(page.getByTestId('chat.input')).toHaveValue(MESSAGE);
  expect((await member.get('/conversations')).body.items).toEqual([]);
});

test('asks again after consent is withdrawn on another phone', async ({
  phone: {page},
  member,
}) => {
  await startChat(page, MESSAGE);
  await member.put('/me', {companionConsent: false});

  await sendMessage(page, 'Yes');
  await page.getByTestId('consent.accept').click();

  await expect(page.getByTestId('chat.reply')).toHaveCount(2);
  await expect(page.getByTestId('chat.memberMessage')).toHaveText([
    MESSAGE,
    'Yes',
  ]);
});

test('sets a verified quotation apart and opens its chip in the Reader', async ({
  phone: {page},
  server,
}) => {
  server.gateways.ai.enqueueReply(
    'Try this:\n\n> “A soft answer turneth away wrath” (Proverbs 15:1)',
  );
  await startChat(page, MESSAGE);
  await expect(page.getByTestId('chat.quotation')).toHaveText(
    'A soft answer turneth away wrath',
  );

  await page.getByRole('button', {name: 'Read Proverbs 15:1'}).click();

  await expect(page.getByText(/grievous words stir up anger/)).toBeVisible();
});

test('shows messages in the chosen font and size', async ({
  phone: {page},
  server,
}) => {
  server.gateways.ai.enqueueReply(
    'Try this:\n\n> “A soft answer turneth away wrath” (Proverbs 15:1)',
  );
  await startChat(page, MESSAGE);

  await page.getByTestId('chat.menu').click();
  await page.getByTestId('chatMenu.readingSettings').click();
  await page.getByTestId('readingSettings.increase').click();
  await page.getByTestId('readingSettings.fontFamily.dyslexic').click();

  for (const text of [MESSAGE, 'Try this', 'A soft answer']) {
    const element = page.getByTestId('chat').getByText(text);
    await expect(element).toHaveCSS('font-size', '20px');
    await expect(element).toHaveCSS('font-family', /OpenDyslexic/);
  }
});

test('acceptance check 7: an invented reference is removed and marked as not verified', async ({
  phone: {page},
  server,
}) => {
  server.gateways.ai.enqueueReply(
    'Waiting is hard (Hezekiah 3:4). James 1:19 may help.',
  );

  await startChat(page, MESSAGE);

  await expect(page.getByTestId('chat.reply')).not.toContainText('Hezekiah');
  await expect(page.getByTestId('chat.citation')).toHaveText([/James 1:19/]);
  await expect(page.getByTestId('chat.unverified')).toContainText(
    'reference not verified',
  );
});

test('retries a failed reply without a duplicate', async ({
  phone: {page},
  server,
}) => {
  await startChat(page, MESSAGE);
  server.gateways.ai.enqueueReply(new Error('Provider failure'));
  await sendMessage(page, 'Yes');

  await page.getByTestId('chat.retry').click();

  await expect(page.getByTestId('chat.reply')).toHaveCount(2);
  await expect(page.getByTestId('chat.memberMessage')).toHaveText([
    MESSAGE,
    'Yes',
  ]);
});

test('keeps a conversation that began offline across a restart', async ({
  openPhone,
  member,
}) => {
  await member.put('/me', {companionConsent: true});
  const phone = await openPhone();
  const {page} = phone;
  await phone.signIn(member);
  await phone.setOffline(true);
  await openNewChat(page);
  await sendMessage(page, MESSAGE);
  await expect(page.getByTestId('chat.retry')).toBeVisible();

  await phone.relaunchApp();
  await phone.setOffline(false);
  await openLatestChat(page);
  await page.getByTestId('chat.retry').click();

  await expect(page.getByTestId('chat.reply')).toHaveCount(1);
  await expect(page.getByTestId('chat.memberMessage')).toHaveText([MESSAGE]);
});

test('restores a draft after a restart', async ({phone}) => {
  const {page} = phone;
  await startChat(page, MESSAGE);
  await page.getByTestId('chat.input').fill('Half a thought');

  await phone.relaunchApp();
  await openLatestChat(page);

  await expect(page.getByTestId('chat.input')).toHaveValue('Half a thought');
});

test('keeps a message that is too long and says why', async ({
  phone: {page},
}) => {
  const longText = 'word '.repeat(500);
  await openNewChat(page);

  await sendMessage(page, longText);

  await expect(page.getByTestId('chat.input.error')).toContainText(
    '2,000 characters',
  );
  await expect(page.getByTestId('chat.input')).toHaveValue(longText);
});

test('reports a reply to the editors', async ({phone: {page}, server}) => {
  server.gateways.ai.enqueueReply('That is your own fault.');
  await startChat(page, MESSAGE);

  await page.getByTestId('chat.report').click();
  await page.getByTestId('report.reason.unkind').click();
  await page.getByTestId('report.send').click();

  await expect(
    page.getByRole('button', {name: 'Reply reported'}),
  ).toBeVisible();
  expect(await server.features.companion.listReportedReplies()).toContainEqual(
    expect.objectContaining({
      text: 'That is your own fault.',
      reason: 'unkind',
    }),
  );
});

test('deletes a conversation', async ({phone: {page}, member}) => {
  await startChat(page, MESSAGE);

  await page.getByTestId('chat.menu').click();
  await page.getByTestId('chatMenu.delete').click();
  await page.getByTestId('confirmPopup.confirm').click();

  await expect(page.getByText('Room to think it through')).toBeVisible();
  expect((await member.get('/conversations')).body.items).toEqual([]);
});

test('says so when the server has no provider', async ({phone: {page}}) => {
  await page.route('**/api/companion', (route) =>
    route.fulfill({json: {providerName: null}}),
  );

  await openNewChat(page);

  await expect(page.getByTestId('chat.unavailable')).toContainText(
    'Crisis help still works',
  );
});

test('warns before signing out with an unsent message', async ({phone}) => {
  const {page} = phone;
  await startChat(page, MESSAGE);
  await phone.setOffline(true);
  await sendMessage(page, 'Yes');
  await page.getByTestId('chat.retry').waitFor();
  await phone.relaunchApp();

  await page.getByTestId('home.settings').click();
  await page.getByTestId('settings.signOut').click();

  await expect(page.getByTestId('signOutPopup')).toContainText('1 change');
});
