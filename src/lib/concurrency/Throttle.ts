/** Runs `action` at most once in `intervalMs`: promptly after a quiet period, and otherwise at its end. */
export class Throttle {
  private lastRunAt = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunImminent = false;

  constructor(
    private readonly intervalMs: number,
    private readonly action: () => void,
  ) {}

  requestRun(): void {
    if (this.timer !== undefined || this.isRunImminent) return;
    const delayMs = Math.min(this.intervalMs, this.lastRunAt + this.intervalMs - Date.now());
    if (delayMs > 0) this.timer = setTimeout(() => this.runAction(), delayMs);
    else this.requestImmediateRun();
  }

  /** Ignores the interval. The requests of one synchronous block still share one run. */
  requestImmediateRun(): void {
    if (this.isRunImminent) return;
    this.isRunImminent = true;
    void Promise.resolve().then(() => this.runAction());
  }

  private runAction(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.isRunImminent = false;
    this.lastRunAt = Date.now();
    this.action();
  }
}
