// A position is verseIndex * POSITIONS_PER_VERSE + wordIndex, so consecutive
// words have consecutive positions and a phrase cannot span two verses.
const POSITIONS_PER_VERSE = 16384;
const EMPTY_POSTINGS = {
  positions: new Uint32Array(),
  verses: new Uint32Array(),
};

/** Returns each `value` of `first` for which `second` has `value + offset`. Both ascend. */
function intersectPair(first, second, offset) {
  const result = new Uint32Array(Math.min(first.length, second.length));
  let resultLength = 0;
  let secondIndex = 0;
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    const target = first[firstIndex] + offset;
    while (secondIndex < second.length && second[secondIndex] < target) {
      secondIndex++;
    }
    if (secondIndex < second.length && second[secondIndex] === target) {
      result[resultLength++] = first[firstIndex];
    }
  }
  return result.subarray(0, resultLength);
}

/** Returns the values common to all of the ascending `lists`. */
export function intersectLists(lists) {
  return lists
    .toSorted((first, second) => first.length - second.length)
    .reduce((result, list) => intersectPair(result, list, 0));
}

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

/** Builds an inverted index. The find functions below return ascending indexes into `termsByVerse`. */
export function createPositionalIndex(termsByVerse) {
  const positionsByTerm = new Map();
  termsByVerse.forEach((terms, verseIndex) => {
    terms.forEach((term, wordIndex) => {
      if (!positionsByTerm.has(term)) {
        positionsByTerm.set(term, []);
      }
      positionsByTerm
        .get(term)
        .push(verseIndex * POSITIONS_PER_VERSE + wordIndex);
    });
  });
  const postingsByTerm = new Map();
  for (const [term, positionList] of positionsByTerm) {
    const positions = new Uint32Array(positionList);
    postingsByTerm.set(term, {positions, verses: getVerseIndexes(positions)});
  }
  return postingsByTerm;
}

function getPostings(index, term) {
  return index.get(term) ?? EMPTY_POSTINGS;
}

/** Returns the verses that have all of `terms`, in any order. */
export function findAllTerms(index, terms) {
  return intersectLists(
    [...new Set(terms)].map((term) => getPostings(index, term).verses),
  );
}

/** Returns the verses that have `terms` consecutively. */
export function findPhrase(index, terms) {
  if (terms.length === 1) {
    return getPostings(index, terms[0]).verses;
  }
  const [rarest, ...others] = terms
    .map((term, termIndex) => ({
      termIndex,
      positions: getPostings(index, term).positions,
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
