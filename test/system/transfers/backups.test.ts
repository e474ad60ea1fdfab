import { existsSync } from 'node:fs';
import { chmod, readFile, stat } from 'node:fs/promises';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { saveFile } from '../../../src/lib/files/saveFile';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';
import { setUpSshdFixtures, type SshdFixture } from '../../support/transfers/SshdFixture';

const createFixture = setUpSshdFixtures(
  () => startOpenSshServer({ sftpCommand: 'internal-sftp -P posix-rename' }),
  { roundTripMs: 10 },
);

async function createOverwriteFixture() {
  const fixture = await createFixture('upload');
  await fixture.source.addFile('secret', 'new');
  await chmod(await fixture.remote.addFile('secret', 'old'), 0o600);
  return fixture;
}

/** The proxy delays each reply on this event loop, so the check always runs before the second rename is sent. */
async function resetBetweenRenames({ remote, proxy }: SshdFixture) {
  while (existsSync(remote.getDiskPath('secret'))) await waitForDelay(1);
  proxy.reset();
}

async function readOutcome({ remote }: SshdFixture) {
  const diskPath = remote.getDiskPath('secret');
  const { mode } = await stat(diskPath);
  return { names: await remote.listNames(), text: await readFile(diskPath, 'utf8'), mode: mode & 0o777 };
}

describe('a cut between the two renames of a server without posix-rename', () => {
  describe.each(['a reconnect', 'a kill'])('followed by %s', (event) => {
    it.each([
      ['cancel', 'old'],
      ['resume', 'new'],
      ['retry', 'new'],
    ] as const)('and a %s leaves only the %s file, with its mode', async (command, text) => {
      const fixture = await createOverwriteFixture();
      const id = await fixture.enqueue('secret');
      const earlyQueue = fixture.queue.getStoredQueue();
      await resetBetweenRenames(fixture);
      await fixture.queue.waitUntilIdle();
      if (event === 'a kill') fixture.startQueue(earlyQueue);
      await fixture.connect();

      if (command === 'retry') fixture.queue.cancel([id]);
      fixture.queue[command]([id]);
      await fixture.queue.waitUntilIdle();

      expect(await readOutcome(fixture)).toEqual({ names: ['secret'], text, mode: 0o600 });
    });
  });

  it('and a second save leaves only the new file, with its mode', async () => {
    const fixture = await createOverwriteFixture();
    const saveNewText = () =>
      saveFile(fixture.transport, `${fixture.remote.path}/secret`, Buffer.from('new'));
    await Promise.allSettled([saveNewText(), resetBetweenRenames(fixture)]);
    await fixture.connect();

    await saveNewText();

    expect(await readOutcome(fixture)).toEqual({ names: ['secret'], text: 'new', mode: 0o600 });
  });
});
