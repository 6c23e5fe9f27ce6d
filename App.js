import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrisisPanelProvider} from './components/crisis/CrisisPanelProvider.js';
import {ToastProvider} from './components/popups/ToastProvider.js';
import {AppLockProvider} from './logic/accounts/appLock.js';
import {DataLayerContext} from './logic/app/dataLayerContext.js';
import {OverlayGroupProvider} from './logic/app/overlays.js';
import {PreferencesProvider} from './logic/app/PreferencesProvider.js';
import {SessionProvider} from './logic/app/SessionProvider.js';
import {useDataLayerLoader} from './logic/app/useDataLayerLoader.js';
import {NavigationRoot} from './navigation/NavigationRoot.js';
import {RootNavigator} from './navigation/RootNavigator.js';
import {AppLockGate} from './pages/AppLock/AppLockGate.js';
import {Startup} from './pages/Startup.js';

export function AppProviders({dataLayer, children}) {
  return (
    <DataLayerContext value={dataLayer}>
      <SessionProvider>
        <PreferencesProvider>
          <NavigationRoot>
            <OverlayGroupProvider>
              <AppLockProvider>
                <ToastProvider>
                  <CrisisPanelProvider>{children}</CrisisPanelProvider>
                </ToastProvider>
              </AppLockProvider>
            </OverlayGroupProvider>
          </NavigationRoot>
        </PreferencesProvider>
      </SessionProvider>
    </DataLayerContext>
  );
}

/** `services` are the device services; see docs/architecture.md. */
export function App({apiUrl, services}) {
  const {dataLayer, error, retryLoad} = useDataLayerLoader({apiUrl, services});

  const renderCrash = (crash) => (
    <Startup
      services={services}
      error={crash.error}
      onRetry={crash.resetErrorBoundary}
    />
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {dataLayer ? (
          <ErrorBoundary fallbackRender={renderCrash}>
            <AppProviders dataLayer={dataLayer}>
              <AppLockGate>
                <RootNavigator />
              </AppLockGate>
            </AppProviders>
          </ErrorBoundary>
        ) : (
          <Startup services={services} error={error} onRetry={retryLoad} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
