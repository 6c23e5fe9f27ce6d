import {
  index,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const editors = pgTable('editors', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: timestamp({withTimezone: true}).notNull(),
});

// connect-pg-simple requires these column names.
export const editorSessions = pgTable(
  'editor_sessions',
  {
    sid: text().primaryKey(),
    sess: json().notNull(),
    expire: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [index('editor_sessions_expire_index').on(table.expire)],
);

/** An editor's latest upload of each kind, between its preview and its import. */
export const pendingImports = pgTable(
  'pending_imports',
  {
    editorId: uuid()
      .notNull()
      .references(() => editors.id, {onDelete: 'cascade'}),
    kind: text().notNull(),
    upload: json().notNull(),
  },
  (table) => [primaryKey({columns: [table.editorId, table.kind]})],
);
