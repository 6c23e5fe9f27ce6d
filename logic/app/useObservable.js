import {useSyncExternalStore} from 'react';

export function useObservable(observable) {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
