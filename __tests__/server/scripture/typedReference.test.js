import assert from 'node:assert/strict';
import {test} from 'node:test';

import {BOOKS} from '@threefold/rules/books.js';
import {formatReference} from '@threefold/rules/references.js';
import {findAbbreviatedBook} from '@threefold/rules/scripture/bookAbbreviations.js';

import {parseTypedReference} from '../../../server/scripture/typedReference.js';

for (const [text, expectedReference] of [
  ['  JOHN 3 : 16 ', 'John 3:16'],
  ['rom 8.28', 'Romans 8:28'],
  ['prov 3 5–6', 'Proverbs 3:5-6'],
  ['Ps. 23', 'Psalms 23'],
  ['psalm 23 v 1', 'Psalms 23:1'],
  ['john chapter 3 verses 16 to 18', 'John 3:16-18'],
  ['1st john 4:8', '1 John 4:8'],
  ['II Kings 2', '2 Kings 2'],
  ['gen 1:26-2:3', 'Genesis 1:26-2:3'],
  ['john 3-4:2', 'John 3:1-4:2'],
  ['jude 1', 'Jude 1'],
  ['3 john 2-4', '3 John 1:2-4'],
  ['John 3:16a (KJV)', 'John 3:16'],
  ['John 3:16-99', 'John 3:16-99'],
]) {
  test(`"${text}" parses as ${expectedReference}`, () => {
    assert.equal(formatReference(parseTypedReference(text)), expectedReference);
  });
}

for (const text of [
  'John',
  'Hezekiah 3:4',
  '3 Corinthians 1:1',
  'Tobit 1:1',
  'John 22',
  'Mark 5 minutes',
  '12 tribes',
]) {
  test(`"${text}" is not a reference`, () => {
    assert.equal(parseTypedReference(text), null);
  });
}

test('every canonical book name resolves to itself', () => {
  for (const {name} of BOOKS) {
    assert.equal(parseTypedReference(`${name} 1:1`).book, name);
  }
});

test('phone and server never read the start of a name as different books', () => {
  const prefixes = BOOKS.flatMap(({name}) =>
    [...name].map((_, index) => name.slice(0, index + 1)),
  );

  const conflicts = prefixes.filter((prefix) => {
    const phoneBook = findAbbreviatedBook(prefix)?.name;
    const serverBook = parseTypedReference(`${prefix} 1:1`)?.book;
    return phoneBook && serverBook && phoneBook !== serverBook;
  });

  assert.deepEqual(conflicts, []);
});
