import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {rateLimits} from '../db/tables.js';
import {createSignature} from '../signatures.js';
import {HttpError} from './errors.js';

function formatDelay(seconds) {
  const minutes = Math.ceil(seconds / 60);
  const format = new Intl.RelativeTimeFormat('en');
  return minutes > 60
    ? format.format(Math.ceil(minutes / 60), 'hour')
    : format.format(minutes, 'minute');
}

function createRateLimitError({msBeforeNext}, message) {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const error = new HttpError(
    429,
    'rate_limited',
    message ??
      `Too many tries. Please try again ${formatDelay(retryAfterSeconds)}.`,
  );
  return Object.assign(error, {retryAfterSeconds});
}

/**
 * Allows `limit` uses of a key per `windowSeconds` of system time, across all
 * servers. Keys are stored as HMACs, so the table holds no address or id.
 */
export function createRateLimiter(
  {pool, settings},
  {name, limit, windowSeconds, message},
) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });
  const hashKey = (key) =>
    createSignature(settings.appSecret, ['rate-limit', name, key]);

  /** Resolves to the limiter's rejection past the limit, and otherwise to null. */
  async function countUse(key) {
    try {
      await limiter.consume(hashKey(key));
      return null;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        return rejection;
      }
      throw rejection;
    }
  }

  return {
    /** Counts one use of `key`, and throws a 429 `rate_limited` past the limit. */
    async consume(key) {
      const rejection = await countUse(key);
      if (rejection) {
        throw createRateLimitError(rejection, message);
      }
    },
    /** Counts one use of `key`, and resolves to false past the limit. */
    tryConsume: async (key) => (await countUse(key)) === null,
    refund: (key) => limiter.reward(hashKey(key)),
    reset: (key) => limiter.delete(hashKey(key)),
  };
}
