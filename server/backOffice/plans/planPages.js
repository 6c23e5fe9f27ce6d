import {
  MAX_PLAN_DAYS,
  PLAN_STATUSES,
} from '@threefold/rules/plans/planSchemas.js';
import {Router} from 'express';
import {createMatchKey} from '../text.js';
import {handleSubmission, parseId, readFilters} from '../web/forms.js';
import {paginateItems} from '../web/pagination.js';
import {redirectWithNotice, renderPage} from '../web/rendering.js';
import {
  convertLessonToForm,
  parseDayIndex,
  previewLesson,
} from './lessonForm.js';
import {assertPlanComplete, listPlanDays} from './readiness.js';

function filterPlans(plans, {search, season, status}) {
  const searchKey = createMatchKey(search);
  const getStatusRank = (plan) => PLAN_STATUSES.indexOf(plan.status);
  return plans
    .filter(
      (plan) =>
        (!season || plan.season === season) &&
        (!status || plan.status === status) &&
        createMatchKey(plan.title + plan.subtitle).includes(searchKey),
    )
    .sort((first, second) => getStatusRank(first) - getStatusRank(second));
}

export function createPlanPages({plans, scripture}) {
  const router = Router();
  const getPlan = (request) =>
    plans.getPlanWithLessons(parseId(request.params.planId));

  async function showPlan(request, response, error) {
    const plan = await getPlan(request);
    renderPage(response, 'plans/outline', {
      plan,
      days: await listPlanDays(scripture, plan),
      canAddDay: plan.days < MAX_PLAN_DAYS,
      error,
    });
  }

  /** Adds a button's route. `runAction(planId, request)` resolves to its notice. */
  function addPlanAction(path, runAction) {
    router.post(
      `/plans/:planId/${path}`,
      handleSubmission(showPlan, async (request, response) => {
        const planId = parseId(request.params.planId);
        const notice = await runAction(planId, request);
        await redirectWithNotice(response, `/admin/plans/${planId}`, notice);
      }),
    );
  }

  router.get('/plans', async (request, response) => {
    const form = readFilters(request, ['search', 'season', 'status']);
    const matches = filterPlans(await plans.listAllPlans(), form);
    const page = paginateItems(request, matches);
    renderPage(response, 'plans/list', {form, page});
  });

  router.get('/plans/:planId', (request, response) =>
    showPlan(request, response),
  );

  router.get('/plans/:planId/preview/:day', async (request, response) => {
    const plan = await getPlan(request);
    const dayIndex = Math.min(parseDayIndex(request.params.day), plan.days);
    const lesson = plan.lessons.find((item) => item.dayIndex === dayIndex);
    const preview =
      lesson && (await previewLesson(scripture, convertLessonToForm(lesson)));
    renderPage(response, 'plans/preview', {plan, dayIndex, lesson, preview});
  });

  addPlanAction('publish', async (planId) => {
    const plan = await plans.getPlanWithLessons(planId);
    await assertPlanComplete(scripture, plan);
    await plans.publishPlan(plan);
    return 'Published. Members can now find this plan under Learn.';
  });

  addPlanAction('archive', async (planId) => {
    await plans.archivePlan(planId);
    return 'Archived. Members who have started this plan can still finish it.';
  });

  addPlanAction('lessons/:lessonId/move/:day', async (planId, {params}) => {
    const lessonId = parseId(params.lessonId);
    const dayIndex = parseDayIndex(params.day);
    await plans.moveLesson({planId, lessonId, dayIndex});
    return `That lesson is now day ${dayIndex}.`;
  });

  addPlanAction('lessons/:lessonId/remove', async (planId, {params}) => {
    await plans.removeLesson({planId, lessonId: parseId(params.lessonId)});
    return 'Day removed.';
  });

  router.post(
    '/plans/:planId/delete',
    handleSubmission(showPlan, async (request, response) => {
      await plans.deleteDraftPlan(parseId(request.params.planId));
      await redirectWithNotice(response, '/admin/plans', 'Draft deleted.');
    }),
  );

  return router;
}
