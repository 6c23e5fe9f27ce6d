import {CODE_LIFETIME_MINUTES} from '@threefold/rules/accounts/fields.js';
import {
  codeSignInSchema,
  emailRecipientSchema,
  passwordResetSchema,
  recipientSchema,
} from '@threefold/rules/accounts/forms.js';
import {z} from 'zod';
import {hashPassword} from '../passwords.js';
import {deleteAllCodes} from './codes.js';
import {normalizePhoneNumber} from './phoneNumbers.js';
import {createSession, deleteAllSessions} from './sessions.js';
import {
  confirmEmail,
  findUserByConfirmedPhone,
  findUserByEmail,
  signedInSchema,
  updateUser,
} from './users.js';

const CODE_SENT_MESSAGE = `If that account exists, we have sent it a code. It works for ${CODE_LIFETIME_MINUTES} minutes.`;

/** The routes that a signed-out member uses a one-time code with. */
export function createCodeRoutes(context, {credentials, verification}) {
  const {db, gateways} = context;

  async function resolveRecipient({email, phone, country}) {
    if (email) {
      return {
        recipient: {channel: 'mail', address: email},
        user: await findUserByEmail(db, email),
      };
    }
    const address = normalizePhoneNumber(phone, country);
    return {
      recipient: {channel: 'sms', address},
      user: await findUserByConfirmedPhone(db, address),
    };
  }

  async function sendCode(purpose, {body, request}) {
    const {recipient, user} = await resolveRecipient(body);
    await verification.sendCode({
      user,
      purpose,
      recipient,
      ipAddress: request.ip,
    });
    return {message: CODE_SENT_MESSAGE};
  }

  /** Returns the code's user. A mailed code also confirms the address. */
  async function verifyCode(purpose, {body, request}) {
    const {recipient, user} = await resolveRecipient(body);
    await verification.verifyCode({
      user,
      purpose,
      recipient,
      code: body.code,
      ipAddress: request.ip,
    });
    return body.email ? confirmEmail(db, user) : user;
  }

  return [
    {
      method: 'get',
      path: '/auth/options',
      summary: 'Report whether codes can be sent by SMS',
      access: 'public',
      response: z.object({sms: z.boolean()}),
      handler: async () => ({sms: Boolean(gateways.sms)}),
    },
    {
      method: 'post',
      path: '/auth/login/code',
      summary: 'Send a sign-in code to an e-mail address or a confirmed number',
      access: 'public',
      body: recipientSchema,
      status: 202,
      response: z.object({message: z.string()}),
      handler: (input) => sendCode('sign-in', input),
    },
    {
      method: 'post',
      path: '/auth/login/confirm',
      summary: 'Sign in with a code',
      access: 'public',
      body: codeSignInSchema,
      response: signedInSchema,
      handler: async ({body, request}) => {
        const user = await verifyCode('sign-in', {body, request});
        return createSession(db, context, user, body.deviceName);
      },
    },
    {
      method: 'post',
      path: '/auth/password-reset/code',
      summary: 'Send a password reset code',
      access: 'public',
      body: emailRecipientSchema,
      status: 202,
      response: z.object({message: z.string()}),
      handler: (input) => sendCode('password-reset', input),
    },
    {
      method: 'post',
      path: '/auth/password-reset/confirm',
      summary: 'Set a new password, end every session and sign in',
      access: 'public',
      body: passwordResetSchema,
      response: signedInSchema,
      handler: async ({body, request}) => {
        const {id} = await verifyCode('password-reset', {body, request});
        const passwordHash = await hashPassword(body.newPassword);
        await credentials.resetGuessLimits({id, email: body.email});
        return db.transaction(async (transaction) => {
          const user = await updateUser(transaction, id, {passwordHash});
          await deleteAllSessions(transaction, id);
          await deleteAllCodes(transaction, id);
          return createSession(transaction, context, user, body.deviceName);
        });
      },
    },
  ];
}
