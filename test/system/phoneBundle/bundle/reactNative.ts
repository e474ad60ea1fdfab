// The part of react-native that the native libraries use, on the objects that the test provides.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

declare const host: {
  nativeModules: Record<string, object>;
  addNativeListener(name: string, listener: unknown): { remove(): void };
};

// React Native installs this implementation, which has neither `reason` nor `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });

export const NativeModules = host.nativeModules;
export const TurboModuleRegistry = { getEnforcing: (name: string) => host.nativeModules[name] };

export class NativeEventEmitter {
  addListener = host.addNativeListener;
}
