import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from './dataLayerContext.js';

/** Feeds the device's network and foreground state to TanStack Query. */
export function useConnectivityTracking() {
  const {network} = useServices();

  useEffect(
    () =>
      network.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [network],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** Calls `callback` when the app returns to the foreground or reconnects. */
export function useResumeEffect(callback) {
  const handleChange = useEffectEvent((isAvailable) => {
    if (isAvailable) {
      callback();
    }
  });

  useEffect(() => focusManager.subscribe((value) => handleChange(value)), []);
  useEffect(() => onlineManager.subscribe((value) => handleChange(value)), []);
}
