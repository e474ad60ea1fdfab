import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useApp';

function KeepAwake(): null {
  // On Android, the release rejects if the activity is gone, as it can be after a background transfer.
  useKeepAwake('transfers', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen awake while a transfer runs. */
export function TransferKeepAwake(): ReactElement | null {
  const isAnyRunning = useAppStore('transfers', (state) => state.summary.runningCount > 0);
  return isAnyRunning ? <KeepAwake /> : null;
}
