import {timeZoneSchema} from '@threefold/rules/schemas.js';
import {gameSessionInputSchema} from '@threefold/rules/trivia/gameSessions.js';
import {modeSchema} from '@threefold/rules/trivia/modes.js';
import {
  categorySchema,
  DIFFICULTIES,
} from '@threefold/rules/trivia/questions.js';
import {z} from 'zod';
import {createListSchema} from '../http/lists.js';
import {dealQuestions} from './dealing.js';
import {recordGameSession} from './gameSessions.js';
import {getPlayerStats} from './playerStats.js';

const questionSchema = z.object({
  id: z.uuid(),
  category: categorySchema,
  statement: z.string(),
  isTrue: z.boolean(),
  reference: z.string(),
  explanation: z.string(),
  difficulty: z.enum(DIFFICULTIES),
});

const gameSessionSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  mode: modeSchema,
  category: categorySchema,
  answers: z.array(
    z.object({
      questionId: z.uuid(),
      answer: z.boolean(),
      isCorrect: z.boolean(),
    }),
  ),
  score: z.int(),
  correct: z.int(),
  xpEarned: z.int(),
  endedAt: z.iso.datetime(),
  timeZone: z.string(),
  playedDate: z.iso.date(),
});

const playerStatsSchema = z.object({
  userId: z.uuid(),
  xp: z.int(),
  streakDays: z.int(),
  lastPlayedDate: z.iso.date().nullable(),
  bests: z
    .record(z.string(), z.int())
    .describe('Best score by "mode:category"'),
  playedDates: z.array(z.iso.date()),
  recentGameIds: z
    .array(z.uuid())
    .describe('The games received last, which a client must not add again'),
});

export function createTriviaRoutes(context) {
  return [
    {
      method: 'get',
      path: '/trivia/questions',
      summary: 'Deal questions, unseen and missed ones first',
      access: 'member',
      query: z.object({
        category: categorySchema,
        mode: modeSchema.default('classic'),
        cursor: z.string().optional(),
      }),
      response: createListSchema(questionSchema),
      handler: ({userId, query}) => dealQuestions(context.db, userId, query),
    },
    {
      method: 'post',
      path: '/game-sessions',
      summary: 'Score and record a finished game',
      access: 'member',
      body: gameSessionInputSchema,
      response: gameSessionSchema,
      handler: ({userId, body}) => recordGameSession(context, userId, body),
    },
    {
      method: 'get',
      path: '/stats',
      summary: 'Get XP, streak and best scores',
      access: 'member',
      query: z.object({timeZone: timeZoneSchema.optional()}),
      response: playerStatsSchema,
      handler: ({userId, query}) =>
        getPlayerStats(context, userId, query.timeZone),
    },
  ];
}
