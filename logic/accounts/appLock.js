import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {createPinStore} from '../../data/accounts/pinStore.js';
import {useServices} from '../app/dataLayerContext.js';
import {useAccount} from '../app/session.js';

export const PIN_LENGTH = 4;

const AppLockContext = createContext(null);

/** `status` is 'loading', 'disabled', 'locked' or 'unlocked'. Mounted once per account. */
export function AppLockProvider({children}) {
  const {keychain, screenPrivacy} = useServices();
  const isSignedIn = useAccount() !== null;
  const pinStore = useMemo(() => createPinStore(keychain), [keychain]);
  const [status, setStatus] = useState(isSignedIn ? 'loading' : 'disabled');
  const hasPin = status === 'locked' || status === 'unlocked';

  useEffect(() => {
    if (isSignedIn) {
      pinStore.hasPin().then(
        (isPinSet) => setStatus(isPinSet ? 'locked' : 'disabled'),
        // An unreadable keychain may hold a PIN, so it fails closed.
        () => setStatus('locked'),
      );
    }
  }, [isSignedIn, pinStore]);

  useEffect(() => {
    if (!hasPin) {
      return undefined;
    }
    screenPrivacy.setEnabled(true);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        setStatus('locked');
      }
    });
    return () => {
      subscription.remove();
      screenPrivacy.setEnabled(false);
    };
  }, [hasPin, screenPrivacy]);

  const value = useMemo(
    () => ({
      status,
      hasPin,
      verifyPin: pinStore.verifyPin,
      unlockApp: () => setStatus('unlocked'),
      async savePin(pin) {
        await pinStore.savePin(pin);
        setStatus('unlocked');
      },
      async removePin() {
        await pinStore.removePin();
        setStatus('disabled');
      },
    }),
    [hasPin, pinStore, status],
  );

  return <AppLockContext value={value}>{children}</AppLockContext>;
}

export function useAppLock() {
  return useContext(AppLockContext);
}

/** True also until the keychain has said whether there is a PIN. */
export function useIsAppLocked() {
  const {status} = useAppLock();
  return status === 'loading' || status === 'locked';
}
