import {getTextBefore} from './spans.js';
import {
  AMBIGUOUS_BOOK,
  CITING_VERB,
  CLOCK_SUFFIX,
  COMMON_WORD,
  FIRST_NAME_BOOK,
  NON_CANONICAL_BOOK,
  PERSON_VERB,
  TIME_OF_DAY_WORD,
  UNIT,
} from './vocabulary.js';

// Decides from the words around it whether "Name 3:30" is a reference.

const CONTEXT_LENGTH = 40;
const CLOCK_TIME = /^(?:[01]?\d|2[0-3])[:.][0-5][05](?:\D|$)/;
const COMMON_NAME = new RegExp(`^${COMMON_WORD}$`, 'i');
const AMBIGUOUS_NAME = new RegExp(`^(?:${AMBIGUOUS_BOOK}|[a-z]{2,3})$`);
const NON_CANONICAL_NAME = new RegExp(`^${NON_CANONICAL_BOOK}$| of `, 'i');
const EVERYDAY_NAME = new RegExp(
  `^(?:${FIRST_NAME_BOOK}|${AMBIGUOUS_BOOK})$`,
  'i',
);
const SENTENCE_START = /(?:^|[.!?:\n-] ?)$/;
const UNIT_AFTER = new RegExp(`^(?:[ -]${UNIT}\\b|[%a-z]|,\\d)`, 'i');
const CLOCK_AFTER = new RegExp(`^ ?${CLOCK_SUFFIX}\\b`, 'i');
const TIME_AFTER = new RegExp(`^ ${TIME_OF_DAY_WORD}\\b`, 'i');
const PERSON_BEFORE = new RegExp(`\\b${PERSON_VERB} $`, 'i');
const CITING_AFTER = new RegExp(`^,? (?:also |which )?${CITING_VERB}\\b`, 'i');
const CITING_BEFORE =
  /(?:[(;]|\b(?:in|read|reading|see|says|cf\.?|according to|turn to|meditate on)) ?$/i;

export function getAdjacentText(text, {start, end}) {
  return {
    before: getTextBefore(text, start, CONTEXT_LENGTH),
    after: text.slice(end, end + CONTEXT_LENGTH),
  };
}

export function isCommonWord(word) {
  return COMMON_NAME.test(word);
}

export function isTimeOfDay(locator, {after}) {
  return (
    CLOCK_AFTER.test(after) ||
    (CLOCK_TIME.test(locator.text) && TIME_AFTER.test(after))
  );
}

export function hasCitingWords({before, after}) {
  return CITING_BEFORE.test(before) || CITING_AFTER.test(after);
}

function isCount(name, locator, adjacentText) {
  // A name that opens a sentence is its subject, but "Mark" may be a verb.
  const isSubject = SENTENCE_START.test(adjacentText.before) && name !== 'Mark';
  const mayBePerson =
    EVERYDAY_NAME.test(name) && !isSubject && !hasCitingWords(adjacentText);
  return (
    locator.isQuantity && (mayBePerson || UNIT_AFTER.test(adjacentText.after))
  );
}

function isKnownBookReference({name, ordinal}, locator, adjacentText) {
  if (isCommonWord(name)) {
    // "Is 40:31" cites Isaiah; "Is 3:30 too late?" and "it is 3:16" do not.
    return (
      /^[A-Z]/.test(name) &&
      locator.text.includes(':') &&
      (!CLOCK_TIME.test(locator.text) || hasCitingWords(adjacentText))
    );
  }
  if (locator.hasChapterWord || locator.hasVerseWord) {
    return true;
  }
  if (locator.hasChapterAndVerse) {
    const namesPerson = PERSON_BEFORE.test(adjacentText.before);
    const isDecimalQuantity = locator.isQuantity && !locator.text.includes(':');
    return (
      !isDecimalQuantity && !(namesPerson && isTimeOfDay(locator, adjacentText))
    );
  }
  if (/^Psalms?$/.test(name)) {
    return !(locator.isSpelled && locator.isQuantity);
  }
  if (isCount(name, locator, adjacentText)) {
    return false;
  }
  if (locator.isSpelled) {
    return (
      ordinal !== null || (/^[A-Z]/.test(name) && hasCitingWords(adjacentText))
    );
  }
  return (
    ordinal !== null ||
    !(AMBIGUOUS_NAME.test(name) || PERSON_BEFORE.test(adjacentText.before))
  );
}

function isUnknownBookReference(bookName, locator, adjacentText) {
  const {name, ordinal, hasTitle, hasPeriod} = bookName;
  if (NON_CANONICAL_NAME.test(name) && !hasPeriod) {
    return (
      locator.hasChapterAndVerse ||
      locator.hasChapterWord ||
      !(locator.isQuantity || locator.isSpelled)
    );
  }
  if (isCommonWord(name) || isTimeOfDay(locator, adjacentText)) {
    return false;
  }
  if (!/^\p{Lu}/u.test(name)) {
    return locator.text.includes(':') && CITING_AFTER.test(adjacentText.after);
  }
  const isCited = ordinal !== null || hasTitle || hasCitingWords(adjacentText);
  const startsSentence = SENTENCE_START.test(adjacentText.before);
  if (locator.text.includes(':')) {
    const mayBeTime =
      CLOCK_TIME.test(locator.text) &&
      (hasPeriod || locator.text.includes(':0'));
    return isCited || !mayBeTime;
  }
  if (hasPeriod || locator.hasVerseWord || locator.isQuantity) {
    return false;
  }
  if (locator.hasChapterWord) {
    return isCited || !startsSentence || locator.hasChapterAndVerse;
  }
  const isYearOrPhoneNumber =
    ordinal === null &&
    (/^[ -]\d/.test(adjacentText.after) || /^0\d|\d{3}/.test(locator.text));
  return (
    isCited &&
    !isYearOrPhoneNumber &&
    (!locator.isSpelled || locator.hasChapterAndVerse)
  );
}

/** Returns whether `bookName` followed by `locator` is meant as a reference. */
export function isReference(bookName, locator, adjacentText) {
  if (CLOCK_AFTER.test(adjacentText.after)) {
    return false;
  }
  return bookName.book
    ? isKnownBookReference(bookName, locator, adjacentText)
    : isUnknownBookReference(bookName, locator, adjacentText);
}
