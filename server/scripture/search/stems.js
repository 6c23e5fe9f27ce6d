import {stem as applyPorterStemmer} from 'porter2';

import {
  IRREGULAR_FORMS,
  UNINFLECTED_WORDS,
  UNSTEMMED_WORDS,
} from './wordForms.js';

const BASE_WORD_BY_FORM = new Map(
  IRREGULAR_FORMS.flatMap((entry) => {
    const [baseWord, ...forms] = entry.split(' ');
    return forms.map((form) => [form, baseWord]);
  }),
);
// The root needs a vowel, which excludes "rest" and "Seth".
const ARCHAIC_SUFFIX_PATTERN = /^(.*[aeiouy].*?)(?:eth|est|edst)$/;
const BRITISH_OUR_PATTERN =
  /(arm|behavi|clam|col|endeav|fav|harb|hon|lab|neighb|od|rig|rum|sav|savi|splend|val|vap)our/;

function removeArchaicSuffix(word) {
  const root = ARCHAIC_SUFFIX_PATTERN.exec(word)?.[1];
  if (!root || UNINFLECTED_WORDS.includes(word)) {
    return word;
  }
  // "knewest" and "gavest" inflect an irregular form. Otherwise "-ed" lets the
  // stemmer restore the spelling: "loveth" to "love", "sitteth" to "sit".
  return (
    BASE_WORD_BY_FORM.get(root) ??
    BASE_WORD_BY_FORM.get(`${root}e`) ??
    `${root}ed`
  );
}

/** Returns the key that all forms of a normalized `word` share. */
export function getStem(word) {
  const form = word.replace(/'s$/, '').replace(BRITISH_OUR_PATTERN, '$1or');
  const baseWord = BASE_WORD_BY_FORM.get(form) ?? removeArchaicSuffix(form);
  return UNSTEMMED_WORDS.includes(baseWord)
    ? baseWord
    : applyPorterStemmer(baseWord);
}
