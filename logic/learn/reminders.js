import {useQuery} from '@tanstack/react-query';
import {
  DEFAULT_REMINDER_SETTINGS,
  listReminders,
} from '@threefold/rules/plans/reminders.js';
import {useEffect} from 'react';
import {useServices} from '../app/dataLayerContext.js';
import {useAccount} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useStoredValue} from '../app/useStoredValue.js';
import {getText} from '../localization/index.js';
import {useEnrollments} from './enrollments.js';

export function useReminderSettings() {
  const {localData} = useAccount();
  const {value, isLoaded, saveValue} = useStoredValue(
    localData,
    'reminderSettings',
    DEFAULT_REMINDER_SETTINGS,
  );
  return {settings: value, isLoaded, saveSettings: saveValue};
}

/** Checked on every resume, since it can change in the phone's settings. */
export function useNotificationPermissionQuery() {
  const {notifications} = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });
}

// Anyone who holds the phone can read a notification, so it names no plan.
function createNotification({date, timestamp}) {
  return {
    id: `reminder-${date}`,
    title: getText('learn.reminders.notificationTitle'),
    body: getText('learn.reminders.notificationBody'),
    timestamp,
  };
}

/** Replaces the scheduled reminders on resume and after any relevant change. */
export function useReminderScheduling() {
  const {clock, locale, notifications} = useServices();
  const {showToast} = useToast();
  const {settings, isLoaded} = useReminderSettings();
  const enrollments = useEnrollments();
  const {data: hasPermission, dataUpdatedAt: permissionCheckedAt} =
    useNotificationPermissionQuery();

  useEffect(() => {
    if (!isLoaded || hasPermission === undefined) {
      return;
    }
    // The system fires notifications by the device clock, not the server's.
    const reminders = hasPermission
      ? listReminders({
          settings,
          enrollments,
          nowMs: clock.now(),
          timeZone: locale.getTimeZone(),
        })
      : [];
    notifications
      .replaceScheduled(reminders.map(createNotification))
      .catch(() => showToast(getText('learn.reminders.scheduleFailed')));
  }, [
    clock,
    enrollments,
    hasPermission,
    isLoaded,
    locale,
    notifications,
    permissionCheckedAt,
    settings,
    showToast,
  ]);
}
