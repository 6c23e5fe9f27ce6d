import {createObservable} from '../observable.js';

/**
 * An observable object of rows by key, mirrored under `keyPrefix` in `namespace`.
 * A change is published at once; its promise settles when it is on disk.
 */
export async function loadStoredRows(namespace, keyPrefix) {
  const storedEntries = Object.entries(await namespace.readAll(keyPrefix));
  const rows = createObservable(
    Object.fromEntries(
      storedEntries.map(([key, row]) => [key.slice(keyPrefix.length), row]),
    ),
  );

  return {
    getValue: rows.getValue,
    subscribe: rows.subscribe,
    /** `entries` is an array of `[key, row]`. */
    async putRows(entries) {
      if (entries.length > 0) {
        rows.setValue({...rows.getValue(), ...Object.fromEntries(entries)});
        await namespace.writeMany(
          Object.fromEntries(
            entries.map(([key, row]) => [keyPrefix + key, row]),
          ),
        );
      }
    },
    async removeRow(key) {
      const remainingRows = {...rows.getValue()};
      delete remainingRows[key];
      rows.setValue(remainingRows);
      await namespace.remove(keyPrefix + key);
    },
  };
}
