import {listExistingPassages} from './findReferences.js';
import {
  OMITTED_PASSAGE_NOTE,
  REFERENCE_PLACEHOLDER,
  capitalizeText,
  formatProseReference,
  formatReferenceList,
} from './repairWording.js';
import {findSentenceEnd} from './sentences.js';
import {ANY_MASK, getTextBefore, replaceSpans} from './spans.js';
import {CITING_VERB, TRANSLATION_NAME} from './vocabulary.js';

const CONTEXT_LENGTH = 40;
const LIST_SEPARATOR =
  /^[*_]*(?:[,;] ?(?:(?:and|or|cf\.|see also) )?| (?:and|or|&) )[*_]*$/;
const OPENING_BRACKET = / ?[([](?:see also |see |cf\. |compare |from |in )?$/i;
const CLOSING_BRACKET = new RegExp(`^(?:,? ${TRANSLATION_NAME})?[)\\]](?!\\()`);
const LINE_MARKER = /(?:^|\n) *(?:[-*•]|\d+[.)]|#+) $/;
const LINE_END = /^(?=\n|$)/;
const PAIR_OPENING = /\b(?:both|between|compare) $/i;
const OPENING_PHRASE_START = /\b(?:As|In|According to) $/;
const OPENING_PHRASE_END = new RegExp(
  `^(?: ${CITING_VERB}(?: us| you)?)?, (?!(?:it|which|where|and)\\b)(?=\\w)`,
);
const READING_ADVICE_START =
  /\b(?:Read|Reread|Try reading|Look at|Look up|Turn to|Meditate on) $/;
const SENTENCE_START = /(?:[.!?]["”]? |(?:^|\n) *(?:[-*•] |#+ )?)$/;

/** Groups references that form one list: "A, B and C". */
function groupReferences(text, references) {
  const groups = [];
  for (const reference of references) {
    const previous = groups.at(-1)?.at(-1);
    if (
      previous &&
      LIST_SEPARATOR.test(text.slice(previous.end, reference.start))
    ) {
      groups.at(-1).push(reference);
    } else {
      groups.push([reference]);
    }
  }
  return groups;
}

/** Returns the span of `group` with the emphasis markers around it. */
function getGroupSpan(text, group) {
  const {start} = group[0];
  const {end} = group.at(-1);
  const [opening] = /[*_`]*$/.exec(getTextBefore(text, start, 3));
  const [closing] = /^[*_`]*/.exec(text.slice(end, end + 3));
  const isBalanced =
    opening === closing || /[*_`]/.test(text.slice(start, end));
  return isBalanced
    ? {start: start - opening.length, end: end + closing.length}
    : {start, end};
}

/** "A, B and C" without the missing B. */
function shortenList({start, end, before, after, passages}) {
  if (passages.length === 0) {
    return null;
  }
  if (OPENING_BRACKET.test(before)) {
    const replacement = passages.map(formatProseReference).join('; ');
    return {start, end, replacement};
  }
  // "Both A and B teach" must stay plural.
  const needsPair =
    passages.length === 1 &&
    (PAIR_OPENING.test(before) ||
      (SENTENCE_START.test(before) && /^ [a-z]/.test(after)));
  const list = formatReferenceList(passages);
  const replacement = needsPair ? `${list} and ${REFERENCE_PLACEHOLDER}` : list;
  return {start, end, replacement};
}

/** Returns the edit that deletes the span with what both patterns match around it. */
function removeEnclosed(
  {start, end, before, after},
  openingPattern,
  closingPattern,
) {
  const opening = openingPattern.exec(before);
  const closing = closingPattern.exec(after);
  if (!opening || !closing) {
    return null;
  }
  return {
    start: start - opening[0].length,
    end: end + closing[0].length,
    replacement: '',
  };
}

/** "As A reminds us, God hears" becomes "God hears". */
function removeOpeningPhrase(text, group) {
  const edit = removeEnclosed(group, OPENING_PHRASE_START, OPENING_PHRASE_END);
  return (
    edit && {
      start: edit.start,
      end: edit.end + 1,
      replacement: capitalizeText(text[edit.end]),
    }
  );
}

/** "Read A tonight" cannot be followed, so the whole sentence is replaced. */
function replaceReadingAdvice(maskedText, {start, end, before}) {
  const opening = READING_ADVICE_START.exec(before);
  const sentenceEnd = findSentenceEnd(maskedText, end);
  if (!opening || ANY_MASK.test(maskedText.slice(end, sentenceEnd))) {
    return null;
  }
  return {
    start: start - opening[0].length,
    end: sentenceEnd,
    replacement: OMITTED_PASSAGE_NOTE,
  };
}

function insertPlaceholder({start, end, before}) {
  const replacement = SENTENCE_START.test(before)
    ? capitalizeText(REFERENCE_PLACEHOLDER)
    : REFERENCE_PLACEHOLDER;
  return {start, end, replacement};
}

function createEdit({text, maskedText}, references) {
  const {start, end} = getGroupSpan(text, references);
  const group = {
    start,
    end,
    before: getTextBefore(text, start, CONTEXT_LENGTH),
    after: text.slice(end, end + CONTEXT_LENGTH),
    passages: listExistingPassages(references),
  };
  return (
    shortenList(group) ??
    removeEnclosed(group, OPENING_BRACKET, CLOSING_BRACKET) ??
    removeEnclosed(group, LINE_MARKER, LINE_END) ??
    removeOpeningPhrase(text, group) ??
    replaceReadingAdvice(maskedText, group) ??
    insertPlaceholder(group)
  );
}

/** Removes the references that do not exist, and keeps each sentence grammatical. */
export function removeReferences(document) {
  const edits = groupReferences(document.text, document.references)
    .filter((group) => group.some(({exists}) => !exists))
    .map((group) => createEdit(document, group));
  return replaceSpans(document.text, edits);
}
