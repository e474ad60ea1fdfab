import { createCipheriv, createHash } from 'node:crypto';

export const KIB = 1024;
export const MIB = 1024 * KIB;

/** Returns incompressible bytes that depend only on `seed`. */
export function createBytes(byteCount: number, seed: number | string = 1): Buffer {
  const key = createHash('md5').update(String(seed)).digest();
  return createCipheriv('aes-128-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(byteCount));
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `file-${String(index).padStart(5, '0')}.txt`);
}

/** Resolves when every promise chain that waits for no timer has run as far as it can. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
