import {signUpSchema} from '@threefold/rules/accounts/forms.js';
import {
  AccountField,
  DisplayNameField,
  EmailField,
  NewPasswordField,
} from '../../components/accounts/AccountFields.js';
import {CountryField} from '../../components/accounts/CountryField.js';
import {DiscardGuard} from '../../components/accounts/DiscardGuard.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {Button} from '../../components/buttons/Button.js';
import {useAuthRequests} from '../../logic/accounts/requests.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';

export function SignUp({navigation, route}) {
  const {locale} = useServices();
  const form = useValidatedForm({
    schema: signUpSchema,
    defaultValues: {
      displayName: '',
      username: '',
      email: route.params.email,
      password: '',
      country: locale.getCountry(),
    },
    onSubmit: useAuthRequests().signUp,
  });

  return (
    <FormPage
      form={form}
      title={getText('accounts.signUp.title')}
      submitLabel={getText('accounts.signUp.submit')}
      testID="signUp">
      <DisplayNameField
        form={form}
        nextName="username"
        testID="signUp.displayName"
      />
      <AccountField
        form={form}
        name="username"
        nextName="email"
        label={getText('accounts.fields.username')}
        hint={getText('accounts.fields.usernameHint')}
        autoComplete="off"
        testID="signUp.username"
      />
      <EmailField form={form} nextName="password" testID="signUp.email" />
      <NewPasswordField
        form={form}
        name="password"
        label={getText('accounts.fields.password')}
        testID="signUp.password"
      />
      <CountryField form={form} testID="signUp.country" />
      <Button
        isCompact
        variant="text"
        icon="lock-outline"
        label={getText('accounts.signUp.privacy')}
        onPress={() => navigation.navigate('Privacy')}
        testID="signUp.privacy"
      />
      <DiscardGuard form={form} />
    </FormPage>
  );
}
