import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {CORNER_RADIUS} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {AnswerStamp} from './AnswerStamp.js';
import {CardBack} from './CardBack.js';
import {CardFace} from './CardFace.js';
import {useCardMotion} from './useCardMotion.js';

/** `depth` is 0 for the top card, positive beneath it and negative once answered. */
export function SwipeCard({question, depth, isActive, answer, onAnswer}) {
  const styles = useStyles();
  const {gesture, motionStyle, swipeProgress} = useCardMotion({
    depth,
    isActive,
    answer,
    onAnswer,
  });
  const isFaceUp = isActive || answer !== null;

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
            <CardFace
              question={question}
              testID={isActive ? 'game.statement' : undefined}
            />
          )}
          <CardBack isVisible={!isFaceUp} />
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
    borderColor: colors.line,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    boxShadow: `0px 4px 10px ${colors.shadow}`,
    flexGrow: 1,
  },
}));
