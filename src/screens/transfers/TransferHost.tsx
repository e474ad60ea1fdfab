import type { ReactElement } from 'react';

import { ConflictSheet } from './ConflictSheet';
import { useTransferAnnouncements } from './useTransferAnnouncements';

/** The parts of the transfer interface that apply on every screen. It is mounted once, at the root. */
export function TransferHost(): ReactElement {
  useTransferAnnouncements();
  return <ConflictSheet />;
}
