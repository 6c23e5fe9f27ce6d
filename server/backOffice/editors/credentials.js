import {createRateLimiter} from '../../http/rateLimits.js';
import {verifyPassword} from '../../passwords.js';
import {findEditorByEmail} from './editorAccounts.js';

export const MAX_GUESSES_PER_EMAIL = 10;
const MAX_GUESSES_PER_IP_ADDRESS = 50;
const WINDOW_SECONDS = 15 * 60;

/** Returns a function that resolves to the editor or null, or throws a 429. */
export function createCredentialVerifier(context) {
  const emailLimiter = createRateLimiter(context, {
    name: 'editorGuessesByEmail',
    limit: MAX_GUESSES_PER_EMAIL,
    windowSeconds: WINDOW_SECONDS,
  });
  const ipAddressLimiter = createRateLimiter(context, {
    name: 'editorGuessesByIp',
    limit: MAX_GUESSES_PER_IP_ADDRESS,
    windowSeconds: WINDOW_SECONDS,
  });

  return async function verifyCredentials({email, password, ipAddress}) {
    // A guess is counted first, so concurrent guesses cannot pass a limit.
    await ipAddressLimiter.consume(ipAddress);
    await emailLimiter.consume(email);
    const editor = await findEditorByEmail(context.db, email);
    if (!(await verifyPassword(editor?.passwordHash, password))) {
      return null;
    }
    await ipAddressLimiter.refund(ipAddress);
    await emailLimiter.reset(email);
    return editor;
  };
}
