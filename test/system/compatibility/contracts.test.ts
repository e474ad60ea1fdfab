import { symlink } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createNodeSocket } from '../../../dev/bridge/createNodeSocket';
import { joinPath } from '../../../src/lib/files/paths';
import { createSsh2Transport } from '../../../src/lib/ssh/createSsh2Transport';
import type { SshTransport } from '../../../src/lib/ssh/SshTransport';
import { describeFileSystemContract } from '../../contracts/fileSystemContract';
import { describeSshTransportContract } from '../../contracts/sshTransportContract';
import { connectTransport, createProfile } from '../../support/servers/connectTransport';
import { generateKeyFile, type KeyFile } from '../../support/servers/generateKeyFile';
import { startLinkProxy } from '../../support/servers/startLinkProxy';
import type { TestServer } from '../../support/servers/TestServer';
import { SERVER_MATRIX } from './serverMatrix';

describe.each(SERVER_MATRIX)('$name', ({ name, start, hasShell, features }) => {
  let server: TestServer;
  let sharedTransport: SshTransport;
  let unauthorizedKey: KeyFile;

  beforeAll(async () => {
    server = await start();
    sharedTransport = await connectTransport(server);
    unauthorizedKey = await generateKeyFile(path.join(server.homeDirectory, 'unauthorized_key'));
  });

  afterAll(async () => {
    sharedTransport?.disconnect();
    await server?.stop();
  });

  describeSshTransportContract(name, { hasShell }, async () => {
    const proxy = await startLinkProxy(server.port);
    const { keyType, fingerprintSha256 } = server.hostKeys[0];
    return {
      transport: createSsh2Transport(createNodeSocket),
      profile: createProfile(server, { port: proxy.port }),
      hostKey: { keyType, fingerprintSha256 },
      credential: { type: 'privateKey', privateKey: server.userKey.privateKey },
      wrongCredential: { type: 'privateKey', privateKey: unauthorizedKey.privateKey },
      dropConnection: proxy.reset,
      dispose: proxy.stop,
    };
  });

  describeFileSystemContract(name, features, async () => {
    const directoryPath = joinPath(await sharedTransport.resolvePath('.'), randomUUID());
    await sharedTransport.mkdir(directoryPath);
    return { fileSystem: sharedTransport, directoryPath, createSymlink: symlink };
  });
});
