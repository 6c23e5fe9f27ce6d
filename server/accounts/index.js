import {createAuthenticator} from './authentication.js';
import {createAuthRoutes} from './authRoutes.js';
import {createCredentials} from './credentials.js';
import {createAccountLimits} from './limits.js';
import {createProfileRoutes} from './profileRoutes.js';

export {users} from './tables.js';
export {findUserById} from './users.js';

export function createAccountsFeature(context, {hasTranslation}) {
  const limits = createAccountLimits(context);
  const credentials = createCredentials(context, limits);
  return {
    authenticate: createAuthenticator(context),
    routes: [
      ...createAuthRoutes(context, {limits, credentials}),
      ...createProfileRoutes(context, {hasTranslation}),
    ],
  };
}
