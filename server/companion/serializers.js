import {TOPIC_TYPES} from '@threefold/rules/companion/schemas.js';
import {CRISIS_KINDS} from '@threefold/rules/crisis/index.js';
import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {z} from 'zod';

const DEFAULT_TITLE = 'Open reflection';

const crisisKindSchema = z.enum(CRISIS_KINDS).nullable();
const failureSchema = z.enum(['provider', 'consent', 'limit']).nullable();

const replySchema = z.object({
  id: z.uuid(),
  text: z.string(),
  citations: z.array(z.string()),
  quotations: z.array(
    z.object({
      start: z.int(),
      end: z.int(),
      text: z.string(),
      citations: z.array(z.string()),
    }),
  ),
  unverified: z.boolean(),
});

export const turnResultSchema = z.object({
  crisis: z.boolean(),
  crisisKind: crisisKindSchema,
  reply: replySchema.nullable(),
  failure: failureSchema,
  isVerdictPending: z
    .boolean()
    .describe(
      'The classifier is still running, so `crisis` may yet become true',
    ),
});

export const messageSchema = replySchema.extend({
  conversationId: z.uuid(),
  role: z.enum(['user', 'assistant', 'system']),
  status: z.enum(['sent', 'failed']),
  failure: failureSchema,
  crisisKind: crisisKindSchema,
  isReported: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const conversationSchema = z.object({
  id: z.uuid(),
  topicType: z.enum(TOPIC_TYPES),
  topicRef: z.string().nullable(),
  dimension: z.enum(DIMENSIONS),
  title: z.string(),
  preview: z.string(),
  crisisFlag: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export function serializeConversation(conversation) {
  return conversationSchema.parse({
    ...conversation,
    title: conversation.title ?? DEFAULT_TITLE,
    createdAt: conversation.createdAt.toISOString(),
    updatedAt: conversation.updatedAt.toISOString(),
  });
}

export function serializeTurnResult({
  crisis,
  crisisKind,
  replyId,
  reply,
  failure,
  isVerdictPending,
}) {
  return {
    crisis,
    crisisKind,
    reply: reply && {id: replyId, ...reply},
    failure,
    isVerdictPending,
  };
}

/** Our own supportive text has the role `system`; the AI's has `assistant`. */
export function serializeMessages(turn) {
  const memberMessage = {
    id: turn.id,
    conversationId: turn.conversationId,
    role: 'user',
    text: turn.text,
    citations: [],
    quotations: [],
    unverified: false,
    status: turn.reply ? 'sent' : 'failed',
    failure: turn.failure,
    crisisKind: turn.crisisKind,
    isReported: false,
    createdAt: turn.createdAt.toISOString(),
  };
  if (!turn.reply) {
    return [memberMessage];
  }
  return [
    memberMessage,
    {
      ...memberMessage,
      ...turn.reply,
      id: turn.replyId,
      role: turn.crisis ? 'system' : 'assistant',
      isReported: turn.isReported,
    },
  ];
}
