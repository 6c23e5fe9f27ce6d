import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `message` whenever it is set or changes. Neither
 * platform announces `role="alert"`, and iOS ignores `aria-live`.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
