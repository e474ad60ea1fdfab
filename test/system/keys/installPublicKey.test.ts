import { chmod, lstat, readdir, readFile, rename, rm, stat, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { installPublicKey } from '@/lib/keys/installPublicKey';
import type { SshTransport } from '@/lib/ssh/SshTransport';

import { connectTransport } from '../../support/servers/connectTransport';
import { type OpenSshServer, startOpenSshServer } from '../../support/servers/startOpenSshServer';

let server: OpenSshServer;
let transport: SshTransport;
let sshDirectory: string;
let publicKey: string;
let privateKey: string;

// The first login uses the server's own test key, since a password needs a system account.
beforeEach(async () => {
  server = await startOpenSshServer();
  transport = await connectTransport(server);
  sshDirectory = path.dirname(server.authorizedKeysPath);
  const material = await keyOperations.generateKey('phone');
  publicKey = material.publicKey;
  privateKey = await keyOperations.unlockKey(material.secret);
});

afterEach(async () => {
  transport.disconnect();
  await server.stop();
});

const readModes = () =>
  Promise.all(
    [sshDirectory, server.authorizedKeysPath].map(async (entryPath) => (await stat(entryPath)).mode & 0o777),
  );

async function logIn(loginKey: string) {
  (await connectTransport({ ...server, userKey: { privateKey: loginKey } })).disconnect();
}

test('turns a refused key into an accepted one, and creates ~/.ssh with the modes that sshd needs', async () => {
  await rm(sshDirectory, { recursive: true });
  await expect(logIn(privateKey)).rejects.toMatchObject({ code: 'AUTH_FAILED' });

  await installPublicKey(transport, publicKey);

  await expect(logIn(privateKey)).resolves.toBeUndefined();
  expect(await readModes()).toEqual([0o700, 0o600]);
  expect(await readdir(sshDirectory)).toEqual(['authorized_keys']);
});

test('keeps a last key that has no line break working', async () => {
  await writeFile(server.authorizedKeysPath, server.userKey.publicKey);
  await installPublicKey(transport, publicKey);
  await expect(Promise.all([logIn(privateKey), logIn(server.userKey.privateKey)])).resolves.toHaveLength(2);
});

test('adds the key once', async () => {
  expect(await installPublicKey(transport, publicKey)).toBe('added');
  expect(await installPublicKey(transport, publicKey)).toBe('alreadyPresent');
  expect(await readFile(server.authorizedKeysPath, 'utf8')).toBe(
    `${server.userKey.publicKey}\n${publicKey}\n`,
  );
});

test('corrects modes that let others write', async () => {
  await Promise.all([chmod(sshDirectory, 0o775), chmod(server.authorizedKeysPath, 0o666)]);
  await installPublicKey(transport, publicKey);
  expect(await readModes()).toEqual([0o700, 0o600]);
});

test('writes through a symlinked authorized_keys', async () => {
  const targetPath = path.join(server.homeDirectory, 'managed_keys');
  await rename(server.authorizedKeysPath, targetPath);
  await symlink(targetPath, server.authorizedKeysPath);
  await installPublicKey(transport, publicKey);
  expect((await lstat(server.authorizedKeysPath)).isSymbolicLink()).toBe(true);
  expect(await readFile(targetPath, 'utf8')).toContain(publicKey);
});
