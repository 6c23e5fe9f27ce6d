import {memo, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {ReadingText} from '../../components/text/ReadingText.js';
import {VerseNumber} from '../../components/text/VerseNumber.js';
import {AccessibleVerse} from './AccessibleVerse.js';
import {BlockHeading} from './BlockHeading.js';
import {ChapterContext} from './chapterContext.js';
import {VerseSegment} from './VerseSegment.js';

const INDENT_WIDTH = 18;
const DIGIT_WIDTH_EM = 0.42;
const GUTTER_GAP_EM = 0.3;

/** A paragraph, a line of poetry or a single verse, under its headings. */
export const TextBlock = memo(function TextBlock({
  block,
  index,
  selectedVerse,
  spokenVerse,
}) {
  const {fontSize, isVersePerBlock, lastVerseNumber, onMeasure} =
    useContext(ChapterContext);
  const {style, indent, marginTop, headings, segments} = block;
  // In poetry, numbers hang in a gutter so that the lines align.
  const hasGutter = style === 'line';
  const gutterWidth = hasGutter
    ? (String(lastVerseNumber).length * DIGIT_WIDTH_EM + GUTTER_GAP_EM) *
      fontSize
    : 0;
  const isNumberInGutter = (segment) =>
    hasGutter &&
    segment === segments[0] &&
    segment.isVerseStart &&
    segment.label === String(segment.verseNumber);

  const renderSegment = (segment) => (
    <VerseSegment
      key={segment.verseNumber}
      segment={segment}
      hasNumber={segment.isVerseStart && !isNumberInGutter(segment)}
      isSelected={segment.verseNumber === selectedVerse}
      isSpoken={segment.verseNumber === spokenVerse}
    />
  );
  const text = (
    <ReadingText>
      {segments.flatMap((segment, segmentIndex) => [
        segmentIndex > 0 && ' ',
        renderSegment(segment),
      ])}
    </ReadingText>
  );

  const hasHeadings = headings.length > 0;

  return (
    <>
      {hasHeadings && (
        <View
          style={{marginTop}}
          onLayout={(event) => onMeasure(index, 'headingHeight', event)}>
          {headings.map((heading) => (
            <BlockHeading key={heading.text} heading={heading} />
          ))}
        </View>
      )}
      <View
        style={[
          !hasHeadings && {marginTop},
          {paddingLeft: gutterWidth + indent * INDENT_WIDTH},
        ]}
        onLayout={(event) => onMeasure(index, 'textHeight', event)}>
        {isNumberInGutter(segments[0]) && (
          <ReadingText style={styles.gutterNumber}>
            <VerseNumber label={segments[0].label} />
          </ReadingText>
        )}
        {isVersePerBlock ? (
          <AccessibleVerse segment={segments[0]}>{text}</AccessibleVerse>
        ) : (
          text
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  gutterNumber: {left: 0, position: 'absolute'},
});
