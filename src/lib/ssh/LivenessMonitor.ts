import type { Timeouts } from './timeouts';

const CHECKS_PER_SILENCE_PERIOD = 5;

export interface MonitoredConnection {
  hasPendingRequests(): boolean;
  sendProbe(): void;
  handleSilence(): void;
}

/**
 * Detects a link that went silent without a reset. It counts its own checks instead of reading the
 * clock, so the time that the app spends suspended is not mistaken for silence.
 */
export class LivenessMonitor {
  private readonly connection: MonitoredConnection;
  private readonly timer: ReturnType<typeof setInterval>;
  private isReplyExpected = false;
  /** The time for which a reply has been outstanding with nothing received. */
  private silenceMs = 0;
  private probeAgeMs: number | null = null;

  constructor(connection: MonitoredConnection, timeouts: Timeouts) {
    const intervalMs = timeouts.silenceMs / CHECKS_PER_SILENCE_PERIOD;
    this.connection = connection;
    this.timer = setInterval(() => this.checkSilence(intervalMs, timeouts), intervalMs);
  }

  recordData(): void {
    this.isReplyExpected = false;
    this.silenceMs = 0;
    this.probeAgeMs = null;
  }

  /** Reports that something was sent which the server normally answers, such as a keystroke. */
  expectReply(): void {
    this.isReplyExpected = true;
  }

  startProbe(): void {
    if (this.probeAgeMs !== null) return;
    this.probeAgeMs = 0;
    this.connection.sendProbe();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private checkSilence(elapsedMs: number, timeouts: Timeouts): void {
    if (this.probeAgeMs !== null) {
      this.probeAgeMs += elapsedMs;
      if (this.probeAgeMs >= timeouts.probeMs) this.connection.handleSilence();
    } else if (this.isReplyExpected || this.connection.hasPendingRequests()) {
      this.silenceMs += elapsedMs;
      if (this.silenceMs >= timeouts.silenceMs) this.startProbe();
    }
  }
}
