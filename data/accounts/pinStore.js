import {SECRET_NAMES} from '../session/session.js';

export const MAX_PIN_ATTEMPTS = 10;

/** The app PIN and its remaining attempts, in the keychain so that a relaunch keeps both. */
export function createPinStore(keychain) {
  const writeRecord = (record) =>
    keychain.setSecret(SECRET_NAMES.pin, JSON.stringify(record));
  const savePin = (pin) =>
    writeRecord({pin, remainingAttemptCount: MAX_PIN_ATTEMPTS});

  return {
    savePin,
    hasPin: async () => Boolean(await keychain.getSecret(SECRET_NAMES.pin)),
    removePin: () => keychain.removeSecret(SECRET_NAMES.pin),

    /** Resolves to `{isCorrect, remainingAttemptCount}`. */
    async verifyPin(pin) {
      const record = JSON.parse(await keychain.getSecret(SECRET_NAMES.pin));
      if (pin === record.pin && record.remainingAttemptCount > 0) {
        await savePin(pin);
        return {isCorrect: true, remainingAttemptCount: MAX_PIN_ATTEMPTS};
      }
      const remainingAttemptCount = Math.max(
        0,
        record.remainingAttemptCount - 1,
      );
      await writeRecord({...record, remainingAttemptCount});
      return {isCorrect: false, remainingAttemptCount};
    },
  };
}
