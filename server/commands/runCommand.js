import {connectDatabase} from '../db/connection.js';
import {getDriverError} from '../db/errors.js';
import {readDatabaseUrl} from '../settings.js';
import {describeStartupError} from '../startupErrors.js';

/**
 * Calls `execute({db, pool, clock}, readArguments())` on DATABASE_URL. A failure
 * sets exit code 1; an instance of `expectedErrorTypes` prints only its message.
 */
export async function runCommand({readArguments, execute, expectedErrorTypes}) {
  try {
    const options = readArguments();
    const {db, pool} = connectDatabase(readDatabaseUrl(process.env));
    try {
      await execute({db, pool, clock: {now: Date.now}}, options);
    } finally {
      await pool.end();
    }
  } catch (error) {
    // Drizzle's own message would print the query's parameters.
    console.error(
      expectedErrorTypes.some((errorType) => error instanceof errorType)
        ? error.message
        : describeStartupError(getDriverError(error)),
    );
    process.exitCode = 1;
  }
}
