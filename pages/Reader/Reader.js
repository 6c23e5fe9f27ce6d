import {Page} from '../../components/layout/Page.js';
import {getText} from '../../logic/localization/index.js';

export function Reader() {
  return (
    <Page title={getText('common.tabs.read')} leading="home" testID="reader" />
  );
}
