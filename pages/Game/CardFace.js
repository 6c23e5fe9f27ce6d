import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';

// Window height divided by the font scale, below which the statement is smaller.
const COMPACT_HEIGHT = 720;
// Makes the statement as large as body text at 200%, which leaves room for feedback.
const MAX_FONT_SCALE = 1.65;

export function CardFace({question, testID}) {
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;

  return (
    <View style={styles.face}>
      <View style={styles.statement}>
        <AppText
          variant={isCompact ? 'title' : 'display'}
          isHeading={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          align="center"
          testID={testID}>
          {question.statement}
        </AppText>
      </View>
      <AppText variant="overline" color="muted" align="center">
        {getText('play.game.cardCaption', {
          category: getText(`play.categories.${question.category}`),
          difficulty: getText(`play.difficulties.${question.difficulty}`),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {flexGrow: 1, padding: SPACING.md},
  statement: {
    alignSelf: 'center',
    flexGrow: 1,
    maxWidth: 420,
    width: '100%',
    justifyContent: 'center',
    padding: SPACING.sm,
  },
});
