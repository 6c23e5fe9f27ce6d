import {useEffect, useState} from 'react';
import {
  useAdjacentChapterPrefetch,
  useChapter,
} from '../../logic/reader/useChapter.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {useReadAloud} from '../../logic/reader/useReadAloud.js';

/**
 * `initialLocation` and the argument of `onLocationChange` are in standard
 * numbering. Everything returned is in the translation's own.
 */
export function useChapterPage({initialLocation, onLocationChange}) {
  const {translationId, revision, numbering} = useCurrentTranslation();
  const [standardLocation, setStandardLocation] = useState(initialLocation);
  // Distinguishes reopening the current chapter from scrolling within it.
  const [openCount, setOpenCount] = useState(0);
  const location = numbering.getLocalLocation(standardLocation);
  const chapterQuery = useChapter({
    ...location,
    translation: translationId,
    revision,
  });
  const hasChapter = chapterQuery.data !== undefined;
  const readAloud = useReadAloud(chapterQuery.data);

  useAdjacentChapterPrefetch(chapterQuery.data);
  useEffect(() => {
    if (hasChapter) {
      onLocationChange?.(standardLocation);
    }
  }, [hasChapter, onLocationChange, standardLocation]);

  const setLocation = (localLocation) =>
    setStandardLocation(numbering.getStandardLocation(localLocation));

  return {
    translationId,
    numbering,
    location,
    openCount,
    chapterQuery,
    spokenVerse: readAloud.spokenVerse,
    setTopVerse: (verse) => setLocation({...location, verse}),
    openChapter({book, chapter}) {
      setLocation({book, chapter, verse: 1});
      setOpenCount(openCount + 1);
    },
    toggleReadAloud() {
      if (readAloud.spokenVerse === null) {
        readAloud.startReading(location.verse);
      } else {
        readAloud.stopReading();
      }
    },
  };
}
