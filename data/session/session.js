import {createApiClient} from '../api/apiClient.js';
import {createObservable} from '../observable.js';
import {ignoreCacheWriteError} from '../store/errors.js';
import {createTaskQueue} from '../taskQueue.js';
import {openAccount} from './account.js';

export const SECRET_NAMES = {token: 'sessionToken', pin: 'appPin'};
const USER_KEY = 'user';

/**
 * The signed-in state. `state` holds `{user, account, endReason}`, where
 * `endReason` is 'signed_out', 'unauthorized' or 'account_deleted'.
 */
export async function loadSession({apiUrl, services, store, serverClock}) {
  const {keychain} = services;
  const state = createObservable({user: null, account: null, endReason: null});
  const runTask = createTaskQueue();

  async function activateSession({token, user}) {
    const api = createApiClient({
      baseUrl: apiUrl,
      serverClock,
      token,
      onUnauthorized: (error) =>
        runTask(async () => {
          // A late 401 for a previous token must not end the current session.
          if (state.getValue().account?.api === api) {
            await deactivateSession(error.code);
          }
        }),
    });
    const account = await openAccount({
      userId: user.id,
      api,
      store,
      serverClock,
      services,
    });
    state.setValue({user, account, endReason: null});
  }

  async function removeSecrets() {
    for (const name of Object.values(SECRET_NAMES)) {
      await keychain.removeSecret(name);
    }
  }

  async function deactivateSession(endReason) {
    const {account} = state.getValue();
    if (!account) {
      return;
    }
    account.outbox.stop();
    services.share.deleteSharedFiles();
    try {
      // The token is removed last: if the app is killed midway, it remains to
      // trigger the 401 that repeats this cleanup.
      await account.cache.destroy();
      if (endReason === 'account_deleted') {
        await account.localData.destroy();
        await store.chapters.removeAll();
        await store.publicCache.removeAll();
        await store.device.removeAll();
      }
      await store.device.remove(USER_KEY);
      await removeSecrets();
      await services.notifications.replaceScheduled([]);
    } finally {
      state.setValue({user: null, account: null, endReason});
      account.close();
    }
  }

  async function startSession({token, user}) {
    // The iOS keychain outlives an uninstall, so an old PIN may still be there.
    await removeSecrets();
    await keychain.setSecret(SECRET_NAMES.token, token);
    await store.device.write(USER_KEY, user);
    await activateSession({token, user});
  }

  async function updateUser(user) {
    if (state.getValue().user?.id === user.id) {
      state.setValue({...state.getValue(), user});
      await store.device.write(USER_KEY, user).catch(ignoreCacheWriteError);
    }
  }

  const [token, user] = await Promise.all([
    keychain.getSecret(SECRET_NAMES.token),
    store.device.read(USER_KEY),
  ]);
  if (token && user) {
    await runTask(() => activateSession({token, user}));
  }

  return {
    state,
    startSession: (credentials) => runTask(() => startSession(credentials)),
    endSession: (endReason) => runTask(() => deactivateSession(endReason)),
    updateUser: (nextUser) => runTask(() => updateUser(nextUser)),
  };
}
