import {randomBytes} from 'node:crypto';
import {
  emailSchema,
  newPasswordSchema,
} from '@threefold/rules/accounts/fields.js';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {createNotFoundError, createValidationError} from '../../http/errors.js';
import {parseInput} from '../../http/validation.js';
import {hashPassword} from '../../passwords.js';
import {editors} from '../tables.js';

const GENERATED_PASSWORD_BYTES = 10;

const credentialsSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

/** Returns a random password in groups of four characters, for easy typing. */
export function generatePassword() {
  const digits = randomBytes(GENERATED_PASSWORD_BYTES).toString('hex');
  return digits.match(/.{4}/g).join('-');
}

export async function createEditor({db, clock}, credentials) {
  const {email, password} = parseInput(credentialsSchema, credentials);
  const [editor] = await db
    .insert(editors)
    .values({
      email,
      passwordHash: await hashPassword(password),
      createdAt: new Date(clock.now()),
    })
    .onConflictDoNothing()
    .returning();
  if (!editor) {
    throw createValidationError({email: `${email} is already an editor.`});
  }
  return editor;
}

/** Returns the updated editor. Their existing sessions stop being valid. */
export async function setEditorPassword({db}, credentials) {
  const {email, password} = parseInput(credentialsSchema, credentials);
  const [editor] = await db
    .update(editors)
    .set({passwordHash: await hashPassword(password)})
    .where(eq(editors.email, email))
    .returning();
  if (!editor) {
    throw createNotFoundError(`${email} is not an editor.`);
  }
  return editor;
}

export async function findEditorByEmail(db, email) {
  const [editor] = await db
    .select()
    .from(editors)
    .where(eq(editors.email, email));
  return editor ?? null;
}

export function listEditors(db) {
  const {id, email, createdAt} = editors;
  return db.select({id, email, createdAt}).from(editors).orderBy(email);
}

export async function removeEditor(db, id) {
  await db.delete(editors).where(eq(editors.id, id));
}
