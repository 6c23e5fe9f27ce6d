import {playGame} from '../../__tests__/support/games.js';

const DAY_MS = 24 * 60 * 60000;

const SAMPLE_GAMES = [
  {
    daysAgo: 6,
    mode: 'classic',
    category: 'old-testament',
    cardCount: 20,
    missIndexes: [2, 6, 9, 13, 14, 18],
  },
  {
    daysAgo: 4,
    mode: 'classic',
    category: 'people',
    cardCount: 20,
    missIndexes: [7, 15, 18],
  },
  {
    daysAgo: 3,
    mode: 'timed',
    category: 'old-testament',
    cardCount: 13,
    missIndexes: [5, 10],
  },
  {
    daysAgo: 2,
    mode: 'sudden-death',
    category: 'quotes',
    cardCount: 9,
    missIndexes: [8],
  },
  {
    daysAgo: 1,
    mode: 'classic',
    category: 'new-testament',
    cardCount: 20,
    missIndexes: [11, 17],
  },
];

/** Gives `member` some best scores and a four-day streak that ends yesterday. */
export async function seedGames({member}) {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  for (const {
    daysAgo,
    mode,
    category,
    cardCount,
    missIndexes,
  } of SAMPLE_GAMES) {
    await playGame(member, {
      mode,
      category,
      outcomes: Array.from(
        {length: cardCount},
        (_, index) => !missIndexes.includes(index),
      ),
      endedAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
      timeZone,
    });
  }
}
