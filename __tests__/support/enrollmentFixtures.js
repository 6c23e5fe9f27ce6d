import {applyEnrollmentChange} from '@threefold/rules/plans/enrollmentChanges.js';
import {deriveProgress} from '@threefold/rules/plans/pacing.js';

export const NEW_YORK = 'America/New_York';

/** Returns a new enrollment whose lessons have the ids 'day1', 'day2' and so on. */
export function createEnrollment({dayCount = 7, ...overrides} = {}) {
  return deriveProgress({
    id: 'enrollment',
    planId: 'plan',
    plan: {version: 1},
    pace: 'daily',
    status: 'active',
    startedAt: '2027-01-01T00:00:00.000Z',
    statusChangedAt: null,
    paceChangedAt: null,
    completions: [],
    undoneAtByLessonId: {},
    lessons: Array.from({length: dayCount}, (_, index) => ({
      id: `day${index + 1}`,
      dayIndex: index + 1,
    })),
    ...overrides,
  });
}

export function createCompletion(dayIndex, changedAt, timeZone = NEW_YORK) {
  return {type: 'complete', lessonId: `day${dayIndex}`, changedAt, timeZone};
}

export function applyChanges(enrollment, changes) {
  return changes.reduce(
    (result, change) => applyEnrollmentChange(result, change),
    enrollment,
  );
}
