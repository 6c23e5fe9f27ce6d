import {
  bigint,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {createUserReference} from '../accounts/index.js';

/** One row per member, kind and verse. A deleted row stays, without its content. */
export const annotations = pgTable(
  'annotations',
  {
    userId: createUserReference(),
    kind: text().notNull(),
    book: text().notNull(),
    chapter: smallint().notNull(),
    verse: smallint().notNull(),
    id: uuid().notNull(),
    colour: text(),
    text: text(),
    editId: uuid(),
    createdAt: timestamp({withTimezone: true}).notNull(),
    updatedAt: timestamp({withTimezone: true}).notNull(),
    deletedAt: timestamp({withTimezone: true}),
    changeNumber: bigint({mode: 'number'}).notNull(),
  },
  (table) => [
    primaryKey({
      columns: [
        table.userId,
        table.kind,
        table.book,
        table.chapter,
        table.verse,
      ],
    }),
    uniqueIndex('annotations_changes_index').on(
      table.userId,
      table.kind,
      table.changeNumber,
    ),
  ],
);

/** The last change number given to each member. Its row lock orders their writes. */
export const annotationCounters = pgTable('annotation_counters', {
  userId: createUserReference().primaryKey(),
  changeNumber: bigint({mode: 'number'}).notNull(),
});

/** Every edit id received, so that a replayed edit is not applied again. */
export const annotationEdits = pgTable(
  'annotation_edits',
  {
    userId: createUserReference(),
    annotationId: uuid().notNull(),
    editId: uuid().notNull(),
  },
  (table) => [
    primaryKey({columns: [table.userId, table.annotationId, table.editId]}),
  ],
);
