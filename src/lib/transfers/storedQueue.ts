import { z } from 'zod';

import type { TableDefinition } from '../storage/Table';
import { checkpointSchema } from './Journal';
import { cleanupSchema } from './PartialCleaner';
import { canPause, transferSchema } from './Transfer';

/** AsyncStorage on Android cannot read a row of more than 2 MiB. */
const MAX_STORED_BYTES = 1_900_000;
/** The rest of the row is for the errors, notes and checkpoints that the transfers gain as they run. */
const MAX_QUEUED_BYTES = 1_200_000;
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

const byteCounts = new WeakMap<object, number>();

/** Includes the comma that follows a record in its array. The records must be immutable. */
function countBytes(records: readonly object[]): number {
  return records.reduce<number>((sum, record) => {
    const byteCount = byteCounts.get(record) ?? new TextEncoder().encode(JSON.stringify(record)).length + 1;
    byteCounts.set(record, byteCount);
    return sum + byteCount;
  }, 0);
}

function canContinue({ checkpoint }: StoredTransfer): boolean {
  return checkpoint !== null;
}

/** Returns whether those of `transfers` that are neither completed nor cancelled can all be stored. */
export function fitsStoredQueue(transfers: readonly StoredTransfer[]): boolean {
  return countBytes(transfers.filter(canContinue)) <= MAX_QUEUED_BYTES;
}

/** Omits the notes and the progress. A resumed run then examines every file again. */
function condenseTransfer({ transfer, checkpoint }: StoredTransfer): StoredTransfer {
  const noProgress = { lastStartedPath: null, settledChecksum: 0, pendingItems: [], isStale: true };
  return { transfer: { ...transfer, notes: [] }, checkpoint: checkpoint && { ...checkpoint, ...noProgress } };
}

/** Keeps every transfer that can continue, if necessary condensed. Clean-ups and history get the rest. */
export function limitStoredQueue({ transfers, cleanups }: StoredQueue): StoredQueue {
  const unfinished = transfers.filter(canContinue);
  const keptTransfers = new Map(unfinished.map((stored) => [stored, stored]));
  let freeBytes = MAX_STORED_BYTES - countBytes(unfinished);
  if (freeBytes < 0) unfinished.sort((first, second) => countBytes([second]) - countBytes([first]));
  for (const stored of unfinished) {
    if (freeBytes >= 0) break;
    const condensed = condenseTransfer(stored);
    keptTransfers.set(stored, condensed);
    freeBytes += countBytes([stored]) - countBytes([condensed]);
  }

  function reserveBytes(record: object): boolean {
    const hasRoom = countBytes([record]) <= freeBytes;
    if (hasRoom) freeBytes -= countBytes([record]);
    return hasRoom;
  }

  const keptCleanups = cleanups.filter(reserveBytes);
  const history = transfers.filter((stored) => !canContinue(stored));
  history.sort((first, second) => (second.transfer.finishedAt ?? 0) - (first.transfer.finishedAt ?? 0));
  for (const stored of history.slice(0, MAX_STORED_HISTORY_COUNT).filter(reserveBytes)) {
    keptTransfers.set(stored, stored);
  }
  return {
    transfers: transfers.flatMap((stored) => keptTransfers.get(stored) ?? []),
    cleanups: keptCleanups,
  };
}
