import { raceAbort } from '../concurrency/raceAbort';
import { throwIfAborted } from '../errors';
import type { FileSystem, ReadStream, WriteOptions } from './FileSystem';

/** Bytes that can be read more than once, from any offset. */
export interface Content {
  /** The expected size. The stream decides where the content ends. */
  size: number;
  open(offset: number): Promise<ReadStream>;
}

export function createFileContent(fileSystem: FileSystem, path: string, size: number): Content {
  return { size, open: (offset) => fileSystem.readStream(path, { offset, expectedSize: size }) };
}

export function createMemoryContent(bytes: Uint8Array): Content {
  return {
    size: bytes.length,
    async open(offset) {
      const chunks = offset < bytes.length ? [bytes.subarray(offset)] : [];
      return { read: async () => chunks.pop() ?? null, close: async () => undefined };
    },
  };
}

export interface WriteContentOptions extends Omit<WriteOptions, 'expectedSize'> {
  signal?: AbortSignal;
  /** Called once both streams are open. An error before this call has not changed `path`. */
  onOpen?: () => void;
}

/** Streams `content` to `path`, both from `offset`. Resolves with the offset of the end of the content. */
export async function writeContent(
  fileSystem: FileSystem,
  path: string,
  content: Content,
  { signal, onOpen, ...writeOptions }: WriteContentOptions = {},
): Promise<number> {
  throwIfAborted(signal);
  let offset = writeOptions.offset ?? 0;
  const reader = await content.open(offset);
  try {
    throwIfAborted(signal);
    const writer = await fileSystem.writeStream(path, { ...writeOptions, expectedSize: content.size });
    try {
      onOpen?.();
      let chunk: Uint8Array | null;
      while ((chunk = await raceAbort(reader.read(), signal)) !== null) {
        offset += chunk.length;
        await raceAbort(writer.write(chunk), signal);
      }
      await raceAbort(writer.close(), signal);
      return offset;
    } catch (error) {
      await writer.abort();
      throw error;
    }
  } finally {
    await reader.close();
  }
}

async function startsWithStream(
  reader: ReadStream,
  prefixReader: ReadStream,
  signal?: AbortSignal,
): Promise<boolean> {
  let chunk: Uint8Array | null = new Uint8Array(0);
  let chunkIndex = 0;
  let prefixChunk: Uint8Array | null;
  while ((prefixChunk = await raceAbort(prefixReader.read(), signal)) !== null) {
    for (let prefixIndex = 0; prefixIndex < prefixChunk.length; prefixIndex += 1) {
      while (chunkIndex === chunk.length) {
        chunk = await raceAbort(reader.read(), signal);
        if (chunk === null) return false;
        chunkIndex = 0;
      }
      if (chunk[chunkIndex] !== prefixChunk[prefixIndex]) return false;
      chunkIndex += 1;
    }
  }
  return true;
}

/** Returns whether `content` begins with every byte of `prefix`. Stops at the first difference. */
export async function startsWithContent(
  content: Content,
  prefix: Content,
  signal?: AbortSignal,
): Promise<boolean> {
  const reader = await content.open(0);
  try {
    const prefixReader = await prefix.open(0);
    return await startsWithStream(reader, prefixReader, signal).finally(() => prefixReader.close());
  } finally {
    await reader.close();
  }
}
