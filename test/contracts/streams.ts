import { createHash } from 'node:crypto';

import type { FileSystem, ReadOptions, WriteOptions } from '../../src/lib/files/FileSystem';

const CHUNK_SIZE = 100_000;

export function getSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function writeContent(
  fileSystem: FileSystem,
  path: string,
  content: string | Uint8Array,
  options?: WriteOptions,
) {
  const bytes = Buffer.from(content);
  const stream = await fileSystem.writeStream(path, options);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    await stream.write(bytes.subarray(offset, offset + CHUNK_SIZE));
  }
  await stream.close();
}

export async function readContent(fileSystem: FileSystem, path: string, options?: ReadOptions) {
  const stream = await fileSystem.readStream(path, options);
  const chunks: Uint8Array[] = [];
  try {
    for (let chunk = await stream.read(); chunk; chunk = await stream.read()) chunks.push(chunk);
  } finally {
    await stream.close();
  }
  return Buffer.concat(chunks);
}
