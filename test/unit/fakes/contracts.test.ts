import { FAKE_HOST_KEY, FAKE_PASSWORD, FakeServer } from '../../../dev/fakes/FakeServer';
import { FakeSshTransport } from '../../../dev/fakes/FakeSshTransport';
import { MemoryLocalFileSystem } from '../../../dev/fakes/MemoryLocalFileSystem';
import { describeFileSystemContract } from '../../contracts/fileSystemContract';
import { describeSshTransportContract } from '../../contracts/sshTransportContract';
import { connectToFakeServer, FAKE_PROFILE } from '../../support/connectToFakeServer';

describeSshTransportContract('FakeSshTransport', { hasShell: true }, () => {
  const server = new FakeServer();
  return {
    transport: new FakeSshTransport(server),
    profile: FAKE_PROFILE,
    hostKey: FAKE_HOST_KEY,
    credential: { type: 'password', password: FAKE_PASSWORD },
    wrongCredential: { type: 'password', password: 'wrong' },
    dropConnection: () => server.dropConnections(),
  };
});

describeFileSystemContract('FakeSshTransport', { hasSymlinks: true, hasModes: true }, async () => {
  const server = new FakeServer();
  return {
    fileSystem: await connectToFakeServer(server),
    directoryPath: server.homePath,
    createSymlink: (target, path) => server.tree.addSymlink(path, target),
  };
});

describeFileSystemContract('MemoryLocalFileSystem', { hasSymlinks: true, hasModes: false }, async () => {
  const fileSystem = new MemoryLocalFileSystem();
  await fileSystem.mountRoot('root-id', fileSystem.addGrant('Projects').uri);
  return {
    fileSystem,
    directoryPath: '/root-id',
    createSymlink: (target, path) => fileSystem.tree.addSymlink(path, target),
  };
});
