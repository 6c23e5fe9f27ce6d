import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {test} from 'node:test';
import {createApiClient} from '../../../data/api/apiClient.js';
import {loadServerClock} from '../../../data/api/serverClock.js';
import {openDeviceStore} from '../../../data/store/deviceStore.js';
import {createMemoryStorage} from '../../../dev/device/memoryStorage.js';

async function startClient(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const store = await openDeviceStore(createMemoryStorage());
  const serverClock = await loadServerClock({
    deviceClock: {now: () => 0},
    namespace: store.device,
  });
  const onUnauthorized = context.mock.fn();
  const api = createApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'secret',
    serverClock,
    onUnauthorized,
  });
  return {api, server, serverClock, onUnauthorized};
}

test('a request carries the token and an encoded path and query', async (context) => {
  const {api} = await startClient(context, ({url, headers}, response) =>
    response.end(JSON.stringify([url, headers.authorization])),
  );

  const received = await api.get('/notes/1 John', {q: 'a&b', cursor: null});

  assert.deepEqual(received, ['/notes/1%20John?q=a%26b', 'Bearer secret']);
});

test('a request times out after 15 seconds', async (context) => {
  const {api, server} = await startClient(context, () => {});
  context.mock.timers.enable({apis: ['setTimeout']});

  const response = api.get('/slow');
  await once(server, 'request');
  context.mock.timers.tick(15000);

  await assert.rejects(response, {code: 'timeout', isRetryable: true});
});

test('a 401 from a proxy does not end the session', async (context) => {
  const {api, onUnauthorized} = await startClient(context, (_, response) =>
    response.writeHead(401).end('<html>Sign in to this network</html>'),
  );

  await assert.rejects(api.get('/me'), {
    code: 'invalid_response',
    isRetryable: true,
  });

  assert.equal(onUnauthorized.mock.callCount(), 0);
});

test('X-Server-Time corrects a wrong device clock', async (context) => {
  const {api, serverClock} = await startClient(context, (_, response) =>
    response.writeHead(204, {'X-Server-Time': '1800000000000'}).end(),
  );

  await api.get('/health');

  assert.equal(serverClock.now(), 1800000000000);
});
