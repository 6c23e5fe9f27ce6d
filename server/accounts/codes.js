import {randomInt} from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
} from '@threefold/rules/accounts/fields.js';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {createSignature} from '../signatures.js';
import {oneTimeCodes} from './tables.js';

const MAX_CODE_ATTEMPTS = 5;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60 * 1000;

// Keyed, since six digits are easy to enumerate from a dump. It covers the
// address, so a code stops working when the member changes that address.
function hashCode({settings}, {userId, purpose, address, code}) {
  return createSignature(settings.appSecret, [
    'code',
    userId,
    purpose,
    address,
    code,
  ]);
}

/** Stores and returns a new code, which replaces the user's code for `purpose`. */
export async function issueCode(context, {userId, purpose, address}) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(context, {userId, purpose, address, code}),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now() + CODE_LIFETIME_MS),
  };
  await context.db
    .insert(oneTimeCodes)
    .values({userId, purpose, ...values})
    .onConflictDoUpdate({
      target: [oneTimeCodes.userId, oneTimeCodes.purpose],
      set: values,
    });
  return code;
}

/** Counts one attempt, and deletes the code and returns true if `code` matches. */
export async function redeemCode(context, {userId, purpose, address, code}) {
  const {db, clock} = context;
  const isUsersCode = and(
    eq(oneTimeCodes.userId, userId),
    eq(oneTimeCodes.purpose, purpose),
  );
  const [stored] = await db
    .update(oneTimeCodes)
    .set({attemptCount: sql`${oneTimeCodes.attemptCount} + 1`})
    .where(
      and(
        isUsersCode,
        lt(oneTimeCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(oneTimeCodes.expiresAt, new Date(clock.now())),
      ),
    )
    .returning({codeHash: oneTimeCodes.codeHash});
  const codeHash = hashCode(context, {userId, purpose, address, code});
  if (stored?.codeHash !== codeHash) {
    return false;
  }
  // Of concurrent correct attempts, only the one that deletes the row succeeds.
  const {rowCount} = await db
    .delete(oneTimeCodes)
    .where(and(isUsersCode, eq(oneTimeCodes.codeHash, codeHash)));
  return rowCount > 0;
}

export async function deleteAllCodes(db, userId) {
  await db.delete(oneTimeCodes).where(eq(oneTimeCodes.userId, userId));
}
