import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatReference, parseReference} from '@threefold/rules/references.js';
import {mapStandardPassage} from '@threefold/rules/scripture/versification.js';

const TRANSLATION = {
  id: 'TEST',
  movedVerses: [
    ['Romans 16:25', 'Romans 14:24'],
    ['Romans 16:26', 'Romans 14:25'],
    ['Matthew 23:13', 'Matthew 23:14'],
    ['Matthew 23:14', 'Matthew 23:13'],
  ].map(([standard, local]) => ({
    standard: parseReference(standard),
    local: parseReference(local),
  })),
};

for (const [reference, expectedReference] of [
  ['Romans 16:25-26', 'Romans 14:24-25'],
  ['Romans 16:20-26', 'Romans 16:20-26'],
  ['Romans 16', 'Romans 16'],
  ['Matthew 23:13', 'Matthew 23:14'],
  ['Matthew 23:13-14', 'Matthew 23:13-14'],
]) {
  test(`mapStandardPassage maps ${reference} to ${expectedReference}`, () => {
    const passage = mapStandardPassage(parseReference(reference), TRANSLATION);
    assert.equal(formatReference(passage), expectedReference);
  });
}
