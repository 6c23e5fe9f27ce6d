import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useServices} from '../app/dataLayerContext.js';
import {useToast} from '../app/toasts.js';
import {getText} from '../localization/index.js';

/** Speaks `record` verse by verse, until it changes or the screen loses focus. */
export function useReadAloud(record) {
  const {speech} = useServices();
  const {showToast} = useToast();
  const [spokenVerse, setSpokenVerse] = useState(null);
  const controllerRef = useRef(null);

  const stopReading = useCallback(() => {
    if (controllerRef.current) {
      controllerRef.current.abort();
      controllerRef.current = null;
      speech.stop();
      setSpokenVerse(null);
    }
  }, [speech]);

  async function speakVerses(verses, signal) {
    for (const verse of verses) {
      setSpokenVerse(verse.n);
      const isFinished = await speech.speak(verse.text);
      if (!isFinished || signal.aborted) {
        return;
      }
    }
  }

  async function startReading(firstVerseNumber) {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      await speakVerses(
        record.verses.filter(({n}) => n >= firstVerseNumber),
        controller.signal,
      );
    } catch {
      showToast(getText('reader.speech.unavailable'));
    }
    if (!controller.signal.aborted) {
      stopReading();
    }
  }

  useEffect(() => stopReading, [record, stopReading]);
  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  return {spokenVerse, startReading, stopReading};
}
