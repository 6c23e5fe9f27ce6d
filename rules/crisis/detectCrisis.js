import {createPhraseIndex} from './phraseIndex.js';
import {findMatchedWordIndexes, hasMatch, scanTerms} from './phraseMatcher.js';
import {BENIGN_PHRASES, RULES_BY_KIND} from './phrases/index.js';
import {tokenizeText} from './tokenizer.js';
import {WORD_CLASSES} from './vocabulary/index.js';

/** In priority order: a message that fits several kinds gets the first. */
export const CRISIS_KINDS = ['suicide', 'self-harm', 'abuse', 'violence'];

/** The total cue weight at which weaker signals of one kind are a crisis. */
const CUE_THRESHOLD = 10;

let compiledRules = null;

function compileRules() {
  const index = createPhraseIndex(WORD_CLASSES);
  const compilePhrases = (phrases) => phrases.map(index.compilePhrase);
  return {
    index,
    benignPatterns: compilePhrases(BENIGN_PHRASES),
    kindRules: CRISIS_KINDS.map((kind) => ({
      kind,
      patterns: compilePhrases(RULES_BY_KIND[kind].phrases),
      cues: Object.values(RULES_BY_KIND[kind].cues).map((cue) => ({
        weight: cue.weight,
        patterns: compilePhrases(cue.phrases),
      })),
    })),
  };
}

function sumCueWeights(cues, scan) {
  return cues
    .filter((cue) => hasMatch(cue.patterns, scan))
    .reduce((total, cue) => total + cue.weight, 0);
}

/**
 * Returns `{crisis, kind}` for `text`; `kind` is null when `crisis` is false.
 * The first call compiles the phrase lists, so importing costs nothing.
 */
export function detectCrisis(text) {
  compiledRules = compiledRules ?? compileRules();
  const {index, benignPatterns, kindRules} = compiledRules;

  const tokens = tokenizeText(text);
  const benignWordIndexes = findMatchedWordIndexes(
    benignPatterns,
    scanTerms(index, tokens),
  );
  const scan = scanTerms(index, tokens, benignWordIndexes);

  const matchedRule =
    kindRules.find((rule) => hasMatch(rule.patterns, scan)) ??
    kindRules.find((rule) => sumCueWeights(rule.cues, scan) >= CUE_THRESHOLD);
  return {crisis: matchedRule !== undefined, kind: matchedRule?.kind ?? null};
}
