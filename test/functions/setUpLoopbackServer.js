import { once } from 'node:events';
import { createServer } from 'node:http';

/** Runs an HTTP server for each test. It records `requests`, and answers none until told how. */
export function setUpLoopbackServer() {
  let httpServer;

  const server = {
    respondWith(body, status = 200) {
      httpServer.on('request', (request, response) => {
        response.writeHead(status, { 'Content-Type': 'application/json' });
        response.end(typeof body === 'string' ? body : JSON.stringify(body));
      });
    },
    dropConnections() {
      httpServer.on('request', (request) => request.socket.destroy());
    },
  };

  beforeEach(async () => {
    server.requests = [];
    httpServer = createServer(({ url, headers }) => {
      const { pathname, searchParams } = new URL(url, server.baseUrl);
      server.requests.push({ pathname, parameters: Object.fromEntries(searchParams), headers });
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    server.baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  });

  afterEach(async () => {
    httpServer.closeAllConnections();
    await once(httpServer.close(), 'close');
  });

  return server;
}
