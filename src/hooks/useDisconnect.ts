import { formatCount } from '@/lib/text/format';

import { useStores } from './useApp';

/** Returns a function that disconnects a session, and asks first if transfers are running on it. */
export function useDisconnect(): (sessionId: string) => Promise<void> {
  const { sessions, transfers, dialogs } = useStores();

  return async (sessionId) => {
    const runningCount = transfers
      .getState()
      .runningTransfers.filter(({ sessionProfileId }) => sessionProfileId === sessionId).length;
    const isConfirmed =
      runningCount === 0 ||
      (await dialogs.getState().confirm({
        title: 'Disconnect?',
        message: `This stops ${formatCount(runningCount, 'running transfer')}. You can resume from Transfers.`,
        confirmLabel: 'Disconnect',
        isDestructive: true,
      }));
    if (isConfirmed) sessions.getState().disconnect(sessionId);
  };
}
