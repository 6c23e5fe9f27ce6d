import {z} from 'zod';
import {phoneSchema, usernameSchema} from '../accounts/fields.js';
import {idSchema} from '../schemas.js';

// `*` and `#` are refused: the contact's dialer would run them as a service code.
const sharedPhoneSchema = phoneSchema.refine(
  (text) => /^\+?\d{5,15}$/.test(text.replace(/[\s()./-]/g, '')),
  'Enter the number in digits, such as +44 7400 123456.',
);

export const circleRequestSchema = z.object({username: usernameSchema});

export const contactSettingsSchema = z
  .object({
    sharedPhone: sharedPhoneSchema.nullable(),
    isHiddenFromPanel: z.boolean(),
  })
  .partial();

export const alertInputSchema = z.object({
  id: idSchema.optional(),
  connectionId: idSchema,
});

export const numberSharingSchema = z.object({sharedPhone: sharedPhoneSchema});
