import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

export const PLAN_FIELDS = {
  title: 'Listening Well',
  subtitle: 'Hearing before we answer',
  description: 'Short lessons for anyone who answers too soon.',
  season: 'friendship',
  dimension: 'others',
  days: 3,
};

export const LESSON_FIELDS = {
  title: 'Quick to hear',
  passages: 'James 1:19',
  bodyMarkdown: 'James puts hearing first, and the order matters.',
  question: 'Who has had to tell you something twice?',
  practice: 'Let one person finish before you answer.',
  prayer: 'Lord, slow my tongue and open my ears.',
};

export function createQuestionFields(overrides) {
  return {
    category: 'people',
    statement: `Ruth gleaned in the field of Boaz ${randomUUID()}.`,
    isTrue: 'true',
    reference: 'Ruth 2:3',
    explanation: '',
    difficulty: 'easy',
    ...overrides,
  };
}

export function createProviderFields(overrides) {
  return {
    country: 'IS',
    name: `Listening Line ${randomUUID()}`,
    kind: 'hotline',
    topic: 'general',
    phone: '0800 555 0100',
    verifiedAt: '2025-01-31',
    sources: 'https://example.org/contact',
    ...overrides,
  };
}

/** Creates a draft whose `writtenDays` have a lesson titled "Lesson N". */
export async function createDraft(
  editor,
  {days = 3, writtenDays = [1, 2, 3]} = {},
) {
  const {location: path} = await editor.post('/plans/new', {
    ...PLAN_FIELDS,
    days,
  });
  for (const dayIndex of writtenDays) {
    const {status, text} = await editor.post(`${path}/days/${dayIndex}`, {
      ...LESSON_FIELDS,
      title: `Lesson ${dayIndex}`,
    });
    assert.equal(status, 303, text);
  }
  return {path, id: path.split('/').at(-1)};
}
