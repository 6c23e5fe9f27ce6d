import {parseArgs} from 'node:util';
import {
  createEditor,
  generatePassword,
  setEditorPassword,
} from '../backOffice/editors/editorAccounts.js';
import {connectDatabase} from '../db/connection.js';
import {getDriverError} from '../db/errors.js';
import {migrateDatabase} from '../db/migrate.js';
import {HttpError} from '../http/errors.js';
import {readDatabaseUrl} from '../settings.js';
import {describeStartupError} from '../startupErrors.js';

class UsageError extends Error {
  message =
    'Usage: npm run create-editor -w server -- EMAIL [--reset-password]';
}

function readArguments() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    strict: false,
  });
  const {'reset-password': isReset, ...unknownOptions} = values;
  if (positionals.length !== 1 || Object.keys(unknownOptions).length > 0) {
    throw new UsageError();
  }
  return {email: positionals[0], isReset: isReset === true};
}

async function runCommand() {
  const {email, isReset} = readArguments();
  const {db, pool} = connectDatabase(readDatabaseUrl(process.env));
  try {
    await migrateDatabase(pool);
    const password = generatePassword();
    const saveEditor = isReset ? setEditorPassword : createEditor;
    const context = {db, clock: {now: Date.now}};
    const editor = await saveEditor(context, {email, password});
    console.log(`Editor:   ${editor.email}
Password: ${password}

The password is shown only once. Sign in at /admin and change it under Editors.`);
  } finally {
    await pool.end();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(
    error instanceof UsageError || error instanceof HttpError
      ? error.message
      : describeStartupError(getDriverError(error)),
  );
  process.exitCode = 1;
}
