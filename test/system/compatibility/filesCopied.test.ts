import { mkdir, open, readFile, stat, symlink, truncate, utimes, writeFile } from 'node:fs/promises';

import { removeTree } from '../../../src/lib/files/removeTree';
import { walkTree } from '../../../src/lib/files/walkTree';
import { hashTree } from '../../support/servers/hashTree';
import { findProgram, runProgram } from '../../support/servers/programs';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';
import { DIRECTIONS } from '../../support/transfers/QueueFixture';
import { setUpSshdFixtures } from '../../support/transfers/SshdFixture';
import { createBytes, createNames, hashBytes, MIB } from '../../support/transfers/testData';

const FOUR_GIB = 4096 * MIB;
const UNUSUAL_NAMES = [
  'cafe\u0301',
  '📁',
  '-rf',
  'trailing ',
  'new\nline',
  '$(x) `y` \'"\\*',
  'n'.repeat(255),
];

const createFixture = setUpSshdFixtures();

describe.each(DIRECTIONS)('odd files in the %s', (direction) => {
  it('keeps unusual names byte for byte', async () => {
    const fixture = await createFixture(direction);
    for (const name of UNUSUAL_NAMES) await fixture.source.addFile(`site/${name}/${name}`);

    await fixture.runTransfer('site');

    expect(await hashTree(fixture.destination.diskPath)).toBe(await hashTree(fixture.source.diskPath));
  });

  it('keeps empty directories and modification times', async () => {
    const fixture = await createFixture(direction);
    const { source, destination } = fixture;
    await source.addFile('site/a.txt');
    await mkdir(source.getDiskPath('site/empty'));
    const names = ['site/a.txt', 'site/empty', 'site'];
    for (const name of names) await utimes(source.getDiskPath(name), 1e9, 1e9);

    await fixture.runTransfer('site');

    for (const name of names) expect((await stat(destination.getDiskPath(name))).mtimeMs).toBe(1e12);
  });

  it('copies what links point to, and reports broken links, loops and a FIFO', async () => {
    const fixture = await createFixture(direction);
    const { source, destination } = fixture;
    await source.addFile('site/releases/1/app.js', 'code');
    const links = {
      current: 'releases/1',
      main: 'current/app.js',
      broken: 'missing',
      self: 'self',
      up: '..',
    };
    for (const [name, target] of Object.entries(links))
      await symlink(target, source.getDiskPath(`site/${name}`));
    await runProgram(findProgram('mkfifo', 'coreutils'), [source.getDiskPath('site/pipe')]);

    const { status, notes, totalBytes } = await fixture.runTransfer('site');

    expect([status, totalBytes]).toEqual(['completed', 12]);
    expect(await destination.listNames('site')).toEqual(['current', 'main', 'releases']);
    expect(await readFile(destination.getDiskPath('site/current/app.js'), 'utf8')).toBe('code');
    expect(notes.map(({ type, path }) => `${type} ${path}`).sort()).toEqual(
      ['broken', 'pipe', 'self', 'up'].map((name) => `skipped site/${name}`),
    );
  });

  it('carries a file past 4 GiB', async () => {
    const fixture = await createFixture(direction);
    const tail = createBytes(8 * MIB);
    const tailOffset = FOUR_GIB - tail.length / 2;
    const sourcePath = await fixture.source.addFile('disk.img', '');
    const sourceFile = await open(sourcePath, 'r+');
    await sourceFile.write(tail, 0, tail.length, tailOffset).finally(() => sourceFile.close());
    const { id } = await fixture.runUntilReset('disk.img', MIB);

    // The file is sparse up to its tail, so the test extends the partial file instead of sending zeros.
    const stored = fixture.queue.getStoredQueue();
    const [partialName] = await fixture.destination.listNames();
    await truncate(fixture.destination.getDiskPath(partialName!), tailOffset);
    stored.transfers[0]!.checkpoint!.pendingItems[0]!.partial!.offset = tailOffset;
    fixture.startQueue(stored);
    const transfer = await fixture.reconnectAndResume(id);

    const copy = await open(fixture.destination.getDiskPath('disk.img'));
    const { size } = await copy.stat();
    const { buffer } = await copy.read(Buffer.alloc(tail.length), 0, tail.length, tailOffset);
    await copy.close();
    expect([size, transfer.doneBytes]).toEqual([tailOffset + tail.length, tailOffset + tail.length]);
    expect(hashBytes(buffer)).toBe(hashBytes(tail));
  });
});

describe('odd files on the server', () => {
  it('fails a name that is not UTF-8 by name, and copies the rest', async () => {
    const fixture = await createFixture('download');
    await fixture.source.addFile('site/good');
    for (const byte of [0xe8, 0xe9]) {
      await writeFile(
        Buffer.concat([Buffer.from(fixture.source.getDiskPath('site/caf')), Buffer.of(byte)]),
        'x',
      );
    }

    const { status, notes } = await fixture.runTransfer('site');

    expect(status).toBe('failed');
    expect(notes).toMatchObject(
      [0, 1].map(() => ({ type: 'failed', path: expect.stringContaining('site/caf\ufffd') })),
    );
    expect(await fixture.destination.listNames('site')).toEqual(['good']);
  });

  it('reads a file that reports size 0 to its end', async () => {
    const fixture = await createFixture('download');
    await symlink('/proc/version', fixture.source.getDiskPath('version'));

    expect((await fixture.runTransfer('version')).status).toBe('completed');

    const expectedText = await readFile('/proc/version', 'utf8');
    expect(await readFile(fixture.destination.getDiskPath('version'), 'utf8')).toBe(expectedText);
  });

  it('maps and reports names that Android storage cannot keep apart', async () => {
    const fixture = await createFixture('download');
    await fixture.useAndroidStorage();
    const names = ['12:30.log', 'A.txt', 'a.txt'];
    for (const name of names) await fixture.source.addFile(`site/${name}`, name);

    const { status, noteCounts } = await fixture.runTransfer('site');

    const copyNames = await fixture.destination.listNames('site');
    const readCopy = (name: string) => readFile(fixture.destination.getDiskPath(`site/${name}`), 'utf8');
    expect([status, noteCounts.renamed]).toEqual(['completed', 2]);
    expect(await Promise.all(copyNames.map(readCopy))).toEqual(names);
  });
});

describe.each(['remote', 'local'] as const)('deleting %s links', (sideName) => {
  it('removes only a link to a directory, alone or inside a tree', async () => {
    const fixture = await createFixture('upload');
    const side = fixture[sideName];
    const fileSystem = sideName === 'remote' ? fixture.transport : fixture.localFileSystem;
    await side.addFile('shared/kept');
    await side.addFile('site/nested/file');
    await symlink('shared', side.getDiskPath('link'));
    await symlink('../shared', side.getDiskPath('site/link'));
    await symlink('loop', side.getDiskPath('site/loop'));
    expect(await walkTree(fileSystem, [await fileSystem.stat(`${side.path}/site`)])).toHaveLength(5);

    await removeTree(fileSystem, `${side.path}/link`);
    await removeTree(fileSystem, `${side.path}/site`);

    expect([await side.listNames(), await side.listNames('shared')]).toEqual([['shared'], ['kept']]);
  });
});

describe('a server that allows few open files', () => {
  const createLimitedFixture = setUpSshdFixtures(() => {
    const sftpServerPath = findProgram('sftp-server', 'openssh-sftp-server');
    return startOpenSshServer({ sftpCommand: `ulimit -n 24; ${sftpServerPath}` });
  });

  it.each(DIRECTIONS)('completes the %s of a wide tree', async (direction) => {
    const fixture = await createLimitedFixture(direction);
    for (const name of createNames(100)) await fixture.source.addFile(`site/${name}.d/${name}`);

    expect(await fixture.runTransfer('site')).toMatchObject({
      status: 'completed',
      doneFileCount: 100,
      notes: [],
    });
    expect(await hashTree(fixture.destination.diskPath)).toBe(await hashTree(fixture.source.diskPath));
  });
});
