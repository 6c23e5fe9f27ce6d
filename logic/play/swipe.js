export const SWIPE_DISTANCE = 90;
const MIN_FLING_DISTANCE = 30;
const MIN_FLING_VELOCITY = 600;

/**
 * Returns the answer that a released drag gives, or null if it gives none.
 * Distances are in points and `velocityX` is in points per second.
 */
export function resolveSwipe({translationX, velocityX}) {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  if (outwardVelocity <= -MIN_FLING_VELOCITY) {
    return null;
  }
  const requiredDistance =
    outwardVelocity >= MIN_FLING_VELOCITY ? MIN_FLING_DISTANCE : SWIPE_DISTANCE;
  return distance >= requiredDistance ? translationX > 0 : null;
}
