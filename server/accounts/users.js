import {and, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {getViolatedUniqueConstraint} from '../db/errors.js';
import {HttpError} from '../http/errors.js';
import {users} from './tables.js';

const CONFLICTS_BY_CONSTRAINT = {
  users_email_unique: {
    field: 'email',
    message: 'This e-mail address already has an account.',
  },
  users_username_unique: {
    field: 'username',
    message: 'This username is taken. Please choose another.',
  },
};

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  username: z.string(),
  displayName: z.string(),
  country: z.string(),
  translation: z.string(),
  companionConsent: z.boolean(),
  phone: z.string().nullable(),
  phoneConfirmed: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const signedInSchema = z.object({token: z.string(), user: userSchema});

/** Consent covers only the provider that the member was told of. */
export function hasCompanionConsent(user, {ai}) {
  return (
    user.companionConsent &&
    (!ai || user.consentedProviderName === ai.providerName)
  );
}

/** Parsing drops every column that `userSchema` does not list. */
export function serializeUser(user, gateways) {
  return userSchema.parse({
    ...user,
    companionConsent: hasCompanionConsent(user, gateways),
    createdAt: user.createdAt.toISOString(),
  });
}

export function createAccountDeletedError() {
  return new HttpError(
    401,
    'account_deleted',
    'This account has been deleted.',
  );
}

function rethrowAsConflict(error) {
  const conflict = CONFLICTS_BY_CONSTRAINT[getViolatedUniqueConstraint(error)];
  if (!conflict) {
    throw error;
  }
  const {field, message} = conflict;
  throw new HttpError(409, `${field}_taken`, message, {[field]: message});
}

async function findUser(db, condition) {
  const [user] = await db.select().from(users).where(condition);
  return user ?? null;
}

export function findUserById(db, userId) {
  return findUser(db, eq(users.id, userId));
}

export function findUserByEmail(db, email) {
  return findUser(db, eq(users.email, email));
}

export function findUserByConfirmedPhone(db, phone) {
  return findUser(db, and(eq(users.phone, phone), users.phoneConfirmed));
}

/** Returns the signed-in user, or throws a 401 if a concurrent request deleted it. */
export async function getSignedInUser(db, userId) {
  const user = await findUserById(db, userId);
  if (!user) {
    throw createAccountDeletedError();
  }
  return user;
}

export async function insertUser(db, values) {
  const [user] = await db
    .insert(users)
    .values(values)
    .returning()
    .catch(rethrowAsConflict);
  return user;
}

export async function updateUser(db, userId, changes) {
  const [user] = await db
    .update(users)
    .set(changes)
    .where(eq(users.id, userId))
    .returning()
    .catch(rethrowAsConflict);
  if (!user) {
    throw createAccountDeletedError();
  }
  return user;
}

/** Confirms `user.email`, unless a concurrent request has replaced it. */
export function confirmEmail(db, user) {
  return updateUser(db, user.id, {emailConfirmed: eq(users.email, user.email)});
}

/** Confirms `user.phone`. A number signs in one account: the last to confirm it. */
export function confirmPhone(db, user) {
  return db.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({phoneConfirmed: false})
      .where(and(eq(users.phone, user.phone), users.phoneConfirmed));
    return updateUser(transaction, user.id, {
      phoneConfirmed: sql`${users.phone} is not distinct from ${user.phone}`,
    });
  });
}

/** Blocks password changes until `transaction` ends. Returns false if one already happened. */
export async function lockPassword(transaction, {id, passwordHash}) {
  const rows = await transaction
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
    .for('share');
  return rows.length > 0;
}
