import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {after, test} from 'node:test';
import {createEmptyTestDatabase} from '../../support/testDatabase.js';
import {startTestServer} from '../../support/testServer.js';
import {createPopulatedAccount} from '../../support/populatedAccount.js';

const MAX_DUMP_BYTES = 256 * 1024 * 1024;

const originalServer = await startTestServer();
const {member} = await createPopulatedAccount(originalServer);
const database = await createEmptyTestDatabase();
execFileSync(
  'pg_restore',
  ['--exit-on-error', '--no-owner', '--dbname', database.url],
  {
    input: execFileSync(
      'pg_dump',
      ['--format=custom', originalServer.databaseUrl],
      {maxBuffer: MAX_DUMP_BYTES},
    ),
  },
);
const restoredServer = await startTestServer({
  settings: {databaseUrl: database.url},
});
const restoredMember = restoredServer.createMemberClient(member.token);

after(async () => {
  await Promise.all([originalServer.close(), restoredServer.close()]);
  await database.drop();
});

for (const path of [
  '/notes',
  '/enrollments',
  '/conversations',
  '/circle',
  '/plans',
  '/scripture/WEB/John/3',
]) {
  test(`a restored dump serves the same ${path} to an existing session`, async () => {
    const expected = await member.get(path);

    const actual = await restoredMember.get(path);

    assert.equal(actual.status, 200);
    assert.deepEqual(actual.body, expected.body);
  });
}

test('a restored dump continues the change cursor', async () => {
  const {cursor} = (await member.get('/bookmarks')).body;

  await restoredMember.put('/bookmarks/John/3/16', {
    updatedAt: new Date().toISOString(),
  });

  const {body} = await restoredMember.get(`/bookmarks?cursor=${cursor}`);
  assert.deepEqual(
    body.items.map(({book}) => book),
    ['John'],
  );
});
