import { useAppStore } from '@/hooks/useApp';
import { nameLocalRoots } from '@/lib/files/nameLocalRoots';
import type { Transfer } from '@/lib/transfers/Transfer';
import { selectTransfer } from '@/stores/transferStore';

/** Subscribes to one transfer. Its error and notes name authorised directories as the user knows them. */
export function useTransfer(transferId: string): Transfer | undefined {
  const transfer = useAppStore('transfers', (state) => selectTransfer(state, transferId));
  const directories = useAppStore('directories', (state) => state.directories);
  if (!transfer) return undefined;

  const { error, notes } = transfer;
  const formatText = (text: string): string => nameLocalRoots(text, directories);
  return {
    ...transfer,
    error: error && { ...error, message: formatText(error.message), detail: formatText(error.detail) },
    notes: notes.map((note) => ({ ...note, message: formatText(note.message) })),
  };
}
