import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {Column} from '../layout/Flex.js';
import {Page} from '../layout/Page.js';
import {Notice} from '../states/Notice.js';
import {AppText} from '../text/AppText.js';

/** A page whose submit button and submit error stay above the keyboard. */
export function FormPage({
  form,
  title,
  introduction,
  submitLabel = getText('common.save'),
  submitVariant,
  testID,
  children,
}) {
  const footer = (
    <>
      <Notice isError message={form.submitError} testID={`${testID}.error`} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        testID={`${testID}.submit`}
      />
    </>
  );

  return (
    <Page title={title} footer={footer} testID={testID}>
      <Column gap="lg">
        {Boolean(introduction) && (
          <AppText color="muted">{introduction}</AppText>
        )}
        {children}
      </Column>
    </Page>
  );
}
