/** Of the app's 64 MiB of transfer buffers, `runTransfer` has 32 MiB and `overwriteInPlace` has 8 MiB. */
const SHARED_CAPACITY_BYTES = 24 * 1024 * 1024;

/** Divides buffer memory evenly between the streams that could use more than there is. */
export class BufferQuota {
  readonly capacity: number;
  /** The bytes that all streams hold. Each stream adds and subtracts its own. */
  usedBytes = 0;
  private readonly limitedStreams = new Set<object>();

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  /** Returns whether `stream`, which holds `streamBytes`, may start another request. */
  requestRoom(stream: object, streamBytes: number): boolean {
    // A stream that holds nothing always proceeds, so a stalled stream cannot block the others.
    if (streamBytes === 0) return true;
    const streamCount = this.limitedStreams.size + (this.limitedStreams.has(stream) ? 0 : 1);
    const hasRoom = this.usedBytes < this.capacity && streamBytes < this.capacity / streamCount;
    if (!hasRoom) this.limitedStreams.add(stream);
    return hasRoom;
  }

  /** Gives the share of `stream`, which has nothing more to request, to the other streams. */
  releaseShare(stream: object): void {
    this.limitedStreams.delete(stream);
  }
}

/** Covers the read-ahead and the unacknowledged writes of every connection. */
export const sharedBufferQuota = new BufferQuota(SHARED_CAPACITY_BYTES);
