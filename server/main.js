import {createAiGateway} from './gateways/ai.js';
import {createMailGateway} from './gateways/mail.js';
import {createSmsGateway} from './gateways/sms.js';
import {createLogger} from './logger.js';
import {readSettings} from './settings.js';
import {startServer} from './startServer.js';
import {describeStartupError} from './startupErrors.js';

function createGateways(settings) {
  const mail = createMailGateway(settings.mail);
  return {
    mail,
    sms: settings.sms && createSmsGateway(settings.sms, mail),
    ai: settings.ai && createAiGateway(settings.ai),
  };
}

async function runServer() {
  const settings = readSettings(process.env);
  const logger = createLogger({level: settings.logLevel});
  const server = await startServer({
    settings,
    logger,
    gateways: createGateways(settings),
    clock: {now: Date.now},
  });
  logger.info({url: server.url}, 'server listening');
  if (!settings.ai) {
    logger.warn('AI_PROVIDER is not set: the companion cannot reply');
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      logger.info({signal}, 'server stopping');
      await server.close();
      process.exit(0);
    });
  }
}

try {
  await runServer();
} catch (error) {
  console.error(`Threefold cannot start.\n${describeStartupError(error)}`);
  process.exit(1);
}
