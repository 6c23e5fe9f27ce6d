import {
  emailRecipientSchema,
  phoneChangeSchema,
} from '@threefold/rules/accounts/forms.js';
import {useState} from 'react';
import {
  EmailField,
  PhoneField,
} from '../../components/accounts/AccountFields.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';

const SCHEMAS_BY_CHANNEL = {
  email: emailRecipientSchema,
  phone: phoneChangeSchema,
};

/** Asks where to send a code. `onSubmit` receives `{email}` or `{phone}`. */
export function CodeRequestPage({
  defaultEmail,
  isSmsOffered = false,
  onSubmit,
  testID,
  ...pageProps
}) {
  const [channel, setChannel] = useState('email');
  const form = useValidatedForm({
    schema: SCHEMAS_BY_CHANNEL[channel],
    defaultValues: {email: defaultEmail, phone: ''},
    onSubmit,
  });

  return (
    <FormPage
      form={form}
      submitLabel={getText('accounts.code.send')}
      testID={testID}
      {...pageProps}>
      {isSmsOffered && (
        <ChipGroup
          isSegmented
          label={getText('accounts.code.channel')}
          options={Object.keys(SCHEMAS_BY_CHANNEL).map((value) => ({
            value,
            label: getText(`accounts.code.channels.${value}`),
          }))}
          value={channel}
          onChange={setChannel}
          testID={`${testID}.channel`}
        />
      )}
      {channel === 'email' ? (
        <EmailField form={form} testID={`${testID}.email`} />
      ) : (
        <PhoneField
          form={form}
          hint={getText('accounts.code.phoneHint')}
          testID={`${testID}.phone`}
        />
      )}
    </FormPage>
  );
}
