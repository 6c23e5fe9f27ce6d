import {eq, or} from 'drizzle-orm';
import {ALERT_COLUMNS} from './alerts.js';
import {lockMembers} from './memberLocks.js';
import {getCircle} from './overview.js';
import {circleAlerts, circleSentRequests} from './tables.js';

/** Leaves out the member's outgoing links, which would reveal which usernames exist. */
export async function exportCircleData(context, userId) {
  const circle = await getCircle(context, userId);
  const isSender = eq(circleAlerts.fromUserId, userId);
  const alerts = await context.db
    .select({...ALERT_COLUMNS, connectionId: circleAlerts.linkId, isSender})
    .from(circleAlerts)
    .where(or(isSender, eq(circleAlerts.toUserId, userId)))
    .orderBy(circleAlerts.createdAt);
  return {circle: {...circle, alerts}};
}

/** Purges others' Sent rows for the username. Foreign keys delete the rest. */
export async function deleteCircleData(transaction, user) {
  await lockMembers(transaction, {ids: [user.id]});
  await transaction
    .delete(circleSentRequests)
    .where(eq(circleSentRequests.username, user.username));
}
