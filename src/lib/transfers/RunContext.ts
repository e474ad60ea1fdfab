import type { LimitFunction } from 'p-limit';

import type { FileSystem } from '../files/FileSystem';
import type { Journal } from './Journal';
import type { RunReport } from './RunReport';
import type { Conflict, ConflictResolution, Transfer, TransferSettings } from './Transfer';

/** What one run of a transfer works with. A run lasts from `running` to the next status. */
export interface RunContext {
  transfer: Transfer;
  source: FileSystem;
  destination: FileSystem;
  journal: Journal;
  /** True if an earlier run may have written to the destination. */
  isResumed: boolean;
  report: RunReport;
  signal: AbortSignal;
  /** Bounds the open files of all transfers together. */
  limitOpenFiles: LimitFunction;
  /** The number of transfers that share the buffer memory. At least 1. */
  getRunningCount(): number;
  /** The answer that applies to all of this transfer, or else the setting. */
  getConflictPolicy(): TransferSettings['conflictPolicy'];
  /** Rejects with a CancelledError if `signal` aborts before the user answers. */
  askUser(conflict: Conflict, signal: AbortSignal): Promise<ConflictResolution>;
}
