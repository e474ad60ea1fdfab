import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { getSha256 } from '../../contracts/streams';
import { runQueuedTransfer } from '../../support/servers/runQueuedTransfer';
import { createFixture, type Fixture } from './createFixture';

let fixture: Fixture;
let server: MemoryFileSystem;

function runTransfer(direction: 'upload' | 'download', sourcePath: string, destinationDirectory: string) {
  const localFileSystem = fixture.fileSystem;
  return runQueuedTransfer({
    transport: server,
    localFileSystem,
    direction,
    sourcePath,
    destinationDirectory,
  });
}

describe('the transfer queue on a Storage Access Framework root', () => {
  beforeEach(async () => {
    fixture = await createFixture('saf');
    server = new MemoryFileSystem();
    await server.mkdir('/site');
  });

  afterEach(() => {
    jest.restoreAllMocks();
    fixture.dispose();
  });

  it('downloads and uploads a file unchanged', async () => {
    const content = randomBytes(2_500_000);
    server.tree.addFile('/data.bin', content);

    await runTransfer('download', '/data.bin', '/root');
    await runTransfer('upload', '/root/data.bin', '/site');

    expect(getSha256(server.tree.readBytes('/site/data.bin'))).toBe(getSha256(content));
    expect(fs.readdirSync(fixture.rootPath)).toEqual(['data.bin']);
    expect(fixture.native.getOpenFileCount()).toBe(0);
  });

  it('keeps every file whose name the provider would change or merge', async () => {
    const names = ['12:00.log', '12_00.log', 'A.txt', 'a.txt', 'line\nbreak'];
    for (const name of names) server.tree.addFile(`/site/${name}`, name);

    await runTransfer('download', '/site', '/root');

    const sitePath = path.join(fixture.rootPath, 'site');
    const contents = fs
      .readdirSync(sitePath)
      .map((name) => fs.readFileSync(path.join(sitePath, name), 'utf8'));
    expect(contents.sort()).toEqual(names);
  });

  it('makes a number of listings that does not depend on the file count', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(0);
    for (let index = 0; index < 300; index++) server.tree.addFile(`/site/${index}.txt`, 'x');
    const listDocuments = jest.spyOn(fixture.native, 'listDocuments');

    await runTransfer('download', '/site', '/root');

    expect(fs.readdirSync(path.join(fixture.rootPath, 'site'))).toHaveLength(300);
    expect(listDocuments.mock.calls.length).toBeLessThanOrEqual(4);
  });
});
