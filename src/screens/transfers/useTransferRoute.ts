import { useAppStore } from '@/hooks/useApp';
import { getLocalRoots } from '@/lib/files/localPaths';
import { formatRoute, type TransferRoute } from '@/lib/transfers/describeTransfer';
import type { Transfer } from '@/lib/transfers/Transfer';

/** Returns the two directories of `transfer` for display, each shortened to about `maxLength` characters. */
export function useTransferRoute(transfer: Transfer, maxLength?: number): TransferRoute {
  const directories = useAppStore('directories', (state) => state.directories);
  return formatRoute(transfer, getLocalRoots(directories), maxLength);
}
