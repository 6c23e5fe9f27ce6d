import {getNextChapter, getPreviousChapter} from '@threefold/rules/books.js';
import {View} from 'react-native';
import {Chip} from '../../components/buttons/Chip.js';
import {IconButton} from '../../components/buttons/IconButton.js';
import {Row} from '../../components/layout/Flex.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

export function ChapterControls({
  location,
  translationId,
  canReadAloud,
  isReadingAloud,
  onOpenChapter,
  onOpenSheet,
  onToggleReadAloud,
  testID,
}) {
  const styles = useStyles();
  const previousChapter = getPreviousChapter(location);
  const nextChapter = getNextChapter(location);

  return (
    <View style={styles.bar}>
      <Row justify="space-between" gap="sm" style={styles.controls}>
        <IconButton
          variant="outlined"
          icon="chevron-left"
          label={getText('reader.previousChapter')}
          disabled={!previousChapter}
          onPress={() => onOpenChapter(previousChapter)}
          testID={`${testID}.previous`}
        />
        <Row gap="sm">
          <Chip
            label={translationId}
            aria-label={getText('reader.translation.choose', {
              translation: translationId,
            })}
            onPress={() => onOpenSheet('translation')}
            testID={`${testID}.translation`}
          />
          <IconButton
            variant={isReadingAloud ? 'filled' : 'outlined'}
            icon={isReadingAloud ? 'stop' : 'volume-up'}
            label={getText(
              isReadingAloud ? 'reader.speech.stop' : 'reader.speech.start',
            )}
            disabled={!canReadAloud}
            onPress={onToggleReadAloud}
            testID={`${testID}.readAloud`}
          />
        </Row>
        <IconButton
          variant="outlined"
          icon="chevron-right"
          label={getText('reader.nextChapter')}
          disabled={!nextChapter}
          onPress={() => onOpenChapter(nextChapter)}
          testID={`${testID}.next`}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {borderTopColor: colors.page, borderTopWidth: 1},
  controls: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
}));
