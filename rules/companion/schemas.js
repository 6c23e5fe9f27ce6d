import {z} from 'zod';
import {DIMENSIONS} from '../dimensions.js';
import {idSchema} from '../schemas.js';

export const MESSAGE_MAX_LENGTH = 2000;
export const TOPIC_TYPES = ['free', 'lesson', 'passage'];
export const REPORT_REASONS = ['scripture', 'harmful', 'unkind', 'other'];

export const newConversationSchema = z.object({
  id: idSchema.optional(),
  topicType: z.enum(
    TOPIC_TYPES,
    'Choose an open topic, a lesson or a passage.',
  ),
  topicRef: z.string().trim().max(100, 'That topic is too long.').nullish(),
  dimension: z.enum(DIMENSIONS, 'Choose God, self or others.'),
});

export const messageTextSchema = z
  .string('Write a message first.')
  .trim()
  .min(1, 'Write a message first.')
  .max(MESSAGE_MAX_LENGTH, 'A message can be up to 2,000 characters long.');

export const newMessageSchema = z.object({
  id: idSchema,
  text: messageTextSchema,
});

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.').default('other'),
});
