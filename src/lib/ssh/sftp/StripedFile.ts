import type { SFTPWrapper, Stats } from 'ssh2';

import type { RequestCallback } from '../SshConnection';
import type { ChannelPool } from './ChannelPool';
import type { SftpChannel } from './SftpChannel';

/** A file gets one more channel for each of these, which is what a channel moves per round trip. */
const BYTES_PER_STRIPE = 1024 * 1024;

export interface FileHandle {
  channel: SftpChannel;
  id: Buffer;
}

export async function openHandle(
  channel: SftpChannel,
  path: string,
  flags: number,
  mode?: number,
): Promise<FileHandle> {
  const id = await channel.request<Buffer>((sftp, callback) => sftp.open(path, flags, { mode }, callback));
  return { channel, id };
}

export function statHandle({ channel, id }: FileHandle): Promise<Stats> {
  return channel.request<Stats>((sftp, callback) => sftp.fstat(id, callback));
}

export function closeHandle({ channel, id }: FileHandle): Promise<void> {
  return channel.request((sftp, callback) => sftp.close(id, callback));
}

/**
 * An open remote file. SSH flow control caps each channel at its window per round trip, so a large
 * file is also opened on stripe channels, and each request goes to the least loaded channel.
 */
export class StripedFile {
  readonly mainHandle: FileHandle;
  private readonly pool: ChannelPool;
  private readonly stripeHandles: FileHandle[] = [];
  private readonly unregister: () => void;
  private closing: Promise<void> | null = null;

  constructor(pool: ChannelPool, mainHandle: FileHandle) {
    this.pool = pool;
    this.mainHandle = mainHandle;
    this.unregister = pool.registerOpenFile();
    mainHandle.channel.retain();
  }

  /**
   * Opens the file on stripe channels in the background, for a transfer of `byteCount` bytes. A stripe
   * that fails to open, or that `isSameFile` refuses, is left out. Only OpenSSH is striped, because
   * servers on object storage do not support several handles on one file.
   */
  addStripes(
    byteCount: number,
    path: string,
    flags: number,
    isSameFile?: (handle: FileHandle) => Promise<boolean>,
  ): void {
    if (!this.pool.connection.isOpenSsh) return;
    const addStripe = async (channel: SftpChannel | null): Promise<void> => {
      if (!channel?.isAvailable || this.closing) return;
      const handle = await openHandle(channel, path, flags);
      const isUsable = (await isSameFile?.(handle).catch(() => false)) ?? true;
      if (isUsable && !this.closing) this.stripeHandles.push(handle);
      else await closeHandle(handle);
    };
    const stripeCount = Math.max(Math.floor(byteCount / BYTES_PER_STRIPE), 0);
    for (const slot of this.pool.getStripeChannels(stripeCount)) slot.then(addStripe).catch(() => {});
  }

  /** Sends one read or write of `byteCount` bytes. */
  async transfer<T>(
    byteCount: number,
    send: (sftp: SFTPWrapper, handleId: Buffer, callback: RequestCallback<T>) => void,
  ): Promise<T> {
    const { channel, id } = this.stripeHandles.reduce(
      (best, handle) =>
        handle.channel.isAvailable && handle.channel.bytesInFlight <= best.channel.bytesInFlight
          ? handle
          : best,
      this.mainHandle,
    );
    channel.bytesInFlight += byteCount;
    try {
      return await channel.request<T>((sftp, callback) => send(sftp, id, callback));
    } finally {
      channel.bytesInFlight -= byteCount;
    }
  }

  /** Closes every handle. Rejects if any close fails. Later calls return the first call's result. */
  close(): Promise<void> {
    if (!this.closing) {
      const handles = [this.mainHandle, ...this.stripeHandles.filter(({ channel }) => channel.isAvailable)];
      this.closing = Promise.all(handles.map(closeHandle)).then(() => {});
      this.mainHandle.channel.release();
      this.unregister();
    }
    return this.closing;
  }
}
