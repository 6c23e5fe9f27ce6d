import {setImmediate} from 'node:timers/promises';
import {eq, sql} from 'drizzle-orm';
import {HttpError} from '../http/errors.js';
import {sessions} from './tables.js';
import {hashToken, readTokenUserId} from './tokens.js';
import {createAccountDeletedError, findUserById} from './users.js';

const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

/**
 * Requests that arrive in one turn of the event loop share one query. Nothing is
 * cached and the query starts after they all arrived, so it sees every sign-out.
 */
function createSessionFinder(db) {
  const statement = db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions');
  let pendingHashes = [];
  let pendingResult = null;

  async function queryPendingHashes() {
    await setImmediate();
    const tokenHashes = pendingHashes;
    pendingHashes = [];
    pendingResult = null;
    const rows = await statement.execute({tokenHashes});
    return new Map(rows.map((row) => [row.tokenHash, row]));
  }

  return async function findSession(tokenHash) {
    pendingHashes.push(tokenHash);
    pendingResult ??= queryPendingHashes();
    const sessionsByHash = await pendingResult;
    return sessionsByHash.get(tokenHash);
  };
}

/** Returns `authenticate(token)`, which resolves to the session or throws a 401. */
export function createAuthenticator({db, settings, clock}) {
  const findSession = createSessionFinder(db);

  async function createUnauthorizedError(token) {
    const userId = token && readTokenUserId(settings.appSecret, token);
    if (userId && !(await findUserById(db, userId))) {
      return createAccountDeletedError();
    }
    return new HttpError(401, 'unauthorized', 'Please sign in again.');
  }

  return async function authenticate(token) {
    const session = token && (await findSession(hashToken(token)));
    if (!session) {
      throw await createUnauthorizedError(token);
    }
    if (clock.now() - session.lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
      await db
        .update(sessions)
        .set({lastUsedAt: new Date(clock.now())})
        .where(eq(sessions.id, session.id));
    }
    return session;
  };
}
