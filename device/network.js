import NetInfo from '@react-native-community/netinfo';

// The default reachability probe sends a request to Google every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener(isConnected)` with the current state and on each change. */
  subscribe: (listener) =>
    // `isConnected` is null while unknown, which must not block requests.
    NetInfo.addEventListener(({isConnected}) => listener(isConnected ?? true)),
};
