const KIB = 1024;
const MIB = 1024 * KIB;

const MIN_LIMIT = 32 * KIB;
const INITIAL_LIMIT = 128 * KIB;
/** Covers 1 Gbit/s at a round trip of 130 ms. */
const MAX_LIMIT = 16 * MIB;
const MIN_REQUEST_SIZE = 16 * KIB;
const MIN_REQUESTS_IN_FLIGHT = 8;

/** The queueing delay to aim for is the base latency, within these bounds. */
const MIN_TARGET_DELAY_MS = 50;
const MAX_TARGET_DELAY_MS = 100;
/** While no queue has formed, each answered byte adds this many, which triples the limit per round trip. */
const RAMP_UP_GAIN = 2;
const BASE_LATENCY_SMOOTHING = 0.25;

export interface Reservation {
  byteCount: number;
  startTime: number;
  /** True if so little was in flight that the request's latency includes no queue of our own. */
  isUnloaded: boolean;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/**
 * Limits the file bytes in flight in one direction of a connection. Like delay-based TCP congestion
 * control, it grows the limit until requests queue for a target delay. That fills a fast link with a
 * long round trip, and keeps the terminal and browsing responsive on a slow one.
 */
export class InFlightBudget {
  limit = INITIAL_LIMIT;
  private readonly getTime: () => number;
  private readonly waiters: { byteCount: number; resolve: (reservation: Reservation) => void }[] = [];
  private bytesInFlight = 0;
  private baseLatencyMs: number | null = null;

  constructor(getTime: () => number = Date.now) {
    this.getTime = getTime;
  }

  /** Returns the size for the next read or write: small on a slow link, so that each one finishes soon. */
  getRequestSize(maxSize: number): number {
    const size = Math.floor(this.limit / MIN_REQUESTS_IN_FLIGHT / MIN_REQUEST_SIZE) * MIN_REQUEST_SIZE;
    return clamp(size, MIN_REQUEST_SIZE, maxSize);
  }

  /** Resolves, in call order, when `byteCount` more bytes may be in flight. */
  reserve(byteCount: number): Promise<Reservation> {
    return new Promise((resolve) => {
      this.waiters.push({ byteCount, resolve });
      this.admitWaiters();
    });
  }

  /** Returns a reservation. Its latency adjusts the limit only if the server answered the request. */
  release(reservation: Reservation, isAnswered: boolean): void {
    if (isAnswered) this.adjustLimit(reservation);
    this.bytesInFlight -= reservation.byteCount;
    this.admitWaiters();
  }

  private admitWaiters(): void {
    while (this.bytesInFlight < this.limit) {
      const waiter = this.waiters.shift();
      if (!waiter) return;
      waiter.resolve({
        byteCount: waiter.byteCount,
        startTime: this.getTime(),
        isUnloaded: this.bytesInFlight < MIN_LIMIT,
      });
      this.bytesInFlight += waiter.byteCount;
    }
  }

  private adjustLimit({ byteCount, startTime, isUnloaded }: Reservation): void {
    const latencyMs = Math.max(this.getTime() - startTime, 1);
    this.baseLatencyMs ??= latencyMs;
    // The base may also rise, so that a slower route or someone else's traffic does not starve the transfer.
    if (isUnloaded || latencyMs < this.baseLatencyMs) {
      this.baseLatencyMs += (latencyMs - this.baseLatencyMs) * BASE_LATENCY_SMOOTHING;
    }
    const targetDelayMs = clamp(this.baseLatencyMs, MIN_TARGET_DELAY_MS, MAX_TARGET_DELAY_MS);
    const delayMs = latencyMs - this.baseLatencyMs;
    const gain = delayMs < targetDelayMs / 2 ? RAMP_UP_GAIN : (targetDelayMs - delayMs) / latencyMs;
    // A limit that is not in use says nothing about the link, so it does not grow.
    if (gain > 0 && this.waiters.length === 0) return;
    this.limit = clamp(this.limit + gain * byteCount, MIN_LIMIT, MAX_LIMIT);
  }
}
