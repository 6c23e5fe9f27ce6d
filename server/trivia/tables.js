import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {createUserReference} from '../accounts/index.js';

/** Rows are retired, never deleted, so a game that is already dealt can be scored. */
export const triviaQuestions = pgTable(
  'trivia_questions',
  {
    id: uuid().primaryKey().defaultRandom(),
    category: text().notNull(),
    statement: text().notNull(),
    isTrue: boolean().notNull(),
    // Whether `isTrue` differs from the original answer. See cards.js.
    isReversed: boolean().notNull().default(false),
    reversedId: uuid().unique('trivia_questions_reversed_id_unique'),
    reference: text().notNull(),
    explanation: text().notNull(),
    difficulty: text().notNull(),
    version: integer().notNull().default(1),
    retiredAt: timestamp({withTimezone: true}),
  },
  (table) => [
    index('trivia_questions_category_index')
      .on(table.category, table.id)
      .where(sql`retired_at is null`),
  ],
);

export const gameSessions = pgTable(
  'game_sessions',
  {
    id: uuid().primaryKey(),
    userId: createUserReference(),
    mode: text().notNull(),
    category: text().notNull(),
    // [{questionId, answer, isCorrect}], as graded when the game was received.
    answers: jsonb().notNull(),
    correct: integer().notNull(),
    xpEarned: integer().notNull(),
    endedAt: timestamp({withTimezone: true}).notNull(),
    timeZone: text().notNull(),
    // The date in `timeZone` of `endedAt`, or of `receivedAt` if that is earlier.
    playedDate: date().notNull(),
    receivedAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [
    index('game_sessions_user_index').on(table.userId, table.receivedAt),
  ],
);

/** Each member's most recent answer to each question, which orders their deals. */
export const latestAnswers = pgTable(
  'trivia_latest_answers',
  {
    userId: createUserReference(),
    questionId: uuid()
      .notNull()
      .references(() => triviaQuestions.id),
    isCorrect: boolean().notNull(),
    answeredAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [primaryKey({columns: [table.userId, table.questionId]})],
);
