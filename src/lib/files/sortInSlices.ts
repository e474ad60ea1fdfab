import { throwIfAborted } from '../errors';

/** The number of items that are processed between two checks of the clock. */
export const BATCH_SIZE = 1024;
const SLICE_DURATION_MS = 12;

export type Comparator<Item> = (left: Item, right: Item) => number;

/** Yields to the event loop if the time slice is used up. Rejects with a CancelledError after an abort. */
export type Checkpoint = () => Promise<void>;

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let deadline = Date.now() + SLICE_DURATION_MS;
  return async () => {
    if (Date.now() >= deadline) {
      // React Native runs setImmediate as a microtask, which would not let touches or frames through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + SLICE_DURATION_MS;
    }
    throwIfAborted(signal);
  };
}

async function mergeRuns<Item>(
  left: Item[],
  right: Item[],
  compare: Comparator<Item>,
  checkpoint: Checkpoint,
): Promise<Item[]> {
  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;

  // A synchronous function, because locals of an async function are slower in an interpreter.
  function mergeBatch(): void {
    for (let count = 0; count < BATCH_SIZE; count += 1) {
      const leftItem = left[leftIndex];
      const rightItem = right[rightIndex];
      if (leftItem === undefined || rightItem === undefined) return;
      if (compare(leftItem, rightItem) <= 0) {
        merged.push(leftItem);
        leftIndex += 1;
      } else {
        merged.push(rightItem);
        rightIndex += 1;
      }
    }
  }

  while (leftIndex < left.length && rightIndex < right.length) {
    mergeBatch();
    await checkpoint();
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/** Returns a sorted copy of `items`. A merge sort that calls `checkpoint` after each batch of work. */
export async function sortInSlices<Item extends object>(
  items: readonly Item[],
  compare: Comparator<Item>,
  checkpoint: Checkpoint,
): Promise<Item[]> {
  await checkpoint();
  if (items.length <= BATCH_SIZE) return items.slice().sort(compare);
  const middleIndex = items.length >> 1;
  const left = await sortInSlices(items.slice(0, middleIndex), compare, checkpoint);
  const right = await sortInSlices(items.slice(middleIndex), compare, checkpoint);
  return mergeRuns(left, right, compare, checkpoint);
}
