import { randomBytes } from 'node:crypto';
import { type Attributes, type SFTPWrapper, utils } from 'ssh2';

import { sharedBufferQuota } from '../../../src/lib/ssh/sftp/BufferQuota';
import { getSha256, readContent, writeContent } from '../../contracts/streams';
import { connectTransport } from '../../support/servers/connectTransport';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startScriptedServer } from '../../support/servers/startScriptedServer';

const track = registerCleanups(afterEach);
const { OK, EOF, FAILURE, NO_SUCH_FILE } = utils.sftp.STATUS_CODE;
const FILE_ATTRIBUTES = { mode: 0o100644, size: 0 } as Attributes;

/** Connects to a server that opens any path, and leaves every other request to `serveSftp`. */
async function connectToSftpServer(serveSftp: (sftp: SFTPWrapper) => void, closeStatus: number = OK) {
  const server = await startScriptedServer({
    serveSftp(sftp) {
      sftp.on('OPEN', (id, path) => sftp.handle(id, Buffer.from(path)));
      sftp.on('OPENDIR', (id, path) => sftp.handle(id, Buffer.from(path)));
      sftp.on('CLOSE', (id) => sftp.status(id, closeStatus));
      serveSftp(sftp);
    },
  });
  return track(await connectTransport(track(server)));
}

function serveListing(sftp: SFTPWrapper, names: string[], longname = '', statusAfterEnd: number = EOF) {
  let requestCount = 0;
  sftp.on('READDIR', (id) => {
    requestCount += 1;
    if (requestCount > 1) return sftp.status(id, requestCount === 2 ? EOF : statusAfterEnd);
    sftp.name(
      id,
      names.map((filename) => ({ filename, longname, attrs: FILE_ATTRIBUTES })),
    );
  });
}

describe('listing', () => {
  it('omits names that would leave the directory', async () => {
    const names = ['.', '..', '../evil', 'a/b', '/etc/passwd', '', 'nul\0', 'safe'];
    const transport = await connectToSftpServer((sftp) => serveListing(sftp, names));
    expect(await transport.listDir('/data')).toMatchObject([{ name: 'safe', path: '/data/safe' }]);
  });

  it.each([
    ['-rw-r--r--    1 deploy   www-data       12 Jan  1 00:00 a', 'deploy', 'www-data'],
    ['-rw-r--r--+   ? 1000     domain users   12 Jan  1 00:00 a', '1000', 'domain users'],
    ['a', undefined, undefined],
  ])('reads the owner from "%s"', async (longname, owner, group) => {
    const transport = await connectToSftpServer((sftp) => serveListing(sftp, ['a'], longname));
    expect(await transport.listDir('/')).toMatchObject([{ owner, group }]);
  });

  it('ignores failures after the end of the directory', async () => {
    const transport = await connectToSftpServer((sftp) => serveListing(sftp, ['a'], '', FAILURE));
    expect(await transport.listDir('/')).toHaveLength(1);
  });

  it('fails instead of returning part of a directory', async () => {
    const transport = await connectToSftpServer((sftp) =>
      sftp.on('READDIR', (id) => sftp.status(id, FAILURE)),
    );
    await expect(transport.listDir('/')).rejects.toMatchObject({ reason: 'failure', operation: 'list' });
  });

  it.each(['C:/Users', 'C:\\Users', '/C:/Users'])('browses the Windows path %s', async (typedPath) => {
    const transport = await connectToSftpServer((sftp) => {
      sftp.on('REALPATH', (id, path) =>
        path === '/C:/Users'
          ? sftp.name(id, [{ filename: 'C:/Users', longname: '', attrs: FILE_ATTRIBUTES }])
          : sftp.status(id, NO_SUCH_FILE),
      );
      serveListing(sftp, ['a.txt']);
    });
    const path = await transport.resolvePath(typedPath);
    expect(await transport.listDir(path)).toMatchObject([{ path: '/C:/Users/a.txt' }]);
    expect(await transport.getNameRules(path)).toMatchObject({ isCaseSensitive: false });
  });
});

describe('reading', () => {
  const content = randomBytes(300_000);

  function sendContent(sftp: SFTPWrapper, id: number, offset: number, length: number) {
    if (offset >= content.length) sftp.status(id, EOF);
    else sftp.data(id, content.subarray(offset, offset + length));
  }

  it.each([0, content.length])(
    'fills the gaps of short reads, with an expected size of %i',
    async (expectedSize) => {
      const transport = await connectToSftpServer((sftp) =>
        sftp.on('READ', (id, _handle, offset, length) =>
          sendContent(sftp, id, offset, Math.min(length, 4000)),
        ),
      );
      expect(getSha256(await readContent(transport, '/a', { expectedSize }))).toBe(getSha256(content));
    },
  );

  it('orders replies that arrive out of order', async () => {
    const transport = await connectToSftpServer((sftp) =>
      sftp.on('READ', (id, _handle, offset, length) =>
        setTimeout(() => sendContent(sftp, id, offset, length), id % 2 === 0 ? 20 : 0),
      ),
    );
    expect(getSha256(await readContent(transport, '/a', { expectedSize: content.length }))).toBe(
      getSha256(content),
    );
  });

  it('reports a failed read instead of the end of the file', async () => {
    const transport = await connectToSftpServer((sftp) =>
      sftp.on('READ', (id, _handle, offset, length) =>
        offset > 100_000 ? sftp.status(id, FAILURE) : sendContent(sftp, id, offset, length),
      ),
    );
    await expect(readContent(transport, '/a')).rejects.toThrow('Failed: cannot read /a');
  });

  it('stops requesting while the reader does not read', async () => {
    let requestedByteCount = 0;
    const transport = await connectToSftpServer((sftp) =>
      sftp.on('READ', (id, _handle, _offset, length) => {
        requestedByteCount += length;
        sftp.data(id, Buffer.alloc(length));
      }),
    );
    const stream = await transport.readStream('/a', { expectedSize: 1e9 });
    await stream.read();
    const getRequestedByteCount = async () => {
      for (let count = 0; count < 20; count += 1) await transport.stat('/').catch(() => {});
      return requestedByteCount;
    };
    const settledByteCount = await getRequestedByteCount();
    expect(await getRequestedByteCount()).toBe(settledByteCount);
    expect(settledByteCount).toBeLessThan(sharedBufferQuota.capacity + 100_000);
    await stream.close();
  });

  it('starts a new SFTP session after the server ends one', async () => {
    const transport = await connectToSftpServer((sftp) => {
      sftp.on('READ', () => sftp.end());
      serveListing(sftp, ['a']);
    });
    await expect(readContent(transport, '/a')).rejects.toThrow('The SFTP session ended unexpectedly');
    expect(await transport.listDir('/')).toHaveLength(1);
  });
});

describe('writing', () => {
  function serveWrites(
    sftp: SFTPWrapper,
    getStatus: (offset: number) => number = () => OK,
    message?: string,
  ) {
    sftp.on('WRITE', (id, _handle, offset) => sftp.status(id, getStatus(offset), message));
  }

  it('confirms nothing beyond a failed write', async () => {
    const transport = await connectToSftpServer((sftp) =>
      serveWrites(sftp, (offset) => (offset === 3 ? FAILURE : OK)),
    );
    const onProgress = jest.fn();
    const stream = await transport.writeStream('/a', { onProgress });
    for (const text of ['abc', 'def', 'ghi']) await stream.write(Buffer.from(text));
    await expect(stream.close()).rejects.toThrow('Failed: cannot write /a');
    expect(onProgress.mock.calls).toEqual([[3]]);
  });

  it('fails if the close fails', async () => {
    const transport = await connectToSftpServer(serveWrites, FAILURE);
    await expect(writeContent(transport, '/a', 'abc')).rejects.toThrow('Failed: cannot write /a');
  });

  it('recognises a full disk by its message', async () => {
    const transport = await connectToSftpServer((sftp) =>
      serveWrites(sftp, () => FAILURE, 'write /a: no space left on device'),
    );
    await expect(writeContent(transport, '/a', 'abc')).rejects.toMatchObject({ code: 'NO_SPACE' });
  });

  it('refuses to resume on a server that truncates the file on open', async () => {
    const transport = await connectToSftpServer((sftp) =>
      sftp.on('FSTAT', (id) => sftp.attrs(id, FILE_ATTRIBUTES)),
    );
    await expect(transport.writeStream('/a', { offset: 100 })).rejects.toMatchObject({
      reason: 'unsupported',
    });
  });
});

describe('replace without posix-rename', () => {
  async function connectWithFiles(files: Map<string, string>, refusedSourcePath?: string) {
    return connectToSftpServer((sftp) => {
      sftp.on('LSTAT', (id, path) =>
        files.has(path) ? sftp.attrs(id, FILE_ATTRIBUTES) : sftp.status(id, NO_SUCH_FILE),
      );
      sftp.on('REMOVE', (id, path) => sftp.status(id, files.delete(path) ? OK : NO_SUCH_FILE));
      sftp.on('RENAME', (id, sourcePath, destinationPath) => {
        if (sourcePath === refusedSourcePath || files.has(destinationPath)) return sftp.status(id, FAILURE);
        files.set(destinationPath, files.get(sourcePath)!).delete(sourcePath);
        sftp.status(id, OK);
      });
    });
  }

  it('moves the old file aside, and removes it afterwards', async () => {
    const files = new Map(Object.entries({ '/a': 'new', '/b': 'old' }));
    await (await connectWithFiles(files)).replace('/a', '/b');
    expect(Object.fromEntries(files)).toEqual({ '/b': 'new' });
  });

  it('restores the old file if the rename fails', async () => {
    const files = new Map(Object.entries({ '/a': 'new', '/b': 'old' }));
    await expect((await connectWithFiles(files, '/a')).replace('/a', '/b')).rejects.toThrow(
      'cannot replace /b',
    );
    expect(Object.fromEntries(files)).toEqual({ '/a': 'new', '/b': 'old' });
  });
});

it('says that the server allows no terminal', async () => {
  const transport = await connectToSftpServer(() => {});
  await expect(transport.openShell(80, 24, { onData() {}, onEnd() {} })).rejects.toMatchObject({
    code: 'PROTOCOL',
    message: 'The server does not allow a terminal for this account',
  });
});
