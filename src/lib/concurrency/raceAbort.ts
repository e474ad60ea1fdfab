import { CancelledError } from '../errors';

/** One event listener per signal serves all of its callbacks; Node warns from the 11th listener on. */
const callbacksBySignal = new WeakMap<AbortSignal, Set<() => void>>();

function getAbortCallbacks(signal: AbortSignal): Set<() => void> {
  const knownCallbacks = callbacksBySignal.get(signal);
  if (knownCallbacks) return knownCallbacks;
  const callbacks = new Set<() => void>();
  callbacksBySignal.set(signal, callbacks);
  signal.addEventListener('abort', () => callbacks.forEach((callback) => callback()));
  return callbacks;
}

/** Settles like `promise`, but rejects with a CancelledError as soon as `signal` aborts. */
export function raceAbort<T>(promise: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  if (!signal) return promise;
  return new Promise((resolve, reject) => {
    const callbacks = getAbortCallbacks(signal);
    const cancel = (): void => reject(new CancelledError());
    if (signal.aborted) cancel();
    callbacks.add(cancel);
    void promise.then(resolve, reject).then(() => callbacks.delete(cancel));
  });
}
