const lastTasksByScope = new WeakMap<object, Map<string, Promise<unknown>>>();

/** Runs `task` after the earlier tasks with the same `scope` and `key` have settled. */
export async function runExclusively<T>(scope: object, key: string, task: () => Promise<T>): Promise<T> {
  const lastTasks = lastTasksByScope.get(scope) ?? new Map<string, Promise<unknown>>();
  lastTasksByScope.set(scope, lastTasks);
  const result = lastTasks.get(key)?.then(task, task) ?? task();
  lastTasks.set(key, result);
  try {
    return await result;
  } finally {
    if (lastTasks.get(key) === result) lastTasks.delete(key);
  }
}
