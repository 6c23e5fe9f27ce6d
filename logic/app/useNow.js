import {useEffect, useState} from 'react';
import {useResumeEffect} from './connectivity.js';
import {useDataLayer} from './dataLayerContext.js';

const MINUTE_MS = 60000;

/** Server-corrected time, updated on each whole minute and on resume. */
export function useNow() {
  const {serverClock} = useDataLayer();
  const [now, setNow] = useState(serverClock.now);

  useResumeEffect(() => setNow(serverClock.now()));
  useEffect(
    () => serverClock.subscribeToCorrections(() => setNow(serverClock.now())),
    [serverClock],
  );
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(serverClock.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now, serverClock]);

  return now;
}
