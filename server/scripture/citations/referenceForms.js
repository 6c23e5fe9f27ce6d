import {findBook} from '@threefold/rules/books.js';
import {createPassage} from '@threefold/rules/references.js';
import {resolveBook} from './bookNames.js';
import {readLocator, resolveLocator} from './locators.js';
import {ORDINAL, parseNumber} from './numbers.js';
import {
  getAdjacentText,
  hasCitingWords,
  isCommonWord,
  isReference,
} from './referenceContext.js';
import {getTextBefore, matchAt} from './spans.js';

// Each reader returns `{start, end, passage}` for the reference that starts at
// `start`, or null. `passage` is null when the book is not one of the 66.

const BOOK_ORDINAL =
  '(?:[1-9](?:(?:st|nd|rd|th) | ?)|(?:I{1,3}|IV|first|second|third|fourth|fifth) )';
const BOOK_NAME = new RegExp(
  `(?:(?:the )?(?<titleOrdinal>${BOOK_ORDINAL})?(?<title>book|gospel|epistle|letter) (?:of|to|according to) (?:the )?)?` +
    `(?:(?<!\\b(?:day|step|week|part|lesson) )(?<ordinal>${BOOK_ORDINAL}))?(?:St\\.? )?` +
    '(?<name>(?:song|wisdom|acts|psalms|odes|testament|apocalypse) of (?:the )?\\p{L}{2,30}|\\p{L}{2,30})(?!\\p{L})(?<period>\\.)?',
  'iuy',
);
const NAME_SEPARATOR =
  /(?:'s gospel|’s gospel)?(?:,? \(?(?=ch|v|\d+:)|\n(?=\d+:)| )?/iy;
const ORDINAL_PART = new RegExp(
  `(?:the )?(?<number>${ORDINAL}) (?:(?<psalm>psalm)\\b|(?<unit>chapter|verse)(?= (?:of|in) ))`,
  'iy',
);
const PART_SEPARATOR = / (?:of|in|from) /y;
const TITLES_OF_NO_BOOK =
  /^(?:Life|Common|Christ|Jesus|God|Law|Grace|Peace|Kingdom|Covenant|Moses)$/;

function readBookName(text, start) {
  const match = matchAt(BOOK_NAME, text, start);
  if (!match) {
    return null;
  }
  const {titleOrdinal, title, ordinal, name, period} = match.groups;
  return {
    end: start + match[0].length,
    name,
    ordinal: parseNumber((ordinal ?? titleOrdinal)?.trim()),
    isOrdinalLowerCase: /^[a-z]/.test(ordinal ?? ''),
    title,
    hasTitle: title !== undefined,
    hasPeriod: period !== undefined,
  };
}

/** "John 3:16", "First Corinthians 13", "Romans chapter 12, verse 9". */
export function readNamedReference(text, start) {
  const bookName = readBookName(text, start);
  if (!bookName) {
    return null;
  }
  const [separator] = matchAt(NAME_SEPARATOR, text, bookName.end);
  const locator = readLocator(text, bookName.end + separator.length);
  if (!locator) {
    return null;
  }
  const {name, ordinal, hasPeriod, isOrdinalLowerCase} = bookName;
  const book = resolveBook(ordinal, name);
  const endsSentence =
    hasPeriod && findBook(name) && !locator.hasChapterAndVerse;
  // "Read first Romans 8" and "Later, chapter 4" name no invented book.
  const isIncidental =
    !book &&
    ((isOrdinalLowerCase && ordinal === 1) ||
      (/[,(]/.test(separator) &&
        !bookName.hasTitle &&
        !(locator.hasChapterWord && locator.hasChapterAndVerse)));
  const closesBracket = separator.endsWith('(') && text[locator.end] === ')';
  const span = {start, end: locator.end + (closesBracket ? 1 : 0)};
  if (
    endsSentence ||
    isIncidental ||
    (locator.hasVerseWord && book?.chapterCount !== 1) ||
    !isReference({...bookName, book}, locator, getAdjacentText(text, span))
  ) {
    return null;
  }
  return {...span, passage: book && resolveLocator(locator, book)};
}

function readOrdinalPart(text, start) {
  const match = matchAt(ORDINAL_PART, text, start);
  return (
    match && {
      end: start + match[0].length,
      numbers: [parseNumber(match.groups.number), null, null, null],
      psalmWord: match.groups.psalm,
      hasChapterWord: match.groups.unit?.toLowerCase() === 'chapter',
      hasVerseWord: match.groups.unit?.toLowerCase() === 'verse',
    }
  );
}

/** "The 23rd Psalm", "the fourth chapter of Ephesians", "chapter 4 of John". */
export function readChapterFirstReference(text, start) {
  const part = readOrdinalPart(text, start) ?? readLocator(text, start);
  const [chapter] = part?.numbers ?? [];
  // "The first psalm that you learned" is not Psalms 1.
  if (part?.psalmWord === 'Psalm' || (part?.psalmWord && chapter > 3)) {
    const passage = createPassage({book: 'Psalms', chapter});
    return {start, end: part.end, passage};
  }
  const separator =
    part?.hasChapterWord && matchAt(PART_SEPARATOR, text, part.end);
  const bookName =
    separator && readBookName(text, part.end + separator[0].length);
  if (
    !bookName ||
    !/^\p{Lu}/u.test(bookName.name) ||
    isCommonWord(bookName.name)
  ) {
    return null;
  }
  const book = resolveBook(bookName.ordinal, bookName.name);
  if (!book && /['’]/.test(text[bookName.end] ?? '')) {
    return null;
  }
  const end = bookName.end - (bookName.hasPeriod ? 1 : 0);
  return {start, end, passage: book && resolveLocator(part, book)};
}

/** "Verse 4 of Psalm 23", "the third verse of the fourth chapter of John". */
export function readVerseFirstReference(text, start) {
  const part = readOrdinalPart(text, start) ?? readLocator(text, start);
  const separator =
    part?.hasVerseWord && matchAt(PART_SEPARATOR, text, part.end);
  if (!separator) {
    return null;
  }
  const offset = part.end + separator[0].length;
  const chapterReference =
    readChapterFirstReference(text, offset) ?? readNamedReference(text, offset);
  if (chapterReference) {
    const {end, passage} = chapterReference;
    return passage?.verse
      ? null
      : {
          start,
          end,
          passage:
            passage &&
            resolveLocator(part, findBook(passage.book), passage.chapter),
        };
  }
  const bookName = readBookName(text, offset);
  const book = bookName && resolveBook(bookName.ordinal, bookName.name);
  return book?.chapterCount === 1
    ? {
        start,
        end: bookName.end - (bookName.hasPeriod ? 1 : 0),
        passage: resolveLocator(part, book),
      }
    : null;
}

/** "The book of Hezekiah teaches" or "in Third Corinthians", with no number. */
export function readInventedBookTitle(text, start) {
  const bookName = readBookName(text, start);
  if (!bookName || !/^\p{Lu}/u.test(bookName.name)) {
    return null;
  }
  const {name, ordinal, title, hasTitle, hasPeriod} = bookName;
  const span = {start, end: bookName.end - (hasPeriod ? 1 : 0)};
  if (
    (!hasTitle && ordinal === null) ||
    !hasCitingWords(getAdjacentText(text, span)) ||
    // Scripture itself names lost books: "written in the book of Nathan".
    /written in\b/.test(getTextBefore(text, start, 100)) ||
    resolveBook(ordinal, name)
  ) {
    return null;
  }
  const isCanonicalName = Boolean(findBook(name) ?? findBook(`1 ${name}`));
  const isInvented =
    ordinal === null
      ? !isCanonicalName && title !== 'letter' && !TITLES_OF_NO_BOOK.test(name)
      : isCanonicalName;
  return isInvented ? {...span, passage: null} : null;
}
