import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export const keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      // iOS: never synced, and never restored to another device.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // Android: a Keystore key that needs no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },

  async removeSecret(name) {
    await resetGenericPassword({service: name});
  },
};
