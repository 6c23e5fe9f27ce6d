import {setTimeout as sleep} from 'node:timers/promises';

/** How long, from the start, a finished reply waits for the verdict. */
export const VERDICT_DEADLINE_MS = 4000;

/**
 * Runs `classify(signal)` and `reply(signal)` concurrently. Each resolves to
 * null on failure, and at the latest when `signal` aborts. Resolves to
 * `{crisisVerdict}` as soon as there is one, and otherwise to `{reply}`.
 */
export async function raceVerdictAndReply({
  classify,
  reply,
  signal: requestSignal,
}) {
  const controller = new AbortController();
  const signal = AbortSignal.any([requestSignal, controller.signal]);
  const verdictDeadline = sleep(VERDICT_DEADLINE_MS, null, {ref: false});
  const pendingVerdict = classify(signal);
  const pendingReply = reply(signal);
  // With no reply to show, the verdict gets all of the request's time.
  const verdictTimeout = pendingReply.then((result) =>
    result ? verdictDeadline : pendingVerdict,
  );

  const verdict = await Promise.race([pendingVerdict, verdictTimeout]);
  const result = verdict?.crisis
    ? {crisisVerdict: verdict}
    : {reply: await pendingReply};
  controller.abort();
  return result;
}
