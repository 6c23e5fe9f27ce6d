import {Page} from '../../components/layout/Page.js';
import {getText} from '../../logic/localization/index.js';

export function Home() {
  return (
    <Page title={getText('common.appName')} leading="none" testID="home" />
  );
}
