import {Base64} from 'js-base64';
import {NativeModules} from 'react-native';
import Share from 'react-native-share';

/** Sharing also resolves when the share sheet is dismissed. */
export const share = {
  shareText: (text) => Share.open({message: text, failOnCancel: false}),

  shareFile: ({fileName, mimeType, contents}) =>
    Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${Base64.encode(contents)}`],
      filenames: [fileName],
      type: mimeType,
      // Android: the app's private cache, which needs no storage permission.
      useInternalStorage: true,
      failOnCancel: false,
    }),

  /** Deletes the copies that `shareFile` left in the app's private storage. */
  deleteSharedFiles: () => NativeModules.AppPrivacy.deleteSharedFiles(),
};
