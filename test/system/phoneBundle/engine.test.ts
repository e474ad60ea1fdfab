import { createHash, generateKeyPairSync, randomBytes } from 'node:crypto';
import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { SshTransport } from '@/lib/ssh/SshTransport';

import { createConnectOptions, createProfile } from '../../support/servers/connectTransport';
import { generateKeyFile } from '../../support/servers/generateKeyFile';
import { findProgram, runProgram } from '../../support/servers/programs';
import {
  type OpenSshOptions,
  type OpenSshServer,
  startOpenSshServer,
} from '../../support/servers/startOpenSshServer';
import type { PhoneEngine } from './bundle/entry';
import { buildPhoneBundle, loadPhoneEngine } from './loadPhoneEngine';

const BUILD_TIMEOUT_MS = 300_000;
const PASSPHRASE = 'correct hörse';

let bundle: string;
let engine: PhoneEngine;
let server: OpenSshServer | undefined;
let transport: SshTransport | undefined;

beforeAll(async () => {
  bundle = await buildPhoneBundle();
}, BUILD_TIMEOUT_MS);

beforeEach(() => {
  engine = loadPhoneEngine(bundle, 'android');
});

afterEach(async () => {
  transport?.disconnect();
  await server?.stop();
  server = undefined;
});

async function startServer({ configLines = [], ...options }: OpenSshOptions = {}) {
  // A recent sshd prefers ML-KEM, which the crypto double cannot compute.
  const defaultLines = ['KexAlgorithms curve25519-sha256'];
  server = await startOpenSshServer({ ...options, configLines: [...configLines, ...defaultLines] });
  return server;
}

async function logIn(target: OpenSshServer, privateKey = target.userKey.privateKey) {
  transport = engine.createTransport();
  const options = createConnectOptions({ ...target, userKey: { privateKey } });
  const serverInfo = await transport.connect(createProfile(target), async () => {}, options);
  return { transport, serverInfo };
}

async function expectRoundTrip(target: OpenSshServer, byteCount: number) {
  const { transport } = await logIn(target);
  const content = randomBytes(byteCount);
  const filePath = path.join(target.homeDirectory, 'résumé 😀.bin');

  const writer = await transport.writeStream(filePath, { expectedSize: byteCount });
  await writer.write(engine.Buffer.from(content));
  await writer.close();
  expect((await readFile(filePath)).equals(content)).toBe(true);

  const hash = createHash('sha256');
  const reader = await transport.readStream(filePath, { expectedSize: byteCount });
  for (let chunk = await reader.read(); chunk; chunk = await reader.read()) hash.update(chunk);
  await reader.close();
  expect(hash.digest('hex')).toBe(createHash('sha256').update(content).digest('hex'));
}

describe('transport', () => {
  it.each(['android', 'ios'] as const)('uploads and downloads a file on %s', async (platform) => {
    engine = loadPhoneEngine(bundle, platform);
    await expectRoundTrip(await startServer({ configLines: ['RekeyLimit 1M'] }), 3_000_001);
  });

  it.each([
    'Ciphers aes256-gcm@openssh.com',
    'Ciphers chacha20-poly1305@openssh.com',
    'Ciphers aes128-ctr; MACs hmac-sha2-256-etm@openssh.com',
    'Ciphers aes256-ctr; MACs hmac-sha2-512',
    'KexAlgorithms ecdh-sha2-nistp256',
    'KexAlgorithms diffie-hellman-group14-sha256',
  ])('moves a file with %s', async (config) => {
    await expectRoundTrip(await startServer({ configLines: config.split('; ') }), 100_001);
  });

  it('offers ML-KEM', async () => {
    const target = await startServer({ configLines: ['LogLevel DEBUG2'] });
    await logIn(target);
    expect(target.getLog()).toMatch(/peer client KEXINIT proposal.*\s+.*mlkem768x25519-sha256/);
  });

  it.each(['ed25519', 'ecdsa', 'rsa'] as const)('verifies an %s host key', async (type) => {
    const target = await startServer({ hostKeyTypes: [type] });
    const { serverInfo } = await logIn(target);
    expect(serverInfo.hostKey.fingerprintSha256).toBe(target.hostKeys[0]?.fingerprintSha256);
  });

  it('lists names and kinds', async () => {
    const target = await startServer();
    await writeFile(path.join(target.homeDirectory, '日本語 😀.txt'), 'abc');
    const entries = await (await logIn(target)).transport.listDir(target.homeDirectory);
    expect(entries).toContainEqual(expect.objectContaining({ name: '日本語 😀.txt', kind: 'file', size: 3 }));
    expect(entries).toContainEqual(expect.objectContaining({ name: '.ssh', kind: 'dir' }));
  });

  it('runs a command in a shell', async () => {
    const { transport } = await logIn(await startServer());
    const chunks: Uint8Array[] = [];
    const end = await new Promise((resolve, reject) => {
      transport
        .openShell(80, 24, { onData: (bytes) => chunks.push(bytes), onEnd: resolve })
        .then((shell) => shell.write(engine.Buffer.from('echo $((6 * 7))é; exit 3\n')), reject);
    });
    expect(end).toEqual({ type: 'exited', exitCode: 3 });
    expect(Buffer.concat(chunks).toString()).toContain('42é');
  });

  it('reports a refused connection', async () => {
    const target = await startOpenSshServer();
    await target.stop();
    await expect(logIn(target)).rejects.toMatchObject({ code: 'REFUSED' });
  });
});

describe('key operations', () => {
  async function expectLogin(target: OpenSshServer, key: { publicKey: string; secret: string }) {
    await appendFile(target.authorizedKeysPath, `\n${key.publicKey}\n`);
    const { transport } = await logIn(target, await engine.keyOperations.unlockKey(key.secret, PASSPHRASE));
    expect(await transport.resolvePath('.')).toBe(target.homeDirectory);
  }

  it('logs in with a generated key', async () => {
    await expectLogin(await startServer(), await engine.keyOperations.generateKey('phone', PASSPHRASE));
  });

  it.each(['ed25519', 'ecdsa', 'rsa'] as const)('imports an encrypted OpenSSH %s key', async (type) => {
    const target = await startServer();
    const { privateKeyPath, fingerprintSha256 } = await generateKeyFile(`${target.homeDirectory}/key`, type);
    const keygenArgs = ['-p', '-a', '1', '-P', '', '-N', PASSPHRASE, '-f', privateKeyPath];
    await runProgram(findProgram('ssh-keygen', 'openssh-client'), keygenArgs);

    const key = await engine.keyOperations.importKey(await readFile(privateKeyPath, 'utf8'), PASSPHRASE);
    expect(key.fingerprint).toBe(fingerprintSha256);
    await expectLogin(target, key);
  });

  it('imports an encrypted PKCS#8 key', async () => {
    const text = generateKeyPairSync('ec', { namedCurve: 'P-384' })
      .privateKey.export({ type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase: PASSPHRASE })
      .toString();
    await expectLogin(await startServer(), await engine.keyOperations.importKey(text, PASSPHRASE));
  });
});

describe('polyfills', () => {
  it('gives uuid its random bytes', () => {
    expect(new Set([engine.createUuid(), engine.createUuid()]).size).toBe(2);
  });

  it('returns a Buffer where quick-crypto returns an ArrayBuffer', () => {
    const { publicKey, privateKey } = engine.crypto.generateKeyPairSync('ed25519', {
      publicKeyEncoding: { type: 'spki', format: 'der' },
      privateKeyEncoding: { type: 'pkcs8', format: 'der' },
    });
    const sharedSecret = engine.crypto.decapsulate('key', engine.Buffer.alloc(1088));
    expect([publicKey, privateKey, sharedSecret].map(engine.Buffer.isBuffer)).toEqual([true, true, true]);
  });
});
