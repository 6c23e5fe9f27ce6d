import assert from 'node:assert/strict';
import {after, afterEach, before, beforeEach, test} from 'node:test';
import {listDownloadedBooks} from '../../../data/reader/downloads.js';
import {
  createChapterQuery,
  preloadCachedBook,
  refreshChapter,
} from '../../../data/reader/scriptureQueries.js';
import {createReaderDevice} from '../../support/readerDevice.js';
import {startTestServer} from '../../support/testServer.js';

const RUTH_2 = {translation: 'KJV', book: 'Ruth', chapter: 2};
const RUTH_2_KEY = 'chapters/KJV/Ruth/2';

let server;
let member;
let translation;
let record;
let phone;

before(async () => {
  server = await startTestServer();
  member = await server.signUpMember();
  record = (await member.get('/scripture/KJV/Ruth/2')).body;
  translation = {
    id: 'KJV',
    revision: record.revision,
    books: ['Ruth', 'Jonah', 'Jude'],
  };
});
after(() => server.close());
beforeEach(async () => {
  phone = await createReaderDevice(server, member);
});
afterEach(() => phone.close());

function loadChapter(chapterId) {
  return createChapterQuery(phone.account, chapterId).queryFn();
}

function listScripturePaths() {
  return phone.proxy.forwardedRequests
    .map(({path}) => path)
    .filter((path) => path.startsWith('/scripture'));
}

function getDownloadStatus() {
  return phone.account.downloads.statuses.getValue().KJV;
}

test('a cached chapter is read without a request', async () => {
  await loadChapter(RUTH_2);
  await phone.relaunchApp();

  assert.deepEqual(await loadChapter(RUTH_2), record);
  assert.deepEqual(listScripturePaths(), ['/scripture/KJV/Ruth/2']);
});

const INVALID_ROW_FACTORIES = {
  'truncated JSON': () => JSON.stringify(record).slice(0, 200),
  'a number': () => '7',
  'a record without verses': () => JSON.stringify({...record, verses: []}),
  'a verse without text': () => JSON.stringify({...record, verses: [{n: 1}]}),
  'another chapter': () => JSON.stringify({...record, chapter: 3}),
};

for (const [description, createRow] of Object.entries(INVALID_ROW_FACTORIES)) {
  test(`a cached row that holds ${description} is dropped`, async () => {
    const {rows} = phone.services.storage;
    rows.set(RUTH_2_KEY, createRow());
    phone.proxy.setMode('dropRequest');

    await assert.rejects(loadChapter(RUTH_2), {code: 'offline'});

    assert.equal(rows.has(RUTH_2_KEY), false);
  });
}

test('a chapter loads when there is no space to cache it', async () => {
  phone.services.storage.capacity = 0;

  assert.deepEqual(await loadChapter(RUTH_2), record);
});

test('refreshChapter replaces a cached copy of an older revision', async () => {
  phone.services.storage.rows.set(
    RUTH_2_KEY,
    JSON.stringify({...record, revision: 'old'}),
  );

  await refreshChapter(phone.account, RUTH_2);

  assert.deepEqual(await loadChapter(RUTH_2), record);
});

test('preloading a book reads its cached chapters and requests no others', async () => {
  const {account} = phone;
  phone.services.storage.rows.set(RUTH_2_KEY, JSON.stringify(record));

  await preloadCachedBook(account, RUTH_2, new AbortController().signal);

  const {queryKey} = createChapterQuery(account, RUTH_2);
  assert.deepEqual(account.queryClient.getQueryData(queryKey), record);
  assert.deepEqual(listScripturePaths(), []);
});

test('a downloaded chapter loads offline', async () => {
  await phone.account.downloads.startDownload(translation);
  phone.proxy.setMode('dropRequest');

  assert.deepEqual(await loadChapter(RUTH_2), record);
});

test('a download resumes after a relaunch without fetching a book twice', async () => {
  await phone.account.downloads.startDownload({
    ...translation,
    books: ['Ruth'],
  });
  await phone.relaunchApp();

  await phone.account.downloads.startDownload(translation);

  assert.deepEqual(
    listScripturePaths(),
    translation.books.map((book) => `/scripture/KJV/${book}`),
  );
  assert.equal(getDownloadStatus().bookCount, 3);
});

test('a download that runs out of space stops with an error', async () => {
  phone.services.storage.capacity = phone.services.storage.getSize();

  await phone.account.downloads.startDownload(translation);

  assert.equal(getDownloadStatus().isRunning, false);
  assert.equal(getDownloadStatus().error.code, 'storage_full');
});

test('a book that lost a chapter no longer counts as downloaded', async () => {
  await phone.account.downloads.startDownload(translation);

  phone.services.storage.rows.delete(RUTH_2_KEY);

  assert.deepEqual(
    await listDownloadedBooks(phone.account.store, translation),
    ['Jonah', 'Jude'],
  );
});

test('removing a running download leaves no chapters behind', async () => {
  const {downloads, store} = phone.account;
  const download = downloads.startDownload(translation);

  await downloads.removeDownload(translation);
  await download;

  assert.deepEqual(await store.chapters.listKeys(), []);
});
