import {SENTENCE_END} from './tokenizer.js';

const BENIGN_WORD = '{benign}';
const MAX_SEGMENT_WORDS = 30;
const MAX_WINDOW_SEGMENTS = 3;
const MAX_WINDOW_WORDS = 40;

/**
 * Splits scanned text into segments of at most one sentence. A segment's
 * `features` are its words, adjacent word pairs and word classes.
 */
export function listSegments(scan, benignIndexes) {
  const segments = [];
  let segment = null;
  let previousWord = null;

  scan.words.forEach((typedWord, wordIndex) => {
    if (typedWord === SENTENCE_END) {
      segment = null;
      previousWord = null;
      return;
    }
    if (segment === null || segment.wordCount === MAX_SEGMENT_WORDS) {
      segment = {wordCount: 0, features: new Set()};
      segments.push(segment);
    }
    const word = benignIndexes.has(wordIndex)
      ? BENIGN_WORD
      : (scan.lemmas[wordIndex] ?? typedWord);
    segment.wordCount += 1;
    segment.features.add(word);
    if (previousWord !== null) {
      segment.features.add(`${previousWord} ${word}`);
    }
    for (const span of scan.spansByFirst[wordIndex]) {
      span.node.classNames.forEach((name) => segment.features.add(name));
    }
    previousWord = word;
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
 * Returns the run of adjacent `segments` with the highest total weight, as
 * `{score, start, end}`. Harmless sentences outside it cannot lower the score.
 */
export function findTopWindow(segments, weightsByFeature) {
  const scores = segments.map(({features}) =>
    sumWeights(features, weightsByFeature),
  );
  let topWindow = {score: -Infinity, start: 0, end: 0};

  for (let start = 0; start < segments.length; start++) {
    const maxEnd = Math.min(start + MAX_WINDOW_SEGMENTS, segments.length);
    let score = 0;
    let wordCount = 0;
    for (let end = start + 1; end <= maxEnd; end++) {
      score += scores[end - 1];
      wordCount += segments[end - 1].wordCount;
      if (wordCount <= MAX_WINDOW_WORDS && score > topWindow.score) {
        topWindow = {score, start, end};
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
