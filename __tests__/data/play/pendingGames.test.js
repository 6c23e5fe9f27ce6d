import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addPendingGames,
  GAME_SESSION_KIND,
} from '../../../data/play/playerStats.js';

const STATS = {
  xp: 30,
  bests: {'classic:people': 30},
  playedDates: ['2027-01-12'],
  recentGameIds: ['received'],
};

function createEntry(id) {
  return {
    kind: GAME_SESSION_KIND,
    data: {
      id,
      mode: 'classic',
      category: 'people',
      xpEarned: 55,
      playedDate: '2027-01-11',
    },
  };
}

test('a pending game adds its XP, best score and date', () => {
  assert.deepEqual(addPendingGames(STATS, [createEntry('pending')]), {
    xp: 85,
    bests: {'classic:people': 55},
    playedDates: ['2027-01-11', '2027-01-12'],
    recentGameIds: ['pending', 'received'],
  });
});

test('a pending game that the server already received is not added again', () => {
  assert.deepEqual(addPendingGames(STATS, [createEntry('received')]), STATS);
});

test('a rejected game is not added', () => {
  const entry = {
    ...createEntry('rejected'),
    rejection: {code: 'invalid_request'},
  };

  assert.deepEqual(addPendingGames(STATS, [entry]), STATS);
});
