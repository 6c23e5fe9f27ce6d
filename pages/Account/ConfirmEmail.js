import {CodeEntryPage} from '../../components/accounts/CodeEntryPage.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useCodeForm} from '../../logic/accounts/useCodeForm.js';
import {useUser} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

export function ConfirmEmail({navigation}) {
  const {email} = useUser();
  const {confirmEmail, requestEmailCode} = useAccountRequests();
  const form = useCodeForm(
    useSaveAndGoBack(confirmEmail, getText('accounts.confirmEmail.confirmed')),
  );

  return (
    <CodeEntryPage
      form={form}
      title={getText('accounts.confirmEmail.title')}
      address={email}
      onResend={requestEmailCode}
      onChangeAddress={() => navigation.replace('ChangeEmail')}
      testID="confirmEmail"
    />
  );
}
