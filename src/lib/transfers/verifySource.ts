import { createFileContent, startsWithContent } from '../files/content';
import { FileError } from '../files/FileError';
import type { FileEntry } from '../files/FileSystem';
import type { PartialFile } from '../files/writeFileSafely';
import { isSameVersion } from './Journal';
import type { RunContext } from './RunContext';

/** Every SFTP server returns this much in one read, so such a file cannot mix two versions. */
const SINGLE_READ_BYTES = 32 * 1024;
/** The size that each file in /sys reports, whatever it holds. */
const SYSFS_FILE_SIZE = 4096;

export class SourceChangedError extends Error {
  constructor(readonly entry: FileEntry) {
    super(`${entry.path} changed while it was read`);
  }
}

/** Rejects unless `partial` holds one whole version of the file that `source` described. */
export async function verifySource(
  context: RunContext,
  source: FileEntry,
  { path, offset: byteCount }: PartialFile,
): Promise<void> {
  if (byteCount === source.size && byteCount <= SINGLE_READ_BYTES) return;
  const current = await context.source.stat(source.path);
  if (isSameVersion(current, source)) {
    if (byteCount >= source.size || source.size === SYSFS_FILE_SIZE) return;
    throw new FileError(
      'failure',
      'read',
      source.path,
      `It ended after ${byteCount} of ${source.size} bytes`,
    );
  }
  // A log that is being appended to never stops changing, but a copy of its beginning is a true version.
  const hasGrown = current.size > source.size && byteCount >= source.size;
  const copy = createFileContent(context.destination, path, byteCount);
  const original = createFileContent(context.source, source.path, byteCount);
  if (hasGrown && (await startsWithContent(original, copy, context.signal))) return;
  throw new SourceChangedError(current);
}
