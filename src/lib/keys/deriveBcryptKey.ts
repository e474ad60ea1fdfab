import { createHash } from 'node:crypto';

import { hash as computeBcryptHash, HASHSIZE } from 'bcrypt-pbkdf';

import { throwIfAborted } from '../errors';
import type { ImportOptions } from './KeyOperations';
import { encodeUint32 } from './sshEncoding';

export interface BcryptParameters {
  salt: Buffer;
  roundCount: number;
  keyLength: number;
}

function computeSha512(data: Buffer): Buffer {
  return createHash('sha512').update(data).digest();
}

/** A timer, because React Native runs `setImmediate` as a microtask, ahead of touches and renders. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * OpenBSD's bcrypt_pbkdf: PBKDF2 over the bcrypt hash, with the output blocks interleaved. The
 * library's own `pbkdf` blocks Hermes for seconds, so this one yields before each hash.
 */
export async function deriveBcryptKey(
  passphrase: string,
  { salt, roundCount, keyLength }: BcryptParameters,
  { signal, onProgress }: ImportOptions = {},
): Promise<Buffer> {
  const passphraseDigest = computeSha512(Buffer.from(passphrase));
  const blockCount = Math.ceil(keyLength / HASHSIZE);
  const key = Buffer.alloc(blockCount * HASHSIZE);

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
    let roundSalt: Buffer = Buffer.concat([salt, encodeUint32(blockIndex + 1)]);
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
      await yieldToEventLoop();
      throwIfAborted(signal);
      const roundHash = Buffer.alloc(HASHSIZE);
      computeBcryptHash(passphraseDigest, computeSha512(roundSalt), roundHash);
      roundHash.forEach((byte, byteIndex) => {
        const keyIndex = byteIndex * blockCount + blockIndex;
        key[keyIndex] = key.readUInt8(keyIndex) ^ byte;
      });
      roundSalt = roundHash;
      onProgress?.((blockIndex * roundCount + roundIndex + 1) / (blockCount * roundCount));
    }
  }
  return key.subarray(0, keyLength);
}
