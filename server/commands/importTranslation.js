import path from 'node:path';
import {parseArgs} from 'node:util';

import {z} from 'zod';

import {migrateDatabase} from '../db/migrate.js';
import {loadBundledTranslations} from '../scripture/loadBundledTranslations.js';
import {ImportError} from '../scripture/usfm/importError.js';
import {importTranslation} from '../scripture/usfm/importTranslation.js';
import {runCommand} from './runCommand.js';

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

async function importDirectory(context, options) {
  await migrateDatabase(context.pool, () =>
    loadBundledTranslations(context.db),
  );
  await importTranslation(context, options, console.log);
}

await runCommand({
  readArguments,
  execute: importDirectory,
  expectedErrorTypes: [ImportError],
});
