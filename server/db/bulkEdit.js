import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

// Keeps each statement well within the query timeout.
const BATCH_ROW_COUNT = 2000;

/** Returns `[propertyName, columnName]` for each column that an edit can set. */
function listEditableColumns(table) {
  return Object.entries(getTableColumns(table))
    .filter(
      ([, column]) =>
        column !== table.id &&
        column !== table.version &&
        !column.generatedIdentity,
    )
    .map(([name]) => [name, toSnakeCase(name)]);
}

// The rows are sent as one JSON parameter: Drizzle takes seconds to build an
// insert that has a parameter for each value.
async function saveRows(transaction, table, rows) {
  const columns = listEditableColumns(table);
  const records = rows.map((row) => ({
    id: row.id,
    ...Object.fromEntries(
      columns.map(([propertyName, columnName]) => [
        columnName,
        row[propertyName],
      ]),
    ),
  }));
  const names = columns.map(([, columnName]) => sql.identifier(columnName));
  const targetColumns = sql.join(names, sql`, `);
  const sourceColumns = sql.join(
    names.map((name) => sql`source.${name}`),
    sql`, `,
  );
  await transaction.execute(sql`
    with source as (
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(records)})
    ),
    updated as (
      update ${table}
      set (${targetColumns}) = (${sourceColumns}), version = ${table.version} + 1
      from source where ${table.id} = source.id
    )
    insert into ${table} (${targetColumns})
    select ${sourceColumns} from source where source.id is null
  `);
}

/**
 * Saves `getChangedRows(storedRows)`, all or nothing: a row with an `id` is
 * updated, and one without is inserted. Other writers of `table` wait, so
 * `storedRows` stays current; readers are not blocked.
 */
export function applyBulkEdit(db, table, getChangedRows) {
  return db.transaction(async (transaction) => {
    await transaction.execute(
      sql`lock table ${table} in share row exclusive mode`,
    );
    const rows = getChangedRows(await transaction.select().from(table));
    for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
      await saveRows(
        transaction,
        table,
        rows.slice(start, start + BATCH_ROW_COUNT),
      );
    }
  });
}
