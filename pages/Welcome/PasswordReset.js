import {useState} from 'react';
import {NewPasswordPage} from '../../components/accounts/NewPasswordPage.js';
import {useAuthRequests} from '../../logic/accounts/requests.js';
import {getText} from '../../logic/localization/index.js';
import {CodeRequestPage} from './CodeRequestPage.js';

export function PasswordReset({route}) {
  const {requestResetCode, resetPassword} = useAuthRequests();
  const [email, setEmail] = useState(null);

  async function sendCode(values) {
    await requestResetCode(values);
    setEmail(values.email);
  }

  if (email) {
    return (
      <NewPasswordPage
        email={email}
        submitLabel={getText('accounts.passwordReset.submit')}
        onSubmit={(values) => resetPassword({...values, email})}
        onChangeAddress={() => setEmail(null)}
      />
    );
  }
  return (
    <CodeRequestPage
      title={getText('accounts.passwordReset.title')}
      introduction={getText('accounts.passwordReset.introduction')}
      defaultEmail={route.params.email}
      onSubmit={sendCode}
      testID="passwordReset"
    />
  );
}
