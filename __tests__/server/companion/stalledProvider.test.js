import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {createStandInCompanion} from '../../../dev/server/standInCompanion.js';
import {startConversation} from '../../support/testConversation.js';
import {startTestServer} from '../../support/testServer.js';

const DATABASE_POOL_SIZE = 2;
const STALLED_MESSAGE_COUNT = DATABASE_POOL_SIZE * 2;

test('requests finish while more replies are stalled than the pool has connections', async (t) => {
  const providerEvents = new EventEmitter();
  const server = await startTestServer({
    gateways: {
      ai: {
        ...createStandInCompanion(),
        async reply() {
          providerEvents.emit('request');
          await once(providerEvents, 'release');
          return 'Tell me more.';
        },
      },
    },
    settings: {databasePoolSize: DATABASE_POOL_SIZE},
  });
  const pendingMessages = [];
  t.after(async () => {
    providerEvents.emit('release');
    await Promise.all(pendingMessages);
    await server.close();
  });
  const onSettled = t.mock.fn();
  const {member, sendMessage} = await startConversation(
    await server.signUpMember(),
  );
  for (let index = 0; index < STALLED_MESSAGE_COUNT; index++) {
    pendingMessages.push(sendMessage('Hello').finally(onSettled));
    await once(providerEvents, 'request', {
      signal: AbortSignal.timeout(10_000),
    });
  }

  const {status} = await member.get('/scripture/KJV/John/3');

  assert.equal(status, 200);
  assert.equal(onSettled.mock.callCount(), 0);
});
