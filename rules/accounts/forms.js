import {z} from 'zod';
import {countrySchema} from '../countries.js';
import {
  currentPasswordSchema,
  DELETION_CONFIRMATION,
  deviceNameSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  usernameSchema,
} from './fields.js';

const DELETION_MESSAGE = `Type ${DELETION_CONFIRMATION} in capital letters.`;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  username: usernameSchema,
  displayName: displayNameSchema,
  country: countrySchema,
  deviceName: deviceNameSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  deviceName: deviceNameSchema,
});

export const profileSchema = z
  .object({
    displayName: displayNameSchema,
    country: countrySchema,
    translation: z.string().trim().toUpperCase().min(1).max(32),
    companionConsent: z.boolean(),
  })
  .partial();

export const accountDeletionSchema = z.object({
  password: currentPasswordSchema,
  confirmation: z
    .string(DELETION_MESSAGE)
    .trim()
    .regex(new RegExp(`^${DELETION_CONFIRMATION}$`), DELETION_MESSAGE),
});
