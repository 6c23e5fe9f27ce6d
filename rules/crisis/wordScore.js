import {isSpanMasked} from './termScanner.js';
import {SENTENCE_END} from './tokenizer.js';

export const BENIGN_WORD = '{benign}';
const MAX_SEGMENT_WORDS = 30;
const MAX_WINDOW_SEGMENTS = 3;
const MAX_WINDOW_WORDS = 40;

/** Longer text is scaled down, or its common words would add up to a crisis. */
export const TYPICAL_WORD_COUNT = 18;

/**
 * Splits scanned text into segments of at most one sentence. A segment's
 * `features` are its words and their word classes.
 */
export function listSegments(scan) {
  const segments = [];
  let segment = null;

  scan.words.forEach((typedWord, wordIndex) => {
    if (typedWord === SENTENCE_END) {
      segment = null;
      return;
    }
    if (segment === null || segment.wordCount === MAX_SEGMENT_WORDS) {
      segment = {wordCount: 0, features: new Set()};
      segments.push(segment);
    }
    const word = scan.maskedIndexes.has(wordIndex)
      ? BENIGN_WORD
      : (scan.lemmas[wordIndex] ?? typedWord);
    segment.wordCount += 1;
    segment.features.add(word);
    for (const span of scan.spansByFirst[wordIndex] ?? []) {
      if (!isSpanMasked(span, scan)) {
        span.node.classNames.forEach((name) => segment.features.add(name));
      }
    }
  });
  return segments;
}

function sumWeights(features, weightsByFeature) {
  let total = 0;
  features.forEach((feature) => {
    total += weightsByFeature.get(feature) ?? 0;
  });
  return total;
}

/**
 * Returns the run of adjacent `segments` with the highest score, as
 * `{score, scale, start, end}`. Sentences outside it cannot lower the score.
 */
export function findTopWindow(segments, weightsByFeature) {
  const scores = segments.map(({features}) =>
    sumWeights(features, weightsByFeature),
  );
  let topWindow = {score: -Infinity, scale: 1, start: 0, end: 0};

  for (let start = 0; start < segments.length; start++) {
    const maxEnd = Math.min(start + MAX_WINDOW_SEGMENTS, segments.length);
    let total = 0;
    let wordCount = 0;
    for (let end = start + 1; end <= maxEnd; end++) {
      total += scores[end - 1];
      wordCount += segments[end - 1].wordCount;
      const scale = Math.min(1, TYPICAL_WORD_COUNT / wordCount);
      const score = total * scale;
      if (wordCount <= MAX_WINDOW_WORDS && score > topWindow.score) {
        topWindow = {score, scale, start, end};
      }
    }
  }
  return topWindow;
}

/** Parses `{weight: 'feature, feature'}` into a map from feature to weight. */
export function parseWeights(featuresByWeight) {
  return new Map(
    Object.entries(featuresByWeight).flatMap(([weight, features]) =>
      features.split(',').map((feature) => [feature.trim(), Number(weight)]),
    ),
  );
}
