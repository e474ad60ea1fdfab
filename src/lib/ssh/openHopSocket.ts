import type { Duplex } from 'node:stream';

import { toForwardingError, toSocketError } from './connectionErrors';
import type { SocketFactory } from './SocketFactory';
import type { SshConnection } from './SshConnection';

/** Opens the byte stream of `connection`: a TCP socket, or a channel through `jumpConnection`. */
export function openHopSocket(
  connection: SshConnection,
  jumpConnection: SshConnection | undefined,
  createSocket: SocketFactory,
): Promise<Duplex> {
  const { profile } = connection;
  const host = profile.host.replace(/^\[(.*)\]$/, '$1');

  return connection.request<Duplex>((callback) => {
    if (jumpConnection) {
      jumpConnection.client.forwardOut('127.0.0.1', 0, host, profile.port, (error, channel) =>
        callback(error && toForwardingError(error, jumpConnection.profile, profile), channel),
      );
      return;
    }
    const controller = new AbortController();
    const removeListener = connection.addCloseListener(() => controller.abort());
    createSocket(host, profile.port, controller.signal).then(
      (socket) => {
        removeListener();
        if (controller.signal.aborted) socket.destroy();
        callback(null, socket);
      },
      (error: Error) => callback(toSocketError(error, profile)),
    );
  });
}
