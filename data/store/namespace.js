import {createTaskQueue} from '../taskQueue.js';
import {StorageWriteError} from './errors.js';

/**
 * JSON values under one key `prefix`. Operations run in call order.
 * `isCache` allows deleting a corrupt row; other corrupt rows are only skipped.
 * `freeSpace` runs once before a failed write is retried.
 */
export function createNamespace({storage, prefix, isCache, freeSpace}) {
  const runTask = createTaskQueue();
  const addPrefix = (key) => prefix + key;
  let isDestroyed = false;

  async function findKeys(keyPrefix = '') {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(addPrefix(keyPrefix)))
      .map((key) => key.slice(prefix.length));
  }

  async function readRows(keys) {
    const rows = await storage.getMany(keys.map(addPrefix));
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

  function removeRows(keys) {
    return storage.removeMany(keys.map(addPrefix));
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
