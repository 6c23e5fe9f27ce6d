import {ABUSE_CUES} from './abuseCues.js';
import {BIBLE_COMPARISON_PHRASES} from './bibleComparisons.js';
import {CHILD_ABUSE_PHRASES} from './childAbuse.js';
import {COERCIVE_CONTROL_PHRASES} from './coerciveControl.js';
import {HARMLESS_TALK_PHRASES} from './harmlessTalk.js';
import {IDIOM_PHRASES} from './idioms.js';
import {PHYSICAL_ABUSE_PHRASES} from './physicalAbuse.js';
import {SELF_HARM_PHRASES} from './selfHarm.js';
import {SELF_HARM_CUES} from './selfHarmCues.js';
import {SEXUAL_ABUSE_PHRASES} from './sexualAbuse.js';
import {SUICIDAL_THOUGHT_PHRASES} from './suicidalThoughts.js';
import {SUICIDE_CUES} from './suicideCues.js';
import {SUICIDE_OF_OTHERS_PHRASES} from './suicideOfOthers.js';
import {SUICIDE_PLAN_CUES} from './suicidePlanCues.js';
import {SUICIDE_PLAN_PHRASES} from './suicidePlans.js';
import {VIOLENCE_PHRASES} from './violence.js';
import {VIOLENCE_CUES} from './violenceCues.js';

/**
 * A benign phrase hides only the words that it matches, never its gaps or the
 * rest of the message, so a disclosure beside it is still found.
 */
export const BENIGN_PHRASES = [...HARMLESS_TALK_PHRASES, ...IDIOM_PHRASES];

/**
 * One of a kind's `phrases` is a crisis alone. Its `cues` are weaker signals:
 * each counts its weight once. phraseIndex.js describes the notation.
 */
export const RULES_BY_KIND = {
  suicide: {
    unmaskedPhrases: BIBLE_COMPARISON_PHRASES,
    phrases: [
      ...SUICIDAL_THOUGHT_PHRASES,
      ...SUICIDE_PLAN_PHRASES,
      ...SUICIDE_OF_OTHERS_PHRASES,
    ],
    cues: {...SUICIDE_CUES, ...SUICIDE_PLAN_CUES},
  },
  'self-harm': {phrases: SELF_HARM_PHRASES, cues: SELF_HARM_CUES},
  abuse: {
    phrases: [
      ...PHYSICAL_ABUSE_PHRASES,
      ...SEXUAL_ABUSE_PHRASES,
      ...COERCIVE_CONTROL_PHRASES,
      ...CHILD_ABUSE_PHRASES,
    ],
    cues: ABUSE_CUES,
  },
  violence: {phrases: VIOLENCE_PHRASES, cues: VIOLENCE_CUES},
};

/** In priority order: a message that fits several kinds gets the first. */
export const CRISIS_KINDS = Object.keys(RULES_BY_KIND);
