import {and, eq} from 'drizzle-orm';
import {createNotFoundError} from '../http/errors.js';
import {closeLink, lockLink} from './links.js';
import {circleContacts} from './tables.js';

/** Like `lockLink`, but throws a 404 unless the link is accepted. */
export async function lockConnection(transaction, userId, linkId) {
  const connection = await lockLink(transaction, userId, linkId);
  if (connection.link.status !== 'accepted') {
    throw createNotFoundError('That person is no longer in your Circle.');
  }
  return connection;
}

export async function updateContactSettings({db}, userId, linkId, changes) {
  await db.transaction(async (transaction) => {
    await lockConnection(transaction, userId, linkId);
    if (Object.keys(changes).length === 0) {
      return;
    }
    await transaction
      .update(circleContacts)
      .set(changes)
      .where(
        and(
          eq(circleContacts.userId, userId),
          eq(circleContacts.linkId, linkId),
        ),
      );
  });
}

export async function removeConnection({db, clock}, userId, linkId) {
  await db.transaction(async (transaction) => {
    const {link} = await lockConnection(transaction, userId, linkId);
    await closeLink(transaction, link, 'removed', new Date(clock.now()));
  });
}
