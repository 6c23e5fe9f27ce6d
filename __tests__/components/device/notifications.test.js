import {Linking, Platform} from 'react-native';
import notifee, {AlarmType, AuthorizationStatus} from 'react-native-notify-kit';
import {notifications} from '../../../device/notifications.js';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const HOUR_MS = 60 * 60 * 1000;
const triggersById = new Map();

function createEntry(id, offsetMs = HOUR_MS) {
  return {id, title: 'Title', body: 'Body', timestamp: Date.now() + offsetMs};
}

beforeEach(() => {
  triggersById.clear();
  notifee.cancelTriggerNotifications.mockImplementation(async () =>
    triggersById.clear(),
  );
  notifee.createTriggerNotification.mockImplementation(async ({id}, trigger) =>
    triggersById.set(id, trigger),
  );
  notifee.isChannelBlocked.mockResolvedValue(false);
});

test('a reminder is an inexact alarm at its timestamp', async () => {
  const entry = createEntry('monday');

  await notifications.replaceScheduled([entry]);

  expect(triggersById.get('monday')).toMatchObject({
    timestamp: entry.timestamp,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('the last of two overlapping replacements wins', async () => {
  await Promise.all([
    notifications.replaceScheduled([
      createEntry('monday'),
      createEntry('tuesday'),
    ]),
    notifications.replaceScheduled([createEntry('friday')]),
  ]);

  expect([...triggersById.keys()]).toEqual(['friday']);
});

test('a reminder whose time has passed is skipped', async () => {
  await notifications.replaceScheduled([
    createEntry('past', 0),
    createEntry('future'),
  ]);

  expect([...triggersById.keys()]).toEqual(['future']);
});

test('a scheduling failure reaches the caller', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('Disk full'),
  );

  await expect(
    notifications.replaceScheduled([createEntry('monday')]),
  ).rejects.toThrow('Disk full');
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])(
  'with status %s, a permission request gives %s',
  async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await notifications.requestPermission()).toBe(expected);
  },
);

test('a blocked Android channel counts as no permission', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifications.hasPermission()).toBe(false);
});

test.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
])('the settings open on %s', async (platform, expectedMethod) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.openSettings();

  expect(expectedMethod).toHaveBeenCalledTimes(1);
});
