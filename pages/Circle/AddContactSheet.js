import {Button} from '../../components/buttons/Button.js';
import {FormField} from '../../components/inputs/FormField.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';

export function AddContactSheet({form, onClose}) {
  return (
    <Sheet
      title={getText('circle.add.title')}
      onClose={onClose}
      testID="addContact">
      <AppText color="muted">{getText('circle.add.message')}</AppText>
      <FormField
        form={form}
        name="username"
        label={getText('circle.add.username')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        testID="addContact.username"
      />
      <Notice isError message={form.submitError} testID="addContact.error" />
      <Button
        icon="send"
        label={getText(form.submitError ? 'common.retry' : 'circle.add.send')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        testID="addContact.send"
      />
    </Sheet>
  );
}
