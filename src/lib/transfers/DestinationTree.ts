import { runPool } from '../concurrency/runPool';
import { trySetModifiedAt } from '../files/commitPartialFile';
import { findEntry, followLink } from '../files/entryLookup';
import { isFileError } from '../files/FileError';
import type { FileEntry, NameRules } from '../files/FileSystem';
import type { TreeNode } from '../files/walkTree';
import { DestinationDirectory } from './DestinationDirectory';
import type { Plan, PlanItem } from './planTransfer';
import { resolveConflict } from './resolveConflict';
import type { RunContext } from './RunContext';
import { getDestinationDirectory } from './Transfer';

const MAX_CONCURRENT_UPDATES = 256;

/** Creates or merges the destination of each directory of a plan. */
export class DestinationTree {
  /** By source directory. A skipped directory resolves with null. */
  private readonly directories = new Map<TreeNode | null, Promise<DestinationDirectory | null>>();
  private readonly createdDirectories: { path: string; modifiedAt: number }[] = [];

  constructor(
    private readonly context: RunContext,
    private readonly plan: Plan,
    private readonly rules: NameRules,
  ) {}

  /** Opens the directory that the user chose. It may be huge, so one `stat` serves for a single name. */
  async openRoot(): Promise<void> {
    const { transfer } = this.context;
    const path = getDestinationDirectory(transfer);
    const isListed = transfer.groupedNames !== null || !this.rules.isCaseSensitive;
    const root = this.createDirectory(null, path, isListed ? await this.listDirectory(path) : null);
    this.directories.set(null, Promise.resolve(root));
  }

  /** Resolves with null if the parent of `item` is skipped, and rejects with the parent's error. */
  async getParent({ node }: PlanItem): Promise<DestinationDirectory | null> {
    return (await this.directories.get(node.parent)) ?? null;
  }

  /** Must be called before `getParent` of any child of `item`. Resolves with null if `item` is skipped. */
  openDirectory(item: PlanItem): Promise<DestinationDirectory | null> {
    const directory = this.getParent(item).then((parent) => parent && this.openInParent(item, parent));
    this.directories.set(item.node, directory);
    return directory;
  }

  /** Dates the directories that this run created. Each write into a directory changes its date again. */
  async restoreModifiedTimes(): Promise<void> {
    const { destination, signal } = this.context;
    const directories = this.createdDirectories.filter(({ modifiedAt }) => modifiedAt > 0);
    await runPool(directories, { capacity: MAX_CONCURRENT_UPDATES, signal }, ({ path, modifiedAt }) =>
      trySetModifiedAt(destination, path, modifiedAt),
    );
  }

  private async openInParent(
    item: PlanItem,
    parent: DestinationDirectory,
  ): Promise<DestinationDirectory | null> {
    const { destination, journal } = this.context;
    const { node } = item;
    const decidedName = journal.directoryNames.get(item.path);
    if (decidedName === null) return null;
    const mappedName = parent.getMappedName(node.name);
    const name = decidedName ?? mappedName;
    const path = parent.getPath(name);
    const existing = (await parent.findEntry(name)) ?? (await this.makeDirectory(path));
    if (!existing) {
      this.createdDirectories.push({ path, modifiedAt: node.entry.modifiedAt });
      return this.createDirectory(node, path, []);
    }
    if (existing.kind === 'dir' || existing.targetKind === 'dir') {
      return this.createDirectory(node, path, await this.listDirectory(path));
    }

    const target = { ...(await followLink(destination, existing)), name, path };
    const isSkipped = (await resolveConflict(this.context, node.entry, target)) === 'skip';
    journal.directoryNames.set(
      item.path,
      isSkipped ? null : await parent.claimNumberedName(mappedName, true),
    );
    return this.openInParent(item, parent);
  }

  /** Resolves with null on success, or with the entry that took the name since the parent was listed. */
  private async makeDirectory(path: string): Promise<FileEntry | null> {
    try {
      await this.context.destination.mkdir(path);
      return null;
    } catch (error) {
      const existing = isFileError(error, 'exists') && (await findEntry(this.context.destination, path));
      if (!existing) throw error;
      return existing;
    }
  }

  /** Resolves with null for a directory that takes files but cannot be listed. */
  private async listDirectory(path: string): Promise<FileEntry[] | null> {
    const { destination, signal, limitOpenFiles } = this.context;
    try {
      return await limitOpenFiles(() => destination.listDir(path, { signal }));
    } catch (error) {
      if (isFileError(error, 'permission')) return null;
      throw error;
    }
  }

  private createDirectory(
    node: TreeNode | null,
    path: string,
    listing: FileEntry[] | null,
  ): DestinationDirectory {
    const sources = this.plan.children.get(node) ?? [];
    return new DestinationDirectory(this.context.destination, path, this.rules, listing, sources);
  }
}
