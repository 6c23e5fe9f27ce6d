import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {after, before, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {getDatabaseUrl} from '../../../dev/server/databases.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSignUpBody} from '../../support/testClient.js';
import {createEmptyTestDatabase} from '../../support/testDatabase.js';

const SIGNAL_DELIVERY_MS = 200;

let database;
let servers;
before(async () => {
  database = await createEmptyTestDatabase();
  servers = await Promise.all([startProcess(), startProcess()]);
});
after(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

function startProcess(environment) {
  return startServerProcess({DATABASE_URL: database.url, ...environment});
}

test('two servers started together on an empty database share Scripture and sessions', async () => {
  const {token} = await servers[0].signUpMember();
  const {body} = await servers[1].request('GET', '/scripture/KJV/John/3', {
    token,
  });
  assert.equal(body.verses.length, 36);
});

test('SIGTERM lets an active request finish, and exits with code 0', async () => {
  const server = await startProcess();
  const request = createRequest(`${server.url}/auth/signup`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');
  const exitCode = server.stop('SIGTERM');
  await setTimeout(SIGNAL_DELIVERY_MS);

  const [response] = await once(
    request.end(JSON.stringify(createSignUpBody())),
    'response',
  );
  response.resume();
  assert.equal(response.statusCode, 200);
  assert.equal(await exitCode, 0);
});

test('every write acknowledged before SIGKILL is kept', async () => {
  const server = await startProcess();
  const member = await server.signUpMember();
  const acknowledgedVerses = [];
  const writes = Array.from({length: 100}, async (_, index) => {
    const {body} = await member.put(`/notes/Psalms/119/${index + 1}`, {
      text: 'A note',
      updatedAt: new Date().toISOString(),
    });
    acknowledgedVerses.push(body.verse);
  });
  await writes[20];
  await Promise.allSettled([server.stop('SIGKILL'), ...writes]);

  const {body} = await servers[0]
    .createMemberClient(member.token)
    .get('/notes');
  const storedVerses = body.items.map((note) => note.verse);
  assert.deepEqual(
    acknowledgedVerses.filter((verse) => !storedVerses.includes(verse)),
    [],
  );
});

test('an unknown database stops the start, naming DATABASE_URL', async () => {
  await assert.rejects(
    startProcess({DATABASE_URL: getDatabaseUrl(`${database.name}_missing`)}),
    /Check DATABASE_URL/,
  );
});

test('a port in use stops the start, naming PORT', async () => {
  await assert.rejects(
    startProcess({PORT: new URL(servers[0].url).port}),
    /Check HOST and PORT/,
  );
});
