import {formatReference} from '@threefold/rules/references.js';
import {findVerse} from '@threefold/rules/scripture/verses.js';
import {memo, useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Page} from '../../components/layout/Page.js';
import {NoteDraftBanner} from '../../components/reader/NoteDraftBanner.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {SyncStatus} from '../../components/states/SyncStatus.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, PAGE_CONTENT, SPACING} from '../../styles/metrics.js';
import {ChapterControls} from './ChapterControls.js';
import {
  ChapterTitle,
  ContinueHereButton,
  ReaderActions,
} from './ChapterHeader.js';
import {ChapterSheets} from './ChapterSheets.js';
import {ChapterText} from './ChapterText.js';
import {useChapterPage} from './useChapterPage.js';

const BANNERS = (
  <>
    <SyncStatus />
    <NoteDraftBanner />
  </>
);

function OmittedVerseNotice({record, passage, numbering}) {
  const start = numbering.getLocalLocation(passage);
  const isOpen = start.book === record.book && start.chapter === record.chapter;
  if (!isOpen || findVerse(record, start.verse)) {
    return null;
  }

  return (
    <View style={styles.notice}>
      <Notice
        message={getText('reader.passage.omitted', {
          reference: formatReference(start),
          translation: record.translation,
        })}
        testID="passage.omitted"
      />
    </View>
  );
}

/** The screen behind both Reader and Passage, which passes `visitedPassage`. */
export const ChapterPage = memo(function ChapterPage({
  initialLocation,
  visitedPassage,
  onLocationChange,
  testID,
}) {
  const page = useChapterPage({initialLocation, onLocationChange});
  const {location, numbering, chapterQuery} = page;
  const {book, chapter} = location;
  const record = chapterQuery.data;
  const markedPassage = visitedPassage?.verse ? visitedPassage : null;
  const [sheet, setSheet] = useState(null);
  const openSheet = useCallback((type) => setSheet({type}), []);
  const selectVerse = useCallback(
    (verseNumber) => setSheet({type: 'verseActions', record, verseNumber}),
    [record],
  );

  return (
    <Page
      title={formatReference({book, chapter})}
      titleContent={
        <ChapterTitle
          book={book}
          chapter={chapter}
          onOpenSheet={openSheet}
          testID={testID}
        />
      }
      leading={visitedPassage ? 'back' : 'home'}
      actions={
        <>
          <ReaderActions
            isVisit={Boolean(visitedPassage)}
            onOpenSheet={openSheet}
            testID={testID}
          />
          {visitedPassage && (
            <ContinueHereButton
              location={numbering.getStandardLocation(location)}
            />
          )}
        </>
      }
      banner={BANNERS}
      background="card"
      isScrollable={false}
      testID={testID}>
      {record && markedPassage && (
        <OmittedVerseNotice
          record={record}
          passage={markedPassage}
          numbering={numbering}
        />
      )}
      {record ? (
        <ChapterText
          key={page.openCount}
          record={record}
          numbering={numbering}
          topVerse={location.verse}
          markedPassage={markedPassage}
          selectedVerse={sheet?.verseNumber ?? null}
          spokenVerse={page.spokenVerse}
          onTopVerseChange={page.setTopVerse}
          onVersePress={selectVerse}
          testID={testID}
        />
      ) : (
        <ScrollView contentContainerStyle={PAGE_CONTENT}>
          <QueryState
            query={chapterQuery}
            offlineTitle={getText('reader.unavailableOffline')}
          />
        </ScrollView>
      )}
      <ChapterControls
        location={location}
        translationId={page.translationId}
        canReadAloud={Boolean(record)}
        isReadingAloud={page.spokenVerse !== null}
        onOpenChapter={page.openChapter}
        onOpenSheet={openSheet}
        onToggleReadAloud={page.toggleReadAloud}
        testID={testID}
      />
      {sheet && (
        <ChapterSheets sheet={sheet} page={page} onSheetChange={setSheet} />
      )}
    </Page>
  );
});

const styles = StyleSheet.create({
  notice: {...CONTENT_COLUMN, padding: SPACING.sm},
});
