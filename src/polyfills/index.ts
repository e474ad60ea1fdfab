import { Buffer } from './node/buffer';
import { nextTick } from './node/process';

/** Loads react-native-quick-crypto on the first call, to keep it out of the app's start-up. */
function getRandomValues(array: Uint8Array): Uint8Array {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { randomFillSync } = require('./node/crypto') as { randomFillSync(array: Uint8Array): Uint8Array };
  return randomFillSync(array);
}

// The globals that ssh2, uuid and src/lib expect and Hermes lacks. metro.config.js maps the modules.
Object.assign(globalThis, { Buffer, crypto: { getRandomValues } });
Object.assign(process, { nextTick });
