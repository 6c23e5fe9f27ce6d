import {intersectLists, intersectPair, mergeLists} from './sortedLists.js';

// A position is verseIndex * POSITIONS_PER_VERSE + wordIndex, so consecutive
// words have consecutive positions and a phrase cannot span two verses.
const POSITIONS_PER_VERSE = 16384;
const NO_POSITIONS = new Uint32Array();

const verseIndexesByPositions = new WeakMap();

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

function appendToGroup(groups, key, value) {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

/** Builds a Map from term to positions. Verses are numbered from 0 in the order added. */
export function createIndexBuilder() {
  const positionsByTerm = new Map();
  let verseCount = 0;

  function addVerse(terms) {
    const firstPosition = verseCount++ * POSITIONS_PER_VERSE;
    terms.forEach((term, termIndex) =>
      appendToGroup(positionsByTerm, term, firstPosition + termIndex),
    );
  }

  function buildIndex() {
    return new Map(
      Array.from(positionsByTerm, ([term, positions]) => [
        term,
        new Uint32Array(positions),
      ]),
    );
  }

  return {addVerse, buildIndex};
}

/** Returns an index of the same verses in which each term is `getKey(term)`. */
export function groupTerms(index, getKey) {
  const groups = new Map();
  for (const [term, positions] of index) {
    appendToGroup(groups, getKey(term), positions);
  }
  return new Map(
    Array.from(groups, ([key, group]) => [key, mergeLists(group)]),
  );
}

function getPositions(index, term) {
  return index.get(term) ?? NO_POSITIONS;
}

function findTerm(index, term) {
  const positions = getPositions(index, term);
  if (!verseIndexesByPositions.has(positions)) {
    verseIndexesByPositions.set(positions, getVerseIndexes(positions));
  }
  return verseIndexesByPositions.get(positions);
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
