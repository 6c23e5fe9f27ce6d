import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  advanceClock,
  CORRECT_FEEDBACK_MS,
  createGame,
  getRemainingMs,
  INCORRECT_FEEDBACK_MS,
  isAcceptingAnswers,
  recordAnswer,
} from '../../../logic/play/gameState.js';

const startGame = (mode) =>
  createGame({id: 'game', mode, category: 'people'}, 0);

function answerNextCard(game, isCorrect, now = 0) {
  return recordAnswer(
    game,
    {question: {id: game.answers.length, isTrue: true}, answer: isCorrect},
    now,
  );
}

test('Classic ends after 20 cards', () => {
  let game = startGame('classic');
  for (let index = 0; index < 25; index++) {
    game = answerNextCard(game, false);
  }

  assert.equal(game.answers.length, 20);
  assert.equal(game.endReason, 'completed');
});

test('Sudden Death ends at the first miss', () => {
  const game = answerNextCard(startGame('sudden-death'), true);

  assert.equal(game.endReason, null);
  assert.equal(answerNextCard(game, false).endReason, 'missed');
});

test('a second answer to the same card is ignored', () => {
  const game = answerNextCard(startGame('classic'), true);

  assert.equal(
    recordAnswer(game, {...game.answers[0], answer: false}, 0),
    game,
  );
});

test('the Timed clock follows real time', () => {
  assert.equal(getRemainingMs(startGame('timed'), 12345), 47655);
});

test('the Timed clock stops during feedback and then continues', () => {
  const game = answerNextCard(startGame('timed'), false, 10000);
  const resumeTime = 10000 + INCORRECT_FEEDBACK_MS;

  assert.deepEqual(
    [10001, resumeTime, resumeTime + 1000].map((now) =>
      getRemainingMs(game, now),
    ),
    [50000, 50000, 49000],
  );
});

test('no card can be answered while the Timed clock is stopped', () => {
  const game = answerNextCard(startGame('timed'), true);

  assert.equal(answerNextCard(game, true), game);
  assert.ok(isAcceptingAnswers(advanceClock(game, CORRECT_FEEDBACK_MS)));
});

test('an answer after the deadline does not count', () => {
  const game = answerNextCard(startGame('timed'), true, 60000);

  assert.deepEqual(game.answers, []);
  assert.equal(game.endReason, 'timeout');
});

test('a game that expired in the background ended at its deadline', () => {
  assert.equal(advanceClock(startGame('timed'), 9000000).endedAt, 60000);
});
