import {users} from '../../server/accounts/index.js';
import {createAiGateway} from '../../server/gateways/ai.js';
import {createLogger} from '../../server/logger.js';
import {readSettings} from '../../server/settings.js';
import {startServer} from '../../server/startServer.js';
import {seedSampleData} from '../sampleData/index.js';
import {createAdjustableClock} from './adjustableClock.js';
import {createDatabase, getDatabaseUrl} from './databases.js';
import {createStandInCompanion} from './standInCompanion.js';
import {createStandInMail} from './standInMail.js';
import {createStandInSms} from './standInSms.js';

function readDevSettings() {
  const port = process.env.PORT || '3000';
  return readSettings({
    APP_SECRET: 'development-only-secret-0123456789',
    LOG_LEVEL: 'warn',
    MAIL_FROM: 'Threefold <hello@example.org>',
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: 'smtp://mail.invalid',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || getDatabaseUrl('threefold_dev'),
    PORT: port,
  });
}

/** Seeds through a second server, so that no sample reaches a real provider. */
async function seedDatabase(options) {
  const server = await startServer({
    ...options,
    settings: {...options.settings, port: 0},
    gateways: {
      ai: createStandInCompanion(),
      mail: createStandInMail(),
      sms: createStandInSms(),
    },
  });
  try {
    await seedSampleData(server);
  } finally {
    await server.close();
  }
}

/** Starts the API on the dev database, creating and seeding it if needed. */
export async function startDevServer() {
  const settings = readDevSettings();
  await createDatabase(new URL(settings.databaseUrl).pathname.slice(1));
  const options = {
    settings,
    clock: createAdjustableClock(),
    logger: createLogger({level: settings.logLevel}),
    gateways: {
      ai: settings.ai ? createAiGateway(settings.ai) : createStandInCompanion(),
      mail: createStandInMail({print: console.log}),
      sms: createStandInSms({print: console.log}),
    },
  };
  const server = await startServer(options);
  if ((await server.db.$count(users)) === 0) {
    await seedDatabase(options);
  }
  return {...server, settings};
}
