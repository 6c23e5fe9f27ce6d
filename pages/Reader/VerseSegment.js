import {containsVerse} from '@threefold/rules/references.js';
import {useContext} from 'react';
import {Text} from 'react-native';
import {Icon} from '../../components/graphics/Icon.js';
import {VerseNumber} from '../../components/text/VerseNumber.js';
import {useReadingFont} from '../../logic/app/preferences.js';
import {useVerseAnnotations} from '../../logic/reader/useAnnotations.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';
import {ChapterContext} from './chapterContext.js';

const NO_BREAK_SPACE = '\u00a0';
const MARKER_SCALE = 0.8;

function Marker({icon, testID}) {
  const {fontSize} = useContext(ChapterContext);

  return (
    <>
      {NO_BREAK_SPACE}
      <Icon
        name={icon}
        size={fontSize * MARKER_SCALE}
        color="teal"
        testID={testID}
      />
    </>
  );
}

/** The part of a verse that lies in one block, as nested Text. */
export function VerseSegment({segment, hasNumber, isSelected, isSpoken}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fonts} = useReadingFont();
  const {isVersePerBlock, markedPassage, onVersePress, testID} =
    useContext(ChapterContext);
  const {verseNumber, location, isVerseStart, isVerseEnd} = segment;
  const {highlight, note, bookmark} = useVerseAnnotations(location);
  const isMarked =
    isSpoken ||
    (markedPassage !== null && containsVerse(markedPassage, location));
  const verseTestID = `${testID}.verse.${verseNumber}`;

  const renderRun = ({text, isInRange: isItalic}, index) =>
    isItalic ? (
      <Text key={index} style={{fontFamily: fonts.italic}}>
        {text}
      </Text>
    ) : (
      text
    );

  return (
    <Text
      {...(!isVersePerBlock && {
        role: 'link',
        onPress: () => onVersePress(verseNumber),
      })}
      style={[
        isMarked && styles.marked,
        highlight && {backgroundColor: colors.highlights[highlight.colour]},
        // A highlight hides the mark's background, so an underline replaces it.
        (isSelected || (isMarked && highlight)) && styles.underlined,
      ]}
      testID={isVerseStart ? verseTestID : undefined}>
      {hasNumber && <VerseNumber label={segment.label} />}
      {hasNumber && NO_BREAK_SPACE}
      {segment.runs.map(renderRun)}
      {isVerseEnd && note && (
        <Marker icon="sticky-note-2" testID={`${verseTestID}.note`} />
      )}
      {isVerseEnd && bookmark && (
        <Marker icon="bookmark" testID={`${verseTestID}.bookmark`} />
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marked: {backgroundColor: colors.track},
  underlined: {
    textDecorationColor: colors.teal,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
}));
