import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useOutbox} from '../../logic/app/useOutbox.js';
import {useUnsentMessages} from '../../logic/companion/useUnsentMessages.js';
import {getText} from '../../logic/localization/index.js';
import {ConfirmPopup} from '../popups/ConfirmPopup.js';
import {Notice} from '../states/Notice.js';

/** Confirms signing out, with a warning if any change is unsynced. */
export function SignOutPopup({message, onCancel}) {
  const {pendingEntries, rejectedEntries} = useOutbox();
  const unsentMessages = useUnsentMessages();
  const signingOut = useAction(useAccountRequests().signOut);
  const unsyncedCount =
    pendingEntries.length + rejectedEntries.length + unsentMessages.length;
  const isSynced = unsyncedCount === 0;

  return (
    <ConfirmPopup
      title={getText('accounts.signOut.title')}
      message={message ?? (isSynced && getText('accounts.signOut.message'))}
      confirmLabel={getText(
        isSynced ? 'accounts.signOut.label' : 'accounts.signOut.anyway',
      )}
      isDestructive={!isSynced}
      isBusy={signingOut.isPending}
      onConfirm={signingOut.run}
      onCancel={onCancel}
      testID="signOutPopup">
      {!isSynced && (
        <Notice
          isError
          icon="cloud-off"
          message={getText('accounts.signOut.unsynced', {count: unsyncedCount})}
        />
      )}
    </ConfirmPopup>
  );
}
