import assert from 'node:assert/strict';
import {afterEach, beforeEach, test} from 'node:test';
import {setImmediate as waitForIdle} from 'node:timers/promises';
import {ApiError} from '../../../data/api/ApiError.js';
import {loadOutbox} from '../../../data/outbox/outbox.js';
import {openDeviceStore} from '../../../data/store/deviceStore.js';
import {createMemoryStorage} from '../../../dev/device/memoryStorage.js';

const OFFLINE_ERROR = new ApiError({code: 'offline', message: 'Offline'});
const VALIDATION_ERROR = new ApiError({
  status: 400,
  code: 'invalid',
  message: 'Too long',
});

let storage;
let outbox;
let requestedPaths;
let errorsByPath;

async function openOutbox() {
  outbox?.stop();
  const store = await openDeviceStore(storage);
  const api = {
    async sendRequest({path}) {
      requestedPaths.push(path);
      if (errorsByPath[path]) {
        throw errorsByPath[path];
      }
      return {path};
    },
  };
  outbox = await loadOutbox({namespace: store.openAccountData('user'), api});
}

function enqueuePath(path, mergeKey) {
  return outbox.enqueue({
    kind: 'note',
    request: {path},
    text: 'Words',
    mergeKey,
  });
}

function getQueuedPaths() {
  return outbox.entries.getValue().map((entry) => entry.request.path);
}

async function startAndFlush() {
  outbox.start();
  await outbox.flush();
}

beforeEach(async () => {
  storage = createMemoryStorage();
  requestedPaths = [];
  errorsByPath = {};
  await openOutbox();
});

afterEach(() => outbox.stop());

test('entries are sent in order after a restart', async () => {
  const paths = Array.from({length: 12}, (_, index) => `/${index}`);
  await Promise.all(paths.map((path) => enqueuePath(path)));

  await openOutbox();
  await startAndFlush();

  assert.deepEqual(requestedPaths, paths);
  assert.deepEqual(getQueuedPaths(), []);
});

test('a later change replaces a pending one with the same mergeKey', async () => {
  await enqueuePath('/old', 'John 3:16');
  await enqueuePath('/other', 'John 3:17');
  await enqueuePath('/new', 'John 3:16');

  await openOutbox();

  assert.deepEqual(getQueuedPaths(), ['/other', '/new']);
});

test('a change that cannot be stored rejects and is not queued', async () => {
  storage.capacity = storage.getSize();

  await assert.rejects(enqueuePath('/note'), {code: 'storage_full'});

  assert.deepEqual(getQueuedPaths(), []);
});

test('a retryable failure holds back later entries', async () => {
  errorsByPath['/first'] = OFFLINE_ERROR;
  await enqueuePath('/first');
  await enqueuePath('/second');

  await startAndFlush();

  assert.deepEqual(requestedPaths, ['/first']);
  assert.equal(outbox.lastError.getValue(), OFFLINE_ERROR);
});

test('the retry delay doubles after each failure', async (context) => {
  context.mock.timers.enable({apis: ['setTimeout']});
  errorsByPath['/note'] = OFFLINE_ERROR;
  await enqueuePath('/note');
  await startAndFlush();

  const requestCountsBySecond = [];
  for (let second = 1; second <= 7; second++) {
    context.mock.timers.tick(1000);
    await waitForIdle();
    requestCountsBySecond.push(requestedPaths.length);
  }

  assert.deepEqual(requestCountsBySecond, [2, 2, 3, 3, 3, 3, 4]);
});

test('a rejected change is kept with its text and the queue continues', async () => {
  errorsByPath['/invalid'] = VALIDATION_ERROR;
  await enqueuePath('/invalid');
  await enqueuePath('/valid');

  await startAndFlush();
  await openOutbox();

  const entries = outbox.entries.getValue();
  assert.deepEqual(requestedPaths, ['/invalid', '/valid']);
  assert.deepEqual(
    entries.map(({text, rejection}) => ({text, rejection})),
    [{text: 'Words', rejection: {code: 'invalid', message: 'Too long'}}],
  );
});

test('a later change does not replace a rejected one', async () => {
  errorsByPath['/invalid'] = VALIDATION_ERROR;
  await enqueuePath('/invalid', 'John 3:16');
  await startAndFlush();

  await enqueuePath('/valid', 'John 3:16');
  await outbox.flush();

  assert.deepEqual(getQueuedPaths(), ['/invalid']);
});

test('an entry stays queued until its delivery listener succeeds', async () => {
  outbox.addDeliveryListener('note', () => {
    throw new Error('Cache write failed');
  });
  await enqueuePath('/note');

  await startAndFlush();

  assert.deepEqual(getQueuedPaths(), ['/note']);
});
