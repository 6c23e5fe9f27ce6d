import {setTimeout as sleep} from 'node:timers/promises';
import {detectCrisis} from '@threefold/rules/crisis/index.js';
import {createDailyLimit} from './dailyLimit.js';
import {raceVerdictAndReply} from './providerRace.js';
import {createReplyGenerator} from './replyGenerator.js';
import {createSupportiveReply} from './supportiveReplies.js';
import {findTopics} from './topicalIndex.js';
import {finishTurn, getTurn, lockTurn} from './turns.js';

/** Leaves 3 s of the app's 15 s timeout for the network. */
const REPLY_DEADLINE_MS = 12000;
const LOCK_POLL_INTERVAL_MS = 150;
const PREVIEW_CITATION_COUNT = 2;

function createCrisisOutcome({kind}) {
  return {
    crisis: true,
    crisisKind: kind,
    reply: createSupportiveReply(kind),
    failure: null,
  };
}

/** Titles and previews hold a topic's name and references, never message text. */
function getConversationChanges(conversation, turn, {crisis, reply}) {
  if (crisis) {
    return {crisisFlag: true};
  }
  if (!reply || conversation.crisisFlag) {
    return {};
  }
  return {
    title: conversation.title ?? findTopics(turn.text)[0]?.title,
    preview:
      reply.citations.slice(0, PREVIEW_CITATION_COUNT).join(' · ') ||
      conversation.preview,
  };
}

/** Returns `handleMessage`, which resolves to the turn with its outcome. */
export function createMessageHandler(context, dependencies) {
  const {db, gateways, logger} = context;
  const dailyLimit = createDailyLimit(context);
  const generateReply = createReplyGenerator(context, dependencies);

  function catchFailure(operation, signal, promise) {
    return promise.catch((error) => {
      const isCancelled = signal.reason?.name === 'AbortError';
      if (!isCancelled) {
        logger.warn({error, operation}, 'companion request failed');
      }
      return null;
    });
  }

  async function decideOutcome({user, conversation, turn, deadlineMs}) {
    const keywordVerdict = detectCrisis(turn.text);
    if (keywordVerdict.crisis) {
      return createCrisisOutcome(keywordVerdict);
    }
    if (!gateways.ai) {
      return {failure: 'provider'};
    }
    if (!user.companionConsent) {
      return {failure: 'consent'};
    }
    const isWithinLimit = await dailyLimit.reserveReply(user.id);
    const {translation} = user;
    const {crisisVerdict, reply} = await raceVerdictAndReply({
      timeoutMs: deadlineMs - performance.now(),
      classify: (signal) =>
        catchFailure(
          'classify',
          signal,
          gateways.ai.classify(turn.text, {signal}),
        ),
      reply: async (signal) =>
        isWithinLimit
          ? catchFailure(
              'reply',
              signal,
              generateReply({conversation, turn, translation, signal}),
            )
          : null,
    });
    if (reply) {
      return {reply, failure: null};
    }
    if (isWithinLimit) {
      await dailyLimit.refundReply(user.id);
    }
    return crisisVerdict
      ? createCrisisOutcome(crisisVerdict)
      : {failure: isWithinLimit ? 'provider' : 'limit'};
  }

  return async function handleMessage({user, conversation, message}) {
    const deadlineMs = performance.now() + REPLY_DEADLINE_MS;
    const values = {
      ...message,
      conversationId: conversation.id,
      userId: user.id,
      hasConsent: user.companionConsent,
    };
    let turn = await lockTurn(context, values);
    while (!turn) {
      const storedTurn = await getTurn(db, values);
      if (storedTurn.reply) {
        return storedTurn;
      }
      if (performance.now() + LOCK_POLL_INTERVAL_MS >= deadlineMs) {
        return {...storedTurn, failure: 'provider'};
      }
      await sleep(LOCK_POLL_INTERVAL_MS);
      turn = await lockTurn(context, values);
    }
    const outcome = await decideOutcome({
      user,
      conversation,
      turn,
      deadlineMs,
    });
    const conversationChanges = getConversationChanges(
      conversation,
      turn,
      outcome,
    );
    await finishTurn(context, turn, {outcome, conversationChanges});
    return {...turn, ...outcome};
  };
}
