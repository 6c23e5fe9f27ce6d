import {setTimeout as sleep} from 'node:timers/promises';
import {hasCompanionConsent} from '../accounts/index.js';
import {createCrisisOutcome, createOutcomeDecider} from './outcomes.js';
import {findTopics} from './topicalIndex.js';
import {clearPendingVerdict, finishTurn, getTurn, lockTurn} from './turns.js';

/** Leaves 3 s of the app's 15 s timeout for the network. */
const REPLY_DEADLINE_MS = 12000;
const LOCK_POLL_INTERVAL_MS = 150;
const PREVIEW_CITATION_COUNT = 2;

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
export function createMessageHandler(
  context,
  {backgroundTasks, ...dependencies},
) {
  const {db, gateways} = context;
  const decideOutcome = createOutcomeDecider(context, dependencies);

  function storeOutcome(conversation, turn, outcome) {
    return finishTurn(context, turn, {
      outcome,
      conversationChanges: getConversationChanges(conversation, turn, outcome),
    });
  }

  /** A late crisis verdict replaces the reply, which was not written for a crisis. */
  async function storeLateVerdict(conversation, turn, lateVerdict) {
    const verdict = await lateVerdict;
    if (verdict?.crisis) {
      await storeOutcome(conversation, turn, createCrisisOutcome(verdict));
    }
    await clearPendingVerdict(db, turn);
  }

  async function answerTurn(request) {
    const {conversation, turn} = request;
    const {lateVerdict, ...outcome} = await decideOutcome(request);
    const finishedTurn = await storeOutcome(conversation, turn, {
      ...outcome,
      isVerdictPending: Boolean(lateVerdict),
    });
    if (lateVerdict) {
      backgroundTasks.run('store late verdict', () =>
        storeLateVerdict(conversation, turn, lateVerdict),
      );
    }
    return finishedTurn ?? getTurn(db, turn);
  }

  return async function handleMessage({user, conversation, message}) {
    const deadlineMs = performance.now() + REPLY_DEADLINE_MS;
    const values = {
      ...message,
      conversationId: conversation.id,
      userId: user.id,
      hasConsent: hasCompanionConsent(user, gateways),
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
    return answerTurn({user, conversation, turn, deadlineMs});
  };
}
