import type { Ssh2Error } from './connectionErrors';
import { createConnError } from './connectionErrors';
import type { RequestCallback, SshConnection } from './SshConnection';

/** Returns whether the server refused to open a channel, as it does once MaxSessions is reached. */
export function isChannelRefusal(error: unknown): error is Ssh2Error {
  return typeof (error as Ssh2Error).reason === 'number';
}

/** Opens a shell or SFTP channel within the connect timeout. A channel that opens later is closed. */
export function openSessionChannel<Channel extends { destroy(): void }>(
  connection: SshConnection,
  timeoutMessage: string,
  open: (callback: RequestCallback<Channel>) => void,
): Promise<Channel> {
  const { profile, timeouts } = connection;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return connection
    .request<Channel>((callback) => {
      let hasTimedOut = false;
      timer = setTimeout(() => {
        hasTimedOut = true;
        const reason = `No response within ${timeouts.connectMs / 1000} s`;
        callback(createConnError('TIMEOUT', timeoutMessage, profile, reason));
      }, timeouts.connectMs);
      open((error, channel) => (hasTimedOut ? channel?.destroy() : callback(error, channel)));
    })
    .finally(() => clearTimeout(timer));
}
