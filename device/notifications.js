import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {createTaskQueue} from '../data/taskQueue.js';
import {getText} from '../logic/localization/index.js';
import {LIGHT_COLORS} from '../styles/palette.js';

const ANDROID_CHANNEL_ID = 'reminders';
const ANDROID_OPTIONS = {
  channelId: ANDROID_CHANNEL_ID,
  color: LIGHT_COLORS.teal,
  pressAction: {id: 'default'},
  smallIcon: 'ic_notification',
};

// Overlapping replacements would interleave and leave stale reminders scheduled.
const runTask = createTaskQueue();

// The library requires a handler. A press only opens the app.
notifee.onBackgroundEvent(async () => {});

async function hasPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(ANDROID_CHANNEL_ID))
  );
}

async function requestPermission() {
  await notifee.requestPermission({badge: false, carPlay: false});
  return hasPermission();
}

function openSettings() {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

function scheduleNotification({id, title, body, timestamp}) {
  return notifee.createTriggerNotification(
    {id, title, body, android: ANDROID_OPTIONS, ios: {sound: 'default'}},
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm needs no permission, and this type also fires in Doze.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function replaceScheduled(entries) {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel({
    id: ANDROID_CHANNEL_ID,
    name: getText('learn.reminders.title'),
    sound: 'default',
  });
  for (const entry of entries) {
    // The library throws for a timestamp that has passed since it was computed.
    if (entry.timestamp > Date.now()) {
      await scheduleNotification(entry);
    }
  }
}

export const notifications = {
  hasPermission,
  requestPermission,
  openSettings,
  replaceScheduled: (entries) => runTask(() => replaceScheduled(entries)),
};
