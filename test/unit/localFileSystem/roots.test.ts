import fs from 'node:fs';
import path from 'node:path';

import { createCodedError } from '../../../src/lib/files/local/nativeErrors';
import { writeContent } from '../../contracts/streams';
import { createFixture, type Fixture } from './createFixture';

let fixture: Fixture;

afterEach(() => fixture.dispose());

describe.each(['bookmark', 'saf'] as const)('a %s root', (kind) => {
  beforeEach(async () => {
    fixture = await createFixture(kind);
    fixture.addFile('a.txt', 'a');
  });

  it('reports a revoked grant as lost access', async () => {
    await fixture.fileSystem.listDir('/root');
    fixture.native.revokeGrant(fixture.uri);

    await expect(fixture.fileSystem.listDir('/root')).rejects.toMatchObject({ reason: 'accessLost' });
    await expect(fixture.fileSystem.stat('/root/a.txt')).rejects.toMatchObject({ reason: 'accessLost' });
  });

  it('reports a deleted root as lost access', async () => {
    fs.rmSync(fixture.rootPath, { recursive: true });

    await expect(fixture.fileSystem.listDir('/root')).rejects.toMatchObject({ reason: 'accessLost' });
  });

  it('fails a write in progress when the grant is revoked, and releases its handle', async () => {
    const stream = await fixture.fileSystem.writeStream('/root/b.txt');
    fixture.native.revokeGrant(fixture.uri);
    await stream.write(new Uint8Array(10));

    await expect(stream.close()).rejects.toMatchObject({ reason: 'accessLost', path: '/root/b.txt' });
    expect(fixture.native.getOpenFileCount()).toBe(0);
  });

  it('refuses to mount a revoked grant', async () => {
    fixture.native.revokeGrant(fixture.uri);

    await expect(fixture.fileSystem.mountRoot('other', fixture.uri)).rejects.toMatchObject({
      reason: 'accessLost',
    });
  });

  it('returns the grant to the system on release', async () => {
    await fixture.fileSystem.releaseRoot('root', fixture.uri);

    await expect(fixture.fileSystem.listDir('/root')).rejects.toMatchObject({ reason: 'accessLost' });
    await expect(fixture.native.resolveRoot(fixture.uri)).rejects.toThrow('revoked');
  });

  it('keeps a grant that another root still uses', async () => {
    await fixture.fileSystem.mountRoot('other', fixture.uri);
    await fixture.fileSystem.releaseRoot('root', fixture.uri);

    expect(await fixture.fileSystem.listDir('/other')).toMatchObject([{ path: '/other/a.txt' }]);
  });

  it('refuses a path that leaves the root through ".."', async () => {
    await expect(writeContent(fixture.fileSystem, '/root/../escaped', 'x')).rejects.toMatchObject({
      reason: 'invalidName',
    });
    expect(fs.existsSync(path.join(fixture.temporaryPath, 'escaped'))).toBe(false);
  });

  it('resolves ".." without leaving the root', async () => {
    expect(await fixture.fileSystem.resolvePath('/root/x/../../a.txt')).toBe('/root/a.txt');
  });

  it('refuses to delete the root itself', async () => {
    fs.rmSync(path.join(fixture.rootPath, 'a.txt'));

    await expect(fixture.fileSystem.remove('/root', 'dir')).rejects.toMatchObject({ reason: 'permission' });
    expect(fs.existsSync(fixture.rootPath)).toBe(true);
  });

  it('passes the native location of a file to the share sheet', async () => {
    await fixture.fileSystem.shareFile('/root/a.txt');

    expect(fixture.fileSystem.sharedLocations).toEqual([expect.stringMatching(/root(\/|%2F)a\.txt$/)]);
  });
});

describe('native errors', () => {
  beforeEach(async () => {
    fixture = await createFixture('bookmark');
  });

  it.each([
    "Call to function 'DirectoryAccess.createDirectory' has been rejected.\n→ Caused by: Permission denied",
    "FunctionCallException: Calling the 'createDirectory' function has failed (at ExpoModulesCore/A.swift:1)\n" +
      '→ Caused by: Permission denied (at DirectoryAccess/Errors.swift:23)',
  ])('keeps only the cause of %j', async (message) => {
    jest.spyOn(fixture.native, 'createDirectory').mockRejectedValue(createCodedError('EACCES', message));

    await expect(fixture.fileSystem.mkdir('/root/logs')).rejects.toMatchObject({
      code: 'PERMISSION',
      message: 'Permission denied: cannot create /root/logs',
      detail: 'Permission denied',
    });
  });

  it('refuses to resolve a link whose target is outside the root', async () => {
    fs.symlinkSync('../documents', path.join(fixture.rootPath, 'link'));

    await expect(fixture.fileSystem.resolvePath('/root/link')).rejects.toMatchObject({
      reason: 'permission',
    });
  });
});
