import {createHash} from 'node:crypto';
import {planInputSchema} from '@threefold/rules/plans/planSchemas.js';
import {and, eq, isNull} from 'drizzle-orm';
import {
  createNotFoundError,
  createValidationError,
  HttpError,
} from '../http/errors.js';
import {lessons, plans} from './tables.js';

// `plan.version` also changes with each lesson, which is no conflict with an
// edit of the plan's own fields. Those are versioned by their hash instead.
function getDetailsVersion(plan) {
  const values = Object.keys(planInputSchema.shape).map((name) => plan[name]);
  return createHash('sha256').update(JSON.stringify(values)).digest('hex');
}

/** Runs `task(plan, transaction)` with the plan locked. `plan` has its `lessons`. */
export function runPlanTransaction(db, planId, task) {
  return db.transaction(async (transaction) => {
    const [plan] = await transaction
      .select()
      .from(plans)
      .where(eq(plans.id, planId))
      .for('no key update');
    if (!plan) {
      throw createNotFoundError('This plan has been deleted.');
    }
    const planLessons = await transaction
      .select()
      .from(lessons)
      .where(and(eq(lessons.planId, planId), isNull(lessons.removedAt)))
      .orderBy(lessons.dayIndex);
    const detailsVersion = getDetailsVersion(plan);
    return task({...plan, lessons: planLessons, detailsVersion}, transaction);
  });
}

/** Stores `values` and increments `version`, which makes phones refetch the plan. */
export async function revisePlan(transaction, plan, values = {}) {
  await transaction
    .update(plans)
    .set({...values, version: plan.version + 1})
    .where(eq(plans.id, plan.id));
}

function createPlanConflictError() {
  return new HttpError(
    409,
    'edit_conflict',
    'Someone else changed this plan while you had it open.',
  );
}

export function createPlanEditing({db}) {
  async function createPlan(details) {
    const [plan] = await db.insert(plans).values(details).returning();
    return plan;
  }

  /** Only a draft takes `details.days`: a live plan has one day per lesson. */
  function updatePlanDetails(planId, detailsVersion, details) {
    return runPlanTransaction(db, planId, (plan, transaction) => {
      if (plan.detailsVersion !== detailsVersion) {
        throw createPlanConflictError();
      }
      const days = plan.status === 'draft' ? details.days : plan.days;
      const lastLesson = plan.lessons.at(-1);
      if (lastLesson && lastLesson.dayIndex > days) {
        throw createValidationError({
          days: `Day ${lastLesson.dayIndex} has a lesson. Move or remove it before you shorten the plan.`,
        });
      }
      return revisePlan(transaction, plan, {...details, days});
    });
  }

  /** Publishes the `version` of the plan that the caller has found complete. */
  function publishPlan({id, version}) {
    return runPlanTransaction(db, id, (plan, transaction) => {
      if (plan.version !== version) {
        throw createPlanConflictError();
      }
      return revisePlan(transaction, plan, {status: 'published'});
    });
  }

  function archivePlan(planId) {
    return runPlanTransaction(db, planId, (plan, transaction) => {
      if (plan.status === 'draft') {
        throw new HttpError(409, 'plan_is_draft', 'A draft can’t be archived.');
      }
      return revisePlan(transaction, plan, {status: 'archived'});
    });
  }

  function deleteDraftPlan(planId) {
    return runPlanTransaction(db, planId, async (plan, transaction) => {
      if (plan.status !== 'draft') {
        throw new HttpError(
          409,
          'plan_is_live',
          'This plan has been published, so it can be archived but not deleted.',
        );
      }
      await transaction.delete(plans).where(eq(plans.id, planId));
    });
  }

  return {
    listAllPlans: () => db.select().from(plans).orderBy(plans.title, plans.id),
    getPlanWithLessons: (planId) =>
      runPlanTransaction(db, planId, (plan) => plan),
    createPlan,
    updatePlanDetails,
    publishPlan,
    archivePlan,
    deleteDraftPlan,
  };
}
