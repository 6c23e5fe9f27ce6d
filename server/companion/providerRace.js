import {setTimeout as sleep} from 'node:timers/promises';

/** How long, from the start, a finished reply waits for the verdict. */
export const VERDICT_DEADLINE_MS = 4000;

/**
 * Runs `classify(signal)` and `reply(signal)` concurrently. Each resolves to
 * null on failure, and `signal` aborts after `timeoutMs`. Resolves to
 * `{crisisVerdict}` as soon as there is one, and otherwise to `{reply}`.
 */
export async function raceVerdictAndReply({classify, reply, timeoutMs}) {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(
      new DOMException(`No result within ${timeoutMs} ms`, 'TimeoutError'),
    );
  }, timeoutMs);
  const verdictDeadline = sleep(VERDICT_DEADLINE_MS, null, {ref: false});
  const pendingVerdict = classify(controller.signal);
  const pendingReply = reply(controller.signal);
  // With no reply to show, the verdict gets all of `timeoutMs`.
  const verdictTimeout = pendingReply.then((result) =>
    result ? verdictDeadline : pendingVerdict,
  );

  const verdict = await Promise.race([pendingVerdict, verdictTimeout]);
  const result = verdict?.crisis
    ? {crisisVerdict: verdict}
    : {reply: await pendingReply};
  clearTimeout(timer);
  controller.abort();
  return result;
}
