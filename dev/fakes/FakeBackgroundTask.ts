import type { BackgroundStatus, BackgroundTask } from '../../src/services/Services';

export class FakeBackgroundTask implements BackgroundTask {
  /** What the notification shows, or null while the task is stopped. */
  status: BackgroundStatus | null = null;

  update(status: BackgroundStatus): void {
    this.status = status;
  }

  stop(): void {
    this.status = null;
  }
}
