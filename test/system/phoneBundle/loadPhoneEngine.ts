import crypto from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { createTcpSocketsModule, type PhonePlatform } from '../../support/phone/createTcpSocketsModule';
import type { PhoneEngine } from './bundle/entry';
import { runExpo } from './runExpo';

/** Adds React Native's names for the global object, and removes from V8 what Hermes lacks. */
const PREPARE_GLOBALS = `
  globalThis.self = globalThis.window = globalThis;
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  const { species, ...symbolProperties } = Object.getOwnPropertyDescriptors(Symbol);
  const createSymbol = Symbol;
  Symbol = Object.defineProperties((description) => createSymbol(description), symbolProperties);
`;

/** Bundles bundle/entry.ts with the app's Metro configuration, as a release build does. */
export async function buildPhoneBundle(): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'twinport-bundle-'));
  const bundlePath = path.join(outputDirectory, 'engine.js');
  try {
    await runExpo(
      [
        'export:embed',
        ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
        ...['--entry-file', path.join(__dirname, 'bundle/entry.ts'), '--bundle-output', bundlePath],
      ],
      { EXPO_OVERRIDE_METRO_CONFIG: path.join(__dirname, 'bundle/metro.config.js') },
    );
    return await readFile(bundlePath, 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Runs `bundle` in a context that has only the globals of React Native, and doubles of the native modules. */
export function loadPhoneEngine(bundle: string, platform: PhonePlatform): PhoneEngine {
  const nativeEvents = new EventEmitter().setMaxListeners(0);
  const context = vm.createContext({
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    queueMicrotask,
    performance: { now: () => performance.now() },
    atob,
    btoa,
    TextEncoder,
    TextDecoder,
  });
  const PhoneUint8Array: typeof Uint8Array = vm.runInContext('Uint8Array', context);
  context.host = {
    crypto,
    addNativeListener(name: string, listener: () => void) {
      nativeEvents.on(name, listener);
      return { remove: () => nativeEvents.off(name, listener) };
    },
    nativeModules: {
      TcpSockets: createTcpSocketsModule(platform, (name, event) => {
        if (nativeEvents.listenerCount(name) > 0) nativeEvents.emit(name, event);
      }),
      QuickBase64: {
        base64FromArrayBuffer: (bytes: ArrayBuffer) => Buffer.from(bytes).toString('base64'),
        base64ToArrayBuffer: (text: string) => new PhoneUint8Array(Buffer.from(text, 'base64')).buffer,
      },
    },
  };
  vm.runInContext(PREPARE_GLOBALS, context);
  vm.runInContext(bundle, context, { filename: 'engine.js' });
  return context.engine;
}
