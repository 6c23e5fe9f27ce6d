import {z} from 'zod';
import {DIMENSIONS} from '../dimensions.js';
import {parseReference} from '../references.js';
import {SEASONS} from './seasons.js';

export const PLAN_STATUSES = ['draft', 'published', 'archived'];
export const MAX_PLAN_DAYS = 60;
export const MAX_LESSON_PASSAGES = 3;

const DAY_MESSAGE = `Give a whole number from 1 to ${MAX_PLAN_DAYS}.`;
const PASSAGES_MESSAGE = `Give from 1 to ${MAX_LESSON_PASSAGES} passages.`;

const daySchema = z
  .int(DAY_MESSAGE)
  .min(1, DAY_MESSAGE)
  .max(MAX_PLAN_DAYS, DAY_MESSAGE);

function createTextSchema(fieldName, maxLength) {
  const requiredMessage = `Write the ${fieldName}.`;
  return z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, `Keep the ${fieldName} to ${maxLength} characters.`);
}

export const planInputSchema = z.object({
  title: createTextSchema('title', 80),
  subtitle: createTextSchema('subtitle', 120),
  season: z.enum(SEASONS, 'Choose a season.'),
  dimension: z.enum(DIMENSIONS, 'Choose God, Self or Others.'),
  days: daySchema,
  description: createTextSchema('description', 1000),
});

export const lessonInputSchema = z.object({
  dayIndex: daySchema,
  title: createTextSchema('title', 80),
  passages: z
    .array(
      z.string().refine((text) => parseReference(text) !== null, {
        error: (issue) => `“${issue.input}” isn’t a Bible reference.`,
      }),
      PASSAGES_MESSAGE,
    )
    .min(1, PASSAGES_MESSAGE)
    .max(MAX_LESSON_PASSAGES, PASSAGES_MESSAGE),
  bodyMarkdown: createTextSchema('teaching', 10000),
  question: createTextSchema('question', 500),
  practice: createTextSchema('practice', 1000),
  prayer: createTextSchema('prayer', 1000),
});
