import {attributeQuotations} from './attribution.js';
import {hasArchaicWording} from './exemptions.js';
import {findQuotations} from './findQuotations.js';
import {findReferences, listExistingPassages} from './findReferences.js';
import {REFERENCE_MASK, indexSpans, maskSpans} from './spans.js';
import {splitComparableWords} from './wordMatching.js';

const OPENING_WORD_COUNT = 4;

/** "John 3:16: words" quotes the verse, unless the words read as a summary. */
async function isSummary({form, words}, passages, lookup) {
  if (form !== 'labelled' || hasArchaicWording(words)) {
    return false;
  }
  const opening = words.split(' ').slice(0, OPENING_WORD_COUNT).join(' ');
  return !(await lookup.isQuotedFrom(passages, opening));
}

/** Returns `{status}`, with a `correction` where the cited verses can replace the words. */
async function verifyQuotation(quotation, lookup) {
  const {attribution, words} = quotation;
  if (attribution === null) {
    return {status: 'not-scripture'};
  }
  const passages = listExistingPassages(attribution);
  if (attribution.length > 0 && passages.length === 0) {
    return {status: 'unverified'};
  }
  if (await isSummary(quotation, passages, lookup)) {
    return {status: 'not-scripture'};
  }
  if (await lookup.isQuotedFrom(passages, words)) {
    return {status: 'verified'};
  }
  return {
    status: 'unverified',
    correction:
      passages.length === 1 ? lookup.findCorrection(passages[0], words) : null,
  };
}

/** Finds and checks every reference and quotation of `text`. */
export async function analyzeText(text, {lookup, memberWords, topicPassage}) {
  const references = findReferences(text, topicPassage).map((reference) => ({
    ...reference,
    exists: reference.passage !== null && lookup.hasPassage(reference.passage),
  }));
  const found = findQuotations(maskSpans(text, references, REFERENCE_MASK));
  const document = {
    text,
    references,
    maskedText: found.maskedText,
    listReferences: indexSpans(references),
    isMemberText: (words) =>
      memberWords.includes(splitComparableWords(words).join(' ')),
  };
  const quotations = [];
  for (const quotation of attributeQuotations(document, found.quotations)) {
    quotations.push({
      ...quotation,
      ...(await verifyQuotation(quotation, lookup)),
    });
  }
  return {...document, quotations};
}
