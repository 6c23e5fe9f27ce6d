import {
  passwordChangeSchema,
  resetCodeSchema,
} from '@threefold/rules/accounts/forms.js';
import {idSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {createNotFoundError} from '../http/errors.js';
import {createList, createListSchema} from '../http/lists.js';
import {hashPassword} from '../passwords.js';
import {deleteAllCodes} from './codes.js';
import {deleteOtherSessions, deleteSession, listSessions} from './sessions.js';
import {
  confirmEmail,
  getSignedInUser,
  serializeUser,
  updateUser,
  userSchema,
} from './users.js';

const sessionSchema = z.object({
  id: z.uuid(),
  deviceName: z.string().nullable(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime(),
  isCurrent: z.boolean(),
});

export function createSecurityRoutes(
  {db, gateways},
  {credentials, verification},
) {
  async function replacePassword(userId, sessionId, newPassword) {
    const passwordHash = await hashPassword(newPassword);
    await db.transaction(async (transaction) => {
      await updateUser(transaction, userId, {passwordHash});
      await deleteOtherSessions(transaction, userId, sessionId);
      await deleteAllCodes(transaction, userId);
    });
  }

  return [
    {
      method: 'put',
      path: '/me/password',
      summary: 'Change the password and sign out the other devices',
      access: 'member',
      body: passwordChangeSchema,
      status: 204,
      handler: async ({userId, sessionId, body}) => {
        await credentials.verifyCurrentPassword(userId, body.password);
        await replacePassword(userId, sessionId, body.newPassword);
      },
    },
    {
      method: 'post',
      path: '/me/password/reset',
      summary:
        'Set a new password with a reset code, and sign out the other devices',
      access: 'member',
      body: resetCodeSchema,
      response: userSchema,
      handler: async ({userId, sessionId, body, request}) => {
        const user = await getSignedInUser(db, userId);
        await verification.verifyCode({
          user,
          purpose: 'password-reset',
          recipient: {channel: 'mail', address: user.email},
          code: body.code,
          ipAddress: request.ip,
        });
        await replacePassword(userId, sessionId, body.newPassword);
        await credentials.resetGuessLimits(user);
        return serializeUser(await confirmEmail(db, user), gateways);
      },
    },
    {
      method: 'get',
      path: '/me/sessions',
      summary: 'List the signed-in devices',
      access: 'member',
      response: createListSchema(sessionSchema),
      handler: async ({userId, sessionId}) => {
        const sessions = await listSessions(db, userId);
        return createList(
          sessions.map((session) => ({
            ...session,
            isCurrent: session.id === sessionId,
          })),
        );
      },
    },
    {
      method: 'delete',
      path: '/me/sessions',
      summary: 'Sign out every other device',
      access: 'member',
      status: 204,
      handler: ({userId, sessionId}) =>
        deleteOtherSessions(db, userId, sessionId),
    },
    {
      method: 'delete',
      path: '/me/sessions/:id',
      summary: 'Sign out one device',
      access: 'member',
      params: z.object({id: idSchema}),
      status: 204,
      handler: async ({userId, params}) => {
        if (!(await deleteSession(db, userId, params.id))) {
          throw createNotFoundError('That device is already signed out.');
        }
      },
    },
  ];
}
