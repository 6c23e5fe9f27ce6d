import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAccount} from '../app/session.js';

const SCREEN_TRANSITION_MS = 400;

/**
 * `leaveQuickly` replaces the screens under the panel with the Reader. While
 * `isLeaving`, the panel must stay open and blank, since a conversation is still
 * sliding out beneath it. Signed out there is no Reader, so the panel only closes.
 */
export function useQuickExit(closePanel) {
  const rootNavigation = useNavigation();
  const account = useAccount();
  const [isLeaving, setIsLeaving] = useState(false);

  function leaveQuickly() {
    if (!account) {
      closePanel();
      return;
    }
    setIsLeaving(true);
    rootNavigation.navigate(
      'Tabs',
      {screen: 'ReadTab', params: {screen: 'Reader', pop: true}},
      {pop: true},
    );
  }

  useEffect(() => {
    if (!isLeaving) {
      return undefined;
    }
    const timer = setTimeout(closePanel, SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [closePanel, isLeaving]);

  return {isLeaving, leaveQuickly};
}
