import {isSpanMasked} from './termScanner.js';

const FORWARD = 1;
const BACKWARD = -1;

/**
 * Matches `steps` from `stepIndex` against the words from `wordIndex`, moving
 * both in `direction`. Returns the matched spans, or null.
 */
function matchSteps(scan, steps, stepIndex, wordIndex, direction) {
  if (stepIndex < 0 || stepIndex >= steps.length) {
    return [];
  }
  const step = steps[stepIndex];
  const nextStepIndex = stepIndex + direction;

  if (step.type === 'clauseEnd') {
    return scan.clauseEnds.has(wordIndex - 1) ? [] : null;
  }

  if (step.type === 'gap') {
    for (let skipped = 0; skipped <= step.maxWords; skipped++) {
      const nextWordIndex = wordIndex + skipped * direction;
      const rest = matchSteps(
        scan,
        steps,
        nextStepIndex,
        nextWordIndex,
        direction,
      );
      if (rest || step.stopWords.has(scan.words[nextWordIndex])) {
        return rest;
      }
    }
    return null;
  }

  const spansByIndex =
    direction === FORWARD ? scan.spansByFirst : scan.spansByLast;
  for (const span of spansByIndex[wordIndex] ?? []) {
    if (step.termSet.nodes.has(span.node) && !isSpanMasked(span, scan)) {
      const nextWordIndex =
        direction === FORWARD ? span.last + 1 : span.first - 1;
      const rest = matchSteps(
        scan,
        steps,
        nextStepIndex,
        nextWordIndex,
        direction,
      );
      if (rest) {
        return [span, ...rest];
      }
    }
  }
  return step.type === 'optional'
    ? matchSteps(scan, steps, nextStepIndex, wordIndex, direction)
    : null;
}

/**
 * Returns the required step with the fewest occurrences, or null if one has
 * none. Matching outwards from it keeps common words such as "i" cheap.
 */
function findAnchorStep(pattern, {spanCounts}) {
  let anchor = pattern.requiredSteps[0];
  for (const step of pattern.requiredSteps) {
    if (spanCounts[step.termSet.id] === 0) {
      return null;
    }
    if (spanCounts[step.termSet.id] < spanCounts[anchor.termSet.id]) {
      anchor = step;
    }
  }
  return anchor;
}

function findMatchedSpans({steps}, anchor, scan) {
  const anchorIndex = steps.indexOf(anchor);
  const matchedSpans = [];
  scan.spanGroups[anchor.termSet.id].forEach((spans) => {
    for (const span of spans) {
      if (isSpanMasked(span, scan)) {
        continue;
      }
      const after = matchSteps(
        scan,
        steps,
        anchorIndex + 1,
        span.last + 1,
        FORWARD,
      );
      const before =
        after &&
        matchSteps(scan, steps, anchorIndex - 1, span.first - 1, BACKWARD);
      if (before) {
        matchedSpans.push(...before, span, ...after);
      }
    }
  });
  return matchedSpans;
}

/** Returns whether any of `patterns` matches the scanned text. */
export function hasMatch(patterns, scan) {
  return patterns.some((pattern) => {
    const anchor = findAnchorStep(pattern, scan);
    return (
      anchor !== null && findMatchedSpans(pattern, anchor, scan).length > 0
    );
  });
}

/** Returns the indexes of the words that `patterns` match, gaps excluded. */
export function findMatchedWordIndexes(patterns, scan) {
  const wordIndexes = new Set();
  for (const pattern of patterns) {
    const anchor = findAnchorStep(pattern, scan);
    const spans = anchor ? findMatchedSpans(pattern, anchor, scan) : [];
    for (const {first, last} of spans) {
      for (let wordIndex = first; wordIndex <= last; wordIndex++) {
        wordIndexes.add(wordIndex);
      }
    }
  }
  return wordIndexes;
}
