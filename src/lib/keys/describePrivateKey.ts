import { createHash } from 'node:crypto';

import { utils } from 'ssh2';

import { createFormatError } from './keyErrors';
import type { KeyMaterial, KeyType } from './KeyOperations';
import { SshReader } from './sshEncoding';

/** 1024 bits, OpenSSH's minimum, and the sign byte of an mpint. */
const MIN_RSA_MODULUS_LENGTH = 129;

function getKeyType(algorithm: string): KeyType {
  if (algorithm === 'ssh-ed25519') return 'ed25519';
  return algorithm === 'ssh-rsa' ? 'rsa' : 'ecdsa';
}

function getRsaModulusLength(publicBlob: Buffer): number {
  const reader = new SshReader(publicBlob);
  reader.readString(); // algorithm
  reader.readString(); // public exponent
  return reader.readString().length;
}

/**
 * Returns the public parts of an unencrypted OpenSSH key. It signs and verifies with the SSH engine's
 * own parser, so a key that could not log in is refused here and not at connect time.
 */
export function describePrivateKey(
  privateKey: string,
): Pick<KeyMaterial, 'type' | 'publicKey' | 'fingerprint'> {
  const key = utils.parseKey(privateKey);
  if (key instanceof Error) throw createFormatError('damaged');
  const type = getKeyType(key.type);
  const publicBlob = key.getPublicSSH();
  if (type === 'rsa' && getRsaModulusLength(publicBlob) < MIN_RSA_MODULUS_LENGTH) {
    throw createFormatError('weakRsa');
  }

  // ssh2 returns an Error in place of a failed result, so only `true` is a success.
  const hashName = type === 'rsa' ? 'sha256' : undefined;
  if (key.verify(publicBlob, key.sign(publicBlob, hashName), hashName) !== true) {
    throw createFormatError('damaged');
  }

  // A line break in the comment would add a second line to authorized_keys.
  const comment = key.comment.replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ').trim();
  const digest = createHash('sha256').update(publicBlob).digest('base64');
  return {
    type,
    publicKey: `${key.type} ${publicBlob.toString('base64')} ${comment}`.trimEnd(),
    fingerprint: `SHA256:${digest.replace(/=+$/, '')}`,
  };
}
