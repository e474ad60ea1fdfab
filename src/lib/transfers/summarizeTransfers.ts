import { isFinished, type Transfer } from './Transfer';

export interface TransferSummary {
  /** Running, queued and paused. */
  unfinishedCount: number;
  runningCount: number;
  queuedCount: number;
  speedBps: number;
  /** Of the unfinished transfers, and of those that completed since the oldest of them was queued. */
  doneBytes: number;
  totalBytes: number;
}

export interface TransferGroups {
  /** Running and paused, oldest first. */
  activeIds: string[];
  /** In the order in which they will start. */
  queuedIds: string[];
  /** Newest first. */
  finishedIds: string[];
}

export const EMPTY_SUMMARY: TransferSummary = {
  unfinishedCount: 0,
  runningCount: 0,
  queuedCount: 0,
  speedBps: 0,
  doneBytes: 0,
  totalBytes: 0,
};

/** Returns `summary` with `transfers` added. */
export function addToSummary(summary: TransferSummary, transfers: readonly Transfer[]): TransferSummary {
  const result = { ...summary };
  for (const transfer of transfers) {
    result.unfinishedCount += isFinished(transfer) ? 0 : 1;
    result.runningCount += transfer.status === 'running' ? 1 : 0;
    result.queuedCount += transfer.status === 'queued' ? 1 : 0;
    result.speedBps += transfer.speedBps;
    result.doneBytes += transfer.doneBytes;
    result.totalBytes += transfer.totalBytes;
  }
  return result;
}

/** Summarises everything but the running transfers, which the caller adds at each progress update. */
export function summarizeIdleTransfers(transfers: readonly Transfer[]): TransferSummary {
  const startedAt = transfers.reduce(
    (earliest, transfer) => (isFinished(transfer) ? earliest : Math.min(earliest, transfer.createdAt)),
    Infinity,
  );
  const countedTransfers = transfers.filter(({ status, finishedAt }) =>
    status === 'completed' ? (finishedAt ?? 0) >= startedAt : status === 'queued' || status === 'paused',
  );
  return addToSummary(EMPTY_SUMMARY, countedTransfers);
}

/** Returns an integer from 0 to 100, or null while the total is unknown. */
export function getOverallPercent({ doneBytes, totalBytes }: TransferSummary): number | null {
  return totalBytes === 0 ? null : Math.floor((doneBytes / totalBytes) * 100);
}

/** `transfers` must be in queue order. */
export function groupTransfers(transfers: readonly Transfer[]): TransferGroups {
  const getIds = (group: Transfer[]): string[] => group.map(({ id }) => id);
  const active = transfers.filter(({ status }) => status === 'running' || status === 'paused');
  const finished = transfers.filter(isFinished).reverse();
  return {
    activeIds: getIds(active.sort((first, second) => first.createdAt - second.createdAt)),
    queuedIds: getIds(transfers.filter(({ status }) => status === 'queued')),
    finishedIds: getIds(finished.sort((first, second) => (second.finishedAt ?? 0) - (first.finishedAt ?? 0))),
  };
}
