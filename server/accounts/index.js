import {createBackgroundTasks} from '../backgroundTasks.js';
import {createAuthenticator} from './authentication.js';
import {createAuthRoutes} from './authRoutes.js';
import {createCodeRoutes} from './codeRoutes.js';
import {createCredentials} from './credentials.js';
import {createEmailRoutes} from './emailRoutes.js';
import {createAccountLimits} from './limits.js';
import {createMemberData} from './memberData.js';
import {createMemberDataRoutes} from './memberDataRoutes.js';
import {createPhoneRoutes} from './phoneRoutes.js';
import {createProfileRoutes} from './profileRoutes.js';
import {createPublicPages} from './publicPages.js';
import {createSecurityRoutes} from './securityRoutes.js';
import {createVerification} from './verification.js';

export {createUserReference, users} from './tables.js';
export {getSignedInUser, hasCompanionConsent} from './users.js';

export function createAccountsFeature(
  context,
  {hasTranslation, memberDataFeatures},
) {
  const limits = createAccountLimits(context);
  const backgroundTasks = createBackgroundTasks(context.logger);
  const services = {
    limits,
    backgroundTasks,
    credentials: createCredentials(context, limits),
    verification: createVerification(context, {limits, backgroundTasks}),
    memberData: createMemberData(context, memberDataFeatures),
  };

  return {
    authenticate: createAuthenticator(context),
    publicPages: createPublicPages(context, services),
    routes: [
      ...createAuthRoutes(context, services),
      ...createCodeRoutes(context, services),
      ...createProfileRoutes(context, {hasTranslation}),
      ...createEmailRoutes(context, services),
      ...createPhoneRoutes(context, services),
      ...createSecurityRoutes(context, services),
      ...createMemberDataRoutes(services),
    ],
    stop: backgroundTasks.drain,
  };
}
