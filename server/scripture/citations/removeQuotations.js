import {formatReference} from '@threefold/rules/references.js';
import {findSentenceEnd, findSentenceStart} from './sentences.js';
import {QUOTATION_MASK, REFERENCE_MASK, replaceSpans} from './spans.js';

const CLAUSE_BOUNDARIES = new RegExp(
  `(?:; (?:and |but )?|, (?:and|but|so|yet|while|because) |(?<=${QUOTATION_MASK}\\.?) (?:and|but|so|yet|while) )(?![^()]{0,200}\\))`,
  'g',
);
const LIST_MARKER = /^(?:[-*•]|\d+[.)]) /;
const MASKS = new RegExp(`[${REFERENCE_MASK}${QUOTATION_MASK}]`);
const referenceListFormat = new Intl.ListFormat('en-GB');

/** Returns the clause around `quotation`, with the conjunctions at its ends. */
function findClause(maskedText, quotation) {
  const sentenceStart = findSentenceStart(maskedText, quotation.start);
  const sentenceEnd = findSentenceEnd(maskedText, quotation.end);
  const before = maskedText.slice(sentenceStart, quotation.start);
  // Starts inside the quotation, which a boundary may look behind to.
  const afterStart = quotation.end - 2;
  const after = maskedText.slice(afterStart, sentenceEnd);
  const opening = [...before.matchAll(CLAUSE_BOUNDARIES)].at(-1);
  // What follows "and" stands alone only if it has a source of its own.
  const closing = [...after.matchAll(CLAUSE_BOUNDARIES)].find(
    (match) =>
      /;|so|but|yet/.test(match[0]) || MASKS.test(after.slice(match.index)),
  );
  const markerLength = LIST_MARKER.exec(before)?.[0].length ?? 0;
  return {
    start: sentenceStart + (opening ? opening.index : markerLength),
    end: closing ? afterStart + closing.index + closing[0].length : sentenceEnd,
    hasClauseBefore: opening !== undefined,
    hasClauseAfter: closing !== undefined,
  };
}

function mergeOverlappingClauses(clauses) {
  const merged = [];
  for (const clause of clauses) {
    const last = merged.at(-1);
    if (last && clause.start < last.end) {
      last.end = clause.end;
      last.hasClauseAfter = clause.hasClauseAfter;
    } else {
      merged.push(clause);
    }
  }
  return merged;
}

function createEdit({text, maskedText, listReferences}, clause) {
  const {start, end, hasClauseBefore, hasClauseAfter} = clause;
  const citations = listReferences(start, end)
    .filter(({exists}) => exists)
    .map(({passage}) => formatReference(passage));
  const parts = [];
  if (hasClauseBefore) {
    parts.push(maskedText[start - 1] === '.' ? '' : '.');
  }
  if (citations.length > 0) {
    parts.push(
      `You can read ${referenceListFormat.format(new Set(citations))} for yourself.`,
    );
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
 * Removes each quotation with the clause that introduces it. A real reference
 * in that clause is kept in a sentence of its own.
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
