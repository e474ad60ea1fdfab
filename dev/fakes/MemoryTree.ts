import type { FileOperation } from '../../src/lib/files/FileError';
import { getBaseName, getParentPath, splitPath } from '../../src/lib/files/paths';
import { SparseBytes } from './SparseBytes';

const MAX_SYMLINK_DEPTH = 40;

export interface Account {
  name: string;
  /** The uid and the gid. */
  id: number;
}

export const ROOT_ACCOUNT: Account = { name: 'root', id: 0 };

export interface NodeAttributes {
  mode: number;
  owner: Account;
  modifiedAt: number;
}

export type DirectoryNode = NodeAttributes & { kind: 'dir'; children: Map<string, TreeNode> };
export type FileNode = NodeAttributes & { kind: 'file'; content: SparseBytes };
export type TreeNode =
  | DirectoryNode
  | FileNode
  | (NodeAttributes & { kind: 'symlink'; target: string })
  | (NodeAttributes & { kind: 'special' });

/** Text, bytes, or `size` zero bytes that take no memory. */
export type FileContent = string | Uint8Array | { size: number };

export interface NodeLocation {
  /** The path with its symlinks resolved. */
  path: string;
  /** Undefined only for `/`. */
  parent: DirectoryNode | undefined;
  /** Undefined if the parent has no entry of this name. */
  node: TreeNode | undefined;
}

function sumFileSizes(node: TreeNode, visitedNodes: Set<TreeNode>): number {
  if (visitedNodes.has(node)) return 0;
  visitedNodes.add(node);
  if (node.kind === 'file') return node.content.size;
  if (node.kind !== 'dir') return 0;
  return [...node.children.values()].reduce((total, child) => total + sumFileSizes(child, visitedNodes), 0);
}

/**
 * The storage behind a MemoryFileSystem. Its methods are synchronous and ignore permissions: they
 * set up and inspect a scenario. Each `add` method creates missing parents and replaces an existing entry.
 */
export class MemoryTree {
  /** The account that operations run as, and the default owner of new entries. */
  readonly user: Account;
  /** A write that would take the total file size past this limit fails with `noSpace`. */
  capacityBytes = Infinity;
  /** Runs before each operation and each chunk. It may throw to fail it, or return a promise to delay it. */
  onOperation?: (operation: FileOperation, path: string) => unknown;
  private readonly root: DirectoryNode;

  constructor(username: string = 'deploy') {
    this.user = { name: username, id: 1000 };
    this.root = { kind: 'dir', children: new Map(), ...this.createAttributes(0o755) };
  }

  /** Keeps the entries of a directory that exists already. */
  addDirectory(path: string, attributes?: Partial<NodeAttributes>): DirectoryNode {
    const node = this.locate(path, true)?.node;
    if (node?.kind === 'dir') return Object.assign(node, attributes);
    return this.addNode(path, {
      kind: 'dir',
      children: new Map(),
      ...this.createAttributes(0o755, attributes),
    });
  }

  addFile(path: string, content: FileContent = '', attributes?: Partial<NodeAttributes>): FileNode {
    const source = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const bytes = new SparseBytes('size' in source ? source.size : 0);
    if (!('size' in source)) bytes.write(0, source);
    return this.addNode(path, { kind: 'file', content: bytes, ...this.createAttributes(0o644, attributes) });
  }

  addSymlink(path: string, target: string, attributes?: Partial<NodeAttributes>): void {
    this.addNode(path, { kind: 'symlink', target, ...this.createAttributes(0o777, attributes) });
  }

  /** Adds a FIFO, socket or device. */
  addSpecial(path: string, attributes?: Partial<NodeAttributes>): void {
    this.addNode(path, { kind: 'special', ...this.createAttributes(0o644, attributes) });
  }

  addNode<Node extends TreeNode>(path: string, node: Node): Node {
    this.addDirectory(getParentPath(path)).children.set(getBaseName(path), node);
    return node;
  }

  removeNode(path: string): void {
    this.locate(path, false)?.parent?.children.delete(getBaseName(path));
  }

  hasEntry(path: string): boolean {
    return this.locate(path, false)?.node !== undefined;
  }

  /** Returns the sorted entry names of a directory. */
  listNames(path: string): string[] {
    const node = this.locate(path, true)?.node;
    if (node?.kind !== 'dir') throw new Error(`No directory at ${path}`);
    return [...node.children.keys()].sort();
  }

  readBytes(path: string): Uint8Array {
    const node = this.locate(path, true)?.node;
    if (node?.kind !== 'file') throw new Error(`No file at ${path}`);
    return node.content.read(0, node.content.size);
  }

  readText(path: string): string {
    return new TextDecoder().decode(this.readBytes(path));
  }

  getFreeBytes(): number {
    if (this.capacityBytes === Infinity) return Infinity;
    return Math.max(0, this.capacityBytes - sumFileSizes(this.root, new Set()));
  }

  /**
   * Resolves an absolute path. A symlink in the last segment is followed only if `isFollowing`.
   * Returns null if a parent is missing or the symlinks loop.
   */
  locate(path: string, isFollowing: boolean): NodeLocation | null {
    const pendingNames = splitPath(path);
    const resolvedNames: string[] = [];
    const nodes: (TreeNode | undefined)[] = [this.root];
    let symlinkCount = 0;
    for (let name = pendingNames.shift(); name !== undefined; name = pendingNames.shift()) {
      const directory = nodes.at(-1);
      if (directory?.kind !== 'dir') return null;
      const child = directory.children.get(name);
      if (name === '..') {
        if (resolvedNames.pop() !== undefined) nodes.pop();
      } else if (child?.kind === 'symlink' && (isFollowing || pendingNames.length > 0)) {
        symlinkCount += 1;
        if (symlinkCount > MAX_SYMLINK_DEPTH) return null;
        if (child.target.startsWith('/')) {
          resolvedNames.length = 0;
          nodes.length = 1;
        }
        pendingNames.unshift(...splitPath(child.target));
      } else if (name !== '.') {
        resolvedNames.push(name);
        nodes.push(child);
      }
    }
    const parent = nodes.at(-2);
    return {
      path: `/${resolvedNames.join('/')}`,
      parent: parent?.kind === 'dir' ? parent : undefined,
      node: nodes.at(-1),
    };
  }

  private createAttributes(defaultMode: number, attributes?: Partial<NodeAttributes>): NodeAttributes {
    return { mode: defaultMode, owner: this.user, modifiedAt: Date.now(), ...attributes };
  }
}
