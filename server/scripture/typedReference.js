import {BOOKS} from '@threefold/rules/books.js';
import {parseLooseReference} from '@threefold/rules/scripture/looseReference.js';
import {bcv_parser as ReferenceParser} from 'bible-passage-reference-parser';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

const MAX_CACHED_NAME_COUNT = 1000;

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

/** `parseLooseReference`, with every book name that the library knows. */
export function parseTypedReference(text) {
  return parseLooseReference(text, resolveBook);
}
