import {playGame} from '../__tests__/support/games.js';
import {startPlan} from '../__tests__/support/plans.js';
import {expect} from './support/fixtures.js';
import {MONDAY_MORNING, test} from './support/learn.js';
import {getVerse, openChapter} from './support/reader.js';

test('a new member is invited to start a plan', async ({phone: {page}}) => {
  await expect(page.getByTestId('home.startPlan')).toContainText(
    'Start a plan',
  );
  await page.getByTestId('home.browsePlans').click();
  await expect(page.getByRole('heading', {name: 'Dating'})).toBeVisible();
});

test('Home shows each plan’s step and the totals after an offline relaunch', async ({
  member,
  phone,
}) => {
  const {page} = phone;
  const marriage = await startPlan(member, {pace: 'self'});
  await Promise.all(
    [1, 2, 3, 4].map((dayIndex) => marriage.completeDay(dayIndex)),
  );
  await startPlan(member, {key: 'trust-god'});
  await phone.relaunchApp();
  await expect(page.getByTestId('home.step')).toHaveCount(2);
  // Opening a lesson reads storage, which waits for the earlier writes.
  await page.getByTestId('home.openLesson').click();
  await page.getByTestId('lesson.heading').waitFor();

  await phone.setOffline(true);
  await phone.relaunchApp();

  await expect(page.getByTestId('home.step')).toContainText([
    'Day 1 of 7',
    'Day 5 of 7',
  ]);
  await expect(page.getByTestId('home.completed.others')).toHaveText('4');
});

test('backgrounded at 23:58, day 2 is open at 00:02 with no restart', async ({
  member,
  phone: {page},
  resumeAppAt,
}) => {
  const {completeDay} = await startPlan(member);
  await completeDay(1, {completedAt: MONDAY_MORNING});
  await resumeAppAt('2027-03-01T23:58:00-05:00');
  await expect(page.getByTestId('home.step')).toContainText(
    'Day 2 opens tomorrow',
  );

  await resumeAppAt('2027-03-02T00:02:00-05:00');

  await expect(page.getByTestId('home.step')).toContainText(
    'Today · Day 2 of 7',
  );
});

test('Reflect on Home starts a new conversation', async ({phone: {page}}) => {
  await page.getByTestId('home.reflect').click();
  await page.getByTestId('newConversation.begin').click();

  await expect(page.getByTestId('chat.empty')).toBeVisible();
});

test('Home leads back to the reading position', async ({phone: {page}}) => {
  const readingCard = page.getByTestId('home.continueReading');
  await openChapter(page, 'Ruth', 2);
  await expect(getVerse(page, 1)).toContainText('Naomi');
  await page.getByTestId('reader.home').click();

  await expect(readingCard).toContainText('Ruth 2');
  await readingCard.click();

  await expect(
    page.getByRole('tab', {name: 'Read', selected: true}),
  ).toBeVisible();
});

test('Home shows the game streak', async ({member, phone}) => {
  await playGame(member, {endedAt: MONDAY_MORNING});
  await phone.relaunchApp();

  await expect(phone.page.getByTestId('home.streak')).toContainText(
    '1-day streak',
  );
});
