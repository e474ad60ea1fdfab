export type WeightedLimit = <T>(weight: number, task: () => Promise<T>) => Promise<T>;

/**
 * Returns a function that runs `task` once the total weight of the running tasks stays within `capacity`.
 * A light task may overtake a heavy one that waits. `weight` must not exceed `capacity`.
 */
export function createWeightedLimit(capacity: number): WeightedLimit {
  const waiters: (() => void)[] = [];
  let runningWeight = 0;

  return async (weight, task) => {
    while (runningWeight + weight > capacity) await new Promise<void>((resolve) => waiters.push(resolve));
    runningWeight += weight;
    try {
      return await task();
    } finally {
      runningWeight -= weight;
      for (const resolve of waiters.splice(0)) resolve();
    }
  };
}
