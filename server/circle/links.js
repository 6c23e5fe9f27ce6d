import {
  MAX_CONNECTIONS,
  REQUEST_LIFETIME_DAYS,
} from '@threefold/rules/circle/limits.js';
import {and, eq, inArray, or} from 'drizzle-orm';
import moment from 'moment-timezone';
import {createNotFoundError, HttpError} from '../http/errors.js';
import {lockMembers} from './memberLocks.js';
import {
  circleAlerts,
  circleContacts,
  circleLinks,
  circleSentRequests,
} from './tables.js';

/** A request created at or before the returned time has expired. */
export function getExpiryCutoff(now) {
  return moment.utc(now).subtract(REQUEST_LIFETIME_DAYS, 'days').toDate();
}

/** Whether `link` is an unexpired request that `userId` may answer. */
export function isIncomingRequest(link, userId, now) {
  return (
    link.status === 'pending' &&
    link.addresseeId === userId &&
    link.createdAt > getExpiryCutoff(now)
  );
}

/** Returns the pending or accepted link between the two `memberIds`, or null. */
export async function findOpenLink(transaction, memberIds) {
  const [link] = await transaction
    .select()
    .from(circleLinks)
    .where(
      and(
        inArray(circleLinks.requesterId, memberIds),
        inArray(circleLinks.addresseeId, memberIds),
        inArray(circleLinks.status, ['pending', 'accepted']),
      ),
    );
  return link ?? null;
}

async function getOwnLink(transaction, userId, linkId) {
  const [link] = await transaction
    .select()
    .from(circleLinks)
    .where(
      and(
        eq(circleLinks.id, linkId),
        or(
          eq(circleLinks.requesterId, userId),
          eq(circleLinks.addresseeId, userId),
        ),
      ),
    );
  if (!link) {
    throw createNotFoundError();
  }
  return link;
}

/** Locks both members of a link of `userId`, and returns `{link, members, other}`. */
export async function lockLink(transaction, userId, linkId) {
  const {requesterId, addresseeId} = await getOwnLink(
    transaction,
    userId,
    linkId,
  );
  const members = await lockMembers(transaction, {
    ids: [requesterId, addresseeId],
  });
  // The link may have changed while this transaction waited for the locks.
  const link = await getOwnLink(transaction, userId, linkId);
  return {link, members, other: members.find(({id}) => id !== userId)};
}

export async function isCircleFull(transaction, userId) {
  const connectionCount = await transaction.$count(
    circleContacts,
    eq(circleContacts.userId, userId),
  );
  return connectionCount >= MAX_CONNECTIONS;
}

export async function assertCircleNotFull(transaction, userId) {
  if (await isCircleFull(transaction, userId)) {
    throw new HttpError(
      409,
      'circle_full',
      `Your Circle holds ${MAX_CONNECTIONS} people at most. Remove someone to make room.`,
    );
  }
}

function setLinkStatus(transaction, link, status, now) {
  return transaction
    .update(circleLinks)
    .set({status, respondedAt: now})
    .where(eq(circleLinks.id, link.id));
}

/** Accepts `link` between the two locked `members`, and clears their Sent rows. */
export async function connectMembers(transaction, link, members, now) {
  const [first, second] = members;
  await setLinkStatus(transaction, link, 'accepted', now);
  await transaction.insert(circleContacts).values([
    {linkId: link.id, userId: first.id, contactId: second.id},
    {linkId: link.id, userId: second.id, contactId: first.id},
  ]);
  await transaction
    .delete(circleSentRequests)
    .where(
      and(
        inArray(circleSentRequests.userId, [first.id, second.id]),
        inArray(circleSentRequests.username, [first.username, second.username]),
      ),
    );
}

/** Gives `link` a final `status`, and erases what its members shared. */
export async function closeLink(transaction, link, status, now) {
  await setLinkStatus(transaction, link, status, now);
  if (link.status === 'accepted') {
    await transaction
      .delete(circleContacts)
      .where(eq(circleContacts.linkId, link.id));
    await transaction
      .delete(circleAlerts)
      .where(eq(circleAlerts.linkId, link.id));
  }
}
