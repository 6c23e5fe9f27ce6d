import {hash, randomBytes} from 'node:crypto';
import {createSignature, verifySignature} from '../signatures.js';

const NONCE_BYTES = 32;

/**
 * A token is `userId.nonce.signature`. Only its stored hash grants access. The
 * signed id lets the server recognise a deleted account without keeping a record.
 */
export function createToken(secret, userId) {
  const nonce = randomBytes(NONCE_BYTES).toString('base64url');
  return [
    userId,
    nonce,
    createSignature(secret, ['token', userId, nonce]),
  ].join('.');
}

export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** Returns the id of the user that `token` was issued to, or null if it is forged. */
export function readTokenUserId(secret, token) {
  const [userId, nonce, signature = ''] = token.split('.');
  return verifySignature(secret, ['token', userId, nonce], signature)
    ? userId
    : null;
}
