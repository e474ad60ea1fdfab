import { runPool } from '../concurrency/runPool';
import { throwIfAborted } from '../errors';
import { followLink, isEntryError } from './entryLookup';
import type { FileError } from './FileError';
import type { FileEntry, FileSystem } from './FileSystem';
import { getParentPath, isEntryName, isWithinPath, joinPath } from './paths';

/** Each listing holds a handle on the server. */
const MAX_CONCURRENT_LISTINGS = 64;
const MAX_CONCURRENT_SECOND_ATTEMPTS = 4;

export interface TreeNode {
  /** The name in the parent directory. */
  name: string;
  /** For a symlink that was followed, its target. */
  entry: FileEntry;
  parent: TreeNode | null;
  /** Set if the directory could not be listed, or the symlink could not be resolved. */
  error?: FileError;
}

export interface WalkOptions {
  signal?: AbortSignal;
  /**
   * Replaces symlinks with their targets. So that no walk can loop, a link to a directory stays a link
   * if its target contains it, or if it was reached through another link below a root.
   */
  isFollowingLinks?: boolean;
  /** Receives the number of entries found below the roots so far. */
  onProgress?: (itemCount: number) => void;
}

interface Visit {
  node: TreeNode;
  isBelowLink: boolean;
}

async function resolveLink(fileSystem: FileSystem, { node, isBelowLink }: Visit): Promise<FileEntry> {
  const link = node.entry;
  if (link.targetKind !== 'dir' || node.parent === null) return followLink(fileSystem, link);
  if (isBelowLink) return link;
  const [target, parentPath] = await Promise.all([
    followLink(fileSystem, link),
    fileSystem.resolvePath(getParentPath(link.path)),
  ]);
  return isWithinPath(parentPath, target.path) ? link : target;
}

/** Returns `roots` and everything below them, each directory before its children. */
export async function walkTree(
  fileSystem: FileSystem,
  roots: readonly FileEntry[],
  { signal, isFollowingLinks = false, onProgress }: WalkOptions = {},
): Promise<TreeNode[]> {
  const nodes: TreeNode[] = [];
  let visits: Visit[] = [];

  function addNode(entry: FileEntry, parent: TreeNode | null, isBelowLink: boolean): void {
    const node = { name: entry.name, entry, parent };
    nodes.push(node);
    if (entry.kind === 'dir' || (isFollowingLinks && entry.kind === 'symlink')) {
      visits.push({ node, isBelowLink });
    }
  }

  async function visitNode(visit: Visit): Promise<void> {
    const { node } = visit;
    if (node.entry.kind === 'symlink') {
      node.entry = await resolveLink(fileSystem, visit);
      visit.isBelowLink ||= node.parent !== null;
    }
    if (node.entry.kind !== 'dir') return;
    const names = new Set<string>();
    for (const entry of await fileSystem.listDir(node.entry.path, { signal })) {
      // The walk feeds writes and deletes, so it does not rely on the listing's own filter. A directory
      // that changes while it is read can list a name twice.
      if (!isEntryName(entry.name) || names.has(entry.name)) continue;
      names.add(entry.name);
      addNode({ ...entry, path: joinPath(node.entry.path, entry.name) }, node, visit.isBelowLink);
    }
    onProgress?.(nodes.length - roots.length);
  }

  function runVisits(capacity: number, refusedVisits?: Visit[]): Promise<void> {
    return runPool(visits, { capacity, signal }, (visit) =>
      visitNode(visit).catch((error: unknown) => {
        if (!isEntryError(error)) throw error;
        if (refusedVisits && error.reason === 'failure') refusedVisits.push(visit);
        else visit.node.error = error;
      }),
    );
  }

  for (const root of roots) addNode(root, null, false);
  // A server that is out of handles answers with a failure without a reason, so that gets a second attempt.
  const refusedVisits: Visit[] = [];
  await runVisits(MAX_CONCURRENT_LISTINGS, refusedVisits);
  visits = refusedVisits;
  await runVisits(MAX_CONCURRENT_SECOND_ATTEMPTS);
  throwIfAborted(signal);
  return nodes;
}
