import { throwIfAborted } from '../errors';

export interface PoolOptions<T> {
  /** The largest total weight of the tasks that run at once. One task may always run. */
  capacity: number;
  /** Defaults to 1. */
  getWeight?: (item: T) => number;
  signal?: AbortSignal;
}

/**
 * Starts `runTask` for each of `items` in order, including items that a task appends. After an
 * error or an abort it starts no more, waits for the running tasks, and rejects with the first error.
 */
export function runPool<T>(
  items: readonly T[],
  { capacity, getWeight, signal }: PoolOptions<T>,
  runTask: (item: T) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const errors: unknown[] = [];
    let nextIndex = 0;
    let runningCount = 0;
    let runningWeight = 0;

    async function runItem(item: T): Promise<void> {
      throwIfAborted(signal);
      await runTask(item);
    }

    function startTasks(): void {
      while (errors.length === 0 && nextIndex < items.length) {
        const item = items[nextIndex] as T;
        const weight = getWeight?.(item) ?? 1;
        if (runningCount > 0 && runningWeight + weight > capacity) return;
        nextIndex += 1;
        runningCount += 1;
        runningWeight += weight;
        const finishTask = (): void => {
          runningCount -= 1;
          runningWeight -= weight;
          startTasks();
        };
        runItem(item).then(finishTask, (error: unknown) => {
          errors.push(error);
          finishTask();
        });
      }
      if (runningCount > 0) return;
      if (errors.length > 0) reject(errors[0]);
      else resolve();
    }

    startTasks();
  });
}
