import {Router} from 'express';
import {parseId} from './web/forms.js';
import {getPagination} from './web/pagination.js';
import {redirectWithNotice, renderPage} from './web/rendering.js';

const MAX_LISTED_STALE_PROVIDERS = 8;

export function createOverviewPages({plans, trivia, providers, companion}) {
  const router = Router();

  router.get('/', async (request, response) => {
    const allPlans = await plans.listAllPlans();
    const allProviders = await providers.listProviders();
    const staleProviders = await providers.listStaleProviders();
    const countPlans = (status) =>
      allPlans.filter((plan) => plan.status === status).length;
    const page = getPagination(request, await companion.countReportedReplies());
    renderPage(response, 'overview', {
      publishedCount: countPlans('published'),
      draftCount: countPlans('draft'),
      questionCount: await trivia.countQuestions({search: ''}),
      providerCount: allProviders.length,
      countryCount: new Set(allProviders.map(({country}) => country)).size,
      staleCount: staleProviders.length,
      staleProviders: staleProviders.slice(0, MAX_LISTED_STALE_PROVIDERS),
      page: {...page, items: await companion.listReportedReplies(page)},
    });
  });

  router.post('/reports/:id/dismiss', async (request, response) => {
    await companion.dismissReport(parseId(request.params.id));
    await redirectWithNotice(response, '/admin', 'The report is closed.');
  });

  return router;
}
