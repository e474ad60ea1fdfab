// A double of react-native-quick-crypto on the test's `node:crypto`, with the library's differences from Node.
import type * as NodeCrypto from 'node:crypto';

import { Buffer } from '@craftzdog/react-native-buffer';

declare const host: { crypto: typeof NodeCrypto };

/** The functions that behave as Node's do in a run of the real library on Hermes. */
const COMPATIBLE_FUNCTIONS = [
  'createCipheriv',
  'createDecipheriv',
  'createDiffieHellmanGroup',
  'createECDH',
  'createHash',
  'createHmac',
  'createPrivateKey',
  'createPublicKey',
  'createSign',
  'createVerify',
  'diffieHellman',
  'getCurves',
  'randomBytes',
  'randomFillSync',
  'scrypt',
  'sign',
  'timingSafeEqual',
  'verify',
] as const;

const hostObjects = new WeakMap<object, object>();

/** Converts a Node Buffer, and those that an object's methods return, to the phone's Buffer. */
function toPhoneValue<T>(value: T): T {
  if (typeof value === 'function') return wrapFunction(value as () => unknown) as T;
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return value;
  if (ArrayBuffer.isView(value)) return Buffer.from(new Uint8Array(value as never)) as T;
  if (Array.isArray(value)) return value;
  const proxy = new Proxy(value, { get: (target, key) => toPhoneValue(Reflect.get(target, key)) });
  hostObjects.set(proxy, value);
  return proxy;
}

function toHostValue(value: unknown): unknown {
  if (typeof value === 'function') return (...args: unknown[]) => value(...args.map(toPhoneValue));
  if (typeof value !== 'object' || value === null) return value;
  if (hostObjects.has(value)) return hostObjects.get(value);
  if (Object.getPrototypeOf(value) !== Object.prototype) return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, toHostValue(field)]));
}

function wrapFunction(hostFunction: (...args: never[]) => unknown) {
  return function (this: unknown, ...args: unknown[]) {
    const receiver = hostObjects.get(this as object);
    return toPhoneValue(Reflect.apply(hostFunction, receiver, args.map(toHostValue)));
  };
}

function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

function generateKeyPairSync(type: string, options?: object) {
  if (type.startsWith('ml-kem')) throw new Error(`Invalid Argument options: '${type}' scheme not supported`);
  const keyPair = wrapFunction(host.crypto.generateKeyPairSync)(type, options) as Record<string, unknown>;
  const convertKey = (key: unknown) => (key instanceof Uint8Array ? toArrayBuffer(key) : key);
  return { publicKey: convertKey(keyPair.publicKey), privateKey: convertKey(keyPair.privateKey) };
}

/** Node 20 has no ML-KEM. X25519 keys satisfy ssh2's feature detection, but not a key exchange. */
class MlKem {
  private keyPair?: ReturnType<typeof generateKeyPairSync>;
  getPublicKey = () => this.keyPair?.publicKey;
  getPrivateKey = () => this.keyPair?.privateKey;

  generateKeyPairSync(): void {
    this.keyPair = generateKeyPairSync('x25519', {
      publicKeyEncoding: { type: 'spki', format: 'der' },
      privateKeyEncoding: { type: 'pkcs8', format: 'der' },
    });
  }
}

module.exports = {
  ...Object.fromEntries(COMPATIBLE_FUNCTIONS.map((name) => [name, wrapFunction(host.crypto[name])])),
  getCiphers: () => host.crypto.getCiphers().map((name) => name.toUpperCase()),
  getHashes: () => ['MD5', 'RIPEMD-160', 'SHA1', 'SHA2-256', 'SHA2-384', 'SHA2-512'],
  generateKeyPairSync,
  MlKem,
  encapsulate: () => ({ ciphertext: new ArrayBuffer(1088), sharedKey: new ArrayBuffer(32) }),
  decapsulate: () => new ArrayBuffer(32),
};
