import type { SFTPWrapper } from 'ssh2';

import { ConnError } from '../../errors';
import { createConnError, type Ssh2Error } from '../connectionErrors';
import { isChannelRefusal, openSessionChannel } from '../openSessionChannel';
import type { RequestCallback, SshConnection } from '../SshConnection';
import { SFTP_STATUS, SftpStatusError } from './sftpErrors';

/** Every server accepts packets of 34,000 bytes, and ssh2 reserves 2 KiB of that for headers. */
const PORTABLE_REQUEST_SIZE = 31 * 1024;
const OPENSSH_REQUEST_SIZE = 128 * 1024;

/** Starts SFTP on a new channel. A channel refusal is rethrown unchanged, so that the caller can retry. */
export async function openSftpChannel(connection: SshConnection): Promise<SftpChannel> {
  try {
    const sftp = await openSessionChannel<SFTPWrapper>(
      connection,
      'SFTP did not start — check the login script on the server',
      // The listener is added at once, because ssh2 can report a malformed packet in the same tick.
      (callback) =>
        connection.client.sftp((error, sftp) =>
          callback(
            error,
            sftp?.on('error', () => {}),
          ),
        ),
    );
    return new SftpChannel(connection, sftp);
  } catch (error) {
    if (error instanceof ConnError || isChannelRefusal(error)) throw error;
    const { level, message: reason } = error as Ssh2Error;
    const message =
      level === 'sftp-protocol'
        ? 'SFTP cannot start because the login script prints text — keep it silent for non-interactive logins'
        : 'The server does not offer SFTP — files are unavailable';
    throw createConnError('PROTOCOL', message, connection.profile, reason);
  }
}

/** One SFTP session. */
export class SftpChannel {
  readonly connection: SshConnection;
  /** The size of the largest read or write that the server takes as one request. */
  readonly maxRequestSize: number;
  /** The file bytes that were requested or sent on this channel and are not answered yet. */
  bytesInFlight = 0;
  /** The shortest time in which a request has succeeded. */
  minRoundTripMs = Infinity;
  /** False once the channel is closed or is about to be. */
  isAvailable = true;
  private readonly sftp: SFTPWrapper;
  private useCount = 0;

  constructor(connection: SshConnection, sftp: SFTPWrapper) {
    this.connection = connection;
    this.sftp = sftp;
    const isLargeRequestAllowed = connection.isOpenSsh || connection.isDropbear;
    this.maxRequestSize = isLargeRequestAllowed ? OPENSSH_REQUEST_SIZE : PORTABLE_REQUEST_SIZE;
    for (const eventName of ['error', 'end', 'close']) sftp.on(eventName, () => (this.isAvailable = false));
  }

  /** Sends one request. Rejects with an SftpStatusError, or with a ConnError if the channel ends first. */
  async request<T = void>(send: (sftp: SFTPWrapper, callback: RequestCallback<T>) => void): Promise<T> {
    this.retain();
    try {
      const startTime = Date.now();
      const result = await this.connection.request<T>((callback) => send(this.sftp, callback));
      this.minRoundTripMs = Math.min(this.minRoundTripMs, Math.max(Date.now() - startTime, 0));
      return result;
    } catch (error) {
      throw this.toRequestError(error as Ssh2Error);
    } finally {
      this.release();
    }
  }

  /** Keeps `closeWhenIdle` from closing the channel until the matching `release`. */
  retain(): void {
    this.useCount += 1;
  }

  release(): void {
    this.useCount -= 1;
    if (this.useCount === 0 && !this.isAvailable) this.destroyChannel();
  }

  /** Resolves once the server has closed the channel, and so has a session to spare. Never rejects. */
  async closeWhenIdle(): Promise<void> {
    if (!this.isAvailable) return;
    this.isAvailable = false;
    await this.connection
      .request<void>((callback) => {
        this.sftp.once('close', () => callback());
        if (this.useCount === 0) this.sftp.end();
      })
      .catch(() => {});
  }

  private destroyChannel(): void {
    if (this.connection.isOpen) this.sftp.end();
  }

  private toRequestError(error: Ssh2Error): Error {
    if (error instanceof ConnError) return error;
    if (typeof error.code === 'number') return new SftpStatusError(error.code, error.message);
    // ssh2 throws this for an extension that the server did not announce.
    if (error.message.includes('does not support')) {
      return new SftpStatusError(SFTP_STATUS.unsupported, error.message);
    }
    return createConnError(
      'PROTOCOL',
      'The SFTP session ended unexpectedly',
      this.connection.profile,
      error.message,
    );
  }
}
