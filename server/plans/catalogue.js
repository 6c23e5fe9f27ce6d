import {and, eq, exists, isNull, ne, or} from 'drizzle-orm';
import {createNotFoundError} from '../http/errors.js';
import {enrollments, lessons, plans} from './tables.js';

const LESSON_COLUMNS = {
  id: lessons.id,
  planId: lessons.planId,
  dayIndex: lessons.dayIndex,
  title: lessons.title,
  bodyMarkdown: lessons.bodyMarkdown,
  passages: lessons.passages,
  question: lessons.question,
  practice: lessons.practice,
  prayer: lessons.prayer,
};

export function listPublishedPlans(db) {
  return db
    .select()
    .from(plans)
    .where(eq(plans.status, 'published'))
    .orderBy(plans.days, plans.title, plans.id);
}

/** Returns a published plan, or an archived one that `userId` has started. */
export async function requireVisiblePlan(db, userId, planId) {
  const hasEnrollment = exists(
    db
      .select()
      .from(enrollments)
      .where(
        and(eq(enrollments.userId, userId), eq(enrollments.planId, planId)),
      ),
  );
  const [plan] = await db
    .select()
    .from(plans)
    .where(
      and(
        eq(plans.id, planId),
        or(
          eq(plans.status, 'published'),
          and(eq(plans.status, 'archived'), hasEnrollment),
        ),
      ),
    );
  if (!plan) {
    throw createNotFoundError('That plan isn’t available.');
  }
  return plan;
}

export function listLessons(db, planId) {
  return db
    .select(LESSON_COLUMNS)
    .from(lessons)
    .where(and(eq(lessons.planId, planId), isNull(lessons.removedAt)))
    .orderBy(lessons.dayIndex);
}

/** Returns a lesson with its plan's `dimension` and `planTitle`; null in a draft. */
export async function findLesson(db, lessonId) {
  const [lesson] = await db
    .select({
      ...LESSON_COLUMNS,
      dimension: plans.dimension,
      planTitle: plans.title,
    })
    .from(lessons)
    .innerJoin(plans, eq(plans.id, lessons.planId))
    .where(
      and(
        eq(lessons.id, lessonId),
        isNull(lessons.removedAt),
        ne(plans.status, 'draft'),
      ),
    );
  return lesson ?? null;
}
