import {listExistingPassages} from './findReferences.js';
import {
  OMITTED_QUOTATION_NOTE,
  formatReadingSuggestion,
  formatStoredQuotation,
} from './repairWording.js';
import {findSentenceEnd, findSentenceStart} from './sentences.js';
import {
  ANY_MASK,
  QUOTATION_MASK,
  listMatches,
  matchAt,
  replaceSpans,
} from './spans.js';

const CLAUSE_BOUNDARIES = new RegExp(
  `(?:; (?:and |but )?|, (?:and|but|so|yet|while|because) |(?<=${QUOTATION_MASK}\\.?) (?:and|but|so|yet|while) )(?![^()]{0,200}\\))`,
  'g',
);
const LIST_MARKER = /^(?:[-*•]|\d+[.)]) /;
// A pronoun near the start of the next sentence needs something to refer to.
const BACK_REFERENCE =
  /\s+(?:\w+ ){0,2}(?:it|that|this(?! week)|these|those|both|he)\b/iy;

/** Returns the clause around `quotation`, with the conjunctions at its ends. */
function findClause(maskedText, quotation) {
  const sentenceStart = findSentenceStart(maskedText, quotation.start);
  const sentenceEnd = findSentenceEnd(maskedText, quotation.end);
  const before = maskedText.slice(sentenceStart, quotation.start);
  // Starts inside the quotation, which a boundary may look behind to.
  const afterStart = quotation.end - 2;
  const after = maskedText.slice(afterStart, sentenceEnd);
  const opening = listMatches(CLAUSE_BOUNDARIES, before).at(-1);
  // What follows "and" stands alone only if it has a source of its own.
  const closing = listMatches(CLAUSE_BOUNDARIES, after).find(
    (match) =>
      /;|so|but|yet/.test(match[0]) || ANY_MASK.test(after.slice(match.index)),
  );
  const markerLength = LIST_MARKER.exec(before)?.[0].length ?? 0;
  return {
    start: sentenceStart + (opening ? opening.index : markerLength),
    end: closing ? afterStart + closing.index + closing[0].length : sentenceEnd,
    hasClauseBefore: opening !== undefined,
    hasClauseAfter: closing !== undefined,
    corrections: quotation.correction ? [quotation.correction] : [],
  };
}

function mergeOverlappingClauses(clauses) {
  const merged = [];
  for (const clause of clauses) {
    const last = merged.at(-1);
    if (last && clause.start < last.end) {
      last.end = clause.end;
      last.hasClauseAfter = clause.hasClauseAfter;
      last.corrections.push(...clause.corrections);
    } else {
      merged.push(clause);
    }
  }
  return merged;
}

/** Returns the sentences that replace `clause`. */
function listReplacementSentences({text, listReferences}, clause) {
  const {start, end, corrections} = clause;
  const correctionsByPassage = new Map(
    corrections.map((correction) => [correction.passage, correction]),
  );
  const sentences = [...correctionsByPassage.values()].map(
    formatStoredQuotation,
  );
  const otherPassages = listExistingPassages(listReferences(start, end)).filter(
    (passage) => !correctionsByPassage.has(passage),
  );
  if (otherPassages.length > 0) {
    sentences.push(formatReadingSuggestion(otherPassages));
  }
  if (sentences.length === 0 && matchAt(BACK_REFERENCE, text, end)) {
    sentences.push(OMITTED_QUOTATION_NOTE);
  }
  return sentences;
}

function createEdit(document, clause) {
  const {text, maskedText} = document;
  const {start, end, hasClauseBefore, hasClauseAfter} = clause;
  const parts = listReplacementSentences(document, clause);
  if (hasClauseBefore) {
    parts.unshift(maskedText[start - 1] === '.' ? '' : '.');
  }
  if (hasClauseAfter) {
    parts.push(text[end].toUpperCase());
    return {start, end: end + 1, replacement: parts.join(' ')};
  }
  const leavesDoubleSpace = parts.length === 0 && text[end] === ' ';
  return {
    start,
    end: leavesDoubleSpace ? end + 1 : end,
    replacement: parts.join(' '),
  };
}

/**
 * Removes each quotation with the clause that introduces it. Its `correction`,
 * or else a real reference in that clause, is kept in a sentence of its own.
 */
export function removeQuotations(document, quotations) {
  const clauses = mergeOverlappingClauses(
    quotations.map((quotation) => findClause(document.maskedText, quotation)),
  );
  return replaceSpans(
    document.text,
    clauses.map((clause) => createEdit(document, clause)),
  );
}
