import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {TimePicker} from '../../../device/TimePicker.js';

jest.mock('react-native-localize', () => ({uses24HourClock: jest.fn()}));

const SELECTED_DATE = new Date(2020, 0, 15, 6, 45);

function renderPicker(platform) {
  const onChange = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  render(<TimePicker hour={19} minute={5} onChange={onChange} label="Time" />);
  return onChange;
}

test('the iOS picker reports the selected hour and minute', () => {
  const onChange = renderPicker('ios');

  fireEvent(screen.getByLabelText('Time'), 'change', {
    nativeEvent: {timestamp: SELECTED_DATE.getTime()},
  });

  expect(onChange.mock.calls).toEqual([[{hour: 6, minute: 45}]]);
});

test('the Android dialog reports the selected hour and minute', () => {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({onValueChange}) => onValueChange({}, SELECTED_DATE));
  const onChange = renderPicker('android');

  fireEvent.press(screen.getByRole('button'));

  expect(onChange.mock.calls).toEqual([[{hour: 6, minute: 45}]]);
});

test.each([
  [true, 'Time, 19:05'],
  [false, 'Time, 7:05 PM'],
])(
  'with uses24HourClock %s, the Android button is named "%s"',
  (is24Hour, name) => {
    uses24HourClock.mockReturnValue(is24Hour);

    renderPicker('android');

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  },
);
