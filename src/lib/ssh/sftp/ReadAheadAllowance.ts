import { sharedBufferQuota } from './BufferQuota';
import type { InFlightBudget } from './InFlightBudget';

/** Streams read further ahead than the budget's limit, so that a short stall of a reader leaves the link busy. */
const READ_AHEAD_FACTOR = 1.5;

/** Divides the read-ahead of one connection between its read streams. */
export class ReadAheadAllowance {
  readonly budget: InFlightBudget;
  /** The streams that have more to request than their share covered. */
  private readonly limitedStreams = new Set<object>();

  constructor(budget: InFlightBudget) {
    this.budget = budget;
  }

  /** Returns whether `stream`, which is `streamBytes` ahead of its reader, may schedule another read. */
  requestRoom(stream: object, streamBytes: number): boolean {
    const share = (this.budget.limit * READ_AHEAD_FACTOR) / Math.max(this.limitedStreams.size, 1);
    const hasRoom = streamBytes < share && sharedBufferQuota.requestRoom(stream, streamBytes);
    if (!hasRoom) this.limitedStreams.add(stream);
    return hasRoom;
  }

  /** Gives the share of `stream`, which has nothing more to request, to the other streams. */
  releaseShare(stream: object): void {
    this.limitedStreams.delete(stream);
    sharedBufferQuota.releaseShare(stream);
  }
}
