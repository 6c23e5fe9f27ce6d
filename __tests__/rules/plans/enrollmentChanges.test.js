import assert from 'node:assert/strict';
import {test} from 'node:test';
import {tryEnrollmentChange} from '@threefold/rules/plans/enrollmentChanges.js';
import fc from 'fast-check';
import {
  applyChanges,
  createCompletion,
  createEnrollment,
  NEW_YORK,
} from '../../support/enrollmentFixtures.js';

const MONDAY = '2027-03-01T14:00:00.000Z';
const MONDAY_EVENING = '2027-03-01T23:00:00.000Z';
const TUESDAY = '2027-03-02T14:00:00.000Z';
const WEDNESDAY = '2027-03-03T14:00:00.000Z';

function assertRefused(enrollment, changes, code) {
  assert.throws(() => applyChanges(enrollment, changes), {code});
}

test('completing every day finishes the plan', () => {
  const result = applyChanges(createEnrollment({dayCount: 2}), [
    createCompletion(1, MONDAY),
    createCompletion(2, TUESDAY),
  ]);
  assert.equal(result.status, 'completed');
});

test('undoing the last lesson reopens a finished plan', () => {
  const result = applyChanges(createEnrollment({dayCount: 1}), [
    createCompletion(1, MONDAY),
    {type: 'undo', lessonId: 'day1', changedAt: TUESDAY},
  ]);
  assert.equal(result.status, 'active');
  assert.deepEqual(result.completedLessonIds, []);
});

test('a daily plan refuses to undo an earlier lesson', () => {
  assertRefused(
    createEnrollment(),
    [
      createCompletion(1, MONDAY),
      createCompletion(2, TUESDAY),
      {type: 'undo', lessonId: 'day1', changedAt: WEDNESDAY},
    ],
    'later_lesson_completed',
  );
});

test('changing to self-paced opens a locked lesson', () => {
  const result = applyChanges(createEnrollment(), [
    {type: 'pace', pace: 'self', changedAt: MONDAY},
    createCompletion(5, MONDAY_EVENING),
  ]);
  assert.deepEqual(result.completedLessonIds, ['day5']);
});

test('a completion made before another phone paused the plan stands', () => {
  const result = applyChanges(createEnrollment(), [
    {type: 'pause', changedAt: TUESDAY},
    createCompletion(1, MONDAY),
  ]);
  assert.equal(result.status, 'paused');
  assert.deepEqual(result.completedLessonIds, ['day1']);
});

test('a completion made before another phone chose a daily pace stands', () => {
  const result = applyChanges(createEnrollment({pace: 'self'}), [
    {type: 'pace', pace: 'daily', changedAt: TUESDAY},
    createCompletion(4, MONDAY),
  ]);
  assert.deepEqual(result.completedLessonIds, ['day4']);
});

test('offline days stand although another phone repeated day 1 later', () => {
  const result = applyChanges(createEnrollment(), [
    createCompletion(1, WEDNESDAY),
    createCompletion(1, MONDAY),
    createCompletion(2, TUESDAY),
  ]);
  assert.equal(result.currentDay, 3);
});

test('a repeat dated when the lesson was locked does not open the next day', () => {
  assertRefused(
    createEnrollment(),
    [
      createCompletion(1, MONDAY),
      createCompletion(2, TUESDAY),
      createCompletion(2, MONDAY_EVENING),
      createCompletion(3, TUESDAY),
    ],
    'lesson_locked',
  );
});

test('a repeat from a zone further east does not open the next day', () => {
  assertRefused(
    createEnrollment(),
    [
      createCompletion(1, MONDAY),
      {...createCompletion(1, MONDAY), timeZone: 'Asia/Tokyo'},
      createCompletion(2, MONDAY_EVENING),
    ],
    'lesson_locked',
  );
});

test('an outdated pause does not override a later resume', () => {
  const result = applyChanges(createEnrollment(), [
    {type: 'pause', changedAt: MONDAY},
    {type: 'resume', changedAt: WEDNESDAY},
    {type: 'pause', changedAt: TUESDAY},
  ]);
  assert.equal(result.status, 'active');
});

test('a phone with an outdated plan is still held to one lesson a day', () => {
  assertRefused(
    createEnrollment({plan: {version: 2}}),
    [
      createCompletion(1, MONDAY),
      {...createCompletion(3, MONDAY_EVENING), planVersion: 1},
    ],
    'lesson_locked',
  );
});

test('property: replaying any accepted change alters nothing', () => {
  const changeArbitrary = fc.record({
    type: fc.constantFrom(
      'complete',
      'complete',
      'undo',
      'pace',
      'pause',
      'resume',
      'leave',
    ),
    lessonId: fc.constantFrom('day1', 'day2', 'day3'),
    pace: fc.constantFrom('daily', 'self'),
    timeZone: fc.constant(NEW_YORK),
    delayMs: fc.integer({min: 1, max: 2 * 86400000}),
  });

  fc.assert(
    fc.property(
      fc.array(changeArbitrary, {minLength: 10, maxLength: 30}),
      (steps) => {
        let enrollment = createEnrollment({dayCount: 3});
        let timeMs = Date.parse(MONDAY);
        const acceptedChanges = [];
        for (const {delayMs, ...fields} of steps) {
          timeMs += delayMs;
          const change = {...fields, changedAt: new Date(timeMs).toISOString()};
          const result = tryEnrollmentChange(enrollment, change);
          if (result) {
            enrollment = result;
            acceptedChanges.push(change);
          }
        }
        for (const change of acceptedChanges) {
          assert.deepEqual(
            tryEnrollmentChange(enrollment, change) ?? enrollment,
            enrollment,
          );
        }
      },
    ),
    {seed: 412, numRuns: 300},
  );
});
