import moment from 'moment-timezone';

// A date is a 'YYYY-MM-DD' string. Date arithmetic runs in UTC, where every day
// has 24 hours, so daylight saving cannot affect it.
const DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(time, timeZone) {
  return moment.tz(time, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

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
