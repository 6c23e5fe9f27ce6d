import {addDays} from '../localDates.js';

/**
 * Counts the consecutive dates that end `playedDates` (distinct, ascending), or
 * returns 0 if a whole day has passed since. After westward travel the last
 * date can be later than `today`.
 */
export function countStreakDays(playedDates, today) {
  const lastDate = playedDates.at(-1);
  if (!lastDate || lastDate < addDays(today, -1)) {
    return 0;
  }
  let dayCount = 1;
  while (playedDates.at(-1 - dayCount) === addDays(lastDate, -dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}
