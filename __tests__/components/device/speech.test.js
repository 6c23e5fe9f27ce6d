import Speech from '@mhpdev/react-native-speech';
import {DeviceEventEmitter} from 'react-native';
import {getLocales} from 'react-native-localize';
import {speech} from '../../../device/speech.js';

jest.mock('react-native-localize', () => ({getLocales: jest.fn(() => [])}));
jest.mock('@mhpdev/react-native-speech', () => {
  const emitter = require('react-native').DeviceEventEmitter;
  return {
    speak: jest.fn(async () => 'current'),
    stop: jest.fn(async () => {}),
    onFinish: (listener) => emitter.addListener('finish', listener),
    onStopped: (listener) => emitter.addListener('stopped', listener),
    onError: (listener) => emitter.addListener('error', listener),
  };
});

function emitEvent(eventName, id = 'current') {
  DeviceEventEmitter.emit(eventName, {id});
}

test('a finished utterance resolves to true', async () => {
  const result = speech.speak('Jesus wept.');
  emitEvent('finish');

  expect(await result).toBe(true);
});

test('stopping resolves to false without an event from the engine', async () => {
  const result = speech.speak('Jesus wept.');
  speech.stop();

  expect(await result).toBe(false);
  expect(Speech.stop).toHaveBeenCalled();
});

test('a late event of an earlier utterance is ignored', async () => {
  const result = speech.speak('Jesus wept.');
  emitEvent('stopped', 'earlier');
  emitEvent('finish');

  expect(await result).toBe(true);
});

test('a synthesis error rejects', async () => {
  const result = speech.speak('Jesus wept.');
  emitEvent('error');

  await expect(result).rejects.toThrow('Speech synthesis failed');
});

test('a missing engine rejects', async () => {
  Speech.speak.mockRejectedValueOnce(new Error('No engine'));

  await expect(speech.speak('Jesus wept.')).rejects.toThrow('No engine');
});

test('no listener outlives its utterance', async () => {
  const result = speech.speak('Jesus wept.');
  emitEvent('finish');
  await result;

  expect(DeviceEventEmitter.listenerCount('finish')).toBe(0);
});

test.each([
  [['fr-FR', 'en-GB'], 'en-GB'],
  [['fr-FR'], 'en-US'],
])('a device set to %j speaks %s', async (languageTags, expectedLanguage) => {
  getLocales.mockReturnValueOnce(
    languageTags.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    })),
  );

  const result = speech.speak('Jesus wept.');
  emitEvent('finish');
  await result;

  expect(Speech.speak.mock.lastCall[1].language).toBe(expectedLanguage);
});
