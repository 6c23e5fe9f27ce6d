import {useDeferredValue, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/text/AppText.js';
import {useReadingFont} from '../../logic/app/preferences.js';
import {getText} from '../../logic/localization/index.js';
import {
  buildChapterBlocks,
  separateVerses,
} from '../../logic/reader/chapterBlocks.js';
import {useIsScreenReaderEnabled} from '../../logic/reader/useIsScreenReaderEnabled.js';
import {
  containsVerseNumber,
  countInitialBlocks,
  findClosestVerseNumber,
} from '../../logic/reader/verseGeometry.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {ChapterContext} from './chapterContext.js';
import {TextBlock} from './TextBlock.js';
import {useVerseScroll} from './useVerseScroll.js';

// About how much of the text the verse action sheet covers.
const ACTION_SHEET_OVERLAP = 230;
// The least that the page header and the chapter controls take together.
const MIN_TOOLBARS_HEIGHT = 112;

function ScrollingText({
  record,
  numbering,
  typography,
  topVerse,
  markedPassage,
  selectedVerse,
  spokenVerse,
  onTopVerseChange,
  onVersePress,
  testID,
}) {
  const height = useWindowDimensions().height - MIN_TOOLBARS_HEIGHT;
  const {isVersePerBlock, fontSize, lineHeight} = typography;
  const blocks = useMemo(
    () =>
      buildChapterBlocks(
        isVersePerBlock ? separateVerses(record) : record,
        numbering,
      ),
    [isVersePerBlock, numbering, record],
  );
  const [initialVerse] = useState(findClosestVerseNumber(record, topVerse));
  // The first render fills the screen; React renders the rest after it paints.
  const isComplete = useDeferredValue(true, false);
  const blockCount = isComplete
    ? blocks.length
    : countInitialBlocks(blocks, initialVerse, {...typography, height});
  const {isPositioned, recordMeasurement, scrollViewProps} = useVerseScroll({
    blocks,
    lineHeight,
    initialVerse,
    focusedVerse: selectedVerse ?? spokenVerse,
    coveredHeight: selectedVerse === null ? 0 : ACTION_SHEET_OVERLAP,
    onTopVerseChange,
  });
  const context = useMemo(
    () => ({
      fontSize,
      isVersePerBlock,
      lastVerseNumber: record.verses.at(-1).n,
      markedPassage,
      onMeasure: recordMeasurement,
      onVersePress,
      testID,
    }),
    [
      fontSize,
      isVersePerBlock,
      markedPassage,
      onVersePress,
      record,
      recordMeasurement,
      testID,
    ],
  );

  const renderBlock = (block, index) => (
    <TextBlock
      key={index}
      block={block}
      index={index}
      selectedVerse={
        containsVerseNumber(block, selectedVerse) ? selectedVerse : null
      }
      spokenVerse={containsVerseNumber(block, spokenVerse) ? spokenVerse : null}
    />
  );

  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={[styles.content, !isPositioned && styles.hidden]}
      testID={`${testID}.text`}>
      <ChapterContext value={context}>
        {blocks.slice(0, blockCount).map(renderBlock)}
      </ChapterContext>
      <AppText
        variant="caption"
        color="muted"
        align="center"
        style={styles.copyright}
        testID={`${testID}.copyright`}>
        {getText('reader.copyright', {
          translation: record.translation,
          copyright: record.copyright,
        })}
      </AppText>
    </ScrollView>
  );
}

/** A typeset chapter. Whenever its text reflows, it remounts at `topVerse`. */
export function ChapterText(props) {
  const {width, fontScale} = useWindowDimensions();
  const {fontFamily, fontSize, lineHeight} = useReadingFont().textStyle;
  const typography = {
    width: Math.min(width, CONTENT_COLUMN.maxWidth),
    fontFamily,
    fontSize: fontSize * fontScale,
    lineHeight: lineHeight * fontScale,
    // A screen reader moves by block, so each verse needs its own.
    isVersePerBlock: useIsScreenReaderEnabled(),
  };
  const {translation, revision, book, chapter} = props.record;
  const layoutKey = JSON.stringify([
    translation,
    revision,
    book,
    chapter,
    typography,
  ]);

  return <ScrollingText key={layoutKey} typography={typography} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    paddingBottom: ACTION_SHEET_OVERLAP,
    paddingHorizontal: 20,
  },
  hidden: {opacity: 0},
  copyright: {paddingTop: SPACING.xxl},
});
