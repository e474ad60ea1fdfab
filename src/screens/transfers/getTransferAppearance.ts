import { DIRECTION_STYLES } from '@/components/transfers/directionStyles';
import type { ColorName } from '@/constants/theme';
import { formatShortDateTime } from '@/lib/text/format';
import { formatStatus, formatTimeLeft, joinFacts } from '@/lib/transfers/describeTransfer';
import type { Transfer } from '@/lib/transfers/Transfer';

import type { WaitReason } from './useWaitReason';

const WAIT_TEXTS: Record<WaitReason, string> = {
  answer: 'Waiting for your answer',
  connecting: 'Queued · Connecting…',
  disconnected: 'Waiting for connection',
};

interface TransferAppearance {
  /** Of the direction arrow and the progress. */
  color: ColorName;
  statusText: string;
  statusColor: ColorName;
}

/** With `isNarrow`, the status omits the time left, which TransferProgress then shows. */
export function getTransferAppearance(
  transfer: Transfer,
  waitReason: WaitReason | null,
  isNarrow: boolean,
): TransferAppearance {
  const { status, direction, error, finishedAt } = transfer;
  const color = (
    {
      running: DIRECTION_STYLES[direction].color,
      queued: 'textTertiary',
      paused: 'warning',
      completed: 'success',
      failed: 'danger',
      cancelled: 'textTertiary',
    } as const
  )[status];
  if (waitReason) return { color, statusText: WAIT_TEXTS[waitReason], statusColor: 'warning' };

  const finishTime = finishedAt === null ? null : formatShortDateTime(finishedAt);
  return {
    color,
    statusText: joinFacts(
      formatStatus(transfer),
      !isNarrow && formatTimeLeft(transfer),
      error?.code ?? finishTime,
    ),
    statusColor: status === 'failed' || status === 'paused' ? color : 'textSecondary',
  };
}
