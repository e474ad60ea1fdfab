import { readFile, utimes } from 'node:fs/promises';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import fc from 'fast-check';

import { hashTree } from '../../support/servers/hashTree';
import { DIRECTIONS } from '../../support/transfers/QueueFixture';
import { setUpSshdFixtures, type SshdFixture } from '../../support/transfers/SshdFixture';
import { createBytes, createNames, hashBytes, KIB, MIB } from '../../support/transfers/testData';

const SEED = 20_270_111;
const FILE_SIZE = 24 * MIB;
const CONTENT = createBytes(FILE_SIZE);
const NETWORK_LOST = { status: 'failed', error: { code: 'NETWORK_LOST' } };

const createFixture = setUpSshdFixtures();

function sampleOffsets(min: number, max: number, count: number) {
  return fc.sample(fc.noBias(fc.integer({ min, max })), { seed: SEED, numRuns: count });
}

async function expectExactCopy({ source, destination }: SshdFixture) {
  expect(await hashTree(destination.diskPath)).toBe(await hashTree(source.diskPath));
}

describe.each(DIRECTIONS)('an interrupted %s', (direction) => {
  it.each(sampleOffsets(8 * KIB, FILE_SIZE, 6))(
    'cut at byte %d resumes to the right file',
    async (offset) => {
      const fixture = await createFixture(direction);
      await fixture.source.addFile('dump.bin', CONTENT);
      const destinationPath = await fixture.destination.addFile('dump.bin', 'old');

      const transfer = await fixture.runUntilReset('dump.bin', offset);
      expect(transfer).toMatchObject(NETWORK_LOST);
      expect(await readFile(destinationPath, 'utf8')).toBe('old');

      const sentBytes = fixture.proxy.getByteCount(direction);
      expect((await fixture.reconnectAndResume(transfer.id)).status).toBe('completed');
      await expectExactCopy(fixture);
      const resentBytes = fixture.proxy.getByteCount(direction) - sentBytes;
      expect(resentBytes).toBeLessThan(FILE_SIZE - transfer.doneBytes + 512 * KIB);
    },
  );

  it.each(['a reconnect', 'a restart of the app'])(
    'of a directory survives many cuts, each followed by %s',
    async (event) => {
      const fixture = await createFixture(direction);
      const sizes = sampleOffsets(0, 100 * KIB, 150);
      for (const [index, name] of createNames(sizes.length).entries()) {
        await fixture.source.addFile(`site/${index % 7}/${name}`, createBytes(sizes[index]!, name));
      }
      await fixture.source.addFile('site/3/large.bin', CONTENT);
      const largePath = await fixture.destination.addFile('site/3/large.bin', 'old');
      const { id } = await fixture.runUntilReset('site', MIB);

      for (const offset of sampleOffsets(64 * KIB, 4 * MIB, 5)) {
        expect(fixture.queue.getTransfer(id)).toMatchObject(NETWORK_LOST);
        expect(await readFile(largePath, 'utf8')).toBe('old');
        if (event !== 'a reconnect') fixture.startQueue(fixture.queue.getStoredQueue());
        fixture.proxy.resetAfter(direction, offset);
        await fixture.reconnectAndResume(id);
      }

      expect(await fixture.reconnectAndResume(id)).toMatchObject({
        status: 'completed',
        doneFileCount: 151,
        notes: [],
      });
      await expectExactCopy(fixture);
    },
  );

  it.each([1000, 2000])(
    'starts over if the source is rewritten and dated %d instead of 1000',
    async (seconds) => {
      const fixture = await createFixture(direction);
      const sourcePath = await fixture.source.addFile('dump.bin', CONTENT);
      await utimes(sourcePath, 1000, 1000);
      const { id } = await fixture.runUntilReset('dump.bin', FILE_SIZE - KIB);
      await fixture.source.addFile('dump.bin', createBytes(FILE_SIZE, 2));
      await utimes(sourcePath, seconds, seconds);

      expect((await fixture.reconnectAndResume(id)).notes).toMatchObject([{ type: 'restarted' }]);
      await expectExactCopy(fixture);
    },
  );

  it('leaves no partial file after a cancel while the server is out of reach', async () => {
    const fixture = await createFixture(direction);
    await fixture.source.addFile('dump.bin', CONTENT);
    const { id } = await fixture.runUntilReset('dump.bin', FILE_SIZE / 2);
    expect(await fixture.destination.listNames()).toHaveLength(1);

    fixture.queue.cancel([id]);
    await fixture.connect();
    await fixture.queue.waitUntilIdle();

    expect(await fixture.destination.listNames()).toEqual([]);
  });

  it('gives the right file when it is paused and resumed over and over', async () => {
    const fixture = await createFixture(direction);
    await fixture.source.addFile('dump.bin', CONTENT);
    const id = await fixture.enqueue('dump.bin');

    for (const delayMs of sampleOffsets(0, 30, 15)) {
      await waitForDelay(delayMs);
      fixture.queue.pause([id]);
      fixture.queue.resume([id]);
    }

    expect((await fixture.waitForTransfer(id)).status).toBe('completed');
    await expectExactCopy(fixture);
  });

  it('fails with NETWORK_LOST on a silent link, and resumes', async () => {
    const timeouts = { connectMs: 20_000, silenceMs: 200, probeMs: 2000 };
    const fixture = await createFixture(direction, timeouts);
    await fixture.source.addFile('dump.bin', CONTENT);
    const id = await fixture.enqueue('dump.bin');
    while (fixture.proxy.getByteCount(direction) < 64 * KIB) await waitForDelay(1);

    fixture.proxy.goSilent();

    expect(await fixture.waitForTransfer(id)).toMatchObject(NETWORK_LOST);
    await fixture.reconnectAndResume(id);
    await expectExactCopy(fixture);
  });
});

describe('a download to a full disk', () => {
  it('keeps the old file, says NO_SPACE, and resumes when there is room', async () => {
    const fixture = await createFixture('download');
    const { conditions } = fixture.localFileSystem.nativeModule;
    await fixture.source.addFile('dump.bin', CONTENT);
    const destinationPath = await fixture.destination.addFile('dump.bin', 'old');
    conditions.writableBytes = 5 * MIB;

    const { id, error } = await fixture.runTransfer('dump.bin');
    expect(error).toMatchObject({
      code: 'NO_SPACE',
      message: 'No space left: cannot write /documents/dump.bin',
    });
    expect(await readFile(destinationPath, 'utf8')).toBe('old');

    conditions.writableBytes = FILE_SIZE - MIB;
    await fixture.reconnectAndResume(id);
    expect(hashBytes(await readFile(destinationPath))).toBe(hashBytes(CONTENT));
  });
});
