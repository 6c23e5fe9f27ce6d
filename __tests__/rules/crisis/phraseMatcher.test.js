import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {createPhraseIndex} from '@threefold/rules/crisis/phraseIndex.js';
import {findMatchedWordIndexes} from '@threefold/rules/crisis/phraseMatcher.js';
import {scanTerms} from '@threefold/rules/crisis/termScanner.js';
import {tokenizeText} from '@threefold/rules/crisis/tokenizer.js';

const WORD_CLASSES = {pet: 'cat, guinea pig', animal: '{pet}, fox'};

function findMatchedText(phrase, text) {
  const index = createPhraseIndex(WORD_CLASSES);
  const pattern = index.compilePhrase(phrase);
  const tokens = tokenizeText(text);
  const wordIndexes = findMatchedWordIndexes(
    [pattern],
    scanTerms(index, tokens),
  );
  return tokens.words
    .filter((word, wordIndex) => wordIndexes.has(wordIndex))
    .join(' ');
}

const CASES = [
  ['matches whole words only', 'cat', 'catalogue', ''],
  [
    'matches a regular inflection',
    'walk* home',
    'we walked home',
    'walked home',
  ],
  ['matches an irregular inflection', 'run* home', 'we ran home', 'ran home'],
  [
    'matches a term of a nested class',
    'my {animal}',
    'my guinea pig',
    'my guinea pig',
  ],
  ['skips an absent optional term', 'the [red] fox', 'the fox', 'the fox'],
  [
    'leaves gap words out of the match',
    'the ~2 fox',
    'the quick red fox',
    'the fox',
  ],
  ['rejects a gap above its limit', 'the ~1 fox', 'the quick red fox', ''],
  ['rejects a gap across sentences', 'cat ~3 fox', 'A cat. A fox.', ''],
  ['accepts a comma as a clause end', 'go home $', 'go home, fox', 'go home'],
  [
    'accepts a conjunction as a clause end',
    'go home $',
    'go home and eat',
    'go home',
  ],
  ['rejects a clause that continues', 'go home $', 'go home for tea', ''],
  ['rejects the first person in a ^ gap', 'cat ^3 fox', 'cat and my fox', ''],
  ['ignores filler words', 'i walk', 'I just really walk', 'i walk'],
];

describe('phrase matcher', () => {
  for (const [description, phrase, text, expected] of CASES) {
    it(description, () => {
      assert.equal(findMatchedText(phrase, text), expected);
    });
  }

  it('throws on an unknown word class', () => {
    assert.throws(
      () => findMatchedText('{bird}', ''),
      /Unknown word class: \{bird\}/,
    );
  });
});
