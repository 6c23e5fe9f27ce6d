import {passwordConfirmationSchema} from '@threefold/rules/accounts/forms.js';
import {useState} from 'react';
import {CodeEntryPage} from '../../components/accounts/CodeEntryPage.js';
import {CurrentPasswordField} from '../../components/accounts/CurrentPasswordField.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useCodeForm} from '../../logic/accounts/useCodeForm.js';
import {useUser} from '../../logic/app/session.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

export function ConfirmPhone({navigation}) {
  const {phone} = useUser();
  const {confirmPhone, requestPhoneCode} = useAccountRequests();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const passwordForm = useValidatedForm({
    schema: passwordConfirmationSchema,
    defaultValues: {password: ''},
    async onSubmit(values) {
      await requestPhoneCode(values);
      setIsCodeSent(true);
    },
  });
  const codeForm = useCodeForm(
    useSaveAndGoBack(confirmPhone, getText('accounts.phone.confirmed')),
  );

  if (isCodeSent) {
    return (
      <CodeEntryPage
        form={codeForm}
        title={getText('accounts.phone.confirmTitle')}
        address={phone}
        onResend={() => requestPhoneCode(passwordForm.getValues())}
        onChangeAddress={() => navigation.goBack()}
        testID="confirmPhone"
      />
    );
  }
  return (
    <FormPage
      form={passwordForm}
      title={getText('accounts.phone.confirmTitle')}
      introduction={getText('accounts.phone.confirmIntroduction', {phone})}
      submitLabel={getText('accounts.code.send')}
      testID="confirmPhone">
      <CurrentPasswordField
        form={passwordForm}
        testID="confirmPhone.password"
      />
    </FormPage>
  );
}
