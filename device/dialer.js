import {Linking} from 'react-native';

function formatTelUrl(number) {
  // An unescaped `#` would start the URL's fragment and truncate the number.
  return `tel:${number.replace(/[^\d+*#]/g, '').replaceAll('#', '%23')}`;
}

/** Both methods reject if no app on the device handles the URL. */
export const dialer = {
  dialNumber: (number) => Linking.openURL(formatTelUrl(number)),
  openUrl: (url) => Linking.openURL(url),
};
