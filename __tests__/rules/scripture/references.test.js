import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  BOOKS,
  findBook,
  getNextChapter,
  getPreviousChapter,
} from '@threefold/rules/books.js';
import {
  containsVerse,
  formatReference,
  parseReference,
} from '@threefold/rules/references.js';

test('the 66 books have 1,189 chapters', () => {
  assert.equal(BOOKS.length, 66);
  assert.equal(
    BOOKS.reduce((sum, {chapterCount}) => sum + chapterCount, 0),
    1189,
  );
});

test('findBook ignores case', () => {
  assert.equal(findBook('song of SOLOMON').name, 'Song of Solomon');
});

test('chapter navigation crosses books', () => {
  assert.deepEqual(getNextChapter({book: 'Malachi', chapter: 4}), {
    book: 'Matthew',
    chapter: 1,
  });
  assert.deepEqual(getPreviousChapter({book: 'Matthew', chapter: 1}), {
    book: 'Malachi',
    chapter: 4,
  });
});

test('chapter navigation stops at both ends of the Bible', () => {
  assert.equal(getPreviousChapter({book: 'Genesis', chapter: 1}), null);
  assert.equal(getNextChapter({book: 'Revelation', chapter: 22}), null);
});

for (const reference of [
  'John 3:16',
  'Psalms 23',
  'Matthew 5-7',
  '1 Corinthians 13:4-7',
  'Genesis 1:26-2:3',
  'Jude 1:24',
]) {
  test(`"${reference}" round-trips`, () => {
    assert.equal(formatReference(parseReference(reference)), reference);
  });
}

for (const text of [
  '',
  'John',
  'Hezekiah 3:4',
  'John 22',
  'John 0',
  'John 3:0',
  'John 3:18-16',
  'John 4:1-3:2',
]) {
  test(`parseReference rejects "${text}"`, () => {
    assert.equal(parseReference(text), null);
  });
}

test('containsVerse follows a range across chapters', () => {
  const passage = parseReference('Genesis 1:26-2:3');
  const candidates = [
    'Genesis 1:25',
    'Genesis 1:31',
    'Genesis 2:3',
    'Genesis 2:4',
    'Exodus 2:1',
  ];
  assert.deepEqual(
    candidates.filter((reference) =>
      containsVerse(passage, parseReference(reference)),
    ),
    ['Genesis 1:31', 'Genesis 2:3'],
  );
});
