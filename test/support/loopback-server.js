import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on a free loopback port until test `t` ends. Resolves to the port. */
export async function startLoopbackServer(t, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  t.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return server.address().port;
}

/** Replies 200 with HTML, as a mobile operator's captive portal does when the data quota is used up. */
export function replyWithOperatorPage(request, response) {
  response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Buy a data pack</html>');
}
