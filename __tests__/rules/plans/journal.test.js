import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mergeAnswer} from '@threefold/rules/plans/journal.js';

const CASES = [
  {
    name: 'an edit replaces the text that it was made from',
    stored: 'One',
    previousAnswer: 'One',
    answer: 'Two',
    expected: 'Two',
  },
  {
    name: 'answers from two phones are both kept',
    stored: 'Tablet',
    previousAnswer: '',
    answer: 'Phone',
    expected: 'Tablet\n\nPhone',
  },
  {
    name: 'the same answer from two phones is kept once',
    stored: 'Same',
    previousAnswer: '',
    answer: 'Same',
    expected: 'Same',
  },
  {
    name: 'a later edit replaces only its own part of a merged answer',
    stored: 'Tablet\n\nPhone',
    previousAnswer: 'Phone',
    answer: 'Phone, edited',
    expected: 'Tablet\n\nPhone, edited',
  },
  {
    name: 'text inside another phone’s sentence is not replaced',
    stored: 'No idea',
    previousAnswer: 'No',
    answer: 'Yes',
    expected: 'No idea\n\nYes',
  },
  {
    name: 'a deletion keeps text that the phone never saw',
    stored: 'Newer',
    previousAnswer: 'Older',
    answer: '',
    expected: 'Newer',
  },
];

for (const {name, stored, expected, ...edit} of CASES) {
  test(name, () => assert.equal(mergeAnswer(stored, edit), expected));
}
