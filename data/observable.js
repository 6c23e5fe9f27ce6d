/** A value with change listeners, in the shape `useSyncExternalStore` takes. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();

  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
