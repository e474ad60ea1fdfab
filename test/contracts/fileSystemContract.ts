import { randomBytes } from 'node:crypto';

import { CancelledError } from '../../src/lib/errors';
import { FileError, type FileErrorReason } from '../../src/lib/files/FileError';
import type { FileEntry, FileSystem } from '../../src/lib/files/FileSystem';
import { joinPath } from '../../src/lib/files/paths';
import { getSha256, readContent, writeContent } from './streams';

export interface FileSystemFixture {
  fileSystem: FileSystem;
  /** An empty, writable directory whose path contains no symlink. */
  directoryPath: string;
  /** Required with `hasSymlinks`. `path` is a path of `fileSystem`. */
  createSymlink?: (target: string, path: string) => void | Promise<void>;
  dispose?: () => void | Promise<void>;
}

export interface FileSystemFeatures {
  hasSymlinks: boolean;
  /** Entries report `mode`, and `setAttributes` changes it. */
  hasModes: boolean;
  /** If false, setting `modifiedAt` must fail with `unsupported`. Defaults to true. */
  canSetModifiedAt?: boolean;
  /** If false, writing at an offset must fail with `unsupported`. Defaults to true. */
  canSeek?: boolean;
}

async function expectFileError(promise: Promise<unknown>, reason: FileErrorReason) {
  await expect(promise).rejects.toBeInstanceOf(FileError);
  await expect(promise).rejects.toMatchObject({ reason });
}

/** Declares the tests that every FileSystem must pass. `createFixture` runs before each test. */
export function describeFileSystemContract(
  name: string,
  { hasSymlinks, hasModes, canSetModifiedAt = true, canSeek = true }: FileSystemFeatures,
  createFixture: () => FileSystemFixture | Promise<FileSystemFixture>,
) {
  describe(`FileSystem contract: ${name}`, () => {
    let fixture: FileSystemFixture;
    let fileSystem: FileSystem;

    const getPath = (entryName: string) => joinPath(fixture.directoryPath, entryName);
    const writeFile = (entryName: string, content: string | Uint8Array = '') =>
      writeContent(fileSystem, getPath(entryName), content);
    const readText = async (entryName: string) => String(await readContent(fileSystem, getPath(entryName)));
    const listNames = async () =>
      (await fileSystem.listDir(fixture.directoryPath)).map((entry) => entry.name).sort();

    beforeEach(async () => {
      fixture = await createFixture();
      fileSystem = fixture.fileSystem;
    });

    afterEach(() => fixture.dispose?.());

    describe('listDir and stat', () => {
      it('lists an empty directory without "." or ".."', async () => {
        expect(await listNames()).toEqual([]);
      });

      it('describes files and directories', async () => {
        await writeFile('a.txt', 'hello');
        await fileSystem.mkdir(getPath('logs'));
        const file = { name: 'a.txt', path: getPath('a.txt'), kind: 'file', size: 5 };
        const directory = { name: 'logs', path: getPath('logs'), kind: 'dir' };

        const entries = await fileSystem.listDir(fixture.directoryPath);

        expect(entries.sort((a, b) => a.name.localeCompare(b.name))).toMatchObject([file, directory]);
        expect(await fileSystem.stat(file.path)).toMatchObject(file);
        expect(await fileSystem.stat(directory.path)).toMatchObject(directory);
      });

      it('reports modification times in milliseconds', async () => {
        await writeFile('a.txt');
        const { modifiedAt } = await fileSystem.stat(getPath('a.txt'));
        expect(Math.abs(modifiedAt - Date.now())).toBeLessThan(600_000);
      });

      it('keeps names with spaces, quotes and non-ASCII characters', async () => {
        const names = ['-rf', '.hidden', "it's $(a) 100% #1", 'résumé 日本語 🚀.txt'];
        await Promise.all(names.map((entryName) => writeFile(entryName, entryName)));
        expect(await listNames()).toEqual(names);
        expect(await Promise.all(names.map(readText))).toEqual(names);
      });

      it('passes every entry to onEntries once', async () => {
        await Promise.all(['a', 'b', 'c'].map((entryName) => writeFile(entryName)));
        const batches: FileEntry[][] = [];
        await fileSystem.listDir(fixture.directoryPath, { onEntries: (entries) => batches.push(entries) });
        expect(batches.flatMap((entries) => entries.map((entry) => entry.name)).sort()).toEqual([
          'a',
          'b',
          'c',
        ]);
      });

      it('rejects an aborted listing with a CancelledError', async () => {
        const controller = new AbortController();
        const listing = fileSystem.listDir(fixture.directoryPath, { signal: controller.signal });
        controller.abort();
        await expect(listing).rejects.toBeInstanceOf(CancelledError);
      });

      it('fails with notFound for a missing path, and names the path and the operation', async () => {
        const path = getPath('missing');
        await expectFileError(fileSystem.stat(path), 'notFound');
        await expect(fileSystem.listDir(path)).rejects.toMatchObject({
          reason: 'notFound',
          operation: 'list',
          path,
        });
      });
    });

    describe('mkdir, rename, replace and remove', () => {
      it('does not create a directory over an existing name', async () => {
        await writeFile('a');
        await fileSystem.mkdir(getPath('b'));
        await expectFileError(fileSystem.mkdir(getPath('a')), 'exists');
        await expectFileError(fileSystem.mkdir(getPath('b')), 'exists');
      });

      it('does not create missing parents', async () => {
        await expectFileError(fileSystem.mkdir(getPath('a/b')), 'notFound');
      });

      it('renames a directory with its entries', async () => {
        await fileSystem.mkdir(getPath('old'));
        await writeFile('old/a', 'content');
        await fileSystem.rename(getPath('old'), getPath('new'));
        expect(await listNames()).toEqual(['new']);
        expect(await readText('new/a')).toBe('content');
      });

      it('never overwrites on rename', async () => {
        await writeFile('a', 'first');
        await writeFile('b', 'second');
        await expectFileError(fileSystem.rename(getPath('a'), getPath('b')), 'exists');
        expect([await readText('a'), await readText('b')]).toEqual(['first', 'second']);
      });

      it('replaces a file', async () => {
        await writeFile('a', 'new');
        await writeFile('b', 'old content');
        await fileSystem.replace(getPath('a'), getPath('b'));
        expect(await listNames()).toEqual(['b']);
        expect(await readText('b')).toBe('new');
      });

      it('keeps the destination when replace fails', async () => {
        await writeFile('b', 'old');
        await expect(fileSystem.replace(getPath('missing'), getPath('b'))).rejects.toBeInstanceOf(FileError);
        expect(await listNames()).toEqual(['b']);
        expect(await readText('b')).toBe('old');
      });

      it('removes a file and an empty directory', async () => {
        await writeFile('a');
        await fileSystem.mkdir(getPath('b'));
        await fileSystem.remove(getPath('a'), 'file');
        await fileSystem.remove(getPath('b'), 'dir');
        expect(await listNames()).toEqual([]);
      });

      it('does not remove a directory that has entries', async () => {
        await fileSystem.mkdir(getPath('a'));
        await writeFile('a/b', 'content');
        await expectFileError(fileSystem.remove(getPath('a'), 'dir'), 'notEmpty');
        expect(await readText('a/b')).toBe('content');
      });

      it('fails with notFound when removing a missing file', async () => {
        await expectFileError(fileSystem.remove(getPath('missing'), 'file'), 'notFound');
      });
    });

    describe('streams', () => {
      it.each([0, 1, 32_768, 1_500_001])('writes and reads back %i bytes', async (size) => {
        const bytes = randomBytes(size);
        await writeFile('a', bytes);
        expect(getSha256(await readContent(fileSystem, getPath('a')))).toBe(getSha256(bytes));
      });

      it('reads from an offset', async () => {
        await writeFile('a', '0123456789');
        expect(String(await readContent(fileSystem, getPath('a'), { offset: 4 }))).toBe('456789');
        expect(await readContent(fileSystem, getPath('a'), { offset: 10 })).toHaveLength(0);
      });

      it.each([0, 10, 900_000])(
        'reads to the real end of file if expectedSize is %i',
        async (expectedSize) => {
          const bytes = randomBytes(300_000);
          await writeFile('a', bytes);
          expect(getSha256(await readContent(fileSystem, getPath('a'), { expectedSize }))).toBe(
            getSha256(bytes),
          );
        },
      );

      it('closes a read stream before its end, more than once', async () => {
        await writeFile('a', randomBytes(1_000_000));
        const stream = await fileSystem.readStream(getPath('a'));
        await stream.read();
        await expect(stream.close()).resolves.toBeUndefined();
        await expect(stream.close()).resolves.toBeUndefined();
      });

      it('fails with notFound when reading a missing file', async () => {
        await expectFileError(readContent(fileSystem, getPath('missing')), 'notFound');
      });

      it('truncates an existing file', async () => {
        await writeFile('a', 'long old content');
        await writeFile('a', 'new');
        expect(await readText('a')).toBe('new');
      });

      it(canSeek ? 'keeps the bytes before a write offset' : 'refuses a write offset', async () => {
        await writeFile('a', '012345');
        const resumedWrite = writeContent(fileSystem, getPath('a'), 'abcd', { offset: 4 });
        await (canSeek ? resumedWrite : expectFileError(resumedWrite, 'unsupported'));
        expect(await readText('a')).toBe(canSeek ? '0123abcd' : '012345');
      });

      it('does not create a file when writing at an offset', async () => {
        await expect(fileSystem.writeStream(getPath('a'), { offset: 4 })).rejects.toBeInstanceOf(FileError);
        expect(await listNames()).toEqual([]);
      });

      it('keeps an existing file when the write is exclusive', async () => {
        await writeContent(fileSystem, getPath('a'), 'old', { isExclusive: true });
        await expectFileError(fileSystem.writeStream(getPath('a'), { isExclusive: true }), 'exists');
        expect(await readText('a')).toBe('old');
      });

      it('reports a confirmed offset that grows to the file size', async () => {
        const offsets: number[] = [];
        const onProgress = (offset: number) => offsets.push(offset);
        await writeContent(fileSystem, getPath('a'), randomBytes(700_000), { onProgress });
        expect(offsets).toEqual([...new Set(offsets)].sort((a, b) => a - b));
        expect(offsets.at(-1)).toBe(700_000);
      });

      it('keeps the confirmed bytes of an aborted write', async () => {
        const bytes = randomBytes(200_000);
        let confirmedOffset = 0;
        const stream = await fileSystem.writeStream(getPath('a'), {
          onProgress: (offset) => (confirmedOffset = offset),
        });
        await stream.write(bytes);
        await stream.abort();
        const storedBytes = await readContent(fileSystem, getPath('a'));
        expect(getSha256(storedBytes.subarray(0, confirmedOffset))).toBe(
          getSha256(bytes.subarray(0, confirmedOffset)),
        );
      });

      it('keeps concurrent streams apart', async () => {
        const contents = [0, 1, 2, 3].map(() => randomBytes(400_000));
        await Promise.all(contents.map((bytes, index) => writeFile(`${index}`, bytes)));
        const storedContents = await Promise.all(
          contents.map((_, index) => readContent(fileSystem, getPath(`${index}`))),
        );
        expect(storedContents.map(getSha256)).toEqual(contents.map(getSha256));
      });
    });

    describe('attributes and limits', () => {
      it(canSetModifiedAt ? 'sets the modification time' : 'refuses a modification time', async () => {
        const modifiedAt = Date.UTC(2020, 1, 2, 3, 4, 6);
        await writeFile('a');
        const change = fileSystem.setAttributes(getPath('a'), { modifiedAt });
        await (canSetModifiedAt ? change : expectFileError(change, 'unsupported'));
        expect((await fileSystem.stat(getPath('a'))).modifiedAt === modifiedAt).toBe(canSetModifiedAt);
      });

      it('reports the free space, or null', async () => {
        expect((await fileSystem.getFreeBytes(fixture.directoryPath)) ?? 1).toBeGreaterThan(0);
      });

      it('reports its name rules', async () => {
        expect(await fileSystem.getNameRules(fixture.directoryPath)).toEqual({
          reservedCharacters: expect.any(String),
          isCaseSensitive: expect.any(Boolean),
        });
      });

      it('resolves a path without symlinks to itself', async () => {
        expect(await fileSystem.resolvePath(fixture.directoryPath)).toBe(fixture.directoryPath);
      });
    });

    if (hasModes) {
      describe('modes', () => {
        it('creates a file and a directory with the given mode', async () => {
          await writeContent(fileSystem, getPath('a'), '', { mode: 0o600 });
          await fileSystem.mkdir(getPath('b'), 0o700);
          expect((await fileSystem.stat(getPath('a'))).mode).toBe(0o600);
          expect((await fileSystem.stat(getPath('b'))).mode).toBe(0o700);
        });

        it('changes the mode and keeps the modification time', async () => {
          const modifiedAt = Date.UTC(2020, 1, 2);
          await writeFile('a');
          await fileSystem.setAttributes(getPath('a'), { modifiedAt });
          await fileSystem.setAttributes(getPath('a'), { mode: 0o751 });
          expect(await fileSystem.stat(getPath('a'))).toMatchObject({ mode: 0o751, modifiedAt });
        });
      });
    }

    if (hasSymlinks) {
      describe('symlinks', () => {
        beforeEach(async () => {
          await fileSystem.mkdir(getPath('directory'));
          await writeFile('directory/file', 'content');
          const targets = {
            toDirectory: 'directory',
            toFile: 'directory/file',
            broken: 'missing',
            loop: 'loop',
          };
          for (const [linkName, target] of Object.entries(targets)) {
            await fixture.createSymlink!(target, getPath(linkName));
          }
        });

        it.each([
          ['toDirectory', 'directory', 'dir'],
          ['toFile', 'directory/file', 'file'],
          ['broken', 'missing', undefined],
          ['loop', 'loop', undefined],
        ])('describes the link %s and its target', async (linkName, linkTarget, targetKind) => {
          const entries = await fileSystem.listDir(fixture.directoryPath);
          const listedEntry = entries.find((entry) => entry.name === linkName);
          for (const entry of [listedEntry, await fileSystem.stat(getPath(linkName))]) {
            expect([entry?.kind, entry?.linkTarget, entry?.targetKind]).toEqual([
              'symlink',
              linkTarget,
              targetKind,
            ]);
          }
        });

        it('resolves the links in a path', async () => {
          expect(await fileSystem.resolvePath(getPath('toDirectory/file'))).toBe(getPath('directory/file'));
        });

        it('lists a directory through a link, under the path of the link', async () => {
          expect(await fileSystem.listDir(getPath('toDirectory'))).toMatchObject([
            { path: getPath('toDirectory/file') },
          ]);
        });

        it('reads and writes through a link', async () => {
          await writeFile('toFile', 'new');
          expect([await readText('toFile'), await readText('directory/file')]).toEqual(['new', 'new']);
        });

        it('removes a link and keeps its target', async () => {
          await fileSystem.remove(getPath('toDirectory'), 'symlink');
          expect(await listNames()).not.toContain('toDirectory');
          expect(await readText('directory/file')).toBe('content');
        });

        it('refuses an exclusive write to a broken link', async () => {
          await expectFileError(fileSystem.writeStream(getPath('broken'), { isExclusive: true }), 'exists');
        });
      });
    }
  });
}
