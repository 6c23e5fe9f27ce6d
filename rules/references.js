import {findBook, getBookIndex} from './books.js';

// A passage is {book, chapter, verse, endChapter, endVerse}. The end is always
// set: it equals the start for one verse or one chapter. `verse` and `endVerse`
// are null for whole chapters.

const CHAPTER_RANGE_PATTERN = /^(.+) (\d{1,3})(?:[-–](\d{1,3}))?$/;
const VERSE_RANGE_PATTERN =
  /^(.+) (\d{1,3}):(\d{1,3})(?:[-–](?:(\d{1,3}):)?(\d{1,3}))?$/;

/** Returns a complete passage; an omitted end defaults to the start. */
export function createPassage({book, chapter, verse, endChapter, endVerse}) {
  return {
    book,
    chapter,
    verse: verse ?? null,
    endChapter: endChapter ?? chapter,
    endVerse: endVerse ?? verse ?? null,
  };
}

function parseOptionalNumber(digits) {
  return digits === undefined ? null : Number(digits);
}

function matchPassage(text) {
  const verseMatch = VERSE_RANGE_PATTERN.exec(text);
  if (verseMatch) {
    const [chapter, verse, endChapter, endVerse] = verseMatch
      .slice(2)
      .map(parseOptionalNumber);
    return createPassage({
      book: verseMatch[1],
      chapter,
      verse,
      endChapter,
      endVerse,
    });
  }
  const chapterMatch = CHAPTER_RANGE_PATTERN.exec(text);
  if (chapterMatch) {
    const [chapter, endChapter] = chapterMatch
      .slice(2)
      .map(parseOptionalNumber);
    return createPassage({book: chapterMatch[1], chapter, endChapter});
  }
  return null;
}

function isAscendingRange({chapter, verse, endChapter, endVerse}) {
  if (chapter === 0 || verse === 0 || endVerse === 0) {
    return false;
  }
  if (chapter !== endChapter) {
    return chapter < endChapter;
  }
  return verse === null || verse <= endVerse;
}

/**
 * Parses a canonical reference such as "Psalms 23" or "Genesis 1:26-2:3".
 * Returns null for an unknown book or chapter, or a descending range. Whether
 * a verse exists depends on the translation, so the server checks that.
 */
export function parseReference(text) {
  const passage = matchPassage(text.trim());
  const book = passage && findBook(passage.book);
  if (
    !book ||
    passage.endChapter > book.chapterCount ||
    !isAscendingRange(passage)
  ) {
    return null;
  }
  return {...passage, book: book.name};
}

/** Formats a passage, a `{book, chapter, verse}` or a `{book, chapter}`. */
export function formatReference(passage) {
  const {book, chapter, verse, endChapter, endVerse} = createPassage(passage);
  if (verse === null) {
    return endChapter === chapter
      ? `${book} ${chapter}`
      : `${book} ${chapter}-${endChapter}`;
  }
  const start = `${book} ${chapter}:${verse}`;
  if (endChapter !== chapter) {
    return `${start}-${endChapter}:${endVerse}`;
  }
  return endVerse === verse ? start : `${start}-${endVerse}`;
}

/** Sort comparator for `{book, chapter, verse}` in canonical order. */
export function compareVerses(first, second) {
  return (
    getBookIndex(first.book) - getBookIndex(second.book) ||
    first.chapter - second.chapter ||
    first.verse - second.verse
  );
}

/** Returns whether `location`, a `{book, chapter, verse}`, is in `passage`. */
export function containsVerse(passage, location) {
  const {book, chapter, verse, endChapter, endVerse} = createPassage(passage);
  const start = {book, chapter, verse: verse ?? 1};
  const end = {book, chapter: endChapter, verse: endVerse ?? Infinity};
  return (
    compareVerses(start, location) <= 0 && compareVerses(location, end) <= 0
  );
}
