import {useState} from 'react';
import {Button} from '../../components/buttons/Button.js';
import {PersonConfirmPopup} from '../../components/circle/PersonConfirmPopup.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Page} from '../../components/layout/Page.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {useCircleQuery} from '../../logic/circle/useCircle.js';
import {getText} from '../../logic/localization/index.js';
import {ContactCard} from './ContactCard.js';
import {ContactPrivacy} from './ContactPrivacy.js';

function ContactDetails({contact, onSelectAction}) {
  return (
    <>
      <ContactCard contact={contact} />
      <ContactPrivacy contact={contact} />
      <ListGroup>
        <ListRow
          isDestructive
          icon="person-remove"
          title={getText('circle.remove.action')}
          onPress={() => onSelectAction('remove')}
          testID="contact.remove"
        />
        <ListRow
          isDestructive
          icon="block"
          title={getText('circle.block.action')}
          onPress={() => onSelectAction('block')}
          testID="contact.block"
        />
      </ListGroup>
    </>
  );
}

export function Contact({navigation, route}) {
  const {data: circle} = useCircleQuery();
  const [confirmation, setConfirmation] = useState(null);
  const contact = circle?.connections.find(
    ({id}) => id === route.params.connectionId,
  );

  function closePage() {
    setConfirmation(null);
    navigation.goBack();
  }

  return (
    <Page title={getText('circle.contact.title')} testID="contact">
      {contact ? (
        <ContactDetails
          contact={contact}
          onSelectAction={(action) => setConfirmation({action, contact})}
        />
      ) : (
        <EmptyState
          icon="person-off"
          title={getText('circle.contact.goneTitle')}
          message={getText('circle.contact.goneMessage')}>
          <Button
            label={getText('circle.contact.backToCircle')}
            onPress={closePage}
          />
        </EmptyState>
      )}
      {confirmation && (
        <PersonConfirmPopup
          action={confirmation.action}
          person={confirmation.contact}
          onSuccess={closePage}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Page>
  );
}
