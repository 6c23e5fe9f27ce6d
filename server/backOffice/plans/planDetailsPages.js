import {
  MAX_PLAN_DAYS,
  planInputSchema,
} from '@threefold/rules/plans/planSchemas.js';
import {Router} from 'express';
import {
  getFormState,
  handleSubmission,
  parseFields,
  parseId,
  readForm,
} from '../web/forms.js';
import {redirectWithNotice, renderPage} from '../web/rendering.js';
import {findScriptureErrors} from './scriptureCheck.js';

const TEXT_FIELDS = ['title', 'subtitle', 'description'];
const FORM_FIELDS = [...TEXT_FIELDS, 'season', 'dimension', 'days', 'version'];
const NEW_PLAN_FORM = {days: 7};

export function createPlanDetailsPages({plans, scripture}) {
  async function parseDetails(form) {
    return parseFields(
      planInputSchema,
      {...form, days: Number(form.days)},
      await findScriptureErrors(scripture, form, TEXT_FIELDS),
    );
  }

  async function showForm(request, response, error) {
    const {planId} = request.params;
    const plan = planId && (await plans.getPlanWithLessons(parseId(planId)));
    renderPage(response, 'plans/details', {
      plan,
      maxDays: MAX_PLAN_DAYS,
      ...getFormState({
        storedForm: plan
          ? {...plan, version: plan.detailsVersion}
          : NEW_PLAN_FORM,
        typedForm: readForm(request.body, FORM_FIELDS),
        error,
      }),
    });
  }

  async function createPlan(request, response) {
    const form = readForm(request.body, FORM_FIELDS);
    const {id} = await plans.createPlan(await parseDetails(form));
    await redirectWithNotice(
      response,
      `/admin/plans/${id}`,
      'Your draft is ready. Now write a lesson for each day.',
    );
  }

  async function updatePlan(request, response) {
    const id = parseId(request.params.planId);
    const form = readForm(request.body, FORM_FIELDS);
    await plans.updatePlanDetails(id, form.version, await parseDetails(form));
    await redirectWithNotice(response, `/admin/plans/${id}`, 'Details saved.');
  }

  const router = Router();
  router.get(['/plans/new', '/plans/:planId/details'], (request, response) =>
    showForm(request, response),
  );
  router.post('/plans/new', handleSubmission(showForm, createPlan));
  router.post('/plans/:planId/details', handleSubmission(showForm, updatePlan));
  return router;
}
