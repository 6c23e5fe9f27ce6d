import {getReminderTime} from '@threefold/rules/plans/reminders.js';
import moment from 'moment';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/graphics/Icon.js';
import {SwitchRow} from '../../components/inputs/SwitchRow.js';
import {ActionRow} from '../../components/layout/ActionRow.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {Section} from '../../components/layout/Section.js';
import {Notice} from '../../components/states/Notice.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {getText} from '../../logic/localization/index.js';

function TimeRow({time, ...pickerProps}) {
  const {TimePicker} = useServices();

  return (
    <View style={styles.timeRow}>
      <ActionRow
        leading={<Icon name="schedule" color="teal" />}
        title={getText('learn.reminders.time')}>
        <TimePicker hour={time.hour} minute={time.minute} {...pickerProps} />
      </ActionRow>
    </View>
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

const styles = StyleSheet.create({
  timeRow: {paddingHorizontal: 14, paddingVertical: 10},
});
