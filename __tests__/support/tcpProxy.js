import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Starts a local proxy to `target` (`{host, port}`) that can refuse or stall connections. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on(
      'data',
      (chunk) => mode === 'forward' && destination.write(chunk),
    );
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function setMode(nextMode) {
    mode = nextMode;
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    if (mode === 'refuse') {
      client.destroy();
      return;
    }
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    refuse: () => setMode('refuse'),
    restore: () => setMode('forward'),
    /** Keeps connections open and drops their data. */
    stall() {
      mode = 'stall';
    },
    close() {
      setMode('refuse');
      server.close();
    },
  };
}
