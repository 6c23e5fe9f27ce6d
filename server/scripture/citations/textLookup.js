import {
  containsVerse,
  createPassage,
  formatReference,
} from '@threefold/rules/references.js';
import {searchExactPhrase} from '../search/searchTranslation.js';
import {
  containsFragments,
  measureWordOverlap,
  splitFragments,
  splitComparableWords,
} from './wordMatching.js';

// A wider citation goes through the search index.
const MAX_SCANNED_CHAPTERS = 5;
const MAX_CANDIDATE_VERSES = 40;
const ANCHOR_WORD_COUNT = 5;
const MAX_CORRECTION_VERSE_COUNT = 3;
const MIN_CORRECTION_OVERLAP = 0.3;

/** Returns phrases of `quotedText` that are likely to lie within one verse. */
function listAnchorPhrases(quotedText) {
  const longestClause = quotedText
    .split(/[.…;:?!]/)
    .reduce((longest, clause) =>
      clause.length > longest.length ? clause : longest,
    );
  const words = longestClause.trim().split(' ');
  return new Set(
    [
      words,
      words.slice(0, ANCHOR_WORD_COUNT),
      words.slice(-ANCHOR_WORD_COUNT),
    ].map((anchorWords) => anchorWords.join(' ')),
  );
}

/** Answers one check's questions about the loaded `translations`. */
export function createTextLookup(translations) {
  const wordsByPassage = new Map();

  function getWords(translation, passage) {
    const key = `${translation.id} ${formatReference(passage)}`;
    if (!wordsByPassage.has(key)) {
      const verses = translation.listVerses(passage);
      wordsByPassage.set(
        key,
        verses.flatMap(({text}) => splitComparableWords(text)),
      );
    }
    return wordsByPassage.get(key);
  }

  function hasPassage(passage) {
    return translations.some((translation) => translation.getPassage(passage));
  }

  function scanPassages(passages, fragments) {
    return translations.some((translation) =>
      containsFragments(
        passages.flatMap((passage) => getWords(translation, passage)),
        fragments,
      ),
    );
  }

  async function searchPassages(passages, quotedText, fragments) {
    const isCited = (verse) =>
      passages.length === 0 ||
      passages.some((passage) => containsVerse(passage, verse));
    for (const phrase of listAnchorPhrases(quotedText)) {
      for (const translation of translations) {
        const verses = await searchExactPhrase(
          translation,
          phrase,
          MAX_CANDIDATE_VERSES,
        );
        const isFound = verses
          .filter(isCited)
          .some(({book, chapter}) =>
            containsFragments(
              getWords(translation, createPassage({book, chapter})),
              fragments,
            ),
          );
        if (isFound) {
          return true;
        }
      }
    }
    return false;
  }

  /** Empty `passages` stands for the whole Bible. */
  async function isQuotedFrom(passages, quotedText) {
    const fragments = splitFragments(quotedText);
    const chapterCount = passages.reduce(
      (total, {chapter, endChapter}) => total + endChapter - chapter + 1,
      0,
    );
    return chapterCount > 0 && chapterCount <= MAX_SCANNED_CHAPTERS
      ? scanPassages(passages, fragments)
      : searchPassages(passages, quotedText, fragments);
  }

  /**
   * Returns the stored `{text, passage, translationId}` closest to `quotedText`,
   * or null if `passage` is too long to quote or says something else.
   */
  function findCorrection(passage, quotedText) {
    const [closest] = translations
      .filter(
        (translation) =>
          translation.getPassage(passage)?.length <= MAX_CORRECTION_VERSE_COUNT,
      )
      .map((translation) => ({
        translation,
        overlap: measureWordOverlap(quotedText, getWords(translation, passage)),
      }))
      .filter(({overlap}) => overlap >= MIN_CORRECTION_OVERLAP)
      .sort((first, second) => second.overlap - first.overlap);
    if (!closest) {
      return null;
    }
    const verses = closest.translation.getPassage(passage);
    return {
      passage,
      text: verses.map(({text}) => text).join(' '),
      translationId: closest.translation.id,
    };
  }

  return {hasPassage, isQuotedFrom, findCorrection};
}
