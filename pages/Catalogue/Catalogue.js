import {Page} from '../../components/layout/Page.js';
import {getText} from '../../logic/localization/index.js';

export function Catalogue() {
  return (
    <Page
      title={getText('common.tabs.learn')}
      leading="home"
      testID="catalogue"
    />
  );
}
