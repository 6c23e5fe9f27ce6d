import {HttpError} from '../http/errors.js';
import {verifyPassword} from '../passwords.js';
import {findUserByEmail, getSignedInUser} from './users.js';

const WRONG_PASSWORD_MESSAGE = 'That password is not right.';

export function createInvalidCredentialsError() {
  return new HttpError(
    401,
    'invalid_credentials',
    'That e-mail address and password do not match.',
  );
}

/** Password checks. A guess is counted first, so concurrent guesses cannot pass a limit. */
export function createCredentials({db}, limits) {
  return {
    /** Returns the user with `email` and `password`, or throws a 401. */
    async verifySignIn({email, password, ipAddress}) {
      await limits.failedGuessesByIp.consume(ipAddress);
      await limits.passwordGuessesByEmail.consume(email);
      const user = await findUserByEmail(db, email);
      if (!(await verifyPassword(user?.passwordHash, password))) {
        throw createInvalidCredentialsError();
      }
      await Promise.all([
        limits.failedGuessesByIp.refund(ipAddress),
        limits.passwordGuessesByEmail.reset(email),
      ]);
      return user;
    },

    /** Returns the signed-in user, or throws a 403, since a 401 signs the app out. */
    async verifyCurrentPassword(userId, password) {
      await limits.passwordGuessesByUser.consume(userId);
      const user = await getSignedInUser(db, userId);
      if (!(await verifyPassword(user.passwordHash, password))) {
        throw new HttpError(403, 'wrong_password', WRONG_PASSWORD_MESSAGE, {
          password: WRONG_PASSWORD_MESSAGE,
        });
      }
      await limits.passwordGuessesByUser.reset(userId);
      return user;
    },

    async resetGuessLimits({id, email}) {
      await limits.passwordGuessesByEmail.reset(email);
      await limits.passwordGuessesByUser.reset(id);
    },
  };
}
