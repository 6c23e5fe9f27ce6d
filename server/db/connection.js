import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import {isDatabaseUnavailableError} from './errors.js';

const CONNECTION_TIMEOUT_MS = 4000;

export function createDrizzle(client) {
  return drizzle({client, casing: 'snake_case'});
}

/**
 * Given a pool, Drizzle leaks the connection when BEGIN fails, and returns it
 * mid-transaction when ROLLBACK times out. Checking it out here lets us destroy it.
 */
async function runTransaction(pool, callback, config) {
  const client = await pool.connect();
  let connectionError = null;

  // Closing the connection rolls back, without a second timeout for ROLLBACK.
  async function runCallback(transaction) {
    try {
      return await callback(transaction);
    } catch (error) {
      if (isDatabaseUnavailableError(error)) {
        connectionError = error;
        client.end();
      }
      throw error;
    }
  }

  try {
    return await createDrizzle(client).transaction(runCallback, config);
  } catch (error) {
    if (isDatabaseUnavailableError(error)) {
      connectionError ??= error;
    }
    throw connectionError ?? error;
  } finally {
    client.release(connectionError !== null);
  }
}

/** Returns `{db, pool}`. Queries have no timeout unless `queryTimeoutMs` is given. */
export function connectDatabase(
  databaseUrl,
  {logger, poolSize = 4, queryTimeoutMs} = {},
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL cancels a slow statement; the client times out on a stalled socket.
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
  });

  // Without these listeners a lost connection would end the process. The pool
  // repeats the error of an idle client, which that client has already logged.
  pool.on('connect', (client) => {
    client.on('error', (error) =>
      logger?.warn({error}, 'database connection lost'),
    );
  });
  pool.on('error', () => {});

  const db = createDrizzle(pool);
  db.transaction = (callback, config) => runTransaction(pool, callback, config);
  return {db, pool};
}
