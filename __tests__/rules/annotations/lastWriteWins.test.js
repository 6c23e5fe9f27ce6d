import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  clampEditTime,
  createEditTimestamp,
  isWinningEdit,
} from '@threefold/rules/annotations/lastWriteWins.js';
import fc from 'fast-check';

function createVersion(timeMs, editId) {
  return {updatedAt: new Date(timeMs).toISOString(), editId};
}

function findWinner(edits) {
  return edits.reduce(
    (current, edit) => (isWinningEdit(edit, current) ? edit : current),
    null,
  );
}

test('the winner does not depend on the order of arrival', () => {
  const editArbitrary = fc
    .tuple(fc.nat(3), fc.uuid())
    .map(([timeMs, editId]) => createVersion(timeMs, editId));
  fc.assert(
    fc.property(fc.array(editArbitrary, {minLength: 1}), (edits) => {
      assert.deepEqual(findWinner(edits), findWinner(edits.toReversed()));
    }),
    {seed: 412},
  );
});

test('times are compared as instants, whatever their offset', () => {
  assert.ok(
    isWinningEdit(
      {updatedAt: '2026-01-01T09:00:00-05:00'},
      {updatedAt: '2026-01-01T13:00:00Z'},
    ),
  );
});

test('an edit stamped by a slow clock still beats the version that it edits', () => {
  const current = createVersion(5000);
  assert.ok(
    isWinningEdit({updatedAt: createEditTimestamp(1000, current)}, current),
  );
});

test('a future edit time is clamped to now', () => {
  assert.equal(clampEditTime(createVersion(9000), null, 1000).getTime(), 1000);
});

test('two future edits in one millisecond keep their order of arrival', () => {
  assert.equal(
    clampEditTime(createVersion(9000), createVersion(1000), 1000).getTime(),
    1001,
  );
});
