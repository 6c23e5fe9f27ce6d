import {fireEvent, screen} from '@testing-library/react-native';
import {Button} from '../../../components/buttons/Button.js';
import {renderScreens} from '../renderScreens.js';

function Start({navigation}) {
  return <Button label="Open" onPress={() => navigation.navigate('Broken')} />;
}

function Broken() {
  throw new Error('Render failed');
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderScreens({Start, Broken});
  fireEvent.press(await screen.findByRole('button', {name: 'Open'}));
});

afterEach(() => jest.restoreAllMocks());

test('a crashed screen leads back to the previous one', async () => {
  fireEvent.press(await screen.findByRole('button', {name: 'Go back'}));

  expect(await screen.findByRole('button', {name: 'Open'})).toBeOnTheScreen();
});

test('a crashed screen opens the crisis panel', async () => {
  fireEvent.press(await screen.findByTestId('screenCrash.help'));

  expect(await screen.findByTestId('crisisPanel')).toBeOnTheScreen();
});
