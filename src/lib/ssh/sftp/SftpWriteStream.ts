import { utils } from 'ssh2';

import { CancelledError } from '../../errors';
import { getParentPath } from '../../files/paths';
import type { WriteOptions, WriteStream } from '../../files/FileSystem';
import { sharedBufferQuota } from './BufferQuota';
import type { ChannelPool } from './ChannelPool';
import { explainCreateFailure, explainWriteFailure, refuseExistingPath } from './explainFailure';
import type { InFlightBudget, Reservation } from './InFlightBudget';
import type { SftpChannel } from './SftpChannel';
import { createClientRefusal, getResultOrNull, isStatusError, toFileError } from './sftpErrors';
import { closeHandle, type FileHandle, openHandle, statHandle, StripedFile } from './StripedFile';

const { WRITE, CREAT, TRUNC, EXCL } = utils.sftp.OPEN_MODE;

export async function openWriteStream(
  pool: ChannelPool,
  channel: SftpChannel,
  budget: InFlightBudget,
  path: string,
  options: WriteOptions,
): Promise<WriteStream> {
  const { offset = 0, isExclusive = false, mode = 0o666, expectedSize = 0 } = options;
  const stripeSlots = pool.getStripeSlots(expectedSize - offset, budget.limit);
  const handle = await budget.measureRoundTrip(() =>
    offset > 0 ? openForResume(channel, path, offset) : createFile(channel, path, isExclusive, mode),
  );
  const file = new StripedFile(pool, handle);
  await file.addStripes(stripeSlots, (stripeChannel) => openHandle(stripeChannel, path, WRITE));
  return new SftpWriteStream(file, budget, path, options);
}

async function createFile(
  channel: SftpChannel,
  path: string,
  isExclusive: boolean,
  mode: number,
): Promise<FileHandle> {
  // Some servers other than OpenSSH ignore the EXCL flag.
  if (isExclusive && !channel.connection.isOpenSsh) await refuseExistingPath(channel, path);
  try {
    return await openHandle(channel, path, WRITE | CREAT | TRUNC | (isExclusive ? EXCL : 0), mode);
  } catch (error) {
    throw isExclusive
      ? await explainCreateFailure(error, channel, path)
      : await explainWriteFailure(error, channel, getParentPath(path));
  }
}

/**
 * Servers on object storage truncate a file whenever it is opened for writing. rclone is known to, so
 * its file is left alone; for the others, the size after opening shows whether the bytes were kept.
 */
async function openForResume(channel: SftpChannel, path: string, offset: number): Promise<FileHandle> {
  const refusal = createClientRefusal('unsupported', `The server cannot continue a file at offset ${offset}`);
  if (channel.connection.software.startsWith('rclone')) throw refusal;
  const handle = await openHandle(channel, path, WRITE);
  const stats = await getResultOrNull(statHandle(handle));
  if (stats && stats.size >= offset) return handle;
  await getResultOrNull(closeHandle(handle));
  throw refusal;
}

/** Keeps as many writes in flight as the budget allows, and tracks the contiguous acknowledged prefix. */
class SftpWriteStream implements WriteStream {
  private readonly file: StripedFile;
  private readonly budget: InFlightBudget;
  private readonly path: string;
  private readonly isDurable: boolean;
  private readonly onProgress: WriteOptions['onProgress'];
  private readonly pendingWrites = new Set<Promise<void>>();
  /** The end offset, by start offset, of each acknowledged write that lies beyond `confirmedOffset`. */
  private readonly acknowledgedRanges = new Map<number, number>();
  private writeOffset: number;
  private confirmedOffset: number;
  private isClosed = false;
  private failure: unknown = null;

  constructor(
    file: StripedFile,
    budget: InFlightBudget,
    path: string,
    { offset = 0, isDurable = false, onProgress }: WriteOptions,
  ) {
    this.file = file;
    this.budget = budget;
    this.path = path;
    this.isDurable = isDurable;
    this.onProgress = onProgress;
    this.writeOffset = offset;
    this.confirmedOffset = offset;
  }

  async write(chunk: Uint8Array): Promise<void> {
    // A server reuses the handle of a closed file, so a late write could land in another one.
    if (this.isClosed) this.failure ??= new CancelledError();
    for (let index = 0; index < chunk.length && !this.failure;) {
      await this.waitForWindow();
      const requestSize = this.budget.getRequestSize(this.file.mainHandle.channel.maxRequestSize);
      const size = Math.min(requestSize, chunk.length - index);
      const reservation = await this.budget.reserve(size);
      if (this.failure) this.budget.release(reservation, false);
      else this.startWrite(Buffer.from(chunk.buffer, chunk.byteOffset + index, size), reservation);
      index += size;
    }
    await this.throwIfFailed();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.pendingWrites);
    sharedBufferQuota.releaseShare(this);
    if (this.isDurable && !this.failure) await this.syncFile();
    await this.file.close().catch((error: unknown) => (this.failure ??= error));
    await this.throwIfFailed();
  }

  async abort(): Promise<void> {
    this.failure ??= new CancelledError();
    await this.close().catch(() => {});
  }

  /** fsync flushes the file, so one handle covers the writes of every stripe. */
  private async syncFile(): Promise<void> {
    const { channel, id } = this.file.mainHandle;
    try {
      await channel.request((sftp, callback) => sftp.ext_openssh_fsync(id, callback));
    } catch (error) {
      if (!isStatusError(error, 'unsupported') && !isStatusError(error, 'permission')) this.failure ??= error;
    }
  }

  private async waitForWindow(): Promise<void> {
    // The set iterates from the oldest write, which is the one that holds back `confirmedOffset`.
    for (const pendingWrite of this.pendingWrites) {
      if (this.failure) return;
      const byteCount = this.writeOffset - this.confirmedOffset;
      if (byteCount < this.file.maxBytesInFlight && sharedBufferQuota.requestRoom(this, byteCount)) return;
      await pendingWrite;
    }
  }

  private startWrite(content: Buffer, reservation: Reservation): void {
    const offset = this.writeOffset;
    this.writeOffset += content.length;
    sharedBufferQuota.usedBytes += content.length;
    const pendingWrite = this.file
      .transfer(content.length, (sftp, handleId, callback) =>
        sftp.write(handleId, content, 0, content.length, offset, callback),
      )
      .then(() => this.confirmRange(offset, offset + reservation.byteCount))
      .catch((error: unknown) => (this.failure ??= error))
      .then(() => {
        sharedBufferQuota.usedBytes -= reservation.byteCount;
        this.budget.release(reservation, !this.failure);
        this.pendingWrites.delete(pendingWrite);
      });
    this.pendingWrites.add(pendingWrite);
  }

  private confirmRange(startOffset: number, endOffset: number): void {
    this.acknowledgedRanges.set(startOffset, endOffset);
    if (startOffset !== this.confirmedOffset) return;
    for (let end: number | undefined = endOffset; end; end = this.acknowledgedRanges.get(end)) {
      this.acknowledgedRanges.delete(this.confirmedOffset);
      this.confirmedOffset = end;
    }
    this.onProgress?.(this.confirmedOffset);
  }

  private async throwIfFailed(): Promise<void> {
    if (!this.failure) return;
    const { channel } = this.file.mainHandle;
    const error = await explainWriteFailure(this.failure, channel, getParentPath(this.path));
    this.failure = toFileError(error, 'write', this.path, channel.connection.profile);
    throw this.failure;
  }
}
