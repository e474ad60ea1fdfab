import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStores } from '@/hooks/useApp';
import { formatCount } from '@/lib/text/format';
import { formatTransferName } from '@/lib/transfers/describeTransfer';
import type { Transfer, TransferStatus } from '@/lib/transfers/Transfer';
import type { TransferState } from '@/stores/transferStore';

/** Returns the transfers that changed to `status` between the two states. */
function findChangedTransfers(
  state: TransferState,
  previousState: TransferState,
  status: TransferStatus,
): Transfer[] {
  return [...state.transfers.values()].filter(
    (transfer) =>
      transfer.status === status && (previousState.transfers.get(transfer.id)?.status ?? status) !== status,
  );
}

function describeTransfers(transfers: Transfer[]): string {
  const [firstTransfer] = transfers;
  return firstTransfer && transfers.length === 1
    ? `Transfer of ${formatTransferName(firstTransfer)}`
    : formatCount(transfers.length, 'transfer');
}

/** Reports a failed transfer in a toast, and the end of the queue to screen readers, on whichever screen is open. */
export function useTransferAnnouncements(): void {
  const { transfers, toasts } = useStores();

  useEffect(() => {
    let completedTransfers: Transfer[] = [];
    return transfers.subscribe((state, previousState) => {
      if (state.transfers === previousState.transfers) return;
      const failedTransfers = findChangedTransfers(state, previousState, 'failed');
      if (failedTransfers.length > 0)
        toasts.getState().showToast(`${describeTransfers(failedTransfers)} failed`, 'error');

      completedTransfers.push(...findChangedTransfers(state, previousState, 'completed'));
      if (completedTransfers.length === 0 || state.summary.runningCount > 0) return;
      AccessibilityInfo.announceForAccessibility(`${describeTransfers(completedTransfers)} completed`);
      completedTransfers = [];
    });
  }, [transfers, toasts]);
}
