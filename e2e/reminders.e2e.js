import {expect} from './support/fixtures.js';
import {completeNextLesson, startPlanOnPhone, test} from './support/learn.js';

const MONDAY_EVENING_MS = Date.parse('2027-03-01T19:00:00-05:00');
const TUESDAY_EVENING_MS = Date.parse('2027-03-02T19:00:00-05:00');

async function enableReminders(page) {
  await page.getByTestId('planDetail.reminders').click();
  await page.getByTestId('reminders.enable').click();
  await expect(page.getByTestId('reminders.enable')).toBeChecked();
}

/** Polls the times of the first `count` scheduled notifications. */
function expectScheduledTimes(phone, count) {
  return expect.poll(async () => {
    const notifications = await phone.getDeviceState('scheduledNotifications');
    return notifications.slice(0, count).map(({timestamp}) => timestamp);
  });
}

test.beforeEach(async ({phone}) => {
  await startPlanOnPhone(phone.page);
});

test('opening the app five times leaves one reminder a day', async ({
  phone,
}) => {
  await enableReminders(phone.page);
  for (let launchCount = 0; launchCount < 5; launchCount++) {
    await phone.relaunchApp();
    await phone.page.getByTestId('home.step').waitFor();
  }

  await expectScheduledTimes(phone, 2).toEqual([
    MONDAY_EVENING_MS,
    TUESDAY_EVENING_MS,
  ]);
});

test('finishing the lesson in the morning cancels that evening’s reminder', async ({
  phone,
}) => {
  await enableReminders(phone.page);
  await expectScheduledTimes(phone, 1).toEqual([MONDAY_EVENING_MS]);
  await phone.page.getByTestId('reminders.back').click();
  await completeNextLesson(phone.page);

  await expectScheduledTimes(phone, 1).toEqual([TUESDAY_EVENING_MS]);
});

test('a neutral reminder is set for the chosen time and weekday', async ({
  phone,
}) => {
  const {page} = phone;
  await enableReminders(page);
  await page.getByTestId('reminders.weekday.0').click();
  await expect(page.getByTestId('reminders.weekday.0')).not.toBeChecked();
  await page.getByTestId('reminders.time').fill('21:15');

  await expect
    .poll(async () => (await phone.getDeviceState('scheduledNotifications'))[0])
    .toMatchObject({
      title: 'A quiet moment',
      body: 'Today’s reading is ready when you are.',
      timestamp: Date.parse('2027-03-02T21:15:00-05:00'),
    });
});

test('a refused permission is explained, and reminders begin once it is given', async ({
  phone,
  resumeAppAt,
}) => {
  await phone.setDeviceState('notificationPermission', false);
  await enableReminders(phone.page);
  await expect(
    phone.page.getByTestId('reminders.permissionRefused'),
  ).toContainText('phone’s settings');
  await expectScheduledTimes(phone, 1).toEqual([]);

  await phone.setDeviceState('notificationPermission', true);
  await resumeAppAt('2027-03-01T09:30:00-05:00');

  await expectScheduledTimes(phone, 1).toEqual([MONDAY_EVENING_MS]);
});
