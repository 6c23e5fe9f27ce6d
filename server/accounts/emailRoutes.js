import {
  codeConfirmationSchema,
  emailChangeSchema,
} from '@threefold/rules/accounts/forms.js';
import {composeEmailChangedMail} from './messages.js';
import {
  confirmEmail,
  getSignedInUser,
  serializeUser,
  updateUser,
  userSchema,
} from './users.js';

function describeConfirmation(user, request) {
  return {
    user,
    purpose: 'email-confirmation',
    recipient: {channel: 'mail', address: user.email},
    ipAddress: request.ip,
  };
}

export function createEmailRoutes(
  {db, gateways},
  {limits, credentials, verification, backgroundTasks},
) {
  return [
    {
      method: 'put',
      path: '/me/email',
      summary: 'Change the e-mail address, which then needs confirming',
      access: 'member',
      body: emailChangeSchema,
      response: userSchema,
      handler: async ({userId, body: {email, password}}) => {
        const user = await credentials.verifyCurrentPassword(userId, password);
        if (email === user.email) {
          return serializeUser(user, gateways);
        }
        const updatedUser = await updateUser(db, userId, {
          email,
          emailConfirmed: false,
        });
        // An unconfirmed address may be a stranger's, who must learn nothing.
        if (user.emailConfirmed) {
          backgroundTasks.run('notify previous address', () =>
            gateways.mail.send({to: user.email, ...composeEmailChangedMail()}),
          );
        }
        return serializeUser(updatedUser, gateways);
      },
    },
    {
      method: 'post',
      path: '/me/email/code',
      summary: 'Send a code that confirms the e-mail address',
      access: 'member',
      status: 204,
      handler: async ({userId, request}) => {
        const user = await getSignedInUser(db, userId);
        await limits.dailyCodesByUser.consume(userId);
        await verification.sendCode(describeConfirmation(user, request));
      },
    },
    {
      method: 'post',
      path: '/me/email/confirm',
      summary: 'Confirm the e-mail address with its code',
      access: 'member',
      body: codeConfirmationSchema,
      response: userSchema,
      handler: async ({userId, body: {code}, request}) => {
        const user = await getSignedInUser(db, userId);
        await verification.verifyCode({
          ...describeConfirmation(user, request),
          code,
        });
        return serializeUser(await confirmEmail(db, user), gateways);
      },
    },
  ];
}
