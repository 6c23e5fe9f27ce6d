import {findAllTerms, findPhrase, intersectLists} from './positionalIndex.js';

const NO_MATCH = 0;
const ANY_FORMS = 1;
const EXACT_WORDS = 2;
const PHRASE_IN_ANY_FORMS = 3;
const EXACT_PHRASE = 4;

function raiseScores(scores, verseIndexes, score) {
  for (let index = 0; index < verseIndexes.length; index++) {
    const verseIndex = verseIndexes[index];
    scores[verseIndex] = Math.max(scores[verseIndex], score);
  }
}

function scoreClauses(searchIndex, clauses, scores) {
  const matches = intersectLists(
    clauses.map(({words, stems, isExact}) =>
      isExact
        ? findPhrase(searchIndex.words, words)
        : findPhrase(searchIndex.stems, stems),
    ),
  );
  if (matches.length === 0) {
    return;
  }
  const words = clauses.flatMap((clause) => clause.words);
  const stems = clauses.flatMap((clause) => clause.stems);
  raiseScores(scores, matches, ANY_FORMS);
  raiseScores(scores, findPhrase(searchIndex.words, words), EXACT_PHRASE);
  // A single clause is already a phrase, so the middle scores change no order.
  if (clauses.length > 1) {
    raiseScores(
      scores,
      intersectLists([matches, findAllTerms(searchIndex.words, words)]),
      EXACT_WORDS,
    );
    raiseScores(
      scores,
      intersectLists([matches, findPhrase(searchIndex.stems, stems)]),
      PHRASE_IN_ANY_FORMS,
    );
  }
}

function countMatches(scores) {
  let matchCount = 0;
  for (let verseIndex = 0; verseIndex < scores.length; verseIndex++) {
    if (scores[verseIndex] !== NO_MATCH) {
      matchCount++;
    }
  }
  return matchCount;
}

function listBestMatches(scores, limit) {
  const verseIndexes = [];
  for (let score = EXACT_PHRASE; score > NO_MATCH; score--) {
    let verseIndex = scores.indexOf(score);
    while (verseIndex !== -1 && verseIndexes.length < limit) {
      verseIndexes.push(verseIndex);
      verseIndex = scores.indexOf(score, verseIndex + 1);
    }
  }
  return verseIndexes;
}

/** Returns `{verses, total}`: one page of matches, by score, then in canonical order. */
export function rankVerses(
  searchIndex,
  alternatives,
  {testament, offset, limit},
) {
  const scores = new Uint8Array(searchIndex.verses.length);
  for (const clauses of alternatives) {
    scoreClauses(searchIndex, clauses, scores);
  }
  if (testament === 'old') {
    scores.fill(NO_MATCH, searchIndex.oldTestamentVerseCount);
  } else if (testament === 'new') {
    scores.fill(NO_MATCH, 0, searchIndex.oldTestamentVerseCount);
  }
  const verseIndexes = listBestMatches(scores, offset + limit).slice(offset);
  return {
    verses: verseIndexes.map((verseIndex) => searchIndex.verses[verseIndex]),
    total: countMatches(scores),
  };
}
