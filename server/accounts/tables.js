import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique('users_email_unique'),
    emailConfirmed: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    username: text().notNull().unique('users_username_unique'),
    displayName: text().notNull(),
    country: text().notNull(),
    translation: text().notNull().default('KJV'),
    companionConsent: boolean().notNull().default(false),
    consentedProviderName: text(),
    phone: text(),
    phoneConfirmed: boolean().notNull().default(false),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [
    uniqueIndex('users_confirmed_phone_unique')
      .on(table.phone)
      .where(sql`phone_confirmed`),
  ],
);

/** The column that ties a row to a member, so that deleting the account deletes it. */
export function createUserReference() {
  return uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text(),
    createdAt: timestamp({withTimezone: true}).notNull(),
    lastUsedAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    userId: createUserReference(),
    purpose: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [primaryKey({columns: [table.userId, table.purpose]})],
);
