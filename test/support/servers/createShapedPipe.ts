export interface LinkShape {
  /** Half of it is added in each direction. */
  roundTripMs?: number;
  /** The limit in each direction. The queue in front of it is unbounded, as on a link with deep buffers. */
  bitsPerSecond?: number;
}

export interface ShapedPipe {
  /** Calls `deliver` with the parts of `chunk`, in order, each at the time when it would leave the link. */
  send(chunk: Buffer, deliver: (part: Buffer) => void): void;
  close(): void;
}

/** A chunk is split so that no part occupies the link for longer than this. */
const MAX_PART_DURATION_MS = 2;

/** Models one direction of a network link. */
export function createShapedPipe({ roundTripMs = 0, bitsPerSecond = Infinity }: LinkShape): ShapedPipe {
  const bytesPerMs = bitsPerSecond / 8000;
  const maxPartSize = Math.ceil(bytesPerMs * MAX_PART_DURATION_MS);
  const queue: { dueTime: number; deliver: () => void }[] = [];
  let idleTime = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function deliverDueParts(): void {
    clearTimeout(timer);
    while (queue[0] && queue[0].dueTime <= performance.now()) queue.shift()?.deliver();
    timer = queue[0] && setTimeout(deliverDueParts, queue[0].dueTime - performance.now());
  }

  return {
    send(chunk, deliver) {
      if (isClosed) return;
      let offset = 0;
      do {
        const part = chunk.subarray(offset, offset + maxPartSize);
        idleTime = Math.max(idleTime, performance.now()) + part.length / bytesPerMs;
        queue.push({ dueTime: idleTime + roundTripMs / 2, deliver: () => deliver(part) });
        offset += part.length;
      } while (offset < chunk.length);
      deliverDueParts();
    },
    close() {
      isClosed = true;
      queue.length = 0;
      clearTimeout(timer);
    },
  };
}
