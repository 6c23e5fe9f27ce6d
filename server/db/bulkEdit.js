import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

// Keeps a statement far below PostgreSQL's limit of 65,535 parameters.
const BATCH_ROW_COUNT = 500;

/** Returns an upsert's assignments: the inserted values, and the next `version`. */
function createAssignments(table) {
  const assignments = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.primary && !column.generatedIdentity)
    .map(([name]) => [
      name,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]);
  return {
    ...Object.fromEntries(assignments),
    version: sql`${table.version} + 1`,
  };
}

/**
 * Upserts `getChangedRows(storedRows)` by `id`, all or nothing. Other writers of
 * `table` wait, so `storedRows` stays current; readers are not blocked.
 */
export function applyBulkEdit(db, table, getChangedRows) {
  return db.transaction(async (transaction) => {
    await transaction.execute(
      sql`lock table ${table} in share row exclusive mode`,
    );
    const rows = getChangedRows(await transaction.select().from(table));
    for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
      await transaction
        .insert(table)
        .values(rows.slice(start, start + BATCH_ROW_COUNT))
        .onConflictDoUpdate({target: table.id, set: createAssignments(table)});
    }
  });
}
