import {newConversationSchema} from '@threefold/rules/companion/schemas.js';
import {formatReference} from '@threefold/rules/references.js';
import {idSchema, timestampSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {createValidationError} from '../http/errors.js';
import {createListSchema} from '../http/lists.js';
import {
  deleteConversation,
  getConversation,
  insertConversation,
  listConversations,
} from './conversations.js';
import {conversationSchema, serializeConversation} from './serializers.js';

export const conversationParamsSchema = z.object({id: idSchema});

const cursorSchema = z
  .string()
  .transform((text) => (text === '' ? undefined : text.split('_')))
  .pipe(
    z.tuple([timestampSchema, idSchema], 'That cursor isn’t valid.').optional(),
  );

export function createConversationRoutes(context, {scripture, plans}) {
  const {db, gateways, settings} = context;

  async function resolveLessonTopic(topicRef) {
    const {data: lessonId} = idSchema.safeParse(topicRef);
    const lesson = lessonId && (await plans.findLesson(lessonId));
    if (!lesson) {
      throw createValidationError({topicRef: 'We could not find that lesson.'});
    }
    return {topicRef: lesson.id, title: lesson.title};
  }

  async function resolvePassageTopic(topicRef) {
    const passage = scripture.parseTypedReference(topicRef ?? '');
    const reference = passage && formatReference(passage);
    if (!reference || (await scripture.checkCitations(reference)).unverified) {
      throw createValidationError({
        topicRef: 'We could not find that passage.',
      });
    }
    return {topicRef: reference, title: reference};
  }

  const topicResolvers = {
    free: () => ({topicRef: null}),
    lesson: resolveLessonTopic,
    passage: resolvePassageTopic,
  };

  return [
    {
      method: 'get',
      path: '/companion',
      summary: 'Get the AI provider’s name, or null if there is none',
      access: 'member',
      response: z.object({
        providerName: z.string().nullable(),
        dailyLimit: z.int(),
      }),
      handler: () => ({
        providerName: gateways.ai?.providerName ?? null,
        dailyLimit: settings.companionDailyLimit,
      }),
    },
    {
      method: 'get',
      path: '/conversations',
      summary: 'List conversations by latest activity',
      access: 'member',
      query: z.object({cursor: cursorSchema.optional()}),
      response: createListSchema(conversationSchema),
      handler: ({userId, query}) => listConversations(db, userId, query.cursor),
    },
    {
      method: 'post',
      path: '/conversations',
      summary: 'Start a conversation',
      access: 'member',
      body: newConversationSchema,
      response: conversationSchema,
      handler: async ({userId, body}) => {
        const topic = await topicResolvers[body.topicType](body.topicRef);
        return serializeConversation(
          await insertConversation(context, {...body, ...topic, userId}),
        );
      },
    },
    {
      method: 'get',
      path: '/conversations/:id',
      summary: 'Get a conversation',
      access: 'member',
      params: conversationParamsSchema,
      response: conversationSchema,
      handler: async ({userId, params}) =>
        serializeConversation(await getConversation(db, userId, params.id)),
    },
    {
      method: 'delete',
      path: '/conversations/:id',
      summary: 'Delete a conversation and its messages',
      access: 'member',
      params: conversationParamsSchema,
      status: 204,
      handler: ({userId, params}) => deleteConversation(db, userId, params.id),
    },
  ];
}
