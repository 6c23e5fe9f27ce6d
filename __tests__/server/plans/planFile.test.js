import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parsePlanFile} from '../../../server/plans/planFile.js';

const SOURCE = `---
title: Listening
subtitle: Before speaking
season: marriage
dimension: others
---

A description
on two lines.

## Day 1: Quick to hear

Passages: James 1:19-20; Proverbs 18:13

First paragraph.

### A subheading

Second paragraph.

### Question

Who is waiting to be heard?

### Practice

Listen for ten minutes.

### Prayer

Open my ears. Amen.
`;

test('a plan file becomes a plan and its lessons', () => {
  assert.deepEqual(parsePlanFile(SOURCE, 'plan.md'), {
    plan: {
      title: 'Listening',
      subtitle: 'Before speaking',
      season: 'marriage',
      dimension: 'others',
      days: 1,
      description: 'A description on two lines.',
    },
    lessons: [
      {
        dayIndex: 1,
        title: 'Quick to hear',
        passages: ['James 1:19-20', 'Proverbs 18:13'],
        bodyMarkdown:
          'First paragraph.\n\n### A subheading\n\nSecond paragraph.',
        question: 'Who is waiting to be heard?',
        practice: 'Listen for ten minutes.',
        prayer: 'Open my ears. Amen.',
      },
    ],
  });
});

test('a byte order mark and Windows line endings change nothing', () => {
  const windowsSource = `\ufeff${SOURCE.replaceAll('\n', '\r\n')}`;
  assert.deepEqual(
    parsePlanFile(windowsSource, 'plan.md'),
    parsePlanFile(SOURCE, 'plan.md'),
  );
});

const INVALID_EDITS = [
  ['a skipped day', 'Day 1', 'Day 2', /plan\.md: expected "## Day 1/],
  ['an unknown season', 'marriage', 'winter', /plan\.md: Choose a season/],
  ['an unknown book', 'James', 'Hezekiah', /day 1: “Hezekiah 1:19-20”/],
  ['a missing section', '### Prayer', '', /day 1: Write the prayer/],
];

for (const [name, text, replacement, expectedMessage] of INVALID_EDITS) {
  test(`the error names ${name}`, () => {
    assert.throws(
      () => parsePlanFile(SOURCE.replace(text, replacement), 'plan.md'),
      expectedMessage,
    );
  });
}
