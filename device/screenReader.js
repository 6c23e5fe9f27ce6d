import {AccessibilityInfo} from 'react-native';
import {createObservable} from '../data/observable.js';

const state = createObservable(false);

AccessibilityInfo.isScreenReaderEnabled().then(state.setValue);
AccessibilityInfo.addEventListener('screenReaderChanged', state.setValue);

/** Whether VoiceOver or TalkBack is on. */
export const screenReader = {
  isEnabled: state.getValue,
  subscribe: state.subscribe,
};
