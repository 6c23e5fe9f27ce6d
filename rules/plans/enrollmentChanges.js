import {EnrollmentChangeError} from './EnrollmentChangeError.js';
import {
  deriveProgress,
  findCompletion,
  getLessonState,
  getNextMidnightMs,
  getUnlockTimeMs,
  isInProgress,
  isStopped,
} from './pacing.js';

function createStatusError({status}) {
  return new EnrollmentChangeError(`plan_${status}`);
}

/** Compares ISO 8601 times. Returns false if `otherTime` is not set. */
function isBefore(time, otherTime) {
  return Boolean(otherTime) && Date.parse(time) < Date.parse(otherTime);
}

function isCompletionLocked(enrollment, {lessonId, changedAt, planVersion}) {
  const timeMs = Date.parse(changedAt);
  // A phone that missed an edit of the plan followed its previous lesson order.
  const isOutdatedPlan =
    planVersion !== undefined && planVersion < enrollment.plan.version;
  if (isOutdatedPlan && enrollment.pace === 'daily') {
    return timeMs < getUnlockTimeMs(enrollment);
  }
  return getLessonState(enrollment, lessonId, timeMs) === 'locked';
}

function assertCompletionAllowed(enrollment, change) {
  // A completion made offline stands if another phone only later paused the
  // plan, left it or changed it to a daily pace.
  const isTimeBefore = (time) =>
    !isBefore(change.changedAt, enrollment.startedAt) &&
    isBefore(change.changedAt, time);

  if (isStopped(enrollment) && !isTimeBefore(enrollment.statusChangedAt)) {
    throw createStatusError(enrollment);
  }
  if (
    isCompletionLocked(enrollment, change) &&
    !isTimeBefore(enrollment.paceChangedAt)
  ) {
    throw new EnrollmentChangeError('lesson_locked');
  }
}

/**
 * Whether `completion` replaces `existing`, of the same lesson. The earlier day
 * counts, so the days queued after it on an offline phone are not refused.
 */
function isEarlierValidCompletion(enrollment, completion, existing) {
  const {completions} = enrollment;
  const previousEnrollment = {
    ...enrollment,
    completions: completions.slice(0, completions.indexOf(existing)),
  };
  const timeMs = Date.parse(completion.completedAt);
  return (
    isBefore(completion.completedAt, existing.completedAt) &&
    getNextMidnightMs(completion) < getNextMidnightMs(existing) &&
    getLessonState(previousEnrollment, completion.lessonId, timeMs) === 'open'
  );
}

function completeLesson(enrollment, change) {
  const {lessonId, changedAt, timeZone} = change;
  const completion = {lessonId, completedAt: changedAt, timeZone};
  if (isBefore(changedAt, enrollment.undoneAtByLessonId[lessonId])) {
    return {};
  }
  const existing = findCompletion(enrollment, lessonId);
  if (!existing) {
    assertCompletionAllowed(enrollment, change);
    return {completions: [...enrollment.completions, completion]};
  }
  if (!isEarlierValidCompletion(enrollment, completion, existing)) {
    return {};
  }
  return {
    completions: enrollment.completions.map((other) =>
      other === existing ? completion : other,
    ),
  };
}

function undoCompletion(enrollment, {lessonId, changedAt}) {
  const completion = findCompletion(enrollment, lessonId);
  if (!completion || isBefore(changedAt, completion.completedAt)) {
    return {};
  }
  if (isStopped(enrollment)) {
    throw createStatusError(enrollment);
  }
  if (
    enrollment.pace === 'daily' &&
    completion !== enrollment.completions.at(-1)
  ) {
    throw new EnrollmentChangeError('later_lesson_completed');
  }
  return {
    status: 'active',
    completions: enrollment.completions.filter((other) => other !== completion),
    undoneAtByLessonId: {
      ...enrollment.undoneAtByLessonId,
      [lessonId]: changedAt,
    },
  };
}

function changeStatus(enrollment, status, {changedAt}) {
  if (
    enrollment.status === status ||
    isBefore(changedAt, enrollment.statusChangedAt)
  ) {
    return {};
  }
  const isContinuing = enrollment.status === 'left' && status === 'active';
  if (!isInProgress(enrollment) && !isContinuing) {
    throw createStatusError(enrollment);
  }
  return {status, statusChangedAt: changedAt};
}

function changePace(enrollment, {pace, changedAt}) {
  if (
    enrollment.pace === pace ||
    isBefore(changedAt, enrollment.paceChangedAt)
  ) {
    return {};
  }
  if (!isInProgress(enrollment)) {
    throw createStatusError(enrollment);
  }
  return {pace, paceChangedAt: changedAt};
}

const HANDLERS_BY_TYPE = {
  complete: completeLesson,
  undo: undoCompletion,
  pace: changePace,
  pause: (enrollment, change) => changeStatus(enrollment, 'paused', change),
  resume: (enrollment, change) => changeStatus(enrollment, 'active', change),
  leave: (enrollment, change) => changeStatus(enrollment, 'left', change),
};

/**
 * Returns `enrollment` after `change`, a `{type, changedAt, ...}`, or throws an
 * EnrollmentChangeError. A repeated or outdated change has no effect.
 * `memberEnrollments` keeps a plan from being in progress twice.
 */
export function applyEnrollmentChange(
  enrollment,
  change,
  memberEnrollments = [],
) {
  const result = deriveProgress({
    ...enrollment,
    ...HANDLERS_BY_TYPE[change.type](enrollment, change),
  });
  const isRestarted = memberEnrollments.some(
    (other) =>
      other.id !== enrollment.id &&
      other.planId === enrollment.planId &&
      isInProgress(other),
  );
  if (isRestarted && isInProgress(result)) {
    throw new EnrollmentChangeError('plan_restarted');
  }
  return result;
}

/** Like applyEnrollmentChange, but returns null for a refused change. */
export function tryEnrollmentChange(enrollment, change, memberEnrollments) {
  try {
    return applyEnrollmentChange(enrollment, change, memberEnrollments);
  } catch (error) {
    if (error instanceof EnrollmentChangeError) {
      return null;
    }
    throw error;
  }
}

/** Returns an ISO 8601 time from `nowMs` that is after every change recorded. */
export function createChangeTime(enrollment, nowMs) {
  const recordedTimes = [
    enrollment.startedAt,
    enrollment.statusChangedAt,
    enrollment.paceChangedAt,
    ...enrollment.completions.map(({completedAt}) => completedAt),
    ...Object.values(enrollment.undoneAtByLessonId),
  ];
  const latestTimeMs = Math.max(
    ...recordedTimes.filter(Boolean).map(Date.parse),
  );
  return new Date(Math.max(nowMs, latestTimeMs + 1)).toISOString();
}

export function canUndoCompletion(enrollment, lessonId, memberEnrollments) {
  const {completedAt} = findCompletion(enrollment, lessonId);
  const change = {type: 'undo', lessonId, changedAt: completedAt};
  return tryEnrollmentChange(enrollment, change, memberEnrollments) !== null;
}
