import {
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

export const translations = pgTable('translations', {
  id: text().primaryKey(),
  sortOrder: integer().generatedAlwaysAsIdentity(),
  name: text().notNull(),
  copyright: text().notNull(),
  revision: text().notNull(),
  books: json().notNull(),
  movedVerses: json().notNull(),
});

export const chapters = pgTable(
  'chapters',
  {
    translationId: text()
      .notNull()
      .references(() => translations.id, {onDelete: 'cascade'}),
    book: text().notNull(),
    chapter: smallint().notNull(),
    verses: json().notNull(),
  },
  (table) => [
    primaryKey({columns: [table.translationId, table.book, table.chapter]}),
  ],
);
