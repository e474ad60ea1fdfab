import { FileError, isFileError } from './FileError';
import type { FileEntry, FileSystem } from './FileSystem';

/** Returns whether `error` concerns one entry only, so that work on other entries can continue. */
export function isEntryError(error: unknown): error is FileError {
  return error instanceof FileError && error.reason !== 'noSpace' && error.reason !== 'accessLost';
}

/** Like `stat`, but resolves with null if `path` does not exist. */
export async function findEntry(fileSystem: FileSystem, path: string): Promise<FileEntry | null> {
  try {
    return await fileSystem.stat(path);
  } catch (error) {
    if (isFileError(error, 'notFound')) return null;
    throw error;
  }
}

/** Returns the target of a symlink. A broken link, and any other entry, is returned as it is. */
export async function followLink(fileSystem: FileSystem, entry: FileEntry): Promise<FileEntry> {
  if (entry.kind !== 'symlink' || entry.targetKind === undefined) return entry;
  return fileSystem.stat(await fileSystem.resolvePath(entry.path));
}

/** Like `remove`, but succeeds if `path` does not exist. */
export async function removeIfPresent(
  fileSystem: FileSystem,
  path: string,
  kind: FileEntry['kind'] = 'file',
): Promise<void> {
  try {
    await fileSystem.remove(path, kind);
  } catch (error) {
    if (!isFileError(error, 'notFound')) throw error;
  }
}
