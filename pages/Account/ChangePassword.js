import {passwordChangeSchema} from '@threefold/rules/accounts/forms.js';
import {NewPasswordField} from '../../components/accounts/AccountFields.js';
import {CurrentPasswordField} from '../../components/accounts/CurrentPasswordField.js';
import {DiscardGuard} from '../../components/accounts/DiscardGuard.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

export function ChangePassword() {
  const {changePassword} = useAccountRequests();
  const form = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: {password: '', newPassword: ''},
    onSubmit: useSaveAndGoBack(
      changePassword,
      getText('accounts.changePassword.changed'),
    ),
  });

  return (
    <FormPage
      form={form}
      title={getText('accounts.changePassword.title')}
      introduction={getText('accounts.changePassword.introduction')}
      testID="changePassword">
      <CurrentPasswordField
        form={form}
        nextName="newPassword"
        label={getText('accounts.fields.currentPassword')}
        testID="changePassword.password"
      />
      <NewPasswordField form={form} testID="changePassword.newPassword" />
      <DiscardGuard form={form} />
    </FormPage>
  );
}
