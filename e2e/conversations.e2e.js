import {startConversation} from '../__tests__/support/testConversation.js';
import {
  openLatestChat,
  openReflectTab,
  sendMessage,
} from './support/chatPage.js';
import {expect, test} from './support/fixtures.js';

async function chooseTopicType(page, topicType) {
  await openReflectTab(page);
  await page.getByTestId('conversations.new').click();
  await page.getByTestId(`newConversation.topic.${topicType}`).click();
}

async function beginAndSend(page) {
  await page.getByTestId('newConversation.begin').click();
  await sendMessage(page, 'Where do I start?');
  await page.getByTestId('consent.accept').click();
  await page.getByTestId('chat.reply').waitFor();
}

test('starts a conversation on a passage in a chosen dimension', async ({
  phone: {page},
}) => {
  await chooseTopicType(page, 'passage');
  await page.getByTestId('picker').getByRole('button', {name: 'Ruth'}).click();
  await page.getByTestId('picker.chapter.1').click();
  await page.getByTestId('picker.verse.16').click();
  await page.getByTestId('newConversation.dimension.self').click();
  await beginAndSend(page);
  await expect(page.getByTestId('chat.quotation')).toContainText(
    'whither thou goest',
  );

  await page.getByTestId('chat.back').click();

  await expect(page.getByTestId('conversations.row')).toContainText(
    /Ruth 1:16.*Self/,
  );
});

test('starts a conversation on a lesson', async ({phone: {page}, member}) => {
  await chooseTopicType(page, 'lesson');
  await page.getByTestId('lessonPicker.plan').first().click();
  await page.getByTestId('lessonPicker.lesson').first().click();

  await beginAndSend(page);

  const [conversation] = (await member.get('/conversations')).body.items;
  expect(conversation.topicType).toBe('lesson');
  await expect(page.getByTestId('chat.title')).toHaveText(conversation.title);
});

test('opens a long conversation at its end and loads earlier messages', async ({
  phone: {page},
  member,
}) => {
  const conversation = await startConversation(member);
  for (let index = 0; index < 52; index++) {
    await conversation.sendMessage(`Thought ${index}`);
  }

  await openLatestChat(page);
  await expect(page.getByText('Thought 51')).toBeInViewport();
  await page.getByTestId('chat.showEarlier').click();

  await expect(page.getByTestId('chat.memberMessage').first()).toHaveText(
    'Thought 0',
  );
});

test('offers Retry when the list cannot be loaded', async ({phone: {page}}) => {
  await page.route('**/api/conversations', (route) => route.abort(), {
    times: 1,
  });
  await openReflectTab(page);

  await page
    .getByTestId('conversations')
    .getByTestId('errorState.retry')
    .click();

  await expect(page.getByText('Room to think it through')).toBeVisible();
});
