import {deriveProgress} from '@threefold/rules/plans/pacing.js';
import {and, eq, inArray, isNull} from 'drizzle-orm';
import {users} from '../accounts/index.js';
import {createNotFoundError} from '../http/errors.js';
import {enrollments, lessons, plans} from './tables.js';

/** Runs `task(transaction)` after any other plan or journal write of `userId`. */
export function runMemberTransaction(db, userId, task) {
  return db.transaction(async (transaction) => {
    await transaction
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    return task(transaction);
  });
}

/** Returns `time` in UTC. A future or missing time counts as now. */
export function clampToNow(time, clock) {
  const timeMs = time ? Date.parse(time) : Infinity;
  return new Date(Math.min(timeMs, clock.now())).toISOString();
}

async function listOutlinesByPlanId(db, planIds) {
  const {planId, id, dayIndex, title} = lessons;
  const rows = await db
    .select({planId, lesson: {id, dayIndex, title}})
    .from(lessons)
    .where(and(inArray(planId, planIds), isNull(lessons.removedAt)))
    .orderBy(dayIndex);
  const outlines = new Map(planIds.map((key) => [key, []]));
  rows.forEach((row) => outlines.get(row.planId).push(row.lesson));
  return outlines;
}

/** Returns the enrollments of `userId`, optionally of one plan, oldest first. */
export async function listEnrollments(db, userId, planId) {
  const rows = await db
    .select({enrollment: enrollments, plan: plans})
    .from(enrollments)
    .innerJoin(plans, eq(plans.id, enrollments.planId))
    .where(
      and(
        eq(enrollments.userId, userId),
        planId && eq(enrollments.planId, planId),
      ),
    )
    .orderBy(enrollments.startedAt);
  const outlines = await listOutlinesByPlanId(
    db,
    rows.map(({plan}) => plan.id),
  );
  return rows.map(({enrollment, plan}) =>
    deriveProgress({
      ...enrollment,
      startedAt: enrollment.startedAt.toISOString(),
      statusChangedAt: enrollment.statusChangedAt?.toISOString() ?? null,
      paceChangedAt: enrollment.paceChangedAt?.toISOString() ?? null,
      plan,
      lessons: outlines.get(plan.id),
    }),
  );
}

/** Returns the plan id of the member's enrollment, or throws a 404. */
export async function requireEnrolledPlanId(db, userId, enrollmentId) {
  const [row] = await db
    .select({planId: enrollments.planId})
    .from(enrollments)
    .where(
      and(eq(enrollments.id, enrollmentId), eq(enrollments.userId, userId)),
    );
  if (!row) {
    throw createNotFoundError('We could not find that plan among yours.');
  }
  return row.planId;
}

/** Returns a lesson of `planId`, even a removed one, or throws a 404. */
export async function requirePlanLesson(db, planId, lessonId) {
  const [lesson] = await db
    .select()
    .from(lessons)
    .where(and(eq(lessons.id, lessonId), eq(lessons.planId, planId)));
  if (!lesson) {
    throw createNotFoundError('That lesson isn’t part of this plan.');
  }
  return lesson;
}

export async function saveEnrollment(transaction, enrollment) {
  const {statusChangedAt, paceChangedAt} = enrollment;
  await transaction
    .update(enrollments)
    .set({
      pace: enrollment.pace,
      status: enrollment.status,
      statusChangedAt: statusChangedAt && new Date(statusChangedAt),
      paceChangedAt: paceChangedAt && new Date(paceChangedAt),
      completions: enrollment.completions,
      undoneAtByLessonId: enrollment.undoneAtByLessonId,
    })
    .where(eq(enrollments.id, enrollment.id));
}
