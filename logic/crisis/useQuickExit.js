import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../app/session.js';

/**
 * Returns a function that closes the panel and replaces the screens under it
 * with the Reader. Signed out there is no Reader, so it only closes the panel.
 */
export function useQuickExit(closePanel) {
  const rootNavigation = useNavigation();
  const account = useAccount();

  return () => {
    if (account && rootNavigation.isReady()) {
      rootNavigation.navigate(
        'Tabs',
        {screen: 'ReadTab', params: {screen: 'Reader', pop: true}},
        {pop: true},
      );
    }
    closePanel();
  };
}
