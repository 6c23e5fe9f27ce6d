import {StyleSheet} from 'react-native';
import {Icon} from '../../components/graphics/Icon.js';
import {Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {MAX_PINNED_FONT_SCALE} from '../../styles/typography.js';

export function CareNote() {
  return (
    <Row gap="sm" style={styles.note} testID="chat.careNote">
      <Icon name="info" size={18} color="muted" />
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.text}>
        <AppText variant="label">{getText('companion.chat.noteTitle')}</AppText>{' '}
        {getText('companion.chat.noteMessage')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
