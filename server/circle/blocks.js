import {and, eq, inArray} from 'drizzle-orm';
import {createNotFoundError} from '../http/errors.js';
import {closeLink, findOpenLink, lockLink} from './links.js';
import {circleBlocks} from './tables.js';

/** Whether either of the two `memberIds` has blocked the other. */
export async function isPairBlocked(transaction, memberIds) {
  const blockCount = await transaction.$count(
    circleBlocks,
    and(
      inArray(circleBlocks.userId, memberIds),
      inArray(circleBlocks.blockedId, memberIds),
    ),
  );
  return blockCount > 0;
}

/**
 * Blocks the other member of `linkId`. A closed link is accepted too, so that
 * cancelling a request and sending it again cannot evade the block.
 */
export async function blockMember({db, clock}, userId, linkId) {
  const now = new Date(clock.now());
  await db.transaction(async (transaction) => {
    const {other} = await lockLink(transaction, userId, linkId);
    const openLink = await findOpenLink(transaction, [userId, other.id]);
    if (openLink) {
      const status = openLink.status === 'accepted' ? 'removed' : 'declined';
      await closeLink(transaction, openLink, status, now);
    }
    await transaction
      .insert(circleBlocks)
      .values({
        userId,
        blockedId: other.id,
        displayName: other.displayName,
        createdAt: now,
      })
      .onConflictDoNothing();
  });
}

export async function unblockMember({db}, userId, blockId) {
  const {rowCount} = await db
    .delete(circleBlocks)
    .where(and(eq(circleBlocks.id, blockId), eq(circleBlocks.userId, userId)));
  if (rowCount === 0) {
    throw createNotFoundError('That person is not blocked.');
  }
}
