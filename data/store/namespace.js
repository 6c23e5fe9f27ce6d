import {splitIntoBatches} from '../batches.js';
import {createTaskQueue} from '../taskQueue.js';
import {StorageWriteError} from './errors.js';

// SQLite on Android 11 and earlier binds at most 999 keys in one query.
const MAX_KEYS_PER_QUERY = 500;

/**
 * JSON values under one key `prefix`. Operations run in call order.
 * `isCache` allows deleting a corrupt row; other corrupt rows are only skipped.
 * `freeSpace` runs once before a failed write is retried.
 */
export function createNamespace({storage, prefix, isCache, freeSpace}) {
  const runTask = createTaskQueue();
  const addPrefix = (key) => prefix + key;
  const createKeyBatches = (keys) =>
    splitIntoBatches(keys.map(addPrefix), MAX_KEYS_PER_QUERY);
  let isDestroyed = false;

  async function findKeys(keyPrefix = '') {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(addPrefix(keyPrefix)))
      .map((key) => key.slice(prefix.length));
  }

  async function readRows(keys) {
    const rows = {};
    for (const batch of createKeyBatches(keys)) {
      Object.assign(rows, await storage.getMany(batch));
    }
    const values = {};
    const corruptKeys = [];
    for (const key of keys.filter((candidate) => rows[addPrefix(candidate)])) {
      try {
        values[key] = JSON.parse(rows[addPrefix(key)]);
      } catch {
        corruptKeys.push(key);
      }
    }
    if (isCache && corruptKeys.length > 0) {
      await removeRows(corruptKeys);
    }
    return values;
  }

  async function writeRows(values) {
    if (isDestroyed) {
      return;
    }
    const rows = Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        addPrefix(key),
        JSON.stringify(value),
      ]),
    );
    try {
      await storage.setMany(rows);
    } catch {
      await freeSpace?.();
      await storage.setMany(rows).catch((error) => {
        throw new StorageWriteError(error);
      });
    }
  }

  async function removeRows(keys) {
    for (const batch of createKeyBatches(keys)) {
      await storage.removeMany(batch);
    }
  }

  function removeAll(keyPrefix) {
    return runTask(async () => removeRows(await findKeys(keyPrefix)));
  }

  return {
    prefix,
    listKeys: (keyPrefix) => runTask(() => findKeys(keyPrefix)),
    read: (key) => runTask(async () => (await readRows([key]))[key] ?? null),
    readMany: (keys) => runTask(() => readRows(keys)),
    readAll: (keyPrefix) =>
      runTask(async () => readRows(await findKeys(keyPrefix))),
    write: (key, value) => runTask(() => writeRows({[key]: value})),
    writeMany: (values) => runTask(() => writeRows(values)),
    remove: (key) => runTask(() => removeRows([key])),
    removeAll,
    /** Removes every row and ignores later writes from requests in flight. */
    destroy() {
      isDestroyed = true;
      return removeAll();
    },
  };
}
