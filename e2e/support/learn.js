import {test as baseTest} from './fixtures.js';

// Phones in these tests are in New York.
export const MONDAY_MORNING = '2027-03-01T09:00:00-05:00';

export const test = baseTest.extend({
  /** Signs up at a fixed time, so that no test runs across a real midnight. */
  async member({server}, provide) {
    server.clock.setTime(Date.parse(MONDAY_MORNING));
    await provide(await server.signUpMember({displayName: 'Grace'}));
  },

  async phone({openPhone, member, server}, provide) {
    const phone = await openPhone();
    await phone.setDeviceTime(server.clock.now());
    await phone.signIn(member);
    await phone.page.getByTestId('home.startPlan').waitFor();
    await provide(phone);
  },

  /** Backgrounds the app, moves both clocks to `time` and brings it back. */
  async resumeAppAt({server, phone}, provide) {
    await provide(async (time) => {
      await phone.moveToBackground();
      server.clock.setTime(Date.parse(time));
      await phone.setDeviceTime(Date.parse(time));
      await phone.moveToForeground();
    });
  },
});

export async function openPlanDetail(
  page,
  title = 'Words That Build a Marriage',
) {
  await page.getByRole('tab', {name: 'Learn'}).click();
  await page.getByTestId('catalogue.toggleSearch').click();
  await page.getByTestId('catalogue.search').fill(title);
  await page.getByTestId('catalogue.plan').filter({hasText: title}).click();
}

export async function startPlanOnPhone(page, pace = 'daily') {
  await openPlanDetail(page);
  await page.getByTestId(`planDetail.pace.${pace}`).click();
  await page.getByTestId('planDetail.start').click();
  await page.getByTestId('planDetail.openLesson').waitFor();
}

/** Completes the next lesson from the plan's page, and returns to that page. */
export async function completeNextLesson(page) {
  await page.getByTestId('planDetail.openLesson').click();
  await page.getByTestId('lesson.markComplete').click();
  await page.getByTestId('lesson.completed').waitFor();
  await page.getByTestId('lesson.back').click();
}

export async function relaunchIntoLesson(phone) {
  await phone.relaunchApp();
  await phone.page.getByTestId('home.openLesson').click();
}
