import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import {after, before, test} from 'node:test';

import {findBook} from '@threefold/rules/books.js';
import {formatReference} from '@threefold/rules/references.js';

import {startTestServer} from '../../support/testServer.js';

let server;
let member;

before(async () => {
  server = await startTestServer();
  member = await server.signUpMember();
});
after(() => server.close());

const KJV_TEXTS = Object.values(
  createRequire(import.meta.url)('kjv/json/verses-1769.json'),
);

function requestSearch(q, {translation = 'KJV', ...parameters} = {}) {
  return member.get(
    `/scripture/${translation}/search?${new URLSearchParams({q, ...parameters})}`,
  );
}

async function searchAllPages(q, options) {
  const items = [];
  let page = {cursor: '', hasMore: true};
  while (page.hasMore) {
    page = (await requestSearch(q, {...options, cursor: page.cursor})).body;
    items.push(...page.items);
  }
  return items;
}

function getMarkedTexts({text, matches}) {
  return matches.map((range) => text.slice(...range));
}

for (const [query, translation, reference, expectedMarks] of [
  ["brother's", 'KJV', 'Genesis 4:9', ['brother', "brother's"]],
  ['brother’s', 'KJV', 'Genesis 4:9', ['brother', "brother's"]],
  ["BROTHER'S", 'KJV', 'Genesis 4:9', ['brother', "brother's"]],
  ["brother's keeper", 'WEB', 'Genesis 4:9', ['brother’s keeper']],
  ['brothers keeper', 'KJV', 'Genesis 4:9', ["brother's keeper"]],
  ['love', 'KJV', 'Proverbs 17:17', ['loveth']],
  ['loveth', 'WEB', 'Proverbs 17:17', ['loves']],
  ['weep', 'KJV', 'John 11:35', ['wept']],
  ['forgive', 'KJV', 'Psalms 32:5', ['forgavest']],
  ['neighbor', 'KJV', 'Luke 10:29', ['neighbour']],
  ['bethlehem', 'KJV', 'Micah 5:2', ['Beth-lehem']],
  ['“I am that I am”', 'KJV', 'Exodus 3:14', ['I AM THAT I AM']],
  ['shepherd want', 'KJV', 'Psalms 23:1', ['shepherd', 'want']],
  ['"thou shalt not" steal', 'KJV', 'Exodus 20:15', ['Thou shalt not steal']],
]) {
  test(`${query} finds and marks ${reference} in ${translation}`, async () => {
    const items = await searchAllPages(query, {translation});
    assert.deepEqual(
      getMarkedTexts(items.find((item) => formatReference(item) === reference)),
      expectedMarks,
    );
  });
}

for (const [query, expectedReference, expectedTotal] of [
  ['jn 3 16', 'John 3:16', 1],
  ['1cor13', '1 Corinthians 13', 13],
  ['jude 20', 'Jude 1:20', 1],
  ['Judges 1', 'Judges 1', 36],
  ['song of songs 8:7', 'Song of Solomon 8:7', 1],
  ['John 3:16, 17', 'John 3:16-17', 2],
  ['John 3:35-99', 'John 3:35-36', 2],
  ['John 3:99', 'John 3:99', 0],
]) {
  test(`${query} returns the passage ${expectedReference}`, async () => {
    const {body} = await requestSearch(query);
    assert.deepEqual(
      [body.reference, body.total],
      [expectedReference, expectedTotal],
    );
  });
}

test('a reference returns its verses as items', async () => {
  const {body} = await requestSearch('jn 11 35');
  assert.deepEqual(body.items, [
    {book: 'John', chapter: 11, verse: 35, text: 'Jesus wept.', matches: []},
  ]);
});

for (const phrase of ['I am', 'thou shalt not', 'and the', 'the']) {
  test(`the total for "${phrase}" equals a scan of the source`, async () => {
    const pattern = new RegExp(`\\b${phrase.replaceAll(' ', '\\W+')}\\b`, 'i');
    const {body} = await requestSearch(`"${phrase}"`);
    assert.equal(
      body.total,
      KJV_TEXTS.filter((text) => pattern.test(text)).length,
    );
  });
}

test('phrase matches rank before other matches', async () => {
  const items = await searchAllPages('love one another');
  const phraseFlags = items.map(({text}) => /love one another/i.test(text));
  assert.equal(phraseFlags[0], true);
  assert.equal(phraseFlags.indexOf(false), phraseFlags.lastIndexOf(true) + 1);
});

test('a word that only looks archaic is not shortened', async () => {
  const items = await searchAllPages('forest');
  assert.deepEqual(
    new Set(items.flatMap(getMarkedTexts)),
    new Set(['forest', 'forests']),
  );
});

test('pages hold each match once', async () => {
  const references = (await searchAllPages('grace')).map(formatReference);
  assert.equal(new Set(references).size, references.length);
  assert.equal(references.length, (await requestSearch('grace')).body.total);
});

for (const testament of ['old', 'new']) {
  test(`the ${testament} testament filter keeps exactly that testament's matches`, async () => {
    const expectedItems = (await searchAllPages('generation')).filter(
      ({book}) => findBook(book).testament === testament,
    );
    assert.deepEqual(
      await searchAllPages('generation', {testament}),
      expectedItems,
    );
  });
}

for (const query of [
  '%',
  '""',
  "'; drop table chapters; --",
  '\\ (:*) &|!',
  'constructor',
  '🙏',
]) {
  test(`${query} finds nothing`, async () => {
    assert.equal((await requestSearch(query)).body.total, 0);
  });
}

for (const [description, query] of [
  ['blank', '  '],
  ['too long', 'a'.repeat(201)],
]) {
  test(`a ${description} query is refused`, async () => {
    const {status, body} = await requestSearch(query);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, ['q']]);
  });
}
