import {
  QUOTATION_MASK,
  REFERENCE_MASK,
  listMatches,
  maskSpans,
  matchAt,
  sortSpans,
} from './spans.js';
import {
  ADAPTATION_CUE,
  ARCHAIC_WORD,
  CITING_VERB,
  MISATTRIBUTED_SAYING,
  PARAPHRASING_VERB,
  SAYING_VERB,
  SCRIPTURE_SOURCE,
  SCRIPTURE_SPEAKER,
  TRANSLATION_NAME,
} from './vocabulary.js';

const REFERENCE = `${REFERENCE_MASK}{1,99}(?!${REFERENCE_MASK})`;
const CITATION = `[*_]{0,3}${REFERENCE}(?:[,;] ?${REFERENCE}){0,9}[*_]{0,3}(?:,? \\(?${TRANSLATION_NAME}\\)?)?`;
const SOURCE = `(?:${REFERENCE_MASK}[*_)]{0,3}(?: \\(${TRANSLATION_NAME}\\))?|\\b${SCRIPTURE_SOURCE})(?: also| itself| \\w{2,12}ly)?`;
const SPEAKER = `\\b${SCRIPTURE_SPEAKER}(?: also| himself| once| \\w{2,12}ly)?`;
const VERB_COMPLEMENT = `(?: us| you| this| it)?(?: (?:this|that) way| like this| \\w{2,12}ly)?(?: in ${REFERENCE})?`;
const PLAIN_CHARACTER = `[^.!?\\n(${REFERENCE_MASK}${QUOTATION_MASK}]`;
// Runs to the end of a sentence that holds no marked quotation.
const UNMARKED_WORDS = `(?<words>\\p{L}${PLAIN_CHARACTER}{5,600}?(?:[.!?]+|(?= ?[(—–-] ?${REFERENCE_MASK}| ?$)))`;
// A verse that holds speech brings its own marks, often only one of a pair.
const NESTED_MARKS = `“[^“”\\n]{0,600}”(?=[^\\n${REFERENCE_MASK}]{0,600}”)|[”"](?=[^“\\n${REFERENCE_MASK}]{0,600}”)`;

function createPattern(source) {
  return new RegExp(source, 'gimu');
}

// In order of precedence: a later pattern cannot match inside an earlier match.
const QUOTATION_FORMS = [
  {form: 'block', pattern: /^ {0,3}(?<words>>.*(?:\n {0,3}>.*)*)/gm},
  {
    form: 'marked',
    pattern: createPattern(
      `[*_]{0,3}(?:[“„«「❝＂]|(?<!\\d)")(?<words>(?<=")[^"\\n]{1,1500}(?<! )(?=")|(?:${NESTED_MARKS}|[^”"»」❞＂\\n]|\\n(?!\\n))+)(?:[”"»」❞＂][*_]{0,3})?`,
    ),
  },
  {
    form: 'marked',
    // An apostrophe after "s" closes the quotation only if no later mark does.
    pattern:
      /(?<![\p{L}\d.,!?])['‘](?<words>\p{L}(?:[^'‘’\n]|(?<=\p{L})['’](?=\p{L})|(?<=s)['’](?= \p{L})){1,900})['’](?!\p{L})/gu,
  },
  {
    // A short bold label that opens a line and precedes its reference.
    form: 'labelled',
    pattern: createPattern(
      `(?<=^(?:[-*•] |\\d+[.)] )?)\\*\\*(?<words>[\\p{L}'’]+(?: [\\p{L}'’]+){2,4}\\.?)\\*\\*(?= \\(${REFERENCE_MASK})`,
    ),
  },
  {
    form: 'emphasized',
    pattern: createPattern(
      `(?<![\\p{L}\\d*_${REFERENCE_MASK}])(?<marker>\\*{1,3}|_{1,3}|\`)(?<words>\\p{L}[^*_\`\\n${REFERENCE_MASK}${QUOTATION_MASK}]{1,900})(?<![ :])\\k<marker>`,
    ),
  },
  {
    form: 'unmarked',
    pattern: createPattern(
      `(?<=[:,—][*_]{0,3}\\s{0,3})(?<=(?:(?:(?:${SOURCE}|${SPEAKER}) ${SAYING_VERB}|${SOURCE} (?!${PARAPHRASING_VERB})${CITING_VERB}|it is written|it says(?= in))${VERB_COMPLEMENT}(?::| ?—)|(?:(?<!(?:,|\\bas) ${REFERENCE_MASK}{0,99}|, the )${SOURCE} ${SAYING_VERB}|(?<!, )\\b(?:jesus|christ) ${SAYING_VERB}|it is written)${VERB_COMPLEMENT},)[*_]{0,3}\\s{0,3})(?!(?:and|but|so|then|though|however|in effect|in essence|which|not)\\b)${UNMARKED_WORDS}`,
    ),
  },
  {
    // An epigraph: a line signed with a dash and a reference.
    form: 'unmarked',
    pattern: createPattern(
      `^(?<words>\\p{L}[^\\n${REFERENCE_MASK}${QUOTATION_MASK}]{5,900}?)(?=(?:(?<=[.!]) ?|\\n)[—–~] ?${CITATION}\\.?$)`,
    ),
  },
  {
    // Archaic wording that is followed by a reference.
    form: 'unmarked',
    pattern: createPattern(
      `(?<=^|[.!?:] )(?=[^.!?:\\n(]{0,300}\\b${ARCHAIC_WORD}\\b)(?<words>\\p{L}(?:(?!:)${PLAIN_CHARACTER}){5,600}?[.!?]?)(?= ?\\(${REFERENCE_MASK})`,
    ),
  },
  {
    // Archaic wording that continues a quotation.
    form: 'unmarked',
    pattern: createPattern(
      `(?<=${QUOTATION_MASK}\\. )(?=${PLAIN_CHARACTER}{0,300}\\b(?:thee|thou|thy|thine|ye|shalt|unto)\\b)${UNMARKED_WORDS}`,
    ),
  },
  {
    // "John 3:16: words", where the words may be the verse or a summary of it.
    form: 'labelled',
    pattern: createPattern(
      `(?<=${REFERENCE_MASK}[*_]{0,3}(?::| ?[—–]| -)[*_]{0,3}\\s{0,3})${UNMARKED_WORDS}`,
    ),
  },
  {
    form: 'saying',
    pattern: createPattern(`\\b(?<words>${MISATTRIBUTED_SAYING})`),
  },
];

const TRAILING_CITATION = new RegExp(
  `[,.]?\\s{0,2}[*_]{0,3}[(\\[](?!see|cf|compare|${ADAPTATION_CUE})[^()\\n${REFERENCE_MASK}]{0,30}${REFERENCE_MASK}[^()\\]\\n]{0,200}[)\\]][*_]{0,3}` +
    `|[,.]?(?: ?-{1,2}|\\s{0,2}[—–―~]) ?(?:\\w+, )?${CITATION}(?! ?[\\w:])` +
    `|,?[ \\n]${CITATION}(?=\\.| *$)`,
  'imy',
);
const NON_QUOTED_TEXT = new RegExp(
  `^[ >]*>|[(\\[—–―~-]? ?${CITATION}[)\\]:]?(?: says[,:]?)?|\\(${TRANSLATION_NAME}\\)|[*_]`,
  'gm',
);

function createQuotation(form, match) {
  const matchEnd = match.index + match[0].length;
  const citation = matchAt(TRAILING_CITATION, match.input, matchEnd)?.[0] ?? '';
  const words = match.groups.words
    .replace(NON_QUOTED_TEXT, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^["“](.*)["”][ .]*$/, '$1');
  return {
    form,
    words,
    start: match.index,
    end: matchEnd + citation.length,
    hasCitation:
      citation !== '' ||
      (form === 'block' && match[0].includes(REFERENCE_MASK)),
    endsSentence: /[.!?]['’”]?$/.test(words),
  };
}

/**
 * Finds the spans that may quote Scripture in a text whose references are
 * masked. A span includes the citation that trails it. Returns them in order,
 * with the text in which they are masked too.
 */
export function findQuotations(textWithMaskedReferences) {
  let maskedText = textWithMaskedReferences;
  const quotations = [];
  for (const {form, pattern} of QUOTATION_FORMS) {
    const found = [];
    for (const match of listMatches(pattern, maskedText)) {
      const quotation = createQuotation(form, match);
      const overlapsPrevious = quotation.start < (found.at(-1)?.end ?? 0);
      const minWordCount = form === 'emphasized' ? 3 : 1;
      const wordCount = quotation.words.match(/\p{L}+/gu)?.length ?? 0;
      if (wordCount >= minWordCount && !overlapsPrevious) {
        found.push(quotation);
      }
    }
    quotations.push(...found);
    maskedText = maskSpans(maskedText, found, QUOTATION_MASK);
  }
  return {quotations: sortSpans(quotations), maskedText};
}
