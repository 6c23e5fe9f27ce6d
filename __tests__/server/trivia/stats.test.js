import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {playGame} from '../../support/games.js';
import {startTestServer} from '../../support/testServer.js';

const NOW = Date.parse('2027-01-13T06:30:00Z');

let server;
let member;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime(NOW);
  member = await server.signUpMember();
});
after(() => server.close());

const getStats = async (query = '') =>
  (await member.get(`/stats${query}`)).body;
const playOnDate = (date) =>
  playGame(member, {endedAt: `${date}T12:00:00-05:00`});
const playNow = (options) =>
  playGame(member, {endedAt: new Date(NOW).toISOString(), ...options});

test('a new member has empty stats', async () => {
  assert.deepEqual(await getStats(), {
    userId: member.user.id,
    xp: 0,
    streakDays: 0,
    lastPlayedDate: null,
    bests: {},
    playedDates: [],
    recentGameIds: [],
  });
});

test('Monday in New York, then Tuesday at 22:00 in Los Angeles, is a streak of 2', async () => {
  await playGame(member, {
    endedAt: '2027-01-11T09:00:00-05:00',
    timeZone: 'America/New_York',
  });
  await playGame(member, {
    endedAt: '2027-01-12T22:00:00-08:00',
    timeZone: 'America/Los_Angeles',
  });

  const {streakDays, lastPlayedDate} = await getStats();

  assert.equal(streakDays, 2);
  assert.equal(lastPlayedDate, '2027-01-12');
});

test('two games on one day add one day to the streak', async () => {
  await playOnDate('2027-01-12');
  await playOnDate('2027-01-12');

  assert.equal((await getStats()).streakDays, 1);
});

test('a phone clock that is ahead does not count a game for tomorrow', async () => {
  server.clock.setTime(Date.parse('2027-01-13T23:57:00-05:00'));

  await playGame(member, {endedAt: '2027-01-14T00:01:00-05:00'});

  assert.equal((await getStats()).lastPlayedDate, '2027-01-13');
});

test('a late result fills the gap in a streak', async () => {
  await playOnDate('2027-01-10');
  await playOnDate('2027-01-12');
  assert.equal((await getStats()).streakDays, 1);

  await playOnDate('2027-01-11');

  assert.equal((await getStats()).streakDays, 3);
});

test('the streak is 0 once a day is missed in the zone of the last game', async () => {
  await playOnDate('2027-01-11');

  assert.equal((await getStats()).streakDays, 0);
});

test('the timeZone parameter defines today', async () => {
  await playOnDate('2027-01-11');

  assert.equal((await getStats('?timeZone=America/Los_Angeles')).streakDays, 1);
});

test('the best score is kept for each mode and category', async () => {
  await playNow({outcomes: [true, true, true]});
  await playNow({outcomes: [true]});
  await playNow({mode: 'timed', outcomes: [true, true]});
  await playNow({category: 'places', outcomes: [true]});

  assert.deepEqual((await getStats()).bests, {
    'classic:people': 30,
    'timed:people': 20,
    'classic:places': 10,
  });
});
