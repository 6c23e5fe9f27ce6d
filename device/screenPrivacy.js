import {NativeModules} from 'react-native';

/** Blanks the app switcher. See AppPrivacyModule.kt and AppPrivacy.m. */
export const screenPrivacy = {
  setEnabled: (isEnabled) =>
    NativeModules.AppPrivacy.setScreenPrivacy(isEnabled),
};
