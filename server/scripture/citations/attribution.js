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
  REFERENCE_LISTS,
  RETELLING,
  SCRIPTURE_CUES,
} from './cues.js';
import {
  findPreviousSentence,
  findSentenceEnd,
  findSentenceStart,
} from './sentences.js';
import {QUOTATION_MASK, matchAt} from './spans.js';

// An attribution is the list of references at which a quotation must be found.
// It is empty for Scripture in general, and null for anybody else's words.

const MAX_TERM_WORD_COUNT = 2;

export function hasArchaicWording(words) {
  return ARCHAIC.test(words);
}

function findLastMatchEnd(text, pattern) {
  const match = [...text.matchAll(pattern)].at(-1);
  return match ? match.index + match[0].length : -1;
}

function stripMarkup(text) {
  return text
    .replace(/^\s*(?:[-*•]|\d+[.)]) /, '')
    .replace(/[*_]/g, '')
    .trim();
}

/** Returns the last run of references in `span`: "A, B and C". */
function listLastReferences({maskedText, listReferences}, {start, end}) {
  const match = [...maskedText.slice(start, end).matchAll(REFERENCE_LISTS)].at(
    -1,
  );
  return match ? listReferences(start + match.index, end) : [];
}

function describeContext({maskedText}, quotation, previous) {
  const sentenceStart = findSentenceStart(maskedText, quotation.start);
  const sentenceEnd = findSentenceEnd(maskedText, quotation.end);
  const leadInStart = Math.max(sentenceStart, previous?.end ?? 0);
  return {
    sentenceStart,
    sentenceEnd,
    leadInStart,
    leadIn: stripMarkup(maskedText.slice(leadInStart, quotation.start)),
    leadOut: maskedText
      .slice(quotation.end, sentenceEnd)
      .split(QUOTATION_MASK)[0],
  };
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

function attributeQuotation(document, quotation, previous) {
  const {start, end, form, words} = quotation;
  const ownReferences = document.listReferences(start, end);
  const context = describeContext(document, quotation, previous);
  const {leadIn, leadInStart, leadOut} = context;
  const scriptureCueEnd = findLastMatchEnd(leadIn, SCRIPTURE_CUES);
  const isPersonal =
    findLastMatchEnd(leadIn, PERSONAL_CUES) >= Math.max(scriptureCueEnd, 0);
  // Suggested words may mention a passage: Try "Can we read Psalm 23?"
  if (ownReferences.length > 0 && (quotation.hasCitation || !isPersonal)) {
    return ownReferences;
  }
  // The member's own John: When John said "you never listen"…
  const isRetold = RETELLING.test(leadIn) && document.isMemberText(words);
  const opensClause =
    NEW_CLAUSE.test(leadIn) &&
    /^ \p{L}/u.test(leadOut) &&
    !DIRECT_LEAD_OUT.test(leadOut);
  if (isPersonal || isRetold || opensClause || DENIAL_BEFORE.test(leadIn)) {
    return null;
  }
  const isDirect =
    (scriptureCueEnd >= 0 && DIRECT_LEAD_IN.test(leadIn)) ||
    DIRECT_LEAD_OUT.test(leadOut);
  if (!isDirect) {
    const isTerm =
      form !== 'block' && words.split(' ').length <= MAX_TERM_WORD_COUNT;
    const isEcho =
      form === 'marked' && document.isMemberText(words) && !CITING.test(leadIn);
    const isEmphasis =
      form === 'emphasized' &&
      !PRONOUN_LEAD_IN.test(leadIn) &&
      !hasArchaicWording(words);
    if (isTerm || isEcho || isEmphasis || DENIAL_AFTER.test(leadOut)) {
      return null;
    }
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
  const [leadOutClause] = leadOut.split(/;|\b(?:but|and|yet|while|so)\b/);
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
