import {storage} from '../../device/storage.js';
import {createStandInServices} from '../device/standInServices.js';
import {TimePicker} from './TimePicker.js';

const browserState = {
  get: (key) => JSON.parse(localStorage.getItem(key)),
  set: (key, value) => localStorage.setItem(key, JSON.stringify(value)),
};

export function createPreviewServices() {
  const services = createStandInServices({
    state: browserState,
    onCall: (name, argument) => console.info(`Stand-in ${name}:`, argument),
  });
  window.addEventListener('online', () => services.network.setConnected(true));
  window.addEventListener('offline', () =>
    services.network.setConnected(false),
  );
  browserState.set(
    'country',
    new Intl.Locale(navigator.language).maximize().region,
  );

  return {...services, storage, TimePicker};
}
