import {
  codeConfirmationSchema,
  passwordConfirmationSchema,
  phoneChangeSchema,
} from '@threefold/rules/accounts/forms.js';
import {HttpError} from '../http/errors.js';
import {normalizePhoneNumber} from './phoneNumbers.js';
import {
  confirmPhone,
  getSignedInUser,
  serializeUser,
  updateUser,
  userSchema,
} from './users.js';

function describeConfirmation(user, request) {
  if (!user.phone) {
    throw new HttpError(409, 'phone_missing', 'Add your phone number first.');
  }
  return {
    user,
    purpose: 'phone-confirmation',
    recipient: {channel: 'sms', address: user.phone},
    ipAddress: request.ip,
  };
}

export function createPhoneRoutes(
  {db, gateways},
  {limits, credentials, verification},
) {
  return [
    {
      method: 'put',
      path: '/me/phone',
      summary: 'Set the phone number',
      access: 'member',
      body: phoneChangeSchema,
      response: userSchema,
      handler: async ({userId, body}) => {
        const user = await getSignedInUser(db, userId);
        const phone = normalizePhoneNumber(body.phone, user.country);
        if (phone === user.phone) {
          return serializeUser(user, gateways);
        }
        return serializeUser(
          await updateUser(db, userId, {phone, phoneConfirmed: false}),
          gateways,
        );
      },
    },
    {
      method: 'delete',
      path: '/me/phone',
      summary: 'Remove the phone number',
      access: 'member',
      response: userSchema,
      handler: async ({userId}) =>
        serializeUser(
          await updateUser(db, userId, {phone: null, phoneConfirmed: false}),
          gateways,
        ),
    },
    {
      method: 'post',
      path: '/me/phone/code',
      summary: 'Send a code that confirms the phone number',
      access: 'member',
      // A confirmed number can sign in, so a borrowed phone must not be enough to add one.
      body: passwordConfirmationSchema,
      status: 204,
      handler: async ({userId, body, request}) => {
        const user = await credentials.verifyCurrentPassword(
          userId,
          body.password,
        );
        await limits.dailyCodesByUser.consume(userId);
        await verification.sendCode(describeConfirmation(user, request));
      },
    },
    {
      method: 'post',
      path: '/me/phone/confirm',
      summary: 'Confirm the phone number with its code',
      access: 'member',
      body: codeConfirmationSchema,
      response: userSchema,
      handler: async ({userId, body: {code}, request}) => {
        const user = await getSignedInUser(db, userId);
        await verification.verifyCode({
          ...describeConfirmation(user, request),
          code,
        });
        return serializeUser(await confirmPhone(db, user), gateways);
      },
    },
  ];
}
