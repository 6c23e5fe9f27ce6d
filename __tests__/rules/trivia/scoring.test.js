import assert from 'node:assert/strict';
import {test} from 'node:test';
import {scoreAnswers} from '@threefold/rules/trivia/scoring.js';

/** In `pattern`, "1" is a correct answer and "0" an incorrect one. */
function scorePattern(pattern) {
  return scoreAnswers(
    [...pattern].map((digit) => ({isCorrect: digit === '1'})),
  );
}

for (const [description, pattern, expectedXp] of [
  ['no answers', '', 0],
  ['only incorrect answers', '000', 0],
  ['four in a row', '1111', 40],
  ['five in a row', '11111', 55],
  ['six in a row', '111111', 65],
  ['five correct with a miss between them', '111011', 50],
  ['two separate runs of five', '11111011111', 110],
  ['twenty in a row', '1'.repeat(20), 220],
]) {
  test(`${description} scores ${expectedXp} XP`, () => {
    assert.equal(scorePattern(pattern).xp, expectedXp);
  });
}

test('the score itemizes its bonuses and runs', () => {
  assert.deepEqual(scorePattern('111111011'), {
    correctCount: 8,
    bonusCount: 1,
    runLength: 2,
    longestRunLength: 6,
    baseXp: 80,
    bonusXp: 5,
    xp: 85,
  });
});
