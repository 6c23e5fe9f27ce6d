import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';

import {applyEdit} from '../../../server/annotations/applyEdit.js';
import {CHANGES_PAGE_SIZE} from '../../../server/annotations/queries.js';
import {annotations} from '../../../server/annotations/tables.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let member;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.signUpMember();
});
after(() => server.close());

const CONCURRENT_WRITE_TIMEOUT_MS = 300;
const UPDATED_AT = '2026-01-01T00:00:00.000Z';

function createKey(verse) {
  return {
    userId: member.user.id,
    kind: 'bookmark',
    book: 'Psalms',
    chapter: 119,
    verse,
  };
}

function saveBookmark(verse) {
  return member.put(`/bookmarks/Psalms/119/${verse}`, {updatedAt: UPDATED_AT});
}

async function pullChanges(cursor = '') {
  const {body} = await member.get(`/bookmarks?cursor=${cursor}`);
  return {...body, verses: body.items.map(({verse}) => verse)};
}

function listNumbers(count) {
  return Array.from({length: count}, (unused, index) => index + 1);
}

test('a pull without changes keeps its cursor', async () => {
  await saveBookmark(1);
  const {cursor} = await pullChanges();
  const page = await pullChanges(cursor);
  assert.deepEqual([page.verses, page.cursor], [[], cursor]);
});

test('a deletion after the cursor is pulled as a marker', async () => {
  const deletedAt = '2026-01-02T00:00:00.000Z';
  await Promise.all([saveBookmark(1), saveBookmark(2)]);
  const {cursor} = await pullChanges();
  await member.delete(`/bookmarks/Psalms/119/1?updatedAt=${deletedAt}`);
  const {items} = await pullChanges(cursor);
  assert.deepEqual(
    items.map((row) => [row.verse, row.deletedAt]),
    [[1, deletedAt]],
  );
});

test('changes continue on the next page', async () => {
  const numbers = listNumbers(CHANGES_PAGE_SIZE + 1);
  const time = new Date(UPDATED_AT);
  await server.db.insert(annotations).values(
    numbers.map((number) => ({
      ...createKey(number),
      id: randomUUID(),
      createdAt: time,
      updatedAt: time,
      changeNumber: number,
    })),
  );
  const firstPage = await pullChanges();
  const secondPage = await pullChanges(firstPage.cursor);
  assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
  assert.deepEqual([...firstPage.verses, ...secondPage.verses], numbers);
});

test('the cursor does not skip a write that starts first and commits late', async () => {
  await saveBookmark(1);
  let laterWrite;
  let firstPage;
  await server.db.transaction(async (transaction) => {
    await applyEdit({db: transaction, clock: server.clock}, createKey(2), {
      updatedAt: UPDATED_AT,
    });
    laterWrite = saveBookmark(3);
    await Promise.race([laterWrite, setTimeout(CONCURRENT_WRITE_TIMEOUT_MS)]);
    firstPage = await pullChanges();
  });
  await laterWrite;
  const secondPage = await pullChanges(firstPage.cursor);
  assert.deepEqual([...firstPage.verses, ...secondPage.verses], [1, 2, 3]);
});

test('pulling during concurrent writes sees each write once', async () => {
  const verses = listNumbers(60);
  const pulledVerses = [];
  let cursor = '';
  async function pullNextPage() {
    const page = await pullChanges(cursor);
    pulledVerses.push(...page.verses);
    cursor = page.cursor;
  }

  let isWriting = true;
  const writes = Promise.all(verses.map(saveBookmark)).finally(() => {
    isWriting = false;
  });
  while (isWriting) {
    await pullNextPage();
  }
  await writes;
  await pullNextPage();
  assert.deepEqual(
    pulledVerses.sort((first, second) => first - second),
    verses,
  );
});

test('an invalid cursor is refused', async () => {
  assert.equal((await member.get('/bookmarks?cursor=abc')).status, 400);
});
