import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getLocalDate} from '@threefold/rules/localDates.js';
import {addGameSession} from '@threefold/rules/trivia/stats.js';
import {countStreakDays} from '@threefold/rules/trivia/streaks.js';
import fc from 'fast-check';

const MINUTE_MS = 60000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const PROPERTY_OPTIONS = {seed: 412, numRuns: 500};
const EMPTY_STATS = {xp: 0, bests: {}, playedDates: [], recentGameIds: []};

// Includes half-hour shifts, shifts at midnight and both sides of the date line.
const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
// Daylight-saving changes in TIME_ZONES, a year boundary and a leap day.
const BOUNDARY_DATES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
  '2028-01-01',
  '2028-02-29',
];
const DATE_FORMATS = new Map(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', {timeZone}),
  ]),
);

function computeStreak(games, now) {
  const stats = games
    .map(({time, timeZone}, id) => ({
      id,
      xpEarned: 0,
      playedDate: getLocalDate(time, timeZone),
    }))
    .reduce(addGameSession, EMPTY_STATS);
  return countStreakDays(
    stats.playedDates,
    getLocalDate(now.time, now.timeZone),
  );
}

/** A reference model that uses Intl and a running counter instead of moment. */
function computeExpectedStreak(games, now) {
  const getDayNumber = ({time, timeZone}) =>
    Date.parse(DATE_FORMATS.get(timeZone).format(time)) / DAY_MS;
  let streak = 0;
  let lastDay = -Infinity;
  for (const day of games
    .map(getDayNumber)
    .sort((first, second) => first - second)) {
    if (day > lastDay) {
      streak = day === lastDay + 1 ? streak + 1 : 1;
      lastDay = day;
    }
  }
  return getDayNumber(now) > lastDay + 1 ? 0 : streak;
}

function createInstantArbitrary(date, minDays, maxDays) {
  return fc.record({
    time: fc
      .noBias(fc.integer({min: minDays * DAY_MS, max: maxDays * DAY_MS}))
      .map((offsetMs) => Date.parse(date) + offsetMs),
    timeZone: fc.constantFrom(...TIME_ZONES),
  });
}

function createNewYorkInstant(timestamp) {
  return {time: Date.parse(timestamp), timeZone: 'America/New_York'};
}

test('games in any order, zone and daylight-saving period match the reference model', () => {
  const history = fc.constantFrom(...BOUNDARY_DATES).chain((date) =>
    fc.record({
      games: fc.array(createInstantArbitrary(date, -3, 3)),
      now: createInstantArbitrary(date, 3, 4),
    }),
  );

  fc.assert(
    fc.property(history, ({games, now}) => {
      assert.equal(
        computeStreak(games, now),
        computeExpectedStreak(games, now),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('two games over 24 hours apart on a 25-hour day count once', () => {
  const games = ['2027-11-07T00:10-04:00', '2027-11-07T23:30-05:00'].map(
    createNewYorkInstant,
  );

  assert.equal(computeStreak(games, games[1]), 1);
});

test('missing a 23-hour day resets the streak', () => {
  const games = ['2027-03-13T23:50-05:00', '2027-03-15T00:10-04:00'].map(
    createNewYorkInstant,
  );

  assert.equal(computeStreak(games, games[1]), 1);
});

test('a streak that ends yesterday still counts', () => {
  assert.equal(countStreakDays(['2027-01-01', '2027-01-02'], '2027-01-03'), 2);
});

test('a streak is 0 once a day has been missed', () => {
  assert.equal(countStreakDays(['2027-01-01', '2027-01-02'], '2027-01-04'), 0);
});
