import { generateKeyPairSync } from 'node:crypto';

import { CancelledError } from '@/lib/errors';
import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { formatOpenSshFile } from '@/lib/keys/encodeOpenSshKey';
import { formatPem } from '@/lib/keys/findPrivateKey';
import { MAX_KEY_BYTES } from '@/lib/keys/KeyOperations';
import { encodeString } from '@/lib/keys/sshEncoding';

import { createOpenSshKey, createPuttyV2Key, createRsaKey, exportPkcs8, PASSPHRASE } from './keyFixtures';

const { importKey } = keyOperations;

const plainKey = createOpenSshKey();
const encryptedKey = createOpenSshKey({ cipher: 'aes256-ctr', rounds: 2 });
const rsaKey = createRsaKey();
const encryption = { format: 'pem', cipher: 'aes-128-cbc', passphrase: PASSPHRASE } as const;
const ENCRYPTED_KEYS = [
  ['OpenSSH', encryptedKey.private],
  ['PEM', rsaKey.export({ type: 'pkcs1', ...encryption }).toString()],
  ['PKCS#8', rsaKey.export({ type: 'pkcs8', ...encryption }).toString()],
];

const createKeyOfAlgorithm = (algorithm: string) =>
  formatOpenSshFile(encodeString(algorithm), Buffer.alloc(8));

function editKeyBytes(text: string, editBytes: (bytes: Buffer) => void) {
  const bytes = Buffer.from(text.replace(/-----.*-----/g, ''), 'base64');
  editBytes(bytes);
  return formatPem('OPENSSH PRIVATE KEY', bytes);
}

test('returns the public key with its comment', async () => {
  expect(await importKey(plainKey.private)).toMatchObject({
    type: 'ecdsa',
    publicKey: plainKey.public,
    hasPassphrase: false,
  });
});

test('ignores a passphrase that the key does not have', async () => {
  expect((await importKey(plainKey.private, PASSPHRASE)).hasPassphrase).toBe(false);
});

test('reads a PuTTY version 2 RSA key', async () => {
  const { fingerprint } = await importKey(exportPkcs8(rsaKey));
  expect(await importKey(createPuttyV2Key(rsaKey))).toMatchObject({ type: 'rsa', fingerprint });
});

describe.each(ENCRYPTED_KEYS)('an encrypted %s key', (_format, text) => {
  test('requires a passphrase', () =>
    expect(importKey(text)).rejects.toMatchObject({ reason: 'passphraseRequired' }));

  test('refuses a wrong passphrase', () =>
    expect(importKey(text, 'other')).rejects.toMatchObject({ reason: 'wrongPassphrase' }));

  test.each<[string, (text: string) => string]>([
    ['CRLF and a byte order mark', (key) => `\uFEFF${key.replaceAll('\n', '\r\n')}`],
    ['indentation and trailing spaces', (key) => key.replace(/^.*$/gm, '\t  $& ')],
    ['blank lines', (key) => `\n${key.replaceAll('\n', '\n\n')}`],
    ['spaces for line breaks', (key) => key.replaceAll('\n', ' ')],
    ['JSON escapes', (key) => JSON.stringify(key)],
    ['text around it', (key) => `$ cat id\n${key}\n${plainKey.public}\n$ `],
  ])('is read with %s', async (_name, transform) => {
    const { fingerprint } = await importKey(text, PASSPHRASE);
    expect(await importKey(transform(text), PASSPHRASE)).toMatchObject({ fingerprint, hasPassphrase: true });
  });
});

describe('bcrypt', () => {
  test('lets timers run between its hashes', async () => {
    const events: (number | string)[] = [];
    await importKey(encryptedKey.private, PASSPHRASE, {
      onProgress: (fraction) => {
        events.push(fraction);
        if (fraction < 1) setTimeout(() => events.push('timer'), 0);
      },
    });
    expect(events).toEqual([0.25, 'timer', 0.5, 'timer', 0.75, 'timer', 1]);
  });

  test('stops when its signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const result = importKey(encryptedKey.private, PASSPHRASE, { signal: controller.signal, onProgress });
    await expect(result).rejects.toBeInstanceOf(CancelledError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['a public key', plainKey.public, /public key.*“\.pub”/],
  ['a PEM public key', '-----BEGIN PUBLIC KEY-----\nAAAA\n-----END PUBLIC KEY-----', /public key/],
  ['an RFC 4716 public key', '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA', /public key/],
  ['a certificate', 'ssh-ed25519-cert-v01@openssh.com AAAAIHNz', /certificate/],
  ['a PuTTY v3 key', 'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none', /PuTTY v3.*Export OpenSSH key/],
  [
    'a PuTTY v2 ed25519 key',
    'PuTTY-User-Key-File-2: ssh-ed25519\nEncryption: none',
    /PuTTY.*Export OpenSSH key/,
  ],
  ['a hardware-backed key', createKeyOfAlgorithm('sk-ssh-ed25519@openssh.com'), /hardware-backed.*Generate/],
  ['an OpenSSH DSA key', createKeyOfAlgorithm('ssh-dss'), /DSA.*Generate/],
  [
    'a PKCS#8 DSA key',
    exportPkcs8(generateKeyPairSync('dsa', { modulusLength: 1024, divisorLength: 160 }).privateKey),
    /DSA.*Generate/,
  ],
  ['an Ed448 key', exportPkcs8(generateKeyPairSync('ed448').privateKey), /Use an ed25519, RSA or ECDSA/],
  ['a 512-bit RSA key', exportPkcs8(createRsaKey(512)), /shorter than 1,024 bits/],
  ['a key without its END line', plainKey.private.slice(0, 200), /incomplete or damaged/],
  [
    'a key without one line',
    plainKey.private
      .split('\n')
      .filter((_, index) => index !== 4)
      .join('\n'),
    /incomplete or damaged/,
  ],
  [
    'a key with a changed private byte',
    editKeyBytes(plainKey.private, (bytes) => (bytes[bytes.indexOf('ann@') - 10]! ^= 1)),
    /damaged/,
  ],
  [
    'an excessive bcrypt round count',
    editKeyBytes(encryptedKey.private, (bytes) => bytes.writeUInt32BE(1e9, 63)),
    /bcrypt rounds/,
  ],
  ['two keys', plainKey.private + encryptedKey.private, /more than one/],
  ['UTF-16 text', Buffer.from(plainKey.private, 'utf16le').toString(), /not a UTF-8 text file/],
  ['other text', 'Host web', /not a private key/],
  ['blank text', ' \n', /no key here/],
  ['oversized text', plainKey.private.padEnd(MAX_KEY_BYTES + 1), /over 64 KB/],
])('refuses %s', (_name, text, expectedMessage) =>
  expect(importKey(text)).rejects.toMatchObject({
    reason: 'unsupportedFormat',
    message: expect.stringMatching(expectedMessage),
  }),
);
