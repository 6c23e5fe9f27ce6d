import {date, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

export const providers = pgTable(
  'providers',
  {
    id: uuid().primaryKey().defaultRandom(),
    // Insertion order, which puts a country's main line ahead of its others.
    position: integer().notNull().generatedAlwaysAsIdentity(),
    country: text().notNull(),
    name: text().notNull(),
    kind: text().notNull(),
    topic: text().notNull(),
    phone: text().notNull(),
    hours: text(),
    url: text(),
    verifiedAt: date().notNull(),
    sources: text().array().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('providers_country_index').on(table.country, table.position),
  ],
);
