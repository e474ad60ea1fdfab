import { createDecipheriv } from 'node:crypto';

import { deriveBcryptKey } from './deriveBcryptKey';
import { formatOpenSshFile, OPENSSH_KEY_MAGIC } from './encodeOpenSshKey';
import { assertPassphrase, createFormatError, createWrongPassphraseError } from './keyErrors';
import type { ImportOptions } from './KeyOperations';
import { SshReader } from './sshEncoding';

const MAX_BCRYPT_ROUNDS = 1000;

interface KeyCipher {
  algorithm: string;
  keyLength: number;
  /** The number of derived bytes after the key. They are the IV, unless `fixedIv` is set. */
  ivLength: number;
  fixedIv?: number[];
}

const CIPHERS = new Map<string, KeyCipher>([
  ['aes128-ctr', { algorithm: 'aes-128-ctr', keyLength: 16, ivLength: 16 }],
  ['aes192-ctr', { algorithm: 'aes-192-ctr', keyLength: 24, ivLength: 16 }],
  ['aes256-ctr', { algorithm: 'aes-256-ctr', keyLength: 32, ivLength: 16 }],
  ['aes128-cbc', { algorithm: 'aes-128-cbc', keyLength: 16, ivLength: 16 }],
  ['aes192-cbc', { algorithm: 'aes-192-cbc', keyLength: 24, ivLength: 16 }],
  ['aes256-cbc', { algorithm: 'aes-256-cbc', keyLength: 32, ivLength: 16 }],
  ['aes128-gcm@openssh.com', { algorithm: 'aes-128-gcm', keyLength: 16, ivLength: 12 }],
  ['aes256-gcm@openssh.com', { algorithm: 'aes-256-gcm', keyLength: 32, ivLength: 12 }],
  ['3des-cbc', { algorithm: 'des-ede3-cbc', keyLength: 24, ivLength: 8 }],
  // The second 32 bytes encrypt packet lengths only. The IV is block counter 1 and sequence number 0.
  [
    'chacha20-poly1305@openssh.com',
    { algorithm: 'chacha20', keyLength: 32, ivLength: 32, fixedIv: [1, ...new Array<number>(15).fill(0)] },
  ],
]);

interface OpenSshFile {
  cipherName: string;
  kdfName: string;
  kdfOptions: Buffer;
  publicBlob: Buffer;
  privateSection: Buffer;
}

function parseOpenSshFile(bytes: Buffer): OpenSshFile {
  const reader = new SshReader(bytes);
  const magic = reader.readBytes(OPENSSH_KEY_MAGIC.length).toString('utf8');
  if (magic !== OPENSSH_KEY_MAGIC) throw createFormatError('damaged');
  const header = {
    cipherName: reader.readText(),
    kdfName: reader.readText(),
    kdfOptions: reader.readString(),
  };
  if (reader.readUint32() !== 1) throw createFormatError('damaged');
  return { ...header, publicBlob: reader.readString(), privateSection: reader.readString() };
}

function assertSupportedAlgorithm(algorithm: string): void {
  if (algorithm.startsWith('sk-')) throw createFormatError('hardware');
  if (algorithm.includes('-cert-')) throw createFormatError('certificate');
  if (algorithm === 'ssh-dss') throw createFormatError('dsa');
  if (!/^(ssh-(ed25519|rsa)|ecdsa-sha2-nistp(256|384|521))$/.test(algorithm)) {
    throw createFormatError('algorithm');
  }
}

/** An AEAD tag is not verified: the caller detects a damaged key with a test signature. */
async function decryptPrivateSection(
  file: OpenSshFile,
  passphrase: string | undefined,
  options?: ImportOptions,
): Promise<Buffer> {
  const cipher = CIPHERS.get(file.cipherName);
  if (!cipher || file.kdfName !== 'bcrypt') throw createFormatError('encryption');
  const kdfReader = new SshReader(file.kdfOptions);
  const salt = kdfReader.readString();
  const roundCount = kdfReader.readUint32();
  if (roundCount > MAX_BCRYPT_ROUNDS) throw createFormatError('tooManyRounds');
  assertPassphrase(passphrase);

  const keyLength = cipher.keyLength + cipher.ivLength;
  const derivedBytes = await deriveBcryptKey(passphrase, { salt, roundCount, keyLength }, options);
  const iv = cipher.fixedIv ? Buffer.from(cipher.fixedIv) : derivedBytes.subarray(cipher.keyLength);
  const decipher = createDecipheriv(cipher.algorithm, derivedBytes.subarray(0, cipher.keyLength), iv);
  const privateSection = decipher.setAutoPadding(false).update(file.privateSection);

  const sectionReader = new SshReader(privateSection);
  const checkInteger = sectionReader.readUint32();
  if (sectionReader.readUint32() !== checkInteger) throw createWrongPassphraseError();
  return privateSection;
}

/** Returns the OpenSSH key file in `bytes` without its encryption. The key type is checked first. */
export async function decryptOpenSshKey(
  bytes: Buffer,
  passphrase: string | undefined,
  options?: ImportOptions,
): Promise<{ privateKey: string; isEncrypted: boolean }> {
  const file = parseOpenSshFile(bytes);
  assertSupportedAlgorithm(new SshReader(file.publicBlob).readText());
  const isEncrypted = file.cipherName !== 'none';
  const privateSection = isEncrypted
    ? await decryptPrivateSection(file, passphrase, options)
    : file.privateSection;
  return { privateKey: formatOpenSshFile(file.publicBlob, privateSection), isEncrypted };
}
