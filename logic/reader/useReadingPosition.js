import {useAccount} from '../app/session.js';
import {useStoredValue} from '../app/useStoredValue.js';

/** `position` is `{book, chapter, verse}`, or null before the first read. */
export function useReadingPosition() {
  const {localData} = useAccount();
  const {value, isLoaded, saveValue} = useStoredValue(
    localData,
    'readingPosition',
  );
  return {position: value, isLoaded, savePosition: saveValue};
}
