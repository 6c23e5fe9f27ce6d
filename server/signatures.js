import {createHmac, timingSafeEqual} from 'node:crypto';

/** Returns the HMAC-SHA256 of `parts`, whose first item names the purpose. */
export function createSignature(secret, parts) {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

export function verifySignature(secret, parts, signature) {
  const expected = Buffer.from(createSignature(secret, parts));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
