import {hash, verify} from '@node-rs/argon2';

// OWASP's parameters for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Keyboards encode the same accented letter in different ways.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Takes the same time when `passwordHash` is absent, which hides unknown accounts. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
