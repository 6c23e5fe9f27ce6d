import {BOOKS} from '@threefold/rules/books.js';
import {parseReference} from '@threefold/rules/references.js';
import {bcv_parser as ReferenceParser} from 'bible-passage-reference-parser';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

const TYPED_REFERENCE_MAX_LENGTH = 100;
const MAX_CACHED_NAME_COUNT = 1000;
const TYPED_REFERENCE_PATTERN =
  /^(?<name>\d?[a-z .]+?) ?(?<start>\d+(?::\d+)?)(?:-(?<end>\d+(?::\d+)?))?$/;
const TRANSLATION_SUFFIX_PATTERN =
  /\b(?:n?kjv|web|bsb|niv|esv|nlt|nasb|n?rsv|csb)\W*$/;
const VERSE_SEGMENT_PATTERN = /(?<=\d)[ab]\b/g;

// The library resolves book names only: it clamps verse numbers to its own
// versification, which differs from that of the stored translations.
const parser = new ReferenceParser(english);
const OSIS_BOOK_IDS = parser.translation_info().books;

// Parsing is slow, and a spreadsheet import repeats the same few book names.
const booksByTypedName = new Map();

function parseBookName(name) {
  const probe = `${name} 1:1`;
  const [match] = parser.parse(probe).osis_and_indices();
  if (!match || match.indices[0] !== 0 || match.indices[1] !== probe.length) {
    return null;
  }
  return BOOKS[OSIS_BOOK_IDS.indexOf(match.osis.split('.')[0])] ?? null;
}

function resolveBook(name) {
  if (!booksByTypedName.has(name)) {
    if (booksByTypedName.size >= MAX_CACHED_NAME_COUNT) {
      booksByTypedName.clear();
    }
    booksByTypedName.set(name, parseBookName(name));
  }
  return booksByTypedName.get(name);
}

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
 */
export function parseTypedReference(text) {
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
