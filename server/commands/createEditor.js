import {parseArgs} from 'node:util';
import {
  createEditor,
  generatePassword,
  setEditorPassword,
} from '../backOffice/editors/editorAccounts.js';
import {migrateDatabase} from '../db/migrate.js';
import {HttpError} from '../http/errors.js';
import {runCommand} from './runCommand.js';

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

async function issuePassword(context, {email, isReset}) {
  await migrateDatabase(context.pool);
  const password = generatePassword();
  const saveEditor = isReset ? setEditorPassword : createEditor;
  const editor = await saveEditor(context, {email, password});
  console.log(`Editor:   ${editor.email}
Password: ${password}

The password is shown only once. Sign in at /admin and change it under Editors.`);
}

await runCommand({
  readArguments,
  execute: issuePassword,
  expectedErrorTypes: [UsageError, HttpError],
});
