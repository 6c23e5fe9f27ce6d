import {splitWords} from '../search/words.js';

const ELLIPSIS = /…|\.(?: ?\.){2,}/;
const NEGATION =
  /^(?:not|no|never|neither|nor|cannot|dont|doesnt|isnt|wont|cant)$/;
const MAX_OMITTED_WORD_COUNT = 80;
// A longer omission is a whole clause, which takes its own negation with it.
const MAX_NEGATING_WORD_COUNT = 3;
// Shorter words are shared by unrelated verses.
const MIN_SIGNIFICANT_WORD_LENGTH = 4;

/** Splits `text` into lower-case words without punctuation or verse numbers. */
export function splitComparableWords(text) {
  return splitWords(text.replace(/['’ʼ\d]/g, ''));
}

/** Splits a quotation at its ellipses into lists of words. */
export function splitFragments(quotedText) {
  return quotedText
    .split(ELLIPSIS)
    .map(splitComparableWords)
    .filter((words) => words.length > 0);
}

/** Returns the fraction of the significant words of `quotedText` that `words` holds. */
export function measureWordOverlap(quotedText, words) {
  const significantWords = splitComparableWords(quotedText).filter(
    (word) => word.length >= MIN_SIGNIFICANT_WORD_LENGTH,
  );
  const sharedWords = significantWords.filter((word) => words.includes(word));
  return sharedWords.length / Math.max(significantWords.length, 1);
}

function findFragmentStarts(words, fragment) {
  const starts = [];
  let start = words.indexOf(fragment[0]);
  while (start !== -1) {
    if (fragment.every((word, index) => words[start + index] === word)) {
      starts.push(start);
    }
    start = words.indexOf(fragment[0], start + 1);
  }
  return starts;
}

function followsAllowedOmission(words, start, previousEnds) {
  for (let count = 0; count <= MAX_OMITTED_WORD_COUNT; count++) {
    if (
      previousEnds.has(start - count) &&
      (count > MAX_NEGATING_WORD_COUNT ||
        !words.slice(start - count, start).some((word) => NEGATION.test(word)))
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Returns whether `words` holds every fragment in order. An ellipsis may not
 * skip far, nor drop just a negation ("let … the sun go down").
 */
export function containsFragments(words, fragments) {
  let previousEnds = null;
  for (const fragment of fragments) {
    const ends = findFragmentStarts(words, fragment)
      .filter(
        (start) =>
          previousEnds === null ||
          followsAllowedOmission(words, start, previousEnds),
      )
      .map((start) => start + fragment.length);
    if (ends.length === 0) {
      return false;
    }
    previousEnds = new Set(ends);
  }
  return true;
}
