import {findBook} from '@threefold/rules/books.js';
import {parseTypedReference} from '../typedReference.js';

/**
 * Returns the BOOKS entry for a name or abbreviation, or null. `ordinal` is the
 * 2 of "2 Cor", or null. The parser reads "3 Corinthians" as 1 Corinthians, so
 * the ordinal of its result is compared with the one given.
 */
export function resolveBook(ordinal, name) {
  const fullName = ordinal === null ? name : `${ordinal} ${name}`;
  const book =
    findBook(fullName) ??
    findBook(parseTypedReference(`${fullName} 1:1`)?.book ?? '');
  return book && (parseInt(book.name, 10) || null) === ordinal ? book : null;
}
