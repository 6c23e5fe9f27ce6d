import {intersectLists, intersectPair} from './sortedLists.js';
import {assignTermId} from './termIds.js';

// A position is verseIndex * POSITIONS_PER_VERSE + wordIndex, so consecutive
// words have consecutive positions and a phrase cannot span two verses.
const POSITIONS_PER_VERSE = 16384;
const NO_POSITIONS = new Uint32Array();
// A rarer term's verse list is cheaper to recompute than to keep.
const MIN_CACHED_POSITION_COUNT = 1000;

function getVerseIndexes(positions) {
  const result = new Uint32Array(positions.length);
  let resultLength = 0;
  let previousVerseIndex = -1;
  for (let index = 0; index < positions.length; index++) {
    const verseIndex = Math.floor(positions[index] / POSITIONS_PER_VERSE);
    if (verseIndex !== previousVerseIndex) {
      result[resultLength++] = verseIndex;
      previousVerseIndex = verseIndex;
    }
  }
  return result.subarray(0, resultLength);
}

/** Returns where each term's positions start, followed by the total position count. */
function computeOffsets(wordIdsByVerse, termIdByWordId, termCount) {
  const offsets = new Uint32Array(termCount + 1);
  for (const wordIds of wordIdsByVerse) {
    for (const wordId of wordIds) {
      offsets[termIdByWordId[wordId] + 1]++;
    }
  }
  for (let termId = 1; termId <= termCount; termId++) {
    offsets[termId] += offsets[termId - 1];
  }
  return offsets;
}

/**
 * Indexes each word of `wordIdsByVerse` under the term `termByWordId[wordId]`.
 * All positions share one array, grouped by term with a counting sort.
 */
export function createPositionalIndex(wordIdsByVerse, termByWordId) {
  const idByTerm = new Map();
  const termIdByWordId = termByWordId.map((term) =>
    assignTermId(idByTerm, term),
  );
  const offsets = computeOffsets(wordIdsByVerse, termIdByWordId, idByTerm.size);
  const positions = new Uint32Array(offsets.at(-1));
  const nextOffsets = offsets.slice();
  wordIdsByVerse.forEach((wordIds, verseIndex) => {
    wordIds.forEach((wordId, wordIndex) => {
      const offset = nextOffsets[termIdByWordId[wordId]]++;
      positions[offset] = verseIndex * POSITIONS_PER_VERSE + wordIndex;
    });
  });
  return {idByTerm, offsets, positions, verseIndexesByTerm: new Map()};
}

function getPositions({idByTerm, offsets, positions}, term) {
  const termId = idByTerm.get(term);
  return termId === undefined
    ? NO_POSITIONS
    : positions.subarray(offsets[termId], offsets[termId + 1]);
}

function findTerm(index, term) {
  const positions = getPositions(index, term);
  if (positions.length < MIN_CACHED_POSITION_COUNT) {
    return getVerseIndexes(positions);
  }
  if (!index.verseIndexesByTerm.has(term)) {
    index.verseIndexesByTerm.set(term, getVerseIndexes(positions));
  }
  return index.verseIndexesByTerm.get(term);
}

/** Returns the verses that have all of `terms`, in any order. */
export function findAllTerms(index, terms) {
  return intersectLists(
    [...new Set(terms)].map((term) => findTerm(index, term)),
  );
}

/** Returns the verses that have `terms` consecutively. */
export function findPhrase(index, terms) {
  if (terms.length === 1) {
    return findTerm(index, terms[0]);
  }
  const [rarest, ...others] = terms
    .map((term, termIndex) => ({
      termIndex,
      positions: getPositions(index, term),
    }))
    .sort((first, second) => first.positions.length - second.positions.length);
  let positions = rarest.positions;
  for (const other of others) {
    positions = intersectPair(
      positions,
      other.positions,
      other.termIndex - rarest.termIndex,
    );
  }
  return getVerseIndexes(positions);
}
