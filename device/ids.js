import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. It comes from `Math.random`, so it is unsuitable as a secret. */
export function createId() {
  return uuid.v4();
}
