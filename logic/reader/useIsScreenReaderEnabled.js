import {useSyncExternalStore} from 'react';
import {useServices} from '../app/dataLayerContext.js';

export function useIsScreenReaderEnabled() {
  const {screenReader} = useServices();
  return useSyncExternalStore(screenReader.subscribe, screenReader.isEnabled);
}
