import {analyzeMessage} from './analyzeMessage.js';
import {
  BENIGN_WORD,
  findTopWindow,
  parseWeights,
  TYPICAL_WORD_COUNT,
} from './wordScore.js';
import {BASE_SCORE, KIND_WEIGHTS, RISK_WEIGHTS} from './wordWeights.js';

/** Scores and word weights are in twentieths of a unit of log-odds. */
const RISK_THRESHOLD = 20;
const SCORE_PER_CUE_POINT = 6;
const PENALTY_PER_LENGTH_DOUBLING = 35;
const MAX_LENGTH_PENALTY = 70;

let parsedWeights = null;

function getWeights() {
  parsedWeights = parsedWeights ?? {
    risk: parseWeights(RISK_WEIGHTS),
    byKind: new Map(
      Object.entries(KIND_WEIGHTS).map(([kind, weights]) => [
        kind,
        parseWeights(weights),
      ]),
    ),
  };
  return parsedWeights;
}

function combineScores(segments, weights, cueScore) {
  return (
    findTopWindow(segments, weights).score + cueScore * SCORE_PER_CUE_POINT
  );
}

/**
 * A long message has more chances to contain weak signals by accident. Bible
 * talk and idioms are not counted, so adding them never hides a disclosure.
 */
function computeLengthPenalty(segments) {
  const wordCount = segments
    .filter(
      ({features}) =>
        !features.has('{scripture}') && !features.has(BENIGN_WORD),
    )
    .reduce((total, segment) => total + segment.wordCount, 0);
  const doublings = Math.log2(Math.max(1, wordCount / TYPICAL_WORD_COUNT));
  return Math.min(doublings * PENALTY_PER_LENGTH_DOUBLING, MAX_LENGTH_PENALTY);
}

function hasCombinedRisk({segments, signals}) {
  const cueScore = Math.max(...signals.map((signal) => signal.cueScore));
  const score =
    BASE_SCORE +
    combineScores(segments, getWeights().risk, cueScore) -
    computeLengthPenalty(segments);
  return score >= RISK_THRESHOLD;
}

function findHighestScoringKind({segments, signals}) {
  const scores = signals.map(({kind, cueScore}) =>
    combineScores(segments, getWeights().byKind.get(kind), cueScore),
  );
  return signals[scores.indexOf(Math.max(...scores))].kind;
}

/**
 * Returns `{crisis, kind}` for `text`; `kind` is null when `crisis` is false.
 * One listed phrase is a crisis; otherwise weaker signals count together.
 */
export function detectCrisis(text) {
  const analysis = analyzeMessage(text);
  const phraseSignal = analysis.signals.find((signal) => signal.hasPhrase);
  if (phraseSignal) {
    return {crisis: true, kind: phraseSignal.kind};
  }
  if (hasCombinedRisk(analysis)) {
    return {crisis: true, kind: findHighestScoringKind(analysis)};
  }
  return {crisis: false, kind: null};
}
