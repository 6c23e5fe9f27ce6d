import Speech from '@mhpdev/react-native-speech';
import {getLocales} from 'react-native-localize';

const DEFAULT_LANGUAGE_TAG = 'en-US';

let resolveUtterance = null;

// The text is English whatever the device's language is.
function getVoiceOptions() {
  const english = getLocales().find(({languageCode}) => languageCode === 'en');
  return {
    language: english?.languageTag ?? DEFAULT_LANGUAGE_TAG,
    silentMode: 'ignore',
  };
}

/** Resolves to true if `text` was spoken to its end, and false if stopped. */
async function speak(text) {
  const subscriptions = [];

  try {
    return await new Promise((resolve, reject) => {
      const idPromise = Speech.speak(text, getVoiceOptions()).catch(reject);
      // An event can arrive before the id does, or belong to an earlier utterance.
      const createListener = (callback) => async (event) => {
        if (event.id === (await idPromise)) {
          callback();
        }
      };

      resolveUtterance = resolve;
      subscriptions.push(
        Speech.onFinish(createListener(() => resolve(true))),
        Speech.onStopped(createListener(() => resolve(false))),
        Speech.onError(
          createListener(() => reject(new Error('Speech synthesis failed'))),
        ),
      );
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

function stop() {
  // Android emits no event for an utterance that has not started.
  resolveUtterance?.(false);
  // Rejects only if there is no speech engine, and so nothing to stop.
  Speech.stop().catch(() => {});
}

export const speech = {speak, stop};
