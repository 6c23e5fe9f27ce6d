import {getLocalDate} from '@threefold/rules/localDates.js';
import {formatBestKey} from '@threefold/rules/trivia/stats.js';
import {countStreakDays} from '@threefold/rules/trivia/streaks.js';
import {desc, eq, max, sum} from 'drizzle-orm';
import {gameSessions} from './tables.js';

const RECENT_GAME_COUNT = 20;

function listTotals(transaction, userId) {
  return transaction
    .select({
      mode: gameSessions.mode,
      category: gameSessions.category,
      xp: sum(gameSessions.xpEarned).mapWith(Number),
      bestScore: max(gameSessions.xpEarned),
    })
    .from(gameSessions)
    .where(eq(gameSessions.userId, userId))
    .groupBy(gameSessions.mode, gameSessions.category);
}

async function listPlayedDates(transaction, userId) {
  const rows = await transaction
    .selectDistinct({date: gameSessions.playedDate})
    .from(gameSessions)
    .where(eq(gameSessions.userId, userId))
    .orderBy(gameSessions.playedDate);
  return rows.map(({date}) => date);
}

async function getLastTimeZone(db, userId) {
  const [lastGame] = await db
    .select({timeZone: gameSessions.timeZone})
    .from(gameSessions)
    .where(eq(gameSessions.userId, userId))
    .orderBy(desc(gameSessions.endedAt))
    .limit(1);
  return lastGame?.timeZone ?? 'UTC';
}

function listRecentGames(transaction, userId) {
  return transaction
    .select({id: gameSessions.id})
    .from(gameSessions)
    .where(eq(gameSessions.userId, userId))
    .orderBy(desc(gameSessions.receivedAt))
    .limit(RECENT_GAME_COUNT);
}

/**
 * Derives the stats from the stored games, so their order of arrival has no
 * effect. `timeZone` defines today, and defaults to the zone of the last game.
 */
export async function getPlayerStats({db, clock}, userId, timeZone) {
  // One snapshot, so that `xp` includes every game in `recentGameIds`.
  const {totals, playedDates, recentGames} = await db.transaction(
    async (transaction) => ({
      totals: await listTotals(transaction, userId),
      playedDates: await listPlayedDates(transaction, userId),
      recentGames: await listRecentGames(transaction, userId),
    }),
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
  const today = getLocalDate(
    clock.now(),
    timeZone ?? (await getLastTimeZone(db, userId)),
  );

  return {
    userId,
    xp: totals.reduce((xp, total) => xp + total.xp, 0),
    streakDays: countStreakDays(playedDates, today),
    lastPlayedDate: playedDates.at(-1) ?? null,
    bests: Object.fromEntries(
      totals.map((total) => [formatBestKey(total), total.bestScore]),
    ),
    playedDates,
    recentGameIds: recentGames.map(({id}) => id),
  };
}
