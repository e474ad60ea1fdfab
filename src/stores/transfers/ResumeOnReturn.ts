import { canPause, type Transfer } from '@/lib/transfers/Transfer';
import type { TransferQueue } from '@/lib/transfers/TransferQueue';

import type { SessionStore } from '../sessions/sessionStore';

/** Covers the probe with which the transport finds that its connection died during the suspension. */
const DETECTION_PERIOD_MS = 30_000;

/**
 * iOS suspends the app soon after the user leaves it, and its connections die. When the user returns,
 * the transfers that this interrupted continue by themselves. Each gets one attempt per return.
 */
export class ResumeOnReturn {
  /** The transfers that were running or queued when the user left. */
  private readonly watchedIds = new Set<string>();
  /** Null while the app is in the background. */
  private returnedAt: number | null = null;

  constructor(
    private readonly sessions: SessionStore,
    private readonly queue: TransferQueue,
    private readonly resumeTransfers: (ids: string[]) => void,
  ) {
    // The check waits until every subscriber, the queue's included, has seen the loss.
    sessions.subscribe(() => void Promise.resolve().then(() => this.resumeInterruptedTransfers()));
  }

  setInBackground(isInBackground: boolean): void {
    if (!isInBackground) {
      this.returnedAt ??= Date.now();
      return this.resumeInterruptedTransfers();
    }
    this.returnedAt = null;
    this.watchedIds.clear();
    for (const { id } of this.queue.getTransfers().filter(canPause)) this.watchedIds.add(id);
  }

  private resumeInterruptedTransfers(): void {
    if (this.returnedAt === null || Date.now() - this.returnedAt > DETECTION_PERIOD_MS) return;
    const ids = [...this.watchedIds].filter((id) => this.isInterrupted(this.queue.getTransfer(id)));
    for (const id of ids) this.watchedIds.delete(id);
    if (ids.length > 0) this.resumeTransfers(ids);
  }

  /** A session that the user closed has no error, and stays closed. */
  private isInterrupted(transfer: Transfer | undefined): boolean {
    if (transfer?.error?.code !== 'NETWORK_LOST') return false;
    const session = this.sessions.getState().sessions[transfer.sessionProfileId];
    return session?.state !== 'disconnected' || session.error !== undefined;
  }
}
