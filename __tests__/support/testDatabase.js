import {randomBytes} from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  hasDatabase,
  withAdminClient,
} from '../../dev/server/databases.js';
import {prepareDatabase} from '../../server/prepareDatabase.js';
import {computeTemplateHash} from './templateHash.js';
import {createTestOptions} from './testOptions.js';

const TEMPLATE_PREFIX = 'threefold_template_';
const TEMPLATE_NAME = TEMPLATE_PREFIX + computeTemplateHash();
const MAX_TEMPLATE_AGE_MS = 24 * 60 * 60 * 1000;

// A template's comment is its creation time, and whoever uses it holds its lock.
async function dropExpiredTemplates(client) {
  const {rows} = await client.query(
    `select datname as name, shobj_description(oid, 'pg_database') as comment
     from pg_database where starts_with(datname, $1)`,
    [TEMPLATE_PREFIX],
  );
  const expiredTemplates = rows.filter(
    ({comment}) => Date.now() - Number(comment) > MAX_TEMPLATE_AGE_MS,
  );
  for (const {name} of expiredTemplates) {
    const lock = await client.query(
      'select pg_try_advisory_lock(hashtext($1)) as acquired',
      [name],
    );
    if (lock.rows[0].acquired) {
      await dropDatabase(name);
    }
  }
}

// Built under another name, so that an interrupted build is never cloned.
async function buildTemplate(client) {
  const database = await createEmptyTestDatabase();
  try {
    await prepareDatabase(createTestOptions(database.url));
    await client.query(
      `comment on database ${database.name} is '${Date.now()}'`,
    );
    await client.query(
      `alter database ${database.name} rename to ${TEMPLATE_NAME}`,
    );
  } finally {
    await database.drop();
  }
}

async function createTestDatabase(template) {
  const name = `threefold_test_${randomBytes(8).toString('hex')}`;
  const url = await createDatabase(name, {template});
  return {name, url, drop: () => dropDatabase(name)};
}

/** Returns `{name, url, drop()}` for a new database without tables. */
export function createEmptyTestDatabase() {
  return createTestDatabase('template0');
}

/** Returns `{name, url, drop()}` for a new database, migrated and with all content. */
export function createLoadedTestDatabase() {
  return withAdminClient(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [
      TEMPLATE_NAME,
    ]);
    if (!(await hasDatabase(TEMPLATE_NAME))) {
      await dropExpiredTemplates(client);
      await buildTemplate(client);
    }
    return createTestDatabase(TEMPLATE_NAME);
  });
}
