import {listPanelContacts} from '@threefold/rules/circle/alerts.js';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useAlertSender} from '../../logic/circle/useAlertSender.js';
import {useCircleQuery} from '../../logic/circle/useCircle.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {AlertButton, AlertStatus} from '../circle/AlertControls.js';
import {Avatar} from '../circle/Avatar.js';
import {ActionRow} from '../layout/ActionRow.js';
import {Section} from '../layout/Section.js';
import {CallButton} from './CallButton.js';
import {PanelTile} from './PanelTile.js';

const MIN_HEIGHT_FOR_TWO_CONTACTS = 760;
// Shorter than the background poll, since the member may be waiting for "seen".
const POLL_INTERVAL_MS = 15_000;

function useFoldedContactLimit() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale >= MIN_HEIGHT_FOR_TWO_CONTACTS ? 2 : 1;
}

function PanelContact({contact, dialer}) {
  const sender = useAlertSender(contact);
  const {displayName, phone} = contact;

  return (
    <PanelTile testID="crisisPanel.contact">
      <ActionRow leading={<Avatar name={displayName} />} title={displayName}>
        <AlertButton
          isCompact
          contact={contact}
          sender={sender}
          testID="crisisPanel.contact.alert"
        />
        {Boolean(phone) && (
          <CallButton
            isCompact
            name={displayName}
            number={phone}
            dialer={dialer}
            testID="crisisPanel.contact.call"
          />
        )}
      </ActionRow>
      <AlertStatus sender={sender} />
    </PanelTile>
  );
}

/** The member's Circle, folded so that the help lines below it stay in view. */
export function PanelContacts({dialer}) {
  const [isFolded, setIsFolded] = useState(true);
  const contactLimit = useFoldedContactLimit();
  const {data} = useCircleQuery({
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
  const contacts = listPanelContacts(data?.connections ?? []);
  if (contacts.length === 0) {
    return null;
  }
  const visibleContacts = isFolded ? contacts.slice(0, contactLimit) : contacts;
  const foldedCount = contacts.length - contactLimit;

  return (
    <Section title={getText('crisis.circleTitle')} testID="crisisPanel.circle">
      {visibleContacts.map((contact) => (
        <PanelContact key={contact.id} contact={contact} dialer={dialer} />
      ))}
      {foldedCount > 0 && (
        <Button
          isCompact
          variant="text"
          icon={isFolded ? 'expand-more' : 'expand-less'}
          label={
            isFolded
              ? getText('crisis.showMoreContacts', {count: foldedCount})
              : getText('crisis.showFewerContacts')
          }
          aria-expanded={!isFolded}
          onPress={() => setIsFolded(!isFolded)}
          testID="crisisPanel.toggleContacts"
        />
      )}
    </Section>
  );
}
