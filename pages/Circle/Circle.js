import {Page} from '../../components/layout/Page.js';
import {getText} from '../../logic/localization/index.js';

export function Circle() {
  return (
    <Page
      title={getText('common.tabs.circle')}
      leading="home"
      testID="circle"
    />
  );
}
