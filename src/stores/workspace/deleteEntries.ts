import { runPool } from '@/lib/concurrency/runPool';
import { CancelledError } from '@/lib/errors';
import { removeIfPresent } from '@/lib/files/entryLookup';
import type { FileEntry, FileSystem } from '@/lib/files/FileSystem';
import { removeTree } from '@/lib/files/removeTree';
import { walkTree } from '@/lib/files/walkTree';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatCount } from '@/lib/text/format';

import type { CoreStores } from '../createCoreStores';
import type { Deletion, PaneStore } from './paneStore';

const PROGRESS_INTERVAL_MS = 150;
const MAX_CONCURRENT_REMOVALS = 64;
/** The removal of a directory has many requests in flight of its own. */
const DIRECTORY_WEIGHT = 16;

export interface DeletionContext extends Pick<CoreStores, 'dialogs' | 'toasts'> {
  pane: PaneStore;
  fileSystem: FileSystem;
  /** The name of the server, or null for this device. */
  serverName: string | null;
}

interface Contents {
  /** The number of entries inside the directories. */
  itemCount: number;
  /** False if a directory could not be listed. */
  isComplete: boolean;
}

/** Returns “name” for one entry, and "3 items" for several. */
export function formatEntries(entries: FileEntry[]): string {
  const [entry] = entries;
  if (entry && entries.length === 1) return `“${escapeControlCharacters(entry.name)}”`;
  return formatCount(entries.length, 'item');
}

function describeSubject(entries: FileEntry[]): string {
  const hasDirectory = entries.some(({ kind }) => kind === 'dir');
  if (entries.length > 1) return hasDirectory ? 'These items, and everything in the folders,' : 'These items';
  if (hasDirectory) return 'The folder and everything in it';
  return entries[0]?.kind === 'symlink' ? 'The link, but not its target,' : 'The file';
}

function confirmDeletion({ dialogs, serverName }: DeletionContext, entries: FileEntry[]): Promise<boolean> {
  return dialogs.getState().confirm({
    title: `Delete ${formatEntries(entries)}?`,
    message: `${describeSubject(entries)} will be deleted from ${serverName ?? 'this device'}. This cannot be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

function confirmContents(
  { dialogs, serverName }: DeletionContext,
  directories: FileEntry[],
  { itemCount, isComplete }: Contents,
): Promise<boolean> {
  const subject =
    directories.length === 1
      ? `${formatEntries(directories)} contains`
      : `${directories.length} folders contain`;
  return dialogs.getState().confirm({
    title: `${subject} ${isComplete ? '' : 'at least '}${formatCount(itemCount, 'item')}`,
    message: `Everything inside will be permanently deleted from ${serverName}.`,
    confirmLabel: 'Delete everything',
    isDestructive: true,
  });
}

class DeletionRun {
  private readonly context: DeletionContext;
  private readonly controller = new AbortController();
  readonly removedPaths = new Set<string>();
  removedCount = 0;

  constructor(context: DeletionContext) {
    this.context = context;
  }

  async countContents(directories: FileEntry[]): Promise<Contents> {
    const nodes = await walkTree(this.context.fileSystem, directories, {
      signal: this.controller.signal,
      onProgress: this.createProgressReporter(null),
    });
    return { itemCount: nodes.length - directories.length, isComplete: nodes.every(({ error }) => !error) };
  }

  async removeEntries(entries: FileEntry[], { itemCount, isComplete }: Contents): Promise<void> {
    const { fileSystem } = this.context;
    const { signal } = this.controller;
    const reportProgress = this.createProgressReporter(entries.length + itemCount);
    const countRemoval = (): void => reportProgress((this.removedCount += 1));
    // Directories that were found empty are not removed recursively: what has appeared since is unconfirmed.
    const isRecursive = itemCount > 0 || !isComplete;
    const getWeight = ({ kind }: FileEntry): number => (kind === 'dir' ? DIRECTORY_WEIGHT : 1);

    await runPool(
      entries,
      { capacity: MAX_CONCURRENT_REMOVALS, getWeight, signal },
      async ({ path, kind }) => {
        if (kind === 'dir' && isRecursive)
          await removeTree(fileSystem, path, { signal, onProgress: countRemoval });
        else await removeIfPresent(fileSystem, path, kind).then(countRemoval);
        this.removedPaths.add(path);
      },
    );
  }

  /** Shows a new phase in the pane. Returns a function that updates its count a few times a second. */
  private createProgressReporter(totalCount: Deletion['totalCount']): (doneCount: number) => void {
    let nextReportTime = 0;
    const reportProgress = (doneCount: number): void => {
      if (Date.now() < nextReportTime) return;
      nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
      this.context.pane.setState({
        deletion: { totalCount, doneCount, cancel: () => this.controller.abort() },
      });
    };
    reportProgress(0);
    return reportProgress;
  }
}

/**
 * Deletes `entries` after a confirmation, and after a second one with the item count if remote
 * directories have contents. It reports the outcome to the user and never rejects.
 */
export async function deleteEntries(context: DeletionContext, entries: FileEntry[]): Promise<void> {
  const { pane, dialogs, toasts, serverName } = context;
  if (pane.getState().deletion)
    return toasts.getState().showToast('Another deletion is still running', 'info');
  if (!(await confirmDeletion(context, entries))) return;

  const run = new DeletionRun(context);
  const directories = entries.filter(({ kind }) => kind === 'dir');
  try {
    const contents = await run.countContents(directories);
    if (serverName !== null && (contents.itemCount > 0 || !contents.isComplete)) {
      pane.setState({ deletion: null });
      if (!(await confirmContents(context, directories, contents))) return;
    }
    pane.getState().setSelection(null);
    await run.removeEntries(entries, contents);
    toasts.getState().showToast(`Deleted ${formatEntries(entries)}`);
  } catch (error) {
    const removedText = formatCount(run.removedCount, 'item');
    if (error instanceof CancelledError) {
      toasts.getState().showToast(`Cancelled · ${removedText} deleted`, 'info');
    } else if (run.removedCount > 0) {
      void dialogs.getState().showError(`Stopped after deleting ${removedText}`, error);
    } else {
      void dialogs.getState().showError(`Could not delete ${formatEntries(entries)}`, error);
    }
  }
  pane.setState({ deletion: null });
  for (const { path } of directories) pane.getState().forgetListings(path);
  pane.getState().discardEntries(run.removedPaths);
  await pane.getState().refresh();
}
