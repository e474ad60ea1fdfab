import { ConnError } from '../../../src/lib/errors';
import type { TransferDirection, TransferSettings } from '../../../src/lib/transfers/Transfer';
import { createQueueFixture, DIRECTIONS, SERVER, SESSION_ID } from '../../support/transfers/QueueFixture';
import {
  createBytes,
  createNames,
  flushPromises,
  hashBytes,
  KIB,
  MIB,
} from '../../support/transfers/testData';

const CHUNK_BYTES = 256 * KIB;

/** Starts a 2 MiB file, which stalls halfway. */
async function startHalfway(
  direction: TransferDirection,
  settings?: Partial<TransferSettings>,
  existingName?: string,
) {
  const fixture = await createQueueFixture(direction, settings);
  if (existingName) fixture.destination.addFile(existingName);
  const file = fixture.source.addFile('a.bin', createBytes(2 * MIB), { modifiedAt: 1000 });
  fixture.server.holdStreams(MIB);
  const [id] = await fixture.enqueue('a.bin');
  await flushPromises();
  fixture.destination.calls = [];
  return { fixture, file, id: id! };
}

/** Starts a directory of 300 small files and a large one, which stalls halfway after the others are done. */
async function startDirectory(direction: TransferDirection, settings?: Partial<TransferSettings>) {
  const fixture = await createQueueFixture(direction, settings);
  for (const name of createNames(300)) fixture.source.addFile(`site/${name}`, name, { modifiedAt: 1000 });
  fixture.source.addFile('site/a.bin', createBytes(2 * MIB));
  fixture.server.holdStreams(MIB);
  const [id] = await fixture.enqueue('site');
  const earlyQueue = fixture.saveQueue();
  await flushPromises();
  fixture.destination.calls = [];
  return { fixture, earlyQueue, id: id! };
}

describe.each(DIRECTIONS)('resuming the %s', (direction) => {
  describe.each([
    ['file', startHalfway],
    ['directory', startDirectory],
  ] as const)('of the %s', (_kind, start) => {
    it.each(['a pause', 'a lost connection', 'a kill'])('sends only the rest after %s', async (event) => {
      const { fixture, id } = await start(direction);
      if (event === 'a pause') fixture.queue.pause([id]);
      else if (event === 'a kill') fixture.restartApp();
      else fixture.server.dropConnections();
      await fixture.queue.waitUntilIdle();

      const transfer = await fixture.resumeTransfer(id);

      expect(transfer).toMatchObject({ status: 'completed', doneBytes: transfer.totalBytes, notes: [] });
      expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
      expect(fixture.destination.countCalls('writeStream.write')).toBe(MIB / CHUNK_BYTES);
    });
  });

  it('restores a running transfer as paused', async () => {
    const { fixture } = await startHalfway(direction);
    fixture.restartApp();
    await fixture.connect();
    expect(fixture.getStatuses()).toEqual(['paused']);
  });

  it('neither duplicates files nor leaves partial files after a kill with an old checkpoint', async () => {
    const { fixture, earlyQueue, id } = await startDirectory(direction, { conflictPolicy: 'rename' });
    fixture.restartApp(earlyQueue);

    await fixture.resumeTransfer(id);

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('removes partial files that no checkpoint names when a killed transfer is cancelled', async () => {
    const { fixture, earlyQueue, id } = await startDirectory(direction);
    fixture.restartApp(earlyQueue);

    fixture.queue.cancel([id]);
    await fixture.connect();
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.listPaths('site/')).toEqual(createNames(300).map((name) => `site/${name}`));
  });

  it('still searches for them after a second restart', async () => {
    const { fixture, earlyQueue, id } = await startDirectory(direction);
    fixture.restartApp(earlyQueue);
    fixture.restartApp();

    fixture.queue.cancel([id]);
    await fixture.connect();
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.listPaths().filter((path) => path.endsWith('.part'))).toEqual([]);
  });

  it("leaves the user's files and those of other transfers alone in that search", async () => {
    const { fixture, earlyQueue, id } = await startDirectory(direction);
    const paths = ['site/.twinport-0123456789ab-0.part', 'site/file-00001.txt.twinport-backup'];
    for (const path of paths) fixture.destination.addFile(path);
    fixture.restartApp(earlyQueue);

    fixture.queue.cancel([id]);
    await fixture.connect();
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.listPaths()).toEqual(expect.arrayContaining(paths));
  });

  it('stores a checkpoint whose size does not depend on the number of files', async () => {
    const { fixture } = await startDirectory(direction);
    expect(JSON.stringify(fixture.saveQueue()).length).toBeLessThan(1500);
  });

  it('remembers the answer to a conflict', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('a.bin', createBytes(2 * MIB));
    fixture.destination.addFile('a.bin', 'old');
    fixture.server.holdStreams(MIB);
    const [id] = await fixture.enqueue('a.bin');
    await flushPromises();
    fixture.queue.answerQuestion(fixture.queue.getQuestion()!.id, 'overwrite', false);
    await flushPromises();
    fixture.restartApp();

    await fixture.resumeTransfer(id!);

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('does not overwrite a file that took its numbered name during the pause', async () => {
    const { fixture, id } = await startHalfway(direction, { conflictPolicy: 'rename' }, 'a.bin');
    fixture.queue.pause([id]);
    fixture.destination.addFile('a (1).bin', 'written meanwhile');
    fixture.queue.updateSettings({ maxConcurrent: 2, conflictPolicy: 'overwrite' });

    await fixture.resumeTransfer(id);

    expect(fixture.destination.hashFile('a (2).bin')).toBe(fixture.source.hashFile('a.bin'));
    expect(fixture.destination.readText('a (1).bin')).toBe('written meanwhile');
  });

  it('does not report its own file as skipped if the reply to its rename was lost', async () => {
    const { fixture, id } = await startHalfway(direction, { conflictPolicy: 'skip' });
    fixture.destination.intercept = async ({ method }, proceed) => {
      const result = await proceed();
      if (method === 'rename') throw new ConnError('NETWORK_LOST', 'Connection lost', '');
      return result;
    };
    fixture.server.releaseStreams();
    await fixture.queue.waitUntilIdle();

    expect(await fixture.resumeTransfer(id)).toMatchObject({ status: 'completed', notes: [] });
  });

  it('asks if the destination appeared during the pause', async () => {
    const { fixture, id } = await startHalfway(direction);
    fixture.queue.pause([id]);
    fixture.destination.addFile('a.bin', 'written meanwhile');

    fixture.queue.resume([id]);
    await flushPromises();

    expect(fixture.queue.getQuestion()?.destination.size).toBe(17);
  });

  it.each(['during a pause', 'in mid-copy'])(
    'restarts and says so if the source changed %s',
    async (time) => {
      const { fixture, file, id } = await startHalfway(direction);
      if (time === 'during a pause') fixture.queue.pause([id]);
      const newBytes = createBytes(2 * MIB, 2);
      file.content.write(0, newBytes);
      file.modifiedAt = 2000;

      const transfer = await fixture.resumeTransfer(id);

      expect(fixture.destination.hashTree()).toEqual({ 'a.bin': hashBytes(newBytes) });
      expect(transfer).toMatchObject({ status: 'completed', notes: [{ type: 'restarted', path: 'a.bin' }] });
    },
  );

  it.each([0, MIB - 1])(
    'restarts if byte %d changed during a pause, with the size and date kept',
    async (offset) => {
      const { fixture, file, id } = await startHalfway(direction);
      fixture.queue.pause([id]);
      file.content.write(
        offset,
        file.content.read(offset, 1).map((byte) => byte ^ 1),
      );

      expect((await fixture.resumeTransfer(id)).notes).toMatchObject([{ type: 'restarted' }]);
      expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
    },
  );

  it('copies a finished file of a directory again if it changed during the pause', async () => {
    const { fixture, id } = await startDirectory(direction, { conflictPolicy: 'overwrite' });
    fixture.queue.pause([id]);
    fixture.source.addFile('site/file-00007.txt', 'edited');

    const transfer = await fixture.resumeTransfer(id);

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
    expect(fixture.destination.countCalls('writeStream')).toBe(2);
    expect(transfer).toMatchObject({ doneFileCount: 301, notes: [{ type: 'restarted' }] });
  });

  it('copies a finished file again if it was deleted from the destination', async () => {
    const { fixture, id } = await startDirectory(direction);
    fixture.queue.pause([id]);
    fixture.destination.tree.removeNode(fixture.destination.getPath('site/file-00007.txt'));

    expect((await fixture.resumeTransfer(id)).doneFileCount).toBe(301);
    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('does not write through a symlink that took the name of the partial file', async () => {
    const { fixture, id } = await startHalfway(direction);
    const { destination } = fixture;
    fixture.queue.pause([id]);
    await fixture.queue.waitUntilIdle();
    const partialPath = destination.getPath(destination.listPaths()[0]!);
    destination.addFile('other.bin', destination.tree.readBytes(partialPath));
    const expectedHash = destination.hashFile('other.bin');
    destination.tree.addSymlink(partialPath, 'other.bin');
    // The size of a real symlink is below the offset, except for a partial file of a few bytes.
    destination.intercept = async ({ method, path }, proceed) =>
      method === 'stat' && path === partialPath ? { ...((await proceed()) as object), size: MIB } : proceed();

    await fixture.resumeTransfer(id);

    expect(destination.hashTree()).toEqual({ ...fixture.source.hashTree(), 'other.bin': expectedHash });
  });

  it.each(['deleted', 'truncated'])('starts over if the partial file was %s', async (change) => {
    const { fixture, id } = await startHalfway(direction);
    fixture.queue.pause([id]);
    await fixture.queue.waitUntilIdle();
    const [partialName] = fixture.destination.listPaths();
    if (change === 'deleted') fixture.destination.tree.removeNode(fixture.destination.getPath(partialName!));
    else fixture.destination.addFile(partialName!, 'short');

    await fixture.resumeTransfer(id);

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it.each([
    ['host', { host: 'other.example.test' }, 'web-prod now points to a different server'],
    ['user', { username: 'root' }, 'web-prod now points to a different server'],
    [
      'host key',
      { hostKeyFingerprint: 'SHA256:second' },
      'The host key changed since this transfer was queued',
    ],
  ])('never continues against another %s', async (_label, changes, message) => {
    const { fixture, id } = await startHalfway(direction);
    fixture.server.dropConnections();
    await fixture.connect({ ...SERVER, ...changes });
    fixture.remote.calls = [];

    fixture.queue.resume([id]);

    expect(await fixture.waitForTransfer(id)).toMatchObject({ status: 'failed', error: { message } });
    expect(fixture.remote.calls).toEqual([]);
  });

  it.each([
    ['accepts a replaced host key', { hostKeyFingerprint: 'SHA256:second' }, 'completed'],
    ['refuses another host', { host: 'other.example.test' }, 'failed'],
  ])('%s on retry', async (_label, changes, expectedStatus) => {
    const { fixture, id } = await startHalfway(direction);
    fixture.server.dropConnections();
    fixture.server.releaseStreams();
    await fixture.connect({ ...SERVER, ...changes });

    fixture.queue.retry([id]);

    expect((await fixture.waitForTransfer(id)).status).toBe(expectedStatus);
  });
});

describe('a source that does not hold still', () => {
  it('copies a log that is appended to all the time', async () => {
    const fixture = await createQueueFixture('download');
    const log = fixture.source.addFile('access.log', createBytes(MIB));
    fixture.source.intercept = ({ method }, proceed) => {
      if (method === 'stat') log.content.write(log.content.size, Buffer.from('GET /\n'));
      return proceed();
    };

    const transfer = await fixture.runTransfer('access.log');

    expect(transfer.status).toBe('completed');
    expect(fixture.destination.hashFile('access.log')).toBe(
      hashBytes(log.content.read(0, transfer.doneBytes)),
    );
    expect(transfer.doneBytes).toBeGreaterThan(MIB);
  });

  it('fails, and writes nothing, if the file is rewritten all the time', async () => {
    const fixture = await createQueueFixture('download');
    const file = fixture.source.addFile('app.db', createBytes(MIB));
    fixture.source.intercept = ({ method }, proceed) => {
      if (method === 'stat') file.content.write(0, createBytes(file.content.size + 1, file.modifiedAt++));
      return proceed();
    };

    expect((await fixture.runTransfer('app.db')).error?.detail).toBe(
      'The file kept changing while it was read',
    );
    expect(fixture.destination.listPaths()).toEqual([]);
  });
});

describe('partial files', () => {
  it('starts over on a destination that cannot seek', async () => {
    const { fixture, id } = await startHalfway('download');
    fixture.localFileSystem.canSeek = false;
    fixture.queue.pause([id]);

    await fixture.resumeTransfer(id);

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it.each(['cancel', 'clear'] as const)(
    'are removed at the next connection after an offline %s and a restart',
    async (command) => {
      const { fixture, id } = await startHalfway('upload');
      fixture.server.dropConnections();
      fixture.queue[command]([id]);
      await fixture.queue.waitUntilIdle();
      fixture.restartApp();
      expect(fixture.destination.listPaths()).toHaveLength(1);

      await fixture.connect();
      await fixture.queue.waitUntilIdle();

      expect(fixture.destination.listPaths()).toEqual([]);
      expect(fixture.saveQueue().cleanups).toEqual([]);
    },
  );

  it('are removed by a retry after the host key was replaced', async () => {
    const { fixture, id } = await startHalfway('upload');
    fixture.server.dropConnections();
    fixture.server.releaseStreams();
    await fixture.connect({ ...SERVER, hostKeyFingerprint: 'SHA256:second' });

    fixture.queue.retry([id]);
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.listPaths()).toEqual(['a.bin']);
  });

  it('are not looked for on another server', async () => {
    const { fixture, id } = await startHalfway('upload');
    fixture.queue.removeConnection(SESSION_ID, new ConnError('NETWORK_LOST', 'Disconnected', ''));
    fixture.queue.cancel([id]);

    await fixture.connect({ ...SERVER, host: 'other.example.test' });
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.countCalls('remove')).toBe(0);
  });
});
