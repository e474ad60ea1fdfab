import { raceAbort } from '../concurrency/raceAbort';
import type { FileSystem } from './FileSystem';

export interface ReadFileOptions {
  /** The most bytes to return. */
  maxBytes: number;
  offset?: number;
  /** The file size, if known. It saves round trips and never limits the result. */
  expectedSize?: number;
  signal?: AbortSignal;
}

export interface FileContent {
  bytes: Uint8Array;
  /** True if the file continues after `bytes`. */
  isTruncated: boolean;
}

/** Reads from `offset` to the real end of the file, whatever size it reports, or up to `maxBytes`. */
export async function readFile(
  fileSystem: FileSystem,
  path: string,
  { maxBytes, offset = 0, expectedSize, signal }: ReadFileOptions,
): Promise<FileContent> {
  const chunks: Uint8Array[] = [];
  let readCount = 0;
  const reader = await fileSystem.readStream(path, {
    offset,
    expectedSize: expectedSize === undefined ? undefined : Math.min(expectedSize, offset + maxBytes + 1),
  });
  try {
    while (readCount <= maxBytes) {
      const chunk = await raceAbort(reader.read(), signal);
      if (chunk === null) break;
      chunks.push(chunk.subarray(0, maxBytes - readCount));
      readCount += chunk.length;
    }
  } finally {
    await reader.close();
  }

  const bytes = new Uint8Array(Math.min(readCount, maxBytes));
  let chunkOffset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, chunkOffset);
    chunkOffset += chunk.length;
  }
  return { bytes, isTruncated: readCount > maxBytes };
}
