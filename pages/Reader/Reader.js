import {useCallback, useState} from 'react';
import {Page} from '../../components/layout/Page.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {useToast} from '../../logic/app/toasts.js';
import {getText} from '../../logic/localization/index.js';
import {useReadingPosition} from '../../logic/reader/useReadingPosition.js';
import {ChapterPage} from './ChapterPage.js';

const FIRST_LOCATION = {book: 'Genesis', chapter: 1, verse: 1};

// Only the first `position` is used, so saving one does not render the page.
function PositionedChapterPage({position, savePosition}) {
  const [initialLocation] = useState(position);
  const {showError} = useToast();
  const handleLocationChange = useCallback(
    (location) => savePosition(location).catch(showError),
    [savePosition, showError],
  );

  return (
    <ChapterPage
      initialLocation={initialLocation}
      onLocationChange={handleLocationChange}
      testID="reader"
    />
  );
}

/**
 * The Read tab, which keeps the reading position. The optional route parameters
 * `{location, requestId}` move that position.
 */
export function Reader({route}) {
  const {position, isLoaded, savePosition} = useReadingPosition();

  if (!isLoaded) {
    return (
      <Page
        title={getText('reader.title')}
        leading="home"
        background="card"
        testID="reader">
        <LoadingState />
      </Page>
    );
  }

  return (
    <PositionedChapterPage
      key={route.params?.requestId}
      position={route.params?.location ?? position ?? FIRST_LOCATION}
      savePosition={savePosition}
    />
  );
}
