import {getCountryName} from '@threefold/rules/countries.js';
import {useState} from 'react';
import {SignOutPopup} from '../../components/accounts/SignOutPopup.js';
import {Avatar} from '../../components/circle/Avatar.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Page} from '../../components/layout/Page.js';
import {SyncStatus} from '../../components/states/SyncStatus.js';
import {AppText} from '../../components/text/AppText.js';
import {useUser} from '../../logic/app/session.js';
import {useCrisisPanel} from '../../logic/crisis/crisisPanelContext.js';
import {getText} from '../../logic/localization/index.js';
import {AccountSection} from './AccountSection.js';
import {PrivacySection} from './PrivacySection.js';
import {ReadingSection} from './ReadingSection.js';

export function Settings({navigation}) {
  const user = useUser();
  const {openCrisisPanel} = useCrisisPanel();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Page
      title={getText('accounts.settings.title')}
      banner={<SyncStatus />}
      testID="settings">
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={`@${user.username} · ${getCountryName(user.country)}`}
          onPress={() => navigation.navigate('Profile')}
          testID="settings.profile"
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="support"
          title={getText('common.getHelp')}
          subtitle={getText('accounts.settings.helpSubtitle')}
          onPress={() => openCrisisPanel()}
          testID="settings.help"
        />
      </ListGroup>
      <ReadingSection />
      <PrivacySection />
      <AccountSection />
      <ListGroup>
        <ListRow
          icon="logout"
          title={getText('accounts.signOut.label')}
          trailing={false}
          onPress={() => setIsSignOutOpen(true)}
          testID="settings.signOut"
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={getText('accounts.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
          testID="settings.deleteAccount"
        />
      </ListGroup>
      <AppText variant="caption" color="muted" align="center">
        {getText('crisis.disclaimer')}
      </AppText>
      {isSignOutOpen && (
        <SignOutPopup onCancel={() => setIsSignOutOpen(false)} />
      )}
    </Page>
  );
}
