import { utils } from 'ssh2';

import { CancelledError } from '../../errors';
import type { ReadOptions, ReadStream } from '../../files/FileSystem';
import { sharedBufferQuota } from './BufferQuota';
import type { ChannelPool } from './ChannelPool';
import type { ReadAheadAllowance } from './ReadAheadAllowance';
import type { SftpChannel } from './SftpChannel';
import { toFileError } from './sftpErrors';
import { openHandle, StripedFile } from './StripedFile';

const { READ } = utils.sftp.OPEN_MODE;

/** The size of the first read past the expected size, which normally only confirms the end of the file. */
const END_PROBE_SIZE = 1024;
const DEFAULT_EXPECTED_BYTE_COUNT = 64 * 1024;

interface Block {
  size: number;
  /** Shorter than `size` only at the end of the file. */
  content: Promise<Buffer>;
}

export async function openReadStream(
  pool: ChannelPool,
  channel: SftpChannel,
  allowance: ReadAheadAllowance,
  path: string,
  { offset = 0, expectedSize = offset + DEFAULT_EXPECTED_BYTE_COUNT }: ReadOptions,
): Promise<ReadStream> {
  const mainHandle = await allowance.budget.measureRoundTrip(() => openHandle(channel, path, READ));
  // A download needs no stripes: the patched ssh2 gives each SFTP channel a 32 MiB receive window.
  const file = new StripedFile(pool, mainHandle);
  return new SftpReadStream(file, allowance, path, offset, Math.max(expectedSize, offset));
}

/** Keeps a queue of block reads ahead of the reader, and returns them in file order. */
class SftpReadStream implements ReadStream {
  private readonly file: StripedFile;
  private readonly allowance: ReadAheadAllowance;
  private readonly path: string;
  private readonly expectedSize: number;
  private readonly blocks: Block[] = [];
  /** The offset of the first byte that the reader has not received. */
  private readOffset: number;
  /** The offset of the first byte that no block covers. */
  private scheduledOffset: number;
  private isFinished = false;
  private failure: unknown = null;

  constructor(
    file: StripedFile,
    allowance: ReadAheadAllowance,
    path: string,
    offset: number,
    expectedSize: number,
  ) {
    this.file = file;
    this.allowance = allowance;
    this.path = path;
    this.expectedSize = expectedSize;
    this.readOffset = offset;
    this.scheduledOffset = offset;
    this.scheduleBlocks();
  }

  async read(): Promise<Uint8Array | null> {
    const block = this.blocks[0];
    const content = await block?.content.catch((error: unknown) => {
      this.failure ??= toFileError(error, 'read', this.path, this.file.mainHandle.channel.connection.profile);
      this.discardBlocks();
    });
    if (this.failure) throw this.failure;
    if (!block || !content) return null;

    this.blocks.shift();
    this.readOffset += block.size;
    sharedBufferQuota.usedBytes -= block.size;
    if (content.length < block.size) this.discardBlocks();
    else this.scheduleBlocks();
    return content.length > 0 ? content : null;
  }

  async close(): Promise<void> {
    // A pending read must not report the end of the file, which would pass for a complete copy.
    this.failure ??= new CancelledError();
    this.discardBlocks();
    // The reply is not awaited: it cannot affect the data, and the server handles later requests after it.
    this.file.close().catch(() => {});
  }

  private discardBlocks(): void {
    this.isFinished = true;
    for (const block of this.blocks.splice(0)) sharedBufferQuota.usedBytes -= block.size;
    this.allowance.releaseShare(this);
  }

  private scheduleBlocks(): void {
    // Past the expected size, the read-ahead doubles with each round trip that still returns data.
    const endOffset =
      Math.max(this.readOffset, this.expectedSize) +
      Math.max(this.readOffset - this.expectedSize, END_PROBE_SIZE);
    const requestSize = this.allowance.budget.getRequestSize(this.file.mainHandle.channel.maxRequestSize);
    while (this.scheduledOffset < endOffset) {
      const scheduledBytes = this.scheduledOffset - this.readOffset;
      if (!this.allowance.requestRoom(this, scheduledBytes)) return;
      const boundary = this.scheduledOffset < this.expectedSize ? this.expectedSize : endOffset;
      const size = Math.min(requestSize, boundary - this.scheduledOffset);
      const content = this.readBlock(this.scheduledOffset, size);
      // `read` reports the failure if the reader gets as far as this block.
      content.catch(() => {});
      this.blocks.push({ size, content });
      this.scheduledOffset += size;
      sharedBufferQuota.usedBytes += size;
    }
    this.allowance.releaseShare(this);
  }

  private async readBlock(offset: number, size: number): Promise<Buffer> {
    const { budget } = this.allowance;
    const reservation = await budget.reserve(size);
    let isAnswered = false;
    try {
      if (this.isFinished) throw new CancelledError();
      const content = Buffer.allocUnsafe(size);
      let length = 0;
      // A server may return fewer bytes than requested. Only an empty reply is the end of the file.
      while (length < size && !this.isFinished) {
        const byteCount = await this.file.transfer<number>(size - length, (sftp, handleId, callback) =>
          sftp.read(handleId, content, length, size - length, offset + length, callback),
        );
        if (byteCount === 0) break;
        length += byteCount;
      }
      isAnswered = true;
      return content.subarray(0, length);
    } finally {
      budget.release(reservation, isAnswered);
    }
  }
}
