import {NativeModules} from 'react-native';

/** Blanks the app switcher. See ScreenPrivacyModule.kt and ScreenPrivacy.m. */
export const screenPrivacy = {
  setEnabled: (isEnabled) => NativeModules.ScreenPrivacy.setEnabled(isEnabled),
};
