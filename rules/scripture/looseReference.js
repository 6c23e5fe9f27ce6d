import {parseReference} from '../references.js';

const TYPED_REFERENCE_MAX_LENGTH = 100;
const TYPED_REFERENCE_PATTERN =
  /^(?<name>\d?[a-z .]+?) ?(?<start>\d+(?::\d+)?)(?:-(?<end>\d+(?::\d+)?))?$/;
const TRANSLATION_SUFFIX_PATTERN =
  /\b(?:n?kjv|web|bsb|niv|esv|nlt|nasb|n?rsv|csb)\W*$/;
const VERSE_SEGMENT_PATTERN = /(?<=\d)[ab]\b/g;

function normalizeReference(text) {
  return text
    .toLowerCase()
    .replace(TRANSLATION_SUFFIX_PATTERN, '')
    .replace(VERSE_SEGMENT_PATTERN, '')
    .replace(/\b(?:chapter|verses?)\b/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ (]+|[ .,:;()–—-]+$/g, '')
    .replace(/(?<=\d) ?(?:[-–—]|to) ?(?=\d)/g, '-')
    .replace(/(?<=\d)(?: ?(?:[:.]|vv?\.?) ?| )(?=\d)/g, ':');
}

/** Returns the canonical form of the typed `start` and optional `end` numbers. */
function formatRange(book, start, end) {
  const range = end ? `${start}-${end}` : start;
  if (start.includes(':')) {
    return range;
  }
  // "Jude 20" is a verse, but "Jude 1" is the whole chapter.
  if (book.chapterCount === 1 && range !== '1') {
    return `1:${range}`;
  }
  return end?.includes(':') ? `${start}:1-${end}` : range;
}

/**
 * Parses one reference as people type it ("jn 3 16", "1cor13") into a passage.
 * Returns null for any other text. Verse numbers are not checked or clamped.
 * `resolveBook(name)` returns the BOOKS entry for a lower-case name, or null.
 */
export function parseLooseReference(text, resolveBook) {
  if (text.length > TYPED_REFERENCE_MAX_LENGTH) {
    return null;
  }
  const parts = TYPED_REFERENCE_PATTERN.exec(normalizeReference(text))?.groups;
  const book = parts ? resolveBook(parts.name.trim()) : null;
  return book
    ? parseReference(
        `${book.name} ${formatRange(book, parts.start, parts.end)}`,
      )
    : null;
}
