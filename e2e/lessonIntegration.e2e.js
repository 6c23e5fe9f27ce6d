import {parseReference} from '@threefold/rules/references.js';
import {startPlan} from '../__tests__/support/plans.js';
import {sendMessage} from './support/chatPage.js';
import {expect} from './support/fixtures.js';
import {relaunchIntoLesson, test} from './support/learn.js';
import {getVerse} from './support/reader.js';

let lesson;

test.beforeEach(async ({member, phone}) => {
  [lesson] = (await startPlan(member, {key: 'trust-god'})).lessons;
  await relaunchIntoLesson(phone);
});

test('"Discuss with companion" starts a conversation on the lesson and its dimension', async ({
  member,
  phone: {page},
}) => {
  await page.getByTestId('lesson.discuss').click();
  await sendMessage(page, 'How do I start?');
  await page.getByTestId('consent.accept').click();
  await page.getByTestId('chat.reply').waitFor();

  expect((await member.get('/conversations')).body.items).toMatchObject([
    {topicType: 'lesson', topicRef: lesson.id, dimension: 'god'},
  ]);
});

test('a passage opens at its verse, and Back returns to the lesson', async ({
  phone: {page},
}) => {
  const {verse} = parseReference(lesson.passages[0]);

  await page.getByTestId('lesson.reference').first().click();
  await expect(getVerse(page, verse ?? 1, 'passage')).toBeInViewport();
  await page.getByTestId('passage.back').click();

  await expect(page.getByTestId('passage')).toHaveCount(0);
  await expect(page.getByTestId('lesson.reference').first()).toBeInViewport();
});

test('the teaching is shown in the chosen font and size', async ({
  phone: {page},
}) => {
  const [plainWords] = lesson.bodyMarkdown.match(/(?: [a-z]+){6}/);

  await page.getByTestId('lesson.settings').click();
  await page.getByTestId('readingSettings.increase').click();
  await page.getByTestId('readingSettings.fontFamily.dyslexic').click();

  const teaching = page.getByTestId('lesson').getByText(plainWords);
  await expect(teaching).toHaveCSS('font-size', '20px');
  await expect(teaching).toHaveCSS('font-family', /OpenDyslexic/);
});
