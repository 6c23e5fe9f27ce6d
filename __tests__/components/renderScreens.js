import {render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppProviders} from '../../App.js';
import {openDataLayer} from '../../data/dataLayer.js';
import {createMemoryStorage} from '../../dev/device/memoryStorage.js';
import {createStandInServices} from '../../dev/device/standInServices.js';
import {ScreenStack} from '../../navigation/ScreenStack.js';

export const NOTCHED_PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Renders a stack of `screens` inside the app's providers, signed out. */
export async function renderScreens(screens) {
  const services = {...createStandInServices(), storage: createMemoryStorage()};
  const dataLayer = await openDataLayer({apiUrl: '', services});

  render(
    <SafeAreaProvider initialMetrics={NOTCHED_PHONE_METRICS}>
      <AppProviders dataLayer={dataLayer}>
        <ScreenStack screens={screens} />
      </AppProviders>
    </SafeAreaProvider>,
  );
  return {services, dataLayer};
}
