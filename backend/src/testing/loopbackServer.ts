import { once } from 'node:events';

/** Starts `server` on a free loopback port and returns `host:port`. */
export async function listenOnLoopback(server) {
  const netServer = server.listen(0, '127.0.0.1');
  await once(netServer, 'listening');
  return `127.0.0.1:${netServer.address().port}`;
}

export function closeServer(server) {
  return new Promise(resolve => server.close(resolve));
}
