// Letters with inner apostrophes ("brother’s"), or digits with group separators.
const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’‘`][\p{L}\p{M}]+)*|\d+(?:,\d{3})*/gu;
const HYPHENATED_PATTERN = /\b[a-z]+(?:-[a-z]+)+/gi;
const PLAIN_WORD_PATTERN = /^[a-z]+$/;

/** Folds case, accents, apostrophe variants and digit group separators. */
function normalizeWord(word) {
  const lowerCaseWord = word.toLowerCase();
  if (PLAIN_WORD_PATTERN.test(lowerCaseWord)) {
    return lowerCaseWord;
  }
  return lowerCaseWord
    .normalize('NFKD')
    .replace(/[\p{M},]/gu, '')
    .replace(/[’‘`ʼ]/g, "'");
}

/** Returns the normalized words of `text`. */
export function splitWords(text) {
  return (text.match(WORD_PATTERN) ?? []).map(normalizeWord);
}

/** Like splitWords, with each word's offsets in `text`: `{word, start, end}`. */
export function locateWords(text) {
  let end = 0;
  return (text.match(WORD_PATTERN) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return {word: normalizeWord(word), start, end};
  });
}

/** Returns the parts of each hyphenated word of `text`: `[['beth', 'lehem']]`. */
export function splitHyphenatedWords(text) {
  return text.includes('-')
    ? (text.match(HYPHENATED_PATTERN) ?? []).map(splitWords)
    : [];
}
