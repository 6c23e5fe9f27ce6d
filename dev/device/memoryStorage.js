// The limit of SQLite, and so of AsyncStorage, on Android 11 and earlier.
const MAX_KEY_COUNT = 999;

function checkKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`${keys.length} keys exceed the limit of ${MAX_KEY_COUNT}`);
  }
}

/** AsyncStorage's interface over a Map. Writes fail past `capacity` characters. */
export function createMemoryStorage() {
  const rows = new Map();

  function measureSize(candidateRows) {
    return [...candidateRows.values()].reduce(
      (size, value) => size + value.length,
      0,
    );
  }

  const storage = {
    rows,
    capacity: Infinity,
    getSize: () => measureSize(rows),
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    async getMany(keys) {
      checkKeyCount(keys);
      return Object.fromEntries(
        keys.map((key) => [key, rows.get(key) ?? null]),
      );
    },
    setItem: (key, value) => storage.setMany({[key]: value}),
    async setMany(values) {
      const entries = Object.entries(values);
      if (measureSize(new Map([...rows, ...entries])) > storage.capacity) {
        throw new Error(`Write exceeds capacity ${storage.capacity}`);
      }
      entries.forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys) {
      checkKeyCount(keys);
      keys.forEach((key) => rows.delete(key));
    },
  };
  return storage;
}
