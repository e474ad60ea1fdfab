import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readContent, writeContent } from '../../contracts/streams';
import { connectTransport } from '../../support/servers/connectTransport';
import { findProgram, runProgram } from '../../support/servers/programs';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { type OpenSshOptions, startOpenSshServer } from '../../support/servers/startOpenSshServer';

const track = registerCleanups(afterEach);

async function connect(options?: OpenSshOptions) {
  const server = track(await startOpenSshServer(options));
  const directoryPath = path.join(server.homeDirectory, 'data');
  await mkdir(directoryPath);
  return { server, directoryPath, transport: track(await connectTransport(server)) };
}

describe('names', () => {
  it('lists names that are not UTF-8, and acts on no other file in their place', async () => {
    const { transport, directoryPath } = await connect();
    for (const nameBytes of [[0x61, 0xfe], [0x61, 0xff], [...Buffer.from('a\uFFFD')]]) {
      await writeFile(Buffer.from([...Buffer.from(`${directoryPath}/`), ...nameBytes]), 'content');
    }

    const entries = await transport.listDir(directoryPath);

    expect(new Set(entries.map((entry) => entry.path)).size).toBe(3);
    for (const { path: entryPath } of entries) {
      const expectedError = { reason: 'invalidName', path: entryPath };
      await expect(transport.remove(entryPath, 'file')).rejects.toMatchObject(expectedError);
      await expect(transport.readStream(entryPath)).rejects.toMatchObject(expectedError);
      await expect(transport.writeStream(entryPath)).rejects.toMatchObject(expectedError);
      await expect(transport.rename(entryPath, `${directoryPath}/b`)).rejects.toMatchObject(expectedError);
    }
    expect(await readdir(directoryPath)).toHaveLength(3);
  });

  it('keeps unusual names byte for byte', async () => {
    const { transport, directoryPath } = await connect();
    const names = [
      'e\u0301',
      '\u00e9',
      '👩‍💻',
      '-rf',
      'space ',
      'line\nbreak',
      '\uFEFFmark',
      'C:\\a',
      '*',
    ].sort();
    for (const name of names) await writeContent(transport, `${directoryPath}/${name}`, name);
    expect((await readdir(directoryPath)).sort()).toEqual(names);
    expect((await transport.listDir(directoryPath)).map(({ name }) => name).sort()).toEqual(names);
  });
});

describe('entries', () => {
  it('lists a directory that takes several rounds of requests', async () => {
    const { transport, directoryPath } = await connect();
    const names = Array.from({ length: 2500 }, (_, index) => `${index}`).sort();
    for (const name of names) await writeFile(path.join(directoryPath, name), '');
    expect((await transport.listDir(directoryPath)).map(({ name }) => name).sort()).toEqual(names);
  });

  it('reports a FIFO as special, with its owner', async () => {
    const { server, transport, directoryPath } = await connect();
    await runProgram('mkfifo', [path.join(directoryPath, 'pipe')]);
    expect(await transport.listDir(directoryPath)).toMatchObject([
      { kind: 'special', owner: server.username },
    ]);
  });

  it('reads a file that reports a size of 0', async () => {
    const { transport } = await connect();
    const { size } = await transport.stat('/proc/filesystems');
    expect(size).toBe(0);
    expect(await readContent(transport, '/proc/filesystems', { expectedSize: size })).toEqual(
      await readFile('/proc/filesystems'),
    );
  });
});

describe('a durable write', () => {
  it('is flushed to disk, unlike an ordinary one', async () => {
    const sftpServerPath = findProgram('sftp-server', 'openssh-sftp-server');
    const { server, transport, directoryPath } = await connect({
      sftpCommand: `2>"$HOME/sftp.log" ${sftpServerPath} -e -l VERBOSE`,
    });
    await writeContent(transport, `${directoryPath}/ordinary`, 'content');
    await writeContent(transport, `${directoryPath}/durable`, 'content', { isDurable: true });
    const log = await readFile(path.join(server.homeDirectory, 'sftp.log'), 'utf8');
    expect(log.match(/fsync ".*"/g)).toEqual([`fsync "${directoryPath}/durable"`]);
  });

  it('completes on a server without fsync', async () => {
    const { transport, directoryPath } = await connect({ sftpCommand: 'internal-sftp -P fsync' });
    await writeContent(transport, `${directoryPath}/a`, 'content', { isDurable: true });
    expect(await readFile(`${directoryPath}/a`, 'utf8')).toBe('content');
  });
});

describe('refusals', () => {
  it('names the path and the operation that a read-only server denies', async () => {
    const { server, transport, directoryPath } = await connect({ sftpCommand: 'internal-sftp -R' });
    await expect(transport.remove(directoryPath, 'dir')).rejects.toMatchObject({
      code: 'PERMISSION',
      message: `Permission denied: cannot delete ${directoryPath}`,
      detail: `127.0.0.1:${server.port} · Permission denied`,
    });
  });

  it('replaces a file without posix-rename', async () => {
    const { transport, directoryPath } = await connect({ sftpCommand: 'internal-sftp -P posix-rename' });
    await writeFile(`${directoryPath}/a`, 'new');
    await writeFile(`${directoryPath}/b`, 'old');
    await transport.replace(`${directoryPath}/a`, `${directoryPath}/b`);
    expect(await readdir(directoryPath)).toEqual(['b']);
    expect(await readFile(`${directoryPath}/b`, 'utf8')).toBe('new');
  });

  it.each([
    [0, 'noSpace'],
    [1_000_000, 'failure'],
  ])('reports a plain "Failure" with %i free blocks as %s', async (freeBlockCount, reason) => {
    const filterPath = require.resolve('../../support/servers/fullDiskSftpServer.js');
    const sftpServerPath = findProgram('sftp-server', 'openssh-sftp-server');
    const { transport, directoryPath } = await connect({
      sftpCommand: `${process.execPath} ${filterPath} ${freeBlockCount} ${sftpServerPath}`,
    });
    await expect(writeContent(transport, `${directoryPath}/a`, 'content')).rejects.toMatchObject({ reason });
  });
});
