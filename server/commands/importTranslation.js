import path from 'node:path';
import {parseArgs} from 'node:util';

import {z} from 'zod';

import {connectDatabase} from '../db/connection.js';
import {getDriverError} from '../db/errors.js';
import {migrateDatabase} from '../db/migrate.js';
import {loadBundledTranslations} from '../scripture/loadBundledTranslations.js';
import {ImportError} from '../scripture/usfm/importError.js';
import {importTranslation} from '../scripture/usfm/importTranslation.js';
import {readDatabaseUrl} from '../settings.js';
import {describeStartupError} from '../startupErrors.js';

const USAGE =
  'Usage: npm run import-translation -w server -- DIRECTORY --id ID --name NAME --copyright TEXT [--replace]';

const OPTIONS = {
  id: {type: 'string'},
  name: {type: 'string'},
  copyright: {type: 'string'},
  replace: {type: 'boolean', default: false},
};

function createTextSchema(option, maxLength) {
  const message = `${option} is required, with at most ${maxLength} characters.`;
  return z.string(message).trim().min(1, message).max(maxLength, message);
}

const argumentsSchema = z.object({
  directories: z
    .array(z.string())
    .length(1, 'Exactly one DIRECTORY is required.'),
  id: z
    .string('--id is required.')
    .trim()
    .toUpperCase()
    .regex(
      /^[A-Z0-9]{2,12}$/,
      '--id must be 2 to 12 letters or digits, such as BSB.',
    ),
  name: createTextSchema('--name', 80),
  copyright: createTextSchema('--copyright', 1000),
  replace: z.boolean(),
});

function readArguments() {
  try {
    const {values, positionals} = parseArgs({
      options: OPTIONS,
      allowPositionals: true,
    });
    const {directories, ...options} = argumentsSchema.parse({
      ...values,
      directories: positionals,
    });
    // npm runs a workspace script in server/; INIT_CWD is where it was invoked.
    return {
      ...options,
      directory: path.resolve(process.env.INIT_CWD ?? '.', directories[0]),
    };
  } catch (error) {
    const messages = (error.issues ?? [error]).map(({message}) => message);
    throw new ImportError([...messages, USAGE].join('\n'));
  }
}

async function runCommand() {
  const options = readArguments();
  const {db, pool} = connectDatabase(readDatabaseUrl(process.env));
  try {
    await migrateDatabase(pool, () => loadBundledTranslations(db));
    await importTranslation({db, clock: {now: Date.now}}, options, console.log);
  } finally {
    await pool.end();
  }
}

try {
  await runCommand();
} catch (error) {
  // Drizzle's own message would print the whole translation as query parameters.
  console.error(
    error instanceof ImportError
      ? error.message
      : describeStartupError(getDriverError(error)),
  );
  process.exitCode = 1;
}
