import assert from 'node:assert/strict';
import {afterEach, beforeEach, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {findRowsContaining} from '../../support/databaseSearch.js';
import {startTestServer} from '../../support/testServer.js';
import {
  createPopulatedAccount,
  PRIVATE_TEXT,
} from '../../support/populatedAccount.js';

let server;
let account;
beforeEach(async () => {
  server = await startTestServer();
  account = await createPopulatedAccount(server);
});
afterEach(() => server.close());

async function exportAsText() {
  return JSON.stringify((await account.member.get('/account/export')).body);
}

test('the fully populated account has a row in every table that refers to users', async () => {
  const {rows} = await server.db.execute(
    sql`select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
        union select table_name::text from information_schema.columns
        where table_schema = 'public' and column_name like '%user_id'`,
  );
  const memberRows = await findRowsContaining(server.db, [
    account.member.user.id,
  ]);
  const unusedTables = rows.filter(
    ({name}) => !memberRows.some(({table}) => table === name),
  );
  assert.deepEqual(unusedTables, []);
});

test('no table holds a trace of a deleted account', async () => {
  const {member, identifyingValues} = account;
  const {status} = await member.delete('/account', {
    password: member.password,
    confirmation: 'DELETE',
  });
  assert.equal(status, 204);
  assert.deepEqual(await findRowsContaining(server.db, identifyingValues), []);
});

test('the export holds every kind of text that the member wrote', async () => {
  const text = await exportAsText();
  for (const kind of ['note', 'answer', 'message']) {
    assert.ok(text.includes(`${kind} ${PRIVATE_TEXT}`), kind);
  }
});

test('the export holds no password, token or code hash', async () => {
  assert.doesNotMatch(await exportAsText(), /argon2|Hash"/);
});
