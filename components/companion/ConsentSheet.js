import {useMutation} from '@tanstack/react-query';
import {Button} from '../buttons/Button.js';
import {ListGroup} from '../layout/ListGroup.js';
import {ListRow} from '../layout/ListRow.js';
import {Sheet} from '../popups/Sheet.js';
import {Notice} from '../states/Notice.js';
import {QueryState} from '../states/QueryState.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useProfileUpdate} from '../../logic/app/session.js';
import {useAiProvider} from '../../logic/companion/companionRequests.js';
import {getText} from '../../logic/localization/index.js';

const POINT_ICONS = {
  ai: 'auto-awesome',
  provider: 'cloud-queue',
  privacy: 'lock-outline',
};

function ConsentForm({providerName, onAccept, onClose}) {
  const updateProfile = useProfileUpdate();
  const consent = useMutation({
    mutationFn: () => updateProfile({companionConsent: true}),
  });

  return (
    <>
      <ListGroup>
        {Object.entries(POINT_ICONS).map(([point, icon]) => (
          <ListRow
            key={point}
            icon={icon}
            title={getText(`companion.consent.${point}Title`, {providerName})}
            subtitle={getText(`companion.consent.${point}Message`)}
          />
        ))}
      </ListGroup>
      <Notice
        isError
        message={consent.error && getErrorMessage(consent.error)}
      />
      <Button
        label={getText('companion.consent.accept')}
        isBusy={consent.isPending}
        onPress={() => consent.mutate(undefined, {onSuccess: onAccept})}
        testID="consent.accept"
      />
      <Button
        variant="text"
        label={getText('companion.consent.decline')}
        onPress={onClose}
        testID="consent.decline"
      />
    </>
  );
}

/** Consent is asked only once the provider can be named. */
export function ConsentSheet({onAccept, onClose}) {
  const provider = useAiProvider();

  return (
    <Sheet
      title={getText('companion.consent.title')}
      onClose={onClose}
      testID="consent">
      <QueryState query={provider}>
        {({providerName}) =>
          providerName ? (
            <ConsentForm
              providerName={providerName}
              onAccept={onAccept}
              onClose={onClose}
            />
          ) : (
            <Notice message={getText('companion.chat.unavailable')} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
