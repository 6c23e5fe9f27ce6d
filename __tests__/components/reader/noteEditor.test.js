import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from '../../../components/buttons/Button.js';
import {NoteEditor} from '../../../pages/NoteEditor/NoteEditor.js';
import {renderScreens} from '../renderScreens.js';

const LOCATION = {book: 'John', chapter: 3, verse: 16};
const SESSION = {token: 'token', user: {id: 'user', translation: 'KJV'}};

function Start({navigation}) {
  return (
    <Button
      label="Open"
      onPress={() => navigation.navigate('NoteEditor', {location: LOCATION})}
    />
  );
}

async function typeNoteOffline(text) {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
  const {services, dataLayer} = await renderScreens({Start, NoteEditor});
  await act(() => dataLayer.session.startSession(SESSION));
  fireEvent.press(await screen.findByRole('button', {name: 'Open'}));
  const field = await screen.findByTestId('noteEditor.text');
  await act(async () => fireEvent.changeText(field, text));
  const {account} = dataLayer.session.state.getValue();
  return {account, field, storage: services.storage};
}

async function pressSave() {
  await act(async () => fireEvent.press(screen.getByTestId('noteEditor.save')));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

test('an autocorrection that arrives after Save leaves no draft', async () => {
  const {account, field} = await typeNoteOffline('Loved frist');
  await pressSave();

  await act(async () => field.props.onChangeText('Loved first'));

  expect(await account.localData.listKeys('drafts/')).toEqual([]);
});

test('a note that cannot be stored stays in the editor, with an error', async () => {
  const {field, storage} = await typeNoteOffline('Loved first');
  storage.capacity = 0;

  await pressSave();

  expect(field).toHaveDisplayValue('Loved first');
  expect(screen.getByTestId('noteEditor.text.error')).toBeOnTheScreen();
});
