import {and, desc, eq, gt, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {users} from '../accounts/index.js';
import {ALERT_COLUMNS} from './alerts.js';
import {getExpiryCutoff} from './links.js';
import {
  circleAlerts,
  circleBlocks,
  circleContacts,
  circleLinks,
  circleSentRequests,
} from './tables.js';

// Older requests appear as the newer ones are answered.
const MAX_LISTED_INCOMING_REQUESTS = 100;

const otherSide = alias(circleContacts, 'other_side');

function selectLatestAlert(db, senderColumn) {
  return db
    .select(ALERT_COLUMNS)
    .from(circleAlerts)
    .where(
      and(
        eq(circleAlerts.linkId, circleContacts.linkId),
        eq(circleAlerts.fromUserId, senderColumn),
      ),
    )
    .orderBy(desc(circleAlerts.createdAt))
    .limit(1);
}

function listConnections(db, userId) {
  const sent = selectLatestAlert(db, circleContacts.userId).as('sent');
  const received = selectLatestAlert(db, circleContacts.contactId).as(
    'received',
  );
  return db
    .select({
      id: circleContacts.linkId,
      displayName: users.displayName,
      phone: otherSide.sharedPhone,
      sharedPhone: circleContacts.sharedPhone,
      isHiddenFromPanel: circleContacts.isHiddenFromPanel,
      sentAlert: {id: sent.id, createdAt: sent.createdAt, readAt: sent.readAt},
      receivedAlert: {
        id: received.id,
        createdAt: received.createdAt,
        readAt: received.readAt,
      },
    })
    .from(circleContacts)
    .innerJoin(users, eq(users.id, circleContacts.contactId))
    .innerJoin(
      otherSide,
      and(
        eq(otherSide.userId, circleContacts.contactId),
        eq(otherSide.contactId, circleContacts.userId),
      ),
    )
    .leftJoinLateral(sent, sql`true`)
    .leftJoinLateral(received, sql`true`)
    .where(eq(circleContacts.userId, userId))
    .orderBy(sql`lower(${users.displayName})`, circleContacts.linkId);
}

function listIncomingRequests(db, userId, expiryCutoff) {
  return db
    .select({
      id: circleLinks.id,
      displayName: users.displayName,
      createdAt: circleLinks.createdAt,
    })
    .from(circleLinks)
    .innerJoin(users, eq(users.id, circleLinks.requesterId))
    .where(
      and(
        eq(circleLinks.addresseeId, userId),
        eq(circleLinks.status, 'pending'),
        gt(circleLinks.createdAt, expiryCutoff),
      ),
    )
    .orderBy(desc(circleLinks.createdAt))
    .limit(MAX_LISTED_INCOMING_REQUESTS);
}

function listSentRequests(db, userId, expiryCutoff) {
  return db
    .select({
      id: circleSentRequests.id,
      username: circleSentRequests.username,
      createdAt: circleSentRequests.createdAt,
    })
    .from(circleSentRequests)
    .where(
      and(
        eq(circleSentRequests.userId, userId),
        gt(circleSentRequests.createdAt, expiryCutoff),
      ),
    )
    .orderBy(desc(circleSentRequests.createdAt));
}

function listBlocks(db, userId) {
  return db
    .select({
      id: circleBlocks.id,
      displayName: circleBlocks.displayName,
      createdAt: circleBlocks.createdAt,
    })
    .from(circleBlocks)
    .where(eq(circleBlocks.userId, userId))
    .orderBy(desc(circleBlocks.createdAt));
}

/** Returns the Circle of `userId`, with no other member's id or username in it. */
export async function getCircle({db, clock}, userId) {
  const expiryCutoff = getExpiryCutoff(clock.now());
  const [connections, incoming, sent, blocked] = await Promise.all([
    listConnections(db, userId),
    listIncomingRequests(db, userId, expiryCutoff),
    listSentRequests(db, userId, expiryCutoff),
    listBlocks(db, userId),
  ]);
  return {connections, incoming, sent, blocked};
}
