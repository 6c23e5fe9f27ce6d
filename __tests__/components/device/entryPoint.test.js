import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {createStandInServices} from '../../../dev/device/standInServices.js';

jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({}));

// Members through which tests control the stand-ins.
const STAND_IN_CONTROLS = ['clock.setTime', 'network.setConnected'];

NativeModules.AppPrivacy = {
  deleteSharedFiles: jest.fn(),
  setScreenPrivacy: jest.fn(),
};
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index.js');
const [, getRootComponent] = registerComponent.mock.lastCall;
const PhoneApp = getRootComponent();
const {services} = PhoneApp().props;

function listMethodNames(servicesByName) {
  return Object.entries(servicesByName).flatMap(([name, service]) =>
    typeof service === 'function'
      ? name
      : Object.keys(service).map((method) => `${name}.${method}`),
  );
}

test('a new installation starts on Welcome', async () => {
  render(<PhoneApp />);

  expect(await screen.findByTestId('welcome.signIn')).toBeOnTheScreen();
});

test('every method of the stand-ins has a real implementation', () => {
  const realMethodNames = listMethodNames(services);

  const missingNames = listMethodNames(createStandInServices()).filter(
    (name) => !realMethodNames.includes(name),
  );

  expect(missingNames).toEqual(STAND_IN_CONTROLS);
});

test('screen privacy calls the native module', () => {
  services.screenPrivacy.setEnabled(true);

  expect(NativeModules.AppPrivacy.setScreenPrivacy).toHaveBeenCalledWith(true);
});

test('a launch deletes files left by an earlier export', () => {
  expect(NativeModules.AppPrivacy.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
