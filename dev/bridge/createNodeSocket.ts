import { connect } from 'node:net';

import { CancelledError } from '../../src/lib/errors';
import type { SocketFactory } from '../../src/lib/ssh/SocketFactory';

/** The SocketFactory for Node. */
export const createNodeSocket: SocketFactory = (host, port, signal) =>
  new Promise((resolve, reject) => {
    if (signal.aborted) throw new CancelledError();
    const socket = connect({ host, port, noDelay: true });

    function handleError(error: Error): void {
      signal.removeEventListener('abort', handleAbort);
      socket.destroy();
      reject(error);
    }

    function handleAbort(): void {
      handleError(new CancelledError());
    }

    signal.addEventListener('abort', handleAbort);
    socket.once('error', handleError);
    socket.once('connect', () => {
      signal.removeEventListener('abort', handleAbort);
      socket.off('error', handleError);
      resolve(socket);
    });
  });
