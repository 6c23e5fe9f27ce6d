import {ignoreCacheWriteError} from '../store/errors.js';

const OFFSET_KEY = 'clockOffsetMs';

// A smaller difference is network latency, not a change of the device clock.
const OFFSET_TOLERANCE_MS = 2000;

/** The device clock, corrected by its last known offset from the server's. */
export async function loadServerClock({deviceClock, namespace}) {
  let offsetMs = (await namespace.read(OFFSET_KEY)) ?? 0;

  return {
    now: () => deviceClock.now() + offsetMs,
    recordServerTime(serverTime) {
      const measuredOffsetMs = serverTime - deviceClock.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        namespace.write(OFFSET_KEY, offsetMs).catch(ignoreCacheWriteError);
      }
    },
  };
}
