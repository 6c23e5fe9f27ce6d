import {BOOKS, findBook} from '@threefold/rules/books.js';

// USFM book codes, in the order of BOOKS.
const BOOK_CODES = `
  GEN EXO LEV NUM DEU JOS JDG RUT 1SA 2SA 1KI 2KI 1CH 2CH EZR NEH EST JOB PSA PRO ECC SNG
  ISA JER LAM EZK DAN HOS JOL AMO OBA JON MIC NAM HAB ZEP HAG ZEC MAL MAT MRK LUK JHN ACT
  ROM 1CO 2CO GAL EPH PHP COL 1TH 2TH 1TI 2TI TIT PHM HEB JAS 1PE 2PE 1JN 2JN 3JN JUD REV
`
  .trim()
  .split(/\s+/);

export const ID_LINE_PATTERN = /^[ \t]*\\id[ \t]+(\S+)[^\\\n]*/m;
const HEADER_LINE_PATTERN = /^\\h[ \t]+(.+)/m;
// Paratext names files by book number, then code: "21ECC…", "091SA…", "09-RUT…".
const FILE_NAME_PATTERN = /^\d\d-?([1-3A-Z][A-Z]{2})/;

export function getBookCode(book) {
  return BOOK_CODES[BOOKS.indexOf(book)];
}

function findBookByCode(code) {
  return BOOKS[BOOK_CODES.indexOf(code.toUpperCase())] ?? null;
}

/** Returns the BOOKS entry that a USFM file holds, or null if it is not one of the 66. */
export function identifyBook(fileName, usfm) {
  const idCode = ID_LINE_PATTERN.exec(usfm)?.[1];
  if (idCode) {
    return findBookByCode(idCode);
  }
  const headerName = HEADER_LINE_PATTERN.exec(usfm)?.[1] ?? '';
  const fileNameCode = FILE_NAME_PATTERN.exec(fileName)?.[1] ?? '';
  return findBook(headerName.trim()) ?? findBookByCode(fileNameCode);
}
