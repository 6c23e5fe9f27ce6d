import {createAdjustableClock} from '../../dev/server/adjustableClock.js';
import {createStandInCompanion} from '../../dev/server/standInCompanion.js';
import {createStandInMail} from '../../dev/server/standInMail.js';
import {createStandInSms} from '../../dev/server/standInSms.js';
import {createLogger} from '../../server/logger.js';
import {readSettings} from '../../server/settings.js';

/** Every required setting but DATABASE_URL. */
export const TEST_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  APP_SECRET: 'test-secret-of-at-least-32-characters',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Threefold <hello@example.org>',
  DATABASE_POOL_SIZE: '5',
};

/** Returns the argument of `startServer`, with stand-ins for whatever is not given. */
export function createTestOptions(
  databaseUrl,
  {settings, gateways, clock, logger} = {},
) {
  return {
    settings: {
      ...readSettings({...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl}),
      ...settings,
    },
    gateways: {
      ai: createStandInCompanion(),
      mail: createStandInMail(),
      sms: createStandInSms(),
      ...gateways,
    },
    clock: clock ?? createAdjustableClock(),
    logger:
      logger ?? createLogger({level: 'error', destination: process.stderr}),
  };
}
