import {useServices} from '../../logic/app/dataLayerContext.js';
import {useToast} from '../../logic/app/toasts.js';
import {useEnrollments} from '../../logic/learn/enrollments.js';
import {
  useNotificationPermissionQuery,
  useReminderSettings,
} from '../../logic/learn/reminders.js';

export function useReminders() {
  const {notifications} = useServices();
  const {showError} = useToast();
  const {settings, isLoaded, saveSettings} = useReminderSettings();
  const permissionQuery = useNotificationPermissionQuery();
  const enrollments = useEnrollments();

  function updateSettings(changes) {
    return saveSettings({...settings, ...changes}).catch(showError);
  }

  return {
    settings,
    isLoaded,
    isPermissionRefused: settings.isEnabled && permissionQuery.data === false,
    hasActivePlan: enrollments.some(({status}) => status === 'active'),
    updateSettings,
    openPhoneSettings: () => notifications.openSettings().catch(showError),
    // The choice is kept after a refusal, so reminders begin once they are allowed.
    async setEnabled(isEnabled) {
      if (isEnabled) {
        await notifications.requestPermission().catch(showError);
        await permissionQuery.refetch();
      }
      await updateSettings({isEnabled});
    },
    updateWeekday: (weekdayIndex, changes) =>
      updateSettings({
        weekdays: settings.weekdays.map((weekday, index) =>
          index === weekdayIndex ? {...weekday, ...changes} : weekday,
        ),
      }),
  };
}
