import {AppRegistry} from 'react-native';
import {App} from './App.js';
import appConfig from './app.json' with {type: 'json'};
import {clipboard} from './device/clipboard.js';
import {clock} from './device/clock.js';
import {dialer} from './device/dialer.js';
import {createId} from './device/ids.js';
import {keychain} from './device/keychain.js';
import {locale} from './device/locale.js';
import {network} from './device/network.js';
import {notifications} from './device/notifications.js';
import {screenPrivacy} from './device/screenPrivacy.js';
import {screenReader} from './device/screenReader.js';
import {share} from './device/share.js';
import {speech} from './device/speech.js';
import {storage} from './device/storage.js';
import {TimePicker} from './device/TimePicker.js';

const services = {
  clipboard,
  clock,
  createId,
  dialer,
  keychain,
  locale,
  network,
  notifications,
  screenPrivacy,
  screenReader,
  share,
  speech,
  storage,
  TimePicker,
};

function PhoneApp() {
  return <App apiUrl={process.env.API_URL} services={services} />;
}

share.deleteSharedFiles();
AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
