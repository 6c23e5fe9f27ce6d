import moment from 'moment-timezone';

// A date is a 'YYYY-MM-DD' string. Date arithmetic runs in UTC, where every day
// has 24 hours, so daylight saving cannot affect it.
const DATE_FORMAT = 'YYYY-MM-DD';
const MIDNIGHT = {hour: 0, minute: 0};

export function getLocalDate(time, timeZone) {
  return moment.tz(time, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns 0 for a Monday, up to 6 for a Sunday. */
export function getWeekdayIndex(date) {
  return moment.utc(date).isoWeekday() - 1;
}

/** Returns the epoch milliseconds of `timeOfDay` on `date` in `timeZone`. */
export function getLocalTimeMs(date, timeZone, timeOfDay = MIDNIGHT) {
  const localTime = moment.utc(date).set(timeOfDay).format('YYYY-MM-DD HH:mm');
  return moment.tz(localTime, timeZone).valueOf();
}
