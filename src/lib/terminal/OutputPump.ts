import { ChunkQueue } from './ChunkQueue';
import { OutputHistory } from './OutputHistory';

const KIB = 1024;
/** xterm parses a message without yielding, so its size bounds the delay of a key press. */
export const MAX_MESSAGE_BYTES = 32 * KIB;
export const MAX_UNACKNOWLEDGED_MESSAGES = 3;
export const PAUSE_THRESHOLD_BYTES = 128 * KIB;
const RESUME_THRESHOLD_BYTES = 64 * KIB;
/** More than the SSH channel window and the socket buffers can hold. */
export const MAX_SKIPPED_BYTES = 16 * KIB * KIB;
const KEPT_TAIL_BYTES = 16 * KIB;
const HISTORY_BYTES = 256 * KIB;

/** Starts with CAN, which aborts an escape sequence that the gap cut short. */
const SKIP_NOTICE = new TextEncoder().encode('\x18\x1b[0;2m\r\n[output skipped after Ctrl-C]\x1b[0m\r\n');

export interface OutputPumpListener {
  /** Each call must be answered with one `acknowledge`. */
  sendToPage(bytes: Uint8Array): void;
  setSourcePaused(isPaused: boolean): void;
}

/**
 * Flow control between the shell and the page. Output goes out at once while the page keeps up, is
 * batched while it does not, and pauses the shell when the backlog passes `PAUSE_THRESHOLD_BYTES`.
 */
export class OutputPump {
  private readonly backlog = new ChunkQueue();
  private readonly history = new OutputHistory(HISTORY_BYTES);
  private unacknowledgedCount = 0;
  private skippableByteCount = 0;
  private hasGap = false;
  private isPaused = false;

  constructor(private readonly listener: OutputPumpListener) {}

  get isSourcePaused(): boolean {
    return this.isPaused;
  }

  push(bytes: Uint8Array): void {
    this.backlog.push(bytes);
    this.pumpBacklog();
  }

  acknowledge(): void {
    this.unacknowledgedCount = Math.max(0, this.unacknowledgedCount - 1);
    if (this.backlog.length === 0 && this.unacknowledgedCount === 0) this.skippableByteCount = 0;
    this.pumpBacklog();
  }

  /**
   * During a flood, megabytes are already on their way when Ctrl-C reaches the server. Until the page has
   * caught up, only the newest output is kept, much as a TTY flushes its own queue on an interrupt.
   */
  skipBacklog(): void {
    if (!this.isPaused) return;
    this.skippableByteCount = MAX_SKIPPED_BYTES;
    this.pumpBacklog();
  }

  /** Drops what the previous shell left, so that it cannot follow the reset for the next one. */
  discardBacklog(): void {
    this.backlog.keepLast(0);
    this.pumpBacklog();
  }

  /** Hands the recent output to `restore`, then continues with a page that has just loaded. */
  restartPage(restore: (history: Uint8Array) => void): void {
    const history = this.history.read();
    if (history.length > 0) restore(history);
    this.unacknowledgedCount = 0;
    this.pumpBacklog();
  }

  private pumpBacklog(): void {
    if (this.skippableByteCount > 0 && this.backlog.length > KEPT_TAIL_BYTES) {
      this.skippableByteCount -= this.backlog.keepLast(KEPT_TAIL_BYTES);
      this.hasGap = true;
    }
    while (this.backlog.length > 0 && this.unacknowledgedCount < MAX_UNACKNOWLEDGED_MESSAGES) {
      const bytes = this.hasGap ? SKIP_NOTICE : this.backlog.take(MAX_MESSAGE_BYTES);
      this.hasGap = false;
      this.history.append(bytes);
      this.unacknowledgedCount++;
      this.listener.sendToPage(bytes);
    }
    const isPaused = this.backlog.length > (this.isPaused ? RESUME_THRESHOLD_BYTES : PAUSE_THRESHOLD_BYTES);
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    this.listener.setSourcePaused(isPaused);
  }
}
