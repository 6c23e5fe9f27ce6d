import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {
  BENIGN_PHRASES,
  RULES_BY_KIND,
} from '@threefold/rules/crisis/phrases/index.js';
import {tokenizeText} from '@threefold/rules/crisis/tokenizer.js';
import {WORD_CLASSES} from '@threefold/rules/crisis/vocabulary/index.js';

const PHRASES = [
  ...BENIGN_PHRASES,
  ...Object.values(RULES_BY_KIND).flatMap(({phrases, cues}) => [
    ...phrases,
    ...Object.values(cues).flatMap((cue) => cue.phrases),
  ]),
];

describe('crisis phrase lists', () => {
  it('use only words that the tokenizer outputs', () => {
    const source = [...PHRASES, ...Object.values(WORD_CLASSES)].join(' ');
    const words = new Set(source.replace(/\{\w+\}/g, '').match(/\w+/g));
    const unreachableWords = [...words].filter(
      (word) => tokenizeText(word).words.join(' ') !== word,
    );
    assert.deepEqual(unreachableWords, []);
  });

  it('use a word class only as a whole alternative', () => {
    const invalidAlternatives = PHRASES.flatMap(
      (phrase) => phrase.match(/\(.+?\)|\[.+?\]/g) ?? [],
    )
      .flatMap((group) => group.slice(1, -1).split('|'))
      .filter((alternative) => !/^(\{\w+\}|[\w* ]+)$/.test(alternative));
    assert.deepEqual(invalidAlternatives, []);
  });
});
