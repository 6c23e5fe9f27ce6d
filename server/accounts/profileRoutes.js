import {profileSchema} from '@threefold/rules/accounts/forms.js';
import {createValidationError} from '../http/errors.js';
import {
  getSignedInUser,
  serializeUser,
  updateUser,
  userSchema,
} from './users.js';

export function createProfileRoutes({db, gateways}, {hasTranslation}) {
  return [
    {
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in member',
      access: 'member',
      response: userSchema,
      handler: async ({userId}) =>
        serializeUser(await getSignedInUser(db, userId), gateways),
    },
    {
      method: 'put',
      path: '/me',
      summary: 'Change the given fields of the profile',
      access: 'member',
      body: profileSchema,
      response: userSchema,
      handler: async ({userId, body}) => {
        if (body.translation && !(await hasTranslation(body.translation))) {
          throw createValidationError({
            translation: 'That translation is not available.',
          });
        }
        const changes = body.companionConsent
          ? {...body, consentedProviderName: gateways.ai?.providerName ?? null}
          : body;
        const hasChanges = Object.keys(changes).length > 0;
        const user = hasChanges
          ? await updateUser(db, userId, changes)
          : await getSignedInUser(db, userId);
        return serializeUser(user, gateways);
      },
    },
  ];
}
