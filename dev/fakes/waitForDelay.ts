import { raceAbort } from '../../src/lib/concurrency/raceAbort';

/** Waits for `delayMs`. A delay of 0 starts no timer, so that it also elapses under Jest's fake timers. */
export async function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const delay = new Promise<void>((resolve) => {
    if (delayMs > 0) timer = setTimeout(resolve, delayMs);
    else resolve();
  });
  await raceAbort(delay, signal).finally(() => clearTimeout(timer));
}
