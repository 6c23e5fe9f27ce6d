import {Button} from '../../components/buttons/Button.js';
import {FormField} from '../../components/inputs/FormField.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';

export function ShareNumberSheet({name, form, onClose}) {
  return (
    <Sheet
      title={getText('circle.number.share')}
      onClose={onClose}
      testID="shareNumber">
      <AppText color="muted">
        {getText('circle.number.message', {name})}
      </AppText>
      <FormField
        form={form}
        name="sharedPhone"
        label={getText('circle.number.label')}
        hint={getText('circle.number.hint')}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={form.submitForm}
        testID="shareNumber.phone"
      />
      <Notice isError message={form.submitError} />
      <Button
        label={getText(
          form.submitError ? 'common.retry' : 'circle.number.submit',
        )}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        testID="shareNumber.submit"
      />
    </Sheet>
  );
}
