import {EnrollmentChangeError} from '@threefold/rules/plans/EnrollmentChangeError.js';
import {applyEnrollmentChange} from '@threefold/rules/plans/enrollmentChanges.js';
import {MAX_ENROLLMENTS_PER_MEMBER} from '@threefold/rules/plans/enrollmentSchemas.js';
import {isInProgress} from '@threefold/rules/plans/pacing.js';
import {eq, inArray} from 'drizzle-orm';
import {createNotFoundError, HttpError} from '../http/errors.js';
import {requireVisiblePlan} from './catalogue.js';
import {
  clampToNow,
  listEnrollments,
  requireEnrolledPlanId,
  requirePlanLesson,
  runMemberTransaction,
  saveEnrollment,
} from './enrollmentRecords.js';
import {enrollments} from './tables.js';

async function assertPlanCanStart(transaction, userId, planId) {
  const plan = await requireVisiblePlan(transaction, userId, planId);
  if (plan.status === 'archived') {
    throw new HttpError(
      409,
      'plan_archived',
      'This plan is no longer offered, so it can’t be started again.',
    );
  }
  const enrollmentCount = await transaction.$count(
    enrollments,
    eq(enrollments.userId, userId),
  );
  if (enrollmentCount >= MAX_ENROLLMENTS_PER_MEMBER) {
    throw new HttpError(
      409,
      'too_many_enrollments',
      'You have started as many plans as an account can hold. You can still continue an earlier one.',
    );
  }
}

// A plan is also finished when an editor removes its last unread lesson. Storing
// that status stops a lesson added later from reopening it beside a restart.
async function saveCompletedStatuses(transaction, planEnrollments) {
  const ids = planEnrollments
    .filter(({status}) => status === 'completed')
    .map(({id}) => id);
  await transaction
    .update(enrollments)
    .set({status: 'completed'})
    .where(inArray(enrollments.id, ids));
}

/** Starts a plan. A repeated `id`, or a plan in progress, returns that enrollment. */
export function startEnrollment({db, clock}, userId, {id, planId, pace}) {
  return runMemberTransaction(db, userId, async (transaction) => {
    const planEnrollments = await listEnrollments(transaction, userId, planId);
    const existing =
      planEnrollments.find((enrollment) => enrollment.id === id) ??
      planEnrollments.find(isInProgress);
    if (existing) {
      return existing;
    }
    await assertPlanCanStart(transaction, userId, planId);
    await saveCompletedStatuses(transaction, planEnrollments);
    const [inserted] = await transaction
      .insert(enrollments)
      .values({id, userId, planId, pace, startedAt: new Date(clock.now())})
      .onConflictDoNothing()
      .returning({id: enrollments.id});
    if (!inserted) {
      throw createNotFoundError();
    }
    return (await listEnrollments(transaction, userId, planId)).find(
      (enrollment) => enrollment.id === inserted.id,
    );
  });
}

function applyChangeOrRefuse(enrollment, change, planEnrollments) {
  try {
    return applyEnrollmentChange(enrollment, change, planEnrollments);
  } catch (error) {
    throw error instanceof EnrollmentChangeError
      ? new HttpError(409, error.code, error.message)
      : error;
  }
}

/** Applies `change` by the rules that the phone uses, and returns the enrollment. */
export function changeEnrollment({db, clock}, userId, enrollmentId, change) {
  return runMemberTransaction(db, userId, async (transaction) => {
    const planId = await requireEnrolledPlanId(
      transaction,
      userId,
      enrollmentId,
    );
    if (change.lessonId) {
      await requirePlanLesson(transaction, planId, change.lessonId);
    }
    const planEnrollments = await listEnrollments(transaction, userId, planId);
    const enrollment = applyChangeOrRefuse(
      planEnrollments.find(({id}) => id === enrollmentId),
      {...change, changedAt: clampToNow(change.changedAt, clock)},
      planEnrollments,
    );
    await saveEnrollment(transaction, enrollment);
    return enrollment;
  });
}
