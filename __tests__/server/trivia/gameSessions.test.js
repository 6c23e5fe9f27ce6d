import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {createGameBody, dealQuestions, playGame} from '../../support/games.js';
import {startTestServer} from '../../support/testServer.js';

const MINUTE_MS = 60000;
const FIVE_CORRECT = Array(5).fill(true);

let server;
let member;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.signUpMember();
});
after(() => server.close());

const getStats = async () => (await member.get('/stats')).body;
const getFutureTimestamp = (minutes) =>
  new Date(server.clock.now() + minutes * MINUTE_MS).toISOString();

test('five correct answers in a row earn 55 XP', async () => {
  const {score, correct, xpEarned} = await playGame(member, {
    outcomes: FIVE_CORRECT,
  });

  assert.deepEqual(
    {score, correct, xpEarned},
    {score: 55, correct: 5, xpEarned: 55},
  );
});

test('scores and verdicts sent by the client are ignored', async () => {
  const body = createGameBody(await dealQuestions(member), {
    outcomes: [false],
    score: 999,
    xpEarned: 999,
  });
  body.answers[0].isCorrect = true;

  const response = await member.post('/game-sessions', body);

  assert.equal(response.body.xpEarned, 0);
});

test('a result sent five times at once counts once', async () => {
  const body = createGameBody(await dealQuestions(member), {
    outcomes: FIVE_CORRECT,
  });

  const responses = await Promise.all(
    Array.from({length: 5}, () => member.post('/game-sessions', body)),
  );

  assert.deepEqual(
    responses.map((response) => response.body.xpEarned),
    Array(5).fill(55),
  );
  assert.equal((await getStats()).xp, 55);
});

test('concurrent games over the same questions are all counted', async () => {
  const questions = await dealQuestions(member);
  const outcomes = questions.map(() => true);
  const bodies = [
    questions,
    questions.toReversed(),
    questions,
    questions.toReversed(),
  ].map((order) => createGameBody(order, {outcomes}));

  await Promise.all(bodies.map((body) => member.post('/game-sessions', body)));

  assert.equal((await getStats()).xp, 4 * 220);
});

test('the id of another member’s game is a 404', async () => {
  const {id} = await playGame(await server.signUpMember());

  const response = await member.post(
    '/game-sessions',
    createGameBody(await dealQuestions(member), {id}),
  );

  assert.equal(response.status, 404);
  assert.equal((await getStats()).xp, 0);
});

test('a Sudden Death game may end with its miss', async () => {
  const session = await playGame(member, {
    mode: 'sudden-death',
    outcomes: [true, true, false],
  });

  assert.equal(session.xpEarned, 20);
});

test('a Timed game may end with no answer', async () => {
  const session = await playGame(member, {mode: 'timed', outcomes: []});

  assert.equal(session.xpEarned, 0);
});

test('an end four minutes in the future is accepted', async () => {
  const endedAt = getFutureTimestamp(4);

  assert.equal((await playGame(member, {endedAt})).endedAt, endedAt);
});

const INVALID_GAMES = [
  [
    'a repeated question',
    /only once/,
    ([question]) =>
      createGameBody([question, question], {outcomes: [true, true]}),
  ],
  [
    'a question repeated in upper case',
    /only once/,
    ([question]) =>
      createGameBody([question, {...question, id: question.id.toUpperCase()}], {
        outcomes: [true, true],
      }),
  ],
  [
    'an unknown question',
    /do not recognise/,
    ([question]) =>
      createGameBody([question, {id: randomUUID(), isTrue: true}], {
        outcomes: [true, true],
      }),
  ],
  [
    '21 answers in Classic',
    /at most 20/,
    (questions) => createGameBody(questions, {outcomes: Array(21).fill(true)}),
  ],
  [
    'no answers in Classic',
    /at least one/,
    (questions) => createGameBody(questions, {outcomes: []}),
  ],
  [
    'an answer after a Sudden Death miss',
    /first wrong answer/,
    (questions) =>
      createGameBody(questions, {
        mode: 'sudden-death',
        outcomes: [false, true],
      }),
  ],
  [
    'an end six minutes in the future',
    /in the future/,
    (questions) => createGameBody(questions, {endedAt: getFutureTimestamp(6)}),
  ],
  [
    'an unknown time zone',
    /time zone/,
    (questions) => createGameBody(questions, {timeZone: 'Mars/Olympus'}),
  ],
  [
    'answers that are not a list',
    /list of answers/,
    (questions) => createGameBody(questions, {answers: null}),
  ],
];

for (const [description, expectedMessage, createBody] of INVALID_GAMES) {
  test(`a game with ${description} is refused and changes nothing`, async () => {
    const statsBefore = await getStats();
    const questions = await dealQuestions(member, {mode: 'timed'});

    const response = await member.post('/game-sessions', createBody(questions));

    assert.equal(response.status, 400);
    assert.match(response.body.error.message, expectedMessage);
    assert.deepEqual(await getStats(), statsBefore);
  });
}

test('the export holds the member’s own games only', async () => {
  await playGame(await server.signUpMember());
  const {id} = await playGame(member);

  const {gameSessions} = await server.features.trivia.exportMemberData(
    member.user.id,
  );

  assert.deepEqual(
    gameSessions.map((session) => session.id),
    [id],
  );
});
