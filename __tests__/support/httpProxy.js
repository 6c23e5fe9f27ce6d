import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';

/**
 * Starts a local HTTP proxy to `targetUrl`. Its mode is 'forward', 'dropRequest'
 * or 'dropResponse'. `replayWrites` resends every write that it has forwarded.
 */
export async function startHttpProxy(targetUrl) {
  const forwardedRequests = [];
  let mode = 'forward';

  async function sendUpstream({method, path, headers, body}) {
    const outgoing = createRequest(targetUrl + path, {
      method,
      headers,
      agent: false,
    });
    const [response] = await once(outgoing.end(body), 'response');
    return {response, body: await buffer(response)};
  }

  async function handleRequest(incoming, outgoing) {
    const {method, url: path, headers} = incoming;
    const request = {method, path, headers, body: await buffer(incoming)};
    if (mode === 'dropRequest') {
      outgoing.destroy();
      return;
    }
    forwardedRequests.push(request);
    const {response, body} = await sendUpstream(request);
    if (mode === 'forward') {
      outgoing.writeHead(response.statusCode, response.headers).end(body);
    } else {
      outgoing.destroy();
    }
  }

  const server = createServer((incoming, outgoing) =>
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    forwardedRequests,
    setMode(nextMode) {
      mode = nextMode;
    },
    replayWrites: () =>
      Promise.all(
        forwardedRequests
          .filter(({method}) => ['PUT', 'DELETE'].includes(method))
          .map(sendUpstream),
      ),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
