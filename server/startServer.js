import {once} from 'node:events';
import {createServer} from 'node:http';
import {isIPv6} from 'node:net';
import {createApp} from './app.js';
import {connectDatabase} from './db/connection.js';
import {createFeatures} from './features.js';
import {prepareDatabase} from './prepareDatabase.js';

const QUERY_TIMEOUT_MS = 4000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_SWEEP_INTERVAL_MS = 50;
// Longer than a proxy's usual 60 s, so that the proxy closes an idle socket first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Stops listening, and waits up to SHUTDOWN_TIMEOUT_MS for active requests. */
async function closeHttpServer(httpServer) {
  const idleSweep = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_SWEEP_INTERVAL_MS,
  );
  const deadline = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleSweep);
  clearTimeout(deadline);
}

function getServerUrl(httpServer) {
  const {address, port} = httpServer.address();
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

export async function startServer({settings, gateways, clock, logger}) {
  await prepareDatabase({settings, gateways, clock, logger});

  const {db, pool} = connectDatabase(settings.databaseUrl, {
    logger,
    poolSize: settings.databasePoolSize,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const context = {db, pool, settings, gateways, clock, logger};
  const features = createFeatures(context);
  const app = createApp(context, features);
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    app,
  );

  async function shutDown() {
    await closeHttpServer(httpServer);
    for (const feature of Object.values(features).reverse()) {
      await feature.stop?.();
    }
    await pool.end();
  }

  try {
    for (const feature of Object.values(features)) {
      await feature.start?.();
    }
    await once(httpServer.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await shutDown();
    throw error;
  }

  let shutdown;
  const close = () => (shutdown ??= shutDown());
  return {url: getServerUrl(httpServer), app, db, features, close};
}
