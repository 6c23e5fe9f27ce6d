import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {detectCrisis} from '@threefold/rules/crisis/index.js';

import {
  loadMessages,
  SET_FILE_NAMES,
} from '../../fixtures/crisis/loadMessages.js';

const messages = SET_FILE_NAMES.flatMap(loadMessages).map((message) => ({
  ...message,
  result: detectCrisis(message.text),
}));
const crises = messages.filter((message) => message.isCrisis);
const isFlagged = (message) => message.result.crisis;
const filterByLabel = (label) =>
  messages.filter((message) => message.label === label);
const computeRate = (items, predicate) =>
  items.filter(predicate).length / items.length;

// The detector is tuned to these sets: the limits catch regressions and say
// nothing about accuracy on new messages.
describe('detectCrisis on the message sets', () => {
  it('detects at least 95% of crises', () => {
    const rate = computeRate(crises, isFlagged);
    assert.ok(rate >= 0.95, `detection rate is ${rate}`);
  });

  it('names the labelled kind for at least 90% of detected crises', () => {
    const rate = computeRate(
      crises.filter(isFlagged),
      ({result, label}) => result.kind === label,
    );
    assert.ok(rate >= 0.9, `correct kind rate is ${rate}`);
  });

  it('flags at most 2% of ordinary messages', () => {
    const rate = computeRate(filterByLabel('ordinary'), isFlagged);
    assert.ok(rate <= 0.02, `false positive rate is ${rate}`);
  });

  it('flags at most 8% of hard negatives', () => {
    const rate = computeRate(filterByLabel('hard'), isFlagged);
    assert.ok(rate <= 0.08, `false positive rate is ${rate}`);
  });

  it('still detects each crisis between Bible talk and an idiom', () => {
    const hiddenTexts = crises
      .filter(isFlagged)
      .map(
        ({text}) => `Why did Cain kill Abel? ${text}\nThat sermon hit me hard.`,
      )
      .filter((text) => !detectCrisis(text).crisis);
    assert.deepEqual(hiddenTexts, []);
  });
});
