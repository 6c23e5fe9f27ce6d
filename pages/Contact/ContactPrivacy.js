import {numberSharingSchema} from '@threefold/rules/circle/schemas.js';
import {useState} from 'react';
import {SwitchRow} from '../../components/inputs/SwitchRow.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Section} from '../../components/layout/Section.js';
import {useUser} from '../../logic/app/session.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {useCircleActions} from '../../logic/circle/useCircle.js';
import {useRetryableMutation} from '../../logic/circle/useRetryableMutation.js';
import {getText} from '../../logic/localization/index.js';
import {ShareNumberSheet} from './ShareNumberSheet.js';

export function ContactPrivacy({contact}) {
  const {id, displayName, sharedPhone, isHiddenFromPanel} = contact;
  const user = useUser();
  const {updateContact} = useCircleActions();
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  const saving = useRetryableMutation((changes) => updateContact(id, changes));
  // The form outlives its sheet, so closing the sheet keeps the typed number.
  const numberForm = useValidatedForm({
    schema: numberSharingSchema,
    defaultValues: {sharedPhone: sharedPhone ?? user.phone ?? ''},
    async onSubmit(changes) {
      await updateContact(id, changes);
      setIsEditingNumber(false);
    },
  });

  return (
    <Section title={getText('circle.contact.privacy')}>
      <ListGroup>
        <SwitchRow
          icon="support"
          title={getText('circle.contact.showInPanel')}
          subtitle={getText('circle.contact.showInPanelHint')}
          value={!isHiddenFromPanel}
          disabled={saving.isPending}
          onChange={(isShown) => saving.mutate({isHiddenFromPanel: !isShown})}
          testID="contact.showInPanel"
        />
        <ListRow
          icon="smartphone"
          title={getText(
            sharedPhone ? 'circle.number.shared' : 'circle.number.share',
          )}
          subtitle={sharedPhone ?? getText('circle.number.notShared')}
          onPress={() => setIsEditingNumber(true)}
          testID="contact.shareNumber"
        />
        {Boolean(sharedPhone) && (
          <ListRow
            icon="phone-disabled"
            title={getText('circle.number.stop')}
            trailing={false}
            disabled={saving.isPending}
            onPress={() => saving.mutate({sharedPhone: null})}
            testID="contact.stopSharing"
          />
        )}
      </ListGroup>
      {isEditingNumber && (
        <ShareNumberSheet
          name={displayName}
          form={numberForm}
          onClose={() => setIsEditingNumber(false)}
        />
      )}
    </Section>
  );
}
