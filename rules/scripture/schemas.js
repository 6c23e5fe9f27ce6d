import {z} from 'zod';

import {findBook, TESTAMENTS} from '../books.js';

const SEARCH_QUERY_MAX_LENGTH = 200;
export const SEARCH_PAGE_SIZE = 25;
export const PASSAGE_BATCH_MAX_REFERENCES = 200;
export const PASSAGE_BATCH_MAX_VERSES = 5000;

const REFERENCE_MAX_LENGTH = 60;

function createNumberParameterSchema(message) {
  return z
    .string()
    .regex(/^[1-9]\d{0,2}$/, message)
    .transform(Number);
}

/** Accepts a book name in any case and outputs its canonical spelling. */
const bookParameterSchema = z
  .string()
  .refine((name) => findBook(name) !== null, 'That isn’t a book of the Bible.')
  .transform((name) => findBook(name).name);

export const verseParametersSchema = z.object({
  book: bookParameterSchema,
  chapter: createNumberParameterSchema('That isn’t a chapter number.'),
  verse: createNumberParameterSchema('That isn’t a verse number.'),
});

export const searchQuerySchema = z.object({
  q: z
    .string('Type a word, a phrase or a reference.')
    .trim()
    .min(1, 'Type a word, a phrase or a reference.')
    .max(
      SEARCH_QUERY_MAX_LENGTH,
      `Search for ${SEARCH_QUERY_MAX_LENGTH} characters or fewer.`,
    ),
  testament: z
    .enum(TESTAMENTS, 'Choose the Old or the New Testament.')
    .optional(),
  cursor: z
    .string()
    .regex(/^\d{0,6}$/, 'Start the search again.')
    .optional(),
});

export const passageBatchSchema = z.object({
  references: z
    .array(z.string().max(REFERENCE_MAX_LENGTH))
    .max(
      PASSAGE_BATCH_MAX_REFERENCES,
      `Ask for ${PASSAGE_BATCH_MAX_REFERENCES} passages or fewer at a time.`,
    ),
});
