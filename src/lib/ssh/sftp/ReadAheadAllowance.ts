import type { InFlightBudget } from './InFlightBudget';

const MAX_READ_AHEAD_BYTES = 24 * 1024 * 1024;
/** Replies arrive out of order over several channels, so streams read further ahead than the budget's limit. */
const READ_AHEAD_FACTOR = 2;

/** Divides the read-ahead memory of one connection between its read streams. */
export class ReadAheadAllowance {
  readonly budget: InFlightBudget;
  /** The bytes that all streams have scheduled and not yet handed to their readers. */
  totalBytes = 0;
  /** The streams that have more to request than their allowance covered. */
  readonly limitedStreams = new Set<object>();

  constructor(budget: InFlightBudget) {
    this.budget = budget;
  }

  /** Returns whether `stream`, which is `streamBytes` ahead of its reader, may schedule another read. */
  requestRoom(stream: object, streamBytes: number): boolean {
    const share = (this.budget.limit * READ_AHEAD_FACTOR) / Math.max(this.limitedStreams.size, 1);
    // A stream with nothing scheduled always proceeds, so a stalled reader cannot block the others.
    const hasRoom = streamBytes === 0 || (streamBytes < share && this.totalBytes < MAX_READ_AHEAD_BYTES);
    if (!hasRoom) this.limitedStreams.add(stream);
    return hasRoom;
  }
}
