import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {createGameBody, dealQuestions} from '../../support/games.js';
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

const collectIds = (questions) => new Set(questions.map(({id}) => id));

async function fetchPages(mode) {
  const pages = [];
  let page = {cursor: '', hasMore: true};
  while (page.hasMore) {
    page = (
      await member.get(
        `/trivia/questions?category=people&mode=${mode}&cursor=${page.cursor}`,
      )
    ).body;
    pages.push(page);
  }
  return pages;
}

async function dealAllPages(mode) {
  return (await fetchPages(mode)).flatMap(({items}) => items);
}

async function listPeopleQuestions() {
  return (await dealAllPages('timed')).filter(
    ({category}) => category === 'people',
  );
}

async function recordAnswers(questions, isCorrect, overrides) {
  const outcomes = questions.map(() => isCorrect);
  const response = await member.post(
    '/game-sessions',
    createGameBody(questions, {mode: 'timed', outcomes, ...overrides}),
  );
  assert.equal(response.status, 200);
  return response.body;
}

test('Classic deals 20 different questions of the category', async () => {
  const {body} = await member.get(
    '/trivia/questions?category=places&mode=classic',
  );

  assert.equal(collectIds(body.items).size, 20);
  assert.ok(body.items.every(({category}) => category === 'places'));
  assert.equal(body.hasMore, false);
});

test('ten Classic games cover the category without a repeat', async () => {
  const dealtQuestions = [];
  for (let gameIndex = 0; gameIndex < 10; gameIndex++) {
    const questions = await dealQuestions(member);
    await recordAnswers(questions, true);
    dealtQuestions.push(...questions);
  }

  assert.equal(collectIds(dealtQuestions).size, 200);
});

test('missed questions fill half of a game while unseen ones remain', async () => {
  const missedQuestions = await dealQuestions(member);
  await recordAnswers(missedQuestions, false);

  const dealtIds = collectIds(await dealQuestions(member));

  assert.equal(missedQuestions.filter(({id}) => dealtIds.has(id)).length, 10);
});

test('unseen and missed questions come before correctly answered ones', async () => {
  const questions = await listPeopleQuestions();
  await recordAnswers(questions.slice(3, 7), false);
  await recordAnswers(questions.slice(7), true);

  const dealtQuestions = await dealQuestions(member);

  assert.equal(dealtQuestions.length, 20);
  assert.deepEqual(
    collectIds(dealtQuestions.slice(0, 7)),
    collectIds(questions.slice(0, 7)),
  );
});

test('a late result does not replace a newer answer', async () => {
  const [question] = await dealQuestions(member);
  await recordAnswers([question], true);

  await recordAnswers([question], false, {endedAt: '2020-01-01T00:00:00Z'});

  assert.ok(!collectIds(await dealQuestions(member)).has(question.id));
});

for (const mode of ['timed', 'sudden-death']) {
  test(`${mode} pages through its category and then the rest, with no repeat`, async () => {
    const peopleQuestions = await listPeopleQuestions();
    await recordAnswers(peopleQuestions.slice(0, 30), false);
    await recordAnswers(peopleQuestions.slice(30, 100), true);

    const questions = await dealAllPages(mode);

    assert.deepEqual(
      collectIds(questions.slice(0, 200)),
      collectIds(peopleQuestions),
    );
    assert.equal(questions.length, 1000);
    assert.equal(collectIds(questions).size, 1000);
  });
}

test('no page before the last is empty', async () => {
  const pages = await fetchPages('timed');

  assert.ok(pages.slice(0, -1).every(({items}) => items.length > 0));
});

test('a game of the whole bank can be recorded', async () => {
  const questions = await dealAllPages('sudden-death');

  const session = await recordAnswers(questions, true, {mode: 'sudden-death'});

  assert.equal(session.xpEarned, 11000);
});

for (const [field, query] of [
  ['category', 'category=kings&mode=classic'],
  ['mode', 'category=people&mode=endless'],
  ['cursor', 'category=people&mode=timed&cursor=invalid'],
]) {
  test(`an invalid ${field} is refused`, async () => {
    const response = await member.get(`/trivia/questions?${query}`);

    assert.equal(response.status, 400);
    assert.deepEqual(Object.keys(response.body.error.fields), [field]);
  });
}
