const PREFERENCES_KEY = 'preferences';

export const DEFAULT_PREFERENCES = {
  fontSize: 18,
  fontFamily: 'serif',
  lineSpacing: 'normal',
  theme: 'system',
};

export async function loadPreferences(store) {
  return {
    ...DEFAULT_PREFERENCES,
    ...(await store.device.read(PREFERENCES_KEY)),
  };
}

export function savePreferences(store, preferences) {
  return store.device.write(PREFERENCES_KEY, preferences);
}
