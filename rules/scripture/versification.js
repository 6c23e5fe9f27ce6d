import {compareVerses} from '../references.js';

export const STANDARD_NUMBERING = {id: null, movedVerses: []};

/**
 * Returns where the verse at `location` in `source` is in `target`. Both are
 * translations whose `movedVerses` pair a `standard` (KJV) location with their
 * own `local` one. `target` can still omit the returned verse.
 */
export function mapVerse(location, source, target) {
  if (source.id === target.id) {
    return location;
  }
  const sourceMove = source.movedVerses.find(
    ({local}) => compareVerses(local, location) === 0,
  );
  const standardLocation = sourceMove?.standard ?? location;
  const targetMoves = target.movedVerses.filter(
    ({standard}) => compareVerses(standard, standardLocation) === 0,
  );
  // A split verse has several entries: prefer the one with the same number.
  const targetMove =
    targetMoves.find(({local}) => compareVerses(local, location) === 0) ??
    targetMoves[0];
  return targetMove?.local ?? standardLocation;
}

function listPassageEnds({book, chapter, verse, endChapter, endVerse}) {
  return [
    {book, chapter, verse},
    {book, chapter: endChapter, verse: endVerse},
  ];
}

/** Applies `mapVerse` to both ends of `passage`. Whole chapters are unchanged. */
export function mapPassage(passage, source, target) {
  if (passage.verse === null) {
    return passage;
  }
  const [start, end] = listPassageEnds(passage)
    .map((location) => mapVerse(location, source, target))
    .sort(compareVerses);
  return {...start, endChapter: end.chapter, endVerse: end.verse};
}

/**
 * Maps `passage` from standard numbering to that of `target` only if both ends
 * have moved. With one moved end, the result would span unrelated verses.
 */
export function mapStandardPassage(passage, target) {
  const hasMoved = listPassageEnds(passage).every((location) =>
    target.movedVerses.some(
      ({standard}) => compareVerses(standard, location) === 0,
    ),
  );
  return hasMoved ? mapPassage(passage, STANDARD_NUMBERING, target) : passage;
}
