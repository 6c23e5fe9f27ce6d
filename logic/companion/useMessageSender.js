import {warmUpCrisisDetection} from '@threefold/rules/companion/crisisWarmUp.js';
import {messageTextSchema} from '@threefold/rules/companion/schemas.js';
import {detectCrisis} from '@threefold/rules/crisis/index.js';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {waitForLateCrisis} from '../../data/companion/lateVerdict.js';
import {sendMessage} from '../../data/companion/requests.js';
import {saveUnsentMessage} from '../../data/companion/unsentMessages.js';
import {useAccount, useUser} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useCrisisPanel} from '../crisis/crisisPanelContext.js';

/**
 * Runs the on-device crisis check, then asks for consent if it is missing, then
 * sends. `submitMessage` takes `{text, onSaved}`, or a failed message to retry.
 */
export function useMessageSender(conversation) {
  const account = useAccount();
  const {companionConsent} = useUser();
  const {openCrisisPanel, getQuickExitCount} = useCrisisPanel();
  const {showError} = useToast();
  const [awaitingConsent, setAwaitingConsent] = useState(null);

  useEffect(() => {
    requestIdleCallback(warmUpCrisisDetection);
  }, []);

  async function deliverMessage(message, hasOpenedPanel) {
    const quickExitCount = getQuickExitCount();
    const result = await sendMessage(account, message);
    if (!result) {
      return;
    }
    if (result.failure === 'consent') {
      setAwaitingConsent(message);
    }
    if (result.reply && !result.crisis) {
      AccessibilityInfo.announceForAccessibility(result.reply.text);
    }
    const verdict = result.isVerdictPending
      ? await waitForLateCrisis(account, message)
      : result;
    // After "Leave quickly", someone unsafe may be looking at the screen.
    const hasLeftQuickly = getQuickExitCount() > quickExitCount;
    if (verdict?.crisis && !hasOpenedPanel && !hasLeftQuickly) {
      openCrisisPanel({kind: verdict.crisisKind});
    }
  }

  async function saveAndSendMessage(
    {id, text, createdAt, onSaved},
    hasOpenedPanel,
  ) {
    const message = await saveUnsentMessage(account, {
      id: id ?? account.services.createId(),
      text,
      createdAt: createdAt ?? new Date(account.serverClock.now()).toISOString(),
      conversation,
    });
    onSaved?.();
    deliverMessage(message, hasOpenedPanel).catch(showError);
  }

  return {
    isAwaitingConsent: awaitingConsent !== null,

    /** Resolves once the message is saved, without waiting for its reply. */
    async submitMessage(submission) {
      const {crisis, kind} = detectCrisis(submission.text);
      if (crisis) {
        openCrisisPanel({kind});
      }
      // The composer shows why the text is invalid; help must not wait for a fix.
      if (!messageTextSchema.safeParse(submission.text).success) {
        return;
      }
      // The server answers a crisis itself, so that needs no consent.
      if (crisis || companionConsent) {
        await saveAndSendMessage(submission, crisis).catch(showError);
      } else {
        setAwaitingConsent(submission);
      }
    },

    resumeAfterConsent() {
      setAwaitingConsent(null);
      saveAndSendMessage(awaitingConsent, false).catch(showError);
    },

    cancelConsent: () => setAwaitingConsent(null),
  };
}
