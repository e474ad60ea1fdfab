import { createHash, createHmac, generateKeyPairSync, type KeyObject } from 'node:crypto';

import { utils } from 'ssh2';

import { encodeMpint, encodeString } from '@/lib/keys/sshEncoding';

export const PASSPHRASE = 'corréct horse';

export const createRsaKey = (modulusLength = 1024) =>
  generateKeyPairSync('rsa', { modulusLength }).privateKey;

export const exportPkcs8 = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();

/** An ECDSA key written by ssh2, which is independent of the encoder under test. */
export function createOpenSshKey(encryption?: { cipher: string; rounds: number }) {
  const options = { bits: 256 as const, comment: 'ann@laptop' };
  return utils.generateKeyPairSync(
    'ecdsa',
    encryption ? { ...options, ...encryption, passphrase: PASSPHRASE } : options,
  );
}

/** An unencrypted PuTTY version 2 file, as appendix C of the PuTTY manual defines it. */
export function createPuttyV2Key(key: KeyObject) {
  const { n, e, d, p, q, qi } = key.export({ format: 'jwk' });
  const encodeIntegers = (...fields: (string | undefined)[]) =>
    fields.map((field) => encodeMpint(Buffer.from(field!, 'base64url')));
  const publicBlob = Buffer.concat([encodeString('ssh-rsa'), ...encodeIntegers(e, n)]);
  const privateBlob = Buffer.concat(encodeIntegers(d, p, q, qi));
  const mac = createHmac('sha1', createHash('sha1').update('putty-private-key-file-mac-key').digest())
    .update(Buffer.concat(['ssh-rsa', 'none', 'putty', publicBlob, privateBlob].map(encodeString)))
    .digest('hex');
  return [
    'PuTTY-User-Key-File-2: ssh-rsa',
    'Encryption: none',
    'Comment: putty',
    'Public-Lines: 1',
    publicBlob.toString('base64'),
    'Private-Lines: 1',
    privateBlob.toString('base64'),
    `Private-MAC: ${mac}`,
  ].join('\r\n');
}
