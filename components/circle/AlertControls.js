import {useAnnouncement} from '../../logic/app/useAnnouncement.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {AppText} from '../text/AppText.js';

function getButtonState({hasFailed, canSend}) {
  if (hasFailed) {
    return 'retry';
  }
  return canSend ? 'send' : 'sent';
}

/** `sender` comes from `useAlertSender(contact)`. */
export function AlertButton({contact, sender, ...buttonProps}) {
  const state = getButtonState(sender);

  return (
    <Button
      variant="secondary"
      label={getText(`circle.alert.${state}`)}
      aria-label={getText(`circle.alert.${state}Label`, {
        name: contact.displayName,
      })}
      disabled={state === 'sent'}
      isBusy={sender.isSending}
      onPress={sender.sendAlert}
      {...buttonProps}
    />
  );
}

export function AlertStatus({
  sender: {statusMessage, hasFailed},
  ...textProps
}) {
  useAnnouncement(hasFailed ? statusMessage : null);
  if (!statusMessage) {
    return null;
  }

  return (
    <AppText
      variant="caption"
      color={hasFailed ? 'error' : 'teal'}
      aria-live={hasFailed ? undefined : 'polite'}
      {...textProps}>
      {statusMessage}
    </AppText>
  );
}
