import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { FileError } from '../../../src/lib/files/FileError';
import type { FileEntry } from '../../../src/lib/files/FileSystem';
import { getPartialName } from '../../../src/lib/files/partialNames';
import { MAX_NOTE_COUNT } from '../../../src/lib/transfers/Transfer';
import { createQueueFixture, DIRECTIONS } from '../../support/transfers/QueueFixture';
import { createNames } from '../../support/transfers/testData';

const UNREADABLE = { owner: ROOT_ACCOUNT, mode: 0o600 };

describe.each(DIRECTIONS)('a directory %s', (direction) => {
  it('copies the tree with its empty directories, totals and dates', async () => {
    const fixture = await createQueueFixture(direction);
    const { source, destination } = fixture;
    source.addFile('site/index.html', '12345');
    source.addFile('site/css/a.css', '123');
    source.tree.addDirectory(source.getPath('site/empty/deeper'));
    source.tree.addDirectory(source.getPath('site/css'), { modifiedAt: 5000 });

    const transfer = await fixture.runTransfer('site');

    expect(transfer).toMatchObject({ status: 'completed', totalBytes: 8, doneBytes: 8, totalFileCount: 2 });
    expect(destination.hashTree()).toEqual(source.hashTree());
    expect(destination.getNode('site/css')?.modifiedAt).toBe(5000);
  });

  it('copies the rest around unreadable items, lists them, and fetches only them on resume', async () => {
    const fixture = await createQueueFixture(direction);
    const { source, destination } = fixture;
    source.addFile('site/a');
    const secretFile = source.addFile('site/b', 'secret', UNREADABLE);
    source.addFile('site/c/inner');
    const secretDirectory = source.tree.addDirectory(source.getPath('site/c'), UNREADABLE);
    source.addFile('site/d');

    const transfer = await fixture.runTransfer('site');

    expect(transfer.error).toMatchObject({ code: 'PERMISSION', message: '2 items could not be copied' });
    expect(transfer.notes.map(({ message }) => message).sort()).toEqual([
      `Permission denied: cannot list ${source.getPath('site/c')}`,
      `Permission denied: cannot read ${source.getPath('site/b')}`,
    ]);
    expect(destination.listPaths()).toEqual(['site/', 'site/a', 'site/d']);

    secretFile.mode = secretDirectory.mode = 0o755;
    destination.calls = [];
    expect(await fixture.resumeTransfer(transfer.id)).toMatchObject({
      status: 'completed',
      doneFileCount: 4,
    });
    expect(destination.hashTree()).toEqual(source.hashTree());
    expect(destination.countCalls('writeStream')).toBe(2);
  });

  it('reports a directory that cannot be created once, not for each file in it', async () => {
    const fixture = await createQueueFixture(direction);
    for (const name of createNames(5)) fixture.source.addFile(`site/locked/new/${name}`);
    fixture.destination.tree.addDirectory(fixture.destination.getPath('site/locked'), { mode: 0o555 });

    const { notes } = await fixture.runTransfer('site');

    expect(notes).toMatchObject([{ type: 'failed', path: 'site/locked/new' }]);
  });

  it('caps the list of notes, with failures first, and keeps the counts', async () => {
    const fixture = await createQueueFixture(direction);
    const { source } = fixture;
    for (const name of createNames(500)) source.tree.addSpecial(source.getPath(`site/${name}`));
    source.addFile('site/z', 'secret', UNREADABLE);

    const { notes, noteCounts } = await fixture.runTransfer('site');

    expect(notes).toHaveLength(MAX_NOTE_COUNT);
    expect(notes[0]).toMatchObject({ type: 'failed', path: 'site/z' });
    expect(noteCounts).toMatchObject({ failed: 1, skipped: 500 });
  });

  it('leaves out the partial file of another transfer', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile(`site/${getPartialName('0123456789ab', 0)}`);

    await fixture.runTransfer('site');

    expect(fixture.destination.listPaths()).toEqual(['site/']);
  });

  it('copies a file whose name only resembles that of a partial file', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('site/.twinport-notes.part');

    await fixture.runTransfer('site');

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('delivers to a directory that cannot be listed', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('inbox/a');
    fixture.destination.tree.addDirectory(fixture.destination.getPath('inbox'), { mode: 0o333 });

    expect((await fixture.runTransfer('inbox')).status).toBe('completed');
    expect(fixture.destination.readText('inbox/a')).toBe('inbox/a');
  });
});

describe('odd servers', () => {
  it('writes nothing outside the destination for a listing with `..` or a slash', async () => {
    const fixture = await createQueueFixture('download');
    fixture.source.addFile('site/good');
    fixture.source.addFile('secret');
    fixture.source.intercept = async ({ method }, proceed) => {
      const result = await proceed();
      if (method !== 'listDir') return result;
      const [entry] = result as FileEntry[];
      const names = ['..', '.', '', '../secret', '/etc/passwd'];
      return [
        entry,
        ...names.map((name) => ({ ...entry, name, path: `${fixture.source.path}/site/${name}` })),
      ];
    };

    await fixture.runTransfer('site');

    expect(fixture.destination.listPaths()).toEqual(['site/', 'site/good']);
    expect(fixture.localFileSystem.tree.listNames('/')).toEqual(['documents']);
  });

  it('copies a file once, under its own name, if a changing directory lists it twice', async () => {
    const fixture = await createQueueFixture('download');
    fixture.source.addFile('site/a.txt');
    fixture.source.intercept = async ({ method }, proceed) => {
      const result = await proceed();
      return method === 'listDir' ? [result, result].flat() : result;
    };

    await fixture.runTransfer('site');

    expect(fixture.destination.listPaths()).toEqual(['site/', 'site/a.txt']);
  });

  it('refuses a selected entry named `..`', async () => {
    const { queue, remote } = await createQueueFixture('download');
    const entry = { name: '..', path: remote.getPath('..'), kind: 'dir', size: 0, modifiedAt: 0 } as const;
    const request = {
      sessionId: 'session',
      direction: 'download',
      destinationDirectory: '/documents',
    } as const;
    expect(() => queue.enqueue({ ...request, entries: [entry] })).toThrow('Name not supported');
  });

  it.each([
    ['0 (/proc)', 0],
    ['4096 (/sys)', 4096],
  ])('copies the real content of a file that reports the size %s', async (_label, size) => {
    const fixture = await createQueueFixture('download');
    fixture.source.addFile('status', 'Name: sshd');
    fixture.source.intercept = async ({ method }, proceed) =>
      method === 'stat' ? { ...((await proceed()) as FileEntry), size } : proceed();

    const transfer = await fixture.runTransfer('status');

    expect(transfer).toMatchObject({ status: 'completed', doneBytes: 10, totalBytes: 10 });
    expect(fixture.destination.readText('status')).toBe('Name: sshd');
  });

  it('fails a file whose stream ends before its size', async () => {
    const fixture = await createQueueFixture('download');
    fixture.source.addFile('a.txt', 'content');
    fixture.source.intercept = async ({ method }, proceed) =>
      method === 'readStream.read' ? null : proceed();

    expect((await fixture.runTransfer('a.txt')).error?.detail).toBe('It ended after 0 of 7 bytes');
    expect(fixture.destination.listPaths()).toEqual([]);
  });

  it('completes a new file and an overwrite, with its mode, if SETSTAT is refused', async () => {
    const fixture = await createQueueFixture('upload', { conflictPolicy: 'overwrite' });
    fixture.source.addFile('new.txt');
    fixture.source.addFile('old.txt');
    fixture.destination.addFile('old.txt', 'old', { mode: 0o640 });
    fixture.server.tree.onOperation = (operation, path) => {
      if (operation === 'change') throw new FileError('unsupported', operation, path, '');
    };

    await fixture.runTransfer('new.txt', 'old.txt');

    expect(fixture.getStatuses()).toEqual(['completed', 'completed']);
    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
    expect(fixture.destination.getNode('old.txt')?.mode).toBe(0o640);
  });
});

describe('a destination with name rules', () => {
  async function createAndroidFixture() {
    const fixture = await createQueueFixture('download', { conflictPolicy: 'overwrite' });
    fixture.localFileSystem.nameRules = { reservedCharacters: ':*?"<>|\\', isCaseSensitive: false };
    return fixture;
  }

  it('maps reserved characters and reports it', async () => {
    const fixture = await createAndroidFixture();
    fixture.source.addFile('logs?/12:30.log');

    const { notes, destPath } = await fixture.runTransfer('logs?');

    expect(fixture.destination.listPaths()).toEqual(['logs？/', 'logs？/12：30.log']);
    expect(destPath).toBe('/documents/logs？');
    expect(notes).toContainEqual({
      type: 'renamed',
      path: 'logs?/12:30.log',
      message: 'Saved as 12：30.log',
    });
  });

  it('keeps names that differ only in case apart, under the same names each time', async () => {
    const fixture = await createAndroidFixture();
    fixture.source.addFile('site/A.txt', 'upper');
    fixture.source.addFile('site/a.txt', 'lower');

    const { noteCounts } = await fixture.runTransfer('site');
    await fixture.runTransfer('site');

    const paths = fixture.destination.listPaths('site/');
    expect(paths).toEqual(['site/A.txt', expect.stringMatching(/^site\/a \([0-9a-f]{8}\)\.txt$/)]);
    expect(paths.map((path) => fixture.destination.readText(path))).toEqual(['upper', 'lower']);
    expect(noteCounts.renamed).toBe(1);
  });

  it('keeps such names apart across two transfers', async () => {
    const fixture = await createAndroidFixture();
    fixture.source.addFile('A.txt', 'upper');
    fixture.source.addFile('a.txt', 'lower');

    await fixture.runTransfer('A.txt', 'a.txt');

    const texts = fixture.destination.listPaths().map((path) => fixture.destination.readText(path));
    expect(texts).toEqual(['upper', 'lower']);
    expect(fixture.destination.listPaths()).not.toContain('a.txt');
  });
});
