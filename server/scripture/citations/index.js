import {formatReference} from '@threefold/rules/references.js';
import {analyzeText} from './analyzeText.js';
import {sanitizeText} from './normalization.js';
import {removeQuotations} from './removeQuotations.js';
import {removeReferences} from './removeReferences.js';
import {createTextLookup} from './textLookup.js';
import {splitComparableWords} from './wordMatching.js';

// A removal can join two harmless pieces into a new claim, so the repaired text
// is checked again. Text that still fails after this many passes is discarded.
const MAX_PASS_COUNT = 6;

function listCitations(references) {
  return [...new Set(references.map(({passage}) => formatReference(passage)))];
}

function describeCheckedText({text, references, quotations}, problems) {
  return {
    text,
    citations: listCitations(references),
    quotations: quotations
      .filter(({status}) => status === 'verified')
      .map(({start, end, words, attribution}) => ({
        start,
        end,
        text: words,
        citations: listCitations(attribution),
      })),
    unverified: problems.length > 0,
    problems,
  };
}

/** Removes the empty list items, commas and blank space that a removal leaves. */
function normalizeRepairedText(text) {
  return text
    .replace(/^(?:[-*•]|\d+[.)]) (?:\n|$)/gm, '')
    .replace(/,(["”])\./g, '.$1')
    .replace(/(?<! ) +$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/**
 * Returns `checkCitations(text, {memberTexts, topicPassage})`. It resolves to
 * `{text, citations, quotations, unverified, problems}`, where `text` holds no
 * reference or quotation of Scripture that `store` lacks, and may be empty.
 */
export function createCitationChecker(store) {
  return async function checkCitations(
    uncheckedText,
    {memberTexts = [], topicPassage = null} = {},
  ) {
    const options = {
      lookup: createTextLookup(await store.loadAllTranslations()),
      memberWords: memberTexts
        .map((text) => splitComparableWords(text).join(' '))
        .join('\n'),
      topicPassage,
    };
    const problemsByText = new Map();
    const addProblem = (kind, text) => problemsByText.set(text, {kind, text});
    let text = sanitizeText(uncheckedText);

    for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
      const document = await analyzeText(text, options);
      const missingReferences = document.references.filter(
        ({exists}) => !exists,
      );
      const misquotations = document.quotations.filter(
        ({status}) => status === 'unverified',
      );
      if (missingReferences.length === 0 && misquotations.length === 0) {
        return describeCheckedText(document, [...problemsByText.values()]);
      }
      for (const {start, end} of missingReferences) {
        addProblem('reference', text.slice(start, end));
      }
      for (const {words} of misquotations) {
        addProblem('quotation', words);
      }
      const repairedText =
        misquotations.length > 0
          ? removeQuotations(document, misquotations)
          : removeReferences(document);
      text = normalizeRepairedText(repairedText);
    }
    return describeCheckedText({text: '', references: [], quotations: []}, [
      ...problemsByText.values(),
    ]);
  };
}
