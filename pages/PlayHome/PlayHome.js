import {Page} from '../../components/layout/Page.js';
import {getText} from '../../logic/localization/index.js';

export function PlayHome() {
  return (
    <Page
      title={getText('common.tabs.play')}
      leading="home"
      testID="playHome"
    />
  );
}
