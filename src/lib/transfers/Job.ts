import type { ConnError } from '../errors';
import { joinPath } from '../files/paths';
import { Journal } from './Journal';
import type { Cleanup } from './PartialCleaner';
import { NO_NOTES, type RunReport } from './RunReport';
import type { TransferConnection } from './servers';
import type { StoredTransfer } from './storedQueue';
import {
  getDestinationDirectory,
  getSourceNames,
  isFinished,
  type ConflictResolution,
  type Transfer,
  type TransferStatus,
} from './Transfer';

export interface Run {
  connection: TransferConnection;
  controller: AbortController;
  /** Null once a retry has made the outcome of this run irrelevant. */
  report: RunReport | null;
  /** Resolves when the run has released its files. That can be a moment after a pause or a cancel. */
  done: Promise<void>;
}

/** A transfer with the state that only the queue needs. */
export class Job {
  run: Run | null = null;
  /** The answer that the user applied to all conflicts of the batch. */
  conflictResolution: ConflictResolution | null = null;
  /** The removal of what the runs before a cancel or a retry left behind. */
  lastCleanup: Cleanup | null = null;
  private stored: StoredTransfer | null = null;

  constructor(
    public transfer: Transfer,
    public journal: Journal = new Journal(),
    /** True if a run, of this or an earlier process, may have written to the destination. */
    public hasRun: boolean = false,
  ) {}

  /** Copies the progress of the run into `transfer`. */
  readProgress(): void {
    const progress = this.run?.report?.getProgress();
    if (!progress) return;
    const speedBps = this.transfer.status === 'running' ? progress.speedBps : 0;
    this.transfer = { ...this.transfer, ...progress, speedBps };
  }

  /** Any status but `running` stops the run. */
  setStatus(status: TransferStatus, error?: ConnError): void {
    this.transfer = {
      ...this.transfer,
      status,
      speedBps: 0,
      error: error ? { code: error.code, message: error.message, detail: error.detail } : null,
    };
    this.transfer.finishedAt = isFinished(this.transfer) ? Date.now() : null;
    this.readProgress();
    if (status !== 'running') this.run?.controller.abort();
  }

  /** Forgets the progress and the answers of earlier runs. */
  resetProgress(): void {
    const { transfer } = this;
    const destPath = transfer.groupedNames
      ? transfer.destPath
      : joinPath(getDestinationDirectory(transfer), getSourceNames(transfer)[0] ?? '');
    this.transfer = { ...transfer, ...NO_NOTES, destPath, doneBytes: 0, doneFileCount: 0 };
    this.conflictResolution = null;
    if (this.run) this.run.report = null;
  }

  /** Returns the same object for as long as nothing changes. */
  getStored(): StoredTransfer {
    const { transfer } = this;
    if (this.stored?.transfer !== transfer || this.run) {
      const isOver = transfer.status === 'completed' || transfer.status === 'cancelled';
      this.stored = { transfer, checkpoint: isOver ? null : this.journal.createCheckpoint() };
    }
    return this.stored;
  }
}
