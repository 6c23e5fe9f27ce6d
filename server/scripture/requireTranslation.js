import {z} from 'zod';

import {createNotFoundError} from '../http/errors.js';

export const translationParametersSchema = z.object({
  translation: z.string().toUpperCase(),
});

/** Returns the loaded translation `translationId`, or throws a 404. */
export async function requireTranslation(store, translationId) {
  const translation = await store.findTranslation(translationId);
  if (!translation) {
    throw createNotFoundError('That translation isn’t available.');
  }
  return translation;
}
