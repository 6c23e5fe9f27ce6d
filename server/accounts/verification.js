import {HttpError} from '../http/errors.js';
import {issueCode, redeemCode} from './codes.js';
import {composeCodeMail, composeCodeSms} from './messages.js';

const COMPOSERS_BY_CHANNEL = {mail: composeCodeMail, sms: composeCodeSms};
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const WRONG_CODE_MESSAGE =
  'That code is not right, or it has expired. Check it or ask for a new one.';

function createWrongCodeError() {
  return new HttpError(403, 'wrong_code', WRONG_CODE_MESSAGE, {
    code: WRONG_CODE_MESSAGE,
  });
}

/**
 * Sends and checks one-time codes. A `recipient` is `{channel: 'mail' | 'sms',
 * address}`. `user` is null for an unknown recipient, which behaves the same.
 */
export function createVerification(context, {limits, backgroundTasks}) {
  async function deliverCode({user, purpose, recipient: {channel, address}}) {
    const code = await issueCode(context, {userId: user.id, purpose, address});
    await context.gateways[channel].send({
      to: address,
      ...COMPOSERS_BY_CHANNEL[channel](purpose, code),
    });
  }

  return {
    async sendCode({user, purpose, recipient, ipAddress}) {
      if (!context.gateways[recipient.channel]) {
        throw new HttpError(
          409,
          'sms_unavailable',
          'Codes cannot be sent by text message. Please use e-mail.',
        );
      }
      await limits.codesByIp.consume(ipAddress);
      await limits.codesByRecipient.consume(recipient.address);
      await limits.dailyCodesByRecipient.consume(recipient.address);
      if (user) {
        // Not awaited, so the response time reveals nothing about the account.
        backgroundTasks.run('deliver code', () =>
          deliverCode({user, purpose, recipient}),
        );
      }
    },

    /** Consumes `code`, or throws a 403. */
    async verifyCode({user, purpose, recipient, code, ipAddress}) {
      await limits.failedGuessesByIp.consume(ipAddress);
      const userId = user?.id ?? NIL_UUID;
      if (
        !(await redeemCode(context, {
          userId,
          purpose,
          address: recipient.address,
          code,
        }))
      ) {
        throw createWrongCodeError();
      }
      await limits.failedGuessesByIp.refund(ipAddress);
    },
  };
}
