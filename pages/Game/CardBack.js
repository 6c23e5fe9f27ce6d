import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {WovenMark} from '../../components/graphics/WovenMark.js';
import {CORNER_RADIUS} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

const FADE_TIMING = {duration: 180};

function FadingCardBack({isVisible}) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));

  return (
    <Animated.View style={[styles.back, fadeStyle]}>
      <WovenMark width={120} />
    </Animated.View>
  );
}

export const CardBack = memo(FadingCardBack);

const useStyles = createThemedStyles((colors) => ({
  back: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: colors.track,
    borderRadius: CORNER_RADIUS - 1,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
