import {CLASSIFIER_TIMEOUT_MS} from '@threefold/rules/companion/limits.js';
import {storeResult} from './requests.js';

const POLL_INTERVAL_MS = 1500;
const MAX_POLL_COUNT = CLASSIFIER_TIMEOUT_MS / POLL_INTERVAL_MS;

/**
 * Polls a `message` whose result has `isVerdictPending`. Resolves to its new
 * result if the verdict is a crisis, and otherwise to null.
 */
export async function waitForLateCrisis(account, message) {
  const path = `/conversations/${message.conversation.id}/messages/${message.id}`;
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    // Polling outlasts a network error, but not a sign-out or a deletion.
    const result = await account.api.get(path).catch(({status}) => ({
      isVerdictPending: status !== 401 && status !== 404,
    }));
    if (result.crisis) {
      await storeResult(account, message, result);
      return result;
    }
    if (!result.isVerdictPending) {
      break;
    }
  }
  return null;
}
