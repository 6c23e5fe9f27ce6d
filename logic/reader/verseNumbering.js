import {compareVerses, createPassage} from '@threefold/rules/references.js';
import {mapVerse} from '@threefold/rules/scripture/versification.js';

const STANDARD_NUMBERING = {id: null, movedVerses: []};

/**
 * Annotations, links and the reading position use standard (KJV) numbering, so
 * they follow a verse that `translation` has moved. Screens show its local
 * numbering. Without `translation`, both are the same.
 */
export function createVerseNumbering(translation = STANDARD_NUMBERING) {
  const getLocalLocation = ({book, chapter, verse}) =>
    mapVerse({book, chapter, verse}, STANDARD_NUMBERING, translation);
  const getStandardLocation = ({book, chapter, verse}) =>
    mapVerse({book, chapter, verse}, translation, STANDARD_NUMBERING);

  function getStandardPassage(localPassage) {
    const passage = createPassage(localPassage);
    if (passage.verse === null) {
      return passage;
    }
    const localEnd = {
      book: passage.book,
      chapter: passage.endChapter,
      verse: passage.endVerse,
    };
    const [start, end] = [passage, localEnd]
      .map(getStandardLocation)
      .sort(compareVerses);
    return {...start, endChapter: end.chapter, endVerse: end.verse};
  }

  return {getLocalLocation, getStandardLocation, getStandardPassage};
}
