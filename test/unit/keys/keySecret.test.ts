import { createCipheriv, scryptSync } from 'node:crypto';

import { hash as computeBcryptHash } from 'bcrypt-pbkdf';
import { type ParsedKey, utils } from 'ssh2';

import { keyOperations } from '@/lib/keys/cryptoKeyOperations';

import { createOpenSshKey, PASSPHRASE } from './keyFixtures';

jest.mock('bcrypt-pbkdf', () => {
  const library = jest.requireActual('bcrypt-pbkdf');
  return { ...library, hash: jest.fn(library.hash) };
});

const { generateKey, importKey, unlockKey } = keyOperations;

const readPublicBlob = (text: string) => (utils.parseKey(text) as ParsedKey).getPublicSSH();

test('unlocks an imported key without bcrypt', async () => {
  const key = createOpenSshKey({ cipher: 'aes256-ctr', rounds: 1 });
  const { secret } = await importKey(key.private, PASSPHRASE);
  expect(computeBcryptHash).toHaveBeenCalled();
  jest.mocked(computeBcryptHash).mockClear();

  expect(readPublicBlob(await unlockKey(secret, PASSPHRASE))).toEqual(readPublicBlob(key.public));
  expect(computeBcryptHash).not.toHaveBeenCalled();
});

test('generates an ed25519 key that unlocks without a passphrase', async () => {
  const { secret, publicKey } = await generateKey('phone');
  expect(publicKey).toMatch(/^ssh-ed25519 \S{68} phone$/);
  expect(readPublicBlob(await unlockKey(secret))).toEqual(readPublicBlob(publicKey));
});

test('keeps a comment on one line', async () => {
  expect((await generateKey('a\nssh-rsa b\r')).publicKey).toMatch(/^ssh-ed25519 \S+ a ssh-rsa b$/);
});

describe('a secret with a passphrase', () => {
  const material = generateKey('phone', PASSPHRASE);

  test('holds neither the key nor the passphrase', async () => {
    const { secret } = await material;
    const [, keyLine] = (await unlockKey(secret, PASSPHRASE)).split('\n');
    expect(secret).not.toContain(keyLine);
    expect(secret).not.toContain(PASSPHRASE);
  });

  test.each([
    [undefined, 'passphraseRequired'],
    ['other', 'wrongPassphrase'],
  ])('refuses the passphrase %s', async (passphrase, reason) => {
    await expect(unlockKey((await material).secret, passphrase)).rejects.toMatchObject({ reason });
  });
});

test('opens a version 1 secret', async () => {
  const [salt, iv] = [Buffer.alloc(16, 1), Buffer.alloc(12, 2)];
  const cipher = createCipheriv(
    'aes-256-gcm',
    scryptSync(PASSPHRASE, salt, 32, { N: 32_768, r: 8, p: 1, maxmem: 1e8 }),
    iv,
  );
  const ciphertext = Buffer.concat([cipher.update('key text'), cipher.final()]);
  const fields = Object.entries({ salt, iv, ciphertext, authTag: cipher.getAuthTag() });
  const secret = {
    version: 1,
    ...Object.fromEntries(fields.map(([name, bytes]) => [name, bytes.toString('base64')])),
  };
  expect(await unlockKey(JSON.stringify(secret), PASSPHRASE)).toBe('key text');
});

test.each([
  ['{"version":1,"privateKey":"SECRET', /^The stored key cannot be read/],
  ['{"version":1}', /^The stored key cannot be read/],
  ['{"version":2}', /newer version/],
])('refuses the secret %s', (secret, expectedMessage) =>
  expect(unlockKey(secret)).rejects.toThrow(expectedMessage),
);
