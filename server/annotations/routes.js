import {
  EDIT_SCHEMA_BY_KIND,
  editSchema,
} from '@threefold/rules/annotations/schemas.js';
import {formatReference} from '@threefold/rules/references.js';
import {verseParametersSchema} from '@threefold/rules/scripture/schemas.js';
import {z} from 'zod';

import {createValidationError} from '../http/errors.js';
import {createList, createListSchema} from '../http/lists.js';
import {applyEdit} from './applyEdit.js';
import {listChanges} from './queries.js';
import {ROW_SCHEMA_BY_KIND, serializeAnnotation} from './serialization.js';

const changesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'That cursor isn’t valid.')
    .optional(),
});

/** Returns the list, save and delete routes of one `kind` of annotation. */
export function createAnnotationRoutes(context, scripture, kind) {
  async function applyVerseEdit(userId, location, edit) {
    if (!(await scripture.hasVerse(location))) {
      throw createValidationError({
        verse: `${formatReference(location)} isn’t a verse of the Bible.`,
      });
    }
    return applyEdit(context, {userId, kind, ...location}, edit);
  }

  async function readChanges({userId, query}) {
    const changeNumber = Number(query.cursor ?? 0);
    const {rows, hasMore} = await listChanges(context.db, {
      userId,
      kind,
      changeNumber,
    });
    const cursor = String(rows.at(-1)?.changeNumber ?? changeNumber);
    return createList(rows.map(serializeAnnotation), {cursor, hasMore});
  }

  return [
    {
      method: 'get',
      path: `/${kind}s`,
      summary: `List the ${kind}s changed since a cursor`,
      access: 'member',
      query: changesQuerySchema,
      response: createListSchema(ROW_SCHEMA_BY_KIND[kind]),
      handler: readChanges,
    },
    {
      method: 'put',
      path: `/${kind}s/:book/:chapter/:verse`,
      summary: `Save a ${kind} and return the row that won`,
      access: 'member',
      params: verseParametersSchema,
      body: EDIT_SCHEMA_BY_KIND[kind],
      response: ROW_SCHEMA_BY_KIND[kind],
      handler: async ({userId, params, body}) =>
        serializeAnnotation(await applyVerseEdit(userId, params, body)),
    },
    {
      method: 'delete',
      path: `/${kind}s/:book/:chapter/:verse`,
      summary: `Delete a ${kind}, unless it has a later edit`,
      access: 'member',
      params: verseParametersSchema,
      query: editSchema,
      status: 204,
      handler: async ({userId, params, query}) => {
        await applyVerseEdit(userId, params, {...query, isDeletion: true});
      },
    },
  ];
}
