import {sql} from 'drizzle-orm';
import {contentLedger} from './tables.js';

/** Records `keys` under `kind`, and returns those never recorded before. */
export async function claimNewContent(transaction, kind, keys) {
  const rows = await transaction
    .insert(contentLedger)
    .select(sql`select ${kind}::text, unnest(${sql.param(keys)}::text[])`)
    .onConflictDoNothing()
    .returning({key: contentLedger.key});
  return rows.map((row) => row.key);
}
