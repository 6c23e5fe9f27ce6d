import {and, eq, gt, isNull, sql} from 'drizzle-orm';
import {createNotFoundError, HttpError} from '../http/errors.js';
import {revisePlan, runPlanTransaction} from './planEditing.js';
import {lessons} from './tables.js';

// Progress and journals refer to lesson ids, so no edit here replaces a row.

function requireLesson(plan, lessonId) {
  const lesson = plan.lessons.find(({id}) => id === lessonId);
  if (!lesson) {
    throw createNotFoundError('This lesson has been removed.');
  }
  return lesson;
}

function findLessonOfDay(plan, dayIndex) {
  return plan.lessons.find((lesson) => lesson.dayIndex === dayIndex);
}

function assertFinishedUnlessDraft(plan, isFinished) {
  if (!isFinished && plan.status !== 'draft') {
    throw new HttpError(
      409,
      'plan_is_live',
      'This plan has been published, so only a finished lesson can be saved.',
    );
  }
}

function setLessonValues(transaction, lessonId, values) {
  return transaction
    .update(lessons)
    .set(values)
    .where(eq(lessons.id, lessonId));
}

export function createLessonEditing({db, clock}) {
  /** Fills the empty day `dayIndex`. A `dayIndex` past the end appends one day. */
  function addLesson({planId, dayIndex, content, isFinished}) {
    return runPlanTransaction(db, planId, async (plan, transaction) => {
      assertFinishedUnlessDraft(plan, isFinished);
      if (findLessonOfDay(plan, dayIndex)) {
        throw new HttpError(
          409,
          'edit_conflict',
          `Someone else wrote day ${dayIndex} while you were writing it.`,
        );
      }
      const newDayIndex = Math.min(dayIndex, plan.days + 1);
      await transaction
        .insert(lessons)
        .values({...content, planId, dayIndex: newDayIndex});
      await revisePlan(transaction, plan, {
        days: Math.max(plan.days, newDayIndex),
      });
    });
  }

  function updateLesson({planId, lessonId, version, content, isFinished}) {
    return runPlanTransaction(db, planId, async (plan, transaction) => {
      assertFinishedUnlessDraft(plan, isFinished);
      if (requireLesson(plan, lessonId).version !== version) {
        throw new HttpError(
          409,
          'edit_conflict',
          'Someone else changed this lesson while you were editing it.',
        );
      }
      await setLessonValues(transaction, lessonId, {
        ...content,
        version: version + 1,
      });
      await revisePlan(transaction, plan);
    });
  }

  /** Swaps a lesson with day `dayIndex`, which may be empty in a draft. */
  function moveLesson({planId, lessonId, dayIndex}) {
    return runPlanTransaction(db, planId, async (plan, transaction) => {
      const lesson = requireLesson(plan, lessonId);
      if (dayIndex > plan.days) {
        throw createNotFoundError(`This plan has no day ${dayIndex}.`);
      }
      const displacedLesson = findLessonOfDay(plan, dayIndex);
      if (displacedLesson) {
        await setLessonValues(transaction, displacedLesson.id, {
          dayIndex: lesson.dayIndex,
        });
      }
      await setLessonValues(transaction, lessonId, {dayIndex});
      await revisePlan(transaction, plan);
    });
  }

  /** Removes a lesson with its day, and renumbers the later days. */
  function removeLesson({planId, lessonId}) {
    return runPlanTransaction(db, planId, async (plan, transaction) => {
      const {dayIndex} = requireLesson(plan, lessonId);
      if (plan.status !== 'draft' && plan.days === 1) {
        throw new HttpError(
          409,
          'last_lesson',
          'A plan needs at least one day. Archive the plan instead.',
        );
      }
      await setLessonValues(transaction, lessonId, {
        removedAt: new Date(clock.now()),
      });
      await transaction
        .update(lessons)
        .set({dayIndex: sql`${lessons.dayIndex} - 1`})
        .where(
          and(
            eq(lessons.planId, planId),
            gt(lessons.dayIndex, dayIndex),
            isNull(lessons.removedAt),
          ),
        );
      await revisePlan(transaction, plan, {days: Math.max(1, plan.days - 1)});
    });
  }

  return {addLesson, updateLesson, moveLesson, removeLesson};
}
