import {useCircleQuery} from './useCircle.js';

const POLL_INTERVAL_MS = 60_000;

/** Checks for alerts and requests on launch, on resume and each minute in the foreground. */
export function useCircleSync() {
  useCircleQuery({refetchInterval: POLL_INTERVAL_MS, staleTime: 0});
}
