import {createPassage} from '@threefold/rules/references.js';
import {
  mapPassage,
  mapVerse,
  STANDARD_NUMBERING,
} from '@threefold/rules/scripture/versification.js';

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
  const getStandardPassage = (passage) =>
    mapPassage(createPassage(passage), translation, STANDARD_NUMBERING);

  return {getLocalLocation, getStandardLocation, getStandardPassage};
}
