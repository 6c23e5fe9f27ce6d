import {useCallback} from 'react';
import {Page} from '../../components/layout/Page.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {useToast} from '../../logic/app/toasts.js';
import {getText} from '../../logic/localization/index.js';
import {useReadingPosition} from '../../logic/reader/useReadingPosition.js';
import {ChapterPage} from './ChapterPage.js';

const FIRST_LOCATION = {book: 'Genesis', chapter: 1, verse: 1};

/**
 * The Read tab, which keeps the reading position. The optional route parameters
 * `{location, requestId}` move that position.
 */
export function Reader({route}) {
  const {position, isLoaded, savePosition} = useReadingPosition();
  const {showError} = useToast();
  const handleLocationChange = useCallback(
    (location) => savePosition(location).catch(showError),
    [savePosition, showError],
  );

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
    <ChapterPage
      key={route.params?.requestId}
      initialLocation={route.params?.location ?? position ?? FIRST_LOCATION}
      onLocationChange={handleLocationChange}
      testID="reader"
    />
  );
}
