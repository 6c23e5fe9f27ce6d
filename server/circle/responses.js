import {idSchema, timestampSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';

export const alertSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});

const connectionSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  phone: z.string().nullable().describe('The number that the contact shares'),
  sharedPhone: z
    .string()
    .nullable()
    .describe('The number that the member shares with the contact'),
  isHiddenFromPanel: z.boolean(),
  sentAlert: alertSchema.nullable().describe('The latest alert to the contact'),
  receivedAlert: alertSchema
    .nullable()
    .describe('The latest alert from the contact'),
});

const namedEntrySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  createdAt: timestampSchema,
});

export const circleSchema = z.object({
  connections: z.array(connectionSchema),
  incoming: z.array(namedEntrySchema),
  sent: z.array(
    z.object({id: idSchema, username: z.string(), createdAt: timestampSchema}),
  ),
  blocked: z.array(namedEntrySchema),
});
