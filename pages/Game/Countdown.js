import {TIMED_DURATION_MS} from '@threefold/rules/trivia/modes.js';
import {useEffect} from 'react';
import {TextInput, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {Icon} from '../../components/graphics/Icon.js';
import {Row} from '../../components/layout/Flex.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {getText} from '../../logic/localization/index.js';
import {getRemainingMs} from '../../logic/play/gameState.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';
import {FONTS} from '../../styles/typography.js';

const UPDATE_INTERVAL_MS = 100;
const WARNING_SECONDS = 10;
const DIGITS_WIDTH = 22;

// Unlike Text, a TextInput can change its content without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export function Countdown({game}) {
  const styles = useStyles();
  const {teal, error} = useTheme().colors;
  const {fontScale} = useWindowDimensions();
  const {clock} = useServices();
  const remainingMs = useSharedValue(TIMED_DURATION_MS);
  const seconds = useDerivedValue(() => Math.ceil(remainingMs.get() / 1000));

  useEffect(() => {
    const timer = setInterval(
      () => remainingMs.set(getRemainingMs(game, clock.now())),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, game, remainingMs]);

  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: seconds.get() <= WARNING_SECONDS ? error : teal,
    transform: [{scaleX: remainingMs.get() / TIMED_DURATION_MS}],
  }));
  const digitProps = useAnimatedProps(() => ({
    text: String(seconds.get()),
    defaultValue: String(seconds.get()),
  }));

  return (
    <Row isFlexible>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Row gap="xs">
        <Icon
          name={game.pausedUntil === null ? 'timer' : 'pause'}
          size={20}
          color="muted"
        />
        <AnimatedTextInput
          readOnly
          aria-label={getText('play.game.secondsLeft')}
          animatedProps={digitProps}
          style={[styles.digits, {width: DIGITS_WIDTH * fontScale}]}
          testID="game.secondsLeft"
        />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.track,
    borderRadius: 4,
    flex: 1,
    overflow: 'hidden',
  },
  fill: {height: 8, transformOrigin: 'left'},
  digits: {
    color: colors.text,
    fontFamily: FONTS.sans.bold,
    fontSize: 17,
    padding: 0,
    pointerEvents: 'none',
  },
}));
