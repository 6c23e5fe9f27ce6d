import {QUOTATION_MASK, getTextBefore, listMatches} from './spans.js';

// Bounds the work per lookup, which keeps the whole check linear.
const MAX_CONTEXT_LENGTH = 1200;

// A line that ends with a colon or comma continues into a quotation below it.
const SENTENCE_BOUNDARY = new RegExp(
  `(?<=[.!?][*_)]{0,3})(?<!\\b(?:cf|e\\.g|i\\.e|St|Mrs?|Dr)\\.) +(?![ a-z(—–])|(?<![:,][*_]{0,3}\\s{0,4})\\n\\s*|\\n\\s*(?![\\s${QUOTATION_MASK}])`,
  'g',
);

export function findSentenceStart(maskedText, offset) {
  // Includes the character at `offset`, which the boundary looks ahead to.
  const context = getTextBefore(maskedText, offset + 1, MAX_CONTEXT_LENGTH);
  const boundary = listMatches(SENTENCE_BOUNDARY, context).at(-1);
  const contextStart = offset + 1 - context.length;
  return Math.min(
    offset,
    contextStart + (boundary ? boundary.index + boundary[0].length : 0),
  );
}

/** `offset` is the end of a span inside the sentence. */
export function findSentenceEnd(maskedText, offset) {
  const context = maskedText.slice(offset - 1, offset + MAX_CONTEXT_LENGTH);
  const boundaryIndex = context.search(SENTENCE_BOUNDARY);
  return offset - 1 + (boundaryIndex === -1 ? context.length : boundaryIndex);
}

/** Returns the span of the sentence before the one at `sentenceStart`. */
export function findPreviousSentence(maskedText, sentenceStart) {
  const context = getTextBefore(maskedText, sentenceStart, MAX_CONTEXT_LENGTH);
  const end = sentenceStart - (context.length - context.trimEnd().length);
  return {start: end === 0 ? 0 : findSentenceStart(maskedText, end - 1), end};
}
