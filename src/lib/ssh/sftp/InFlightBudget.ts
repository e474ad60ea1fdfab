const KIB = 1024;
const MIB = 1024 * KIB;

const MIN_LIMIT = 16 * KIB;
const INITIAL_LIMIT = 128 * KIB;
/** Covers 1 Gbit/s at a round trip of 130 ms. */
const MAX_LIMIT = 16 * MIB;
const MIN_REQUEST_SIZE = 8 * KIB;
const MIN_REQUESTS_IN_FLIGHT = 8;

/** The queueing delay to aim for is the base latency, within these bounds. */
const MIN_TARGET_DELAY_MS = 50;
const MAX_TARGET_DELAY_MS = 100;
/**
 * Bounds the queue where a round trip holds less than this. OpenSSH's sftp-server copies its whole reply
 * queue each time that it grows, so a long queue stalls it.
 */
const MAX_QUEUED_BYTES = 4 * MIB;
/** While requests queue for less than this share of the target delay, the link has room to spare. */
const EMPTY_QUEUE_FRACTION = 0.25;
/** The growth per round trip on a link with room to spare. */
const RAMP_UP_FACTOR = 4;
const BASE_LATENCY_SMOOTHING = 0.25;

export interface Reservation {
  byteCount: number;
  startTime: number;
  /** `answeredBytes` when the request was sent. */
  priorAnsweredBytes: number;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/**
 * Limits the file bytes in flight in one direction of a connection to the measured delivery rate times
 * the round trip plus a target delay, as BBR does for TCP. That fills a fast link with a long round
 * trip, and keeps the terminal and browsing responsive on a slow one.
 */
export class InFlightBudget {
  limit = INITIAL_LIMIT;
  private readonly getTime: () => number;
  private readonly waiters: { byteCount: number; resolve: (reservation: Reservation) => void }[] = [];
  private bytesInFlight = 0;
  private answeredBytes = 0;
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

  /** Times a small request, such as an open, whose latency is closer to the round trip than that of data. */
  async measureRoundTrip<T>(sendRequest: () => Promise<T>): Promise<T> {
    const startTime = this.getTime();
    const isIdle = this.bytesInFlight === 0;
    const result = await sendRequest();
    this.updateBaseLatency(this.getLatencyMs(startTime), isIdle);
    return result;
  }

  private getLatencyMs(startTime: number): number {
    return Math.max(this.getTime() - startTime, 1);
  }

  private admitWaiters(): void {
    while (this.bytesInFlight < this.limit) {
      const waiter = this.waiters.shift();
      if (!waiter) return;
      const { byteCount, resolve } = waiter;
      this.bytesInFlight += byteCount;
      resolve({ byteCount, startTime: this.getTime(), priorAnsweredBytes: this.answeredBytes });
    }
  }

  /** The base latency is the round trip without a queue of our own, so only an idle link may raise it. */
  private updateBaseLatency(latencyMs: number, isLinkIdle: boolean): number {
    this.baseLatencyMs ??= latencyMs;
    if (isLinkIdle || latencyMs < this.baseLatencyMs) {
      this.baseLatencyMs += (latencyMs - this.baseLatencyMs) * BASE_LATENCY_SMOOTHING;
    }
    return this.baseLatencyMs;
  }

  private adjustLimit(reservation: Reservation): void {
    this.answeredBytes += reservation.byteCount;
    const latencyMs = this.getLatencyMs(reservation.startTime);
    const deliveredBytes = this.answeredBytes - reservation.priorAnsweredBytes;
    const bytesPerMs = deliveredBytes / latencyMs;
    const baseMs = this.updateBaseLatency(latencyMs, false);
    const targetDelayMs = clamp(baseMs, MIN_TARGET_DELAY_MS, MAX_TARGET_DELAY_MS);
    const delayMs = latencyMs - baseMs;

    const roundTripBytes = bytesPerMs * baseMs;
    let limit = bytesPerMs * (baseMs + targetDelayMs);
    if (delayMs < targetDelayMs * EMPTY_QUEUE_FRACTION) {
      limit = Math.max(limit, roundTripBytes * RAMP_UP_FACTOR);
    }
    limit = Math.min(limit, roundTripBytes + Math.max(roundTripBytes, MAX_QUEUED_BYTES));
    if (delayMs <= targetDelayMs) {
      // A low rate without a long queue only shows that there was little to send.
      this.limit = clamp(limit, this.limit, MAX_LIMIT);
      return;
    }
    // The last request admitted overshoots the limit, hence the subtraction. Each reply counts in
    // proportion to its size, so the limit falls over about one round trip.
    const weight = Math.min(reservation.byteCount / this.limit, 1);
    this.limit = clamp(
      this.limit + (limit - reservation.byteCount - this.limit) * weight,
      MIN_LIMIT,
      MAX_LIMIT,
    );
    // A delay that persists at the minimum comes from a slower route or from other traffic.
    const isStarved = this.limit === MIN_LIMIT && deliveredBytes < 2 * MIN_LIMIT;
    if (isStarved) this.baseLatencyMs = latencyMs - targetDelayMs / 2;
  }
}
