import {createRateLimiter} from '../../http/rateLimits.js';
import {verifyPassword} from '../../passwords.js';
import {findEditorByEmail} from './editorAccounts.js';

export const MAX_ATTEMPTS_PER_EMAIL = 10;
const MAX_ATTEMPTS_PER_IP_ADDRESS = 50;
const WINDOW_SECONDS = 15 * 60;

/** Returns a function that resolves to the editor or null, or throws a 429. */
export function createCredentialVerifier(context) {
  const emailLimiter = createRateLimiter(context, {
    name: 'editorAttemptsByEmail',
    limit: MAX_ATTEMPTS_PER_EMAIL,
    windowSeconds: WINDOW_SECONDS,
  });
  const ipAddressLimiter = createRateLimiter(context, {
    name: 'editorAttemptsByIp',
    limit: MAX_ATTEMPTS_PER_IP_ADDRESS,
    windowSeconds: WINDOW_SECONDS,
  });

  return async function verifyCredentials({email, password, ipAddress}) {
    // An attempt is counted first, so concurrent attempts cannot pass a limit.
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
