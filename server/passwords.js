import {hash, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's parameters for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Hashing shares libuv's four threads with gzip and DNS, so a burst of sign-ins
// must not take them all.
const limitConcurrency = pLimit(2);

// Keyboards encode the same accented letter in different ways.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return limitConcurrency(() =>
    hash(normalizePassword(password), ARGON2_OPTIONS),
  );
}

/** Takes the same time when `passwordHash` is absent, which hides unknown accounts. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return limitConcurrency(() =>
    verify(passwordHash, normalizePassword(password)),
  );
}
