import type { ClientChannel } from 'ssh2';

import { ConnError, getErrorMessage } from '../errors';
import { createConnError } from './connectionErrors';
import { isChannelRefusal, openSessionChannel } from './openSessionChannel';
import type { ChannelPool } from './sftp/ChannelPool';
import type { SshConnection } from './SshConnection';
import type { Shell, ShellEnd, ShellListener } from './SshTransport';

export async function openShell(
  pool: ChannelPool,
  cols: number,
  rows: number,
  listener: ShellListener,
): Promise<Shell> {
  const { connection } = pool;
  try {
    return await pool.openWithPriority(async () => {
      const channel = await openSessionChannel<ClientChannel>(
        connection,
        'The shell did not start',
        (callback) =>
          connection.client.shell({ term: 'xterm-256color', cols, rows, width: 0, height: 0 }, callback),
      );
      return attachShell(connection, channel, listener);
    });
  } catch (error) {
    if (error instanceof ConnError) throw error;
    const message = isChannelRefusal(error)
      ? 'The server allows no more sessions — wait for transfers to finish, then open the terminal'
      : 'The server does not allow a terminal for this account';
    throw createConnError('PROTOCOL', message, connection.profile, getErrorMessage(error));
  }
}

function attachShell(connection: SshConnection, channel: ClientChannel, listener: ShellListener): Shell {
  const outputs = [channel, channel.stderr];
  let hasEnded = false;

  function endShell(end: ShellEnd): void {
    if (hasEnded) return;
    hasEnded = true;
    // ssh2 releases a channel only after its buffered output has been read.
    for (const output of outputs) output.resume();
    listener.onEnd(end);
  }

  const removeCloseListener = connection.addCloseListener(() => endShell({ type: 'connectionLost' }));
  for (const output of outputs) output.on('data', (bytes: Buffer) => hasEnded || listener.onData(bytes));
  channel.once('close', (exitCode?: number | null) => {
    removeCloseListener();
    endShell({ type: 'exited', exitCode: exitCode ?? null });
  });

  return {
    write(bytes) {
      if (hasEnded || !channel.writable) return;
      connection.expectReply();
      channel.write(Buffer.from(bytes));
    },
    resize(cols, rows) {
      if (!hasEnded) channel.setWindow(rows, cols, 0, 0);
    },
    pause() {
      if (!hasEnded) for (const output of outputs) output.pause();
    },
    resume() {
      for (const output of outputs) output.resume();
    },
    close() {
      if (!hasEnded) channel.close();
      endShell({ type: 'exited', exitCode: null });
    },
  };
}
