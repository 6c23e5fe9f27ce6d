import {randomUUID} from 'node:crypto';
import {ALERT_REPEAT_INTERVAL_MS} from '@threefold/rules/circle/limits.js';
import {and, eq, gt, isNull, lte, or} from 'drizzle-orm';
import {createNotFoundError} from '../http/errors.js';
import {lockConnection} from './connections.js';
import {circleAlerts} from './tables.js';

export const ALERT_COLUMNS = {
  id: circleAlerts.id,
  createdAt: circleAlerts.createdAt,
  readAt: circleAlerts.readAt,
};

/** Finds the alert that `alert` repeats: one with its id, or a recent unread one. */
async function findRepeatedAlert(transaction, alert) {
  const repeatCutoff = new Date(alert.createdAt - ALERT_REPEAT_INTERVAL_MS);
  const [repeatedAlert] = await transaction
    .select(ALERT_COLUMNS)
    .from(circleAlerts)
    .where(
      and(
        eq(circleAlerts.linkId, alert.linkId),
        eq(circleAlerts.fromUserId, alert.fromUserId),
        or(
          eq(circleAlerts.id, alert.id),
          and(
            isNull(circleAlerts.readAt),
            gt(circleAlerts.createdAt, repeatCutoff),
          ),
        ),
      ),
    );
  return repeatedAlert ?? null;
}

async function insertAlert(transaction, alert) {
  const [insertedAlert] = await transaction
    .insert(circleAlerts)
    .values(alert)
    .onConflictDoNothing()
    .returning(ALERT_COLUMNS);
  // The id belongs to an alert of another sender or link.
  if (!insertedAlert) {
    throw createNotFoundError();
  }
  return insertedAlert;
}

export function sendAlert(
  {db, clock},
  userId,
  {id = randomUUID(), connectionId},
) {
  return db.transaction(async (transaction) => {
    const {other} = await lockConnection(transaction, userId, connectionId);
    const alert = {
      id,
      linkId: connectionId,
      fromUserId: userId,
      toUserId: other.id,
      createdAt: new Date(clock.now()),
    };
    return (
      (await findRepeatedAlert(transaction, alert)) ??
      insertAlert(transaction, alert)
    );
  });
}

/** Marks `alertId` as read, with the earlier alerts from the same contact. */
export async function markAlertRead({db, clock}, userId, alertId) {
  const isRecipient = eq(circleAlerts.toUserId, userId);
  const [alert] = await db
    .select()
    .from(circleAlerts)
    .where(and(eq(circleAlerts.id, alertId), isRecipient));
  if (!alert) {
    throw createNotFoundError();
  }
  await db
    .update(circleAlerts)
    .set({readAt: new Date(clock.now())})
    .where(
      and(
        isRecipient,
        eq(circleAlerts.linkId, alert.linkId),
        lte(circleAlerts.createdAt, alert.createdAt),
        isNull(circleAlerts.readAt),
      ),
    );
}
