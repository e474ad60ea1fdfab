const WINDOW_MS = 3000;
const BUCKET_MS = 100;
/** Keeps the first chunk of a transfer from reading as an absurd speed. */
const MIN_DURATION_MS = 250;

/** The average speed over the last 3 s, or since `startedAt` if that is less. */
export class SpeedMeter {
  private buckets: { startedAt: number; byteCount: number }[] = [];

  constructor(private readonly startedAt: number) {}

  addBytes(byteCount: number, now: number): void {
    const lastBucket = this.buckets.at(-1);
    if (lastBucket && now - lastBucket.startedAt < BUCKET_MS) lastBucket.byteCount += byteCount;
    else this.buckets = [...this.getRecentBuckets(now), { startedAt: now, byteCount }];
  }

  getBytesPerSecond(now: number): number {
    const byteCount = this.getRecentBuckets(now).reduce((sum, bucket) => sum + bucket.byteCount, 0);
    const durationMs = Math.min(WINDOW_MS, Math.max(MIN_DURATION_MS, now - this.startedAt));
    return Math.round((byteCount * 1000) / durationMs);
  }

  private getRecentBuckets(now: number): SpeedMeter['buckets'] {
    return this.buckets.filter(({ startedAt }) => now - startedAt < WINDOW_MS);
  }
}
