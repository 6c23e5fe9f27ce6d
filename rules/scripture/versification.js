import {compareVerses} from '../references.js';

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
