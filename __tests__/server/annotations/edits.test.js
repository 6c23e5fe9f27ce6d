import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';

import {startTestServer} from '../../support/testServer.js';

let server;
let member;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.signUpMember();
});
after(() => server.close());

const MINUTE_MS = 60_000;
const NOTE_PATH = '/notes/John/3/16';

/** Returns an edit made `offsetMinutes` from the server's current time. */
function createEdit(offsetMinutes, content) {
  const updatedAt = new Date(
    server.clock.now() + offsetMinutes * MINUTE_MS,
  ).toISOString();
  return {updatedAt, editId: randomUUID(), ...content};
}

function deleteAnnotation(path, edit) {
  return member.delete(`${path}?${new URLSearchParams(edit)}`);
}

async function listRows(path) {
  return (await member.get(path)).body.items;
}

test('a note is stored as typed', async () => {
  const text = '  First line\n\n<b>“second”</b> 🙏 ';
  await member.put(NOTE_PATH, createEdit(0, {text}));
  assert.deepEqual(
    (await listRows('/notes')).map((row) => row.text),
    [text],
  );
});

test('a repeated request leaves one unchanged row', async () => {
  const edit = createEdit(0, {text: 'Once'});
  const responses = await Promise.all([
    member.put(NOTE_PATH, edit),
    member.put(NOTE_PATH, edit),
  ]);
  assert.deepEqual(responses[0].body, responses[1].body);
  assert.deepEqual(await listRows('/notes'), [responses[0].body]);
});

for (const arrivalOrder of [
  ['green', 'pink'],
  ['pink', 'green'],
]) {
  test(`the later colour wins when ${arrivalOrder[0]} arrives first`, async () => {
    const edits = {
      green: createEdit(-2, {colour: 'green'}),
      pink: createEdit(-1, {colour: 'pink'}),
    };
    for (const colour of arrivalOrder) {
      await member.put('/highlights/John/3/16', edits[colour]);
    }
    assert.deepEqual(
      (await listRows('/highlights')).map(({colour}) => colour),
      ['pink'],
    );
  });
}

test('a losing edit without an id is answered with the winning row', async () => {
  await member.put(
    NOTE_PATH,
    createEdit(-1, {text: 'Newer', editId: undefined}),
  );
  const {body} = await member.put(
    NOTE_PATH,
    createEdit(-2, {text: 'Older', editId: undefined}),
  );
  assert.equal(body.text, 'Newer');
});

test('a deletion outlasts an older edit that arrives after it', async () => {
  const deletion = createEdit(-1);
  await deleteAnnotation('/bookmarks/John/3/16', deletion);
  const {body} = await member.put(
    '/bookmarks/John/3/16',
    createEdit(-7 * 24 * 60),
  );
  assert.equal(body.deletedAt, deletion.updatedAt);
});

test('an older deletion leaves a newer note', async () => {
  await member.put(NOTE_PATH, createEdit(-1, {text: 'Kept'}));
  const {status} = await deleteAnnotation(NOTE_PATH, createEdit(-2));
  assert.deepEqual([status, (await listRows('/notes'))[0].text], [204, 'Kept']);
});

test('a deletion erases the text', async () => {
  await member.put(NOTE_PATH, createEdit(-2, {text: 'Private'}));
  await deleteAnnotation(NOTE_PATH, createEdit(-1));
  assert.equal((await listRows('/notes'))[0].text, null);
});

test('a later edit restores a deleted note', async () => {
  await deleteAnnotation(NOTE_PATH, createEdit(-2));
  const {body} = await member.put(
    NOTE_PATH,
    createEdit(-1, {text: 'Restored'}),
  );
  assert.deepEqual([body.text, body.deletedAt], ['Restored', null]);
});

test('an edit dated in the future does not block later edits', async () => {
  await member.put(NOTE_PATH, createEdit(600, {text: 'Future'}));
  server.clock.advance(MINUTE_MS);
  assert.equal(
    (await member.put(NOTE_PATH, createEdit(0, {text: 'Later'}))).body.text,
    'Later',
  );
});

test('a replay of an edit dated in the future does not win twice', async () => {
  const futureEdit = createEdit(600, {text: 'Future'});
  await member.put(NOTE_PATH, futureEdit);
  server.clock.advance(2 * MINUTE_MS);
  await member.put(NOTE_PATH, createEdit(-1, {text: 'Later'}));
  assert.equal((await member.put(NOTE_PATH, futureEdit)).body.text, 'Later');
});

test('members do not see or overwrite each other’s notes', async () => {
  const otherMember = await server.signUpMember();
  await member.put(NOTE_PATH, createEdit(-2, {text: 'Mine'}));
  await otherMember.put(NOTE_PATH, createEdit(-1, {text: 'Theirs'}));
  assert.deepEqual(
    (await listRows('/notes')).map(({text}) => text),
    ['Mine'],
  );
});

for (const path of ['/notes/Acts/8/37', '/notes/romans/14/26']) {
  test(`${path} is accepted, although only one translation has the verse`, async () => {
    assert.equal(
      (await member.put(path, createEdit(0, {text: 'Note'}))).status,
      200,
    );
  });
}

test('a note of exactly 5,000 characters is accepted', async () => {
  assert.equal(
    (await member.put(NOTE_PATH, createEdit(0, {text: 'é'.repeat(5000)})))
      .status,
    200,
  );
});

for (const [description, path, content, expectedField] of [
  ['an unknown book', '/notes/Hezekiah/3/4', {text: 'Note'}, 'book'],
  ['an unknown verse', '/notes/John/3/99', {text: 'Note'}, 'verse'],
  ['an unknown colour', '/highlights/John/3/16', {colour: 'red'}, 'colour'],
  ['a blank note', NOTE_PATH, {text: ' \n'}, 'text'],
  ['an overlong note', NOTE_PATH, {text: 'a'.repeat(5001)}, 'text'],
  [
    'an invalid time',
    NOTE_PATH,
    {text: 'Note', updatedAt: 'yesterday'},
    'updatedAt',
  ],
]) {
  test(`${description} is a 400 that names ${expectedField}`, async () => {
    const {status, body} = await member.put(path, createEdit(0, content));
    assert.deepEqual(
      [status, Object.keys(body.error.fields)],
      [400, [expectedField]],
    );
  });
}

test('the export holds undeleted notes in canonical order', async () => {
  await member.put(NOTE_PATH, createEdit(0, {text: 'John'}));
  await member.put('/notes/Ruth/1/1', createEdit(0, {text: 'Ruth'}));
  await deleteAnnotation('/notes/Jude/1/1', createEdit(0));
  const {notes} = await server.features.annotations.exportMemberData(
    member.user.id,
  );
  assert.deepEqual(
    notes.map(({text}) => text),
    ['Ruth', 'John'],
  );
});
