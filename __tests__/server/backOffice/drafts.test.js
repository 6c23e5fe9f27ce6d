import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  getInputValue,
  signInNewEditor,
} from '../../support/backOfficeClient.js';
import {
  createDraft,
  LESSON_FIELDS,
  PLAN_FIELDS,
} from '../../support/backOfficeContent.js';
import {startTestServer} from '../../support/testServer.js';

const MISQUOTATION = 'John 3:16 says, “God helps those who help themselves.”';

let server;
let editor;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
after(() => server.close());

const getPlan = (id) => server.features.plans.getPlanWithLessons(id);

async function isVisibleToMembers(planId) {
  const member = await server.signUpMember();
  const {body} = await member.get('/plans');
  const {status} = await member.get(`/lessons?planId=${planId}`);
  return status === 200 || body.items.some(({id}) => id === planId);
}

async function writeOnlyLesson(fields) {
  const draft = await createDraft(editor, {days: 1, writtenDays: []});
  const response = await editor.post(`${draft.path}/days/1`, {
    ...LESSON_FIELDS,
    ...fields,
  });
  return {...draft, response};
}

test('members see a plan only after it is published', async () => {
  const {id, path} = await createDraft(editor);
  assert.equal(await isVisibleToMembers(id), false);
  await editor.post(`${path}/publish`);
  assert.equal(await isVisibleToMembers(id), true);
});

test('a 14-day plan that lacks day 9 is refused, naming day 9', async () => {
  const writtenDays = [1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14];
  const {id, path} = await createDraft(editor, {days: 14, writtenDays});
  assert.match(
    (await editor.post(`${path}/publish`)).text,
    /First write day 9\./,
  );
  assert.equal(await isVisibleToMembers(id), false);
});

for (const [name, fields] of Object.entries({
  'no prayer': {prayer: ''},
  'a misquotation': {bodyMarkdown: MISQUOTATION},
})) {
  test(`a lesson saved for later with ${name} blocks publishing`, async () => {
    const {path} = await writeOnlyLesson({...fields, intent: 'finish-later'});
    assert.match(
      (await editor.post(`${path}/publish`)).text,
      /First finish day 1\./,
    );
  });
}

for (const [name, fields, expectedMessage] of [
  ['an unknown book', {passages: 'Hezekiah 3:4'}, /can’t find “Hezekiah 3:4”/],
  [
    'a verse past the end',
    {passages: 'John 3:16-99'},
    /There is no John 3:16-99/,
  ],
  [
    'four passages',
    {passages: 'Ps 1; Ps 2; Ps 3; Ps 4'},
    /from 1 to 3 passages/,
  ],
  [
    'an invented reference',
    {prayer: 'Amen (Hezekiah 3:4).'},
    /can’t find “Hezekiah 3:4”/,
  ],
  ['a misquotation', {bodyMarkdown: MISQUOTATION}, /the words don’t match/],
  ['a NUL character', {title: 'A\0'}, /cannot be saved/],
]) {
  test(`a lesson with ${name} comes back with its text`, async () => {
    const {response} = await writeOnlyLesson(fields);
    assert.equal(response.status, 400);
    assert.match(response.text, expectedMessage);
    assert.ok(response.html.includes(`>${LESSON_FIELDS.question}</textarea>`));
  });
}

test('typed passages are stored in canonical form', async () => {
  const {id} = await writeOnlyLesson({passages: 'jn 3 16, 1cor13; jude 20;'});
  assert.deepEqual((await getPlan(id)).lessons[0].passages, [
    'John 3:16',
    '1 Corinthians 13',
    'Jude 1:20',
  ]);
});

test('markup in a lesson stays text on every page', async () => {
  const markup = '</textarea>"><b>bold</b> [link](javascript:void(0))';
  const {path} = await writeOnlyLesson({
    title: markup,
    bodyMarkdown: markup,
    practice: markup,
  });
  for (const pagePath of [path, `${path}/days/1`, `${path}/preview/1`]) {
    const {html} = await editor.get(pagePath);
    assert.match(html, /&lt;b&gt;bold/);
    assert.doesNotMatch(html, /<b>|href="javascript/);
  }
});

test('a draft cannot be shortened past a written day', async () => {
  const {path} = await createDraft(editor);
  const {text} = await editor.submitForm(`${path}/details`, {
    ...PLAN_FIELDS,
    days: 2,
  });
  assert.match(text, /Day 3 has a lesson/);
});

test('a second new lesson for one day is a conflict', async () => {
  const {path} = await writeOnlyLesson({title: 'First'});
  const response = await editor.post(`${path}/days/1`, {
    ...LESSON_FIELDS,
    title: 'Second',
  });
  assert.equal(getInputValue(response, 'title'), 'Second');
  assert.match(response.text, /Their version: First/);
});

test('a stale save of the details is a conflict', async () => {
  const {path} = await createDraft(editor);
  const version = getInputValue(await editor.get(`${path}/details`), 'version');
  await editor.post(`${path}/details`, {
    ...PLAN_FIELDS,
    version,
    title: 'First',
  });
  const response = await editor.post(`${path}/details`, {
    ...PLAN_FIELDS,
    version,
    title: 'Second',
  });
  assert.deepEqual(
    [response.status, getInputValue(response, 'title')],
    [409, 'Second'],
  );
});

test('a new lesson does not conflict with an open details form', async () => {
  const {path} = await createDraft(editor, {writtenDays: []});
  const version = getInputValue(await editor.get(`${path}/details`), 'version');
  await editor.post(`${path}/days/1`, LESSON_FIELDS);
  const {status} = await editor.post(`${path}/details`, {
    ...PLAN_FIELDS,
    version,
  });
  assert.equal(status, 303);
});

test('a lesson sent to a deleted draft comes back with its text', async () => {
  const {path} = await createDraft(editor, {writtenDays: [1]});
  await editor.post(`${path}/delete`);
  const {status, text} = await editor.post(`${path}/days/2`, LESSON_FIELDS);
  assert.equal(status, 404);
  assert.ok(text.includes(LESSON_FIELDS.bodyMarkdown));
});
