import {fireEvent, screen} from '@testing-library/react-native';
import {z} from 'zod';
import {Button} from '../../../components/buttons/Button.js';
import {FormField} from '../../../components/inputs/FormField.js';
import {Page} from '../../../components/layout/Page.js';
import {Notice} from '../../../components/states/Notice.js';
import {ApiError} from '../../../data/api/ApiError.js';
import {useValidatedForm} from '../../../logic/app/useValidatedForm.js';
import {renderScreens} from '../renderScreens.js';

const schema = z.object({name: z.string().min(3, 'Too short')});

async function submitName(name, onSubmit) {
  function NameForm() {
    const form = useValidatedForm({
      schema,
      defaultValues: {name: ''},
      onSubmit,
    });
    return (
      <Page>
        <FormField form={form} name="name" label="Name" testID="name" />
        <Notice isError message={form.submitError} testID="formError" />
        <Button label="Save" onPress={form.submitForm} />
      </Page>
    );
  }
  await renderScreens({NameForm});
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
}

test('a schema error shows by its field and blocks the submit', async () => {
  const onSubmit = jest.fn();

  await submitName('ab', onSubmit);

  expect(await screen.findByTestId('name.error')).toHaveTextContent(
    'Too short',
  );
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a field error from the server shows by its field', async () => {
  const error = new ApiError({
    status: 409,
    code: 'taken',
    fields: {name: 'Taken'},
  });

  await submitName('grace', () => Promise.reject(error));

  expect(await screen.findByTestId('name.error')).toHaveTextContent('Taken');
});

test('a network failure is shown and the typed text is kept', async () => {
  await submitName('grace', () =>
    Promise.reject(new ApiError({code: 'offline'})),
  );

  expect(await screen.findByTestId('formError')).toHaveTextContent(
    /Check your connection/,
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('grace');
});
