import {accountDeletionSchema} from '@threefold/rules/accounts/forms.js';
import {z} from 'zod';
import {userSchema} from './users.js';

export function createMemberDataRoutes({limits, credentials, memberData}) {
  return [
    {
      method: 'get',
      path: '/account/export',
      summary: 'Export everything stored about the member',
      access: 'member',
      response: z.looseObject({
        exportedAt: z.iso.datetime(),
        account: userSchema,
      }),
      handler: async ({userId}) => {
        await limits.exportsByUser.consume(userId);
        return memberData.exportAccount(userId);
      },
    },
    {
      method: 'delete',
      path: '/account',
      summary: 'Delete the account and all its data at once',
      access: 'member',
      body: accountDeletionSchema,
      status: 204,
      handler: async ({userId, body}) => {
        const user = await credentials.verifyCurrentPassword(
          userId,
          body.password,
        );
        await memberData.deleteAccount(user);
      },
    },
  ];
}
