import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { ConflictSheet } from './ConflictSheet';
import { useTransferAnnouncements } from './useTransferAnnouncements';

function KeepAwake(): null {
  // On Android, the release rejects if the activity is gone, as it can be after a background transfer.
  useKeepAwake('transfers', { suppressDeactivateWarnings: true });
  return null;
}

/** The parts of the transfer interface that apply on every screen. It is mounted once, at the root. */
export function TransferHost(): ReactElement {
  const isAnyRunning = useAppStore('transfers', (state) => state.summary.runningCount > 0);
  useTransferAnnouncements();

  return (
    <>
      {isAnyRunning && <KeepAwake />}
      <ConflictSheet />
    </>
  );
}
