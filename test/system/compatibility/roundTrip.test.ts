import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { joinPath } from '../../../src/lib/files/paths';
import { createNodeLocalFileSystem } from '../../support/createNodeLocalFileSystem';
import { connectTransport } from '../../support/servers/connectTransport';
import { hashTree } from '../../support/servers/hashTree';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { runQueuedTransfer } from '../../support/servers/runQueuedTransfer';
import { startLinkProxy } from '../../support/servers/startLinkProxy';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';
import { SERVER_MATRIX } from './serverMatrix';

const track = registerCleanups(afterEach);
const SERVERS = [
  ...SERVER_MATRIX,
  {
    name: 'OpenSSH without SETSTAT',
    start: () => startOpenSshServer({ sftpCommand: 'internal-sftp -P setstat,fsetstat' }),
  },
];
let localDirectory: string;
let expectedHash: string;

beforeAll(async () => {
  localDirectory = await mkdtemp(path.join(tmpdir(), 'twinport-round-trip-'));
  const sitePath = path.join(localDirectory, 'site');
  await mkdir(path.join(sitePath, 'assets', 'empty'), { recursive: true });
  await writeFile(path.join(sitePath, 'large.bin'), randomBytes(9_000_001));
  await writeFile(path.join(sitePath, 'résumé 🚀.txt'), 'text');
  for (let index = 0; index < 60; index += 1) {
    await writeFile(path.join(sitePath, 'assets', `${index}.bin`), randomBytes(index * index * 50));
  }
  expectedHash = await hashTree(sitePath);
});

afterAll(() => rm(localDirectory, { recursive: true }));

it.each(SERVERS)('uploads and downloads a directory on $name', async ({ start }) => {
  const server = track(await start());
  // Transfers take extra channels only on a link with a delay.
  const { port } = track(await startLinkProxy(server.port, { roundTripMs: 10 }));
  const transport = track(await connectTransport(server, { profile: { port } }));
  const fileSystems = { transport, localFileSystem: createNodeLocalFileSystem(localDirectory) };
  const remoteDirectory = await transport.resolvePath('.');
  const downloadDirectory = await mkdtemp(path.join(localDirectory, 'download-'));

  await runQueuedTransfer({
    ...fileSystems,
    direction: 'upload',
    sourcePath: '/documents/site',
    destinationDirectory: remoteDirectory,
  });
  expect(await hashTree(path.join(server.homeDirectory, 'site'))).toBe(expectedHash);

  await runQueuedTransfer({
    ...fileSystems,
    direction: 'download',
    sourcePath: joinPath(remoteDirectory, 'site'),
    destinationDirectory: `/documents/${path.basename(downloadDirectory)}`,
  });
  expect(await hashTree(path.join(downloadDirectory, 'site'))).toBe(expectedHash);
});
