import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {
  HELP_LINK,
  isAllowedLessonLink,
} from '@threefold/rules/plans/lessonMarkdown.js';
import {SEASONS} from '@threefold/rules/plans/seasons.js';
import {parseReference} from '@threefold/rules/references.js';
import {readShippedPlans} from '../../../server/plans/content.js';
import {startTestServer} from '../../support/testServer.js';

// Shorter sentences, such as "Amen.", recur in any prose.
const MIN_SENTENCE_WORD_COUNT = 4;
const LINK_TARGET_PATTERN = /\]\(([^)]*)\)/g;

const planFiles = await readShippedPlans();
const lessons = planFiles.flatMap((file) =>
  file.lessons.map((lesson) => ({
    ...lesson,
    label: `${file.key} day ${lesson.dayIndex}`,
  })),
);
let server;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());

function listTexts({bodyMarkdown, question, practice, prayer}) {
  return [bodyMarkdown, question, practice, prayer];
}

function splitWords(markdown) {
  return markdown
    .replace(LINK_TARGET_PATTERN, '')
    .split(/\s+/)
    .map((word) => word.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''))
    .filter(Boolean);
}

function listSentences(lesson) {
  const segments = new Intl.Segmenter('en', {granularity: 'sentence'}).segment(
    listTexts(lesson).join('\n'),
  );
  return [...segments]
    .map(({segment}) => splitWords(segment))
    .filter((words) => words.length >= MIN_SENTENCE_WORD_COUNT)
    .map((words) => words.join(' '));
}

test('the library has 28 plans and 210 lessons', () => {
  assert.deepEqual([planFiles.length, lessons.length], [28, 210]);
});

test('each season has a seven-day plan in each dimension', () => {
  const actual = planFiles
    .filter(({plan}) => plan.days === 7)
    .map(({plan}) => `${plan.season}-${plan.dimension}`);
  const expected = SEASONS.flatMap((season) =>
    DIMENSIONS.map((dimension) => `${season}-${dimension}`),
  );
  assert.deepEqual(actual.sort(), expected.sort());
});

test('each teaching has 220 to 400 words', () => {
  const outliers = lessons
    .map(({label, bodyMarkdown}) => ({
      label,
      wordCount: splitWords(bodyMarkdown).length,
    }))
    .filter(({wordCount}) => wordCount < 220 || wordCount > 400);
  assert.deepEqual(outliers, []);
});

test('the lessons draw on at least 250 different passages', () => {
  const passageCount = new Set(lessons.flatMap(({passages}) => passages)).size;
  assert.ok(passageCount >= 250, `passageCount is ${passageCount}`);
});

test('every passage exists in each bundled translation', async () => {
  const {scripture} = server.features;
  const missingPassages = [];
  for (const {id: translation} of await scripture.listTranslations()) {
    for (const reference of lessons.flatMap(({passages}) => passages)) {
      if (
        !(await scripture.getPassage(translation, parseReference(reference)))
      ) {
        missingPassages.push(`${reference} (${translation})`);
      }
    }
  }
  assert.deepEqual(missingPassages, []);
});

test('every reference and quotation passes the citation checker', async () => {
  const texts = [
    ...planFiles.map(({key, plan}) => ({label: key, text: plan.description})),
    ...lessons.flatMap((lesson) =>
      [...lesson.passages, ...listTexts(lesson)].map((text) => ({
        label: lesson.label,
        text,
      })),
    ),
  ];
  const failures = [];
  for (const {label, text} of texts) {
    const {problems} = await server.features.scripture.checkCitations(text);
    failures.push(
      ...problems.map((problem) => `${label}: ${problem.kind} ${problem.text}`),
    );
  }
  assert.deepEqual(failures, []);
});

test('no sentence is repeated between lessons', () => {
  const labelsBySentence = new Map();
  for (const lesson of lessons) {
    for (const sentence of new Set(listSentences(lesson))) {
      labelsBySentence.set(sentence, [
        ...(labelsBySentence.get(sentence) ?? []),
        lesson.label,
      ]);
    }
  }
  assert.deepEqual(
    [...labelsBySentence].filter(([, labels]) => labels.length > 1),
    [],
  );
});

test('every link is one that the app opens', () => {
  const urls = lessons.flatMap(({bodyMarkdown, practice}) =>
    [...(bodyMarkdown + practice).matchAll(LINK_TARGET_PATTERN)].map(
      ([, url]) => url,
    ),
  );
  assert.deepEqual(
    urls.filter((url) => !isAllowedLessonLink(url)),
    [],
  );
});

test('questions and prayers hold no Markdown', () => {
  const failures = lessons.filter(({question, prayer}) =>
    /[*_#]|\]\(/.test(question + prayer),
  );
  assert.deepEqual(
    failures.map(({label}) => label),
    [],
  );
});

test('each plan on marriage, conflict, trust or rebuilding links to help', () => {
  const failures = planFiles
    .filter(({plan}) =>
      ['marriage', 'conflict', 'trust', 'rebuilding'].includes(plan.season),
    )
    .filter(
      (file) =>
        !file.lessons.some(({bodyMarkdown}) =>
          bodyMarkdown.includes(HELP_LINK),
        ),
    );
  assert.deepEqual(
    failures.map(({key}) => key),
    [],
  );
});
