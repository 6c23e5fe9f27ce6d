import {useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useCircleActions} from '../../logic/circle/useCircle.js';
import {getText} from '../../logic/localization/index.js';
import {ConfirmPopup} from '../popups/ConfirmPopup.js';

/** Confirms and runs `action` (remove, block or unblock) on `person`, a row of the Circle. */
export function PersonConfirmPopup({
  action,
  person,
  onClose,
  onSuccess = onClose,
}) {
  const {removeConnection, blockMember, unblockMember} = useCircleActions();
  const mutationsByAction = {
    remove: removeConnection,
    block: blockMember,
    unblock: unblockMember,
  };
  const mutation = useMutation({mutationFn: mutationsByAction[action]});

  return (
    <ConfirmPopup
      title={getText(`circle.${action}.title`, {name: person.displayName})}
      message={getText(`circle.${action}.message`)}
      confirmLabel={getText(`circle.${action}.confirm`)}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      isDestructive={action !== 'unblock'}
      isBusy={mutation.isPending}
      onConfirm={() =>
        mutation.mutate(person.id, {onSuccess: () => onSuccess()})
      }
      onCancel={onClose}
    />
  );
}
