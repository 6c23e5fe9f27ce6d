import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sortProviders} from '@threefold/rules/providers/ordering.js';

const PROVIDERS = [
  {name: 'prayer', kind: 'pastoral', topic: 'general'},
  {name: 'children', kind: 'hotline', topic: 'children'},
  {name: 'counselling', kind: 'counselling', topic: 'general'},
  {name: 'women', kind: 'hotline', topic: 'abuse'},
  {name: 'men', kind: 'hotline', topic: 'abuse'},
  {name: 'suicide', kind: 'pastoral', topic: 'suicide'},
];

const EXPECTED_ORDERS = [
  [null, 'suicide women men counselling children prayer'],
  ['suicide', 'suicide counselling women men children prayer'],
  ['self-harm', 'suicide counselling women men children prayer'],
  ['abuse', 'women men children suicide counselling prayer'],
  ['violence', 'women men children suicide counselling prayer'],
];

for (const [crisisKind, expected] of EXPECTED_ORDERS) {
  test(`sortProviders orders the lines for crisis kind ${crisisKind}`, () => {
    const names = sortProviders(PROVIDERS, crisisKind).map(({name}) => name);
    assert.equal(names.join(' '), expected);
  });
}
