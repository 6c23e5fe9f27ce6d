import {eq} from 'drizzle-orm';
import {listSessions} from './sessions.js';
import {users} from './tables.js';
import {getSignedInUser, serializeUser} from './users.js';

/** Exports and deletes all that accounts and `features` hold about a member. */
export function createMemberData({db, clock, gateways}, features) {
  return {
    async exportAccount(userId) {
      const data = {
        exportedAt: new Date(clock.now()),
        account: serializeUser(await getSignedInUser(db, userId), gateways),
        devices: await listSessions(db, userId),
      };
      for (const feature of features) {
        Object.assign(data, await feature.exportMemberData?.(userId));
      }
      return data;
    },

    deleteAccount(user) {
      return db.transaction(async (transaction) => {
        for (const feature of features) {
          await feature.deleteMemberData?.(transaction, user);
        }
        // Every row that the member owns cascades from this one.
        await transaction.delete(users).where(eq(users.id, user.id));
      });
    },
  };
}
