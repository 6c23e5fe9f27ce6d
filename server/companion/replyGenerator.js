import {parseReference} from '@threefold/rules/references.js';
import {
  MAX_HISTORY_TURN_COUNT,
  buildHistory,
  createReplyContextBuilder,
} from './replyContext.js';
import {listShareableTurns} from './turns.js';

const EMPTY_REPLY_TEXT =
  'I could not find the words I had in mind in Scripture, so I have left them out. Could you tell me a little more?';

/** Returns `generateReply`, the only path from the provider's text to a member. */
export function createReplyGenerator({db, gateways}, {scripture, plans}) {
  const buildReplyContext = createReplyContextBuilder({scripture, plans});

  return async function generateReply({
    conversation,
    turn,
    translation,
    signal,
  }) {
    const [replyContext, earlierTurns] = await Promise.all([
      buildReplyContext({conversation, translation, text: turn.text}),
      listShareableTurns(db, turn, MAX_HISTORY_TURN_COUNT),
    ]);
    const messages = buildHistory(earlierTurns, turn.text);
    const uncheckedText = await gateways.ai.reply(replyContext, messages, {
      signal,
    });
    const {text, citations, quotations, unverified} =
      await scripture.checkCitations(uncheckedText, {
        memberTexts: [turn, ...earlierTurns].map(
          (memberTurn) => memberTurn.text,
        ),
        topicPassage:
          conversation.topicType === 'passage'
            ? parseReference(conversation.topicRef)
            : null,
      });
    return {text: text || EMPTY_REPLY_TEXT, citations, quotations, unverified};
  };
}
