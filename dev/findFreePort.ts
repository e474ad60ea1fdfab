import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Resolves with `preferredPort` if it is free on localhost, and otherwise with any free port. */
export async function findFreePort(preferredPort: number = 0): Promise<number> {
  const server = createServer().listen(preferredPort, 'localhost');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
