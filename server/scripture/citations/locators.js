import {createPassage} from '@threefold/rules/references.js';
import {CARDINAL, parseNumber} from './numbers.js';
import {matchAt} from './spans.js';
import {CLOCK_SUFFIX, COUNTED_NOUN, UNIT} from './vocabulary.js';

// A locator is the numeric part of a reference: "3:16-18", "chapter 3", "v. 4".

const CHAPTER_WORD = '(?:chapters?|chap\\.?|ch\\.?)';
const VERSE_WORD = '(?:verses?|vv?\\.?)';
const QUANTITY_SUFFIX = `(?:[ -](?:${UNIT}|${COUNTED_NOUN})\\b| ?${CLOCK_SUFFIX}\\b|%|,\\d{3}|(?:st|nd|rd|th|s)\\b)`;
const VERSE_SEPARATOR = `(?::|\\.(?=\\d)| ?: (?=\\d)(?!\\d+${QUANTITY_SUFFIX})| :|,? ?(?:and |at )?${VERSE_WORD} ?|(?<=[a-z]) (?=[a-z]))`;
const RANGE_SEPARATOR = `(?: ?-{1,2} ?| (?:to|through|thru) )(?:(?:chapter|verse) )?(?!${CARDINAL}${QUANTITY_SUFFIX}|\\d [a-z]+\\.? \\d+:)|-`;
const VERSE_PART = '(?:[abc]\\b)?';

const LOCATOR = new RegExp(
  `(?:(?<chapterWord>${CHAPTER_WORD}) ?|(?<verseWord>${VERSE_WORD}) ?)?` +
    `(?<first>${CARDINAL})(?:${VERSE_SEPARATOR}(?<second>${CARDINAL}))?${VERSE_PART}` +
    `(?:(?:${RANGE_SEPARATOR})(?<third>${CARDINAL})(?:${VERSE_SEPARATOR}(?<fourth>${CARDINAL}))?${VERSE_PART})?` +
    '(?: ?ff\\b)?',
  'iy',
);
const QUANTITY = new RegExp(QUANTITY_SUFFIX, 'iy');

/** Returns the locator at `offset`, or null. */
export function readLocator(text, offset) {
  const match = matchAt(LOCATOR, text, offset);
  if (!match) {
    return null;
  }
  const {chapterWord, verseWord, first, second, third, fourth} = match.groups;
  const end = offset + match[0].length;
  return {
    start: offset,
    end,
    text: match[0],
    numbers: [first, second, third, fourth].map(parseNumber),
    hasChapterWord: chapterWord !== undefined,
    hasVerseWord: verseWord !== undefined,
    hasChapterAndVerse: second !== undefined,
    isSpelled: !/^\d/.test(first),
    isQuantity: matchAt(QUANTITY, text, end) !== null,
  };
}

/**
 * Returns the passage that `locator` names in `book`, a BOOKS entry. Its first
 * number is a verse of `currentChapter` when that is given, else a chapter.
 */
export function resolveLocator(locator, book, currentChapter = null) {
  const [first, second, third, fourth] = locator.numbers;
  const impliedChapter =
    book.chapterCount === 1 && !locator.hasChapterWord ? 1 : currentChapter;
  const start =
    second === null && impliedChapter !== null
      ? {book: book.name, chapter: impliedChapter, verse: first}
      : {book: book.name, chapter: first, verse: second};
  if (fourth !== null) {
    const verse = start.verse ?? 1;
    return createPassage({
      ...start,
      verse,
      endChapter: third,
      endVerse: fourth,
    });
  }
  return start.verse === null
    ? createPassage({...start, endChapter: third})
    : createPassage({...start, endVerse: third});
}
