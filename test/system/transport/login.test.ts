import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ConnError } from '../../../src/lib/errors';
import { KEY_TYPES } from '../../../src/lib/keys/KeyOperations';
import type { HostKey, SshProfile } from '../../../src/lib/ssh/SshTransport';
import { getSha256, readContent, writeContent } from '../../contracts/streams';
import { connectTransport, createProfile } from '../../support/servers/connectTransport';
import { generateKeyFile } from '../../support/servers/generateKeyFile';
import { findFreePort } from '../../support/servers/listenOnLoopback';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startDropbearServer } from '../../support/servers/startDropbearServer';
import { startLinkProxy } from '../../support/servers/startLinkProxy';
import { type OpenSshServer, startOpenSshServer } from '../../support/servers/startOpenSshServer';

const track = registerCleanups(afterEach);

async function getPresentedKey(server: OpenSshServer, trustedKeyTypes: string[]) {
  let presentedKey: HostKey | undefined;
  const onHostKey = async (hostKey: HostKey) => void (presentedKey = hostKey);
  track(await connectTransport(server, { profile: { trustedKeyTypes }, onHostKey }));
  return presentedKey!;
}

describe('keys and algorithms', () => {
  it.each(KEY_TYPES)('logs in with an %s key', async (keyType) => {
    const server = track(await startOpenSshServer());
    const userKey = await generateKeyFile(path.join(server.homeDirectory, 'key'), keyType);
    await writeFile(server.authorizedKeysPath, userKey.publicKey);
    const transport = track(await connectTransport({ ...server, userKey }));
    expect(await transport.resolvePath('.')).toBe(server.homeDirectory);
  });

  it('negotiates a trusted host key type first, with the fingerprint of ssh-keygen', async () => {
    const server = track(await startOpenSshServer({ hostKeyTypes: [...KEY_TYPES] }));
    for (const hostKey of server.hostKeys) {
      expect(hostKey).toMatchObject(await getPresentedKey(server, [hostKey.keyType]));
    }
    expect((await getPresentedKey(server, [])).keyType).toBe('ssh-ed25519');
  });

  it('presents a key of a new type if the server has lost the trusted one', async () => {
    const server = track(await startOpenSshServer());
    expect((await getPresentedKey(server, ['ssh-rsa'])).keyType).toBe('ssh-ed25519');
  });

  it.each([
    'KexAlgorithms curve25519-sha256',
    'KexAlgorithms ecdh-sha2-nistp256',
    'KexAlgorithms diffie-hellman-group-exchange-sha256,diffie-hellman-group14-sha256',
    'KexAlgorithms diffie-hellman-group16-sha512',
    'Ciphers aes256-gcm@openssh.com',
  ])('connects with %s', async (configLine) => {
    const server = track(await startOpenSshServer({ configLines: [configLine] }));
    expect(await track(await connectTransport(server)).stat('/')).toMatchObject({ kind: 'dir' });
  });

  it('reports a disconnect for too many attempts as a failed login', async () => {
    const server = track(await startOpenSshServer({ configLines: ['MaxAuthTries 1'] }));
    await writeFile(server.authorizedKeysPath, '');
    await expect(connectTransport(server)).rejects.toMatchObject({
      message: `Authentication failed for ${server.username} (publickey)`,
      detail: `127.0.0.1:${server.port} · Too many authentication failures`,
    });
  });
});

it('logs in to Dropbear with the right password only', async () => {
  const password = `pässword ${randomBytes(16).toString('hex')}`;
  const { host, port, username, homeDirectory } = track(await startDropbearServer(password));
  await expect(connectTransport({ host, port, username, password: 'wrong' })).rejects.toThrow(
    `Authentication failed for ${username} (password)`,
  );
  expect(await track(await connectTransport({ host, port, username, password })).resolvePath('.')).toBe(
    homeDirectory,
  );
});

describe('jump hosts', () => {
  /** Connects to the last of `servers` through the others, of which the first is reached at `firstPort`. */
  function connectThroughChain(servers: OpenSshServer[], overrides = {}, firstPort = servers[0].port) {
    let profile: SshProfile | undefined;
    for (const [index, server] of servers.entries()) {
      profile = createProfile(server, {
        id: `${index}`,
        jumpHost: profile,
        port: index === 0 ? firstPort : server.port,
      });
    }
    return connectTransport(servers.at(-1)!, {
      profile,
      getCredential: async ({ hop }) => ({
        type: 'privateKey',
        privateKey: servers[Number(hop.id)].userKey.privateKey,
      }),
      ...overrides,
    });
  }

  async function startServers(count: number, configLines: string[] = []) {
    return Promise.all(
      Array.from({ length: count }, async () => track(await startOpenSshServer({ configLines }))),
    );
  }

  it('verifies each hop of a chain under its own address, and reaches the last', async () => {
    const servers = await startServers(3);
    const verifiedKeys: [number, string][] = [];
    const onHostKey = async (hostKey: HostKey, hop: SshProfile) =>
      void verifiedKeys.push([hop.port, hostKey.fingerprintSha256]);

    const transport = track(await connectThroughChain(servers, { onHostKey }));

    expect(verifiedKeys).toEqual(servers.map(({ port, hostKeys }) => [port, hostKeys[0].fingerprintSha256]));
    expect(await transport.resolvePath('.')).toBe(servers[2].homeDirectory);
  });

  it('does not contact the destination if the key of the jump host is refused', async () => {
    const servers = await startServers(2);
    const error = new ConnError('HOSTKEY_MISMATCH', 'Changed', '');
    await expect(connectThroughChain(servers, { onHostKey: () => Promise.reject(error) })).rejects.toBe(
      error,
    );
    expect(servers[1].getLog()).toBe('');
  });

  it('names the destination that refuses the connection', async () => {
    const [jumpServer] = await startServers(1);
    const port = await findFreePort();
    await expect(connectThroughChain([jumpServer, { ...jumpServer, port }])).rejects.toMatchObject({
      code: 'REFUSED',
      message: `Connection refused at 127.0.0.1:${port} — is sshd running?`,
      detail: expect.stringContaining(`Through 127.0.0.1:${jumpServer.port}`),
    });
  });

  it('says that the jump host forbids forwarding', async () => {
    const servers = await startServers(2, ['AllowTcpForwarding no']);
    await expect(connectThroughChain(servers)).rejects.toThrow('does not allow forwarding');
  });

  it('reports the loss of the jump host once', async () => {
    const servers = await startServers(2);
    const proxy = track(await startLinkProxy(servers[0].port));
    const onConnectionLost = jest.fn();
    const transport = track(await connectThroughChain(servers, { onConnectionLost }, proxy.port));
    proxy.reset();
    await expect(transport.stat('/')).rejects.toMatchObject({ code: 'NETWORK_LOST' });
    expect(onConnectionLost).toHaveBeenCalledTimes(1);
  });

  it('moves a large file both ways', async () => {
    const servers = await startServers(2);
    const transport = track(await connectThroughChain(servers));
    const content = randomBytes(12_000_000);
    const filePath = path.join(servers[1].homeDirectory, 'a');
    await writeContent(transport, filePath, content, { expectedSize: content.length });
    expect(getSha256(await readContent(transport, filePath, { expectedSize: content.length }))).toBe(
      getSha256(content),
    );
  });
});
