import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getSha256, readContent, writeContent } from '../../contracts/streams';
import { connectTransport } from '../../support/servers/connectTransport';
import { openTestShell } from '../../support/servers/openTestShell';
import { findProgram } from '../../support/servers/programs';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startLinkProxy } from '../../support/servers/startLinkProxy';
import { type OpenSshOptions, startOpenSshServer } from '../../support/servers/startOpenSshServer';

const track = registerCleanups(afterEach);
const CONTENT = randomBytes(24_000_000);
const expectedSize = CONTENT.length;

async function connect(options: OpenSshOptions, timeouts = {}) {
  const server = track(await startOpenSshServer(options));
  // Transfers take extra channels only on a link with a delay.
  const { port } = track(await startLinkProxy(server.port, { roundTripMs: 10 }));
  const transport = track(await connectTransport(server, { profile: { port }, timeouts }));
  return { transport, filePath: path.join(server.homeDirectory, 'a') };
}

describe('MaxSessions 1', () => {
  const options = { configLines: ['MaxSessions 1'] };

  it('hands the session from browsing to the terminal and back', async () => {
    const { transport } = await connect(options);
    await transport.listDir('/');
    const { shell } = await openTestShell(transport);
    await expect(transport.listDir('/')).rejects.toThrow('close the terminal to use files');
    shell.close();
    expect(await transport.stat('/')).toMatchObject({ kind: 'dir' });
  });

  it('keeps a transfer going, and says why the terminal must wait', async () => {
    const { transport, filePath } = await connect(options);
    const stream = await transport.writeStream(filePath, { expectedSize });
    await expect(openTestShell(transport)).rejects.toThrow('wait for transfers to finish');
    await stream.write(CONTENT);
    await stream.close();
    expect(getSha256(await readFile(filePath))).toBe(getSha256(CONTENT));
    expect(await (await openTestShell(transport)).runAndExit('echo $((6 * 7))')).toContain('42');
  });
});

describe.each([2, 10])('MaxSessions %i', (sessionCount) => {
  const options = { configLines: [`MaxSessions ${sessionCount}`] };

  it('takes a channel from a running transfer for the terminal', async () => {
    const { transport, filePath } = await connect(options);
    const stream = await transport.writeStream(filePath, { expectedSize });
    await stream.write(CONTENT.subarray(0, expectedSize / 2));

    const [shell] = await Promise.all([
      openTestShell(transport),
      stream.write(CONTENT.subarray(expectedSize / 2)),
    ]);
    await stream.close();

    expect(await shell.runAndExit('echo $((6 * 7))')).toContain('42');
    expect(getSha256(await readFile(filePath))).toBe(getSha256(CONTENT));
  });

  it('transfers beside an open terminal', async () => {
    const { transport, filePath } = await connect(options);
    const shell = await openTestShell(transport);
    await writeContent(transport, filePath, CONTENT, { expectedSize });
    expect(getSha256(await readContent(transport, filePath, { expectedSize }))).toBe(getSha256(CONTENT));
    expect(await shell.runAndExit('echo $((6 * 7))')).toContain('42');
  });
});

describe('half a server', () => {
  it("shows an SFTP-only account's reason in the terminal, and serves files", async () => {
    const { transport } = await connect({ isSftpOnly: true });
    expect((await (await openTestShell(transport)).result).output).toContain('allows sftp connections only');
    expect(await transport.stat('/')).toMatchObject({ kind: 'dir' });
  });

  it('says that there is no SFTP, however often it is asked, and serves a terminal', async () => {
    const { transport } = await connect({ sftpCommand: null, configLines: ['MaxSessions 2'] });
    for (let count = 0; count < 3; count += 1) {
      await expect(transport.listDir('/')).rejects.toThrow('The server does not offer SFTP');
    }
    expect(await (await openTestShell(transport)).runAndExit('echo $((6 * 7))')).toContain('42');
  });
});

describe('login script', () => {
  const sftpServerPath = findProgram('sftp-server', 'openssh-sftp-server');

  it.each(['echo Welcome', 'echo', 'echo ✓ Ready', 'echo one; sleep 0.1; echo two'])(
    'is blamed if it runs `%s`, and the terminal still works',
    async (script) => {
      const { transport } = await connect({ sftpCommand: `${script}; exec ${sftpServerPath}` });
      await expect(transport.listDir('/')).rejects.toMatchObject({
        code: 'PROTOCOL',
        message: expect.stringContaining('the login script prints text'),
      });
      expect(await (await openTestShell(transport)).runAndExit('sleep 0.2; echo $((6 * 7))')).toContain('42');
    },
  );

  it('is blamed if it waits for input', async () => {
    const { transport } = await connect({ sftpCommand: 'read answer; true' }, { connectMs: 3000 });
    await expect(transport.listDir('/')).rejects.toMatchObject({
      code: 'TIMEOUT',
      message: expect.stringContaining('check the login script'),
    });
  });
});
