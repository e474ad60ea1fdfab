import { CancelledError } from '../../errors';
import type { ReadStream } from '../FileSystem';

export const READ_CHUNK_BYTES = 1024 * 1024;

/** An open native file. Its methods reject with a FileError. */
export interface ReadableFile {
  readChunk(length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Reads in large chunks, and keeps one chunk ahead of the consumer. */
export class LocalReadStream implements ReadStream {
  private readonly file: ReadableFile;
  private nextChunk: Promise<Uint8Array> | null = null;
  private requestedLength = 0;
  private closing: Promise<void> | null = null;

  /** `expectedLength` sizes the first read. One more byte is requested, so a small file takes one call. */
  constructor(file: ReadableFile, expectedLength = Infinity) {
    this.file = file;
    this.requestChunk(Math.min(Math.max(expectedLength, 0) + 1, READ_CHUNK_BYTES));
  }

  async read(): Promise<Uint8Array | null> {
    // A null result would pass for the end of file.
    if (this.closing) throw new CancelledError();
    if (!this.nextChunk) return null;
    const chunk = await this.nextChunk;
    this.nextChunk = null;
    if (chunk.length === this.requestedLength && !this.closing) this.requestChunk(READ_CHUNK_BYTES);
    return chunk.length > 0 ? chunk : null;
  }

  close(): Promise<void> {
    this.closing ??= this.releaseFile();
    return this.closing;
  }

  private requestChunk(length: number): void {
    this.requestedLength = length;
    this.nextChunk = this.file.readChunk(length);
    // The next call of `read` reports a failure.
    this.nextChunk.catch(() => {});
  }

  private async releaseFile(): Promise<void> {
    await this.nextChunk?.catch(() => {});
    await this.file.close().catch(() => {});
  }
}
