import {createApiClient} from './api/apiClient.js';
import {loadServerClock} from './api/serverClock.js';
import {loadPreferences} from './preferences.js';
import {openQueryCache} from './queryCache.js';
import {loadSession} from './session/session.js';
import {openDeviceStore} from './store/deviceStore.js';

/** Restores the app's state from the device, without using the network. */
export async function openDataLayer({apiUrl, services}) {
  const store = await openDeviceStore(services.storage);
  const serverClock = await loadServerClock({
    deviceClock: services.clock,
    namespace: store.device,
  });
  const [session, initialPreferences, signedOutQueryCache] = await Promise.all([
    loadSession({apiUrl, services, store, serverClock}),
    loadPreferences(store),
    openQueryCache({public: store.publicCache}),
  ]);

  return {
    apiUrl,
    services,
    store,
    serverClock,
    session,
    initialPreferences,
    publicApi: createApiClient({baseUrl: apiUrl, serverClock}),
    signedOutQueryClient: signedOutQueryCache.queryClient,
    close() {
      session.state.getValue().account?.close();
      signedOutQueryCache.close();
    },
  };
}
