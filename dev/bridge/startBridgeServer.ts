import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

import { keyOperations } from '../../src/lib/keys/cryptoKeyOperations';
import { createSsh2Transport } from '../../src/lib/ssh/createSsh2Transport';
import type { SshTransport } from '../../src/lib/ssh/SshTransport';
import type { BridgeApi } from './BridgeApi';
import { createChannel } from './createChannel';
import { createNodeSocket } from './createNodeSocket';

export interface BridgeServer {
  /** Contains the token of this run. */
  url: string;
  close(): Promise<void>;
}

/** Returns the methods of `target`, inherited ones included, as own properties that the channel can send. */
function bindMethods<Target extends object>(target: Target): Target {
  const methods: Record<string, unknown> = {};
  for (let owner = target; owner !== Object.prototype; owner = Object.getPrototypeOf(owner)) {
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(owner))) {
      if (typeof value === 'function' && name !== 'constructor') methods[name] ??= value.bind(target);
    }
  }
  return methods as Target;
}

function exposeTransport(transport: SshTransport): SshTransport {
  return {
    ...bindMethods(transport),
    readStream: async (...args) => bindMethods(await transport.readStream(...args)),
    writeStream: async (...args) => bindMethods(await transport.writeStream(...args)),
    openShell: async (...args) => bindMethods(await transport.openShell(...args)),
  };
}

function serveSocket(socket: WebSocket): void {
  const api: BridgeApi = {
    keyOperations,
    async createTransport() {
      const transport = createSsh2Transport(createNodeSocket);
      socket.addEventListener('close', () => transport.disconnect());
      return exposeTransport(transport);
    },
  };
  socket.setMaxListeners(0);
  socket.on('error', () => socket.terminate());
  createChannel(socket, () => api);
}

/** Listens on loopback, and accepts only a page from `allowedOrigins` that presents the token in `url`. */
export async function startBridgeServer(allowedOrigins: string[]): Promise<BridgeServer> {
  const tokenPath = `/${randomUUID()}`;
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: ({ origin, req }: { origin: string; req: IncomingMessage }) =>
      allowedOrigins.includes(origin) && req.url === tokenPath,
  });
  server.on('connection', serveSocket);
  await once(server, 'listening');
  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}${tokenPath}`,
    async close() {
      for (const socket of server.clients) socket.terminate();
      server.close();
      await once(server, 'close');
    },
  };
}
