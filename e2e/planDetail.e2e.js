import {expect} from './support/fixtures.js';
import {
  completeNextLesson,
  openPlanDetail,
  startPlanOnPhone,
  test,
} from './support/learn.js';

async function leavePlan(page) {
  await page.getByTestId('planDetail.leave').click();
  await page.getByTestId('confirmPopup.confirm').click();
}

test('acceptance check 5: at a daily pace, day 2 is locked until midnight', async ({
  member,
  phone: {page},
  resumeAppAt,
}) => {
  await startPlanOnPhone(page);
  await completeNextLesson(page);
  await page.getByTestId('planDetail.day.2').click();
  await expect(page.getByTestId('lesson.locked')).toContainText(
    'Day 2 opens tomorrow',
  );

  await resumeAppAt('2027-03-02T00:01:00-05:00');
  await page.getByTestId('lesson.markComplete').click();

  await expect
    .poll(
      async () => (await member.get('/enrollments')).body.items[0].currentDay,
    )
    .toBe(3);
});

test('changing to self-paced opens every day', async ({phone: {page}}) => {
  await startPlanOnPhone(page);
  await expect(page.getByTestId('planDetail.day.7')).toHaveAccessibleName(
    /locked$/,
  );
  await page.getByTestId('planDetail.pace.self').click();
  await expect(page.getByTestId('planDetail.day.7')).toHaveAccessibleName(
    /open$/,
  );
});

test('a paused plan resumes where it stopped', async ({phone: {page}}) => {
  await startPlanOnPhone(page);
  await completeNextLesson(page);
  await page.getByTestId('planDetail.pause').click();
  await expect(page.getByTestId('planDetail.progress')).toHaveText(
    'Paused on day 2 of 7',
  );
  await page.getByTestId('planDetail.resume').click();
  await expect(page.getByTestId('planDetail.progress')).toHaveText(
    'Day 2 of 7',
  );
});

test('starting again keeps the earlier attempt under past plans', async ({
  phone: {page},
}) => {
  await startPlanOnPhone(page);
  await completeNextLesson(page);
  await leavePlan(page);
  await page.getByTestId('planDetail.start').click();
  await expect(page.getByTestId('planDetail.progress')).toHaveText(
    'Day 1 of 7',
  );

  await page.getByTestId('planDetail.back').click();
  await page.getByTestId('catalogue.toggleSearch').click();
  await page.getByTestId('catalogue.myPlans').click();

  await expect(page.getByTestId('myPlans.past')).toContainText(
    'Left on day 2 of 7',
  );
});

test('starting a plan offline explains why it cannot', async ({phone}) => {
  await openPlanDetail(phone.page);
  await phone.setOffline(true);
  await phone.page.getByTestId('planDetail.start').click();

  await expect(phone.page.getByTestId('planDetail.error')).toContainText(
    'Check your connection',
  );
});
