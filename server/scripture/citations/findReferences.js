import {findBook} from '@threefold/rules/books.js';
import {readLocator, resolveLocator} from './locators.js';
import {foldText} from './normalization.js';
import {
  getAdjacentText,
  hasCitingWords,
  isTimeOfDay,
} from './referenceContext.js';
import {
  readChapterFirstReference,
  readInventedBookTitle,
  readNamedReference,
  readVerseFirstReference,
} from './referenceForms.js';
import {matchAt} from './spans.js';

const WORD = /[\p{L}\d]+/gu;
const LIST_SEPARATOR = /[,;] ?(?:(?:and|or|cf\.) )?| (?:and|or|&) /y;

function readFullReference(text, start) {
  return (
    readVerseFirstReference(text, start) ??
    readChapterFirstReference(text, start) ??
    readNamedReference(text, start) ??
    readInventedBookTitle(text, start)
  );
}

function resolveRelativeLocator(locator, {passage}, isVerse) {
  return {
    start: locator.start,
    end: locator.end,
    passage:
      passage &&
      resolveLocator(
        locator,
        findBook(passage.book),
        isVerse ? passage.endChapter : null,
      ),
  };
}

/** The "28" and the "12:2" of "Romans 8:1, 28; 12:2". */
function readListItem(text, previous) {
  const separator = matchAt(LIST_SEPARATOR, text, previous.end)?.[0];
  const locator =
    separator && readLocator(text, previous.end + separator.length);
  if (
    !locator ||
    !/^\d/.test(locator.text) ||
    (locator.isQuantity && !locator.hasChapterAndVerse) ||
    isTimeOfDay(locator, getAdjacentText(text, locator)) ||
    readFullReference(text, locator.start)
  ) {
    return null;
  }
  const isVerse = previous.passage?.verse !== null && !separator.includes(';');
  return resolveRelativeLocator(locator, previous, isVerse);
}

/** "Verse 17", "chapter 4" or "(5:9)", which continue an earlier reference. */
function readFollowUp(text, start, previous) {
  const locator = previous && readLocator(text, start);
  if (!locator) {
    return null;
  }
  const adjacentText = getAdjacentText(text, locator);
  const hasKeyword = locator.hasVerseWord || locator.hasChapterWord;
  const isFollowUp = hasKeyword
    ? !locator.isQuantity &&
      !/\b(?:the|this|that|a|each|one) $/i.test(adjacentText.before)
    : locator.text.includes(':') &&
      hasCitingWords(adjacentText) &&
      !isTimeOfDay(locator, adjacentText);
  return isFollowUp
    ? resolveRelativeLocator(locator, previous, locator.hasVerseWord)
    : null;
}

/**
 * Returns `{start, end, passage}` for everything in `text` that
 * reads as a reference, in order. Whether the passage exists is not checked.
 * `topicPassage` resolves a "verse 5" that precedes every full reference.
 */
export function findReferences(text, topicPassage) {
  const {foldedText, offsets} = foldText(text);
  const references = [];
  let previous = topicPassage && {end: 0, passage: topicPassage};
  for (const {index} of foldedText.matchAll(WORD)) {
    if (previous && index < previous.end) {
      continue;
    }
    let reference =
      readFullReference(foldedText, index) ??
      readFollowUp(foldedText, index, previous);
    while (reference) {
      references.push(reference);
      previous = reference;
      reference = readListItem(foldedText, previous);
    }
  }
  return references.map((reference) => ({
    ...reference,
    start: offsets[reference.start].start,
    end: offsets[reference.end - 1].end,
  }));
}

/** Returns the passages of the checked `references` that the text store has. */
export function listExistingPassages(references) {
  return references.filter(({exists}) => exists).map(({passage}) => passage);
}
