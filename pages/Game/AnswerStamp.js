import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

/** The outline and label that fade in as a card moves towards `answer`. */
export function AnswerStamp({answer, swipeProgress}) {
  const styles = useStyles();
  const direction = answer ? 1 : -1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, swipeProgress.get() * direction),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.outline,
        answer ? styles.trueOutline : styles.falseOutline,
        fadeStyle,
      ]}
      testID={`game.stamp.${answer}`}>
      <View
        style={[styles.stamp, answer ? styles.trueStamp : styles.falseStamp]}>
        <AppText
          variant="overline"
          color={answer ? 'teal' : 'flame'}
          allowFontScaling={false}
          style={styles.label}>
          {getText(`play.answers.${answer}`)}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: CORNER_RADIUS,
    borderWidth: 2,
    margin: -1,
    padding: 18,
    pointerEvents: 'none',
  },
  trueOutline: {alignItems: 'flex-start', borderColor: colors.teal},
  falseOutline: {alignItems: 'flex-end', borderColor: colors.flame},
  stamp: {
    backgroundColor: colors.card,
    borderRadius: 8,
    borderWidth: 3,
    paddingHorizontal: SPACING.md,
  },
  trueStamp: {borderColor: colors.teal, transform: [{rotate: '-10deg'}]},
  falseStamp: {borderColor: colors.flame, transform: [{rotate: '10deg'}]},
  label: {fontSize: 26, letterSpacing: 2, lineHeight: 38},
}));
