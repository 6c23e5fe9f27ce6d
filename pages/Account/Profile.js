import {profileSchema} from '@threefold/rules/accounts/forms.js';
import {DisplayNameField} from '../../components/accounts/AccountFields.js';
import {CountryField} from '../../components/accounts/CountryField.js';
import {DiscardGuard} from '../../components/accounts/DiscardGuard.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {Notice} from '../../components/states/Notice.js';
import {useProfileUpdate, useUser} from '../../logic/app/session.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

export function Profile() {
  const {displayName, country, username} = useUser();
  const form = useValidatedForm({
    schema: profileSchema,
    defaultValues: {displayName, country},
    onSubmit: useSaveAndGoBack(
      useProfileUpdate(),
      getText('accounts.profile.saved'),
    ),
  });

  return (
    <FormPage
      form={form}
      title={getText('accounts.profile.title')}
      testID="profile">
      <DisplayNameField form={form} testID="profile.displayName" />
      <CountryField form={form} testID="profile.country" />
      <Notice
        icon="alternate-email"
        message={getText('accounts.profile.username', {username})}
      />
      <DiscardGuard form={form} />
    </FormPage>
  );
}
