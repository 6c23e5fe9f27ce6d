import {listRoutes} from '../../server/app.js';
import {startServer} from '../../server/startServer.js';
import {createTestClient} from './testClient.js';
import {createLoadedTestDatabase} from './testDatabase.js';
import {createTestOptions} from './testOptions.js';

/**
 * Starts the real server with stand-in gateways on a database of its own, which
 * `close()` drops. Given `settings.databaseUrl`, it shares that database instead.
 * `overrides` holds any of `settings`, `gateways`, `clock` and `logger`.
 */
export async function startTestServer(overrides = {}) {
  const sharedDatabaseUrl = overrides.settings?.databaseUrl;
  const database = sharedDatabaseUrl ? null : await createLoadedTestDatabase();
  const databaseUrl = sharedDatabaseUrl ?? database.url;
  const options = createTestOptions(databaseUrl, overrides);
  const server = await startServer(options).catch(async (error) => {
    await database?.drop();
    throw error;
  });

  return {
    ...server,
    ...createTestClient(server.url),
    databaseUrl,
    routes: listRoutes(server, server.features),
    clock: options.clock,
    gateways: options.gateways,
    mailbox: options.gateways.mail,
    smsbox: options.gateways.sms,
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}
