import {useNavigation} from '@react-navigation/native';
import {getAlertStatus} from '@threefold/rules/circle/alerts.js';
import {Avatar} from '../../components/circle/Avatar.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {formatTimeAgo} from '../../logic/circle/timeAgo.js';
import {getText} from '../../logic/localization/index.js';

// The crisis-panel switch is left out, since someone may glance at this list.
function describeContact({receivedAlert, phone}, now) {
  if (getAlertStatus(receivedAlert, now)) {
    return getText('circle.connections.askedForSupport', {
      time: formatTimeAgo(receivedAlert.createdAt, now),
    });
  }
  return phone ?? getText('circle.connections.hasNoNumber');
}

export function ConnectionRow({row: contact, now}) {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={contact.displayName} />}
        title={contact.displayName}
        subtitle={describeContact(contact, now)}
        onPress={() =>
          navigation.navigate('Contact', {connectionId: contact.id})
        }
        testID="circle.connection"
      />
    </ListGroup>
  );
}
