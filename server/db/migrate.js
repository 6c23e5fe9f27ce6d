import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {createDrizzle} from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);
const MIGRATION_LOCK_ID = 412_000_000_001;

/**
 * Applies pending migrations and then runs `loadContent`, under an advisory
 * lock, so that servers which start together run sequentially.
 */
export async function migrateDatabase(pool, loadContent) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(createDrizzle(client), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
    await loadContent?.();
  } finally {
    // Destroying the connection releases its lock.
    client.release(true);
  }
}
