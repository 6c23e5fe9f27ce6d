import {useEffect, useEffectEvent} from 'react';
import {useWindowDimensions} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {resolveSwipe, SWIPE_DISTANCE} from '../../logic/play/swipe.js';

export const DEPTH_OFFSET = 9;
const DEPTH_SCALE_STEP = 0.06;
const ACTIVATION_DISTANCE = 6;
const TILT_DEGREES_PER_WINDOW_WIDTH = 22;
const EXIT_WINDOW_WIDTHS = 1.5;
const EXIT_TIMING = {duration: 380, easing: Easing.out(Easing.quad)};
const RETURN_SPRING = {damping: 20, stiffness: 260, mass: 1};
const DEPTH_SPRING = {duration: 260, dampingRatio: 0.8};

/**
 * Moves one card on the UI thread. `swipeProgress` runs from -1 (False) to 1
 * (True). A non-null `answer` makes the card exit without a gesture.
 */
export function useCardMotion({depth, isActive, answer, onAnswer}) {
  const {width: windowWidth} = useWindowDimensions();
  const tiltDegrees = useReducedMotion() ? 0 : TILT_DEGREES_PER_WINDOW_WIDTH;
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const animatedDepth = useSharedValue(depth);
  const isExiting = useSharedValue(false);

  const startExit = (isTrue) => {
    'worklet';
    if (!isExiting.get()) {
      isExiting.set(true);
      const distance = windowWidth * EXIT_WINDOW_WIDTHS;
      translateX.set(withTiming(isTrue ? distance : -distance, EXIT_TIMING));
    }
  };

  const gesture = usePanGesture({
    enabled: isActive,
    // Vertical drags are left to the page, which scrolls at large text sizes.
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      'worklet';
      if (!isExiting.get()) {
        translateX.set(event.translationX);
        translateY.set(event.translationY);
      }
    },
    onDeactivate: (event) => {
      'worklet';
      if (isExiting.get()) {
        return;
      }
      const swipedAnswer = event.canceled ? null : resolveSwipe(event);
      if (swipedAnswer === null) {
        translateX.set(
          withSpring(0, {...RETURN_SPRING, velocity: event.velocityX}),
        );
        translateY.set(
          withSpring(0, {...RETURN_SPRING, velocity: event.velocityY}),
        );
      } else {
        startExit(swipedAnswer);
        scheduleOnRN(onAnswer, swipedAnswer);
      }
    },
  });

  const handleAnswered = useEffectEvent(() => scheduleOnUI(startExit, answer));
  useEffect(() => {
    if (answer !== null) {
      handleAnswered();
    }
  }, [answer]);

  useEffect(() => {
    animatedDepth.set(withSpring(Math.max(0, depth), DEPTH_SPRING));
  }, [animatedDepth, depth]);

  const swipeProgress = useDerivedValue(() =>
    clamp(translateX.get() / SWIPE_DISTANCE, -1, 1),
  );
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: translateX.get()},
      {translateY: translateY.get() + animatedDepth.get() * DEPTH_OFFSET},
      {rotate: `${(translateX.get() / windowWidth) * tiltDegrees}deg`},
      {scaleX: 1 - animatedDepth.get() * DEPTH_SCALE_STEP},
    ],
  }));

  return {gesture, motionStyle, swipeProgress};
}
