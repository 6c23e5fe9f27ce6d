import {idSchema} from '@threefold/rules/schemas.js';
import {MAX_CARD_COUNT} from '@threefold/rules/trivia/modes.js';
import {categorySchema} from '@threefold/rules/trivia/questions.js';
import {z} from 'zod';
import {createValidationError} from '../http/errors.js';

const SEPARATOR = '_';

const cursorPartsSchema = z.tuple([
  categorySchema,
  idSchema,
  z.coerce.number().int().min(0).max(MAX_CARD_COUNT),
]);

export function formatDealCursor({category, startId, offset}) {
  return [category, startId, offset].join(SEPARATOR);
}

export function parseDealCursor(cursor) {
  const parts = cursorPartsSchema.safeParse(cursor.split(SEPARATOR));
  if (!parts.success) {
    throw createValidationError({cursor: 'This cursor is not valid.'});
  }
  const [category, startId, offset] = parts.data;
  return {category, startId, offset};
}
