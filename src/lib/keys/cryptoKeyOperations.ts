import { generateKeyPairSync } from 'node:crypto';

import { convertPemKey, convertPuttyKey } from './convertPrivateKey';
import { decryptOpenSshKey } from './decryptOpenSshKey';
import { describePrivateKey } from './describePrivateKey';
import { findPrivateKey } from './findPrivateKey';
import type { ImportOptions, KeyMaterial, KeyOperations } from './KeyOperations';
import { decodeKeySecret, encodeKeySecret } from './keySecret';

/** Returns the key in `text` as an unencrypted OpenSSH key file, the one format that is stored. */
async function readPrivateKey(
  text: string,
  passphrase: string | undefined,
  options?: ImportOptions,
): Promise<{ privateKey: string; isEncrypted: boolean }> {
  const source = findPrivateKey(text);
  if (source.format === 'openssh') return decryptOpenSshKey(source.bytes, passphrase, options);
  const privateKey =
    source.format === 'pem' ? convertPemKey(source, passphrase, '') : convertPuttyKey(source, passphrase);
  return { privateKey, isEncrypted: source.isEncrypted };
}

async function createKeyMaterial(privateKey: string, passphrase: string | undefined): Promise<KeyMaterial> {
  return {
    ...describePrivateKey(privateKey),
    hasPassphrase: Boolean(passphrase),
    secret: await encodeKeySecret(privateKey, passphrase),
  };
}

export const keyOperations: KeyOperations = {
  async importKey(privateKeyText, passphrase, options) {
    const { privateKey, isEncrypted } = await readPrivateKey(privateKeyText, passphrase, options);
    return createKeyMaterial(privateKey, isEncrypted ? passphrase : undefined);
  },

  async generateKey(comment, passphrase) {
    const { privateKey: text } = generateKeyPairSync('ed25519', {
      publicKeyEncoding: { type: 'spki', format: 'pem' },
      privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    });
    return createKeyMaterial(convertPemKey({ text, isEncrypted: false }, undefined, comment), passphrase);
  },

  unlockKey: decodeKeySecret,
};
