import {useNavigation} from '@react-navigation/native';
import {ConfirmEmailCard} from '../../components/accounts/ConfirmEmailCard.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Section} from '../../components/layout/Section.js';
import {useUser} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';

export function AccountSection() {
  const navigation = useNavigation();
  const {email, emailConfirmed, phone} = useUser();

  return (
    <Section title={getText('accounts.settings.account')}>
      <ConfirmEmailCard testID="settings.confirmEmail" />
      <ListGroup>
        {emailConfirmed && (
          <ListRow
            icon="mail-outline"
            title={getText('accounts.changeEmail.title')}
            subtitle={email}
            onPress={() => navigation.navigate('ChangeEmail')}
            testID="settings.email"
          />
        )}
        <ListRow
          icon="phone"
          title={getText('accounts.phone.title')}
          subtitle={phone ?? getText('accounts.settings.noPhone')}
          onPress={() => navigation.navigate('PhoneNumber')}
          testID="settings.phone"
        />
        <ListRow
          icon="key"
          title={getText('accounts.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
          testID="settings.password"
        />
        <ListRow
          icon="devices"
          title={getText('accounts.devices.title')}
          onPress={() => navigation.navigate('Devices')}
          testID="settings.devices"
        />
      </ListGroup>
    </Section>
  );
}
