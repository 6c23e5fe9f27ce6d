import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createUserReference} from '../accounts/index.js';

function createLinkReference() {
  return uuid()
    .notNull()
    .references(() => circleLinks.id, {onDelete: 'cascade'});
}

export const circleLinks = pgTable(
  'circle_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: createUserReference(),
    addresseeId: createUserReference(),
    status: text({
      enum: ['pending', 'accepted', 'declined', 'cancelled', 'removed'],
    }).notNull(),
    createdAt: timestamp({withTimezone: true}).notNull(),
    respondedAt: timestamp({withTimezone: true}),
  },
  (table) => [
    index('circle_links_requester_index').on(table.requesterId),
    index('circle_links_addressee_index').on(table.addresseeId, table.status),
    uniqueIndex('circle_links_open_pair_unique')
      .on(
        sql`least(requester_id, addressee_id)`,
        sql`greatest(requester_id, addressee_id)`,
      )
      .where(sql`status in ('pending', 'accepted')`),
  ],
);

/** What a member typed. It has no reference to a link, so it cannot reveal one. */
export const circleSentRequests = pgTable(
  'circle_sent_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    username: text().notNull(),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [
    uniqueIndex('circle_sent_requests_unique').on(table.userId, table.username),
    index('circle_sent_requests_username_index').on(table.username),
  ],
);

/** One side of an accepted link: the settings that `userId` chose for `contactId`. */
export const circleContacts = pgTable(
  'circle_contacts',
  {
    userId: createUserReference(),
    contactId: createUserReference(),
    linkId: createLinkReference(),
    sharedPhone: text(),
    isHiddenFromPanel: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({columns: [table.userId, table.contactId]}),
    index('circle_contacts_contact_index').on(table.contactId),
    index('circle_contacts_link_index').on(table.linkId),
  ],
);

export const circleBlocks = pgTable(
  'circle_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference(),
    blockedId: createUserReference(),
    // A copy, so that a blocked member cannot send messages by changing their name.
    displayName: text().notNull(),
    createdAt: timestamp({withTimezone: true}).notNull(),
  },
  (table) => [
    uniqueIndex('circle_blocks_unique').on(table.userId, table.blockedId),
    index('circle_blocks_blocked_index').on(table.blockedId),
  ],
);

export const circleAlerts = pgTable(
  'circle_alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    linkId: createLinkReference(),
    fromUserId: createUserReference(),
    toUserId: createUserReference(),
    createdAt: timestamp({withTimezone: true}).notNull(),
    readAt: timestamp({withTimezone: true}),
  },
  (table) => [
    index('circle_alerts_link_index').on(
      table.linkId,
      table.fromUserId,
      table.createdAt,
    ),
    index('circle_alerts_sender_index').on(table.fromUserId),
    index('circle_alerts_recipient_index').on(table.toUserId),
  ],
);
