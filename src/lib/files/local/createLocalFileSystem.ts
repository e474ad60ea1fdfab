import { throwIfAborted } from '../../errors';
import { FileError } from '../FileError';
import type { FileEntry, WriteOptions } from '../FileSystem';
import type { LocalFileSystem } from '../LocalFileSystem';
import { getBaseName, getParentPath, isEntryName, joinPath, splitPath } from '../paths';
import type { DirectoryAccess, NativeEntry, NativeLocation, OpenMode } from './DirectoryAccess';
import { LocalReadStream, READ_CHUNK_BYTES, type ReadableFile } from './LocalReadStream';
import { LocalWriteStream, type WritableFile } from './LocalWriteStream';
import { createCodedError, getErrorCode } from './nativeErrors';
import { RootTable } from './RootTable';
import type { Volume } from './Volume';

function toFileEntry(entry: NativeEntry, name: string, path: string): FileEntry {
  const { kind, size, modifiedAt, linkTarget, targetKind } = entry;
  return kind === 'symlink'
    ? { name, path, kind, size, modifiedAt, linkTarget, targetKind }
    : { name, path, kind, size, modifiedAt };
}

function getWriteMode({ offset = 0, isExclusive }: WriteOptions): OpenMode {
  if (isExclusive) return 'exclusive';
  return offset > 0 ? 'update' : 'truncate';
}

/** Returns the name of `destinationPath`, which must be a sibling of `sourcePath`. */
function getSiblingName(sourcePath: string, destinationPath: string): string {
  const name = getBaseName(destinationPath);
  if (!isEntryName(name)) throw createCodedError('EILSEQ', 'The name is not valid');
  if (getParentPath(sourcePath) !== getParentPath(destinationPath)) {
    throw createCodedError('ENOTSUP', 'The destination is in another folder');
  }
  return name;
}

/** Returns `segments` if they address an entry below a root. A root itself cannot be renamed or deleted. */
function requireChild(segments: string[]): string[] {
  if (segments.length === 0 || !segments.every(isEntryName)) {
    throw createCodedError('EPERM', 'Only an item inside an authorised folder can be changed');
  }
  return segments;
}

/** Resolves `.` and `..` lexically. The result stays inside the root of `path`. */
function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of splitPath(path)) {
    if (segment !== '..' && segment !== '.') segments.push(segment);
    else if (segment === '..' && segments.length > 1) segments.pop();
  }
  return `/${segments.join('/')}`;
}

/** Returns the device's file system over `native`. `shareLocation` opens the share sheet for a file. */
export function createLocalFileSystem(
  native: DirectoryAccess,
  shareLocation: (location: NativeLocation) => Promise<void>,
): LocalFileSystem {
  const roots = new RootTable(native);

  function wrapHandle(
    handle: number,
    operation: 'read' | 'write',
    path: string,
  ): ReadableFile & WritableFile {
    return {
      readChunk: (length) => roots.runOperation(operation, path, () => native.readChunk(handle, length)),
      writeChunk: (bytes) => roots.runOperation(operation, path, () => native.writeChunk(handle, bytes)),
      // Unlike a read or a write, this must reach the native module after the root is released.
      close: () =>
        native
          .closeFile(handle)
          .catch((error: unknown) => roots.runOperation(operation, path, () => Promise.reject(error))),
    };
  }

  /** A provider that streams through a pipe cannot seek, so the bytes before `offset` are read and discarded. */
  async function openForReading(volume: Volume, segments: string[], offset: number): Promise<number> {
    try {
      return await volume.openFile(segments, 'read', offset);
    } catch (error) {
      if (getErrorCode(error) !== 'ESPIPE') throw error;
    }
    const handle = await volume.openFile(segments, 'read', 0);
    try {
      for (let remaining = offset; remaining > 0; remaining -= READ_CHUNK_BYTES) {
        await native.readChunk(handle, Math.min(remaining, READ_CHUNK_BYTES));
      }
      return handle;
    } catch (error) {
      await native.closeFile(handle).catch(() => {});
      throw error;
    }
  }

  return {
    pickDirectory: () => native.pickDirectory(),
    mountRoot: (rootId, uri) => roots.mountRoot(rootId, uri),
    releaseRoot: (rootId, uri) => roots.releaseRoot(rootId, uri),

    async listDir(path, { signal, onEntries } = {}) {
      throwIfAborted(signal);
      const rows = await roots.runOperation('list', path, (volume, segments) =>
        volume.listDirectory(segments),
      );
      throwIfAborted(signal);
      const entries = rows
        .filter(({ name }) => isEntryName(name))
        .map((row) => toFileEntry(row, row.name, joinPath(path, row.name)));
      if (entries.length > 0) onEntries?.(entries);
      return entries;
    },

    stat: (path) =>
      roots.runOperation('inspect', path, async (volume, segments) =>
        toFileEntry(await volume.statEntry(segments), getBaseName(path), path),
      ),

    resolvePath: (path) =>
      roots.runOperation('inspect', normalizePath(path), async (volume, segments) =>
        ['', splitPath(normalizePath(path))[0], ...(await volume.resolveSegments(segments))].join('/'),
      ),

    mkdir: (path) =>
      roots.runOperation('create', path, (volume, segments) => volume.createDirectory(segments)),

    rename: (sourcePath, destinationPath) =>
      roots.runOperation('rename', sourcePath, (volume, segments) =>
        volume.renameEntry(requireChild(segments), getSiblingName(sourcePath, destinationPath)),
      ),

    replace: (sourcePath, destinationPath) =>
      roots.runOperation('replace', destinationPath, (volume) =>
        volume.replaceFile(
          requireChild(splitPath(sourcePath).slice(1)),
          getSiblingName(sourcePath, destinationPath),
        ),
      ),

    remove: (path, kind) =>
      roots.runOperation('delete', path, (volume, segments) =>
        volume.removeEntry(requireChild(segments), kind === 'dir'),
      ),

    async setAttributes(path, { mode, ownership, modifiedAt }) {
      if (modifiedAt !== undefined) {
        await roots.runOperation('change', path, (volume, segments) =>
          volume.setModifiedTime(segments, modifiedAt),
        );
      }
      if (mode !== undefined || ownership !== undefined) {
        throw new FileError('unsupported', 'change', path, 'Files on this device have no mode or owner');
      }
    },

    readStream: (path, { offset = 0, expectedSize = Infinity } = {}) =>
      roots.runOperation('read', path, async (volume, segments) => {
        const handle = await openForReading(volume, segments, offset);
        return new LocalReadStream(wrapHandle(handle, 'read', path), expectedSize - offset);
      }),

    writeStream: (path, options = {}) =>
      roots.runOperation('write', path, async (volume, segments) => {
        const handle = await volume.openFile(segments, getWriteMode(options), options.offset ?? 0);
        return new LocalWriteStream(wrapHandle(handle, 'write', path), options);
      }),

    getFreeBytes: (path) =>
      roots.runOperation('inspect', path, (volume, segments) =>
        volume.getFreeBytes(segments).catch(() => null),
      ),

    getNameRules: (path) => roots.runOperation('inspect', path, async (volume) => volume.nameRules),

    shareFile: (path) =>
      roots.runOperation('read', path, async (volume, segments) =>
        shareLocation(await volume.getLocation(segments)),
      ),
  };
}
