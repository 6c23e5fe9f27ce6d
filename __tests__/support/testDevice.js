import {openDataLayer} from '../../data/dataLayer.js';
import {createMemoryStorage} from '../../dev/device/memoryStorage.js';
import {createStandInServices} from '../../dev/device/standInServices.js';

/** The app's data layer without screens, on in-memory storage. */
export async function createTestDevice(apiUrl) {
  const services = {...createStandInServices(), storage: createMemoryStorage()};
  let dataLayer = await openDataLayer({apiUrl, services});

  return {
    services,
    get dataLayer() {
      return dataLayer;
    },
    get account() {
      return dataLayer.session.state.getValue().account;
    },
    async signIn({email, password}) {
      const {publicApi, session} = dataLayer;
      await session.startSession(
        await publicApi.post('/auth/login', {email, password}),
      );
    },
    async relaunchApp() {
      dataLayer.close();
      dataLayer = await openDataLayer({apiUrl, services});
    },
    close: () => dataLayer.close(),
  };
}
