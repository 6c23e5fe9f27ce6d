import {DeviceEventEmitter, NativeModules} from 'react-native';

NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
};
// The library looks its native module up on import.
const {network} = require('../../../device/network.js');

const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
const listener = jest.fn();
let unsubscribe;

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  listener.mockClear();
  unsubscribe = network.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  emitState({type: 'wifi', isConnected: true});
  unsubscribe();
});

test('a new listener receives the current state', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a lost connection is reported', () => {
  emitState({type: 'none', isConnected: false});

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state counts as connected', () => {
  emitState({type: 'none', isConnected: false});
  emitState({type: 'unknown', isConnected: null});

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('no reachability probe is sent', async () => {
  await jest.advanceTimersByTimeAsync(5 * 60 * 1000);

  expect(fetchSpy).not.toHaveBeenCalled();
});
