import { runPool } from '../concurrency/runPool';
import { isEntryError } from '../files/entryLookup';
import type { FileError } from '../files/FileError';
import type { FileEntry, FileSystem } from '../files/FileSystem';
import { isPartialName } from '../files/partialNames';
import { joinPath } from '../files/paths';
import { walkTree, type TreeNode } from '../files/walkTree';
import { getSourceDirectory, getSourceNames, type Transfer } from './Transfer';

const MAX_CONCURRENT_STATS = 256;

export interface PlanItem {
  /** Relative to the source directory. */
  path: string;
  node: TreeNode;
}

export interface Plan {
  /** Sorted by `path`, so a directory precedes its content, and every run has the same order. */
  items: PlanItem[];
  /** The nodes in each directory, in the order of `items`. The key of the selected entries is null. */
  children: Map<TreeNode | null, TreeNode[]>;
  /** The selected names that could not be inspected. */
  failures: { path: string; error: FileError }[];
}

/** Returns the number of bytes that `item` adds to a transfer. */
export function getItemSize({ node }: PlanItem): number {
  return node.entry.kind === 'file' ? node.entry.size : 0;
}

/** The partial file of another transfer is not copied along with its directory. */
function isUserData({ name, entry, parent }: TreeNode): boolean {
  return parent === null || entry.kind !== 'file' || !isPartialName(name);
}

/** Walks the source of `transfer`. */
export async function planTransfer(
  source: FileSystem,
  transfer: Transfer,
  signal: AbortSignal,
): Promise<Plan> {
  const roots: FileEntry[] = [];
  const failures: Plan['failures'] = [];
  await runPool(getSourceNames(transfer), { capacity: MAX_CONCURRENT_STATS, signal }, async (name) => {
    try {
      roots.push({ ...(await source.stat(joinPath(getSourceDirectory(transfer), name))), name });
    } catch (error) {
      if (!isEntryError(error)) throw error;
      failures.push({ path: name, error });
    }
  });

  const paths = new Map<TreeNode | null, string>();
  const nodes = await walkTree(source, roots, { signal, isFollowingLinks: true });
  const items = nodes.filter(isUserData).map((node) => {
    const path = node.parent ? `${paths.get(node.parent)}/${node.name}` : node.name;
    if (node.entry.kind === 'dir') paths.set(node, path);
    return { path, node };
  });
  items.sort((first, second) => (first.path < second.path ? -1 : 1));

  const children: Plan['children'] = new Map();
  for (const { node } of items) {
    const siblings = children.get(node.parent);
    if (siblings) siblings.push(node);
    else children.set(node.parent, [node]);
  }
  return { items, children, failures };
}
