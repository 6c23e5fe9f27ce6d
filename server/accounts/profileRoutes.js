import {profileSchema} from '@threefold/rules/accounts/forms.js';
import {createValidationError} from '../http/errors.js';
import {
  getSignedInUser,
  serializeUser,
  updateUser,
  userSchema,
} from './users.js';

export function createProfileRoutes({db}, {hasTranslation}) {
  return [
    {
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in member',
      access: 'member',
      response: userSchema,
      handler: async ({userId}) =>
        serializeUser(await getSignedInUser(db, userId)),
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
        const hasChanges = Object.keys(body).length > 0;
        const user = hasChanges
          ? await updateUser(db, userId, body)
          : await getSignedInUser(db, userId);
        return serializeUser(user);
      },
    },
  ];
}
