import {eq} from 'drizzle-orm';
import {fetchJournalAnswers, startPlan} from '../__tests__/support/plans.js';
import {lessons} from '../server/plans/tables.js';
import {expect} from './support/fixtures.js';
import {relaunchIntoLesson, startPlanOnPhone, test} from './support/learn.js';

test('passages are shown in the member’s translation', async ({
  member,
  phone,
}) => {
  await member.put('/me', {translation: 'WEB'});
  const enrollment = await startPlan(member);
  const {body} = await member.post('/scripture/WEB/passages', {
    references: enrollment.lessons[0].passages,
  });
  await relaunchIntoLesson(phone);

  await expect(phone.page.getByTestId('lesson.passage')).toContainText(
    body.items.map(({verses}) => verses[0].text),
  );
});

test('tapping Mark complete twice completes one day', async ({
  member,
  phone,
}) => {
  const enrollment = await startPlan(member, {pace: 'self'});
  await relaunchIntoLesson(phone);
  await phone.page.getByTestId('lesson.markComplete').dblclick({delay: 100});

  await expect(phone.page.getByTestId('lesson.completed')).toContainText(
    'Day 1 complete',
  );
  await expect.poll(enrollment.fetchEnrollment).toMatchObject({currentDay: 2});
});

test('Undo reopens the lesson', async ({member, phone}) => {
  const enrollment = await startPlan(member);
  await relaunchIntoLesson(phone);
  await phone.page.getByTestId('lesson.markComplete').click();
  await expect.poll(enrollment.fetchEnrollment).toMatchObject({currentDay: 2});

  await phone.page.getByTestId('lesson.undo').click();

  await expect(phone.page.getByTestId('lesson.markComplete')).toBeVisible();
  await expect.poll(enrollment.fetchEnrollment).toMatchObject({currentDay: 1});
});

test('going back saves an answer that was being typed', async ({
  member,
  phone,
}) => {
  await startPlan(member);
  await relaunchIntoLesson(phone);
  await phone.page
    .getByTestId('lesson.answer')
    .pressSequentially('I interrupt.');
  await phone.page.getByTestId('lesson.back').click();

  await expect
    .poll(() => fetchJournalAnswers(member))
    .toEqual(['I interrupt.']);
});

test('a whole daily plan is finished offline, reviewed and then synced', async ({
  member,
  phone,
  resumeAppAt,
}) => {
  const {page} = phone;
  const answers = [1, 2, 3, 4, 5, 6, 7].map((dayIndex) => `Answer ${dayIndex}`);
  await startPlanOnPhone(page);
  await phone.setOffline(true);
  await relaunchIntoLesson(phone);

  for (const [index, answer] of answers.entries()) {
    await expect(page.getByTestId('lesson.title')).toHaveText([
      `Day ${index + 1} of 7`,
    ]);
    if (index > 0) {
      await page.getByTestId('lesson.outcome.good').click();
    }
    await page.getByTestId('lesson.answer').fill(answer);
    await page.getByTestId('lesson.markComplete').click();
    await page.getByTestId('lesson.completed').waitFor();
    await resumeAppAt(`2027-03-0${index + 2}T09:00:00-05:00`);
    await page
      .getByTestId('lesson.next')
      .filter({hasText: /Open day|review/})
      .click();
  }

  await expect(page.getByTestId('planReview.entry')).toContainText(answers);
  await expect(page.getByTestId('planReview.practiceCount')).toContainText('6');
  await phone.setOffline(false);
  await expect(page.getByTestId('syncStatus')).toHaveCount(0);
  expect((await member.get('/enrollments')).body.items[0].status).toBe(
    'completed',
  );
  expect((await fetchJournalAnswers(member)).sort()).toEqual(answers);
});

test('a teaching loads no image and opens only help and https links', async ({
  member,
  phone,
  server,
}) => {
  const {page} = phone;
  const enrollment = await startPlan(member, {key: 'engagement-self'});
  const bodyMarkdown =
    '![picture](/picture.png) <b>bold</b> [call](tel:5550100) [site](https://example.org/) [help](threefold://help)';
  await server.db
    .update(lessons)
    .set({bodyMarkdown})
    .where(eq(lessons.id, enrollment.lessons[0].id));
  await relaunchIntoLesson(phone);
  const lesson = page.getByTestId('lesson');

  await expect(lesson.getByRole('link')).toHaveText(['site', 'help']);
  await expect(lesson.locator('img, b')).toHaveCount(0);
  await lesson.getByRole('link', {name: 'site'}).click();
  expect(await phone.getDeviceCalls('openUrl')).toEqual([
    'https://example.org/',
  ]);
  await lesson.getByRole('link', {name: 'help'}).click();
  await expect(page.getByTestId('crisisPanel')).toBeVisible();
});

test('a passage follows verses that the translation has moved', async ({
  member,
  phone,
  server,
}) => {
  await member.put('/me', {translation: 'WEB'});
  const enrollment = await startPlan(member, {key: 'engagement-god'});
  await server.db
    .update(lessons)
    .set({passages: ['Romans 16:25-27', 'Matthew 23:13']})
    .where(eq(lessons.id, enrollment.lessons[0].id));
  await relaunchIntoLesson(phone);

  await expect(phone.page.getByTestId('lesson.passage')).toContainText([
    'to him who is able to establish you',
    'you shut up the Kingdom of Heaven',
  ]);
});
