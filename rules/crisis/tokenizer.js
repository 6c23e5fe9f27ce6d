import {
  CLAUSE_OPENERS,
  FILLER_WORDS,
  SPELLING_VARIANTS,
  STRETCHABLE_WORDS,
  TYPO_TOLERANT_WORDS,
} from './vocabulary/spelling.js';

export const SENTENCE_END = '.';

const APOSTROPHES_AND_MARKS =
  /['`\u2018\u2019\u02bc\u0300-\u036f\u200b-\u200d]/g;
// A word may hold the symbols that people type to evade filters ("k!ll").
const WORD_OR_PUNCTUATION = /[a-z0-9]+(?:[*!@$/][a-z0-9]+)*|\.{3,}|[.!?\n,;:]/g;
// Typed as an apostrophe on some keyboards; NFKD would turn it into a space.
const ACUTE_ACCENT = /\u00b4/g;
const LAUGHING_EMOJI = /😂|🤣|😅|😆/g;
const DIGIT_FOR_TO = /\b(want|going|need|ready|trying) 2\b/g;
const STRETCHED_LETTER = /([a-z])\1\1/;
const REPEATED_LETTERS = /([a-z])\1+/g;
const EMBEDDED_SYMBOL = /[*!@$/]/;
const SENTENCE_PUNCTUATION = new Set(['.', '!', '?', '\n']);
const CLAUSE_PUNCTUATION = new Set([',', ';', ':']);

const splitWords = (list) => list.trim().split(/\s+/);
const collapseRepeatedLetters = (word) => word.replace(REPEATED_LETTERS, '$1');

const fillerWords = new Set(splitWords(FILLER_WORDS));
const clauseOpeners = new Set([SENTENCE_END, ...splitWords(CLAUSE_OPENERS)]);
const wordsByCollapsedForm = new Map(
  splitWords(STRETCHABLE_WORDS).map((word) => [
    collapseRepeatedLetters(word),
    word,
  ]),
);
const standardWordsByVariant = new Map([
  ...splitWords(TYPO_TOLERANT_WORDS).flatMap((word) =>
    listTypos(word).map((typo) => [typo, [word]]),
  ),
  ...Object.entries(SPELLING_VARIANTS).flatMap(([standard, variants]) =>
    splitWords(variants).map((variant) => [variant, standard.split(' ')]),
  ),
]);

/** Lists `word` with one inner letter omitted, doubled or transposed. */
function listTypos(word) {
  const typos = [];
  for (let index = 1; index < word.length - 1; index++) {
    const prefix = word.slice(0, index);
    const [letter, nextLetter] = word.slice(index);
    const suffix = word.slice(index + 2);
    typos.push(
      prefix + nextLetter + suffix,
      prefix + letter + letter + nextLetter + suffix,
      prefix + nextLetter + letter + suffix,
    );
  }
  return typos;
}

function removeStretching(word) {
  if (!STRETCHED_LETTER.test(word)) {
    return word;
  }
  const collapsed = collapseRepeatedLetters(word);
  return wordsByCollapsedForm.get(collapsed) ?? collapsed;
}

function standardizeWord(typedWord) {
  if (SENTENCE_PUNCTUATION.has(typedWord)) {
    return [SENTENCE_END];
  }
  const word = removeStretching(typedWord);
  return standardWordsByVariant.get(word) ?? word.split(EMBEDDED_SYMBOL);
}

/**
 * Splits `text` into lower-case standard `words`, without filler words and with
 * SENTENCE_END between sentences. `clauseEnds` holds the index of each word
 * that ends a clause, whether or not punctuation follows it.
 */
export function tokenizeText(text) {
  const typedWords =
    text
      .replace(ACUTE_ACCENT, '')
      .replace(LAUGHING_EMOJI, ' lol ')
      .normalize('NFKD')
      .toLowerCase()
      .replace(APOSTROPHES_AND_MARKS, '')
      .replace(DIGIT_FOR_TO, '$1 to')
      .match(WORD_OR_PUNCTUATION) ?? [];
  const words = [];
  const clauseEnds = new Set();

  for (const typedWord of typedWords) {
    if (CLAUSE_PUNCTUATION.has(typedWord) || typedWord.startsWith('...')) {
      clauseEnds.add(words.length - 1);
      continue;
    }
    for (const word of standardizeWord(typedWord)) {
      if (clauseOpeners.has(word)) {
        clauseEnds.add(words.length - 1);
      }
      if (!fillerWords.has(word) && word !== words[words.length - 1]) {
        words.push(word);
      }
    }
  }
  clauseEnds.add(words.length - 1);
  return {words, clauseEnds};
}
