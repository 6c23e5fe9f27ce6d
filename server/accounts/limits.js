import {createRateLimiter} from '../http/rateLimits.js';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

// Limits by IP address leave room for a congregation of 200 on one network.
export const ACCOUNT_LIMITS = {
  signUpsByIp: {limit: 1000, windowSeconds: HOUR_SECONDS},
  failedGuessesByIp: {limit: 600, windowSeconds: QUARTER_HOUR_SECONDS},
  passwordGuessesByEmail: {limit: 10, windowSeconds: QUARTER_HOUR_SECONDS},
  passwordGuessesByUser: {limit: 10, windowSeconds: QUARTER_HOUR_SECONDS},
  codesByIp: {limit: 600, windowSeconds: HOUR_SECONDS},
  codesByRecipient: {limit: 5, windowSeconds: QUARTER_HOUR_SECONDS},
  dailyCodesByRecipient: {limit: 15, windowSeconds: DAY_SECONDS},
  dailyCodesByUser: {limit: 15, windowSeconds: DAY_SECONDS},
  exportsByUser: {limit: 20, windowSeconds: HOUR_SECONDS},
};

/** Returns a rate limiter for each entry of ACCOUNT_LIMITS. */
export function createAccountLimits(context) {
  return Object.fromEntries(
    Object.entries(ACCOUNT_LIMITS).map(([name, options]) => [
      name,
      createRateLimiter(context, {name, ...options}),
    ]),
  );
}
