import {formatReference} from '@threefold/rules/references.js';

// The text that repairs insert. Members read it as part of the reply.

export const REFERENCE_PLACEHOLDER = 'a passage I could not verify';
export const OMITTED_PASSAGE_NOTE =
  'I had a passage in mind, but could not verify it.';
export const OMITTED_QUOTATION_NOTE =
  'I had a quotation in mind, but could not verify it.';

const referenceListFormat = new Intl.ListFormat('en-GB');

/** Prose names one psalm in the singular: "Psalm 23:1", but "Psalms 1-2". */
export function formatProseReference(passage) {
  const reference = formatReference(passage);
  return passage.chapter === passage.endChapter
    ? reference.replace('Psalms', 'Psalm')
    : reference;
}

export function formatReferenceList(passages) {
  return referenceListFormat.format(
    new Set(passages.map(formatProseReference)),
  );
}

export function formatReadingSuggestion(passages) {
  return `You can read ${formatReferenceList(passages)} for yourself.`;
}

export function formatStoredQuotation({text, passage, translationId}) {
  // A verse may start or end in the middle of a speech or a sentence.
  const words = text.replace(/[“”]/g, '').replace(/[\s.,;:—]+$/, '');
  return `“${capitalizeText(words)}” (${formatProseReference(passage)}, ${translationId}).`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
