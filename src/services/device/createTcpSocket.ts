import TcpSocket from 'react-native-tcp-socket';

import { CancelledError, throwIfAborted } from '@/lib/errors';
import type { SocketFactory } from '@/lib/ssh/SocketFactory';

import { addErrorCode, TcpSocketStream } from './TcpSocketStream';

/** Android divides it between the addresses of the host. iOS truncates it to whole seconds. */
const CONNECT_TIMEOUT_MS = 15_000;

export const createTcpSocket: SocketFactory = (host, port, signal) =>
  new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const socket = new TcpSocket.Socket();

    const removeListeners = (): void => {
      signal.removeEventListener('abort', handleAbort);
      socket.removeAllListeners();
    };
    const failConnection = (error: Error): void => {
      removeListeners();
      socket.destroy();
      reject(error);
    };
    const handleAbort = (): void => failConnection(new CancelledError());

    signal.addEventListener('abort', handleAbort);
    socket.on('error', (error) => failConnection(addErrorCode(error)));
    // On iOS the library drops every error numbered 7 as a normal close. Before `connect`, that is EAI_NODATA.
    socket.on('close', () => failConnection(addErrorCode(new Error('No address associated with hostname'))));
    socket.on('connect', () => {
      removeListeners();
      socket.setNoDelay(true);
      resolve(new TcpSocketStream(socket));
    });
    socket.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS });
  });
