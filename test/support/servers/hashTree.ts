import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Returns the SHA-256 of a file, or of the names and contents of everything in a directory. */
export async function hashTree(rootPath: string): Promise<string> {
  const hash = createHash('sha256');
  if ((await stat(rootPath)).isDirectory()) {
    hash.update('directory\0');
    for (const name of (await readdir(rootPath)).sort()) {
      hash.update(`${name}\0${await hashTree(path.join(rootPath, name))}\0`);
    }
  } else {
    await pipeline(createReadStream(rootPath, { highWaterMark: 1024 * 1024 }), hash);
  }
  return hash.digest('hex');
}
