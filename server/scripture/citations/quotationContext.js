import {REFERENCE_LISTS} from './cues.js';
import {findSentenceEnd, findSentenceStart} from './sentences.js';
import {QUOTATION_MASK} from './spans.js';

export function findLastMatchEnd(text, pattern) {
  const match = [...text.matchAll(pattern)].at(-1);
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
  const match = [...maskedText.slice(start, end).matchAll(REFERENCE_LISTS)].at(
    -1,
  );
  return match ? listReferences(start + match.index, end) : [];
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
