import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {signInNewEditor} from '../../support/backOfficeClient.js';
import {createQuestionFields} from '../../support/backOfficeContent.js';
import {dealQuestions, playGame} from '../../support/games.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let editor;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
after(() => server.close());

async function addQuestion(overrides) {
  const fields = createQuestionFields(overrides);
  await editor.post('/trivia/new', fields);
  const questions = await server.features.trivia.listQuestions();
  return questions.find(({statement}) => statement === fields.statement);
}

async function readPlacesBalance() {
  const {text} = await editor.get('/trivia');
  return /Places (\d+) true · (\d+) false/.exec(text).slice(1).map(Number);
}

test('the form shows the verse of a typed reference', async () => {
  const {id} = await addQuestion({reference: 'jn 11 35'});
  assert.match(
    (await editor.get(`/trivia/${id}`)).text,
    /John 11:35 · KJV Jesus wept\./,
  );
});

test('a statement that differs only in case and punctuation is refused', async () => {
  const {statement} = await addQuestion();
  const {text} = await editor.post(
    '/trivia/new',
    createQuestionFields({statement: `${statement.toUpperCase()}!`}),
  );
  assert.match(text, /already says this/);
});

test('search ignores case, word order and the kind of apostrophe', async () => {
  await addQuestion({statement: 'Zelophehad’s heirs numbered five.'});
  const {text} = await editor.get("/trivia?search=heirs+ZELOPHEHAD'S");
  assert.match(text, /1 question .*Zelophehad’s heirs/);
});

for (const search of ['%', '.*', '[a', '\\w', '***:a']) {
  test(`search treats ${search} as text`, async () => {
    const {text} = await editor.get('/trivia', {search});
    assert.match(text, /No question matches/);
  });
}

test('filters narrow the list to one side of a category', async () => {
  const [, falseCount] = await readPlacesBalance();
  const {text} = await editor.get('/trivia?category=places&isTrue=false');
  assert.ok(text.includes(` ${falseCount} questions`));
});

test('the balance counts a new question', async () => {
  const [trueCount, falseCount] = await readPlacesBalance();
  await addQuestion({category: 'places', isTrue: 'false'});
  assert.deepEqual(await readPlacesBalance(), [trueCount, falseCount + 1]);
});

test('a stale save is a conflict that shows both versions', async () => {
  const {id, version} = await addQuestion();
  await editor.post(
    `/trivia/${id}`,
    createQuestionFields({version, explanation: 'First'}),
  );
  const {text} = await editor.post(
    `/trivia/${id}`,
    createQuestionFields({version, explanation: 'Second'}),
  );
  assert.match(text, /Second Their version: First/);
});

test('retiring a question keeps past games', async () => {
  const member = await server.signUpMember();
  const {answers, xpEarned} = await playGame(member);
  await editor.post(`/trivia/${answers[0].questionId}/retire`);
  assert.equal((await member.get('/stats')).body.xp, xpEarned);
});

test('a retired question is not dealt until it is restored', async () => {
  const member = await server.signUpMember();
  // A missed question is always in the member's next deal.
  const [{questionId}] = (await playGame(member, {outcomes: [false]})).answers;
  const isDealt = async () =>
    (await dealQuestions(member)).some(({id}) => id === questionId);
  await editor.post(`/trivia/${questionId}/retire`);
  assert.equal(await isDealt(), false);
  await editor.post(`/trivia/${questionId}/restore`);
  assert.equal(await isDealt(), true);
});
