import { createPrivateKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import type { KeyMaterial } from '@/lib/keys/KeyOperations';

import { connectTransport } from '../../support/servers/connectTransport';
import { findProgram, runProgram } from '../../support/servers/programs';
import { type OpenSshServer, startOpenSshServer } from '../../support/servers/startOpenSshServer';

const PASSPHRASE = 'corréct horse';

let server: OpenSshServer;
let fileCount = 0;

beforeAll(async () => {
  server = await startOpenSshServer();
});
afterAll(() => server.stop());

const runKeygen = (...args: string[]) => runProgram(findProgram('ssh-keygen', 'openssh-client'), args);
const createKeyPath = () => path.join(server.homeDirectory, `key-${(fileCount += 1)}`);
const readFingerprint = async (keyPath: string) => (await runKeygen('-l', '-f', keyPath)).split(' ')[1];

async function createKeyFile(passphrase: string, args: string) {
  const keyPath = createKeyPath();
  await runKeygen('-q', '-a', '2', '-N', passphrase, '-f', keyPath, ...args.split(' '));
  return keyPath;
}

/** ssh-keygen must read the unlocked key as `material` describes it, and sshd must accept a login with it. */
async function expectUsableKey(material: KeyMaterial, passphrase: string) {
  const privateKey = await keyOperations.unlockKey(material.secret, passphrase);
  const keyPath = createKeyPath();
  await writeFile(keyPath, privateKey, { mode: 0o600 });
  expect((await runKeygen('-y', '-f', keyPath)).trim()).toBe(material.publicKey);
  expect(await readFingerprint(keyPath)).toBe(material.fingerprint);

  await appendFile(server.authorizedKeysPath, `${material.publicKey}\n`);
  const transport = await connectTransport({ ...server, userKey: { privateKey } });
  try {
    expect(await transport.resolvePath('.')).toBe(server.homeDirectory);
  } finally {
    transport.disconnect();
  }
}

function exportPkcs8(key: KeyObject, passphrase: string) {
  const encryption = passphrase ? { cipher: 'aes-256-cbc', passphrase } : {};
  return key.export({ type: 'pkcs8', format: 'pem', ...encryption }).toString();
}

describe.each(['', PASSPHRASE])('with the passphrase "%s"', (passphrase) => {
  const typeArgs = ['-t rsa -b 2048', '-t ecdsa -b 256', '-t ecdsa -b 384', '-t ecdsa -b 521'];
  const formatArgs = typeArgs.flatMap((args) => [args, `${args} -m PEM`, `${args} -m PKCS8`]);

  test.each(['-t ed25519', ...formatArgs])('imports the key of ssh-keygen %s', async (args) => {
    const keyPath = await createKeyFile(passphrase, args);
    const material = await keyOperations.importKey(await readFile(keyPath, 'utf8'), passphrase);
    expect(material).toMatchObject({
      type: args.split(' ')[1],
      fingerprint: await readFingerprint(`${keyPath}.pub`),
      hasPassphrase: passphrase !== '',
    });
    await expectUsableKey(material, passphrase);
  });

  test('imports an ed25519 key in PKCS#8', async () => {
    const { privateKey, publicKey } = generateKeyPairSync('ed25519');
    const material = await keyOperations.importKey(exportPkcs8(privateKey, passphrase), passphrase);
    const publicBlob = Buffer.from(material.publicKey.split(' ')[1]!, 'base64');
    expect(publicBlob.subarray(-32)).toEqual(publicKey.export({ type: 'spki', format: 'der' }).subarray(-32));
    await expectUsableKey(material, passphrase);
  });

  test('generates a key that OpenSSH accepts', async () => {
    await expectUsableKey(await keyOperations.generateKey('Ann’s phone', passphrase), passphrase);
  });
});

test('decrypts every cipher that ssh-keygen can use', async () => {
  const ciphers = (await runProgram(findProgram('ssh', 'openssh-client'), ['-Q', 'cipher']))
    .trim()
    .split('\n');
  expect(ciphers).toContain('aes256-ctr');
  for (const cipher of ciphers) {
    const keyPath = await createKeyFile(PASSPHRASE, `-t ed25519 -Z ${cipher}`);
    const { fingerprint } = await keyOperations.importKey(await readFile(keyPath, 'utf8'), PASSPHRASE);
    expect([cipher, fingerprint]).toEqual([cipher, await readFingerprint(keyPath)]);
  }
});

test('keeps the leading zero bytes of an ed25519 seed and public key', async () => {
  // `generateKey` converts its PKCS#8 output as `importKey` does, but its seed cannot be chosen.
  const pkcs8 = Buffer.concat([Buffer.from('302e020100300506032b657004220420', 'hex'), Buffer.alloc(32)]);
  const readKey = () => createPrivateKey({ key: pkcs8, format: 'der', type: 'pkcs8' });
  for (let seed = 0; Buffer.from(readKey().export({ format: 'jwk' }).x!, 'base64url')[0] !== 0; seed += 1) {
    pkcs8.writeUInt32BE(seed, pkcs8.length - 4);
  }

  const material = await keyOperations.importKey(exportPkcs8(readKey(), ''));
  const publicBlob = Buffer.from(material.publicKey.split(' ')[1]!, 'base64');
  expect([...publicBlob.subarray(-36, -31)]).toEqual([0, 0, 0, 32, 0]);
  await expectUsableKey(material, '');
});

test('names a public key and a certificate written by ssh-keygen', async () => {
  const keyPath = await createKeyFile('', '-t ed25519');
  await runKeygen('-q', '-s', server.userKey.privateKeyPath, '-I', 'test', `${keyPath}.pub`);
  const importFile = async (suffix: string) =>
    keyOperations.importKey(await readFile(keyPath + suffix, 'utf8'));
  await expect(importFile('.pub')).rejects.toThrow('This is a public key');
  await expect(importFile('-cert.pub')).rejects.toThrow('This is a certificate');
});
