import {Page} from '../../components/layout/Page.js';
import {getText} from '../../logic/localization/index.js';

export function Conversations() {
  return (
    <Page
      title={getText('common.tabs.reflect')}
      leading="home"
      testID="conversations"
    />
  );
}
