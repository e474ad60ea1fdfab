import { CancelledError } from '../../errors';
import type { WriteOptions, WriteStream } from '../FileSystem';

export const WRITE_BATCH_BYTES = 1024 * 1024;
/** Bounds the age of buffered data, so that progress is reported on a slow link too. */
const FLUSH_DELAY_MS = 100;

/** An open native file. Its methods reject with a FileError. */
export interface WritableFile {
  writeChunk(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Copies a single chunk too, because it may be a Buffer, which the native module refuses. */
function concatenateChunks(chunks: Uint8Array[], length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Coalesces small chunks into large native writes. The next batch fills while one is being written. */
export class LocalWriteStream implements WriteStream {
  private readonly file: WritableFile;
  private readonly onProgress: WriteOptions['onProgress'];
  private confirmedOffset: number;
  private chunks: Uint8Array[] = [];
  private bufferedLength = 0;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  /** Resolves when every batch so far has settled. A failure is kept in `failure`. */
  private lastWrite = Promise.resolve();
  private failure: unknown = null;
  private closing: Promise<void> | null = null;

  constructor(file: WritableFile, { offset = 0, onProgress }: WriteOptions) {
    this.file = file;
    this.confirmedOffset = offset;
    this.onProgress = onProgress;
  }

  async write(chunk: Uint8Array): Promise<void> {
    this.throwIfFailed();
    this.chunks.push(chunk);
    this.bufferedLength += chunk.length;
    if (this.bufferedLength < WRITE_BATCH_BYTES) {
      this.flushTimer ??= setTimeout(() => void this.flushBuffer(), FLUSH_DELAY_MS);
      return;
    }
    await this.flushBuffer();
    this.throwIfFailed();
  }

  async close(): Promise<void> {
    await this.flushBuffer();
    await this.releaseFile();
    this.throwIfFailed();
  }

  abort(): Promise<void> {
    this.failure ??= new CancelledError();
    this.cancelFlushTimer();
    return this.releaseFile();
  }

  /** Waits for the batch in flight, then starts to write the buffer. Never rejects. */
  private async flushBuffer(): Promise<void> {
    this.cancelFlushTimer();
    await this.lastWrite;
    if (this.bufferedLength === 0) return;
    const bytes = concatenateChunks(this.chunks, this.bufferedLength);
    this.chunks = [];
    this.bufferedLength = 0;
    this.lastWrite = this.lastWrite.then(() => this.writeBatch(bytes));
  }

  private async writeBatch(bytes: Uint8Array): Promise<void> {
    if (this.failure) return;
    try {
      await this.file.writeChunk(bytes);
      this.confirmedOffset += bytes.length;
      this.onProgress?.(this.confirmedOffset);
    } catch (error) {
      this.failure ??= error;
    }
  }

  private releaseFile(): Promise<void> {
    this.closing ??= this.lastWrite
      .then(() => this.file.close())
      .catch((error: unknown) => {
        this.failure ??= error;
      });
    return this.closing;
  }

  private cancelFlushTimer(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
  }

  private throwIfFailed(): void {
    if (this.failure) throw this.failure;
  }
}
