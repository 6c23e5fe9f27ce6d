import {Button} from '../../components/buttons/Button.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {SwitchRow} from '../../components/inputs/SwitchRow.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Page} from '../../components/layout/Page.js';
import {Section} from '../../components/layout/Section.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {ReminderSchedule} from './ReminderSchedule.js';
import {useReminders} from './useReminders.js';

function ReminderSettings() {
  const reminders = useReminders();
  const {settings} = reminders;
  if (!reminders.isLoaded) {
    return <LoadingState />;
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="notifications-none"
          title={getText('learn.reminders.enable')}
          subtitle={getText('learn.reminders.enableHint')}
          value={settings.isEnabled}
          onChange={reminders.setEnabled}
          testID="reminders.enable"
        />
      </ListGroup>
      {reminders.isPermissionRefused && (
        <Notice
          isError
          icon="notifications-off"
          message={getText('learn.reminders.permissionRefused')}
          testID="reminders.permissionRefused">
          <Button
            isCompact
            variant="secondary"
            label={getText('learn.reminders.openSettings')}
            onPress={reminders.openPhoneSettings}
            testID="reminders.openSettings"
          />
        </Notice>
      )}
      {settings.isEnabled && !reminders.hasActivePlan && (
        <Notice message={getText('learn.reminders.noActivePlan')} />
      )}
      {settings.isEnabled && (
        <ReminderSchedule
          settings={settings}
          onSettingsChange={reminders.updateSettings}
          onWeekdayChange={reminders.updateWeekday}
        />
      )}
      <Section title={getText('learn.reminders.preview')}>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="notifications" size={40} />}
            title={getText('learn.reminders.notificationTitle')}
            subtitle={getText('learn.reminders.notificationBody')}
          />
        </ListGroup>
        <AppText variant="caption" color="muted">
          {getText('learn.reminders.previewHint')}
        </AppText>
      </Section>
    </>
  );
}

export function Reminders() {
  return (
    <Page title={getText('learn.reminders.title')} testID="reminders">
      <ReminderSettings />
    </Page>
  );
}
