import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Platform} from 'react-native';
import {Chip} from '../components/buttons/Chip.js';
import {useTheme} from '../styles/theme.js';
import {locale} from './locale.js';

function AndroidTimePicker({value, onValueChange, label, testID}) {
  const is24Hour = locale.uses24HourClock();
  const timeText = moment(value).format(is24Hour ? 'HH:mm' : 'h:mm A');

  return (
    <Chip
      label={timeText}
      aria-label={`${label}, ${timeText}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value,
          is24Hour,
          onValueChange,
        })
      }
      testID={testID}
    />
  );
}

function IosTimePicker({value, onValueChange, label, testID}) {
  const {name, colors} = useTheme();

  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={value}
      onValueChange={onValueChange}
      accentColor={colors.teal}
      themeVariant={name}
      // Only React Native's own components translate `aria-label`.
      accessibilityLabel={label}
      testID={testID}
    />
  );
}

export function TimePicker({hour, minute, onChange, label, testID}) {
  const PlatformTimePicker =
    Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

  return (
    <PlatformTimePicker
      // A fixed date, because today may skip an hour for daylight saving.
      value={new Date(2020, 0, 15, hour, minute)}
      onValueChange={(event, date) =>
        onChange({hour: date.getHours(), minute: date.getMinutes()})
      }
      label={label}
      testID={testID}
    />
  );
}
