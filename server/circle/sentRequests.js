import {MAX_REQUESTS_PER_DAY} from '@threefold/rules/circle/limits.js';
import {and, eq} from 'drizzle-orm';
import {users} from '../accounts/index.js';
import {createNotFoundError, createValidationError} from '../http/errors.js';
import {createRateLimiter} from '../http/rateLimits.js';
import {isPairBlocked} from './blocks.js';
import {
  assertCircleNotFull,
  closeLink,
  connectMembers,
  findOpenLink,
  isCircleFull,
  isIncomingRequest,
} from './links.js';
import {lockMembers} from './memberLocks.js';
import {circleLinks, circleSentRequests} from './tables.js';

const DAY_SECONDS = 24 * 60 * 60;

async function assertNotOwnUsername(db, userId, username) {
  const matchCount = await db.$count(
    users,
    and(eq(users.id, userId), eq(users.username, username)),
  );
  if (matchCount > 0) {
    throw createValidationError({
      username: 'That is your own username. Enter someone else’s.',
    });
  }
}

function saveSentRequest(transaction, userId, username, now) {
  return transaction
    .insert(circleSentRequests)
    .values({userId, username, createdAt: now})
    .onConflictDoUpdate({
      target: [circleSentRequests.userId, circleSentRequests.username],
      set: {createdAt: now},
    });
}

/** Never throws a refusal, since that would tell the requester that the addressee exists. */
async function deliverRequest(transaction, requesterId, members, now) {
  const addressee = members.find(({id}) => id !== requesterId);
  const memberIds = members.map(({id}) => id);
  if (!addressee || (await isPairBlocked(transaction, memberIds))) {
    return;
  }

  const link = await findOpenLink(transaction, memberIds);
  const request = {requesterId, addresseeId: addressee.id, createdAt: now};
  if (!link) {
    await transaction
      .insert(circleLinks)
      .values({...request, status: 'pending'});
  } else if (isIncomingRequest(link, requesterId, now)) {
    // The requests crossed, so both members have consented.
    if (!(await isCircleFull(transaction, addressee.id))) {
      await connectMembers(transaction, link, members, now);
    }
  } else if (link.status === 'pending') {
    await transaction
      .update(circleLinks)
      .set(request)
      .where(eq(circleLinks.id, link.id));
  }
}

export function createSentRequests(context) {
  const {db, clock} = context;
  const dailyLimiter = createRateLimiter(context, {
    name: 'circle-requests',
    limit: MAX_REQUESTS_PER_DAY,
    windowSeconds: DAY_SECONDS,
    message: `You can send ${MAX_REQUESTS_PER_DAY} requests a day. Please try again tomorrow.`,
  });

  async function sendRequest(userId, username) {
    const now = new Date(clock.now());
    const [utcDay] = now.toISOString().split('T');
    await assertNotOwnUsername(db, userId, username);
    await dailyLimiter.consume(`${userId}:${utcDay}`);
    await db.transaction(async (transaction) => {
      const members = await lockMembers(transaction, {ids: [userId], username});
      await assertCircleNotFull(transaction, userId);
      await saveSentRequest(transaction, userId, username, now);
      await deliverRequest(transaction, userId, members, now);
    });
  }

  async function cancelRequest(userId, sentRequestId) {
    const isOwnRequest = and(
      eq(circleSentRequests.id, sentRequestId),
      eq(circleSentRequests.userId, userId),
    );
    await db.transaction(async (transaction) => {
      const [sentRequest] = await transaction
        .select()
        .from(circleSentRequests)
        .where(isOwnRequest);
      if (!sentRequest) {
        throw createNotFoundError('That request is no longer open.');
      }
      const members = await lockMembers(transaction, {
        ids: [userId],
        username: sentRequest.username,
      });
      await transaction.delete(circleSentRequests).where(isOwnRequest);
      const link = await findOpenLink(
        transaction,
        members.map(({id}) => id),
      );
      if (link?.status === 'pending' && link.requesterId === userId) {
        await closeLink(transaction, link, 'cancelled', new Date(clock.now()));
      }
    });
  }

  return {sendRequest, cancelRequest};
}
