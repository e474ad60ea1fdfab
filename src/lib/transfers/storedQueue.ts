import { z } from 'zod';

import type { TableDefinition } from '../storage/Table';
import { checkpointSchema } from './Journal';
import { cleanupSchema } from './PartialCleaner';
import { canPause, transferSchema } from './Transfer';

/** AsyncStorage on Android holds about 2 MB in a row. */
const MAX_STORED_CHARACTERS = 1_200_000;
const MAX_STORED_HISTORY_COUNT = 100;

const storedTransferSchema = z.object({ transfer: transferSchema, checkpoint: checkpointSchema.nullable() });
const storedQueueSchema = z.object({
  transfers: z.array(storedTransferSchema),
  cleanups: z.array(cleanupSchema),
});

export type StoredTransfer = z.infer<typeof storedTransferSchema>;
export type StoredQueue = z.infer<typeof storedQueueSchema>;

export const transferTable: TableDefinition<StoredQueue> = {
  key: 'twinport.transfers',
  label: 'transfers',
  version: 1,
  schema: storedQueueSchema,
  initialValue: { transfers: [], cleanups: [] },
};

/** Returns `stored` as it stands after the app was killed: nothing runs until the user resumes it. */
export function interruptTransfer({ transfer, checkpoint }: StoredTransfer): StoredTransfer {
  if (!canPause(transfer)) return { transfer, checkpoint };
  return {
    transfer: { ...transfer, status: 'paused', speedBps: 0 },
    checkpoint: checkpoint && { ...checkpoint, isStale: true },
  };
}

const sizesByTransfer = new WeakMap<object, number>();

function getStoredSize(stored: StoredTransfer): number {
  const size = sizesByTransfer.get(stored) ?? JSON.stringify(stored).length;
  sizesByTransfer.set(stored, size);
  return size;
}

/** Keeps what fits: first the transfers that have started, then those that wait, then recent history. */
export function limitStoredQueue({ transfers, cleanups }: StoredQueue): StoredQueue {
  const history = transfers.filter(({ checkpoint }) => checkpoint === null);
  history.sort((first, second) => (second.transfer.finishedAt ?? 0) - (first.transfer.finishedAt ?? 0));
  const candidates = [
    ...transfers.filter(({ checkpoint }) => checkpoint && checkpoint.nextPartialIndex > 0),
    ...transfers.filter(({ checkpoint }) => checkpoint?.nextPartialIndex === 0),
    ...history.slice(0, MAX_STORED_HISTORY_COUNT),
  ];
  const keptTransfers = new Set<StoredTransfer>();
  let remainingSize = MAX_STORED_CHARACTERS - JSON.stringify(cleanups).length;
  for (const stored of candidates) {
    const size = getStoredSize(stored);
    if (size > remainingSize) continue;
    remainingSize -= size;
    keptTransfers.add(stored);
  }
  return { transfers: transfers.filter((stored) => keptTransfers.has(stored)), cleanups };
}
