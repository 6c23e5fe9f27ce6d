import {BackgroundSync} from '../logic/app/BackgroundSync.js';
import {useAccount} from '../logic/app/session.js';
import {UnsentChanges} from '../pages/UnsentChanges.js';
import {ACCOUNT_SCREENS} from './screens/accounts.js';
import {ScreenStack} from './ScreenStack.js';
import {TabNavigator} from './TabNavigator.js';
import {TABS} from './tabs.js';

const SIGNED_IN_SCREENS = Object.assign(
  {Tabs: TabNavigator, UnsentChanges},
  ACCOUNT_SCREENS.fullScreen,
  ...TABS.map((tab) => tab.screens.fullScreen),
);

export function RootNavigator() {
  const account = useAccount();
  if (!account) {
    return <ScreenStack screens={ACCOUNT_SCREENS.signedOut} />;
  }

  return (
    <>
      <BackgroundSync />
      <ScreenStack screens={SIGNED_IN_SCREENS} />
    </>
  );
}
