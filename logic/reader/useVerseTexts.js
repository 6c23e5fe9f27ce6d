import {formatReference} from '@threefold/rules/references.js';
import {PASSAGE_BATCH_MAX_REFERENCES} from '@threefold/rules/scripture/schemas.js';
import {useEffect, useEffectEvent, useState} from 'react';
import {splitIntoBatches} from '../../data/batches.js';
import {
  fetchVerseTexts,
  readCachedVerseTexts,
} from '../../data/reader/verseTexts.js';
import {useResumeEffect} from '../app/connectivity.js';
import {useAccount} from '../app/session.js';

const NO_TEXTS = new Map();

function listMissingLocations(locations, texts) {
  return locations.filter((location) => !texts.has(formatReference(location)));
}

/**
 * Loads the words of `locations`, a memoised array: from cached chapters, then
 * from the server. `texts` maps a reference to its text, or to null if omitted.
 */
export function useVerseTexts(translation, locations) {
  const {api, store} = useAccount();
  const [textsByTranslation, setTextsByTranslation] = useState({});
  const [error, setError] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const texts = textsByTranslation[translation] ?? NO_TEXTS;
  const retryLoad = () => setAttemptCount(attemptCount + 1);

  function addTexts(loadedTexts) {
    if (loadedTexts.size > 0) {
      setTextsByTranslation((current) => ({
        ...current,
        [translation]: new Map([
          ...(current[translation] ?? NO_TEXTS),
          ...loadedTexts,
        ]),
      }));
    }
  }

  const loadMissingTexts = useEffectEvent(async (signal) => {
    const missing = listMissingLocations(locations, texts);
    const cachedTexts = await readCachedVerseTexts(store, translation, missing);
    addTexts(cachedTexts);
    const uncached = listMissingLocations(missing, cachedTexts);
    for (const batch of splitIntoBatches(
      uncached,
      PASSAGE_BATCH_MAX_REFERENCES,
    )) {
      if (signal.aborted) {
        return;
      }
      addTexts(await fetchVerseTexts(api, translation, batch));
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    setError(null);
    loadMissingTexts(controller.signal).catch((loadError) => {
      if (!controller.signal.aborted) {
        setError(loadError);
      }
    });
    return () => controller.abort();
  }, [translation, locations, attemptCount]);
  useResumeEffect(retryLoad);

  return {texts, error, retryLoad};
}
