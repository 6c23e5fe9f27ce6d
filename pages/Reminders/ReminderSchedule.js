import {getReminderTime} from '@threefold/rules/plans/reminders.js';
import moment from 'moment';
import {View} from 'react-native';
import {SwitchRow} from '../../components/inputs/SwitchRow.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Section} from '../../components/layout/Section.js';
import {Notice} from '../../components/states/Notice.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {getText} from '../../logic/localization/index.js';

function TimeRow({time, ...pickerProps}) {
  const {TimePicker} = useServices();

  return (
    <ListRow
      icon="schedule"
      title={getText('learn.reminders.time')}
      trailing={
        <TimePicker hour={time.hour} minute={time.minute} {...pickerProps} />
      }
    />
  );
}

export function ReminderSchedule({
  settings,
  onSettingsChange,
  onWeekdayChange,
}) {
  function renderWeekday({isEnabled}, index) {
    const weekday = moment()
      .isoWeekday(index + 1)
      .format('dddd');
    return (
      <View key={weekday}>
        <SwitchRow
          title={weekday}
          value={isEnabled}
          onChange={(value) => onWeekdayChange(index, {isEnabled: value})}
          testID={`reminders.weekday.${index}`}
        />
        {isEnabled && settings.hasTimePerWeekday && (
          <TimeRow
            label={getText('learn.reminders.timeOn', {weekday})}
            time={getReminderTime(settings, index)}
            onChange={(time) => onWeekdayChange(index, {time})}
            testID={`reminders.weekday.${index}.time`}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <ListGroup>
        {!settings.hasTimePerWeekday && (
          <TimeRow
            label={getText('learn.reminders.time')}
            time={settings.time}
            onChange={(time) => onSettingsChange({time})}
            testID="reminders.time"
          />
        )}
        <SwitchRow
          icon="date-range"
          title={getText('learn.reminders.timePerWeekday')}
          value={settings.hasTimePerWeekday}
          onChange={(hasTimePerWeekday) =>
            onSettingsChange({hasTimePerWeekday})
          }
          testID="reminders.timePerWeekday"
        />
      </ListGroup>
      <Section title={getText('learn.reminders.weekdays')}>
        <ListGroup>{settings.weekdays.map(renderWeekday)}</ListGroup>
        {!settings.weekdays.some(({isEnabled}) => isEnabled) && (
          <Notice message={getText('learn.reminders.noWeekdays')} />
        )}
      </Section>
    </>
  );
}
