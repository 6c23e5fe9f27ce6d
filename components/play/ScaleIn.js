import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SPRING = {duration: 350, dampingRatio: 0.55};

/** Springs from `initialScale` to full size on mount. A new `key` replays it. */
export function ScaleIn({initialScale = 0.7, children}) {
  const scale = useSharedValue(useReducedMotion() ? 1 : initialScale);
  const style = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    scale.set(withSpring(1, SPRING));
  }, [scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
