import { createWeightedLimit } from '../concurrency/createWeightedLimit';
import { ConnError, toConnError } from '../errors';
import { createMemoryContent, writeContent, type Content } from './content';
import { isEntryError } from './entryLookup';
import { FileError } from './FileError';
import type { FileEntry, FileSystem } from './FileSystem';
import { readFile } from './readFile';

const MAX_ROLLBACK_BYTES = 8 * 1024 * 1024;
/** Limits the old content that all in-place writes hold in memory together. */
const limitRollbackBytes = createWeightedLimit(MAX_ROLLBACK_BYTES);

/** An in-place write failed, and the old content could not be restored. */
export class IncompleteFileError extends ConnError {
  override name = 'IncompleteFileError';

  constructor(cause: ConnError, path: string, recoveryPath: string | undefined) {
    const recoveryHint = recoveryPath ? ` The complete new version is at ${recoveryPath}.` : '';
    super(cause.code, cause.message, `${path} is now incomplete.${recoveryHint} ${cause.detail}`.trim());
  }
}

/** Returns null if `target` is too large to hold in memory, or cannot be read. */
async function readOldContent(fileSystem: FileSystem, target: FileEntry): Promise<Content | null> {
  if (target.size > MAX_ROLLBACK_BYTES) return null;
  try {
    const options = { maxBytes: MAX_ROLLBACK_BYTES, expectedSize: target.size };
    const { bytes, isTruncated } = await readFile(fileSystem, target.path, options);
    return isTruncated ? null : createMemoryContent(bytes);
  } catch (error) {
    if (isEntryError(error)) return null;
    throw error;
  }
}

async function tryRestore(fileSystem: FileSystem, path: string, content: Content | null): Promise<boolean> {
  if (!content) return false;
  return writeContent(fileSystem, path, content).then(
    () => true,
    () => false,
  );
}

/**
 * Rewrites `target` through its own inode, for a file that a rename cannot replace. It cannot be
 * cancelled. `recoveryPath` is a complete copy of `content`, which an IncompleteFileError names.
 */
export function overwriteInPlace(
  fileSystem: FileSystem,
  target: FileEntry,
  content: Content,
  recoveryPath?: string,
): Promise<number> {
  const rollbackBytes = target.size > MAX_ROLLBACK_BYTES ? 0 : target.size;
  return limitRollbackBytes(rollbackBytes, () =>
    overwriteWithRollback(fileSystem, target, content, recoveryPath),
  );
}

async function overwriteWithRollback(
  fileSystem: FileSystem,
  target: FileEntry,
  content: Content,
  recoveryPath: string | undefined,
): Promise<number> {
  const [freeBytes, oldContent] = await Promise.all([
    fileSystem.getFreeBytes(target.path),
    readOldContent(fileSystem, target),
  ]);
  const extraBytes = content.size - target.size;
  if (freeBytes !== null && freeBytes < extraBytes) {
    const detail = `${extraBytes} more bytes are needed, and ${freeBytes} are free`;
    throw new FileError('noSpace', 'write', target.path, detail);
  }

  let isOpened = false;
  try {
    return await writeContent(fileSystem, target.path, content, {
      isDurable: true,
      onOpen: () => (isOpened = true),
    });
  } catch (error) {
    // If the connection failed during the open, the server may have truncated the file all the same.
    const isUntouched = !isOpened && error instanceof FileError;
    if (isUntouched || (await tryRestore(fileSystem, target.path, oldContent))) throw error;
    throw new IncompleteFileError(toConnError(error), target.path, recoveryPath);
  }
}
