import {useMutation} from '@tanstack/react-query';
import {canSendAlert, getAlertStatus} from '@threefold/rules/circle/alerts.js';
import {useServices} from '../app/dataLayerContext.js';
import {getErrorMessage} from '../app/errorMessages.js';
import {useNow} from '../app/useNow.js';
import {getText} from '../localization/index.js';
import {formatTimeAgo} from './timeAgo.js';
import {useCircleActions} from './useCircle.js';

function getStatusMessage({displayName, sentAlert}, now) {
  const status = getAlertStatus(sentAlert, now);
  return (
    status &&
    getText(`circle.alert.status.${status}`, {
      name: displayName,
      time: formatTimeAgo(sentAlert.readAt ?? sentAlert.createdAt, now),
    })
  );
}

/** Sends alerts to `contact`, and describes the latest one. */
export function useAlertSender(contact) {
  const {createId} = useServices();
  const now = useNow();
  const sending = useMutation({mutationFn: useCircleActions().sendAlert});
  // A request can reach the server although its response was lost.
  const hasFailed =
    sending.isError && sending.variables.id !== contact.sentAlert?.id;

  return {
    isSending: sending.isPending,
    hasFailed,
    canSend: canSendAlert(contact.sentAlert, now),
    statusMessage: hasFailed
      ? getText('circle.alert.failed', {reason: getErrorMessage(sending.error)})
      : getStatusMessage(contact, now),
    sendAlert: () =>
      sending.mutate(
        hasFailed
          ? sending.variables
          : {id: createId(), connectionId: contact.id},
      ),
  };
}
