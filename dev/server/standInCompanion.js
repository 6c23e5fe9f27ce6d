import {setTimeout as sleep} from 'node:timers/promises';

const DISCLOSURE = 'I am a stand-in for the AI companion.';
const SUPPORTIVE_REPLY =
  'Thank you for staying and telling me more. You matter. Is there someone safe you could be with or call now?';
const QUESTIONS_BY_DIMENSION = {
  god: [
    'What would you like to tell God about this, in your own words?',
    'When have you felt closest to God lately?',
  ],
  self: [
    'What would you say to a friend who felt the same way?',
    'What do you most need this week?',
  ],
  others: [
    'What do you think the other person most needs you to understand?',
    'What is one small step you could take towards them today?',
  ],
};

function composeReply({dimension, passages, isSupportiveOnly}, messages) {
  if (isSupportiveOnly) {
    return `${DISCLOSURE} ${SUPPORTIVE_REPLY}`;
  }
  const turnIndex = messages.filter(({role}) => role === 'assistant').length;
  const {reference, text} = passages[turnIndex % passages.length].verses[0];
  const questions = QUESTIONS_BY_DIMENSION[dimension];
  return [
    `${DISCLOSURE} Here is a verse to sit with:`,
    `> “${text}” (${reference})`,
    questions[turnIndex % questions.length],
  ].join('\n\n');
}

/**
 * An AI gateway that answers from the passages in its context.
 * Tests script the next results with `enqueueReply` and `enqueueVerdict`:
 * a queued Error is thrown, and `delayMs` postpones the result.
 */
export function createStandInCompanion() {
  const queuedReplies = [];
  const queuedVerdicts = [];

  async function resolveQueued({result, delayMs = 0}, signal) {
    await sleep(delayMs, undefined, {signal});
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  return {
    providerName: 'a local stand-in',
    async reply(context, messages, {signal} = {}) {
      return queuedReplies.length > 0
        ? resolveQueued(queuedReplies.shift(), signal)
        : composeReply(context, messages);
    },
    async classify(text, {signal} = {}) {
      return queuedVerdicts.length > 0
        ? resolveQueued(queuedVerdicts.shift(), signal)
        : {crisis: false, kind: null};
    },
    enqueueReply(result, {delayMs} = {}) {
      queuedReplies.push({result, delayMs});
    },
    enqueueVerdict(result, {delayMs} = {}) {
      queuedVerdicts.push({result, delayMs});
    },
  };
}
