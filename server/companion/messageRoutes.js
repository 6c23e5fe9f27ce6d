import {
  newMessageSchema,
  reportSchema,
} from '@threefold/rules/companion/schemas.js';
import {idSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {getSignedInUser} from '../accounts/index.js';
import {createListSchema} from '../http/lists.js';
import {conversationParamsSchema} from './conversationRoutes.js';
import {getConversation} from './conversations.js';
import {createMessageHandler} from './messageHandler.js';
import {reportReply} from './reports.js';
import {
  messageSchema,
  serializeTurnResult,
  turnResultSchema,
} from './serializers.js';
import {getTurn, listMessages} from './turns.js';

const messageParamsSchema = conversationParamsSchema.extend({
  messageId: idSchema,
});
const cursorSchema = z.string().regex(/^\d{0,15}$/, 'That cursor isn’t valid.');

export function createMessageRoutes(context, dependencies) {
  const {db} = context;
  const handleMessage = createMessageHandler(context, dependencies);

  return [
    {
      method: 'get',
      path: '/conversations/:id/messages',
      summary: 'List the latest messages; the cursor leads to earlier ones',
      access: 'member',
      params: conversationParamsSchema,
      query: z.object({cursor: cursorSchema.optional()}),
      response: createListSchema(messageSchema),
      handler: async ({userId, params, query}) => {
        const conversation = await getConversation(db, userId, params.id);
        return listMessages(
          db,
          conversation.id,
          Number(query.cursor) || undefined,
        );
      },
    },
    {
      method: 'post',
      path: '/conversations/:id/messages',
      summary:
        'Send a message; the same id retries or returns the stored reply',
      access: 'member',
      params: conversationParamsSchema,
      body: newMessageSchema,
      response: turnResultSchema,
      handler: async ({userId, params, body}) => {
        const [user, conversation] = await Promise.all([
          getSignedInUser(db, userId),
          getConversation(db, userId, params.id),
        ]);
        return serializeTurnResult(
          await handleMessage({user, conversation, message: body}),
        );
      },
    },
    {
      method: 'get',
      path: '/conversations/:id/messages/:messageId',
      summary:
        'Get the stored result of a message, which a late verdict changes',
      access: 'member',
      params: messageParamsSchema,
      response: turnResultSchema,
      handler: async ({userId, params}) => {
        const conversation = await getConversation(db, userId, params.id);
        return serializeTurnResult(
          await getTurn(db, {
            conversationId: conversation.id,
            id: params.messageId,
          }),
        );
      },
    },
    {
      method: 'post',
      path: '/conversations/:id/messages/:messageId/report',
      summary: 'Show one reply to the editors, without the member’s identity',
      access: 'member',
      params: messageParamsSchema,
      body: reportSchema,
      status: 204,
      handler: ({userId, params, body}) =>
        reportReply(context, {
          userId,
          conversationId: params.id,
          replyId: params.messageId,
          reason: body.reason,
        }),
    },
  ];
}
