/** A clock that can be moved, and keeps running from the time it was moved to. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    setTime(timeMs) {
      offsetMs = timeMs - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
