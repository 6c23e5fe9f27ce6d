import {getBookIndex} from '@threefold/rules/books.js';

import {createPackedList} from './packedList.js';

function getChapterKey(book, chapter) {
  return `${book} ${chapter}`;
}

/** Returns `{book, chapter, verses}` records in canonical order. */
export function sortChapters(chapterRecords) {
  return chapterRecords.toSorted(
    (first, second) =>
      getBookIndex(first.book) - getBookIndex(second.book) ||
      first.chapter - second.chapter,
  );
}

/**
 * Numbers the verses from 0 in canonical order. A chapter spans the verse indexes
 * `startIndex` to `endIndex`, exclusive. The other fields have one item per verse.
 */
function packChapters(chapterRecords) {
  const chapters = [];
  const chapterIndexes = [];
  const verses = [];
  for (const {book, chapter, verses: chapterVerses} of sortChapters(
    chapterRecords,
  )) {
    const startIndex = verses.length;
    for (const verse of chapterVerses) {
      verses.push(verse);
      chapterIndexes.push(chapters.length);
    }
    chapters.push({book, chapter, startIndex, endIndex: verses.length});
  }
  return {
    chapters,
    chapterIndexes: Uint32Array.from(chapterIndexes),
    firstNumbers: Uint32Array.from(verses, ({n}) => n),
    lastNumbers: Uint32Array.from(verses, ({n, lastN = n}) => lastN),
    packedVerses: createPackedList(verses),
  };
}

/** Wraps a translation's `{book, chapter, verses}` records in synchronous look-ups. */
export function createTranslationText(chapterRecords) {
  const {chapters, chapterIndexes, firstNumbers, lastNumbers, packedVerses} =
    packChapters(chapterRecords);
  const chapterByKey = new Map(
    chapters.map((entry) => [getChapterKey(entry.book, entry.chapter), entry]),
  );

  function hasChapter(book, chapter) {
    return chapterByKey.has(getChapterKey(book, chapter));
  }

  /** Returns a chapter's verse records that overlap `firstVerse` to `lastVerse`. */
  function readVerses({book, chapter}, firstVerse = 0, lastVerse = Infinity) {
    const {startIndex = 0, endIndex = 0} =
      chapterByKey.get(getChapterKey(book, chapter)) ?? {};
    const verses = [];
    for (let index = startIndex; index < endIndex; index++) {
      if (
        lastNumbers[index] >= firstVerse &&
        firstNumbers[index] <= lastVerse
      ) {
        verses.push(packedVerses.readValue(index));
      }
    }
    return verses;
  }

  /** Returns the `{book, chapter, verse, text}` at `verseIndex`. */
  function readVerseAt(verseIndex) {
    const {book, chapter} = chapters[chapterIndexes[verseIndex]];
    const {n, text} = packedVerses.readValue(verseIndex);
    return {book, chapter, verse: n, text};
  }

  function findVerse(location) {
    return readVerses(location, location.verse, location.verse)[0] ?? null;
  }

  /** Returns the verses present within `passage`, as `{chapter, verse, text}`. */
  function listVerses(passage) {
    const {book, endChapter} = passage;
    const verses = [];
    for (let chapter = passage.chapter; chapter <= endChapter; chapter++) {
      const firstVerse = chapter === passage.chapter ? (passage.verse ?? 1) : 1;
      const lastVerse =
        chapter === endChapter ? (passage.endVerse ?? Infinity) : Infinity;
      for (const {n, text} of readVerses(
        {book, chapter},
        firstVerse,
        lastVerse,
      )) {
        verses.push({chapter, verse: n, text});
      }
    }
    return verses;
  }

  function hasLocation(book, chapter, verse) {
    return verse === null
      ? hasChapter(book, chapter)
      : findVerse({book, chapter, verse}) !== null;
  }

  /** Like listVerses, but returns null unless both ends of `passage` exist. */
  function getPassage(passage) {
    const {book, chapter, verse, endChapter, endVerse} = passage;
    if (
      !hasLocation(book, chapter, verse) ||
      !hasLocation(book, endChapter, endVerse)
    ) {
      return null;
    }
    const verses = listVerses(passage);
    return verses.length > 0 ? verses : null;
  }

  return {
    chapters,
    hasChapter,
    readVerses,
    readVerseAt,
    findVerse,
    listVerses,
    getPassage,
  };
}
