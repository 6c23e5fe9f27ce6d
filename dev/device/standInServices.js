import {createObservable} from '../../data/observable.js';

const SPEECH_MS_PER_CHARACTER = 8;

function createStandInSpeech(recordCall) {
  let finishUtterance = null;

  return {
    speak(text) {
      recordCall('speak', text);
      return new Promise((resolve) => {
        finishUtterance = resolve;
        setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER, true);
      });
    },
    stop: () => finishUtterance?.(false),
  };
}

/**
 * Stand-ins for the device services that a browser or a test lacks. Their state
 * lives in `state` (`get` and `set`, as on a Map) so that it can outlast a
 * relaunch, and each outward action is appended to `calls`.
 */
export function createStandInServices({state = new Map(), onCall} = {}) {
  const calls = [];
  const isConnected = createObservable(state.get('isConnected') ?? true);
  const getClockOffsetMs = () => state.get('clockOffsetMs') ?? 0;
  const hasPermission = async () => state.get('notificationPermission') ?? true;

  async function recordCall(name, argument) {
    calls.push({name, argument});
    onCall?.(name, argument);
  }

  return {
    calls,
    state,
    createId: () => crypto.randomUUID(),
    clipboard: {copyText: (text) => recordCall('copyText', text)},
    clock: {
      now: () => Date.now() + getClockOffsetMs(),
      setTime: (timeMs) => state.set('clockOffsetMs', timeMs - Date.now()),
    },
    dialer: {
      dialNumber: (number) => recordCall('dialNumber', number),
      openUrl: (url) => recordCall('openUrl', url),
    },
    keychain: {
      getSecret: async (name) => state.get(`keychain.${name}`) ?? null,
      setSecret: async (name, value) => state.set(`keychain.${name}`, value),
      removeSecret: async (name) => state.set(`keychain.${name}`, null),
    },
    locale: {
      getCountry: () => state.get('country') ?? 'US',
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => false,
    },
    network: {
      subscribe(listener) {
        listener(isConnected.getValue());
        return isConnected.subscribe(() => listener(isConnected.getValue()));
      },
      setConnected(value) {
        state.set('isConnected', value);
        isConnected.setValue(value);
      },
    },
    notifications: {
      hasPermission,
      requestPermission: hasPermission,
      openSettings: () => recordCall('openSettings'),
      replaceScheduled: async (notifications) =>
        state.set('scheduledNotifications', notifications),
    },
    screenPrivacy: {
      setEnabled: (isEnabled) => state.set('screenPrivacy', isEnabled),
    },
    screenReader: {
      isEnabled: () => state.get('isScreenReaderEnabled') ?? false,
      subscribe: () => () => {},
    },
    share: {
      shareText: (text) => recordCall('shareText', text),
      deleteSharedFiles: () => recordCall('deleteSharedFiles'),
      shareFile: (file) => recordCall('shareFile', file),
    },
    speech: createStandInSpeech(recordCall),
  };
}
