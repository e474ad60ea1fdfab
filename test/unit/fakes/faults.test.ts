import { CHANGED_HOST_KEY, FakeServer } from '../../../dev/fakes/FakeServer';
import { FakeSshTransport } from '../../../dev/fakes/FakeSshTransport';
import { MemoryLocalFileSystem } from '../../../dev/fakes/MemoryLocalFileSystem';
import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { readContent, writeContent } from '../../contracts/streams';
import { connectToFakeServer, FAKE_PROFILE } from '../../support/connectToFakeServer';

const FILE_PATH = '/home/deploy/dump.sql';

function createServer(fields: Partial<FakeServer> = {}) {
  const server = Object.assign(new FakeServer(), fields);
  server.tree.addFile(FILE_PATH, { size: 1_000_000 });
  return server;
}

describe('FakeServer', () => {
  it.each(['DNS', 'REFUSED', 'TIMEOUT', 'PROTOCOL', 'AUTH_FAILED'] as const)(
    'fails with %s on request',
    async (failure) => {
      await expect(connectToFakeServer(createServer({ failure }))).rejects.toMatchObject({
        code: failure,
        detail: expect.stringContaining('srv.example.test:22'),
      });
    },
  );

  it('presents another host key for HOSTKEY_MISMATCH', async () => {
    const transport = new FakeSshTransport(createServer({ failure: 'HOSTKEY_MISMATCH' }));
    const options = { getCredential: jest.fn(), answerChallenge: jest.fn() };
    const attempt = transport.connect(FAKE_PROFILE, (hostKey) => Promise.reject(hostKey), options);
    await expect(attempt).rejects.toEqual(CHANGED_HOST_KEY);
  });

  it('refuses a wrong one-time code', async () => {
    const attempt = connectToFakeServer(createServer({ oneTimeCode: '123456' }), {
      answerChallenge: async () => ['0'],
    });
    await expect(attempt).rejects.toMatchObject({ code: 'AUTH_FAILED' });
  });

  it('drops the connection at dropOffset, once', async () => {
    const server = createServer({ dropOffset: 500_000 });
    const firstRead = readContent(await connectToFakeServer(server), FILE_PATH);
    await expect(firstRead).rejects.toMatchObject({ code: 'NETWORK_LOST' });
    expect(await readContent(await connectToFakeServer(server), FILE_PATH)).toHaveLength(1_000_000);
  });

  it('holds a stream until it is released', async () => {
    const server = createServer();
    const transport = await connectToFakeServer(server);
    const onRead = jest.fn();
    server.holdStreams(1);
    const read = readContent(transport, FILE_PATH).then(onRead);
    await new Promise(setImmediate);
    expect(onRead).not.toHaveBeenCalled();
    server.releaseStreams('dump.sql');
    await read;
    expect(onRead).toHaveBeenCalled();
  });

  it('fails a write past its capacity with NO_SPACE', async () => {
    const server = createServer();
    server.tree.capacityBytes = 1_000_002;
    const write = writeContent(await connectToFakeServer(server), '/home/deploy/new', 'abc');
    await expect(write).rejects.toMatchObject({ code: 'NO_SPACE' });
  });

  it("denies a write in another account's directory", async () => {
    const server = createServer();
    server.tree.addDirectory('/etc', { owner: ROOT_ACCOUNT });
    const transport = await connectToFakeServer(server);
    await expect(transport.mkdir('/etc/new')).rejects.toThrow('Permission denied: cannot create /etc/new');
  });
});

describe('MemoryLocalFileSystem', () => {
  it('fails with accessLost under a root whose grant was revoked', async () => {
    const fileSystem = new MemoryLocalFileSystem();
    const { uri } = fileSystem.addGrant('Projects');
    await fileSystem.mountRoot('root-id', uri);
    fileSystem.revokeGrant(uri);
    await expect(fileSystem.listDir('/root-id')).rejects.toMatchObject({ reason: 'accessLost' });
  });
});
