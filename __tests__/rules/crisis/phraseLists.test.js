import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {listInflections} from '@threefold/rules/crisis/inflections.js';
import {
  BENIGN_PHRASES,
  RULES_BY_KIND,
} from '@threefold/rules/crisis/phrases/index.js';
import {tokenizeText} from '@threefold/rules/crisis/tokenizer.js';
import {WORD_CLASSES} from '@threefold/rules/crisis/vocabulary/index.js';

const PHRASES = [
  ...BENIGN_PHRASES,
  ...Object.values(RULES_BY_KIND).flatMap(
    ({phrases, unmaskedPhrases = [], cues}) => [
      ...phrases,
      ...unmaskedPhrases,
      ...Object.values(cues).flatMap((cue) => cue.phrases),
    ],
  ),
];
const LIST_SOURCE = [...PHRASES, ...Object.values(WORD_CLASSES)].join(' ');

describe('crisis phrase lists', () => {
  it('use only words that the tokenizer outputs', () => {
    const words = new Set(LIST_SOURCE.replace(/\{\w+\}/g, '').match(/\w+/g));
    const unreachableWords = [...words].filter(
      (word) => tokenizeText(word).words.join(' ') !== word,
    );
    assert.deepEqual(unreachableWords, []);
  });

  // The index maps a form to one lemma, so a second lemma would never match it.
  it('give each inflected form one lemma', () => {
    const forms = [...new Set(LIST_SOURCE.match(/\w+(?=\*)/g))].flatMap(
      (base) => [...new Set(listInflections(base))],
    );
    const duplicateForms = forms.filter(
      (form, index) => forms.indexOf(form) !== index,
    );
    assert.deepEqual(duplicateForms, []);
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
