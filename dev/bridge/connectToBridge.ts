import type { KeyOperations } from '../../src/lib/keys/KeyOperations';
import type { SshTransport } from '../../src/lib/ssh/SshTransport';
import type { BridgeApi } from './BridgeApi';
import { createChannel, type ChannelSocket } from './createChannel';

export interface BridgeClient {
  createTransport(): SshTransport;
  keyOperations: KeyOperations;
}

type ConnectingSocket = ChannelSocket & {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
};

/** Returns an object whose methods wait for `pendingTarget` and then call it. */
function deferCalls<Target extends object>(pendingTarget: Promise<Target>): Target {
  return new Proxy({} as Target, {
    get(_, name) {
      // `await` would otherwise treat the proxy as a promise.
      if (name === 'then') return undefined;
      return async (...args: unknown[]) =>
        (Reflect.get(await pendingTarget, name) as (...args: unknown[]) => unknown)(...args);
    },
  });
}

export async function connectToBridge(socket: ConnectingSocket): Promise<BridgeClient> {
  await new Promise<void>((resolve, reject) => {
    socket.addEventListener('open', () => resolve());
    socket.addEventListener('error', () =>
      reject(new Error('No bridge: start the preview with "npm run dev"')),
    );
  });
  const api = await createChannel<BridgeApi>(socket, () => null)();
  return { keyOperations: api.keyOperations, createTransport: () => deferCalls(api.createTransport()) };
}
