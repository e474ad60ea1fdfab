import type { IconName } from '@/constants/icons';
import { useAppStore, useStores } from '@/hooks/useApp';
import { canPause, canResume, canRetry, isFinished, type Transfer } from '@/lib/transfers/Transfer';

import type { WaitReason } from './useWaitReason';

export interface TransferAction {
  label: 'Connect' | 'Resume' | 'Pause' | 'Retry' | 'Cancel' | 'Clear';
  icon: IconName;
  /** Offered in the details only, which leaves the row's width to the name. */
  isRare?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Returns the commands that fit the status of `transfer`, the main one first. */
export function useTransferActions(transfer: Transfer, waitReason: WaitReason | null): TransferAction[] {
  const { resume, pause, retry, cancel, clear } = useStores().transfers.getState();
  const isOffline = useAppStore('network', (state) => !state.isOnline);
  const { id } = transfer;
  const isDisconnected = waitReason === 'disconnected';
  const actions: (TransferAction | false)[] = [
    isDisconnected && {
      label: 'Connect',
      icon: 'quickConnect',
      isDisabled: isOffline,
      onPress: () => resume(id),
    },
    canResume(transfer) && {
      label: 'Resume',
      icon: 'play',
      isDisabled: isOffline,
      onPress: () => resume(id),
    },
    canPause(transfer) &&
      !isDisconnected && {
        label: 'Pause',
        icon: 'pause',
        isRare: transfer.status === 'queued',
        onPress: () => pause(id),
      },
    canRetry(transfer) && {
      label: 'Retry',
      icon: 'refresh',
      isDisabled: isOffline,
      onPress: () => retry(id),
    },
    isFinished(transfer)
      ? { label: 'Clear', icon: 'delete', isRare: true, onPress: () => clear(id) }
      : { label: 'Cancel', icon: 'close', onPress: () => cancel(id) },
  ];
  return actions.filter((action) => action !== false);
}
