import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import {createLogger} from '../../../server/logger.js';
import {startTcpProxy} from '../../support/tcpProxy.js';
import {createLoadedTestDatabase} from '../../support/testDatabase.js';
import {startTestServer} from '../../support/testServer.js';

const POOL_SIZE = 2;

let database;
let proxy;
let server;
let member;
before(async () => {
  database = await createLoadedTestDatabase();
  const url = new URL(database.url);
  proxy = await startTcpProxy({host: url.hostname, port: url.port || 5432});
  url.host = `127.0.0.1:${proxy.port}`;
  server = await startTestServer({
    settings: {databaseUrl: url.href, databasePoolSize: POOL_SIZE},
    logger: createLogger({level: 'silent'}),
  });
  member = await server.signUpMember();
});
afterEach(restoreDatabase);
after(async () => {
  await server.close();
  proxy.close();
  await database.drop();
});

// Each request flushes one connection that the pool may not yet know is closed.
async function restoreDatabase() {
  proxy.restore();
  for (let index = 0; index < POOL_SIZE; index++) {
    await server.request('GET', '/health');
  }
}

for (const fault of ['refuse', 'stall']) {
  test(`when database connections ${fault}, requests get 503 and then recover`, async () => {
    proxy[fault]();
    const responses = await Promise.all([
      member.get('/me'),
      server.request('GET', '/health'),
      server.request('POST', '/auth/login', {
        body: {email: member.email, password: member.password},
      }),
    ]);
    assert.deepEqual(
      responses.map(({status}) => status),
      [503, 503, 503],
    );

    await restoreDatabase();
    assert.equal((await member.get('/me')).status, 200);
  });
}

test('a transaction whose BEGIN fails gives its connection back', async () => {
  await member.get('/me');
  proxy.stall();
  const transaction = server.db.transaction((client) =>
    client.execute(sql`select 1`),
  );
  await setImmediate();
  proxy.refuse();
  await assert.rejects(transaction);

  const pool = server.db.$client;
  assert.equal(pool.totalCount, pool.idleCount);
});

test('a stalled transaction fails with its query’s timeout, and not that of ROLLBACK', async () => {
  let queryError;

  const error = await server.db
    .transaction(async (transaction) => {
      proxy.stall();
      queryError = await transaction
        .execute(sql`select 1`)
        .catch((rejection) => rejection);
      throw queryError;
    })
    .catch((rejection) => rejection);

  assert.equal(error, queryError);
});
