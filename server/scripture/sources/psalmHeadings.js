/**
 * Sources mark a Psalm's title and the acrostic letters of Psalm 119 alike.
 * Only the letters ("ALEPH", "SIN AND SHIN") are written without lower case.
 */
export function getPsalmHeadingKind(text) {
  return text === text.toUpperCase() ? 'letter' : 'title';
}
