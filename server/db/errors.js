import {DrizzleQueryError} from 'drizzle-orm';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

// SQLSTATE classes: connection, authorization, unknown database, insufficient
// resources, and operator intervention (shutdown or statement timeout).
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|57)\w{3}$/;
const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// pg raises its own connection errors without a code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|timeout expired|Client .* not queryable)/;

/** Returns the pg error that Drizzle wrapped, or `error` itself. */
export function getDriverError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailableError(error) {
  const {code, message, severity, syscall} = getDriverError(error);
  return (
    severity === 'FATAL' ||
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQL_STATE.test(code) ||
    UNAVAILABLE_MESSAGE.test(message)
  );
}

export function isForeignKeyViolation(error) {
  return getDriverError(error).code === FOREIGN_KEY_VIOLATION;
}

/** Returns the name of the unique constraint that `error` violated, or null. */
export function getViolatedUniqueConstraint(error) {
  const {code, constraint} = getDriverError(error);
  return code === UNIQUE_VIOLATION ? constraint : null;
}
