import { createPrivateKey, type JsonWebKey, type KeyObject } from 'node:crypto';

import { utils } from 'ssh2';

import { encodeOpenSshKey } from './encodeOpenSshKey';
import { assertPassphrase, createFormatError, createWrongPassphraseError } from './keyErrors';

interface KeyText {
  text: string;
  isEncrypted: boolean;
}

function readPemKey({ text, isEncrypted }: KeyText, passphrase: string | undefined): KeyObject {
  if (isEncrypted) assertPassphrase(passphrase);
  try {
    return createPrivateKey({ key: text, format: 'pem', passphrase });
  } catch {
    throw isEncrypted ? createWrongPassphraseError() : createFormatError('damaged');
  }
}

function exportJwk(key: KeyObject): JsonWebKey {
  if (key.asymmetricKeyType === 'dsa') throw createFormatError('dsa');
  try {
    return key.export({ format: 'jwk' });
  } catch {
    throw createFormatError('algorithm');
  }
}

/** Converts a PKCS#1, SEC 1 or PKCS#8 key to an unencrypted OpenSSH key file. */
export function convertPemKey(source: KeyText, passphrase: string | undefined, comment: string): string {
  return encodeOpenSshKey(exportJwk(readPemKey(source, passphrase)), comment);
}

/** Converts a PuTTY version 2 RSA key to an unencrypted OpenSSH key file. */
export function convertPuttyKey({ text, isEncrypted }: KeyText, passphrase: string | undefined): string {
  if (isEncrypted) assertPassphrase(passphrase);
  const key = utils.parseKey(text, isEncrypted ? passphrase : undefined);
  if (key instanceof Error) throw isEncrypted ? createWrongPassphraseError() : createFormatError('putty');
  return convertPemKey({ text: key.getPrivatePEM(), isEncrypted: false }, undefined, key.comment);
}
