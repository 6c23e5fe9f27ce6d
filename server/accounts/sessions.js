import {and, desc, eq, ne} from 'drizzle-orm';
import {sessions} from './tables.js';
import {createToken, hashToken} from './tokens.js';
import {serializeUser} from './users.js';

/** Signs `user` in on a new device, and returns `{token, user}`. */
export async function createSession(
  db,
  {settings, clock, gateways},
  user,
  deviceName,
) {
  const token = createToken(settings.appSecret, user.id);
  const now = new Date(clock.now());
  await db.insert(sessions).values({
    userId: user.id,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
  });
  return {token, user: serializeUser(user, gateways)};
}

export function listSessions(db, userId) {
  const {id, deviceName, createdAt, lastUsedAt} = sessions;
  return db
    .select({id, deviceName, createdAt, lastUsedAt})
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(lastUsedAt));
}

/** Returns whether `userId` had the session. */
export async function deleteSession(db, userId, sessionId) {
  const {rowCount} = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
  return rowCount > 0;
}

export async function deleteOtherSessions(db, userId, currentSessionId) {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, currentSessionId)));
}

export async function deleteAllSessions(db, userId) {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
