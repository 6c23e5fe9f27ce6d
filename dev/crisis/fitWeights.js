import {findTopWindow} from '@threefold/rules/crisis/wordScore.js';

const EPOCH_COUNT = 200;
const LEARNING_RATE = 0.3;
const BIAS_LEARNING_RATE = 0.6;
const L2_PENALTY = 0.5;
const MIN_FEATURE_COUNT = 2;

const listFeatures = (segments) =>
  segments.flatMap(({features}) => [...features]);

function listFrequentFeatures(examples) {
  const counts = new Map();
  for (const feature of examples.flatMap(({segments}) =>
    listFeatures(segments),
  )) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts.keys()].filter(
    (feature) => counts.get(feature) >= MIN_FEATURE_COUNT,
  );
}

function computeGradients(examples, weights, bias) {
  const gradients = new Map();
  let biasGradient = 0;
  for (const {segments, isPositive, offset = 0} of examples) {
    const {score, scale, start, end} = findTopWindow(segments, weights);
    const residual =
      Number(isPositive) - 1 / (1 + Math.exp(-score - bias - offset));
    biasGradient += residual;
    for (const feature of listFeatures(segments.slice(start, end))) {
      gradients.set(feature, (gradients.get(feature) ?? 0) + residual * scale);
    }
  }
  return {gradients, biasGradient};
}

/**
 * Fits a logistic regression to `examples` (`{segments, isPositive}`) with
 * AdaGrad, scoring each by its top window as the detector does. A larger
 * `l1Penalty` leaves fewer non-zero weights. An example's optional `offset` is
 * log-odds that other evidence already gives it. The result is deterministic.
 */
export function fitWeights(examples, l1Penalty) {
  const weights = new Map(
    listFrequentFeatures(examples).map((feature) => [feature, 0]),
  );
  const squaredGradientSums = new Map();
  let bias = 0;
  let biasSquaredGradientSum = 1;

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const {gradients, biasGradient} = computeGradients(examples, weights, bias);
    biasSquaredGradientSum += biasGradient ** 2;
    bias +=
      (BIAS_LEARNING_RATE * biasGradient) / Math.sqrt(biasSquaredGradientSum);

    for (const [feature, weight] of weights) {
      const gradient = (gradients.get(feature) ?? 0) - L2_PENALTY * weight;
      const squaredSum =
        (squaredGradientSums.get(feature) ?? 1) + gradient ** 2;
      const stepSize = LEARNING_RATE / Math.sqrt(squaredSum);
      const updated = weight + stepSize * gradient;
      const magnitude = Math.max(0, Math.abs(updated) - stepSize * l1Penalty);
      squaredGradientSums.set(feature, squaredSum);
      weights.set(feature, Math.sign(updated) * magnitude);
    }
  }
  return {weights, bias};
}
