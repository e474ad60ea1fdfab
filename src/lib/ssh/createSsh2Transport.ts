import { CancelledError, ConnError, toConnError } from '../errors';
import { createConnError } from './connectionErrors';
import { logInToHop } from './logInToHop';
import { openHopSocket } from './openHopSocket';
import { openShell } from './openShell';
import { ChannelPool } from './sftp/ChannelPool';
import { createSftpFileSystem } from './sftp/createSftpFileSystem';
import type { SocketFactory } from './SocketFactory';
import { SshConnection } from './SshConnection';
import { formatAddress, type HostKey, type SshProfile, type SshTransport } from './SshTransport';
import { DEFAULT_TIMEOUTS, type Timeouts } from './timeouts';

/** Creates an SshTransport on ssh2 that opens its TCP connection with `createSocket`. */
export function createSsh2Transport(
  createSocket: SocketFactory,
  timeouts: Timeouts = DEFAULT_TIMEOUTS,
): SshTransport {
  /** The last hop. Every hop closes when any of them does. */
  let connection: SshConnection | null = null;
  let pool: ChannelPool | null = null;
  let isDisconnected = false;

  function getPool(): ChannelPool {
    if (!pool) throw new ConnError('NETWORK_LOST', 'Not connected', '');
    return pool;
  }

  function disconnect(): void {
    isDisconnected = true;
    if (!connection) return;
    const { profile } = connection;
    const message = `Disconnected from ${formatAddress(profile)}`;
    connection.close(createConnError('NETWORK_LOST', message, profile, 'Closed on this device'));
  }

  return {
    ...createSftpFileSystem(getPool),

    async connect(profile, onHostKey, options) {
      if (connection) throw new Error('connect() was already called on this transport');
      const lastHop = new SshConnection(profile, timeouts);
      connection = lastHop;

      async function connectHop(hop: SshConnection, jumpProfile: SshProfile | undefined): Promise<HostKey> {
        const jumpHop = jumpProfile && new SshConnection(jumpProfile, timeouts);
        if (jumpHop) {
          hop.addCloseListener((error) => jumpHop.close(error));
          jumpHop.addCloseListener((error) => hop.close(error));
          await connectHop(jumpHop, jumpProfile.jumpHost);
        }
        return logInToHop(hop, () => openHopSocket(hop, jumpHop, createSocket), onHostKey, options);
      }

      const cancel = (): void => lastHop.close(new CancelledError());
      options.signal?.addEventListener('abort', cancel);
      if (options.signal?.aborted) cancel();
      if (isDisconnected) disconnect();
      try {
        const hostKey = await connectHop(lastHop, profile.jumpHost);
        pool = new ChannelPool(lastHop);
        lastHop.addCloseListener((error) => {
          if (!isDisconnected) options.onConnectionLost?.(toConnError(error));
        });
        return { software: lastHop.software, hostKey };
      } catch (error) {
        lastHop.close(error as Error);
        throw error;
      } finally {
        options.signal?.removeEventListener('abort', cancel);
      }
    },

    openShell: async (cols, rows, listener) => openShell(getPool(), cols, rows, listener),
    checkConnection: () => connection?.checkLiveness(),
    disconnect,
  };
}
