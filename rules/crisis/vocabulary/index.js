import {GRAMMAR_CLASSES} from './grammar.js';
import {HARM_CLASSES} from './harm.js';
import {HARMLESS_CLASSES} from './harmless.js';
import {MEANS_CLASSES} from './means.js';
import {PEOPLE_CLASSES} from './people.js';
import {TOPIC_CLASSES} from './topics.js';

/** Each class is a comma-separated list of terms and other `{classes}`. */
export const WORD_CLASSES = {
  ...GRAMMAR_CLASSES,
  ...HARM_CLASSES,
  ...HARMLESS_CLASSES,
  ...MEANS_CLASSES,
  ...PEOPLE_CLASSES,
  ...TOPIC_CLASSES,
};
