import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  varchar,
} from 'drizzle-orm/pg-core';

export const contentLedger = pgTable(
  'content_ledger',
  {kind: text().notNull(), key: text().notNull()},
  (table) => [primaryKey({columns: [table.kind, table.key]})],
);

// rate-limiter-flexible requires these column names, in this order.
export const rateLimits = pgTable(
  'rate_limits',
  {
    key: varchar({length: 255}).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({mode: 'number'}),
  },
  (table) => [index('rate_limits_expire_index').on(table.expire)],
);
