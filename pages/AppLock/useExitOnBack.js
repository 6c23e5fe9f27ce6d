import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Makes Android's Back leave the app, instead of popping the hidden screens. */
export function useExitOnBack() {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
