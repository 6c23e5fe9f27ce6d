import {resetCodeSchema} from '@threefold/rules/accounts/forms.js';
import {useAuthRequests} from '../../logic/accounts/requests.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';
import {Notice} from '../states/Notice.js';
import {NewPasswordField} from './AccountFields.js';
import {CodeEntryPage} from './CodeEntryPage.js';

/** Follows a reset code sent to `email`. `onSubmit` receives `{code, newPassword}`. */
export function NewPasswordPage({email, onSubmit, ...pageProps}) {
  const {requestResetCode} = useAuthRequests();
  const form = useValidatedForm({
    schema: resetCodeSchema,
    defaultValues: {code: '', newPassword: ''},
    onSubmit,
  });

  return (
    <CodeEntryPage
      form={form}
      title={getText('accounts.passwordReset.title')}
      address={email}
      onResend={() => requestResetCode({email})}
      testID="passwordReset"
      {...pageProps}>
      <NewPasswordField form={form} testID="passwordReset.newPassword" />
      <Notice message={getText('accounts.passwordReset.signOutNotice')} />
    </CodeEntryPage>
  );
}
