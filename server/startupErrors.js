import {inspect} from 'node:util';
import {getDriverError, isDatabaseUnavailableError} from './db/errors.js';
import {SettingsError} from './settings.js';

/** Returns a message for the operator that names the setting to check. */
export function describeStartupError(error) {
  if (error instanceof SettingsError) {
    return error.message;
  }
  if (error.syscall === 'listen') {
    return `Check HOST and PORT: ${error.message}`;
  }
  if (isDatabaseUnavailableError(error)) {
    const {message, code} = getDriverError(error);
    return `Check DATABASE_URL and that PostgreSQL is running: ${message || code}`;
  }
  return inspect(error);
}
