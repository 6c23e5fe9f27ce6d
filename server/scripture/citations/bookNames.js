import {findBook} from '@threefold/rules/books.js';
import {parseTypedReference} from '../typedReference.js';

// Parsing a name costs more than the rest of a check, so results are cached.
const MAX_CACHE_SIZE = 2000;
const booksByAbbreviation = new Map();

function findBookByAbbreviation(abbreviation) {
  if (!booksByAbbreviation.has(abbreviation)) {
    if (booksByAbbreviation.size === MAX_CACHE_SIZE) {
      booksByAbbreviation.clear();
    }
    const passage = parseTypedReference(`${abbreviation} 1:1`);
    booksByAbbreviation.set(abbreviation, passage && findBook(passage.book));
  }
  return booksByAbbreviation.get(abbreviation);
}

/**
 * Returns the BOOKS entry for a name or abbreviation, or null. `ordinal` is the
 * 2 of "2 Cor", or null. The parser reads "3 Corinthians" as 1 Corinthians, so
 * the ordinal of its result is compared with the one given.
 */
export function resolveBook(ordinal, name) {
  const fullName = ordinal === null ? name : `${ordinal} ${name}`;
  const book =
    findBook(fullName) ?? findBookByAbbreviation(fullName.toLowerCase());
  return book && (parseInt(book.name, 10) || null) === ordinal ? book : null;
}
