import {createPhraseIndex} from './phraseIndex.js';
import {findMatchedWordIndexes, hasMatch} from './phraseMatcher.js';
import {BENIGN_PHRASES, RULES_BY_KIND} from './phrases/index.js';
import {maskWords, scanTerms} from './termScanner.js';
import {tokenizeText} from './tokenizer.js';
import {WORD_CLASSES} from './vocabulary/index.js';
import {listSegments} from './wordScore.js';

const MAX_CUE_SCORE = 14;

let compiledRules = null;

function compileRules() {
  const index = createPhraseIndex(WORD_CLASSES);
  const compilePhrases = (phrases) => phrases.map(index.compilePhrase);
  return {
    index,
    benignPatterns: compilePhrases(BENIGN_PHRASES),
    kindRules: Object.entries(RULES_BY_KIND).map(
      ([kind, {phrases, unmaskedPhrases = [], cues}]) => ({
        kind,
        patterns: compilePhrases(phrases),
        unmaskedPatterns: compilePhrases(unmaskedPhrases),
        cues: Object.values(cues).map((cue) => ({
          weight: cue.weight,
          patterns: compilePhrases(cue.phrases),
        })),
      }),
    ),
  };
}

function sumCueWeights(cues, scan) {
  return cues
    .filter((cue) => hasMatch(cue.patterns, scan))
    .reduce((total, cue) => total + cue.weight, 0);
}

/**
 * Returns the `segments` of `text` for word scoring, and its `signals`: one
 * `{kind, hasPhrase, cueScore}` for each kind. Benign words are masked in both.
 * The first call compiles the phrase lists, which keeps app start-up fast.
 */
export function analyzeMessage(text) {
  compiledRules = compiledRules ?? compileRules();
  const {index, benignPatterns, kindRules} = compiledRules;

  const fullScan = scanTerms(index, tokenizeText(text));
  const scan = maskWords(
    fullScan,
    findMatchedWordIndexes(benignPatterns, fullScan),
  );

  return {
    segments: listSegments(scan),
    signals: kindRules.map(({kind, patterns, unmaskedPatterns, cues}) => ({
      kind,
      hasPhrase:
        hasMatch(patterns, scan) || hasMatch(unmaskedPatterns, fullScan),
      cueScore: Math.min(sumCueWeights(cues, scan), MAX_CUE_SCORE),
    })),
  };
}
