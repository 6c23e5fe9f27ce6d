import assert from 'node:assert/strict';
import {test} from 'node:test';
import {searchItems} from '@threefold/rules/plans/textSearch.js';

const TITLES = [
  'Slow to Anger',
  'When there is danger',
  'Your fiancé’s family',
];

function searchTitles(query) {
  return searchItems(TITLES, query, (title) => title);
}

test('a query word matches only the start of a word', () => {
  assert.deepEqual(searchTitles('ang'), ['Slow to Anger']);
});

test('case, spacing and word order are ignored', () => {
  assert.deepEqual(searchTitles('  ANGER,  slow '), ['Slow to Anger']);
});

test('accents and the style of apostrophe are ignored', () => {
  assert.deepEqual(searchTitles("fiance's"), ['Your fiancé’s family']);
});
