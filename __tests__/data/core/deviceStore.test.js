import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {openDeviceStore} from '../../../data/store/deviceStore.js';
import {migrateStore, VERSION_KEY} from '../../../data/store/migrations.js';
import {createMemoryStorage} from '../../../dev/device/memoryStorage.js';

const WHOLE_BIBLE_ROWS = Object.fromEntries(
  Array.from({length: 1189}, (_, index) => [`row/${index}`, 'verse']),
);

let storage;
let store;

beforeEach(async () => {
  storage = createMemoryStorage();
  store = await openDeviceStore(storage);
});

test('a failed write evicts cached chapters and succeeds', async () => {
  await store.chapters.write('KJV/John/3', 'verse '.repeat(100));
  storage.capacity = storage.getSize();
  const localData = store.openAccountData('user');

  await localData.write('outbox/1', {text: 'A note'});

  assert.deepEqual(await localData.read('outbox/1'), {text: 'A note'});
  assert.deepEqual(await store.chapters.listKeys(), []);
});

test('a downloaded translation is evicted to save a note', async () => {
  await store.chapters.writeMany(WHOLE_BIBLE_ROWS);
  storage.capacity = storage.getSize();
  const localData = store.openAccountData('user');

  await localData.write('outbox/1', {text: 'A note'});

  assert.deepEqual(await localData.read('outbox/1'), {text: 'A note'});
});

test('readAll returns more rows than one Android query can', async () => {
  await store.chapters.writeMany(WHOLE_BIBLE_ROWS);

  assert.deepEqual(await store.chapters.readAll(), WHOLE_BIBLE_ROWS);
});

test('a write that still fails rejects and keeps unsent rows', async () => {
  const localData = store.openAccountData('user');
  await localData.write('outbox/1', 'first');
  storage.capacity = storage.getSize();

  await assert.rejects(localData.write('outbox/2', 'second'), {
    code: 'storage_full',
  });

  assert.deepEqual(await localData.readAll(), {'outbox/1': 'first'});
});

test('a chapter that does not fit evicts no other chapter', async () => {
  await store.chapters.write('KJV/John/3', 'text');
  storage.capacity = storage.getSize();

  await assert.rejects(store.chapters.write('KJV/John/4', 'text'), {
    code: 'storage_full',
  });

  assert.deepEqual(await store.chapters.listKeys(), ['KJV/John/3']);
});

test('a corrupt cache row is dropped without touching notes', async () => {
  const localData = store.openAccountData('user');
  await localData.write('outbox/1', {text: 'A note'});
  storage.rows.set('chapters/KJV/John/3', '{"verses": [');

  assert.equal(await store.chapters.read('KJV/John/3'), null);

  assert.deepEqual(await store.chapters.listKeys(), []);
  assert.deepEqual(await localData.read('outbox/1'), {text: 'A note'});
});

test('a corrupt row that exists only on the device is not deleted', async () => {
  const localData = store.openAccountData('user');
  storage.rows.set(`${localData.prefix}drafts/note`, '"half a');

  assert.equal(await localData.read('drafts/note'), null);

  assert.deepEqual(await localData.listKeys(), ['drafts/note']);
});

test('a destroyed namespace ignores late writes', async () => {
  const cache = store.openAccountCache('user');
  await cache.destroy();

  await cache.write('notes', ['private']);

  assert.deepEqual(await cache.listKeys(), []);
});

test('a store from a newer version is refused and left unchanged', async () => {
  await store.device.write('preferences', {fontSize: 24});
  storage.rows.set(VERSION_KEY, '99');
  const expectedRows = new Map(storage.rows);

  await assert.rejects(openDeviceStore(storage), {code: 'store_too_new'});

  assert.deepEqual(storage.rows, expectedRows);
});

test('migrations resume after the last one that finished', async (context) => {
  const firstMigration = context.mock.fn();
  const secondMigration = context.mock.fn();
  secondMigration.mock.mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  const migrations = [firstMigration, secondMigration];

  await assert.rejects(migrateStore(storage, migrations), /Interrupted/);
  await migrateStore(storage, migrations);

  assert.deepEqual(
    migrations.map(({mock}) => mock.callCount()),
    [1, 2],
  );
  assert.equal(storage.rows.get(VERSION_KEY), '3');
});
