import {
  addDays,
  getLocalDate,
  getLocalTimeMs,
  getWeekdayIndex,
} from '../localDates.js';
import {getUnlockTimeMs} from './pacing.js';

// iOS keeps at most 64 pending notifications. Each launch reschedules them.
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
  const today = getLocalDate(nowMs, timeZone);
  const reminders = [];

  for (let dayOffset = 0; dayOffset < SCHEDULED_DAY_COUNT; dayOffset++) {
    const date = addDays(today, dayOffset);
    const weekdayIndex = getWeekdayIndex(date);
    const timeOfDay = getReminderTime(settings, weekdayIndex);
    const timestamp = getLocalTimeMs(date, timeZone, timeOfDay);
    if (
      settings.weekdays[weekdayIndex].isEnabled &&
      timestamp > nowMs &&
      timestamp >= dueTimeMs
    ) {
      reminders.push({date, timestamp});
    }
  }
  return reminders;
}
