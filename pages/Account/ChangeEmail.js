import {emailChangeSchema} from '@threefold/rules/accounts/forms.js';
import {EmailField} from '../../components/accounts/AccountFields.js';
import {CurrentPasswordField} from '../../components/accounts/CurrentPasswordField.js';
import {DiscardGuard} from '../../components/accounts/DiscardGuard.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useUser} from '../../logic/app/session.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

export function ChangeEmail() {
  const {changeEmail} = useAccountRequests();
  const form = useValidatedForm({
    schema: emailChangeSchema,
    defaultValues: {email: useUser().email, password: ''},
    onSubmit: useSaveAndGoBack(
      changeEmail,
      getText('accounts.changeEmail.changed'),
    ),
  });

  return (
    <FormPage
      form={form}
      title={getText('accounts.changeEmail.title')}
      introduction={getText('accounts.changeEmail.introduction')}
      testID="changeEmail">
      <EmailField form={form} nextName="password" testID="changeEmail.email" />
      <CurrentPasswordField form={form} testID="changeEmail.password" />
      <DiscardGuard form={form} />
    </FormPage>
  );
}
