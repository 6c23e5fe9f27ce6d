import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {ConsentSheet} from '../../components/companion/ConsentSheet.js';
import {SwitchRow} from '../../components/inputs/SwitchRow.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Section} from '../../components/layout/Section.js';
import {useAppLock} from '../../logic/accounts/appLock.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useProfileUpdate, useUser} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';
import {useTheme} from '../../styles/theme.js';

export function PrivacySection() {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {companionConsent} = useUser();
  const {hasPin} = useAppLock();
  const updateProfile = useProfileUpdate();
  const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(false);
  const consentWithdrawal = useAction(() =>
    updateProfile({companionConsent: false}),
  );
  const dataExport = useAction(useAccountRequests().exportData);

  return (
    <Section title={getText('accounts.settings.privacy')}>
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title={getText('accounts.pin.title')}
          subtitle={getText(hasPin ? 'accounts.pin.on' : 'accounts.pin.off')}
          onPress={() => navigation.navigate('AppPin')}
          testID="settings.pin"
        />
        <SwitchRow
          icon="forum"
          title={getText('accounts.settings.consent')}
          subtitle={getText('accounts.settings.consentSubtitle')}
          value={companionConsent}
          disabled={consentWithdrawal.isPending}
          onChange={
            companionConsent
              ? consentWithdrawal.run
              : () => setIsConsentSheetOpen(true)
          }
          testID="settings.consent"
        />
        <ListRow
          icon="privacy-tip"
          title={getText('accounts.settings.privacySummary')}
          onPress={() => navigation.navigate('Privacy')}
          testID="settings.privacy"
        />
        <ListRow
          icon="ios-share"
          title={getText('accounts.settings.export')}
          subtitle={getText('accounts.settings.exportSubtitle')}
          trailing={
            dataExport.isPending && (
              <ActivityIndicator
                aria-label={getText('common.loading')}
                color={colors.teal}
              />
            )
          }
          disabled={dataExport.isPending}
          onPress={dataExport.run}
          testID="settings.export"
        />
      </ListGroup>
      {isConsentSheetOpen && (
        <ConsentSheet
          onAccept={() => setIsConsentSheetOpen(false)}
          onClose={() => setIsConsentSheetOpen(false)}
        />
      )}
    </Section>
  );
}
