import {signInSchema, signUpSchema} from '@threefold/rules/accounts/forms.js';
import {hashPassword} from '../passwords.js';
import {createInvalidCredentialsError} from './credentials.js';
import {createSession, deleteSession} from './sessions.js';
import {insertUser, lockPassword, signedInSchema} from './users.js';

export function createAuthRoutes(context, {limits, credentials}) {
  const {db, clock} = context;
  return [
    {
      method: 'post',
      path: '/auth/signup',
      summary: 'Create an account and sign in',
      access: 'public',
      body: signUpSchema,
      response: signedInSchema,
      handler: async ({body: {password, deviceName, ...profile}, request}) => {
        await limits.signUpsByIp.consume(request.ip);
        const passwordHash = await hashPassword(password);
        return db.transaction(async (transaction) => {
          const user = await insertUser(transaction, {
            ...profile,
            passwordHash,
            createdAt: new Date(clock.now()),
          });
          return createSession(transaction, context, user, deviceName);
        });
      },
    },
    {
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in with a password',
      access: 'public',
      body: signInSchema,
      response: signedInSchema,
      handler: async ({body, request}) => {
        const user = await credentials.verifySignIn({
          ...body,
          ipAddress: request.ip,
        });
        return db.transaction(async (transaction) => {
          // A sign-in that overlaps a password reset must not outlive it.
          if (!(await lockPassword(transaction, user))) {
            throw createInvalidCredentialsError();
          }
          return createSession(transaction, context, user, body.deviceName);
        });
      },
    },
    {
      method: 'post',
      path: '/auth/logout',
      summary: 'End this session',
      access: 'member',
      status: 204,
      handler: async ({userId, sessionId}) => {
        await deleteSession(db, userId, sessionId);
      },
    },
  ];
}
