import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts `server` on loopback and resolves with its port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port: number = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Resolves with a loopback port on which nothing listens. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}
