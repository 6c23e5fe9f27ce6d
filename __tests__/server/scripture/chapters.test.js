import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {startTestServer} from '../../support/testServer.js';

let server;
let member;

before(async () => {
  server = await startTestServer();
  member = await server.signUpMember();
});
after(() => server.close());

async function readVerse(chapterPath, verseNumber) {
  const {body} = await member.get(`/scripture/${chapterPath}`);
  return body.verses.find(({n}) => n === verseNumber);
}

test('both bundled translations are listed with all their books', async () => {
  const {body} = await member.get('/scripture/translations');
  assert.deepEqual(
    body.items.map(({id, books}) => [id, books.length]),
    [
      ['KJV', 66],
      ['WEB', 66],
    ],
  );
});

test('a chapter is found in any case and named canonically', async () => {
  const {body} = await member.get('/scripture/kjv/song of solomon/8');
  assert.deepEqual(
    [body.translation, body.book, body.chapter, body.verses.length],
    ['KJV', 'Song of Solomon', 8, 14],
  );
});

test('a book download holds the same records as its chapters', async () => {
  const book = await member.get('/scripture/WEB/Ruth');
  const chapters = await Promise.all(
    [1, 2, 3, 4].map((chapter) => member.get(`/scripture/WEB/Ruth/${chapter}`)),
  );
  assert.deepEqual(
    book.body.items,
    chapters.map(({body}) => body),
  );
});

for (const [acceptedEncoding, expectedEncoding] of [
  ['gzip, br', 'gzip'],
  ['identity', null],
]) {
  test(`a chapter is readable with Accept-Encoding: ${acceptedEncoding}`, async () => {
    const {headers, body} = await server.request(
      'GET',
      '/scripture/KJV/John/3',
      {
        token: member.token,
        headers: {'Accept-Encoding': acceptedEncoding},
      },
    );
    assert.equal(headers.get('Content-Encoding'), expectedEncoding);
    assert.equal(body.verses.length, 36);
  });
}

test('a cached chapter is refused straight after sign-out', async () => {
  const reader = await server.signUpMember();
  await reader.get('/scripture/KJV/John/3');
  await reader.post('/auth/logout');
  assert.equal((await reader.get('/scripture/KJV/John/3')).status, 401);
});

for (const [path, expectedMessage] of [
  ['NIV/John/3', /translation isn’t available/],
  ['KJV/Hezekiah/3', /isn’t a book/],
  ['KJV/John/22', /John has no chapter 22/],
]) {
  test(`${path} is a 404 that names the cause`, async () => {
    const {status, body} = await member.get(`/scripture/${path}`);
    assert.equal(status, 404);
    assert.match(body.error.message, expectedMessage);
  });
}

test('KJV supplied words are italic ranges', async () => {
  const {text, italics} = await readVerse('KJV/Genesis/4', 9);
  assert.deepEqual(
    italics.map((range) => text.slice(...range)),
    ['is', 'Am'],
  );
});

test('KJV paragraphs open at paragraph marks', async () => {
  assert.deepEqual((await readVerse('KJV/John/3', 16)).blocks, [
    {start: 0, style: 'paragraph'},
  ]);
  assert.equal((await readVerse('KJV/John/3', 17)).blocks, undefined);
});

for (const path of ['KJV/Acts/21', 'KJV/2 John/1', 'KJV/Psalms/23']) {
  test(`${path} has one verse per line`, async () => {
    const {body} = await member.get(`/scripture/${path}`);
    assert.deepEqual(
      new Set(body.verses.map(({blocks}) => blocks[0].style)),
      new Set(['verse']),
    );
  });
}

test('WEB poetry within a verse has lines and indents', async () => {
  const {blocks} = await readVerse('WEB/Matthew/4', 6);
  assert.deepEqual(
    blocks.map(({style, indent = 0}) => [style, indent]),
    [
      ['line', 0],
      ['line', 1],
    ],
  );
});

for (const [path, verseNumber, expectedHeading] of [
  ['KJV/Psalms/23', 1, {kind: 'title', text: 'A Psalm of David.'}],
  [
    'WEB/Psalms/90',
    1,
    {kind: 'title', text: 'A Prayer by Moses, the man of God.'},
  ],
  ['KJV/Psalms/119', 9, {kind: 'letter', text: 'BETH'}],
  ['WEB/Psalms/119', 9, {kind: 'letter', text: 'BET'}],
]) {
  test(`${path}:${verseNumber} has its ${expectedHeading.kind}`, async () => {
    assert.deepEqual((await readVerse(path, verseNumber)).blocks[0].headings, [
      expectedHeading,
    ]);
  });
}
