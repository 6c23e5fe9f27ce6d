import {detectCrisis} from '@threefold/rules/crisis/index.js';
import {createRateLimiter} from '../http/rateLimits.js';
import {createDailyLimit} from './dailyLimit.js';
import {raceVerdictAndReply} from './providerRace.js';
import {createReplyGenerator} from './replyGenerator.js';
import {createSupportiveReply} from './supportiveReplies.js';

/** Classifier calls past the daily limit: more than a person types, but a bounded cost. */
export const MAX_EXTRA_VERDICTS_PER_HOUR = 120;

export function createCrisisOutcome({kind}) {
  return {
    crisis: true,
    crisisKind: kind,
    reply: createSupportiveReply(kind),
    failure: null,
  };
}

/**
 * Returns `decideOutcome`, which resolves to the columns to store on the turn,
 * and to `lateVerdict`, a promise, if the classifier is still running.
 */
export function createOutcomeDecider(context, dependencies) {
  const {gateways, logger} = context;
  const dailyLimit = createDailyLimit(context);
  const extraVerdictLimiter = createRateLimiter(context, {
    name: 'extra-verdicts',
    limit: MAX_EXTRA_VERDICTS_PER_HOUR,
    windowSeconds: 60 * 60,
  });
  const generateReply = createReplyGenerator(context, dependencies);

  /** Wraps `sendRequest(signal)` so that a failure is logged and resolves to null. */
  function catchFailure(operation, sendRequest) {
    return (signal) =>
      sendRequest(signal).catch((error) => {
        const isCancelled = signal.reason?.name === 'AbortError';
        if (!isCancelled) {
          logger.warn({error, operation}, 'companion request failed');
        }
        return null;
      });
  }

  function queryProvider(
    {user, conversation, turn, deadlineMs},
    isWithinLimit,
  ) {
    const {translation} = user;
    return raceVerdictAndReply({
      timeoutMs: deadlineMs - performance.now(),
      requestVerdict: catchFailure('classify', (signal) =>
        gateways.ai.classify(turn.text, {signal}),
      ),
      requestReply: catchFailure('reply', async (signal) =>
        isWithinLimit
          ? generateReply({conversation, turn, translation, signal})
          : null,
      ),
    });
  }

  return async function decideOutcome(request) {
    const {user, turn} = request;
    const keywordVerdict = detectCrisis(turn.text);
    if (keywordVerdict.crisis) {
      return createCrisisOutcome(keywordVerdict);
    }
    if (!gateways.ai) {
      return {failure: 'provider'};
    }
    if (!turn.hasConsent) {
      return {failure: 'consent'};
    }
    const isWithinLimit = await dailyLimit.reserveReply(user.id);
    if (!isWithinLimit && !(await extraVerdictLimiter.tryConsume(user.id))) {
      return {failure: 'limit'};
    }
    const {crisisVerdict, reply, lateVerdict} = await queryProvider(
      request,
      isWithinLimit,
    );
    if (reply) {
      return {reply, failure: null, lateVerdict};
    }
    if (isWithinLimit) {
      await dailyLimit.refundReply(user.id);
    }
    return crisisVerdict
      ? createCrisisOutcome(crisisVerdict)
      : {failure: isWithinLimit ? 'provider' : 'limit', lateVerdict};
  };
}
