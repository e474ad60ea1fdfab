import { connect, type Socket } from 'node:net';

export type PhonePlatform = 'android' | 'ios';
export type EmitNativeEvent = (name: string, event: { id: number } & Record<string, unknown>) => void;

/** The size of the read buffer in TcpSocketClient.java. */
const ANDROID_READ_BYTES = 65536;

function getNativeMessage(platform: PhonePlatform, code: string | undefined, port: number): string {
  if (code === 'ECONNRESET') return platform === 'ios' ? 'Connection reset by peer' : 'Connection reset';
  if (code !== 'ECONNREFUSED') return 'Broken pipe';
  if (platform === 'ios') return 'Connection refused';
  return `failed to connect to /127.0.0.1 (port ${port}) from /:: (port 40000) after 15000ms: isConnected failed: ECONNREFUSED (Connection refused)`;
}

/**
 * A double of react-native-tcp-socket's native module on `node:net`. It follows TcpSocketModule.java and
 * TcpSocketClient.java (as patched) for Android, and TcpSockets.m and TcpSocketClient.m for iOS.
 */
export function createTcpSocketsModule(platform: PhonePlatform, emit: EmitNativeEvent) {
  const sockets = new Map<number, Socket>();
  const pausedIds = new Set<number>();
  const emitLater: EmitNativeEvent = (name, event) => void setImmediate(() => emit(name, event));

  function getSocket(id: number): Socket | undefined {
    const socket = sockets.get(id);
    if (!socket && platform === 'android') throw new Error(`No socket with id ${id}`);
    if (!socket) emitLater('error', { id, error: `no client found with id ${id}` });
    return socket;
  }

  function closeSocket(id: number): void {
    const socket = sockets.get(id);
    if (!socket) return;
    sockets.delete(id);
    socket.destroy();
    emitLater('close', { id, hadError: false });
  }

  function emitData(id: number, data: Buffer): void {
    const eventBytes = platform === 'android' ? ANDROID_READ_BYTES : data.length;
    for (let offset = 0; offset < data.length; offset += eventBytes) {
      emitLater('data', { id, data: data.toString('base64', offset, offset + eventBytes) });
    }
  }

  return {
    sockets,
    /** On Android, a socket that is destroyed while it is paused leaves its reader thread waiting. */
    pausedIds,
    connect(id: number, host: string, port: number, _options: object): void {
      const socket = connect({ host, port, allowHalfOpen: true });
      sockets.set(id, socket);
      socket.on('connect', () => emitLater('connect', { id, connection: { remotePort: port } }));
      socket.on('data', (data) => emitData(id, data));
      socket.on('end', () => (platform === 'android' ? emitLater('end', { id }) : closeSocket(id)));
      socket.on('error', (error: NodeJS.ErrnoException) => {
        emitLater('error', { id, error: getNativeMessage(platform, error.code, port) });
        if (platform === 'ios') closeSocket(id);
      });
    },
    write(id: number, base64: string, msgId: number): void {
      getSocket(id)?.write(Buffer.from(base64, 'base64'), (error) => {
        if (!error) emitLater('written', { id, msgId });
        else if (platform === 'android') emitLater('written', { id, msgId, err: 'Broken pipe' });
      });
    },
    pause(id: number): void {
      if (getSocket(id)?.pause()) pausedIds.add(id);
    },
    resume(id: number): void {
      getSocket(id)?.resume();
      pausedIds.delete(id);
    },
    setNoDelay: (id: number, isEnabled: boolean): void => void getSocket(id)?.setNoDelay(isEnabled),
    end: closeSocket,
    destroy: closeSocket,
    addListener(): void {},
    removeListeners(): void {},
  };
}
