import { getBackupName, getRecoveryPath, restoreBackup } from '../files/backups';
import { createFileContent } from '../files/content';
import { findEntry, followLink, isEntryError, removeIfPresent } from '../files/entryLookup';
import { FileError, isFileError } from '../files/FileError';
import type { FileEntry } from '../files/FileSystem';
import { writeFileSafely } from '../files/writeFileSafely';
import type { DestinationDirectory } from './DestinationDirectory';
import { differsFromSource } from './differsFromSource';
import { getReplacedPath, getVersion, isSameVersion, type PendingItem } from './Journal';
import type { PlanItem } from './planTransfer';
import { isEarlierCopy, resolveConflict } from './resolveConflict';
import type { RunContext } from './RunContext';
import { SourceChangedError, verifySource } from './verifySource';

/** After an error of its own, a file keeps only a partial file of at least this size. */
const MIN_KEPT_PARTIAL_BYTES = 1024 * 1024;
const MAX_RESTART_COUNT = 2;
const MAX_RENAME_COUNT = 20;

/** The file that is about to be replaced is not the version for which the conflict was resolved. */
class DestinationChangedError extends Error {}

/** Copies one file of a plan: its conflict, its safe write, and a restart if the source changes. */
export class FileCopy {
  private readonly mappedName: string;
  private source: FileEntry;
  /** This file's share of the transfer's `doneBytes`. */
  private countedBytes: number;
  private hasRestarted = false;
  private hasDestinationChanged = false;

  constructor(
    private readonly context: RunContext,
    private readonly item: PlanItem,
    private readonly pending: PendingItem,
    private readonly directory: DestinationDirectory,
  ) {
    this.mappedName = directory.getMappedName(item.node.name);
    this.source = item.node.entry;
    this.countedBytes = pending.partial?.offset ?? 0;
  }

  /** Resolves with the name of the copy, or with null if the file is skipped. */
  async run(): Promise<string | null> {
    try {
      return await this.copyOrSkip();
    } catch (error) {
      if (isEntryError(error) && (this.pending.partial?.offset ?? 0) < MIN_KEPT_PARTIAL_BYTES) {
        await this.removePartial().catch(() => undefined);
      }
      throw error;
    }
  }

  private async copyOrSkip(): Promise<string | null> {
    const { directory, mappedName } = this;
    const name = this.pending.decision?.name ?? mappedName;
    const findCurrentEntry = (): Promise<FileEntry | null> =>
      findEntry(this.context.destination, directory.getPath(name));
    const isListingOutdated = await this.restoreEarlierBackup(name);
    const existing = await (isListingOutdated ? findCurrentEntry() : directory.findEntry(name));
    try {
      return await this.copyTo(name, existing);
    } catch (error) {
      if (!(error instanceof DestinationChangedError)) throw error;
      this.hasDestinationChanged = true;
      return this.copyTo(name, await findCurrentEntry());
    }
  }

  /** Resolves with false if no earlier run can have left the file under its backup name. */
  private async restoreEarlierBackup(name: string): Promise<boolean> {
    const { context, directory } = this;
    if (context.transfer.direction === 'download') return false;
    const replacedPath = getReplacedPath(this.pending);
    // After a kill, the journal may not know of the replacement.
    const mayHaveBackup =
      replacedPath !== null || (context.journal.isStale && (await directory.findEntry(getBackupName(name))));
    if (!mayHaveBackup) return false;
    const path = replacedPath ?? directory.getPath(name);
    await restoreBackup(context.destination, path, { isOwnBackup: replacedPath !== null });
    return true;
  }

  private async copyTo(name: string, existing: FileEntry | null): Promise<string | null> {
    const { context, pending, source } = this;
    if (!existing) return this.writeNewFile(name);

    const target = await followLink(context.destination, existing);
    const overwritten = pending.decision?.overwritten;
    if (!overwritten || !isSameVersion(overwritten, target) || target.kind !== 'file') {
      if (await isEarlierCopy(context, source, target, pending)) {
        const recoveryPath = getRecoveryPath(pending.partial?.path ?? target.path, target.path);
        await removeIfPresent(context.destination, recoveryPath);
        return this.finishUnwritten(name);
      }
      // A numbered name was chosen so that nothing is overwritten.
      const resolution =
        overwritten === null
          ? 'rename'
          : await resolveConflict(context, source, { ...target, name, path: existing.path });
      if (resolution === 'skip') return this.finishUnwritten(null);
      if (resolution === 'rename') return this.writeNewFile(await this.claimNewName());
      pending.decision = { name, overwritten: { ...getVersion(target), path: target.path } };
    }
    await this.writeFile(name, existing);
    return name;
  }

  private async claimNewName(): Promise<string> {
    const name = await this.directory.claimNumberedName(this.mappedName, false);
    this.pending.decision = { name, overwritten: null };
    return name;
  }

  /**
   * A name can turn out to be taken only at the final rename: by a file that appeared meanwhile, or by
   * one that the destination takes for the same name. Nobody agreed to overwrite it, so both are kept.
   */
  private async writeNewFile(firstName: string): Promise<string> {
    let name = firstName;
    for (let renameCount = 0; ; renameCount += 1) {
      try {
        await this.writeFile(name, null);
        return name;
      } catch (error) {
        if (!isFileError(error, 'exists') || renameCount === MAX_RENAME_COUNT) throw error;
        name = await this.claimNewName();
      }
    }
  }

  private async writeFile(name: string, existing: FileEntry | null): Promise<void> {
    if (await this.isPartialOutdated()) await this.restart();
    for (let restartCount = 0; ; restartCount += 1) {
      try {
        return this.countFinalSize(await this.writeOnce(name, existing));
      } catch (error) {
        if (!(error instanceof SourceChangedError)) throw error;
        this.source = error.entry;
        await this.restart();
        if (restartCount === MAX_RESTART_COUNT) {
          throw new FileError(
            'failure',
            'read',
            this.source.path,
            'The file kept changing while it was read',
          );
        }
      }
    }
  }

  private async isPartialOutdated(): Promise<boolean> {
    const { context, source } = this;
    const { partial } = this.pending;
    if (!partial) return false;
    return !isSameVersion(partial.source, source) || differsFromSource(context, source.path, partial);
  }

  private writeOnce(name: string, existing: FileEntry | null): Promise<number> {
    const { context, pending, source } = this;
    const version = getVersion(source);
    return writeFileSafely(context.destination, {
      path: this.directory.getPath(name),
      existing,
      content: createFileContent(context.source, source.path, source.size),
      partialName: context.journal.createPartialName(),
      partial: pending.partial,
      // A provider that does not know the date reports 0.
      modifiedAt: source.modifiedAt > 0 ? source.modifiedAt : undefined,
      signal: context.signal,
      limitOpenFiles: context.limitOpenFiles,
      onPartial: (partial) => {
        pending.partial = { ...partial, source: version };
        context.report.measureBytes(Math.max(0, partial.offset - this.countedBytes));
        this.setCountedBytes(partial.offset);
      },
      verifyPartial: (partial) => verifySource(context, source, partial),
      verifyTarget: (target) => this.verifyTarget(target),
    });
  }

  /** A newer `target` is a new conflict, but only once: a live log would never stop being one. */
  private verifyTarget(target: FileEntry): void {
    const overwritten = this.pending.decision?.overwritten;
    const isKnown = target.kind === 'file' && overwritten && isSameVersion(overwritten, target);
    if (!isKnown && !this.hasDestinationChanged) throw new DestinationChangedError();
  }

  private async restart(): Promise<void> {
    const hasLostProgress = (this.pending.partial?.offset ?? 0) > 0;
    await this.removePartial();
    if (!hasLostProgress || this.hasRestarted) return;
    this.hasRestarted = true;
    const message = 'The source changed, so it was copied from the start';
    this.context.report.addNote({ type: 'restarted', path: this.item.path, message });
  }

  private async finishUnwritten(name: string | null): Promise<string | null> {
    await this.removePartial();
    this.countFinalSize(this.source.size);
    return name;
  }

  private async removePartial(): Promise<void> {
    const { partial } = this.pending;
    if (!partial) return;
    // If the removal fails, the file stays on record for the clean-up, but is never continued.
    this.pending.partial = { ...partial, offset: 0 };
    this.setCountedBytes(0);
    await removeIfPresent(this.context.destination, partial.path);
    this.pending.partial = undefined;
  }

  private setCountedBytes(byteCount: number): void {
    this.context.report.adjustTotals({ doneBytes: byteCount - this.countedBytes });
    this.countedBytes = byteCount;
  }

  private countFinalSize(byteCount: number): void {
    this.setCountedBytes(byteCount);
    this.context.report.adjustTotals({ totalBytes: byteCount - this.item.node.entry.size, doneFileCount: 1 });
  }
}
