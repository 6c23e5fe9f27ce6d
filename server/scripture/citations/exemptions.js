import {findBook} from '@threefold/rules/books.js';
import {
  ARCHAIC,
  CITING,
  DENIAL_AFTER,
  DENIAL_BEFORE,
  DIRECT_LEAD_OUT,
  NEW_CLAUSE,
  PRONOUN_LEAD_IN,
  RETELLING,
  RETRACTION,
  SOURCE_STATEMENT,
} from './cues.js';

// Quoted words that stand near a mention of Scripture without claiming to be it.

const MAX_TERM_WORD_COUNT = 2;
const TITLE_CASE =
  /^(?:\p{Lu}\S* (?:(?:a|an|the|of|in|on|to|and|for|with) ){0,2}){2,}\p{Lu}\S*$/u;
const NAMED_AUTHOR =
  /\b(?!He |She )(?<name>\p{Lu}\p{L}+) (?:once )?(?:wrote|writes)[,:]$/u;

export function hasArchaicWording(words) {
  return ARCHAIC.test(words);
}

/** A prayer or another author's words, where the sentence names no Scripture. */
export function hasOtherAuthor({words}, {leadIn}) {
  const authorName = NAMED_AUTHOR.exec(leadIn)?.groups.name;
  return authorName ? !findBook(authorName) : /\bamen\.?$/i.test(words);
}

export function isDisclaimed(document, {words}, {leadIn, leadOut}) {
  // The member's own John: When John said "you never listen"…
  const isRetold = RETELLING.test(leadIn) && document.isMemberText(words);
  const opensClause =
    NEW_CLAUSE.test(leadIn) &&
    /^ \p{L}/u.test(leadOut) &&
    !DIRECT_LEAD_OUT.test(leadOut);
  return (
    isRetold ||
    opensClause ||
    DENIAL_BEFORE.test(leadIn) ||
    RETRACTION.test(leadOut)
  );
}

/** A term, a title, an echo of the member or plain emphasis, with no verb of quoting. */
export function isIncidental(document, {form, words}, {leadIn, leadOut}) {
  const isTerm =
    form !== 'block' &&
    words.split(' ').length <= MAX_TERM_WORD_COUNT &&
    !SOURCE_STATEMENT.test(leadIn);
  const isEcho =
    form === 'marked' && document.isMemberText(words) && !CITING.test(leadIn);
  const isEmphasis =
    form === 'emphasized' &&
    !PRONOUN_LEAD_IN.test(leadIn) &&
    !hasArchaicWording(words);
  const isTitle =
    form !== 'block' && TITLE_CASE.test(words) && !CITING.test(leadIn);
  return (
    isTerm || isTitle || isEcho || isEmphasis || DENIAL_AFTER.test(leadOut)
  );
}
