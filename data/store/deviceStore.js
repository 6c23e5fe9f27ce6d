import {migrateStore} from './migrations.js';
import {createNamespace} from './namespace.js';

export async function openDeviceStore(storage) {
  await migrateStore(storage);

  const chapters = createNamespace({
    storage,
    prefix: 'chapters/',
    isCache: true,
  });
  const freeSpace = () => chapters.removeAll();
  const openNamespace = (prefix, {isCache}) =>
    createNamespace({storage, prefix, isCache, freeSpace});

  return {
    /** Scripture text. Evicted when any other write fails. */
    chapters,
    /** Preferences and the signed-in user. */
    device: openNamespace('device/', {isCache: false}),
    /** Server content that is the same for every member. */
    publicCache: openNamespace('public/', {isCache: true}),
    /** A member's server data. Dropped when the session ends. */
    openAccountCache: (userId) =>
      openNamespace(`accounts/${userId}/cache/`, {isCache: true}),
    /** A member's data that exists only here. Kept until account deletion. */
    openAccountData: (userId) =>
      openNamespace(`accounts/${userId}/local/`, {isCache: false}),
  };
}
