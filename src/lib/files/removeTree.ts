import { runPool } from '../concurrency/runPool';
import { removeIfPresent } from './entryLookup';
import { FileError } from './FileError';
import type { FileSystem } from './FileSystem';
import { walkTree, type TreeNode } from './walkTree';

const MAX_CONCURRENT_REMOVALS = 256;

export interface RemoveOptions {
  signal?: AbortSignal;
  /** Called after each removal. `totalCount` includes `path` itself. */
  onProgress?: (removedCount: number, totalCount: number) => void;
}

/**
 * Removes `path` and everything below it. A symlink is removed, never followed. The first error
 * stops the removal, and the promise settles only when no request is in flight.
 */
export async function removeTree(
  fileSystem: FileSystem,
  path: string,
  { signal, onProgress }: RemoveOptions = {},
): Promise<void> {
  const nodes = await walkTree(fileSystem, [await fileSystem.stat(path)], { signal });
  const childCounts = new Map<TreeNode | null, number>();
  for (const { parent } of nodes) childCounts.set(parent, (childCounts.get(parent) ?? 0) + 1);
  const leaves = nodes.filter((node) => !childCounts.has(node));
  let removedCount = 0;

  await runPool(leaves, { capacity: MAX_CONCURRENT_REMOVALS, signal }, async ({ entry, parent, error }) => {
    try {
      await removeIfPresent(fileSystem, entry.path, entry.kind);
    } catch (removalError) {
      // A directory that could not be listed is not empty; the listing error is the cause.
      throw error && removalError instanceof FileError ? error : removalError;
    }
    removedCount += 1;
    onProgress?.(removedCount, nodes.length);
    const siblingCount = (childCounts.get(parent) ?? 0) - 1;
    childCounts.set(parent, siblingCount);
    if (parent && siblingCount === 0) leaves.push(parent);
  });
}
