import { throwIfAborted } from '../../src/lib/errors';
import { FileError, type FileErrorReason, type FileOperation } from '../../src/lib/files/FileError';
import type {
  FileAttributes,
  FileEntry,
  FileKind,
  FileSystem,
  ListOptions,
  NameRules,
  ReadOptions,
  ReadStream,
  WriteOptions,
  WriteStream,
} from '../../src/lib/files/FileSystem';
import { getBaseName, joinPath } from '../../src/lib/files/paths';
import { MemoryTree, type DirectoryNode, type FileNode, type TreeNode } from './MemoryTree';
import { SparseBytes } from './SparseBytes';

const CHUNK_SIZE = 256 * 1024;
const LIST_BATCH_SIZE = 500;
const UMASK = 0o022;
const READ_BIT = 0o4;
const WRITE_BIT = 0o2;

/** One chunk of a stream, before it moves. */
export interface ChunkRequest {
  operation: 'read' | 'write';
  path: string;
  offset: number;
  byteCount: number;
  /** Aborted when the stream is released. */
  signal: AbortSignal;
}

/** A FileSystem with POSIX semantics on a MemoryTree. Set up and inspect its files through `tree`. */
export class MemoryFileSystem implements FileSystem {
  readonly tree: MemoryTree;
  nameRules: NameRules = { reservedCharacters: '', isCaseSensitive: true };
  /** If false, `writeStream` with an offset fails with `unsupported`. */
  canSeek = true;
  /** The streams that were opened and not yet released. */
  openStreamCount = 0;

  constructor(tree: MemoryTree = new MemoryTree()) {
    this.tree = tree;
  }

  async listDir(path: string, { signal, onEntries }: ListOptions = {}): Promise<FileEntry[]> {
    await this.beginOperation('list', path);
    throwIfAborted(signal);
    const directory = this.getNode('list', path, true);
    if (directory.kind !== 'dir') throw this.createError('notFound', 'list', path);
    this.checkPermission(directory, READ_BIT, 'list', path);
    const entries = [...directory.children].map(([name, node]) =>
      this.describeNode(joinPath(path, name), node),
    );
    for (let index = 0; index < entries.length; index += LIST_BATCH_SIZE) {
      if (index > 0) await this.beginOperation('list', path);
      throwIfAborted(signal);
      onEntries?.(entries.slice(index, index + LIST_BATCH_SIZE));
    }
    return entries;
  }

  async stat(path: string): Promise<FileEntry> {
    await this.beginOperation('inspect', path);
    const { owner, group, ...entry } = this.describeNode(path, this.getNode('inspect', path, false));
    return entry;
  }

  async resolvePath(path: string): Promise<string> {
    await this.beginOperation('inspect', path);
    const location = this.tree.locate(path, true);
    if (!location?.node) throw this.createError('notFound', 'inspect', path);
    return location.path;
  }

  async mkdir(path: string, mode: number = 0o777): Promise<void> {
    await this.beginOperation('create', path);
    this.checkNewName('create', path);
    this.modifyParent('create', path);
    this.tree.addDirectory(path, { mode: mode & ~UMASK });
  }

  async rename(sourcePath: string, destinationPath: string): Promise<void> {
    await this.beginOperation('rename', sourcePath);
    const node = this.getNode('rename', sourcePath, false);
    this.checkNewName('rename', destinationPath);
    this.modifyParent('rename', sourcePath).children.delete(getBaseName(sourcePath));
    this.tree.addNode(destinationPath, node);
  }

  async replace(sourcePath: string, destinationPath: string): Promise<void> {
    await this.beginOperation('replace', destinationPath);
    const node = this.getNode('replace', sourcePath, false);
    if (this.tree.locate(destinationPath, false)?.node?.kind === 'dir') {
      throw this.createError('failure', 'replace', destinationPath);
    }
    this.modifyParent('replace', destinationPath).children.delete(getBaseName(sourcePath));
    this.tree.addNode(destinationPath, node);
  }

  async remove(path: string, kind: FileKind): Promise<void> {
    await this.beginOperation('delete', path);
    const node = this.getNode('delete', path, false);
    if ((node.kind === 'dir') !== (kind === 'dir')) throw this.createError('failure', 'delete', path);
    if (node.kind === 'dir' && node.children.size > 0) throw this.createError('notEmpty', 'delete', path);
    this.modifyParent('delete', path).children.delete(getBaseName(path));
  }

  async setAttributes(path: string, { mode, ownership, modifiedAt }: FileAttributes): Promise<void> {
    await this.beginOperation('change', path);
    const node = this.getNode('change', path, true);
    const ids = [node.owner.id, ...Object.values(ownership ?? {})];
    if (ids.some((id) => id !== this.tree.user.id)) throw this.createError('permission', 'change', path);
    node.mode = mode ?? node.mode;
    node.modifiedAt = modifiedAt ?? node.modifiedAt;
  }

  async readStream(path: string, { offset: startOffset = 0 }: ReadOptions = {}): Promise<ReadStream> {
    await this.beginOperation('read', path);
    const file = this.getFile('read', path);
    const { signal, release } = this.trackStream();
    let offset = startOffset;
    return {
      read: async () => {
        const byteCount = Math.max(0, Math.min(CHUNK_SIZE, file.content.size - offset));
        await this.beginChunk({ operation: 'read', path, offset, byteCount, signal });
        const chunk = file.content.read(offset, CHUNK_SIZE);
        offset += chunk.length;
        return chunk.length > 0 ? chunk : null;
      },
      close: release,
    };
  }

  async writeStream(path: string, options: WriteOptions = {}): Promise<WriteStream> {
    await this.beginOperation('write', path);
    const file = this.openForWriting(path, options);
    const { signal, release } = this.trackStream();
    let offset = options.offset ?? 0;
    let writeError: unknown;
    return {
      write: async (chunk) => {
        try {
          await this.beginChunk({ operation: 'write', path, offset, byteCount: chunk.length, signal });
          const addedByteCount = offset + chunk.length - file.content.size;
          if (addedByteCount > this.tree.getFreeBytes()) throw this.createError('noSpace', 'write', path);
        } catch (error) {
          writeError = error;
          throw error;
        }
        file.content.write(offset, chunk);
        file.modifiedAt = Date.now();
        offset += chunk.length;
        if (chunk.length > 0) options.onProgress?.(offset);
      },
      close: async () => {
        await release();
        if (writeError) throw writeError;
        await this.beginOperation('write', path);
      },
      abort: release,
    };
  }

  async getFreeBytes(path: string): Promise<number | null> {
    await this.beginOperation('inspect', path);
    return this.tree.capacityBytes === Infinity ? null : this.tree.getFreeBytes();
  }

  async getNameRules(): Promise<NameRules> {
    return this.nameRules;
  }

  protected async beginOperation(operation: FileOperation, path: string): Promise<void> {
    await this.tree.onOperation?.(operation, path);
  }

  protected async beginChunk({ operation, path }: ChunkRequest): Promise<void> {
    await this.beginOperation(operation, path);
  }

  protected createError(reason: FileErrorReason, operation: FileOperation, path: string): FileError {
    return new FileError(reason, operation, path, '');
  }

  protected describeNode(path: string, node: TreeNode): FileEntry {
    const { kind, modifiedAt, mode, owner } = node;
    const entry: FileEntry = {
      name: getBaseName(path),
      path,
      kind,
      size: node.kind === 'file' ? node.content.size : 0,
      modifiedAt,
      mode,
      uid: owner.id,
      gid: owner.id,
      owner: owner.name,
      group: owner.name,
    };
    if (node.kind !== 'symlink') return entry;
    const targetKind = this.tree.locate(path, true)?.node?.kind;
    return {
      ...entry,
      size: node.target.length,
      linkTarget: node.target,
      targetKind: targetKind === 'symlink' ? undefined : targetKind,
    };
  }

  private getNode(operation: FileOperation, path: string, isFollowing: boolean): TreeNode {
    const node = this.tree.locate(path, isFollowing)?.node;
    if (!node) throw this.createError('notFound', operation, path);
    return node;
  }

  private getFile(operation: 'read' | 'write', path: string): FileNode {
    const node = this.getNode(operation, path, true);
    if (node.kind !== 'file') throw this.createError('failure', operation, path);
    this.checkPermission(node, operation === 'read' ? READ_BIT : WRITE_BIT, operation, path);
    return node;
  }

  private openForWriting(path: string, { offset = 0, isExclusive, mode = 0o666 }: WriteOptions): FileNode {
    if (offset > 0 && !this.canSeek) throw this.createError('unsupported', 'write', path);
    if (isExclusive) this.checkNewName('write', path);
    const location = this.tree.locate(path, true);
    if (offset === 0 && location && !location.node) {
      this.checkNewName('write', location.path);
      this.modifyParent('write', location.path);
      return this.tree.addFile(location.path, '', { mode: mode & ~UMASK });
    }
    const file = this.getFile('write', path);
    if (offset === 0) file.content = new SparseBytes();
    return file;
  }

  /** Returns the parent directory of `path` after checking that it is writable, and updates its time. */
  private modifyParent(operation: FileOperation, path: string): DirectoryNode {
    const parent = this.tree.locate(path, false)?.parent;
    if (!parent) throw this.createError('notFound', operation, path);
    this.checkPermission(parent, WRITE_BIT, operation, path);
    parent.modifiedAt = Date.now();
    return parent;
  }

  private checkNewName(operation: FileOperation, path: string): void {
    if (this.tree.hasEntry(path)) throw this.createError('exists', operation, path);
    if ([...this.nameRules.reservedCharacters].some((character) => getBaseName(path).includes(character))) {
      throw this.createError('invalidName', operation, path);
    }
  }

  private checkPermission(node: TreeNode, bit: number, operation: FileOperation, path: string): void {
    const grantedBits = node.owner.id === this.tree.user.id ? node.mode >> 6 : node.mode;
    if ((grantedBits & bit) === 0) throw this.createError('permission', operation, path);
  }

  private trackStream(): { signal: AbortSignal; release: () => Promise<void> } {
    const controller = new AbortController();
    this.openStreamCount += 1;
    return {
      signal: controller.signal,
      release: async () => {
        if (!controller.signal.aborted) this.openStreamCount -= 1;
        controller.abort();
      },
    };
  }
}
