import fs from 'node:fs';
import path from 'node:path';

import { createCodedError } from '../../../src/lib/files/local/nativeErrors';
import { writeContent } from '../../contracts/streams';
import { toDocumentUri } from '../../support/directoryAccess/createDocumentOperations';
import { createFixture, type Fixture } from './createFixture';

let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture('saf');
});

afterEach(() => {
  jest.restoreAllMocks();
  fixture.dispose();
});

/** Makes the provider's renames with these 1-based call numbers fail. */
function failRenames(...callNumbers: number[]) {
  const { renameDocument } = fixture.native;
  let callCount = 0;
  jest.spyOn(fixture.native, 'renameDocument').mockImplementation(async (uri, name) => {
    if (callNumbers.includes(++callCount)) throw createCodedError('EIO', 'I/O error');
    return renameDocument(uri, name);
  });
}

describe('names', () => {
  it('refuses a reserved character', async () => {
    await expect(writeContent(fixture.fileSystem, '/root/12:00.log', 'x')).rejects.toMatchObject({
      reason: 'invalidName',
    });
    expect(fixture.readFiles()).toEqual({});
  });

  it('refuses a name that the provider shortens', async () => {
    await expect(fixture.fileSystem.mkdir(`/root/${'a'.repeat(300)}`)).rejects.toMatchObject({
      reason: 'invalidName',
    });
    expect(fixture.readFiles()).toEqual({});
  });

  it('treats a name in another case as taken', async () => {
    fixture.addFile('a.txt', 'old');

    await expect(fixture.fileSystem.writeStream('/root/A.txt', { isExclusive: true })).rejects.toMatchObject({
      reason: 'exists',
    });
    expect(fixture.readFiles()).toEqual({ 'a.txt': 'old' });
  });

  it('renames a file to its own name in another case', async () => {
    fixture.addFile('readme', 'text');

    await fixture.fileSystem.rename('/root/readme', '/root/README');

    expect(fixture.readFiles()).toEqual({ README: 'text' });
  });

  it('lists a duplicated name once, and refuses to act on it', async () => {
    const document = { name: 'a.txt', kind: 'file', size: 0, modifiedAt: 0 } as const;
    jest.spyOn(fixture.native, 'listDocuments').mockResolvedValue([
      { ...document, uri: 'content://cloud/1' },
      { ...document, uri: 'content://cloud/2' },
    ]);

    expect(await fixture.fileSystem.listDir('/root')).toHaveLength(1);
    await expect(fixture.fileSystem.remove('/root/a.txt', 'file')).rejects.toMatchObject({
      detail: 'Several files have this name',
    });
  });
});

describe('changes by another app', () => {
  beforeEach(async () => {
    fixture.addFile('a.txt', 'a');
    await fixture.fileSystem.listDir('/root');
  });

  it('never overwrites a new file on creation', async () => {
    fixture.addFile('b.txt', 'foreign');

    await expect(fixture.fileSystem.writeStream('/root/b.txt', { isExclusive: true })).rejects.toMatchObject({
      reason: 'exists',
    });
    expect(fixture.readFiles()).toEqual({ 'a.txt': 'a', 'b.txt': 'foreign' });
  });

  it('never overwrites a new file on rename', async () => {
    fixture.addFile('b.txt', 'foreign');

    await expect(fixture.fileSystem.rename('/root/a.txt', '/root/b.txt')).rejects.toMatchObject({
      reason: 'exists',
    });
    expect(fixture.readFiles()).toEqual({ 'a.txt': 'a', 'b.txt': 'foreign' });
  });

  it('keeps a new file that the provider returns in place of a created one', async () => {
    fixture.addFile('B.txt', 'foreign');
    const document = await fixture.native.statDocument(toDocumentUri(path.join(fixture.rootPath, 'B.txt')));
    jest.spyOn(fixture.native, 'createDocument').mockResolvedValue(document);

    await expect(fixture.fileSystem.writeStream('/root/b.txt', { isExclusive: true })).rejects.toMatchObject({
      reason: 'exists',
    });
    expect(fixture.readFiles()).toEqual({ 'a.txt': 'a', 'B.txt': 'foreign' });
  });

  it('expires a listing although the app was suspended during its query', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    const { listDocuments } = fixture.native;
    jest.spyOn(fixture.native, 'listDocuments').mockImplementationOnce((uri) => {
      now.mockReturnValue(3_600_000);
      return listDocuments(uri);
    });
    await fixture.fileSystem.listDir('/root');
    fixture.addFile('b.txt');
    now.mockReturnValue(3_700_000);

    expect(await fixture.fileSystem.stat('/root/b.txt')).toMatchObject({ kind: 'file' });
  });

  it('reports the current size', async () => {
    fixture.addFile('a.txt', 'longer');

    expect(await fixture.fileSystem.stat('/root/a.txt')).toMatchObject({ size: 6 });
  });

  it('notices a deletion', async () => {
    fs.rmSync(path.join(fixture.rootPath, 'a.txt'));

    await expect(fixture.fileSystem.stat('/root/a.txt')).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('finds a new file when the cached listing has expired', async () => {
    fixture.addFile('b.txt');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);

    expect(await fixture.fileSystem.stat('/root/b.txt')).toMatchObject({ kind: 'file' });
  });
});

describe('replace', () => {
  const replaceFile = () => fixture.fileSystem.replace('/root/a.part', '/root/a.txt');

  beforeEach(() => {
    fixture.addFile('a.txt', 'old');
    fixture.addFile('a.part', 'new');
  });

  it.each([1, 2])('keeps the old file if rename %i fails', async (callNumber) => {
    failRenames(callNumber);

    await expect(replaceFile()).rejects.toMatchObject({ operation: 'replace', path: '/root/a.txt' });
    expect(fixture.readFiles()).toEqual({ 'a.txt': 'old', 'a.part': 'new' });
  });

  it('names the backup if the rollback fails too', async () => {
    failRenames(2, 3);

    const error = await replaceFile().catch((caught) => caught);

    const backupName = error.detail.replace('The previous file was kept as ', '');
    expect(fixture.readFiles()).toEqual({ [backupName]: 'old', 'a.part': 'new' });
  });

  it('succeeds if the provider reports a failure after each rename', async () => {
    const { renameDocument } = fixture.native;
    jest.spyOn(fixture.native, 'renameDocument').mockImplementation(async (uri, name) => {
      await renameDocument(uri, name);
      throw createCodedError('ENOENT', 'Missing file');
    });

    await replaceFile();

    expect(fixture.readFiles()).toEqual({ 'a.txt': 'new' });
  });
});

it('lists each directory once for a transfer of many files', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(0);
  const { fileSystem, native } = fixture;
  const listDocuments = jest.spyOn(native, 'listDocuments');
  await fileSystem.mkdir('/root/site');

  await Promise.all(
    Array.from({ length: 200 }, async (_, index) => {
      const filePath = `/root/site/${index}.txt`;
      await expect(fileSystem.stat(filePath)).rejects.toMatchObject({ reason: 'notFound' });
      await writeContent(fileSystem, `${filePath}.part`, 'x');
      await fileSystem.replace(`${filePath}.part`, filePath);
    }),
  );

  expect(fs.readdirSync(path.join(fixture.rootPath, 'site'))).toHaveLength(200);
  expect(listDocuments).toHaveBeenCalledTimes(2);
});

it('finds a file that is created while its root is mounted again', async () => {
  const { fileSystem, native, uri } = fixture;
  const { createDocument } = native;
  jest.spyOn(native, 'createDocument').mockImplementation(async (...parameters) => {
    await fileSystem.mountRoot('root', uri);
    await fileSystem.listDir('/root');
    return createDocument(...parameters);
  });

  await writeContent(fileSystem, '/root/a.txt', 'a');

  expect(await fileSystem.stat('/root/a.txt')).toMatchObject({ size: 1 });
});

it('keeps a file that is created while a listing is in flight', async () => {
  const { fileSystem, native } = fixture;
  await fileSystem.listDir('/root');
  const { createDocument } = native;
  let listing: Promise<unknown> = Promise.resolve();
  jest
    .spyOn(native, 'listDocuments')
    .mockImplementation(() => new Promise((resolve) => setImmediate(resolve, [])));
  jest.spyOn(native, 'createDocument').mockImplementation(async (...parameters) => {
    listing = fileSystem.listDir('/root');
    await new Promise(process.nextTick);
    return createDocument(...parameters);
  });

  await writeContent(fileSystem, '/root/a.txt', 'a');
  await listing;

  expect(await fileSystem.stat('/root/a.txt')).toMatchObject({ size: 1 });
});
