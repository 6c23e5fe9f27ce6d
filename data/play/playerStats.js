import {queryOptions} from '@tanstack/react-query';
import {addGameSession} from '@threefold/rules/trivia/stats.js';

export const GAME_SESSION_KIND = 'gameSession';
const STATS_QUERY_KEY = ['private', 'playerStats'];

export function createStatsQuery({api}) {
  return queryOptions({
    queryKey: STATS_QUERY_KEY,
    // `streakDays` is not kept: it expires, so the app derives it from `playedDates`.
    async queryFn() {
      const {xp, bests, playedDates, recentGameIds} = await api.get('/stats');
      return {xp, bests, playedDates, recentGameIds};
    },
  });
}

/** Returns `stats` with the games that are waiting in `outboxEntries`. */
export function addPendingGames(stats, outboxEntries) {
  return outboxEntries
    .filter((entry) => entry.kind === GAME_SESSION_KIND && !entry.rejection)
    .reduce((total, entry) => addGameSession(total, entry.data), stats);
}

/** Returns the cached stats with pending games, or undefined if none are cached. */
export function getCurrentStats({queryClient, outbox}) {
  const stats = queryClient.getQueryData(STATS_QUERY_KEY);
  return stats && addPendingGames(stats, outbox.entries.getValue());
}

/** Adds each delivered game to the cached stats. Returns the unsubscribe function. */
export function trackGameDeliveries({queryClient, outbox}) {
  return outbox.addDeliveryListener(GAME_SESSION_KIND, async (session) => {
    // A request in flight may have been answered before `session` was stored.
    await queryClient.cancelQueries({queryKey: STATS_QUERY_KEY});
    queryClient.setQueryData(
      STATS_QUERY_KEY,
      (stats) => stats && addGameSession(stats, session),
    );
    queryClient.invalidateQueries({queryKey: STATS_QUERY_KEY});
  });
}
