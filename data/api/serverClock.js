import {createObservable} from '../observable.js';
import {ignoreCacheWriteError} from '../store/errors.js';

const OFFSET_KEY = 'clockOffsetMs';

// A smaller difference is network latency, not a change of the device clock.
const OFFSET_TOLERANCE_MS = 2000;

/** The device clock, corrected by its last known offset from the server's. */
export async function loadServerClock({deviceClock, namespace}) {
  const offsetMs = createObservable((await namespace.read(OFFSET_KEY)) ?? 0);

  return {
    now: () => deviceClock.now() + offsetMs.getValue(),
    subscribeToCorrections: offsetMs.subscribe,
    recordServerTime(serverTime) {
      const measuredOffsetMs = serverTime - deviceClock.now();
      if (
        Math.abs(measuredOffsetMs - offsetMs.getValue()) > OFFSET_TOLERANCE_MS
      ) {
        offsetMs.setValue(measuredOffsetMs);
        namespace
          .write(OFFSET_KEY, measuredOffsetMs)
          .catch(ignoreCacheWriteError);
      }
    },
  };
}
