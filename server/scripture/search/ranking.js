import {findAllTerms, findPhrase} from './positionalIndex.js';
import {intersectLists, mergeLists} from './sortedLists.js';

function findExactPhrase(searchIndex, clauses) {
  return findPhrase(
    searchIndex.words,
    clauses.flatMap(({words}) => words),
  );
}

function findInflectedPhrase(searchIndex, clauses) {
  return findPhrase(
    searchIndex.stems,
    clauses.flatMap(({stems}) => stems),
  );
}

function findExactWords(searchIndex, clauses) {
  return findAllTerms(
    searchIndex.words,
    clauses.flatMap(({words}) => words),
  );
}

function findAllMatches(searchIndex, clauses) {
  return intersectLists(
    clauses.map(({words, stems, isExact}) =>
      isExact
        ? findPhrase(searchIndex.words, words)
        : findPhrase(searchIndex.stems, stems),
    ),
  );
}

function findInAlternatives(findVerses, searchIndex, alternatives) {
  return mergeLists(
    alternatives.map((clauses) => findVerses(searchIndex, clauses)),
  );
}

/** Yields each rank's verses, best first, so that unneeded ranks are not computed. */
function* generateRanks(searchIndex, alternatives, matches) {
  const isQuotedPhrase = alternatives.every(
    (clauses) => clauses.length === 1 && clauses[0].isExact,
  );
  if (!isQuotedPhrase) {
    yield findInAlternatives(findExactPhrase, searchIndex, alternatives);
    yield findInAlternatives(findInflectedPhrase, searchIndex, alternatives);
    yield findInAlternatives(findExactWords, searchIndex, alternatives);
  }
  yield matches;
}

function getTestamentRange({verseCount, oldTestamentVerseCount}, testament) {
  return {
    start: testament === 'new' ? oldTestamentVerseCount : 0,
    end: testament === 'old' ? oldTestamentVerseCount : verseCount,
  };
}

/** Returns a flag per verse, set for the `matches` in `testament`, and their count. */
function flagMatches(searchIndex, matches, testament) {
  const {start, end} = getTestamentRange(searchIndex, testament);
  const flags = new Uint8Array(searchIndex.verseCount);
  let total = 0;
  for (let index = 0; index < matches.length; index++) {
    if (matches[index] >= start && matches[index] < end) {
      flags[matches[index]] = 1;
      total++;
    }
  }
  return {flags, total};
}

/** Returns the first `count` flagged verse indexes of `ranks`, clearing their `flags`. */
function takeFlaggedVerses(ranks, flags, count) {
  const verseIndexes = [];
  for (const rank of ranks) {
    for (const verseIndex of rank) {
      if (flags[verseIndex]) {
        flags[verseIndex] = 0;
        verseIndexes.push(verseIndex);
      }
      if (verseIndexes.length >= count) {
        return verseIndexes;
      }
    }
  }
  return verseIndexes;
}

/** Returns `{verseIndexes, total}`: one page of matches, by rank, then in canonical order. */
export function rankVerses(
  searchIndex,
  alternatives,
  {testament, offset, limit},
) {
  const matches = findInAlternatives(findAllMatches, searchIndex, alternatives);
  const {flags, total} = flagMatches(searchIndex, matches, testament);
  const ranks = generateRanks(searchIndex, alternatives, matches);
  const verseIndexes = takeFlaggedVerses(ranks, flags, offset + limit).slice(
    offset,
  );
  return {verseIndexes, total};
}
