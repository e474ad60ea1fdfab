import type { FileError } from '../files/FileError';
import { SpeedMeter } from './SpeedMeter';
import { MAX_NOTE_COUNT, type Transfer, type TransferNote } from './Transfer';

export type Totals = Pick<Transfer, 'totalBytes' | 'doneBytes' | 'totalFileCount' | 'doneFileCount'>;
export type Progress = Totals & Pick<Transfer, 'destPath' | 'speedBps' | 'notes' | 'noteCounts'>;

export const NO_NOTES: Pick<Transfer, 'notes' | 'noteCounts'> = {
  notes: [],
  noteCounts: { failed: 0, skipped: 0, renamed: 0, restarted: 0 },
};

/** Collects the progress and the notes of one run. Every update takes constant time. */
export class RunReport {
  firstFailure: FileError | null = null;
  private progress: Progress;
  private speedMeter = new SpeedMeter(Date.now());

  /** The run continues from `transfer`, and tries its failed items again. */
  constructor(
    transfer: Transfer,
    private readonly onChange: () => void,
  ) {
    const { totalBytes, doneBytes, totalFileCount, doneFileCount, destPath, notes, noteCounts } = transfer;
    this.progress = {
      ...{ totalBytes, doneBytes, totalFileCount, doneFileCount, destPath },
      speedBps: 0,
      notes: notes.filter(({ type }) => type !== 'failed'),
      noteCounts: { ...noteCounts, failed: 0 },
    };
  }

  getProgress(): Progress {
    const { doneBytes, totalBytes } = this.progress;
    const speedBps = this.speedMeter.getBytesPerSecond(Date.now());
    return { ...this.progress, totalBytes: Math.max(doneBytes, totalBytes), speedBps };
  }

  /** Ends the pre-walk, whose duration does not count towards the speed. */
  setTotals(totals: Totals): void {
    this.speedMeter = new SpeedMeter(Date.now());
    this.updateProgress(totals);
  }

  setDestPath(destPath: string): void {
    this.updateProgress({ destPath });
  }

  /** Adds differences, which may be negative, to the totals. */
  adjustTotals({ doneBytes = 0, totalBytes = 0, doneFileCount = 0 }: Partial<Totals>): void {
    this.progress.doneBytes += doneBytes;
    this.progress.totalBytes += totalBytes;
    this.progress.doneFileCount += doneFileCount;
    this.onChange();
  }

  /** Counts bytes that really moved, unlike those of a skipped or resumed file. */
  measureBytes(byteCount: number): void {
    this.speedMeter.addBytes(byteCount, Date.now());
  }

  addFailure(path: string, error: FileError): void {
    this.firstFailure ??= error;
    this.addNote({ type: 'failed', path, message: error.message });
  }

  addNote(note: TransferNote): void {
    const { notes, noteCounts } = this.progress;
    const index = note.type === 'failed' ? noteCounts.failed : notes.length;
    this.updateProgress({
      notes:
        index < MAX_NOTE_COUNT
          ? [...notes.slice(0, index), note, ...notes.slice(index, MAX_NOTE_COUNT - 1)]
          : notes,
      noteCounts: { ...noteCounts, [note.type]: noteCounts[note.type] + 1 },
    });
  }

  clearNotes(): void {
    this.updateProgress(NO_NOTES);
  }

  private updateProgress(changes: Partial<Progress>): void {
    Object.assign(this.progress, changes);
    this.onChange();
  }
}
