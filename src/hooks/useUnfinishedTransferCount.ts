import { useAppStore } from './useApp';

/** Returns the number of running, queued and paused transfers. */
export function useUnfinishedTransferCount(): number {
  return useAppStore('transfers', (state) => state.summary.unfinishedCount);
}
