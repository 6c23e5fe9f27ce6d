import {z} from 'zod';
import {idSchema, timestampSchema, timeZoneSchema} from '../schemas.js';
import {CLASSIC_CARD_COUNT, MAX_CARD_COUNT, modeSchema} from './modes.js';
import {categorySchema} from './questions.js';

export const MAX_CLOCK_SKEW_MS = 5 * 60000;

const answerSchema = z.object({
  questionId: idSchema,
  answer: z.boolean('Answer true or false.'),
});

function hasDistinctQuestions(answers) {
  return (
    new Set(answers.map(({questionId}) => questionId)).size === answers.length
  );
}

/** A finished game as the app reports it. It carries no score. */
export const gameSessionInputSchema = z
  .object({
    id: idSchema,
    mode: modeSchema,
    category: categorySchema,
    answers: z
      .array(answerSchema, 'Give the list of answers.')
      .max(MAX_CARD_COUNT, `A game has at most ${MAX_CARD_COUNT} cards.`)
      .refine(
        hasDistinctQuestions,
        'A question can be answered only once in a game.',
      ),
    endedAt: timestampSchema,
    timeZone: timeZoneSchema,
  })
  .refine(
    ({mode, answers}) =>
      mode !== 'classic' || answers.length <= CLASSIC_CARD_COUNT,
    {
      path: ['answers'],
      error: `A Classic game has at most ${CLASSIC_CARD_COUNT} cards.`,
    },
  )
  // Only the Timed clock can finish a game that has no answer.
  .refine(({mode, answers}) => mode === 'timed' || answers.length > 0, {
    path: ['answers'],
    error: 'Answer at least one card.',
  });
