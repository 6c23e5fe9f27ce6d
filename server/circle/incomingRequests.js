import {createNotFoundError, HttpError} from '../http/errors.js';
import {
  assertCircleNotFull,
  closeLink,
  connectMembers,
  isCircleFull,
  isIncomingRequest,
  lockLink,
} from './links.js';

function isRepeatedAnswer(link, userId, status) {
  return link.addresseeId === userId && link.status === status;
}

function assertIncomingRequest(link, userId, now) {
  if (!isIncomingRequest(link, userId, now)) {
    throw createNotFoundError('That request is no longer open.');
  }
}

export async function acceptRequest({db, clock}, userId, linkId) {
  const now = new Date(clock.now());
  await db.transaction(async (transaction) => {
    const {link, members, other} = await lockLink(transaction, userId, linkId);
    if (isRepeatedAnswer(link, userId, 'accepted')) {
      return;
    }
    assertIncomingRequest(link, userId, now);
    await assertCircleNotFull(transaction, userId);
    if (await isCircleFull(transaction, other.id)) {
      throw new HttpError(
        409,
        'circle_full',
        'This person cannot add anyone right now. Please try again later.',
      );
    }
    await connectMembers(transaction, link, members, now);
  });
}

export async function declineRequest({db, clock}, userId, linkId) {
  const now = new Date(clock.now());
  await db.transaction(async (transaction) => {
    const {link} = await lockLink(transaction, userId, linkId);
    if (isRepeatedAnswer(link, userId, 'declined')) {
      return;
    }
    assertIncomingRequest(link, userId, now);
    await closeLink(transaction, link, 'declined', now);
  });
}
