import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import Papa from 'papaparse';
import {signInNewEditor} from '../../support/backOfficeClient.js';
import {createGameBody, dealQuestions} from '../../support/games.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let editor;
let member;
let cards;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
beforeEach(async () => {
  member = await server.signUpMember();
  cards = await dealQuestions(member);
});
after(() => server.close());

async function findQuestionId({statement}) {
  const questions = await server.features.trivia.listStatements();
  return questions.find((question) => question.statement === statement).id;
}

async function setAnswer(card, isTrue) {
  const path = `/trivia/${await findQuestionId(card)}`;
  const {status} = await editor.submitForm(path, {...card, isTrue});
  assert.equal(status, 303);
}

async function recordGame(playedCards, options) {
  const body = createGameBody(playedCards, options);
  return (await member.post('/game-sessions', body)).body;
}

/** Returns the current card for the question of `card`. A miss is always redealt. */
async function redealCard(card) {
  await recordGame([card], {outcomes: [false]});
  const dealtCards = await dealQuestions(member);
  return dealtCards.find(({statement}) => statement === card.statement);
}

test('a Sudden Death game dealt before a reversal is graded as dealt', async () => {
  await setAnswer(cards[0], !cards[0].isTrue);

  const {xpEarned} = await recordGame(cards, {
    mode: 'sudden-death',
    outcomes: [true, true, false],
  });

  assert.equal(xpEarned, 20);
});

test('a game dealt before an import reversed an answer is graded as dealt', async () => {
  const row = {...cards[0], isTrue: !cards[0].isTrue};
  await editor.importFile('trivia', Papa.unparse([row]));

  assert.equal((await recordGame(cards)).xpEarned, 10);
});

test('a game dealt after a reversal is graded by the new answer', async () => {
  const newAnswer = !cards[0].isTrue;
  await setAnswer(cards[0], newAnswer);

  const {answers} = await recordGame([await redealCard(cards[0])]);

  assert.deepEqual(
    [answers[0].answer, answers[0].isCorrect],
    [newAnswer, true],
  );
});

test('a game dealt between two reversals is graded as dealt', async () => {
  await setAnswer(cards[0], !cards[0].isTrue);
  const reversedCard = await redealCard(cards[0]);
  await setAnswer(cards[0], cards[0].isTrue);

  assert.equal((await recordGame([reversedCard])).xpEarned, 10);
});

test('a game that holds both cards of one question is recorded', async () => {
  await setAnswer(cards[0], !cards[0].isTrue);
  const bothCards = [cards[0], await redealCard(cards[0])];

  const {correct} = await recordGame(bothCards, {outcomes: [true, true]});

  assert.equal(correct, 2);
});
