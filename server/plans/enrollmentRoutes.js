import {
  completionSchema,
  paceChangeSchema,
  startEnrollmentSchema,
  statusChangeSchema,
  undoSchema,
} from '@threefold/rules/plans/enrollmentSchemas.js';
import {idSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {createList, createListSchema} from '../http/lists.js';
import {listEnrollments} from './enrollmentRecords.js';
import {changeEnrollment, startEnrollment} from './enrollments.js';
import {enrollmentSchema} from './responseSchemas.js';

const CHANGE_ROUTES = [
  {
    type: 'complete',
    summary: 'Mark a lesson complete',
    schema: completionSchema,
  },
  {
    type: 'undo',
    summary: 'Undo the completion of a lesson',
    schema: undoSchema,
  },
  {
    type: 'pace',
    summary: 'Change the pace of a plan',
    schema: paceChangeSchema,
  },
  {type: 'pause', summary: 'Pause a plan', schema: statusChangeSchema},
  {
    type: 'resume',
    summary: 'Resume a plan that was paused or left',
    schema: statusChangeSchema,
  },
  {
    type: 'leave',
    summary: 'Leave a plan and keep its history',
    schema: statusChangeSchema,
  },
];

export function createEnrollmentRoutes(context) {
  return [
    {
      method: 'get',
      path: '/enrollments',
      summary: 'List current and past enrollments',
      access: 'member',
      response: createListSchema(enrollmentSchema),
      handler: async ({userId}) =>
        createList(await listEnrollments(context.db, userId)),
    },
    {
      method: 'post',
      path: '/enrollments',
      summary: 'Start a plan, or return its enrollment in progress',
      access: 'member',
      body: startEnrollmentSchema,
      response: enrollmentSchema,
      handler: ({userId, body}) => startEnrollment(context, userId, body),
    },
    ...CHANGE_ROUTES.map(({type, summary, schema}) => ({
      method: 'post',
      path: `/enrollments/:id/${type}`,
      summary,
      access: 'member',
      params: z.object({id: idSchema}),
      body: schema,
      response: enrollmentSchema,
      handler: ({userId, params, body}) =>
        changeEnrollment(context, userId, params.id, {
          ...body,
          type,
          changedAt: body.completedAt ?? body.changedAt,
        }),
    })),
  ];
}
