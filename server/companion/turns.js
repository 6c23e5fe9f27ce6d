import {and, desc, eq, isNotNull, isNull, lt, not, or} from 'drizzle-orm';
import {isForeignKeyViolation} from '../db/errors.js';
import {createList} from '../http/lists.js';
import {createConversationNotFoundError} from './conversations.js';
import {serializeMessages} from './serializers.js';
import {conversations, turns} from './tables.js';

const PAGE_TURN_COUNT = 50;
// Longer than a request can take, so it expires only after a server crash.
const LOCK_DURATION_MS = 15000;

function matchTurn({conversationId, id}) {
  return and(eq(turns.conversationId, conversationId), eq(turns.id, id));
}

/**
 * Stores the turn if it is new, and locks it for this request on every server.
 * Returns null if it has a reply or another request holds the lock.
 */
export async function lockTurn({db, clock}, values) {
  const now = new Date(clock.now());
  const lockedUntil = new Date(now.getTime() + LOCK_DURATION_MS);
  const [turn] = await db
    .insert(turns)
    .values({...values, lockedUntil, createdAt: now})
    .onConflictDoUpdate({
      target: [turns.conversationId, turns.id],
      set: {lockedUntil, hasConsent: values.hasConsent},
      setWhere: and(
        isNull(turns.reply),
        or(isNull(turns.lockedUntil), lt(turns.lockedUntil, now)),
      ),
    })
    .returning()
    .catch((error) => {
      throw isForeignKeyViolation(error)
        ? createConversationNotFoundError()
        : error;
    });
  return turn ?? null;
}

export async function getTurn(db, key) {
  const [turn] = await db.select().from(turns).where(matchTurn(key));
  if (!turn) {
    throw createConversationNotFoundError();
  }
  return turn;
}

/**
 * Stores `outcome`, releases the lock and returns the turn. Returns null if the
 * turn is deleted, or an earlier attempt's late verdict has marked it as a crisis.
 */
export async function finishTurn(
  {db, clock},
  turn,
  {outcome, conversationChanges},
) {
  // One statement, so a stored crisis reply always has its conversation's flag.
  const conversationUpdate = db.$with('conversation_update').as(
    db
      .update(conversations)
      .set({...conversationChanges, updatedAt: new Date(clock.now())})
      .where(eq(conversations.id, turn.conversationId))
      .returning({id: conversations.id}),
  );
  const [finishedTurn] = await db
    .with(conversationUpdate)
    .update(turns)
    .set({...outcome, lockedUntil: null})
    .where(and(matchTurn(turn), not(turns.crisis)))
    .returning();
  return finishedTurn ?? null;
}

export async function clearPendingVerdict(db, turn) {
  await db.update(turns).set({isVerdictPending: false}).where(matchTurn(turn));
}

function selectLatestTurns(
  db,
  {conversationId, beforeSequence, condition, limit},
) {
  return db
    .select()
    .from(turns)
    .where(
      and(
        eq(turns.conversationId, conversationId),
        beforeSequence && lt(turns.sequence, beforeSequence),
        condition,
      ),
    )
    .orderBy(desc(turns.sequence))
    .limit(limit);
}

/** Returns the answered turns before `turn` that were written with consent, newest first. */
export function listShareableTurns(db, turn, limit) {
  return selectLatestTurns(db, {
    conversationId: turn.conversationId,
    beforeSequence: turn.sequence,
    condition: and(isNotNull(turns.reply), turns.hasConsent),
    limit,
  });
}

/** Returns the latest page in reading order. Its cursor leads to earlier messages. */
export async function listMessages(db, conversationId, beforeSequence) {
  const rows = await selectLatestTurns(db, {
    conversationId,
    beforeSequence,
    limit: PAGE_TURN_COUNT + 1,
  });
  const page = rows.slice(0, PAGE_TURN_COUNT).reverse();
  const hasMore = rows.length > PAGE_TURN_COUNT;
  return createList(page.flatMap(serializeMessages), {
    hasMore,
    cursor: hasMore ? String(page[0].sequence) : null,
  });
}
