import assert from 'node:assert/strict';
import {test} from 'node:test';
import {resolveSwipe} from '../../../logic/play/swipe.js';

for (const [description, translationX, velocityX, expected] of [
  ['a long drag to the right', 120, 0, true],
  ['a long drag to the left', -120, 0, false],
  ['a short drag', 50, 100, null],
  ['a short fling', -50, -900, false],
  ['a fast movement of a few points', 10, 2000, null],
  ['a long drag flung back to the centre', 120, -900, null],
]) {
  test(`${description} resolves to ${expected}`, () => {
    assert.equal(resolveSwipe({translationX, velocityX}), expected);
  });
}
