/** The key of a mode and category in `stats.bests`, such as "classic:people". */
export function formatBestKey({mode, category}) {
  return `${mode}:${category}`;
}

export function getBestScore(stats, {mode, category}) {
  return stats.bests[formatBestKey({mode, category})] ?? 0;
}
