import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts a mock model server on loopback. Until `setReply` is called, it never responds. */
export async function startModelServer() {
  const requests = [];
  let reply;
  const httpServer = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: await json(request) });
    if (reply !== undefined) {
      response.writeHead(reply.statusCode, {
        'content-type': 'application/json',
        ...reply.headers,
      });
      response.end(JSON.stringify(reply.body));
    }
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${httpServer.address().port}/v1`,
    requests,
    waitForRequest: () => once(httpServer, 'request'),
    setReply(statusCode, body, headers = {}) {
      reply = { statusCode, body, headers };
    },
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
