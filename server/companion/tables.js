import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {createUserReference} from '../accounts/index.js';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    topicType: text().notNull(),
    topicRef: text(),
    dimension: text().notNull(),
    title: text(),
    preview: text().notNull().default(''),
    crisisFlag: boolean().notNull().default(false),
    createdAt: timestamp({withTimezone: true}).notNull(),
    updatedAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [
    index('conversations_user_index').on(
      table.userId,
      table.updatedAt,
      table.id,
    ),
  ],
);

/** A turn is one message from the member with its reply, so neither repeats. */
export const turns = pgTable(
  'conversation_turns',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, {onDelete: 'cascade'}),
    id: uuid().notNull(),
    userId: createUserReference(),
    sequence: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    text: text().notNull(),
    hasConsent: boolean().notNull(),
    crisis: boolean().notNull().default(false),
    crisisKind: text(),
    isVerdictPending: boolean().notNull().default(false),
    replyId: uuid().notNull().defaultRandom(),
    reply: json(),
    failure: text(),
    isReported: boolean().notNull().default(false),
    lockedUntil: timestamp({withTimezone: true}),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [
    primaryKey({columns: [table.conversationId, table.id]}),
    index('conversation_turns_order_index').on(
      table.conversationId,
      table.sequence,
    ),
    index('conversation_turns_user_index').on(table.userId),
  ],
);

/** Kept apart from turns, so deleting a conversation resets no limit. */
export const dailyUsage = pgTable('companion_daily_usage', {
  userId: createUserReference().primaryKey(),
  day: date().notNull(),
  replyCount: integer().notNull(),
});

/** `userId` is read only by account deletion and the member's own export. */
export const replyReports = pgTable(
  'reply_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    text: text().notNull(),
    citations: json().notNull(),
    reason: text().notNull(),
    reportedAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [index('reply_reports_user_index').on(table.userId)],
);
