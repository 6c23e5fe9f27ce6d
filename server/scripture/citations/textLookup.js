import {createPassage, formatReference} from '@threefold/rules/references.js';
import {searchExactPhrase} from '../search/searchTranslation.js';
import {
  containsFragments,
  splitFragments,
  splitComparableWords,
} from './wordMatching.js';

const MAX_CANDIDATE_VERSES = 40;
const ANCHOR_WORD_COUNT = 5;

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

  function isQuotedFrom(passages, quotedText) {
    const fragments = splitFragments(quotedText);
    return translations.some((translation) =>
      containsFragments(
        passages.flatMap((passage) => getWords(translation, passage)),
        fragments,
      ),
    );
  }

  async function isQuotedFromAnyChapter(quotedText) {
    const fragments = splitFragments(quotedText);
    for (const phrase of listAnchorPhrases(quotedText)) {
      for (const translation of translations) {
        const verses = await searchExactPhrase(
          translation,
          phrase,
          MAX_CANDIDATE_VERSES,
        );
        const isFound = verses.some(({book, chapter}) =>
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

  return {hasPassage, isQuotedFrom, isQuotedFromAnyChapter};
}
