import {Button} from '../../components/buttons/Button.js';
import {IconButton} from '../../components/buttons/IconButton.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Page} from '../../components/layout/Page.js';
import {Section} from '../../components/layout/Section.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useDevices} from '../../logic/accounts/useDevices.js';
import {formatDate} from '../../logic/localization/dates.js';
import {getText} from '../../logic/localization/index.js';

function getDeviceLabel(device) {
  return device.deviceName || getText('accounts.devices.unnamed');
}

function DeviceRow({device, trailing}) {
  const lines = [
    getText('accounts.devices.signedIn', {
      date: formatDate(device.createdAt),
    }),
    getText('accounts.devices.lastUsed', {
      date: formatDate(device.lastUsedAt),
    }),
  ];
  return (
    <ListRow
      icon="smartphone"
      title={getDeviceLabel(device)}
      subtitle={lines.join('\n')}
      trailing={trailing}
      testID="devices.device"
    />
  );
}

function OtherDeviceRow({device, onSignOut}) {
  const signingOut = useAction(() => onSignOut(device.id));

  return (
    <DeviceRow
      device={device}
      trailing={
        <IconButton
          variant="outlined"
          icon="logout"
          color="teal"
          label={getText('accounts.devices.signOutDevice', {
            name: getDeviceLabel(device),
          })}
          disabled={signingOut.isPending}
          onPress={signingOut.run}
        />
      }
    />
  );
}

function OtherDevices({devices, onSignOut, onSignOutAll}) {
  const signingOut = useAction(onSignOutAll);

  if (devices.length === 0) {
    return (
      <Notice icon="verified-user" message={getText('accounts.devices.none')} />
    );
  }
  return (
    <>
      <ListGroup>
        {devices.map((device) => (
          <OtherDeviceRow
            key={device.id}
            device={device}
            onSignOut={onSignOut}
          />
        ))}
      </ListGroup>
      <Notice message={getText('accounts.devices.advice')} />
      <Button
        variant="secondary"
        label={getText('accounts.devices.signOutOthers')}
        isBusy={signingOut.isPending}
        onPress={signingOut.run}
        testID="devices.signOutOthers"
      />
    </>
  );
}

export function Devices() {
  const {query, signOutDevice, signOutOtherDevices} = useDevices();

  return (
    <Page title={getText('accounts.devices.title')} testID="devices">
      <QueryState query={query}>
        {(devices) => (
          <>
            <Section title={getText('accounts.devices.current')}>
              <ListGroup>
                <DeviceRow device={devices.find(({isCurrent}) => isCurrent)} />
              </ListGroup>
            </Section>
            <Section title={getText('accounts.devices.others')}>
              <OtherDevices
                devices={devices.filter(({isCurrent}) => !isCurrent)}
                onSignOut={signOutDevice}
                onSignOutAll={signOutOtherDevices}
              />
            </Section>
          </>
        )}
      </QueryState>
    </Page>
  );
}
