import { runPool } from '../concurrency/runPool';
import { ConnError } from '../errors';
import { isEntryError } from '../files/entryLookup';
import { isFileError } from '../files/FileError';
import type { FileEntry } from '../files/FileSystem';
import { IncompleteFileError } from '../files/overwriteInPlace';
import { getBaseName } from '../files/paths';
import { formatCount } from '../text/format';
import { DestinationTree } from './DestinationTree';
import { FileCopy } from './FileCopy';
import { getItemSize, planTransfer, type Plan, type PlanItem } from './planTransfer';
import type { RunContext } from './RunContext';
import { getDestinationDirectory } from './Transfer';

const KIB = 1024;
const MIB = 1024 * KIB;

/**
 * The buffer memory that the running transfers share. A file weighs what it can hold in buffers, so
 * up to 256 small files or 16 photos hide each other's round trips. A huge file fills the link alone.
 */
const BUFFER_BYTES = 32 * MIB;
const MIN_FILE_WEIGHT = 128 * KIB;
const MAX_FILE_WEIGHT = 2 * MIB;
const HUGE_FILE_BYTES = 32 * MIB;
const HUGE_FILE_WEIGHT = BUFFER_BYTES / 4;
const MAX_CONCURRENT_SECOND_ATTEMPTS = 4;

function getItemWeight(item: PlanItem): number {
  const size = getItemSize(item);
  return size >= HUGE_FILE_BYTES
    ? HUGE_FILE_WEIGHT
    : Math.min(MAX_FILE_WEIGHT, Math.max(MIN_FILE_WEIGHT, size));
}

function isFile({ node }: PlanItem): boolean {
  return node.entry.kind === 'file';
}

function getSkipReason({ kind, targetKind }: FileEntry): string {
  if (kind === 'special') return 'A pipe, socket or device cannot be copied';
  return targetKind === 'dir' ? 'This link to a folder could loop' : 'The link is broken';
}

/** SFTP has dates in whole seconds. */
function hasSameSizeAndDate(first: FileEntry, second: FileEntry): boolean {
  return first.size === second.size && Math.abs(first.modifiedAt - second.modifiedAt) < 1000;
}

/** Copies the items of a plan in path order, many at once. */
class PlanCopy {
  /** The items that an earlier run settled, if the source has changed since. */
  private doubtfulItems = new Set<PlanItem>();
  /** A failure of a directory is reported once, not again for each item below it. */
  private readonly reportedErrors = new Set<unknown>();

  constructor(
    private readonly context: RunContext,
    private readonly plan: Plan,
    private readonly tree: DestinationTree,
  ) {}

  async run(): Promise<void> {
    const { report, signal } = this.context;
    this.checkSettledItems();
    this.countTotals();
    for (const { path, error } of this.plan.failures) report.addFailure(path, error);
    await this.tree.openRoot();
    const refusedItems = await this.copyAllItems();
    await runPool(refusedItems, { capacity: MAX_CONCURRENT_SECOND_ATTEMPTS, signal }, (item) =>
      this.copyItem(item).catch((error: unknown) => this.handleError(item, error)),
    );
    await this.tree.restoreModifiedTimes();
  }

  /** Returns the items that met a failure without a reason, which is how a server refuses too many open files. */
  private async copyAllItems(): Promise<PlanItem[]> {
    const { signal, getRunningCount } = this.context;
    const { items } = this.plan;
    const refusedItems = new Set<PlanItem>();
    const getWeight = (item: PlanItem): number => getItemWeight(item) * getRunningCount();
    await runPool(items, { capacity: BUFFER_BYTES, getWeight, signal }, (item) =>
      this.copyItem(item).catch((error: unknown) => {
        if (isFileError(error, 'failure') && items.length > 1) refusedItems.add(item);
        else this.handleError(item, error);
      }),
    );
    return items.filter((item) => refusedItems.has(item));
  }

  private checkSettledItems(): void {
    const { journal, report, transfer } = this.context;
    const settledItems = this.plan.items.filter((item) => journal.isSettled(item));
    if (journal.matchesChecksum(settledItems)) return;
    journal.forgetSettledItems();
    this.doubtfulItems = new Set(settledItems);
    report.clearNotes();
    const message = 'The source changed, so every file was checked again';
    report.addNote({ type: 'restarted', path: getBaseName(transfer.sourcePath), message });
  }

  private countTotals(): void {
    const { journal, report } = this.context;
    const totals = { totalBytes: 0, doneBytes: 0, totalFileCount: 0, doneFileCount: 0 };
    for (const item of this.plan.items.filter(isFile)) {
      const isSettled = journal.isSettled(item);
      totals.totalBytes += getItemSize(item);
      totals.totalFileCount += 1;
      totals.doneBytes += isSettled ? getItemSize(item) : journal.getPartialOffset(item);
      totals.doneFileCount += isSettled ? 1 : 0;
    }
    report.setTotals(totals);
  }

  /** Registers `item` with the journal and the tree before its first `await`, as both rely on path order. */
  private async copyItem(item: PlanItem): Promise<void> {
    const { journal, report } = this.context;
    const { entry, error } = item.node;
    const isSettled = journal.isSettled(item);
    if (!isSettled) journal.beginItem(item);

    if (entry.kind === 'file') return this.copyFile(item, isSettled);
    if (entry.kind === 'dir' && !error) return this.copyDirectory(item, isSettled);
    if (isSettled) return;
    const isInSkippedDirectory = (await this.tree.getParent(item)) === null;
    if (!isInSkippedDirectory) {
      if (error) throw error;
      report.addNote({ type: 'skipped', path: item.path, message: getSkipReason(entry) });
    }
    journal.settleItem(item);
  }

  private async copyDirectory(item: PlanItem, isSettled: boolean): Promise<void> {
    const directory = await this.tree.openDirectory(item);
    if (isSettled) return;
    if (await this.tree.getParent(item)) this.reportOutcome(item, directory?.path ?? null);
    this.context.journal.settleItem(item);
  }

  private async copyFile(item: PlanItem, isSettled: boolean): Promise<void> {
    const { journal, report } = this.context;
    const size = getItemSize(item);
    const parent = await this.tree.getParent(item);
    if (isSettled || this.doubtfulItems.has(item) || !parent) {
      const existing = await parent?.findEntry(parent.getMappedName(item.node.name));
      if (isSettled && (existing || !parent)) return;
      if (isSettled) report.adjustTotals({ doneBytes: -size, doneFileCount: -1 });
      if (!parent || (existing && hasSameSizeAndDate(existing, item.node.entry))) {
        report.adjustTotals({ doneBytes: size, doneFileCount: 1 });
        return journal.settleItem(item);
      }
    }
    const name = await new FileCopy(this.context, item, journal.beginItem(item), parent).run();
    this.reportOutcome(item, name === null ? null : parent.getPath(name));
    journal.settleItem(item);
  }

  /** `destinationPath` is null if `item` was skipped after a conflict. */
  private reportOutcome({ path, node }: PlanItem, destinationPath: string | null): void {
    const { report, transfer } = this.context;
    if (destinationPath === null) {
      report.addNote({ type: 'skipped', path, message: 'An item with this name already exists' });
    } else if (getBaseName(destinationPath) !== node.name) {
      report.addNote({ type: 'renamed', path, message: `Saved as ${getBaseName(destinationPath)}` });
      if (!node.parent && !transfer.groupedNames) report.setDestPath(destinationPath);
    }
  }

  private handleError(item: PlanItem, error: unknown): void {
    if (error instanceof IncompleteFileError) {
      this.context.report.addNote({ type: 'failed', path: item.path, message: error.detail });
    }
    if (!isEntryError(error)) throw error;
    if (this.reportedErrors.has(error)) return;
    this.reportedErrors.add(error);
    this.context.report.addFailure(item.path, error);
  }
}

/**
 * Copies what `context.journal` does not show as done. An error of one item does not stop the others:
 * the promise then rejects at the end, and the report lists the items.
 */
export async function runTransfer(context: RunContext): Promise<void> {
  const { transfer, source, destination, report, signal } = context;
  const [plan, rules] = await Promise.all([
    planTransfer(source, transfer, signal),
    destination.getNameRules(getDestinationDirectory(transfer)),
  ]);
  await new PlanCopy(context, plan, new DestinationTree(context, plan, rules)).run();

  const { firstFailure } = report;
  if (!firstFailure) return;
  if (plan.items.length + plan.failures.length === 1) throw firstFailure;
  const message = `${formatCount(report.getProgress().noteCounts.failed, 'item')} could not be copied`;
  throw new ConnError(firstFailure.code, message, firstFailure.message);
}
