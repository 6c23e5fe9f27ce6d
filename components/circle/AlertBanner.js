import {listAlertingContacts} from '@threefold/rules/circle/alerts.js';
import {ScrollView, View} from 'react-native';
import {useIsAppLocked} from '../../logic/accounts/appLock.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useToast} from '../../logic/app/toasts.js';
import {useAnnouncement} from '../../logic/app/useAnnouncement.js';
import {useNow} from '../../logic/app/useNow.js';
import {formatTimeAgo} from '../../logic/circle/timeAgo.js';
import {
  useCircleActions,
  useCircleQuery,
} from '../../logic/circle/useCircle.js';
import {useDialer} from '../../logic/crisis/useDialer.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Button} from '../buttons/Button.js';
import {CallButton} from '../crisis/CallButton.js';
import {Icon} from '../graphics/Icon.js';
import {Column, Row} from '../layout/Flex.js';
import {Notice} from '../states/Notice.js';
import {AppText} from '../text/AppText.js';

function HelpSteps({hasPhone}) {
  const steps = [hasPhone ? 'call' : 'reach', 'listen', 'emergency'];

  return (
    <Column gap="xs">
      {steps.map((step, index) => (
        <AppText key={step} variant="caption" color="onUrgent">
          {`${index + 1}. ${getText(`circle.banner.steps.${step}`)}`}
        </AppText>
      ))}
    </Column>
  );
}

function BannerActions({contact}) {
  const {markAlertSeen} = useCircleActions();
  const {showToast} = useToast();
  const dialer = useDialer(useServices().dialer);
  const {displayName: name, phone} = contact;

  function acknowledgeAlert() {
    markAlertSeen(contact).catch(() =>
      showToast(getText('circle.banner.markSeenFailed', {name}), {
        label: getText('common.retry'),
        onPress: acknowledgeAlert,
      }),
    );
  }

  return (
    <>
      <Notice isError message={dialer.errorMessage} />
      <Row isWrapping gap="sm">
        {Boolean(phone) && (
          <CallButton
            isCompact
            variant="onUrgent"
            icon="call"
            name={name}
            number={phone}
            dialer={dialer}
            testID="alertBanner.call"
          />
        )}
        <Button
          isCompact
          variant="onUrgentOutline"
          label={getText('circle.banner.markSeen')}
          onPress={acknowledgeAlert}
          testID="alertBanner.markSeen"
        />
      </Row>
    </>
  );
}

function ContactAlert({contact, waitingCount}) {
  const styles = useStyles();
  const now = useNow();
  const title = getText('circle.banner.title', {name: contact.displayName});
  const details = [
    getText('circle.banner.sent', {
      time: formatTimeAgo(contact.receivedAlert.createdAt, now),
    }),
    waitingCount > 0 &&
      getText('circle.banner.othersWaiting', {count: waitingCount}),
  ];

  useAnnouncement(title);

  return (
    <View role="alert" style={styles.banner} testID="alertBanner">
      <Column style={styles.column}>
        <ScrollView contentContainerStyle={styles.message}>
          <Row>
            <Icon name="notifications-active" size={28} color="onUrgent" />
            <Column gap="none" isFlexible>
              <AppText variant="strong" color="onUrgent" isHeading>
                {title}
              </AppText>
              <AppText variant="caption" color="onUrgent">
                {details.filter(Boolean).join(' · ')}
              </AppText>
            </Column>
          </Row>
          <HelpSteps hasPhone={Boolean(contact.phone)} />
        </ScrollView>
        <BannerActions contact={contact} />
      </Column>
    </View>
  );
}

/** Shows unread alerts one at a time, each until the member acknowledges it. */
export function AlertBanner() {
  const isLocked = useIsAppLocked();
  const {data} = useCircleQuery({refetchOnMount: false});
  const [contact, ...waitingContacts] = listAlertingContacts(
    data?.connections ?? [],
  );
  if (!contact || isLocked) {
    return null;
  }

  return (
    <ContactAlert
      key={contact.id}
      contact={contact}
      waitingCount={waitingContacts.length}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {backgroundColor: colors.urgent, maxHeight: '50%'},
  column: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  message: {gap: SPACING.sm},
}));
