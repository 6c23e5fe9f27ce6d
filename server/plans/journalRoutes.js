import {journalEditSchema} from '@threefold/rules/plans/enrollmentSchemas.js';
import {idSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {createListSchema} from '../http/lists.js';
import {listJournalChanges, saveJournalEdit} from './journal.js';
import {journalEntrySchema} from './responseSchemas.js';

export function createJournalRoutes(context) {
  return [
    {
      method: 'get',
      path: '/journal',
      summary: 'List the journal entries changed since a cursor',
      access: 'member',
      query: z.object({
        cursor: z
          .string()
          .regex(/^\d{0,15}$/, 'That cursor isn’t valid.')
          .optional(),
      }),
      response: createListSchema(journalEntrySchema),
      handler: ({userId, query}) =>
        listJournalChanges(context.db, userId, Number(query.cursor ?? 0)),
    },
    {
      method: 'put',
      path: '/enrollments/:id/journal/:lessonId',
      summary: 'Save the answer to a lesson, or how its practice went',
      access: 'member',
      params: z.object({id: idSchema, lessonId: idSchema}),
      body: journalEditSchema,
      response: journalEntrySchema,
      handler: ({userId, params, body}) =>
        saveJournalEdit(
          context,
          {userId, enrollmentId: params.id, lessonId: params.lessonId},
          body,
        ),
    },
  ];
}
