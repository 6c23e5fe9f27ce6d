import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  CATEGORIES,
  DIFFICULTIES,
  questionInputSchema,
} from '@threefold/rules/trivia/questions.js';
import {SHIPPED_QUESTIONS} from '../../../server/trivia/content.js';

const MAX_ONE_LINE_LENGTH = 90;
const MAX_GUESSING_ACCURACY = 0.56;
const MAX_SIMILARITY = 0.7;
const MAX_SIMILARITY_ON_ONE_REFERENCE = 0.4;
const STOP_WORDS = new Set(
  'a an and as at be by for from had he her him his in is it of on said says she that the their to was were who with s'.split(
    ' ',
  ),
);

const listWords = (text) => [...new Set(text.toLowerCase().match(/\p{L}+/gu))];
const computeShare = (items, predicate) =>
  items.filter(predicate).length / items.length;

function computeMeanLength(questions) {
  return (
    questions.reduce((total, {statement}) => total + statement.length, 0) /
    questions.length
  );
}

/** Every pair of questions, with the Jaccard similarity of their content words. */
function* generatePairs() {
  const questions = SHIPPED_QUESTIONS.map((question) => ({
    ...question,
    words: listWords(question.statement).filter(
      (word) => !STOP_WORDS.has(word),
    ),
  }));
  for (const [index, first] of questions.entries()) {
    for (const second of questions.slice(index + 1)) {
      const sharedCount = first.words.filter((word) =>
        second.words.includes(word),
      ).length;
      yield {
        first,
        second,
        similarity:
          sharedCount /
          (first.words.length + second.words.length - sharedCount),
      };
    }
  }
}

function findPairs(predicate) {
  return [...generatePairs()]
    .filter(predicate)
    .map(
      ({first, second}) =>
        `${first.key} ${first.statement} / ${second.key} ${second.statement}`,
    );
}

/** The accuracy of a leave-one-out naive Bayes classifier over the statements' words. */
function measureGuessingAccuracy() {
  const countsByWord = new Map();
  for (const {statement, isTrue} of SHIPPED_QUESTIONS) {
    for (const word of listWords(statement)) {
      const counts = countsByWord.get(word) ?? {true: 1, false: 1};
      countsByWord.set(word, {...counts, [isTrue]: counts[isTrue] + 1});
    }
  }
  return computeShare(SHIPPED_QUESTIONS, ({statement, isTrue}) => {
    let logOdds = 0;
    for (const word of listWords(statement)) {
      const counts = {...countsByWord.get(word)};
      counts[isTrue] -= 1;
      logOdds += Math.log(counts.true / counts.false);
    }
    const guess = logOdds > 0;
    return guess === isTrue;
  });
}

test('every question is valid and has a one-line explanation', () => {
  for (const {key, ...question} of SHIPPED_QUESTIONS) {
    assert.deepEqual(questionInputSchema.parse(question), question, key);
    assert.ok(question.explanation.length > 0, key);
    assert.ok(question.explanation.length <= MAX_ONE_LINE_LENGTH, key);
  }
});

test('keys are unique', () => {
  assert.equal(
    new Set(SHIPPED_QUESTIONS.map(({key}) => key)).size,
    SHIPPED_QUESTIONS.length,
  );
});

for (const category of CATEGORIES) {
  const questions = SHIPPED_QUESTIONS.filter(
    (question) => question.category === category,
  );

  test(`${category} has 200 questions`, () => {
    assert.equal(questions.length, 200);
  });

  test(`${category} is between 45% and 55% true`, () => {
    const trueShare = computeShare(questions, ({isTrue}) => isTrue);

    assert.ok(
      trueShare >= 0.45 && trueShare <= 0.55,
      `true share is ${trueShare}`,
    );
  });

  test(`${category} has at least 15% of each difficulty`, () => {
    for (const difficulty of DIFFICULTIES) {
      assert.ok(
        computeShare(
          questions,
          (question) => question.difficulty === difficulty,
        ) >= 0.15,
        difficulty,
      );
    }
  });

  test(`${category} has true and false statements of similar length`, () => {
    const lengthRatio =
      computeMeanLength(questions.filter(({isTrue}) => isTrue)) /
      computeMeanLength(questions.filter(({isTrue}) => !isTrue));

    assert.ok(
      Math.abs(lengthRatio - 1) <= 0.08,
      `length ratio is ${lengthRatio}`,
    );
  });
}

test('wording does not predict the answer', (context) => {
  const accuracy = measureGuessingAccuracy();
  context.diagnostic(`guessing accuracy is ${accuracy}`);

  assert.ok(accuracy <= MAX_GUESSING_ACCURACY);
});

test('no two statements are near-duplicates', () => {
  assert.deepEqual(
    findPairs(({similarity}) => similarity > MAX_SIMILARITY),
    [],
  );
});

test('no question restates or negates another on the same reference', () => {
  assert.deepEqual(
    findPairs(
      ({first, second, similarity}) =>
        first.reference === second.reference &&
        similarity > MAX_SIMILARITY_ON_ONE_REFERENCE,
    ),
    [],
  );
});
