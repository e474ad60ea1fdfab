import { CancelledError } from '../../src/lib/errors';

/** Settles as `promise` does, or rejects with a CancelledError as soon as `signal` aborts. */
export function raceWithSignal<Result>(promise: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new CancelledError());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}

/** Waits for `delayMs`. A delay of 0 starts no timer, so that it also elapses under Jest's fake timers. */
export async function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const delay = new Promise<void>((resolve) => {
    if (delayMs > 0) timer = setTimeout(resolve, delayMs);
    else resolve();
  });
  await raceWithSignal(delay, signal).finally(() => clearTimeout(timer));
}
