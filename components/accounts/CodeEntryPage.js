import {CODE_LIFETIME_MINUTES} from '@threefold/rules/accounts/fields.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useAccount} from '../../logic/app/session.js';
import {useToast} from '../../logic/app/toasts.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {Column} from '../layout/Flex.js';
import {CodeField} from './AccountFields.js';
import {FormPage} from './FormPage.js';

/** A `FormPage` for the code that was sent to `address`. `children` are further fields. */
export function CodeEntryPage({
  form,
  address,
  onResend,
  onChangeAddress,
  testID,
  children,
  ...pageProps
}) {
  const {showToast} = useToast();
  const introductionKey = useAccount()
    ? 'accounts.code.sent'
    : 'accounts.code.sentIfKnown';
  const resending = useAction(async () => {
    await onResend();
    form.resetField('code');
    showToast(getText('accounts.code.resent'));
  });

  return (
    <FormPage
      form={form}
      introduction={getText(introductionKey, {
        address,
        minutes: CODE_LIFETIME_MINUTES,
      })}
      submitLabel={getText('accounts.code.confirm')}
      testID={testID}
      {...pageProps}>
      <CodeField form={form} testID={`${testID}.code`} />
      {children}
      <Column gap="none">
        <Button
          variant="text"
          label={getText('accounts.code.resend')}
          isBusy={resending.isPending}
          onPress={resending.run}
          testID={`${testID}.resend`}
        />
        {onChangeAddress && (
          <Button
            variant="text"
            label={getText('accounts.code.changeRecipient')}
            onPress={onChangeAddress}
            testID={`${testID}.changeAddress`}
          />
        )}
      </Column>
    </FormPage>
  );
}
