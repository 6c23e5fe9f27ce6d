import {fetchJournalAnswers, startPlan} from '../__tests__/support/plans.js';
import {expect, test} from './support/fixtures.js';

test.beforeEach(async ({member, phone}) => {
  const {editJournal} = await startPlan(member, {pace: 'self'});
  await editJournal(1, {answer: 'The mortgage worries me.'});
  await editJournal(2, {answer: 'We laughed at breakfast.'});
  await phone.relaunchApp();
  await phone.page.getByRole('tab', {name: 'Learn'}).click();
  await phone.page.getByTestId('catalogue.journal').click();
});

test('a searched answer opens in its lesson', async ({phone: {page}}) => {
  await page.getByTestId('journal.search').fill('Mortgage');
  await expect(page.getByTestId('journal.entry')).toHaveCount(1);
  await page.getByTestId('journal.openLesson').click();

  await expect(page.getByTestId('lesson.answer')).toHaveValue(
    'The mortgage worries me.',
  );
});

test('a deleted answer leaves the list and the server', async ({
  member,
  phone: {page},
}) => {
  await page.getByTestId('journal.delete').first().click();
  await page.getByTestId('confirmPopup.confirm').click();

  await expect(page.getByTestId('journal.entry')).toHaveText([/mortgage/]);
  await expect
    .poll(() => fetchJournalAnswers(member))
    .toEqual(['The mortgage worries me.', '']);
});
