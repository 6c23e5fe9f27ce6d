import assert from 'node:assert/strict';
import {test} from 'node:test';

import {BOOKS} from '@threefold/rules/books.js';
import {formatReference} from '@threefold/rules/references.js';
import {findAbbreviatedBook} from '@threefold/rules/scripture/bookAbbreviations.js';
import {parseLooseReference} from '@threefold/rules/scripture/looseReference.js';

for (const [text, expectedReference] of [
  ['jn 3 16', 'John 3:16'],
  ['1cor13', '1 Corinthians 13'],
  ['Ps. 23', 'Psalms 23'],
  ['phil 4:6-7', 'Philippians 4:6-7'],
  ['jude 20', 'Jude 1:20'],
  ['song of songs 8:7', 'Song of Solomon 8:7'],
]) {
  test(`"${text}" parses on the phone as ${expectedReference}`, () => {
    const passage = parseLooseReference(text, findAbbreviatedBook);

    assert.equal(formatReference(passage), expectedReference);
  });
}

test('every full name finds its book', () => {
  assert.deepEqual(
    BOOKS.map(({name}) => findAbbreviatedBook(name)),
    BOOKS,
  );
});

test('the start of several names finds no book', () => {
  assert.equal(findAbbreviatedBook('jo'), null);
});
