import {z} from 'zod';
import {countrySchema} from '../countries.js';
import {
  codeSchema,
  currentPasswordSchema,
  DELETION_CONFIRMATION,
  deviceNameSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  phoneSchema,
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

export const emailRecipientSchema = z.object({email: emailSchema});

/** Where a sign-in code goes. `country` completes a number typed without its country code. */
export const recipientSchema = z
  .object({email: emailSchema, phone: phoneSchema, country: countrySchema})
  .partial()
  .refine(({email, phone}) => Boolean(email) !== Boolean(phone), {
    path: ['email'],
    error: 'Enter either an e-mail address or a phone number.',
  });

export const codeSignInSchema = recipientSchema.safeExtend({
  code: codeSchema,
  deviceName: deviceNameSchema,
});

export const resetCodeSchema = z.object({
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export const passwordResetSchema = resetCodeSchema.extend({
  email: emailSchema,
  deviceName: deviceNameSchema,
});

export const codeConfirmationSchema = z.object({code: codeSchema});

export const passwordConfirmationSchema = z.object({
  password: currentPasswordSchema,
});

export const passwordChangeSchema = z.object({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const emailChangeSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const phoneChangeSchema = z.object({phone: phoneSchema});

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
