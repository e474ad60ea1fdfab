/** A first-in, first-out queue of bytes that keeps the chunks that it is given. */
export class ChunkQueue {
  private chunks: Uint8Array[] = [];
  private byteCount = 0;

  get length(): number {
    return this.byteCount;
  }

  push(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.byteCount += chunk.length;
  }

  /** Removes up to `maxByteCount` bytes from the front, and returns them. */
  take(maxByteCount: number): Uint8Array {
    const bytes = new Uint8Array(Math.min(maxByteCount, this.byteCount));
    let offset = 0;
    for (const chunk of this.removeChunks(bytes.length)) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  /** Discards all but the last `maxByteCount` bytes. Returns the number of bytes discarded. */
  keepLast(maxByteCount: number): number {
    const discardedByteCount = Math.max(0, this.byteCount - maxByteCount);
    this.removeChunks(discardedByteCount);
    return discardedByteCount;
  }

  private removeChunks(byteCount: number): Uint8Array[] {
    let remainingByteCount = byteCount;
    let wholeChunkCount = 0;
    for (const chunk of this.chunks) {
      if (chunk.length > remainingByteCount) break;
      remainingByteCount -= chunk.length;
      wholeChunkCount++;
    }
    const removedChunks = this.chunks.splice(0, wholeChunkCount);
    const [splitChunk] = this.chunks;
    if (splitChunk && remainingByteCount > 0) {
      removedChunks.push(splitChunk.subarray(0, remainingByteCount));
      this.chunks[0] = splitChunk.subarray(remainingByteCount);
    }
    this.byteCount -= byteCount;
    return removedChunks;
  }
}
