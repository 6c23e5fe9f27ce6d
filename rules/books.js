/** The 66 books in canonical order. */
export const BOOKS = [
  {name: 'Genesis', testament: 'old', chapterCount: 50},
  {name: 'Exodus', testament: 'old', chapterCount: 40},
  {name: 'Leviticus', testament: 'old', chapterCount: 27},
  {name: 'Numbers', testament: 'old', chapterCount: 36},
  {name: 'Deuteronomy', testament: 'old', chapterCount: 34},
  {name: 'Joshua', testament: 'old', chapterCount: 24},
  {name: 'Judges', testament: 'old', chapterCount: 21},
  {name: 'Ruth', testament: 'old', chapterCount: 4},
  {name: '1 Samuel', testament: 'old', chapterCount: 31},
  {name: '2 Samuel', testament: 'old', chapterCount: 24},
  {name: '1 Kings', testament: 'old', chapterCount: 22},
  {name: '2 Kings', testament: 'old', chapterCount: 25},
  {name: '1 Chronicles', testament: 'old', chapterCount: 29},
  {name: '2 Chronicles', testament: 'old', chapterCount: 36},
  {name: 'Ezra', testament: 'old', chapterCount: 10},
  {name: 'Nehemiah', testament: 'old', chapterCount: 13},
  {name: 'Esther', testament: 'old', chapterCount: 10},
  {name: 'Job', testament: 'old', chapterCount: 42},
  {name: 'Psalms', testament: 'old', chapterCount: 150},
  {name: 'Proverbs', testament: 'old', chapterCount: 31},
  {name: 'Ecclesiastes', testament: 'old', chapterCount: 12},
  {name: 'Song of Solomon', testament: 'old', chapterCount: 8},
  {name: 'Isaiah', testament: 'old', chapterCount: 66},
  {name: 'Jeremiah', testament: 'old', chapterCount: 52},
  {name: 'Lamentations', testament: 'old', chapterCount: 5},
  {name: 'Ezekiel', testament: 'old', chapterCount: 48},
  {name: 'Daniel', testament: 'old', chapterCount: 12},
  {name: 'Hosea', testament: 'old', chapterCount: 14},
  {name: 'Joel', testament: 'old', chapterCount: 3},
  {name: 'Amos', testament: 'old', chapterCount: 9},
  {name: 'Obadiah', testament: 'old', chapterCount: 1},
  {name: 'Jonah', testament: 'old', chapterCount: 4},
  {name: 'Micah', testament: 'old', chapterCount: 7},
  {name: 'Nahum', testament: 'old', chapterCount: 3},
  {name: 'Habakkuk', testament: 'old', chapterCount: 3},
  {name: 'Zephaniah', testament: 'old', chapterCount: 3},
  {name: 'Haggai', testament: 'old', chapterCount: 2},
  {name: 'Zechariah', testament: 'old', chapterCount: 14},
  {name: 'Malachi', testament: 'old', chapterCount: 4},
  {name: 'Matthew', testament: 'new', chapterCount: 28},
  {name: 'Mark', testament: 'new', chapterCount: 16},
  {name: 'Luke', testament: 'new', chapterCount: 24},
  {name: 'John', testament: 'new', chapterCount: 21},
  {name: 'Acts', testament: 'new', chapterCount: 28},
  {name: 'Romans', testament: 'new', chapterCount: 16},
  {name: '1 Corinthians', testament: 'new', chapterCount: 16},
  {name: '2 Corinthians', testament: 'new', chapterCount: 13},
  {name: 'Galatians', testament: 'new', chapterCount: 6},
  {name: 'Ephesians', testament: 'new', chapterCount: 6},
  {name: 'Philippians', testament: 'new', chapterCount: 4},
  {name: 'Colossians', testament: 'new', chapterCount: 4},
  {name: '1 Thessalonians', testament: 'new', chapterCount: 5},
  {name: '2 Thessalonians', testament: 'new', chapterCount: 3},
  {name: '1 Timothy', testament: 'new', chapterCount: 6},
  {name: '2 Timothy', testament: 'new', chapterCount: 4},
  {name: 'Titus', testament: 'new', chapterCount: 3},
  {name: 'Philemon', testament: 'new', chapterCount: 1},
  {name: 'Hebrews', testament: 'new', chapterCount: 13},
  {name: 'James', testament: 'new', chapterCount: 5},
  {name: '1 Peter', testament: 'new', chapterCount: 5},
  {name: '2 Peter', testament: 'new', chapterCount: 3},
  {name: '1 John', testament: 'new', chapterCount: 5},
  {name: '2 John', testament: 'new', chapterCount: 1},
  {name: '3 John', testament: 'new', chapterCount: 1},
  {name: 'Jude', testament: 'new', chapterCount: 1},
  {name: 'Revelation', testament: 'new', chapterCount: 22},
];

export const TESTAMENTS = ['old', 'new'];

const BOOK_INDEX_BY_NAME = new Map(
  BOOKS.map((book, index) => [book.name.toLowerCase(), index]),
);

/** Returns the index of `name` in BOOKS, ignoring case, or -1. */
export function getBookIndex(name) {
  return BOOK_INDEX_BY_NAME.get(name.toLowerCase()) ?? -1;
}

/** Returns the BOOKS entry for `name`, ignoring case, or null. */
export function findBook(name) {
  return BOOKS[getBookIndex(name)] ?? null;
}

/** Returns the next `{book, chapter}`, or null after Revelation 22. */
export function getNextChapter({book, chapter}) {
  const bookIndex = getBookIndex(book);
  if (chapter < BOOKS[bookIndex].chapterCount) {
    return {book, chapter: chapter + 1};
  }
  const nextBook = BOOKS[bookIndex + 1];
  return nextBook ? {book: nextBook.name, chapter: 1} : null;
}

/** Returns the previous `{book, chapter}`, or null before Genesis 1. */
export function getPreviousChapter({book, chapter}) {
  if (chapter > 1) {
    return {book, chapter: chapter - 1};
  }
  const previousBook = BOOKS[getBookIndex(book) - 1];
  return previousBook
    ? {book: previousBook.name, chapter: previousBook.chapterCount}
    : null;
}
