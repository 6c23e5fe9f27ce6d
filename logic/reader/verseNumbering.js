import {mapVerse} from '@threefold/rules/scripture/versification.js';

const STANDARD_NUMBERING = {id: null, movedVerses: []};

/**
 * Annotations, links and the reading position use standard (KJV) numbering, so
 * they follow a verse that `translation` has moved. Screens show its local
 * numbering. Without `translation`, both are the same.
 */
export function createVerseNumbering(translation = STANDARD_NUMBERING) {
  return {
    getLocalLocation: ({book, chapter, verse}) =>
      mapVerse({book, chapter, verse}, STANDARD_NUMBERING, translation),
    getStandardLocation: ({book, chapter, verse}) =>
      mapVerse({book, chapter, verse}, translation, STANDARD_NUMBERING),
  };
}
