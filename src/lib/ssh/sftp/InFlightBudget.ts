const KIB = 1024;
const MIB = 1024 * KIB;

const MIN_LIMIT = 32 * KIB;
/** Below this limit, our own requests cause too little of the delay to explain it. */
const STARVED_LIMIT = 48 * KIB;
const INITIAL_LIMIT = 128 * KIB;
/** Covers 1 Gbit/s at a round trip of 130 ms. */
const MAX_LIMIT = 16 * MIB;
const MIN_REQUEST_SIZE = 16 * KIB;
const MIN_REQUESTS_IN_FLIGHT = 8;

/** The queueing delay to aim for is the base latency, within these bounds. */
const MIN_TARGET_DELAY_MS = 50;
const MAX_TARGET_DELAY_MS = 100;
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
    const reservation = this.createReservation(0);
    const isIdle = this.bytesInFlight === 0;
    const result = await sendRequest();
    this.updateBaseLatency(this.getLatencyMs(reservation), isIdle);
    return result;
  }

  private createReservation(byteCount: number): Reservation {
    return {
      byteCount,
      startTime: this.getTime(),
      priorAnsweredBytes: this.answeredBytes,
    };
  }

  private getLatencyMs({ startTime }: Reservation): number {
    return Math.max(this.getTime() - startTime, 1);
  }

  private admitWaiters(): void {
    while (this.bytesInFlight < this.limit) {
      const waiter = this.waiters.shift();
      if (!waiter) return;
      waiter.resolve(this.createReservation(waiter.byteCount));
      this.bytesInFlight += waiter.byteCount;
    }
  }

  /** The base may also rise, so that a slower route or someone else's traffic does not starve the transfer. */
  private updateBaseLatency(latencyMs: number, canRise: boolean): number {
    this.baseLatencyMs ??= latencyMs;
    if (canRise || latencyMs < this.baseLatencyMs) {
      this.baseLatencyMs += (latencyMs - this.baseLatencyMs) * BASE_LATENCY_SMOOTHING;
    }
    return this.baseLatencyMs;
  }

  private adjustLimit(reservation: Reservation): void {
    this.answeredBytes += reservation.byteCount;
    const latencyMs = this.getLatencyMs(reservation);
    const bytesPerMs = (this.answeredBytes - reservation.priorAnsweredBytes) / latencyMs;
    const baseMs = this.updateBaseLatency(latencyMs, this.limit < STARVED_LIMIT);
    const targetDelayMs = clamp(baseMs, MIN_TARGET_DELAY_MS, MAX_TARGET_DELAY_MS);
    const delayMs = latencyMs - baseMs;

    let limit = bytesPerMs * (baseMs + targetDelayMs);
    if (delayMs < targetDelayMs * EMPTY_QUEUE_FRACTION) {
      limit = Math.max(limit, bytesPerMs * baseMs * RAMP_UP_FACTOR);
    }
    if (limit < this.limit) {
      // A low rate without a queue only shows that there was little to send.
      if (delayMs < targetDelayMs) return;
      // Each reply has a say in proportion to its size, so the limit falls over about one round trip.
      limit = this.limit + (limit - this.limit) * Math.min(reservation.byteCount / this.limit, 1);
    }
    this.limit = clamp(limit, MIN_LIMIT, MAX_LIMIT);
  }
}
