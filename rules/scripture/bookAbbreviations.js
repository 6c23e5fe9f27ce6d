import {BOOKS, findBook} from '../books.js';

// Usual short forms that are not the start of exactly one book's name.
const BOOK_NAMES_BY_ALIAS = new Map(
  Object.entries({
    gn: 'Genesis',
    lv: 'Leviticus',
    dt: 'Deuteronomy',
    jdg: 'Judges',
    '1kgs': '1 Kings',
    '2kgs': '2 Kings',
    songofsongs: 'Song of Solomon',
    mt: 'Matthew',
    mk: 'Mark',
    lk: 'Luke',
    jn: 'John',
    phil: 'Philippians',
    php: 'Philippians',
    phlm: 'Philemon',
    jas: 'James',
    '1jn': '1 John',
    '2jn': '2 John',
    '3jn': '3 John',
    revelations: 'Revelation',
  }),
);
const MIN_ABBREVIATION_LENGTH = 2;

export function normalizeBookName(name) {
  return name.toLowerCase().replace(/[\s.]/g, '');
}

/** Returns the one BOOKS entry that `text` names or abbreviates, or null. */
export function findAbbreviatedBook(text) {
  const abbreviation = normalizeBookName(text);
  if (BOOK_NAMES_BY_ALIAS.has(abbreviation)) {
    return findBook(BOOK_NAMES_BY_ALIAS.get(abbreviation));
  }
  if (abbreviation.length < MIN_ABBREVIATION_LENGTH) {
    return null;
  }
  const books = BOOKS.filter(({name}) =>
    normalizeBookName(name).startsWith(abbreviation),
  );
  return books.length === 1 ? books[0] : null;
}
