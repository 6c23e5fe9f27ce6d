import {eq, inArray, or} from 'drizzle-orm';
import {users} from '../accounts/index.js';

/**
 * Locks and returns the members with one of `ids` or with `username`. Every
 * change to a pair takes these locks first, which serializes its limit checks.
 * Locking in id order prevents deadlocks.
 */
export function lockMembers(transaction, {ids, username}) {
  return transaction
    .select({
      id: users.id,
      username: users.username,
      displayName: users.displayName,
    })
    .from(users)
    .where(
      or(
        inArray(users.id, ids),
        username ? eq(users.username, username) : undefined,
      ),
    )
    .orderBy(users.id)
    .for('no key update');
}
