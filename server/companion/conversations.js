import {and, desc, eq, sql} from 'drizzle-orm';
import {createNotFoundError} from '../http/errors.js';
import {createList} from '../http/lists.js';
import {serializeConversation} from './serializers.js';
import {conversations} from './tables.js';

const PAGE_SIZE = 50;

function matchConversation(userId, id) {
  return and(eq(conversations.userId, userId), eq(conversations.id, id));
}

export function createConversationNotFoundError() {
  return createNotFoundError('This conversation has been deleted.');
}

export async function getConversation(db, userId, id) {
  const [conversation] = await db
    .select()
    .from(conversations)
    .where(matchConversation(userId, id));
  if (!conversation) {
    throw createConversationNotFoundError();
  }
  return conversation;
}

/** Returns the existing conversation when `values.id` is sent again. */
export async function insertConversation({db, clock}, values) {
  const now = new Date(clock.now());
  const [conversation] = await db
    .insert(conversations)
    .values({...values, createdAt: now, updatedAt: now})
    .onConflictDoNothing()
    .returning();
  return conversation ?? getConversation(db, values.userId, values.id);
}

export async function deleteConversation(db, userId, id) {
  const {rowCount} = await db
    .delete(conversations)
    .where(matchConversation(userId, id));
  if (rowCount === 0) {
    throw createConversationNotFoundError();
  }
}

/** Lists by latest activity. `cursor` is the `[updatedAt, id]` of the last row seen. */
export async function listConversations(db, userId, cursor) {
  const {id, updatedAt} = conversations;
  const rows = await db
    .select()
    .from(conversations)
    .where(
      and(
        eq(conversations.userId, userId),
        cursor &&
          sql`(${updatedAt}, ${id}) < (${new Date(cursor[0])}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(updatedAt), desc(id))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE).map(serializeConversation);
  const hasMore = rows.length > PAGE_SIZE;
  const lastItem = items.at(-1);
  return createList(items, {
    hasMore,
    cursor: hasMore ? `${lastItem.updatedAt}_${lastItem.id}` : null,
  });
}
