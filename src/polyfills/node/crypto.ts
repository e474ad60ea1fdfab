import { Poly1305 } from '@noble/ciphers/_poly1305.js';
import QuickCrypto from 'react-native-quick-crypto';

import { Buffer } from './buffer';

// `node:crypto` on react-native-quick-crypto. The functions below replace those that differ from Node's.
export * from 'react-native-quick-crypto';

interface KeyPair {
  publicKey?: unknown;
  privateKey?: unknown;
}

interface Mac {
  update(data: Uint8Array): Mac;
  final(): Buffer;
}

type GenerateKeyPairArguments = Parameters<typeof QuickCrypto.generateKeyPairSync>;

/** quick-crypto lists OpenSSL's names, such as `AES-128-GCM`. */
export function getCiphers(): string[] {
  return QuickCrypto.getCiphers().map((name) => name.toLowerCase());
}

/** quick-crypto lists OpenSSL's names, such as `SHA2-256` for `sha256`. */
export function getHashes(): string[] {
  return QuickCrypto.getHashes().map((name) =>
    name.toLowerCase().replace('sha2-', 'sha').replace('ripemd-', 'ripemd'),
  );
}

/** quick-crypto rejects `ml-kem-768` here, and returns DER keys as ArrayBuffer. */
export function generateKeyPairSync(
  type: GenerateKeyPairArguments[0] | 'ml-kem-768',
  options: GenerateKeyPairArguments[1],
): KeyPair {
  if (type === 'ml-kem-768') return generateMlKemKeyPair();
  const { publicKey, privateKey } = QuickCrypto.generateKeyPairSync(type, options);
  return { publicKey: wrapArrayBuffer(publicKey), privateKey: wrapArrayBuffer(privateKey) };
}

/** quick-crypto returns the shared secret as ArrayBuffer. */
export function decapsulate(key: Parameters<typeof QuickCrypto.decapsulate>[0], ciphertext: Buffer): Buffer {
  return Buffer.from(QuickCrypto.decapsulate(key, ciphertext) as ArrayBuffer);
}

/** Without `poly1305` in this list, every ssh2 connection waits for a WebAssembly module. */
export function getMacs(): string[] {
  return ['poly1305'];
}

export function createMac(algorithm: string, key: Uint8Array): Mac {
  if (algorithm !== 'poly1305') throw new Error(`Unsupported MAC algorithm: ${algorithm}`);
  const poly1305 = new Poly1305(key);
  return {
    update(data) {
      poly1305.update(data);
      return this;
    },
    final: () => Buffer.from(poly1305.digest()),
  };
}

function generateMlKemKeyPair(): KeyPair {
  const mlKem = new QuickCrypto.MlKem('ML-KEM-768');
  mlKem.generateKeyPairSync();
  return {
    publicKey: QuickCrypto.createPublicKey({ key: mlKem.getPublicKey(), format: 'der', type: 'spki' }),
    privateKey: QuickCrypto.createPrivateKey({ key: mlKem.getPrivateKey(), format: 'der', type: 'pkcs8' }),
  };
}

function wrapArrayBuffer(key: unknown): unknown {
  return key instanceof ArrayBuffer ? Buffer.from(key) : key;
}
