import {
  CONNECTOR,
  DIRECT_LEAD_IN,
  DIRECT_LEAD_OUT,
  LEAD_OUT_BOUNDARY,
  PERSONAL_CUES,
  PRONOUN_LEAD_IN,
  SAME_PASSAGE_LEAD_IN,
  SCRIPTURE_CUES,
  SOURCE_STATEMENT,
  SUGGESTED_VERSE,
} from './cues.js';
import {
  hasArchaicWording,
  hasOtherAuthor,
  isDisclaimed,
  isIncidental,
} from './exemptions.js';
import {
  describeContext,
  findFollowingSource,
  findLastMatchEnd,
  listAdjacentReferences,
  listLastReferences,
} from './quotationContext.js';
import {findPreviousSentence} from './sentences.js';

// An attribution is the list of references at which a quotation must be found.
// It is empty for Scripture in general, and null for anybody else's words.

/** Attributes a quotation whose own sentence names no source. */
function attributeFromAdjacentSentences(
  document,
  quotation,
  context,
  previous,
) {
  const {maskedText} = document;
  const {sentenceStart, leadIn} = context;
  const followingReferences = findFollowingSource(document, context);
  if (followingReferences) {
    return followingReferences;
  }
  if (hasOtherAuthor(quotation, context)) {
    return null;
  }
  const isBare = CONNECTOR.test(leadIn) && quotation.form !== 'emphasized';
  if (isBare || PRONOUN_LEAD_IN.test(leadIn)) {
    const span = findPreviousSentence(maskedText, sentenceStart);
    const sentence = maskedText.slice(span.start, span.end);
    const continuesPrevious = previous && previous.end > span.start;
    const personalCueEnd = /^it /i.test(leadIn)
      ? -1
      : findLastMatchEnd(sentence, PERSONAL_CUES);
    const isStandalone = !/\p{L}/u.test(context.leadOut);
    if (
      continuesPrevious &&
      previous.attribution &&
      (isStandalone || !isBare || previous.end > sentenceStart)
    ) {
      return [];
    }
    if (
      (isStandalone || !isBare) &&
      findLastMatchEnd(sentence, SCRIPTURE_CUES) > personalCueEnd
    ) {
      const namesSamePassage =
        leadIn === '' || SAME_PASSAGE_LEAD_IN.test(leadIn);
      return namesSamePassage ? listLastReferences(document, span) : [];
    }
  }
  const isUnexplainedBlock =
    quotation.form === 'block' && !document.isMemberText(quotation.words);
  return isUnexplainedBlock || hasArchaicWording(quotation.words) ? [] : null;
}

function attributeQuotation(document, quotation, previous) {
  const {start, end, form} = quotation;
  const ownReferences = document.listReferences(start, end);
  const context = describeContext(document, quotation, previous);
  const {leadIn, leadInStart, leadOut} = context;
  const scriptureCueEnd = findLastMatchEnd(leadIn, SCRIPTURE_CUES);
  const isPersonal =
    findLastMatchEnd(leadIn, PERSONAL_CUES) >= Math.max(scriptureCueEnd, 0) &&
    !SOURCE_STATEMENT.test(leadIn) &&
    !SUGGESTED_VERSE.test(leadIn);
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
    if (leadInReferences.length > 0) {
      return leadInReferences;
    }
    return DIRECT_LEAD_OUT.test(leadOut)
      ? leadOutReferences
      : listAdjacentReferences(document, context);
  }
  const [leadOutClause] = leadOut.split(LEAD_OUT_BOUNDARY);
  if (isDirect || findLastMatchEnd(leadOutClause, SCRIPTURE_CUES) >= 0) {
    return leadOutReferences;
  }
  return form === 'saying'
    ? null
    : attributeFromAdjacentSentences(document, quotation, context, previous);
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
