import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createUserReference} from '../accounts/index.js';

export const plans = pgTable('plans', {
  id: uuid().primaryKey().defaultRandom(),
  // The file name in content/plans, or null for a plan that an editor created.
  key: text().unique(),
  title: text().notNull(),
  subtitle: text().notNull(),
  season: text().notNull(),
  dimension: text().notNull(),
  days: smallint().notNull(),
  description: text().notNull(),
  status: text().notNull().default('draft'),
  // Incremented by every edit of the plan or its lessons, so phones refetch it.
  version: integer().notNull().default(1),
});

/** A removed lesson keeps its row, since progress and journals refer to it. */
export const lessons = pgTable(
  'lessons',
  {
    id: uuid().primaryKey().defaultRandom(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, {onDelete: 'cascade'}),
    dayIndex: smallint().notNull(),
    title: text().notNull(),
    bodyMarkdown: text().notNull(),
    passages: text().array().notNull(),
    question: text().notNull(),
    practice: text().notNull(),
    prayer: text().notNull(),
    version: integer().notNull().default(1),
    removedAt: timestamp({withTimezone: true}),
  },
  (table) => [index('lessons_plan_index').on(table.planId, table.dayIndex)],
);

export const enrollments = pgTable(
  'enrollments',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    planId: uuid()
      .notNull()
      .references(() => plans.id),
    pace: text().notNull(),
    status: text().notNull().default('active'),
    startedAt: timestamp({withTimezone: true}).notNull(),
    statusChangedAt: timestamp({withTimezone: true}),
    paceChangedAt: timestamp({withTimezone: true}),
    completions: jsonb().notNull().default([]),
    undoneAtByLessonId: jsonb().notNull().default({}),
  },
  (table) => [index('enrollments_user_index').on(table.userId, table.planId)],
);

export const journalEntries = pgTable(
  'journal_entries',
  {
    userId: createUserReference(),
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id, {onDelete: 'cascade'}),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    dayIndex: smallint().notNull(),
    lessonTitle: text().notNull(),
    question: text().notNull(),
    practice: text().notNull(),
    answer: text().notNull(),
    practiceOutcome: text(),
    writtenAt: timestamp({withTimezone: true}).notNull(),
    recentEditIds: uuid().array().notNull(),
    changeNumber: bigint({mode: 'number'}).notNull(),
  },
  (table) => [
    primaryKey({columns: [table.enrollmentId, table.lessonId]}),
    uniqueIndex('journal_entries_changes_index').on(
      table.userId,
      table.changeNumber,
    ),
  ],
);
