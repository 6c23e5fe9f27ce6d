import {getBookIndex} from '@threefold/rules/books.js';

function getChapterKey(book, chapter) {
  return `${book} ${chapter}`;
}

/** Wraps a translation's `{book, chapter, verses}` records in synchronous look-ups. */
export function createTranslationText(chapterRecords) {
  const chapters = chapterRecords.toSorted(
    (first, second) =>
      getBookIndex(first.book) - getBookIndex(second.book) ||
      first.chapter - second.chapter,
  );
  const chapterByKey = new Map(
    chapters.map((record) => [
      getChapterKey(record.book, record.chapter),
      record,
    ]),
  );

  function findChapter(book, chapter) {
    return chapterByKey.get(getChapterKey(book, chapter)) ?? null;
  }

  function findVerse({book, chapter, verse}) {
    const verses = findChapter(book, chapter)?.verses ?? [];
    return (
      verses.find(({n, lastN = n}) => n <= verse && verse <= lastN) ?? null
    );
  }

  /** Returns the verses present within `passage`, as `{chapter, verse, text}`. */
  function listVerses(passage) {
    const verses = [];
    for (
      let chapter = passage.chapter;
      chapter <= passage.endChapter;
      chapter++
    ) {
      const firstVerse = chapter === passage.chapter ? (passage.verse ?? 1) : 1;
      const lastVerse =
        chapter === passage.endChapter
          ? (passage.endVerse ?? Infinity)
          : Infinity;
      for (const {n, lastN = n, text} of findChapter(passage.book, chapter)
        ?.verses ?? []) {
        if (lastN >= firstVerse && n <= lastVerse) {
          verses.push({chapter, verse: n, text});
        }
      }
    }
    return verses;
  }

  function hasLocation(book, chapter, verse) {
    return Boolean(
      verse === null
        ? findChapter(book, chapter)
        : findVerse({book, chapter, verse}),
    );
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

  return {chapters, findChapter, findVerse, listVerses, getPassage};
}
