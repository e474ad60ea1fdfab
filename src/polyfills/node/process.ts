/**
 * Runs `callback` as a microtask. The `process` package that readable-stream would otherwise use
 * calls `setTimeout`, which React Native delays to the next frame and Android stops in the background.
 */
export function nextTick<Args extends unknown[]>(callback: (...args: Args) => void, ...args: Args): void {
  queueMicrotask(() => callback(...args));
}
