import {passwordResetSchema} from '@threefold/rules/accounts/forms.js';
import {useState} from 'react';
import {NewPasswordField} from '../../components/accounts/AccountFields.js';
import {CodeEntryPage} from '../../components/accounts/CodeEntryPage.js';
import {Notice} from '../../components/states/Notice.js';
import {useAuthRequests} from '../../logic/accounts/requests.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';
import {CodeRequestPage} from './CodeRequestPage.js';

function NewPasswordEntry({email, onChangeAddress}) {
  const {requestResetCode, resetPassword} = useAuthRequests();
  const form = useValidatedForm({
    schema: passwordResetSchema,
    defaultValues: {email, code: '', newPassword: ''},
    onSubmit: resetPassword,
  });

  return (
    <CodeEntryPage
      form={form}
      title={getText('accounts.passwordReset.title')}
      address={email}
      submitLabel={getText('accounts.passwordReset.submit')}
      onResend={() => requestResetCode({email})}
      onChangeAddress={onChangeAddress}
      testID="passwordReset">
      <NewPasswordField form={form} testID="passwordReset.newPassword" />
      <Notice message={getText('accounts.passwordReset.signOutNotice')} />
    </CodeEntryPage>
  );
}

export function PasswordReset({route}) {
  const {requestResetCode} = useAuthRequests();
  const [email, setEmail] = useState(null);

  async function sendCode(values) {
    await requestResetCode(values);
    setEmail(values.email);
  }

  if (email) {
    return (
      <NewPasswordEntry email={email} onChangeAddress={() => setEmail(null)} />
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
