import moment from 'moment-timezone';
import {getUnlockTimeMs} from './pacing.js';

// iOS keeps at most 64 pending notifications. Each launch schedules them afresh.
export const SCHEDULED_DAY_COUNT = 42;

/** `weekdays` runs from Monday to Sunday. */
export const DEFAULT_REMINDER_SETTINGS = {
  isEnabled: false,
  hasTimePerWeekday: false,
  time: {hour: 19, minute: 0},
  weekdays: Array.from({length: 7}, () => ({isEnabled: true, time: null})),
};

export function getReminderTime(settings, weekdayIndex) {
  const weekdayTime = settings.hasTimePerWeekday
    ? settings.weekdays[weekdayIndex].time
    : null;
  return weekdayTime ?? settings.time;
}

/**
 * Returns at most one `{date, timestamp}` for each coming day, leaving out a day
 * on which no active plan has a lesson still to do.
 */
export function listReminders({settings, enrollments, nowMs, timeZone}) {
  const activeEnrollments = enrollments.filter(
    ({status}) => status === 'active',
  );
  if (!settings.isEnabled || activeEnrollments.length === 0) {
    return [];
  }
  const dueTimeMs = Math.min(...activeEnrollments.map(getUnlockTimeMs));
  const today = moment.tz(nowMs, timeZone).format('YYYY-MM-DD');
  const reminders = [];

  for (let dayOffset = 0; dayOffset < SCHEDULED_DAY_COUNT; dayOffset++) {
    const day = moment.utc(today).add(dayOffset, 'days');
    const weekdayIndex = day.isoWeekday() - 1;
    const localTime = day
      .set(getReminderTime(settings, weekdayIndex))
      .format('YYYY-MM-DD HH:mm');
    const timestamp = moment.tz(localTime, timeZone).valueOf();
    if (
      settings.weekdays[weekdayIndex].isEnabled &&
      timestamp > nowMs &&
      timestamp >= dueTimeMs
    ) {
      reminders.push({date: day.format('YYYY-MM-DD'), timestamp});
    }
  }
  return reminders;
}
