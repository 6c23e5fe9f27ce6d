import {StyleSheet} from 'react-native';
import {
  AlertButton,
  AlertStatus,
} from '../../components/circle/AlertControls.js';
import {Avatar} from '../../components/circle/Avatar.js';
import {CallButton} from '../../components/crisis/CallButton.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useAlertSender} from '../../logic/circle/useAlertSender.js';
import {useDialer} from '../../logic/crisis/useDialer.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';

export function ContactCard({contact}) {
  const sender = useAlertSender(contact);
  const dialer = useDialer(useServices().dialer);
  const {displayName: name, phone} = contact;

  return (
    <Card style={styles.card}>
      <Column gap="xs" style={styles.identity}>
        <Avatar isLarge name={name} />
        <AppText variant="title" align="center">
          {name}
        </AppText>
        <AppText selectable color="muted" align="center">
          {phone ?? getText('circle.connections.hasNoNumber')}
        </AppText>
      </Column>
      <Row isWrapping gap="sm">
        <AlertButton
          icon="notifications-active"
          contact={contact}
          sender={sender}
          style={styles.button}
          testID="contact.alert"
        />
        {Boolean(phone) && (
          <CallButton
            icon="call"
            name={name}
            number={phone}
            dialer={dialer}
            style={styles.button}
            testID="contact.call"
          />
        )}
      </Row>
      <Notice isError message={dialer.errorMessage} />
      {sender.statusMessage ? (
        <AlertStatus sender={sender} align="center" />
      ) : (
        <AppText variant="caption" color="muted" align="center">
          {getText('circle.contact.alertHint', {name})}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  identity: {paddingTop: SPACING.sm},
  button: {flexGrow: 1},
});
