import {replaceEqualDeep} from '@tanstack/react-query';
import {useRef, useSyncExternalStore} from 'react';

export function useObservable(observable) {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Returns `selector(value)`, and renders only when its contents change. */
export function useObservableSelector(observable, selector) {
  const selectionRef = useRef();

  return useSyncExternalStore(observable.subscribe, () => {
    selectionRef.current = replaceEqualDeep(
      selectionRef.current,
      selector(observable.getValue()),
    );
    return selectionRef.current;
  });
}
