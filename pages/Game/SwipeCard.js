import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {WovenMark} from '../../components/graphics/WovenMark.js';
import {AppText} from '../../components/text/AppText.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {AnswerStamp} from './AnswerStamp.js';
import {useCardMotion} from './useCardMotion.js';

const REVEAL_TIMING = {duration: 180};
// Window height divided by the font scale, below which the statement is smaller.
const MIN_HEIGHT_FOR_DISPLAY_TEXT = 720;

/** `depth` is 0 for the top card, positive beneath it and negative once answered. */
export function SwipeCard({statement, depth, isActive, answer, onAnswer}) {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const {gesture, motionStyle, swipeProgress} = useCardMotion({
    depth,
    isActive,
    answer,
    onAnswer,
  });
  const isFaceUp = isActive || answer !== null;
  const backStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFaceUp ? 0 : 1, REVEAL_TIMING),
  }));

  // Only the top card is in the layout flow, so its text sets the stack's height.
  return (
    <View
      aria-hidden={!isActive}
      style={depth === 0 ? styles.topLayer : styles.otherLayer}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View
          style={[styles.card, motionStyle]}
          testID={isActive ? 'game.card' : undefined}>
          {isFaceUp && (
            <AppText
              variant={
                height / fontScale < MIN_HEIGHT_FOR_DISPLAY_TEXT
                  ? 'title'
                  : 'display'
              }
              isHeading={false}
              align="center"
              testID={isActive ? 'game.statement' : undefined}>
              {statement}
            </AppText>
          )}
          <Animated.View style={[styles.back, backStyle]}>
            <WovenMark width={120} />
          </Animated.View>
          <AnswerStamp answer swipeProgress={swipeProgress} />
          <AnswerStamp answer={false} swipeProgress={swipeProgress} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  topLayer: {flexGrow: 1},
  otherLayer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  card: {
    backgroundColor: colors.card,
    borderColor: colors.track,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    boxShadow: `0px 4px 10px ${colors.shadow}`,
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  back: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: CORNER_RADIUS,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
