import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  DEFAULT_REMINDER_SETTINGS,
  listReminders,
  SCHEDULED_DAY_COUNT,
} from '@threefold/rules/plans/reminders.js';
import moment from 'moment-timezone';
import {
  applyChanges,
  createCompletion,
  createEnrollment,
  NEW_YORK,
} from '../../support/enrollmentFixtures.js';

const MONDAY_MORNING = '2027-03-01T08:00:00-05:00';

function listLocalTimes({
  enrollments = [createEnrollment()],
  now = MONDAY_MORNING,
  ...settings
} = {}) {
  return listReminders({
    settings: {...DEFAULT_REMINDER_SETTINGS, isEnabled: true, ...settings},
    enrollments,
    nowMs: Date.parse(now),
    timeZone: NEW_YORK,
  }).map(({timestamp}) =>
    moment.tz(timestamp, NEW_YORK).format('ddd D MMM HH:mm'),
  );
}

function completeToday(overrides) {
  return applyChanges(createEnrollment(overrides), [
    createCompletion(1, MONDAY_MORNING),
  ]);
}

test('several plans share one reminder a day', () => {
  const times = listLocalTimes({
    enrollments: [createEnrollment(), createEnrollment()],
  });
  assert.equal(times.length, SCHEDULED_DAY_COUNT);
  assert.deepEqual(times.slice(0, 2), ['Mon 1 Mar 19:00', 'Tue 2 Mar 19:00']);
});

test('the chosen time holds across a change of the clocks', () => {
  assert.deepEqual(listLocalTimes().slice(12, 14), [
    'Sat 13 Mar 19:00',
    'Sun 14 Mar 19:00',
  ]);
});

for (const pace of ['daily', 'self']) {
  test(`a finished day has no reminder at the ${pace} pace`, () => {
    assert.equal(
      listLocalTimes({enrollments: [completeToday({pace})]})[0],
      'Tue 2 Mar 19:00',
    );
  });
}

test('a second plan that is still to do keeps today’s reminder', () => {
  assert.equal(
    listLocalTimes({enrollments: [completeToday(), createEnrollment()]})[0],
    'Mon 1 Mar 19:00',
  );
});

test('a time that has passed today is not scheduled', () => {
  assert.equal(
    listLocalTimes({now: '2027-03-01T19:00:01-05:00'})[0],
    'Tue 2 Mar 19:00',
  );
});

test('paused, left and finished plans have no reminders', () => {
  const enrollments = ['paused', 'left', 'completed'].map((status) =>
    createEnrollment({status}),
  );
  assert.deepEqual(listLocalTimes({enrollments}), []);
});

test('each chosen weekday can have its own time', () => {
  const weekdays = Array(7).fill({isEnabled: false, time: null});
  weekdays[2] = {isEnabled: true, time: null};
  weekdays[6] = {isEnabled: true, time: {hour: 7, minute: 30}};
  assert.deepEqual(
    listLocalTimes({weekdays, hasTimePerWeekday: true}).slice(0, 3),
    ['Wed 3 Mar 19:00', 'Sun 7 Mar 07:30', 'Wed 10 Mar 19:00'],
  );
});
