import assert from 'node:assert/strict';
import {test} from 'node:test';
import {describePhoneCorruption} from '../../../server/backOffice/providers/phoneCorruption.js';
import {
  CellError,
  readBoolean,
  readText,
} from '../../../server/backOffice/spreadsheets/cells.js';
import {createDateReader} from '../../../server/backOffice/spreadsheets/dateCells.js';

function readDay(cell, otherCells = []) {
  return createDateReader([cell, ...otherCells])(cell);
}

for (const cell of [
  new Date('2025-01-31T00:00:00Z'),
  '2025-01-31',
  '2025/1/31',
  '2025-01-31 00:00:00',
  '31/01/2025',
  '1/31/25',
  '31.01.2025',
  '31-Jan-25',
  '31st January 2025',
  'January 31, 2025',
]) {
  test(`reads the day ${JSON.stringify(cell)}`, () => {
    assert.equal(readDay(cell), '2025-01-31');
  });
}

test('another date in the column settles the order of day and month', () => {
  assert.equal(readDay('01/02/2025', ['31/01/2025']), '2025-02-01');
  assert.equal(readDay('01/02/2025', ['01/31/2025']), '2025-01-02');
});

test('a column that mixes both orders leaves a day ambiguous', () => {
  assert.throws(
    () => readDay('01/02/2025', ['31/01/2025', '01/31/2025']),
    /could be/,
  );
});

test('an ambiguous day is refused with both readings', () => {
  assert.throws(
    () => readDay('01/02/2025'),
    /1 February 2025 or 2 January 2025/,
  );
});

for (const cell of ['2025-02-30', 45688, 'January 2025', 'yesterday']) {
  test(`refuses the day ${cell}`, () => {
    assert.throws(() => readDay(cell), CellError);
  });
}

test('refuses a cell of a million characters', () => {
  assert.throws(() => readText('a'.repeat(1_000_000)), /too much text/);
});

test('reads each spelling of a boolean', () => {
  assert.deepEqual(
    ['TRUE', ' yes ', 1, '1.0', true].map(readBoolean),
    Array(5).fill(true),
  );
  assert.deepEqual(
    ['False', 'NO', 0, '0', false].map(readBoolean),
    Array(5).fill(false),
  );
});

for (const cell of ['-1', '.1', '2', '?', 'maybe']) {
  test(`refuses the boolean ${cell}`, () => {
    assert.throws(() => readBoolean(cell), CellError);
  });
}

for (const cell of [new Date(0), '#NAME?', 'Godâ€™s', 'No\ufffd']) {
  test(`refuses the text ${JSON.stringify(cell)}`, () => {
    assert.throws(() => readText(cell), CellError);
  });
}

for (const [phone, country] of [
  ['0808 2000 247', 'GB'],
  ['08082000247', 'GB'],
  ['116123', 'GB'],
  ['024', 'ES'],
  [988, 'US'],
]) {
  test(`accepts the phone ${JSON.stringify(phone)} in ${country}`, () => {
    assert.equal(describePhoneCorruption(phone, country), null);
  });
}

for (const [phone, country, expectedMessage] of [
  [24, 'ES', /drops any 0/],
  ['8082000247', 'GB', /lost the 0/],
  ['448082000247', 'GB', /lost the \+/],
  ['4.48082E+11', 'GB', /rewritten/],
  ['988.0', 'US', /rewritten/],
]) {
  test(`refuses the phone ${JSON.stringify(phone)} in ${country}`, () => {
    assert.match(describePhoneCorruption(phone, country), expectedMessage);
  });
}
