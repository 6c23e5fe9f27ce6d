import {NewPasswordPage} from '../../components/accounts/NewPasswordPage.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useUser} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

export function ForgottenPassword() {
  const {email} = useUser();
  const {resetPassword} = useAccountRequests();
  const savePassword = useSaveAndGoBack(
    resetPassword,
    getText('accounts.changePassword.changed'),
  );

  return (
    <NewPasswordPage
      email={email}
      submitLabel={getText('common.save')}
      onSubmit={savePassword}
    />
  );
}
