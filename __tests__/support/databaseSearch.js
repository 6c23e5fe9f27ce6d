import {sql} from 'drizzle-orm';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export async function listTables(db) {
  const {rows} = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map((row) => row.tablename);
}

/** Returns `{table, text}` for each row of any table that contains one of `values`. */
export async function findRowsContaining(db, values) {
  const matches = [];
  for (const table of await listTables(db)) {
    const {rows} = await db.execute(sql`
      select record::text as text from ${sql.identifier(table)} as record
      where record::text like any(${sql.param(values.map((value) => `%${value}%`))})
      order by 1`);
    matches.push(...rows.map(({text}) => ({table, text})));
  }
  return matches;
}

/** Returns the distinct UUIDs in the result of `findRowsContaining`. */
export function listIds(rows) {
  return [...new Set(rows.flatMap(({text}) => text.match(UUID_PATTERN) ?? []))];
}
