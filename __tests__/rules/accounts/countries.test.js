import assert from 'node:assert/strict';
import {test} from 'node:test';
import {COUNTRIES, searchCountries} from '@threefold/rules/countries.js';

for (const [query, expectedCode] of [
  ['ken', 'KE'],
  [' UNITED KING ', 'GB'],
  ['uk', 'GB'],
  ['U.S.A.', 'US'],
  ['Deutschland', 'DE'],
  ['espana', 'ES'],
  ['cote d’ivoire', 'CI'],
  ['guinea', 'GN'],
]) {
  test(`searching for "${query}" puts ${expectedCode} first`, () => {
    assert.equal(searchCountries(query)[0].code, expectedCode);
  });
}

test('a blank search lists every country', () => {
  assert.deepEqual(searchCountries(' '), COUNTRIES);
});
