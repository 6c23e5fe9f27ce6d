/** The key of a mode and category in `stats.bests`, such as "classic:people". */
export function formatBestKey({mode, category}) {
  return `${mode}:${category}`;
}

export function getBestScore(stats, {mode, category}) {
  return stats.bests[formatBestKey({mode, category})] ?? 0;
}

/** Returns `stats` with `session` included, unless it already is. */
export function addGameSession(stats, session) {
  if (stats.recentGameIds.includes(session.id)) {
    return stats;
  }
  const bestScore = Math.max(getBestScore(stats, session), session.xpEarned);
  return {
    xp: stats.xp + session.xpEarned,
    bests: {...stats.bests, [formatBestKey(session)]: bestScore},
    playedDates: [
      ...new Set([...stats.playedDates, session.playedDate]),
    ].sort(),
    recentGameIds: [session.id, ...stats.recentGameIds],
  };
}
