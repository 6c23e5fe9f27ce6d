import assert from 'node:assert/strict';
import {afterEach, beforeEach, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {createLogger} from '../../../server/logger.js';
import {
  findRowsContaining,
  listIds,
  listTables,
} from '../../support/databaseSearch.js';
import {
  callRoute,
  createExampleValues,
  formatRoute,
} from '../../support/exampleRequests.js';
import {startTestServer} from '../../support/testServer.js';
import {
  createPopulatedAccount,
  PRIVATE_TEXT,
} from '../../support/populatedAccount.js';

const SESSION_ENDING_ROUTES = ['POST /auth/logout', 'DELETE /account'];
// Without these, a request would fail before it reached its own queries.
const AUTHENTICATION_TABLES = ['sessions', 'rate_limits'];

let server;
let account;
let values;
let rowIds;
let log;
beforeEach(async () => {
  log = '';
  const destination = {write: (line) => (log += line)};
  server = await startTestServer({logger: createLogger({destination})});
  account = await createPopulatedAccount(server);
  values = await createExampleValues(account.member, {
    ...account.ids,
    code: account.code,
    text: PRIVATE_TEXT,
    answer: PRIVATE_TEXT,
  });
  rowIds = listIds(
    await findRowsContaining(server.db, [account.member.user.id]),
  );
});
afterEach(() => server.close());

/** Orders deletions after the routes that need the rows, and sign-out last. */
function getCallOrder(route) {
  if (SESSION_ENDING_ROUTES.includes(formatRoute(route))) {
    return 2;
  }
  return route.method === 'delete' ? 1 : 0;
}

async function callWithMatchingId(route) {
  for (const id of route.path.includes(':id') ? rowIds : [values.id]) {
    const {status} = await callRoute(server, route, {
      token: account.member.token,
      values: {...values, id},
    });
    if (status !== 404) {
      return;
    }
  }
}

async function callEveryRoute() {
  const routes = server.routes.toSorted(
    (first, second) => getCallOrder(first) - getCallOrder(second),
  );
  for (const route of routes) {
    await callWithMatchingId(route);
  }
}

async function alterTables(createStatement) {
  const tables = await listTables(server.db);
  for (const table of tables.filter(
    (name) => !AUTHENTICATION_TABLES.includes(name),
  )) {
    await server.db.execute(sql.raw(createStatement(table)));
  }
}

function assertLogHasNothingPrivate() {
  const {member, identifyingValues, code} = account;
  const privateValues = [
    ...identifyingValues,
    member.password,
    member.token,
    values.q,
    values.book,
  ];
  assert.deepEqual(
    privateValues.filter((value) => log.includes(value)),
    [],
  );
  assert.doesNotMatch(log, new RegExp(`\\b${code}\\b`));
}

test('the log holds route patterns and nothing private', async () => {
  await callEveryRoute();
  assert.ok(log.includes('"route":"/scripture/:translation/:book/:chapter"'));
  assertLogHasNothingPrivate();
});

test('nothing private is logged when writes fail with an error that quotes the row', async () => {
  await server.db.execute(sql`
    create function refuse_write() returns trigger language plpgsql
    as $$ begin raise exception 'refused % %', old, new; end $$`);
  await alterTables(
    (table) =>
      `create trigger refuse before insert or update or delete on ${table} for each row execute function refuse_write()`,
  );
  await callEveryRoute();
  assert.ok(log.includes('"code":"P0001"'));
  assertLogHasNothingPrivate();
});

test('nothing private is logged when reads fail', async () => {
  await alterTables((table) => `drop table ${table} cascade`);
  await callEveryRoute();
  assert.ok(log.includes('"code":"42P01"'));
  assertLogHasNothingPrivate();
});

test('nothing private is logged when a gateway fails with an error that quotes its input', async (t) => {
  async function rejectWithInput(...input) {
    throw new Error(`refused\n    at ${JSON.stringify(input)}`);
  }
  const {mail, sms, ai} = server.gateways;
  t.mock.method(mail, 'send', rejectWithInput);
  t.mock.method(sms, 'send', rejectWithInput);
  t.mock.method(ai, 'reply', rejectWithInput);
  t.mock.method(ai, 'classify', rejectWithInput);
  await callEveryRoute();
  assert.ok(mail.send.mock.callCount() > 0 && ai.reply.mock.callCount() > 0);
  assertLogHasNothingPrivate();
});
