import {z} from 'zod';
import {Button} from '../../components/buttons/Button.js';
import {WovenMark} from '../../components/graphics/WovenMark.js';
import {FormField} from '../../components/inputs/FormField.js';
import {Page} from '../../components/layout/Page.js';
import {Notice} from '../../components/states/Notice.js';
import {useDataLayer} from '../../logic/app/dataLayerContext.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';

export function Welcome() {
  const {publicApi, session} = useDataLayer();
  const form = useValidatedForm({
    schema: z.object({email: z.string(), password: z.string()}),
    defaultValues: {email: '', password: ''},
    onSubmit: async (values) =>
      session.startSession(await publicApi.post('/auth/login', values)),
  });

  return (
    <Page testID="welcome">
      <WovenMark />
      <FormField
        form={form}
        name="email"
        label="E-mail"
        testID="welcome.email"
      />
      <FormField
        form={form}
        name="password"
        label="Password"
        isPassword
        testID="welcome.password"
      />
      <Notice isError message={form.submitError} />
      <Button
        label="Sign in"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
        testID="welcome.signIn"
      />
    </Page>
  );
}
