import {formatReference} from '@threefold/rules/references.js';
import {getTextBefore, replaceSpans} from './spans.js';
import {TRANSLATION_NAME} from './vocabulary.js';

const PLACEHOLDER = 'a passage I could not verify';
const CONTEXT_LENGTH = 40;
const LIST_SEPARATOR =
  /^[*_]*(?:[,;] ?(?:(?:and|or|cf\.|see also) )?| (?:and|or|&) )[*_]*$/;
const OPENING_BRACKET = / ?[([](?:see also |see |cf\. |compare |from |in )?$/i;
const CLOSING_BRACKET = new RegExp(`^(?:,? ${TRANSLATION_NAME})?[)\\]](?!\\()`);
const LIST_ITEM_START = /(?:^|\n) *(?:[-*•]|\d+[.)]) $/;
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

function createEdit(text, group) {
  const {start, end} = getGroupSpan(text, group);
  const citations = group
    .filter(({exists}) => exists)
    .map(({passage}) => formatReference(passage));
  if (citations.length > 0) {
    return {start, end, replacement: citations.join('; ')};
  }
  const before = getTextBefore(text, start, CONTEXT_LENGTH);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  const opening = OPENING_BRACKET.exec(before);
  const closing = CLOSING_BRACKET.exec(after);
  if (opening && closing) {
    return {
      start: start - opening[0].length,
      end: end + closing[0].length,
      replacement: '',
    };
  }
  const listItemStart = LIST_ITEM_START.exec(before);
  if (listItemStart && /^(?:\n|$)/.test(after)) {
    return {start: start - listItemStart[0].length, end, replacement: ''};
  }
  const replacement = SENTENCE_START.test(before)
    ? PLACEHOLDER[0].toUpperCase() + PLACEHOLDER.slice(1)
    : PLACEHOLDER;
  return {start, end, replacement};
}

/**
 * Removes the references that do not exist: from a list, with their brackets,
 * or in favour of a placeholder where the sentence needs a noun.
 */
export function removeReferences({text, references}) {
  const edits = groupReferences(text, references)
    .filter((group) => group.some(({exists}) => !exists))
    .map((group) => createEdit(text, group));
  return replaceSpans(text, edits);
}
