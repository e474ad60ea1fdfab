import { getRecoveryPath } from './backups';
import { createFileContent } from './content';
import { findEntry, isEntryError, removeIfPresent } from './entryLookup';
import { FileError, isFileError } from './FileError';
import type { FileAttributes, FileEntry, FileSystem } from './FileSystem';
import { IncompleteFileError, overwriteInPlace } from './overwriteInPlace';
import { getParentPath } from './paths';

export interface CommitRequest {
  partialPath: string;
  /** The size that the partial file must have. */
  byteCount: number;
  path: string;
  /** If it is false, the commit fails with `exists` when `path` is taken. */
  canReplace: boolean;
  modifiedAt?: number;
  /** Receives the entry that is about to be replaced. Throws to prevent that. */
  verifyTarget?: (target: FileEntry) => void;
}

/** Resolves with false if the file system refuses `attributes`. */
export async function trySetAttributes(
  fileSystem: FileSystem,
  path: string,
  attributes: FileAttributes,
): Promise<boolean> {
  try {
    await fileSystem.setAttributes(path, attributes);
    return true;
  } catch (error) {
    if (isEntryError(error)) return false;
    throw error;
  }
}

export async function trySetModifiedAt(
  fileSystem: FileSystem,
  path: string,
  modifiedAt: number | undefined,
): Promise<void> {
  if (modifiedAt !== undefined) await trySetAttributes(fileSystem, path, { modifiedAt });
}

/** Gives `partial` the owner and mode of `target`. Resolves with false if that is refused. */
async function tryCopyAccess(
  fileSystem: FileSystem,
  partial: FileEntry,
  target: FileEntry,
): Promise<boolean> {
  const { uid, gid, mode } = target;
  // The owner changes first, because that clears the setuid and setgid bits.
  if (uid !== undefined && gid !== undefined && (uid !== partial.uid || gid !== partial.gid)) {
    if (!(await trySetAttributes(fileSystem, partial.path, { ownership: { uid, gid } }))) return false;
  }
  return mode === undefined || mode === partial.mode || trySetAttributes(fileSystem, partial.path, { mode });
}

/** Resolves with false if a rename is impossible, or would lose the owner or mode of `target`. */
async function tryReplace(fileSystem: FileSystem, partial: FileEntry, target: FileEntry): Promise<boolean> {
  if (getParentPath(partial.path) !== getParentPath(target.path)) return false;
  if (!(await tryCopyAccess(fileSystem, partial, target))) return false;
  try {
    await fileSystem.replace(partial.path, target.path);
    return true;
  } catch (error) {
    if (isFileError(error, 'permission')) return false;
    throw error;
  }
}

/** Copies `partial` into `target`. A complete copy stays on the file system for as long as `target` is not. */
async function copyInPlace(fileSystem: FileSystem, partial: FileEntry, target: FileEntry): Promise<void> {
  const recoveryPath = getRecoveryPath(partial.path, target.path);
  // An earlier attempt left its copy, so `target` may be incomplete already.
  const isRepair = (await findEntry(fileSystem, recoveryPath)) !== null;
  if (isRepair) await fileSystem.replace(partial.path, recoveryPath);
  else await fileSystem.rename(partial.path, recoveryPath);
  try {
    const content = createFileContent(fileSystem, recoveryPath, partial.size);
    await overwriteInPlace(fileSystem, target, content, recoveryPath);
  } catch (error) {
    if (!isRepair && !(error instanceof IncompleteFileError)) {
      await fileSystem.rename(recoveryPath, partial.path).catch(() => undefined);
    }
    throw error;
  }
  await fileSystem.remove(recoveryPath, 'file');
}

/** Checks the size of a fully written partial file, and makes it the file at `path`. */
export async function commitPartialFile(
  fileSystem: FileSystem,
  { partialPath, byteCount, path, canReplace, modifiedAt, verifyTarget }: CommitRequest,
): Promise<void> {
  const [partial, target] = await Promise.all([
    fileSystem.stat(partialPath),
    // The content, mode and owner may all have changed while the partial file was written.
    canReplace ? findEntry(fileSystem, path) : null,
    trySetModifiedAt(fileSystem, partialPath, modifiedAt),
  ]);
  if (partial.size !== byteCount) {
    await removeIfPresent(fileSystem, partialPath);
    const detail = `${byteCount} bytes were written, but the destination holds ${partial.size}`;
    throw new FileError('failure', 'write', path, detail);
  }

  if (!target) return fileSystem.rename(partialPath, path);
  verifyTarget?.(target);
  if (target.kind !== 'file')
    throw new FileError('exists', 'replace', path, 'It is no longer a regular file');
  if (await tryReplace(fileSystem, partial, target)) return;
  await copyInPlace(fileSystem, partial, target);
  await trySetModifiedAt(fileSystem, path, modifiedAt);
}
