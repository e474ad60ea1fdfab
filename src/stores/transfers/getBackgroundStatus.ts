import { formatBytes, formatCount } from '@/lib/text/format';
import { getOverallPercent, type TransferSummary } from '@/lib/transfers/summarizeTransfers';
import type { BackgroundStatus } from '@/services/Services';

/** The notification can show on a locked screen, so it names no file and no server. */
export function getBackgroundStatus(summary: TransferSummary, hasQuestion: boolean): BackgroundStatus {
  const { runningCount, queuedCount, doneBytes, totalBytes, speedBps } = summary;
  return {
    title: `${formatCount(runningCount + queuedCount, 'transfer')} in progress`,
    description: hasQuestion
      ? 'A file already exists. Open Twinport to choose what to do.'
      : `${formatBytes(doneBytes)} of ${formatBytes(totalBytes)} · ${formatBytes(speedBps)}/s`,
    percent: getOverallPercent(summary),
  };
}
