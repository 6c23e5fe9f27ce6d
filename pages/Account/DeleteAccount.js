import {DELETION_CONFIRMATION} from '@threefold/rules/accounts/fields.js';
import {accountDeletionSchema} from '@threefold/rules/accounts/forms.js';
import {AccountField} from '../../components/accounts/AccountFields.js';
import {CurrentPasswordField} from '../../components/accounts/CurrentPasswordField.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {Button} from '../../components/buttons/Button.js';
import {Card} from '../../components/layout/Card.js';
import {AppText} from '../../components/text/AppText.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';

export function DeleteAccount() {
  const {deleteAccount, exportData} = useAccountRequests();
  const dataExport = useAction(exportData);
  const form = useValidatedForm({
    schema: accountDeletionSchema,
    defaultValues: {password: '', confirmation: ''},
    onSubmit: deleteAccount,
  });

  return (
    <FormPage
      form={form}
      title={getText('accounts.deletion.title')}
      submitLabel={getText('accounts.deletion.submit')}
      submitVariant="danger"
      testID="deleteAccount">
      <Card>
        <AppText variant="title">
          {getText('accounts.deletion.warningTitle')}
        </AppText>
        <AppText color="muted">{getText('accounts.deletion.warning')}</AppText>
        <Button
          variant="secondary"
          icon="ios-share"
          label={getText('accounts.deletion.exportFirst')}
          isBusy={dataExport.isPending}
          onPress={dataExport.run}
          testID="deleteAccount.export"
        />
      </Card>
      <CurrentPasswordField
        form={form}
        nextName="confirmation"
        testID="deleteAccount.password"
      />
      <AccountField
        form={form}
        name="confirmation"
        label={getText('accounts.deletion.confirmation', {
          word: DELETION_CONFIRMATION,
        })}
        autoCapitalize="characters"
        autoComplete="off"
        testID="deleteAccount.confirmation"
      />
    </FormPage>
  );
}
