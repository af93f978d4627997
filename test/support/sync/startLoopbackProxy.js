import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const HOST = '127.0.0.1';

/**
 * Forwards a free loopback port to `targetPort`. `setMode` takes 'forward', 'reset' (connections
 * are closed at once) or 'drop' (data vanishes without any signal).
 */
export async function startLoopbackProxy(targetPort) {
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay(true);
    source.on('data', (data) => mode === 'forward' && destination.write(data));
    // 'close' follows every error.
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((client) => {
    if (mode === 'reset') {
      client.destroy();
      return;
    }
    const upstream = connect(targetPort, HOST);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, HOST), 'listening');

  const closeSockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    port: server.address().port,
    setMode(nextMode) {
      // A connection that has lost data cannot continue.
      if (nextMode === 'reset' || mode === 'drop') closeSockets();
      mode = nextMode;
    },
    async close() {
      closeSockets();
      await once(server.close(), 'close');
    },
  };
}
