import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {TEST_MEMBERS} from '../../dev/sampleData/testLogins.js';
import {dropDatabase, getDatabaseUrl} from '../../dev/server/databases.js';
import {createTestClient} from '../support/testClient.js';

const ENTRY_POINT = fileURLToPath(
  new URL('../../dev/main.js', import.meta.url),
);
const DATABASE_NAME = `threefold_test_${randomBytes(8).toString('hex')}`;

after(() => dropDatabase(DATABASE_NAME));

function spawnDevCommand(context, environment) {
  const child = spawn(process.execPath, [ENTRY_POINT], {
    env: {
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      PORT: 0,
      PREVIEW_PORT: 0,
      ...environment,
    },
  });
  context.after(() => child.kill());
  return child;
}

async function occupyPort(context) {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  context.after(() => listener.close());
  return {listener, port: listener.address().port};
}

async function readPreviewUrl(child) {
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('App preview')) {
      return line.split(' ').at(-1);
    }
  }
  throw new Error(await text(child.stderr));
}

test('a first run creates the database and a test member with notes', async (context) => {
  const previewUrl = await readPreviewUrl(spawnDevCommand(context));
  const {request} = createTestClient(`${previewUrl}api`);

  const login = await request('POST', '/auth/login', {body: TEST_MEMBERS[0]});
  const notes = await request('GET', '/notes', {token: login.body.token});

  assert.ok(notes.body.items.length > 0);
});

for (const settingName of ['PORT', 'PREVIEW_PORT']) {
  test(`an occupied ${settingName} gives two lines that name the setting`, async (context) => {
    const {port} = await occupyPort(context);

    const child = spawnDevCommand(context, {[settingName]: port});

    assert.match(
      await text(child.stderr),
      new RegExp(`^.*${port} is in use.\\n.* ${settingName}=.*\\n$`),
    );
  });
}

test('an unreachable database gives two lines that name DATABASE_URL', async (context) => {
  const {listener, port} = await occupyPort(context);
  listener.close();

  const child = spawnDevCommand(context, {
    DATABASE_URL: `postgres://user@127.0.0.1:${port}/threefold_dev`,
  });

  assert.match(
    await text(child.stderr),
    /^Cannot connect to PostgreSQL.*\n.*DATABASE_URL=.*\n$/,
  );
});
