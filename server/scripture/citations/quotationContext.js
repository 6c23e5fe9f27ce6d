import {
  FOLLOWING_SOURCE,
  REFERENCE_LISTS,
  SAME_PASSAGE_LEAD_IN,
} from './cues.js';
import {
  findPreviousSentence,
  findSentenceEnd,
  findSentenceStart,
} from './sentences.js';
import {QUOTATION_MASK, listMatches, matchAt} from './spans.js';

export function findLastMatchEnd(text, pattern) {
  const match = listMatches(pattern, text).at(-1);
  return match ? match.index + match[0].length : -1;
}

function stripMarkup(text) {
  return text
    .replace(/^\s*(?:[-*•]|\d+[.)]) /, '')
    .replace(/[*_]/g, '')
    .trim();
}

/** Returns the last run of references in `span`: "A, B and C". */
export function listLastReferences({maskedText, listReferences}, {start, end}) {
  const match = listMatches(REFERENCE_LISTS, maskedText.slice(start, end)).at(
    -1,
  );
  return match ? listReferences(start + match.index, end) : [];
}

/** Returns the references of a next sentence like "That is from John 3:16", or null. */
export function findFollowingSource(
  {maskedText, listReferences},
  {sentenceEnd},
) {
  const source = matchAt(FOLLOWING_SOURCE, maskedText, sentenceEnd);
  return source && listReferences(sentenceEnd, sentenceEnd + source[0].length);
}

/** Returns the references that the previous or next sentence gives for a quotation. */
export function listAdjacentReferences(document, context) {
  if (SAME_PASSAGE_LEAD_IN.test(context.leadIn)) {
    const span = findPreviousSentence(
      document.maskedText,
      context.sentenceStart,
    );
    return listLastReferences(document, span);
  }
  return findFollowingSource(document, context) ?? [];
}

export function describeContext({maskedText}, quotation, previous) {
  const sentenceStart = findSentenceStart(maskedText, quotation.start);
  const sentenceEnd = findSentenceEnd(maskedText, quotation.end);
  const leadInStart = Math.max(sentenceStart, previous?.end ?? 0);
  return {
    sentenceStart,
    sentenceEnd,
    leadInStart,
    leadIn: stripMarkup(maskedText.slice(leadInStart, quotation.start)),
    leadOut: maskedText
      .slice(quotation.end, sentenceEnd)
      .split(QUOTATION_MASK)[0],
  };
}
