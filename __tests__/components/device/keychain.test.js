import {NativeModules} from 'react-native';

const nativeKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(async ({service}) => ({service})),
  resetGenericPasswordForOptions: jest.fn(async () => true),
};
NativeModules.RNKeychainManager = nativeKeychain;
// The library looks its native module up on import.
const {keychain} = require('../../../device/keychain.js');

test('a secret is stored for this device only, without a biometric prompt', async () => {
  await keychain.setSecret('sessionToken', 'token-1');

  expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({
      service: 'sessionToken',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'sessionToken',
    'token-1',
  );
});

test('a refused write rejects without quoting the secret', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(keychain.setSecret('appPin', '1234')).rejects.toThrow(
    new Error('The keychain did not store the secret "appPin"'),
  );
});

test('a secret is read from the service of its own name', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockImplementationOnce(
    async ({service}) => ({password: `value of ${service}`}),
  );

  expect(await keychain.getSecret('appPin')).toBe('value of appPin');
});

test('a missing secret is null', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValueOnce(false);

  expect(await keychain.getSecret('appPin')).toBeNull();
});

test('removing a secret resets only its own service', async () => {
  await keychain.removeSecret('appPin');

  expect(nativeKeychain.resetGenericPasswordForOptions.mock.calls).toEqual([
    [{service: 'appPin'}],
  ]);
});
