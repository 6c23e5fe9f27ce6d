import {
  findNextLesson,
  getLessonState,
  getUnlockTimeMs,
} from '@threefold/rules/plans/pacing.js';
import moment from 'moment';
import {getText} from '../localization/index.js';

export function describeDay(dayIndex, enrollment) {
  return getText('learn.dayOf', {
    day: dayIndex,
    days: enrollment.lessons.length,
  });
}

export function describeProgress(enrollment) {
  return getText(`learn.progress.${enrollment.status}`, {
    day: enrollment.currentDay,
    days: enrollment.lessons.length,
  });
}

/** Says when the next lesson opens. After travel, that is not a local midnight. */
export function describeUnlock(enrollment, nowMs) {
  const unlockTime = moment(getUnlockTimeMs(enrollment));
  const day = enrollment.currentDay;
  return unlockTime.isSame(moment(nowMs).add(1, 'day').startOf('day'))
    ? getText('learn.opensTomorrow', {day})
    : getText('learn.opensLater', {day, delay: unlockTime.from(nowMs)});
}

/** Returns `{lesson, isOpen}` for an enrollment that is not completed. */
export function getNextStep(enrollment, nowMs) {
  const lesson = findNextLesson(enrollment);
  return {
    lesson,
    isOpen:
      enrollment.status === 'active' &&
      getLessonState(enrollment, lesson.id, nowMs) === 'open',
  };
}
