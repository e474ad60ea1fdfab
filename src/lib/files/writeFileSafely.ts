import { runExclusively } from '../concurrency/runExclusively';
import { throwIfAborted } from '../errors';
import {
  commitPartialFile,
  trySetAttributes,
  trySetModifiedAt,
  type CommitRequest,
} from './commitPartialFile';
import { writeContent, type Content } from './content';
import { findEntry, followLink, isEntryError, removeIfPresent } from './entryLookup';
import { FileError, isFileError } from './FileError';
import type { FileEntry, FileSystem } from './FileSystem';
import { overwriteInPlace } from './overwriteInPlace';
import { isPartialName } from './partialNames';
import { getBaseName, getParentPath, joinPath } from './paths';

const OWNER_ONLY_MODE = 0o600;
const GROUP_AND_OTHER_BITS = 0o077;
const TEMPORARY_DIRECTORY = '/tmp';

export interface PartialFile {
  path: string;
  /** Every byte before this offset is confirmed by the destination. */
  offset: number;
}

export interface SafeWriteRequest extends Pick<CommitRequest, 'modifiedAt' | 'verifyTarget'> {
  path: string;
  /** The entry to overwrite. If it is null, the write fails with `exists` when `path` is taken. */
  existing: FileEntry | null;
  content: Content;
  /** From `getPartialName`. A file of this name is taken for a leftover of the same writer. */
  partialName: string;
  /** An earlier partial file of the same content, to continue. */
  partial?: PartialFile;
  signal?: AbortSignal;
  /** Runs the step that holds the source and the partial file open. */
  limitOpenFiles?: <T>(task: () => Promise<T>) => Promise<T>;
  /** Called before a partial file is created, and as it grows. After a failure the caller removes it. */
  onPartial: (partial: PartialFile) => void;
  /** Runs when the partial file is complete. Rejects to prevent the commit. */
  verifyPartial?: (partial: PartialFile) => Promise<void>;
}

/** The partial file may get another group than `target`, so its group has no more rights than others. */
function getPartialMode(target: FileEntry | null): number | undefined {
  if (target?.mode === undefined) return undefined;
  const otherBits = target.mode & (target.mode >> 3) & 0o007;
  return OWNER_ONLY_MODE | (target.mode & 0o100) | (otherBits << 3) | otherBits;
}

/** Returns the regular file that a write to `existing` changes. */
async function resolveTarget(fileSystem: FileSystem, existing: FileEntry): Promise<FileEntry> {
  const target = await followLink(fileSystem, existing);
  if (target.kind === 'file') return target;
  const detail = target.kind === 'symlink' ? 'It is a broken link' : 'It is not a regular file';
  throw new FileError('unsupported', 'replace', existing.path, detail);
}

/** Writes the partial file from `offset`. Returns the error, instead of throwing it, if it cannot be opened. */
async function writePartial(
  fileSystem: FileSystem,
  { content, existing, signal, onPartial }: SafeWriteRequest,
  { path, offset }: PartialFile,
  mode?: number,
): Promise<PartialFile | FileError> {
  let isOpened = false;
  let confirmedOffset = offset;
  onPartial({ path, offset });
  try {
    const byteCount = await writeContent(fileSystem, path, content, {
      offset,
      mode,
      signal,
      isExclusive: offset === 0,
      // Otherwise a power cut after the rename could lose both versions.
      isDurable: existing !== null,
      onOpen: () => (isOpened = true),
      onProgress: (newOffset) => {
        confirmedOffset = newOffset;
        onPartial({ path, offset: newOffset });
      },
    });
    onPartial({ path, offset: byteCount });
    return { path, offset: byteCount };
  } catch (error) {
    // Every write was confirmed, so the flush or the close failed, and any of the bytes may be lost.
    const isWriteError = isOpened && error instanceof FileError && error.operation === 'write';
    if (isWriteError && confirmedOffset >= content.size) onPartial({ path, offset: 0 });
    const isSourceError = error instanceof FileError && error.operation === 'read';
    if (isOpened || !isEntryError(error) || (isSourceError && error.reason !== 'unsupported')) throw error;
    return error;
  }
}

async function createPartial(
  fileSystem: FileSystem,
  request: SafeWriteRequest,
  directoryPath: string,
  mode: number | undefined,
): Promise<PartialFile | FileError> {
  const partial = { path: joinPath(directoryPath, request.partialName), offset: 0 };
  const result = await writePartial(fileSystem, request, partial, mode);
  if (!isFileError(result, 'exists')) return result;
  await removeIfPresent(fileSystem, partial.path);
  return writePartial(fileSystem, request, partial, mode);
}

/** Returns null, having removed `partial`, if it cannot be continued. */
async function continuePartial(
  fileSystem: FileSystem,
  request: SafeWriteRequest,
  partial: PartialFile,
  target: FileEntry | null,
): Promise<PartialFile | null> {
  const entry = await findEntry(fileSystem, partial.path);
  if (!entry) return null;
  if (entry.kind === 'file' && partial.offset > 0 && entry.size >= partial.offset) {
    // The mode of `target` may have become stricter since the partial file was created.
    const excessBits = (entry.mode ?? 0) & GROUP_AND_OTHER_BITS & ~(target?.mode ?? GROUP_AND_OTHER_BITS);
    if (excessBits !== 0) await trySetAttributes(fileSystem, partial.path, { mode: getPartialMode(target) });
    const result = await writePartial(fileSystem, request, partial);
    if (!(result instanceof FileError)) return result;
  }
  await removeIfPresent(fileSystem, partial.path);
  return null;
}

/** Writes the whole content to a partial file. Returns null if `target` exists and no directory takes one. */
async function stageContent(
  fileSystem: FileSystem,
  request: SafeWriteRequest,
  target: FileEntry | null,
): Promise<PartialFile | null> {
  const directoryPath = getParentPath(target?.path ?? request.path);
  const continuedPartial =
    request.partial && (await continuePartial(fileSystem, request, request.partial, target));
  if (continuedPartial) {
    if (target || getParentPath(continuedPartial.path) === directoryPath) return continuedPartial;
    await removeIfPresent(fileSystem, continuedPartial.path);
  }

  const result = await createPartial(fileSystem, request, directoryPath, getPartialMode(target));
  if (!(result instanceof FileError)) return result;
  if (!target || result.reason !== 'permission') throw result;

  const homePath = await fileSystem.resolvePath('.').catch((error: unknown) => {
    if (error instanceof FileError) return null;
    throw error;
  });
  // The device has no home directory, and no temporary one within reach.
  for (const otherPath of homePath ? [homePath, TEMPORARY_DIRECTORY] : []) {
    const otherResult = await createPartial(fileSystem, request, otherPath, OWNER_ONLY_MODE);
    if (!(otherResult instanceof FileError)) return otherResult;
  }
  return null;
}

/**
 * Writes `content` to a partial file, checks its size, and only then puts it at `path`. The mode and
 * owner of an existing file survive, and so does a symlink to it. Resolves with the number of bytes.
 */
export async function writeFileSafely(fileSystem: FileSystem, request: SafeWriteRequest): Promise<number> {
  const { existing, content, modifiedAt, verifyTarget, signal, limitOpenFiles = (task) => task() } = request;
  const target = existing && (await resolveTarget(fileSystem, existing));
  const path = target?.path ?? request.path;
  try {
    const partial = await limitOpenFiles(() => stageContent(fileSystem, request, target));
    if (partial) await request.verifyPartial?.(partial);
    // Two in-place writes at once, by a transfer and by the editor, would mix their content.
    return await runExclusively(fileSystem, path, async () => {
      throwIfAborted(signal);
      if (partial) {
        const { path: partialPath, offset: byteCount } = partial;
        const canReplace = target !== null;
        await commitPartialFile(fileSystem, {
          partialPath,
          byteCount,
          path,
          canReplace,
          modifiedAt,
          verifyTarget,
        });
        return byteCount;
      }
      const byteCount = await overwriteInPlace(fileSystem, target as FileEntry, content);
      await trySetModifiedAt(fileSystem, path, modifiedAt);
      return byteCount;
    });
  } catch (error) {
    // The user knows the file by its destination path, not by its partial name.
    if (!(error instanceof FileError) || !isPartialName(getBaseName(error.path))) throw error;
    throw new FileError(error.reason, 'write', request.path, error.detail);
  }
}
