import {addDays, getLocalDate, getLocalTimeMs} from '../localDates.js';

// An enrollment carries `lessons`, its plan's `{id, dayIndex, title}` in order,
// and `completions`, each `{lessonId, completedAt, timeZone}`.

/** Returns the first midnight after `completion`, in its own time zone. */
export function getNextMidnightMs({completedAt, timeZone}) {
  const nextDate = addDays(getLocalDate(completedAt, timeZone), 1);
  return getLocalTimeMs(nextDate, timeZone);
}

/**
 * Returns when the next day of `enrollment` begins. It does not depend on the
 * member's current time zone, so travel cannot lock an open lesson again.
 */
export function getUnlockTimeMs(enrollment) {
  return Math.max(0, ...enrollment.completions.map(getNextMidnightMs));
}

export function findCompletion(enrollment, lessonId) {
  return enrollment.completions.find(
    (completion) => completion.lessonId === lessonId,
  );
}

/** Returns the first lesson that is not complete. */
export function findNextLesson(enrollment) {
  return enrollment.lessons.find(({id}) => !findCompletion(enrollment, id));
}

/** Returns 'completed', 'open' or 'locked' for `lessonId` at `timeMs`. */
export function getLessonState(enrollment, lessonId, timeMs) {
  if (findCompletion(enrollment, lessonId)) {
    return 'completed';
  }
  if (enrollment.pace === 'self' || enrollment.status === 'completed') {
    return 'open';
  }
  const isNextLesson = findNextLesson(enrollment)?.id === lessonId;
  return isNextLesson && timeMs >= getUnlockTimeMs(enrollment)
    ? 'open'
    : 'locked';
}

export function isInProgress({status}) {
  return status === 'active' || status === 'paused';
}

export function isStopped({status}) {
  return status === 'paused' || status === 'left';
}

/** Adds the fields that follow from the completions and the current lessons. */
export function deriveProgress(enrollment) {
  const nextLesson = findNextLesson(enrollment);
  return {
    ...enrollment,
    status: nextLesson ? enrollment.status : 'completed',
    currentDay: nextLesson?.dayIndex ?? enrollment.lessons.length,
    completedLessonIds: enrollment.completions.map(({lessonId}) => lessonId),
  };
}
