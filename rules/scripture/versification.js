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

/**
 * Returns the `target` translation's passage for `passage`, which is in standard
 * numbering. It is unchanged unless both of its ends have moved.
 */
export function mapStandardPassage(passage, target) {
  if (passage.verse === null) {
    return passage;
  }
  const {book} = passage;
  const ends = [
    {book, chapter: passage.chapter, verse: passage.verse},
    {book, chapter: passage.endChapter, verse: passage.endVerse},
  ];
  const localEnds = ends.map((end) =>
    mapVerse(end, STANDARD_NUMBERING, target),
  );
  if (ends.some((end, index) => compareVerses(end, localEnds[index]) === 0)) {
    return passage;
  }
  const [start, end] = localEnds.sort(compareVerses);
  return {...start, endChapter: end.chapter, endVerse: end.verse};
}
