import { chmod, chown, lstat, readFile, stat, symlink } from 'node:fs/promises';

import { saveFile } from '../../../src/lib/files/saveFile';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';
import {
  getUnprivilegedSftpCommand,
  setUpSshdFixtures,
  type SshdFixture,
} from '../../support/transfers/SshdFixture';
import { createBytes, MIB } from '../../support/transfers/testData';

const NEW_TEXT = 'the new text';
const OTHER_ID = 12_345;

const SERVERS = {
  OpenSSH: () => startOpenSshServer(),
  'an unprivileged account': () => startOpenSshServer({ sftpCommand: getUnprivilegedSftpCommand() }),
  'a server that refuses SETSTAT': () =>
    startOpenSshServer({ sftpCommand: getUnprivilegedSftpCommand('-P', 'setstat,fsetstat') }),
  'a server without posix-rename': () =>
    startOpenSshServer({ sftpCommand: getUnprivilegedSftpCommand('-P', 'posix-rename') }),
};

const WRITERS = {
  async 'an upload'(fixture: SshdFixture, name: string) {
    await fixture.source.addFile(name, NEW_TEXT);
    expect(await fixture.runTransfer(name)).toMatchObject({ status: 'completed', error: null });
  },
  'a save': ({ transport, remote }: SshdFixture, name: string) =>
    saveFile(transport, `${remote.path}/${name}`, Buffer.from(NEW_TEXT)),
};

/** Only root can give a file away. Any other user can still give it one of their other groups. */
function getForeignOwnership() {
  const uid = process.getuid!();
  const otherGroupId = process.getgroups!().find((id) => id !== process.getgid!());
  return uid === 0 ? { uid: OTHER_ID, gid: OTHER_ID } : { uid, gid: otherGroupId ?? process.getgid!() };
}

describe.each(Object.entries(SERVERS))('on %s', (_serverName, startServer) => {
  const createFixture = setUpSshdFixtures(startServer);

  describe.each(Object.entries(WRITERS))('%s', (_writerName, writeNewText) => {
    async function expectNewText({ remote }: SshdFixture, ...names: string[]) {
      expect(await readFile(remote.getDiskPath('file'), 'utf8')).toBe(NEW_TEXT);
      expect(await remote.listNames()).toEqual(['file', ...names]);
    }

    it('creates a new file', async () => {
      const fixture = await createFixture('upload');
      await writeNewText(fixture, 'file');
      await expectNewText(fixture);
    });

    it.each(['755', '640'])('keeps the mode %s', async (mode) => {
      const fixture = await createFixture('upload');
      const diskPath = await fixture.remote.addFile('file', 'an old and much longer text');
      await chmod(diskPath, mode);

      await writeNewText(fixture, 'file');

      await expectNewText(fixture);
      expect(((await stat(diskPath)).mode & 0o7777).toString(8)).toBe(mode);
    });

    it('keeps a symlink', async () => {
      const fixture = await createFixture('upload');
      await fixture.remote.addFile('file');
      await symlink('file', fixture.remote.getDiskPath('link'));

      await writeNewText(fixture, 'link');

      await expectNewText(fixture, 'link');
      expect((await lstat(fixture.remote.getDiskPath('link'))).isSymbolicLink()).toBe(true);
    });

    it('keeps the owner and the group', async () => {
      const fixture = await createFixture('upload');
      const diskPath = await fixture.remote.addFile('file');
      const { uid, gid } = getForeignOwnership();
      await chmod(diskPath, 0o666);
      await chown(diskPath, uid, gid);

      await writeNewText(fixture, 'file');

      await expectNewText(fixture);
      expect(await stat(diskPath)).toMatchObject({ uid, gid });
    });

    it('writes a file in a read-only directory', async () => {
      const fixture = await createFixture('upload');
      await fixture.remote.addFile('file');
      await chmod(fixture.remote.diskPath, 0o555);

      await writeNewText(fixture, 'file').finally(() => chmod(fixture.remote.diskPath, 0o755));

      await expectNewText(fixture);
    });
  });
});

describe('on a server with the umask 027', () => {
  const createFixture = setUpSshdFixtures(() =>
    startOpenSshServer({ sftpCommand: getUnprivilegedSftpCommand('-u', '027') }),
  );

  it('new files and directories follow it', async () => {
    const fixture = await createFixture('upload');
    await fixture.source.addFile('site/a.txt');

    await fixture.runTransfer('site');

    const getMode = async (name: string) => (await stat(fixture.remote.getDiskPath(name))).mode & 0o777;
    expect([await getMode('site'), await getMode('site/a.txt')]).toEqual([0o750, 0o640]);
  });

  it('the partial file of a private file is private', async () => {
    const fixture = await createFixture('upload');
    await fixture.source.addFile('secret', createBytes(8 * MIB));
    await chmod(await fixture.remote.addFile('secret'), 0o600);

    await fixture.runUntilReset('secret', MIB);

    const [partialName] = await fixture.remote.listNames();
    expect(partialName).toMatch(/\.part$/);
    expect((await stat(fixture.remote.getDiskPath(partialName!))).mode & 0o777).toBe(0o600);
  });

  it('an unreadable file does not stop its directory', async () => {
    const fixture = await createFixture('download');
    await fixture.source.addFile('site/good');
    await chmod(await fixture.source.addFile('site/bad'), 0);

    const { error, notes } = await fixture.runTransfer('site');

    expect(error).toMatchObject({ code: 'PERMISSION', message: '1 item could not be copied' });
    expect(notes).toMatchObject([{ type: 'failed', path: 'site/bad' }]);
    expect(await fixture.destination.listNames('site')).toEqual(['good']);
  });
});
