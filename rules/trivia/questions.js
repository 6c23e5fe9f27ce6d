import {z} from 'zod';
import {formatReference, parseReference} from '../references.js';

export const CATEGORIES = [
  'old-testament',
  'new-testament',
  'people',
  'places',
  'quotes',
];
export const DIFFICULTIES = ['easy', 'medium', 'hard'];
export const MAX_STATEMENT_LENGTH = 240;
export const MAX_EXPLANATION_LENGTH = 200;

const STATEMENT_MESSAGE = 'Enter the statement.';
const REFERENCE_MESSAGE = 'Enter a reference such as Ruth 2:3.';

export const categorySchema = z.enum(
  CATEGORIES,
  'Choose old-testament, new-testament, people, places or quotes.',
);

/** What an editor enters for a question. */
export const questionInputSchema = z.object({
  category: categorySchema,
  statement: z
    .string(STATEMENT_MESSAGE)
    .trim()
    .min(1, STATEMENT_MESSAGE)
    .max(
      MAX_STATEMENT_LENGTH,
      `Use at most ${MAX_STATEMENT_LENGTH} characters.`,
    ),
  isTrue: z.boolean('Choose true or false.'),
  reference: z
    .string(REFERENCE_MESSAGE)
    .refine((text) => parseReference(text) !== null, REFERENCE_MESSAGE)
    .transform((text) => formatReference(parseReference(text))),
  explanation: z
    .string()
    .trim()
    .max(
      MAX_EXPLANATION_LENGTH,
      `Use at most ${MAX_EXPLANATION_LENGTH} characters.`,
    )
    .default(''),
  difficulty: z
    .enum(DIFFICULTIES, 'Choose easy, medium or hard.')
    .default('medium'),
});
