import {StoreVersionError} from './errors.js';

export const VERSION_KEY = 'version';

/**
 * The function at index N upgrades the store from version N + 1 to N + 2. It
 * receives the raw storage and must be idempotent, because the app can be
 * killed before the new version number is written.
 */
const MIGRATIONS = [];

export async function migrateStore(storage, migrations = MIGRATIONS) {
  const supportedVersion = migrations.length + 1;
  const storedValue = await storage.getItem(VERSION_KEY);
  if (storedValue === null) {
    await storage.setItem(VERSION_KEY, String(supportedVersion));
    return;
  }
  const storedVersion = Number(storedValue);
  if (storedVersion > supportedVersion) {
    throw new StoreVersionError(storedVersion, supportedVersion);
  }
  for (let version = storedVersion; version < supportedVersion; version++) {
    await migrations[version - 1](storage);
    await storage.setItem(VERSION_KEY, String(version + 1));
  }
}
