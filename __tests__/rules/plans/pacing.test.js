import assert from 'node:assert/strict';
import {test} from 'node:test';
import {tryEnrollmentChange} from '@threefold/rules/plans/enrollmentChanges.js';
import {
  getLessonState,
  getUnlockTimeMs,
} from '@threefold/rules/plans/pacing.js';
import fc from 'fast-check';
import {
  applyChanges,
  createCompletion,
  createEnrollment,
  NEW_YORK,
} from '../../support/enrollmentFixtures.js';

const HOUR_MS = 3600000;
const PROPERTY_OPTIONS = {seed: 412, numRuns: 500};
// Havana, Santiago, Beirut and the Azores change their clocks at midnight.
const TIME_ZONES = [
  NEW_YORK,
  'America/Havana',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Atlantic/Azores',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const YEAR_RANGE_MS = {min: Date.UTC(2024, 0, 1), max: Date.UTC(2025, 0, 1)};

// Intl is the oracle, since the rule itself uses moment-timezone.
const DATE_FORMATS = new Map(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv', {timeZone}),
  ]),
);

function getLocalDayNumber(timeMs, timeZone) {
  return Date.parse(DATE_FORMATS.get(timeZone).format(timeMs)) / (24 * HOUR_MS);
}

function completeFirstDay(time, timeZone) {
  return applyChanges(createEnrollment(), [
    createCompletion(1, new Date(time).toISOString(), timeZone),
  ]);
}

function getState(enrollment, dayIndex, time) {
  return getLessonState(enrollment, `day${dayIndex}`, Date.parse(time));
}

test('on the 25-hour day in New York, day 2 waits for midnight', () => {
  const enrollment = completeFirstDay('2027-11-07T00:10:00-04:00', NEW_YORK);
  assert.equal(getState(enrollment, 2, '2027-11-07T23:30:00-05:00'), 'locked');
  assert.equal(getState(enrollment, 2, '2027-11-08T00:00:00-05:00'), 'open');
});

test('missed days skip nothing', () => {
  const enrollment = completeFirstDay('2027-03-01T09:00:00Z', NEW_YORK);
  const states = [1, 2, 3].map((dayIndex) =>
    getState(enrollment, dayIndex, '2027-04-01T09:00:00Z'),
  );
  assert.deepEqual(states, ['completed', 'open', 'locked']);
});

test('the last lesson of a self-paced plan is open at once', () => {
  const enrollment = createEnrollment({pace: 'self'});
  assert.equal(getState(enrollment, 7, enrollment.startedAt), 'open');
});

test('on every day of a year, the unlock is the first instant of the next date', () => {
  for (const timeZone of TIME_ZONES) {
    for (
      let timeMs = YEAR_RANGE_MS.min;
      timeMs < YEAR_RANGE_MS.max;
      timeMs += 11 * HOUR_MS
    ) {
      const unlockTimeMs = getUnlockTimeMs(completeFirstDay(timeMs, timeZone));
      const dayNumber = getLocalDayNumber(timeMs, timeZone);
      assert.deepEqual(
        [unlockTimeMs - 1, unlockTimeMs].map((time) =>
          getLocalDayNumber(time, timeZone),
        ),
        [dayNumber, dayNumber + 1],
        `${timeZone} at ${new Date(timeMs).toISOString()}`,
      );
    }
  }
});

test('property: a traveller can complete a lesson exactly when the previous one’s date has ended', () => {
  const attemptArbitrary = fc.record({
    delayMs: fc.integer({min: 0, max: 30 * HOUR_MS}),
    timeZone: fc.constantFrom(...TIME_ZONES),
  });

  fc.assert(
    fc.property(
      fc.integer(YEAR_RANGE_MS),
      fc.array(attemptArbitrary, {minLength: 10, maxLength: 30}),
      (startMs, attempts) => {
        let enrollment = createEnrollment({dayCount: 31});
        let timeMs = startMs;
        let previous = null;
        for (const {delayMs, timeZone} of attempts) {
          timeMs += delayMs;
          const isExpectedOpen =
            previous === null ||
            getLocalDayNumber(timeMs, previous.timeZone) > previous.dayNumber;
          const result = tryEnrollmentChange(
            enrollment,
            createCompletion(
              enrollment.currentDay,
              new Date(timeMs).toISOString(),
              timeZone,
            ),
          );
          assert.equal(result !== null, isExpectedOpen);
          if (result) {
            enrollment = result;
            previous = {
              timeZone,
              dayNumber: getLocalDayNumber(timeMs, timeZone),
            };
          }
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
