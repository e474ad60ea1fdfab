/** A ring buffer of the most recent output. */
export class OutputHistory {
  private readonly buffer: Uint8Array;
  private totalByteCount = 0;

  constructor(capacity: number) {
    this.buffer = new Uint8Array(capacity);
  }

  /** `bytes` must not be longer than the capacity. */
  append(bytes: Uint8Array): void {
    const offset = this.totalByteCount % this.buffer.length;
    const spaceBeforeEnd = this.buffer.length - offset;
    this.buffer.set(bytes.subarray(0, spaceBeforeEnd), offset);
    if (bytes.length > spaceBeforeEnd) this.buffer.set(bytes.subarray(spaceBeforeEnd));
    this.totalByteCount += bytes.length;
  }

  /** Returns a copy of the retained bytes, oldest first. */
  read(): Uint8Array {
    const { buffer, totalByteCount } = this;
    if (totalByteCount <= buffer.length) return buffer.slice(0, totalByteCount);
    const offset = totalByteCount % buffer.length;
    const bytes = new Uint8Array(buffer.length);
    bytes.set(buffer.subarray(offset));
    bytes.set(buffer.subarray(0, offset), buffer.length - offset);
    return bytes;
  }
}
