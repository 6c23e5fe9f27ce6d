import {useQuery} from '@tanstack/react-query';
import {
  createHelpLinesQuery,
  getBundledHelpLines,
  INTERNATIONAL_ENTRY,
} from '../../data/crisis/helpLines.js';
import {useDataLayer, useServices} from '../app/dataLayerContext.js';
import {useUser} from '../app/session.js';

const SYNC_STALE_TIME_MS = 60 * 60 * 1000;

export {getBundledHelpLines, INTERNATIONAL_ENTRY};

/** The member's country or, signed out, the phone's region. */
export function useHomeCountry() {
  const {locale} = useServices();
  return useUser()?.country ?? locale.getCountry();
}

/** `{items, emergencyNumber}`, available at once: the server's last list, else the bundled one. */
export function useHelpLines(country) {
  const {publicApi} = useDataLayer();
  const {data} = useQuery({
    ...createHelpLinesQuery(publicApi, country),
    staleTime: 0,
  });
  return data ?? getBundledHelpLines(country);
}

/** Caches the home country's lines ahead of need, since a crisis may come offline. */
export function useHelpLineSync() {
  const {publicApi} = useDataLayer();
  useQuery({
    ...createHelpLinesQuery(publicApi, useHomeCountry()),
    staleTime: SYNC_STALE_TIME_MS,
  });
}
