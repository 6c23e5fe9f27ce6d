import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_DISPLAY_NAME_LENGTH = 50;
const MAX_EMAIL_LENGTH = 254;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const DELETION_CONFIRMATION = 'DELETE';

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';
const USERNAME_MESSAGE = 'Use 3 to 20 letters, digits or underscores.';
const DISPLAY_NAME_MESSAGE = 'Enter the name that your Circle will see.';
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code.`;
const PHONE_MESSAGE = 'Enter a phone number, such as +44 7400 123456.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, {error: EMAIL_MESSAGE, abort: true})
  .check(z.email(EMAIL_MESSAGE));

export const newPasswordSchema = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const usernameSchema = z
  .string(USERNAME_MESSAGE)
  .trim()
  .toLowerCase()
  .overwrite((text) => text.replace(/^@\s*/, ''))
  .regex(/^[a-z0-9_]{3,20}$/, USERNAME_MESSAGE);

export const displayNameSchema = z
  .string(DISPLAY_NAME_MESSAGE)
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, DISPLAY_NAME_MESSAGE)
  .max(
    MAX_DISPLAY_NAME_LENGTH,
    `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  );

export const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

/** A number as typed. The server checks it against the numbering plan. */
export const phoneSchema = z
  .string(PHONE_MESSAGE)
  .trim()
  .min(5, PHONE_MESSAGE)
  .max(32, PHONE_MESSAGE);

export const deviceNameSchema = z.string().trim().max(100).optional();
