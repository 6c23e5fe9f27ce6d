import {setTimeout as sleep} from 'node:timers/promises';
import {CLASSIFIER_TIMEOUT_MS} from '@threefold/rules/companion/limits.js';

/** How long, from the start, a finished reply waits for the verdict. */
export const VERDICT_DEADLINE_MS = 4000;

/** Returns `{result, cancel}` for `sendRequest(signal)`, which is aborted after `timeoutMs`. */
function startRequest(sendRequest, timeoutMs) {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(
      new DOMException(`No result within ${timeoutMs} ms`, 'TimeoutError'),
    );
  }, timeoutMs).unref();
  return {
    result: sendRequest(controller.signal).finally(() => clearTimeout(timer)),
    cancel: () => controller.abort(),
  };
}

/**
 * Runs `requestVerdict(signal)` and `requestReply(signal)` concurrently. Each
 * resolves to null on failure. Resolves to `{crisisVerdict}` as soon as there is
 * one, and otherwise, within `timeoutMs`, to `{reply, lateVerdict}`.
 * `lateVerdict` is the promise of a verdict that missed its deadline.
 */
export async function raceVerdictAndReply({
  requestVerdict,
  requestReply,
  timeoutMs,
}) {
  const startTime = performance.now();
  const verdictRequest = startRequest(requestVerdict, CLASSIFIER_TIMEOUT_MS);
  const replyRequest = startRequest(requestReply, timeoutMs);

  async function waitForVerdictDeadline() {
    // With no reply to show, the verdict gets all of `timeoutMs`.
    const deadlineMs = (await replyRequest.result)
      ? Math.min(VERDICT_DEADLINE_MS, timeoutMs)
      : timeoutMs;
    const remainingMs = Math.max(0, startTime + deadlineMs - performance.now());
    return sleep(remainingMs, {isLate: true}, {ref: false});
  }

  const verdict = await Promise.race([
    verdictRequest.result,
    waitForVerdictDeadline(),
  ]);
  if (verdict?.crisis) {
    replyRequest.cancel();
    return {crisisVerdict: verdict};
  }
  return {
    reply: await replyRequest.result,
    lateVerdict: verdict?.isLate ? verdictRequest.result : null,
  };
}
