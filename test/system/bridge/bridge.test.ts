import { once } from 'node:events';

import { WebSocket } from 'ws';

import { connectToBridge } from '../../../dev/bridge/connectToBridge';
import { startBridgeServer, type BridgeServer } from '../../../dev/bridge/startBridgeServer';
import { KeyError } from '../../../src/lib/keys/KeyOperations';
import { describeFileSystemContract } from '../../contracts/fileSystemContract';
import { createConnectOptions, createProfile } from '../../support/servers/connectTransport';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';

const ORIGIN = 'http://localhost:8081';

let bridge: BridgeServer;

beforeAll(async () => {
  bridge = await startBridgeServer([ORIGIN]);
});

afterAll(() => bridge.close());

function connectClient() {
  return connectToBridge(new WebSocket(bridge.url, { origin: ORIGIN }));
}

describe('the bridge', () => {
  it('listens on loopback', () => {
    expect(new URL(bridge.url).hostname).toBe('127.0.0.1');
  });

  it('refuses a wrong token', async () => {
    const socket = new WebSocket(new URL('/wrong-token', bridge.url), { origin: ORIGIN });
    await expect(once(socket, 'open')).rejects.toThrow('401');
  });

  it.each(['http://localhost:8082', 'https://other.example.test', undefined])(
    'refuses the Origin %s',
    async (origin) => {
      await expect(once(new WebSocket(bridge.url, { origin }), 'open')).rejects.toThrow('401');
    },
  );

  it('keeps the class and the reason of a KeyError', async () => {
    const keyImport = (await connectClient()).keyOperations.importKey('not a key');
    await expect(keyImport).rejects.toBeInstanceOf(KeyError);
    await expect(keyImport).rejects.toMatchObject({ reason: 'unsupportedFormat' });
  });
});

describeFileSystemContract('OpenSSH through the bridge', { hasSymlinks: false, hasModes: true }, async () => {
  const server = await startOpenSshServer();
  const transport = (await connectClient()).createTransport();
  await transport.connect(createProfile(server), async () => {}, createConnectOptions(server));
  const directoryPath = `${await transport.resolvePath('.')}/contract`;
  await transport.mkdir(directoryPath);
  return { fileSystem: transport, directoryPath, dispose: () => server.stop() };
});
