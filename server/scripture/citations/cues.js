import {REFERENCE_MASK} from './spans.js';
import {
  ADAPTATION_CUE,
  ARCHAIC_WORD,
  CITING_VERB,
  DENIAL,
  PERSONAL_SPEECH_CUE,
  SAYING_VERB,
  SCRIPTURE_SOURCE,
  SCRIPTURE_SPEAKER,
} from './vocabulary.js';

// Patterns for the masked text before (lead-in) and after (lead-out) a quotation.

const REFERENCE_LIST = `${REFERENCE_MASK}(?:${REFERENCE_MASK}|(?:[,;] ?|,? (?:and|or) )${REFERENCE_MASK})*`;
const SPEAKER_CUE = `${SCRIPTURE_SPEAKER}(?:,? [\\w’']+){0,3}?,? ${CITING_VERB}|${SCRIPTURE_SPEAKER}['’]s? (?:own )?(?:words?|promise|command|answer|advice|counsel|invitation|prayer|teaching|reply)|(?:words? of|according to|(?:line|words|promise|saying) in) (?:the )?${SCRIPTURE_SPEAKER}|${SCRIPTURE_SPEAKER}(?: \\w+ly| once| also)? \\w+(?:ed|s)(?=[,:]$)|biblical \\w+`;
const SCRIPTURE_CUE = `${REFERENCE_MASK}+|\\b(?:${SCRIPTURE_SOURCE}|${SPEAKER_CUE})\\b`;
// "Ask yourself as you read John 3" names an occasion, and not a source.
const READING_OCCASION = `,? (?:as|after|before|while|when) (?:you )?(?:\\w+ ){1,2}${REFERENCE_MASK}+(?=[,:]$)`;

export const SCRIPTURE_CUES = new RegExp(SCRIPTURE_CUE, 'gi');
export const PERSONAL_CUES = new RegExp(
  `\\b${PERSONAL_SPEECH_CUE}\\b(?:${READING_OCCASION})?|${ADAPTATION_CUE} ${REFERENCE_MASK}+[,:]|\\b(?:hear|misread|take|treat) ${REFERENCE_MASK}+ as$`,
  'gi',
);
export const REFERENCE_LISTS = new RegExp(REFERENCE_LIST, 'g');
export const DENIAL_BEFORE = new RegExp(
  `${DENIAL}(?: (?!but|and)\\w+){0,5}[,:]?$`,
  'i',
);
export const DENIAL_AFTER = new RegExp(
  `^,?(?: [\\w’']+,?){0,6}? ?\\w*${DENIAL}`,
  'i',
);
export const RETRACTION =
  /\bbut it(?:['’]s| is| does)(?:n['’]t| not)(?: there)?(?:[.!;]|$)/;
export const DIRECT_LEAD_IN = new RegExp(
  `(?:\\b${CITING_VERB}(?: us| you)?,?|written,?|${REFERENCE_MASK} ?[,(—–-]?|:)$`,
  'i',
);
export const DIRECT_LEAD_OUT = new RegExp(
  `^[ ,(—–-]*(?:(?:as|so|in|from|the|is|comes|${CITING_VERB}) ){0,3}(?:${SCRIPTURE_CUE}|${SCRIPTURE_SPEAKER}\\b)`,
  'i',
);
export const CONNECTOR = new RegExp(
  `^[\\s,;.]*(?:and|or|but|then|and then|and also|and again)?(?: ?${CITING_VERB})?[\\s,:]*$`,
  'i',
);
export const PRONOUN_LEAD_IN = new RegExp(
  `\\b(?:it|he|there|she|they)(?:(?: \\w+){0,2}| .{1,80} (?:then|and)) (?:${CITING_VERB}|goes on|begins|ends|opens|closes)\\b`,
  'i',
);
export const FOLLOWING_SOURCE = new RegExp(
  `\\s+(?:(?:that|this|those words|these words|it|so)(?:['’]s| is| are| comes?| says)(?: from| in| found in| what| how)?|you(?:['’]ll| will| can) find (?:it|that|this) in) (?:the )?(?:${SCRIPTURE_CUE})`,
  'iy',
);
export const RETELLING =
  /\b(?:when|if|after) (?!jesus|god|christ|scripture)\w+ (?:says|said),?$|^(?:he|she|they) said,?$/i;
export const SOURCE_STATEMENT = new RegExp(
  `(?:${REFERENCE_MASK}|\\b${SCRIPTURE_SOURCE}) ${SAYING_VERB}\\b(?:(?!;|, (?:so|but|and|which) |\\b(?:might|could|may|can|try|perhaps|you said)\\b).)*$`,
  'i',
);
export const SUGGESTED_VERSE =
  /\b(?:verse|passage|psalm|proverb|scripture) (?:that )?you (?:can|could|might|may)\b/i;
export const LEAD_OUT_BOUNDARY = new RegExp(
  `;|\\w \\(see |\\b(?:but|and|yet|while|so|${ADAPTATION_CUE})\\b`,
);
export const SAME_PASSAGE_LEAD_IN =
  /^(?:it (?:says|reads)|t?here,? (?!is|are|was|were)|(?:in )?(?:this|that) verse)/i;
export const NEW_CLAUSE = /, (?:so|but|yet)$/;
export const CITING = new RegExp(`\\b${CITING_VERB}\\b`, 'i');
export const ARCHAIC = new RegExp(`\\b${ARCHAIC_WORD}\\b`, 'i');
