import {idSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {createList, createListSchema} from '../http/lists.js';
import {
  listLessons,
  listPublishedPlans,
  requireVisiblePlan,
} from './catalogue.js';
import {lessonSchema, planSchema} from './responseSchemas.js';

export function createCatalogueRoutes({db}) {
  return [
    {
      method: 'get',
      path: '/plans',
      summary: 'List the published plans',
      access: 'member',
      response: createListSchema(planSchema),
      handler: async () => createList(await listPublishedPlans(db)),
    },
    {
      method: 'get',
      path: '/lessons',
      summary: 'List the lessons of a plan, in order',
      access: 'member',
      query: z.object({planId: idSchema}),
      response: createListSchema(lessonSchema),
      handler: async ({userId, query}) => {
        const plan = await requireVisiblePlan(db, userId, query.planId);
        return createList(await listLessons(db, plan.id));
      },
    },
  ];
}
