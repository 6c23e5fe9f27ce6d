import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {eq} from 'drizzle-orm';
import {triviaQuestions} from '../../../server/trivia/tables.js';
import {createGameBody, dealQuestions, playGame} from '../../support/games.js';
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

function retireCategory(category) {
  return server.db
    .update(triviaQuestions)
    .set({retiredAt: new Date()})
    .where(eq(triviaQuestions.category, category));
}

test('retired questions are not dealt, whether answered or not', async () => {
  await playGame(member, {category: 'people', outcomes: [true, false]});
  await retireCategory('people');

  const {body} = await member.get(
    '/trivia/questions?category=people&mode=timed',
  );

  assert.deepEqual(body, {items: [], cursor: null, hasMore: false});
});

test('a game dealt before its questions were retired is scored', async () => {
  const questions = await dealQuestions(member, {category: 'places'});
  await retireCategory('places');

  const {body} = await member.post(
    '/game-sessions',
    createGameBody(questions, {category: 'places'}),
  );

  assert.equal(body.xpEarned, 10);
});

test('retiring questions keeps the XP of past games', async () => {
  await playGame(member, {category: 'quotes'});

  await retireCategory('quotes');

  assert.equal((await member.get('/stats')).body.xp, 10);
});

test('loading content again does not restore retired questions', async () => {
  await retireCategory('old-testament');

  await server.features.trivia.loadContent();

  assert.deepEqual(
    await dealQuestions(member, {category: 'old-testament'}),
    [],
  );
});
