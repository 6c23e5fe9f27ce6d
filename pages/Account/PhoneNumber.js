import {phoneChangeSchema} from '@threefold/rules/accounts/forms.js';
import {PhoneField} from '../../components/accounts/AccountFields.js';
import {DiscardGuard} from '../../components/accounts/DiscardGuard.js';
import {FormPage} from '../../components/accounts/FormPage.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Notice} from '../../components/states/Notice.js';
import {
  useAccountRequests,
  useIsSmsOffered,
} from '../../logic/accounts/requests.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useUser} from '../../logic/app/session.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

export function PhoneNumber({navigation}) {
  const {phone, phoneConfirmed} = useUser();
  const {changePhone, removePhone} = useAccountRequests();
  const isSmsOffered = useIsSmsOffered();
  const removal = useAction(
    useSaveAndGoBack(removePhone, getText('accounts.phone.removed')),
  );
  const form = useValidatedForm({
    schema: phoneChangeSchema,
    defaultValues: {phone: phone ?? ''},
    onSubmit: useSaveAndGoBack(changePhone, getText('accounts.phone.saved')),
  });

  return (
    <FormPage
      form={form}
      title={getText('accounts.phone.title')}
      introduction={getText('accounts.phone.introduction')}
      testID="phoneNumber">
      <PhoneField form={form} testID="phoneNumber.phone" />
      {isSmsOffered && phoneConfirmed && (
        <Notice icon="verified" message={getText('accounts.phone.confirmed')} />
      )}
      {Boolean(phone) && (
        <ListGroup>
          {isSmsOffered && !phoneConfirmed && (
            <ListRow
              icon="sms"
              title={getText('accounts.phone.confirmTitle')}
              subtitle={getText('accounts.phone.confirmSubtitle')}
              onPress={() => navigation.navigate('ConfirmPhone')}
              testID="phoneNumber.confirm"
            />
          )}
          <ListRow
            isDestructive
            icon="delete-outline"
            title={getText('accounts.phone.remove')}

            disabled={removal.isPending}
            onPress={removal.run}
            testID="phoneNumber.remove"
          />
        </ListGroup>
      )}
      {!removal.isPending && <DiscardGuard form={form} />}
    </FormPage>
  );
}
