import {
  ARCHAIC,
  CITING,
  CONNECTOR,
  DENIAL_AFTER,
  DENIAL_BEFORE,
  DIRECT_LEAD_IN,
  DIRECT_LEAD_OUT,
  FOLLOWING_SOURCE,
  NEW_CLAUSE,
  PERSONAL_CUES,
  PRONOUN_LEAD_IN,
  RETELLING,
  SCRIPTURE_CUES,
  SOURCE_STATEMENT,
} from './cues.js';
import {
  describeContext,
  findLastMatchEnd,
  listLastReferences,
} from './quotationContext.js';
import {findPreviousSentence} from './sentences.js';
import {matchAt} from './spans.js';

// An attribution is the list of references at which a quotation must be found.
// It is empty for Scripture in general, and null for anybody else's words.

const MAX_TERM_WORD_COUNT = 2;

export function hasArchaicWording(words) {
  return ARCHAIC.test(words);
}

/** Attributes a quotation whose own sentence names no source. */
function attributeFromNeighbours(document, quotation, context, previous) {
  const {maskedText, listReferences} = document;
  const {sentenceStart, sentenceEnd, leadIn} = context;
  const followingSource = matchAt(FOLLOWING_SOURCE, maskedText, sentenceEnd);
  if (followingSource) {
    return listReferences(sentenceEnd, sentenceEnd + followingSource[0].length);
  }
  const isBare = CONNECTOR.test(leadIn) && quotation.form !== 'emphasized';
  if (isBare || PRONOUN_LEAD_IN.test(leadIn)) {
    const span = findPreviousSentence(maskedText, sentenceStart);
    const sentence = maskedText.slice(span.start, span.end);
    const continuesPrevious = previous && previous.end > span.start;
    const personalCueEnd = /^it /i.test(leadIn)
      ? -1
      : findLastMatchEnd(sentence, PERSONAL_CUES);
    const standsAlone = !/\p{L}/u.test(context.leadOut);
    if (
      continuesPrevious &&
      previous.attribution &&
      (standsAlone || !isBare || previous.end > sentenceStart)
    ) {
      return [];
    }
    if (
      (standsAlone || !isBare) &&
      findLastMatchEnd(sentence, SCRIPTURE_CUES) > personalCueEnd
    ) {
      const namesSamePassage =
        leadIn === '' || /^it (?:says|reads)/i.test(leadIn);
      return namesSamePassage ? listLastReferences(document, span) : [];
    }
  }
  return quotation.form === 'block' || hasArchaicWording(quotation.words)
    ? []
    : null;
}

function isDisclaimed(document, {words}, {leadIn, leadOut}) {
  // The member's own John: When John said "you never listen"…
  const isRetold = RETELLING.test(leadIn) && document.isMemberText(words);
  const opensClause =
    NEW_CLAUSE.test(leadIn) &&
    /^ \p{L}/u.test(leadOut) &&
    !DIRECT_LEAD_OUT.test(leadOut);
  return isRetold || opensClause || DENIAL_BEFORE.test(leadIn);
}

/** A term, an echo of the member or plain emphasis, with no verb of quoting. */
function isIncidental(document, {form, words}, {leadIn, leadOut}) {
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
  return isTerm || isEcho || isEmphasis || DENIAL_AFTER.test(leadOut);
}

function attributeQuotation(document, quotation, previous) {
  const {start, end, form} = quotation;
  const ownReferences = document.listReferences(start, end);
  const context = describeContext(document, quotation, previous);
  const {leadIn, leadInStart, leadOut} = context;
  const scriptureCueEnd = findLastMatchEnd(leadIn, SCRIPTURE_CUES);
  const isPersonal =
    findLastMatchEnd(leadIn, PERSONAL_CUES) >= Math.max(scriptureCueEnd, 0) &&
    !SOURCE_STATEMENT.test(leadIn);
  // Suggested words may mention a passage: Try "Can we read Psalm 23?"
  if (ownReferences.length > 0 && (quotation.hasCitation || !isPersonal)) {
    return ownReferences;
  }
  const isDirect =
    (scriptureCueEnd >= 0 && DIRECT_LEAD_IN.test(leadIn)) ||
    (DIRECT_LEAD_OUT.test(leadOut) && !/\bthe$/i.test(leadIn));
  if (
    isPersonal ||
    isDisclaimed(document, quotation, context) ||
    (!isDirect && isIncidental(document, quotation, context))
  ) {
    return null;
  }
  const leadOutReferences = document.listReferences(end, end + leadOut.length);
  if (scriptureCueEnd >= 0) {
    const leadInReferences = listLastReferences(document, {
      start: leadInStart,
      end: start,
    });
    return leadInReferences.length === 0 && DIRECT_LEAD_OUT.test(leadOut)
      ? leadOutReferences
      : leadInReferences;
  }
  const [leadOutClause] = leadOut.split(
    /;|\w \(see |\b(?:but|and|yet|while|so)\b/,
  );
  if (isDirect || findLastMatchEnd(leadOutClause, SCRIPTURE_CUES) >= 0) {
    return leadOutReferences;
  }
  return form === 'saying'
    ? null
    : attributeFromNeighbours(document, quotation, context, previous);
}

/**
 * Returns `quotations`, each with its `attribution`. `document` is
 * `{maskedText, listReferences(start, end), isMemberText(words)}`.
 */
export function attributeQuotations(document, quotations) {
  const attributed = [];
  for (const quotation of quotations) {
    const previous = attributed.at(-1);
    const attribution = attributeQuotation(document, quotation, previous);
    // In `"A" and "B" (John 3:16)` the citation covers both.
    if (
      quotation.hasCitation &&
      previous?.attribution === null &&
      /^,? (?:and )?$/.test(
        document.maskedText.slice(previous.end, quotation.start),
      ) &&
      !previous.endsSentence
    ) {
      previous.attribution = attribution;
    }
    attributed.push({...quotation, attribution});
  }
  return attributed;
}
