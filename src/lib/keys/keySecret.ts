import { createCipheriv, createDecipheriv, randomBytes, scrypt } from 'node:crypto';

import { z } from 'zod';

import { assertPassphrase, createFormatError, createWrongPassphraseError } from './keyErrors';

/** Version 1 fixes the constants below. A change to any of them needs a new version. */
const SECRET_VERSION = 1;
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 1, maxmem: 64 * 1024 * 1024 };
const CIPHER = 'aes-256-gcm';
const CIPHER_KEY_LENGTH = 32;
const SALT_LENGTH = 16;
const IV_LENGTH = 12;

const versionSchema = z.object({ version: z.number() });
const secretSchema = z.union([
  z.object({ privateKey: z.string() }),
  z.object({ salt: z.base64(), iv: z.base64(), ciphertext: z.base64(), authTag: z.base64().length(24) }),
]);

function deriveCipherKey(passphrase: string, salt: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(passphrase, salt, CIPHER_KEY_LENGTH, SCRYPT_OPTIONS, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

function parseSecret(secret: string): z.infer<typeof secretSchema> {
  try {
    const value: unknown = JSON.parse(secret);
    if (versionSchema.parse(value).version === SECRET_VERSION) return secretSchema.parse(value);
  } catch {
    // The parser's own message can quote key material.
    throw createFormatError('storedDamaged');
  }
  throw createFormatError('storedByNewerVersion');
}

/** Returns the value for secure storage, encrypted if `passphrase` is not empty. */
export async function encodeKeySecret(privateKey: string, passphrase: string | undefined): Promise<string> {
  if (!passphrase) return JSON.stringify({ version: SECRET_VERSION, privateKey });
  const salt = randomBytes(SALT_LENGTH);
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER, await deriveCipherKey(passphrase, salt), iv);
  const ciphertext = Buffer.concat([cipher.update(Buffer.from(privateKey)), cipher.final()]);
  return JSON.stringify({
    version: SECRET_VERSION,
    salt: salt.toString('base64'),
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
  });
}

export async function decodeKeySecret(secret: string, passphrase?: string): Promise<string> {
  const fields = parseSecret(secret);
  if ('privateKey' in fields) return fields.privateKey;
  assertPassphrase(passphrase);
  const key = await deriveCipherKey(passphrase, Buffer.from(fields.salt, 'base64'));
  try {
    const decipher = createDecipheriv(CIPHER, key, Buffer.from(fields.iv, 'base64'));
    decipher.setAuthTag(Buffer.from(fields.authTag, 'base64'));
    const plaintext = decipher.update(Buffer.from(fields.ciphertext, 'base64'));
    return Buffer.concat([plaintext, decipher.final()]).toString('utf8');
  } catch {
    throw createWrongPassphraseError();
  }
}
