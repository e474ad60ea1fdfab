import type { FileOperation } from '../../src/lib/files/FileError';
import type { FileAttributes, FileEntry } from '../../src/lib/files/FileSystem';
import {
  DOCUMENTS_ROOT_ID,
  type DirectoryGrant,
  type LocalFileSystem,
} from '../../src/lib/files/LocalFileSystem';
import { splitPath } from '../../src/lib/files/paths';
import { MemoryFileSystem } from './MemoryFileSystem';
import type { TreeNode } from './MemoryTree';

/** The device's files. The documents directory is `/documents` in `tree`; a grant's `uri` is its path in `tree`. */
export class MemoryLocalFileSystem extends MemoryFileSystem implements LocalFileSystem {
  /** The directory that the user chooses in the picker, or null to cancel. Picking it renews its grant. */
  pickerResult: DirectoryGrant | null = null;
  readonly sharedPaths: string[] = [];
  private readonly grantedUris = new Set<string>();
  private readonly mountedUris = new Map<string, string>();

  constructor() {
    super();
    this.tree.addDirectory(`/${DOCUMENTS_ROOT_ID}`);
  }

  /** Creates a directory outside the app, with a valid grant. */
  addGrant(displayName: string): DirectoryGrant {
    const uri = `/external/${displayName}`;
    this.tree.addDirectory(uri);
    this.grantedUris.add(uri);
    return { displayName, uri };
  }

  revokeGrant(uri: string): void {
    this.grantedUris.delete(uri);
  }

  hasGrant(uri: string): boolean {
    return this.grantedUris.has(uri);
  }

  async pickDirectory(): Promise<DirectoryGrant | null> {
    if (this.pickerResult) this.grantedUris.add(this.pickerResult.uri);
    return this.pickerResult;
  }

  async mountRoot(rootId: string, uri: string): Promise<string> {
    if (!this.hasGrant(uri)) throw this.createError('accessLost', 'list', `/${rootId}`);
    this.tree.addNode(`/${rootId}`, this.tree.addDirectory(uri));
    this.mountedUris.set(rootId, uri);
    return uri;
  }

  async releaseRoot(rootId: string, uri: string): Promise<void> {
    this.mountedUris.delete(rootId);
    this.revokeGrant(uri);
  }

  /** Forgets every mount, as the end of the app's process does. The grants remain. */
  unmountRoots(): void {
    this.mountedUris.clear();
  }

  async shareFile(path: string): Promise<void> {
    await this.stat(path);
    this.sharedPaths.push(path);
  }

  override async setAttributes(path: string, attributes: FileAttributes): Promise<void> {
    if (attributes.mode !== undefined || attributes.ownership) {
      throw this.createError('unsupported', 'change', path);
    }
    await super.setAttributes(path, attributes);
  }

  protected override async beginOperation(operation: FileOperation, path: string): Promise<void> {
    await super.beginOperation(operation, path);
    const [rootId = ''] = splitPath(path);
    if (rootId !== DOCUMENTS_ROOT_ID && !this.hasGrant(this.mountedUris.get(rootId) ?? '')) {
      throw this.createError('accessLost', operation, path);
    }
  }

  protected override describeNode(path: string, node: TreeNode): FileEntry {
    const { mode, uid, gid, owner, group, ...entry } = super.describeNode(path, node);
    return entry;
  }
}
