import type { SFTPWrapper, Stats } from 'ssh2';

import type { RequestCallback } from '../SshConnection';
import type { ChannelPool, StripeSlot } from './ChannelPool';
import type { SftpChannel } from './SftpChannel';

/** A little more than the 2 MiB window that OpenSSH gives a channel. */
const MAX_BYTES_PER_HANDLE = 2.5 * 1024 * 1024;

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
 * An open remote file. The server's window caps what one channel uploads per round trip, so a large
 * upload also opens the file on stripe channels, and each request goes to the least loaded channel.
 */
export class StripedFile {
  readonly mainHandle: FileHandle;
  private readonly stripeHandles: FileHandle[] = [];
  private readonly unregister: () => void;
  private closing: Promise<void> | null = null;

  constructor(pool: ChannelPool, mainHandle: FileHandle) {
    this.mainHandle = mainHandle;
    this.unregister = pool.registerOpenFile();
    mainHandle.channel.retain();
  }

  /** The most written bytes that are worth having in flight. More would only delay other requests. */
  get maxBytesInFlight(): number {
    return (1 + this.stripeHandles.length) * MAX_BYTES_PER_HANDLE;
  }

  /**
   * Opens the file on each stripe channel. It waits only for the channels that are open already; the
   * others join later. A stripe whose `open` rejects is left out.
   */
  async addStripes(slots: StripeSlot[], open: (channel: SftpChannel) => Promise<FileHandle>): Promise<void> {
    const addStripe = async (channel: SftpChannel | null): Promise<void> => {
      if (!channel?.isAvailable || this.closing) return;
      const handle = await open(channel);
      if (this.closing) await closeHandle(handle);
      else this.stripeHandles.push(handle);
    };
    await Promise.all(
      slots.map((slot) => {
        const addition = slot.opening.then(addStripe).catch(() => {});
        return slot.channel && addition;
      }),
    );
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
