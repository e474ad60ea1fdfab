import { getPercent, getTransferName } from '../../../src/lib/transfers/Transfer';
import { createQueueFixture, DIRECTIONS } from '../../support/transfers/QueueFixture';
import { createBytes, createNames, flushPromises, hashBytes, MIB } from '../../support/transfers/testData';

const NAMES = ['a.bin', 'b.bin', 'c.bin', 'd.bin'];

async function startFourDownloads() {
  const fixture = await createQueueFixture('download');
  for (const name of NAMES) fixture.source.addFile(name, createBytes(2 * MIB, name));
  fixture.server.holdStreams(MIB);
  const ids = await fixture.enqueue(...NAMES);
  await flushPromises();
  return { fixture, queue: fixture.queue, ids };
}

describe('scheduling', () => {
  it('runs maxConcurrent transfers and starts the next one in order', async () => {
    const { fixture } = await startFourDownloads();
    expect(fixture.getStatuses()).toEqual(['running', 'running', 'queued', 'queued']);

    fixture.server.releaseStreams('b.bin');
    await flushPromises();

    expect(fixture.getStatuses()).toEqual(['running', 'completed', 'running', 'queued']);
  });

  it('applies a higher maxConcurrent at once', async () => {
    const { fixture, queue } = await startFourDownloads();
    queue.updateSettings({ maxConcurrent: 3, conflictPolicy: 'ask' });
    expect(fixture.getStatuses()).toEqual(['running', 'running', 'running', 'queued']);
  });

  it('applies a lower maxConcurrent at once, and the displaced transfer keeps its turn and progress', async () => {
    const { fixture, queue, ids } = await startFourDownloads();
    queue.updateSettings({ maxConcurrent: 1, conflictPolicy: 'ask' });
    expect(fixture.getStatuses()).toEqual(['running', 'queued', 'queued', 'queued']);

    fixture.server.releaseStreams('a.bin');
    await flushPromises();

    expect(queue.getTransfer(ids[1]!)).toMatchObject({ status: 'running', doneBytes: MIB });
  });

  it('gives the slot of a paused transfer to the next, and starts it first again after a resume', async () => {
    const { fixture, queue, ids } = await startFourDownloads();
    queue.pause([ids[0]!]);
    expect(fixture.getStatuses()).toEqual(['paused', 'running', 'running', 'queued']);

    queue.resume([ids[0]!]);
    expect(fixture.getStatuses()).toEqual(['queued', 'running', 'running', 'queued']);
    fixture.server.releaseStreams('b.bin');
    await flushPromises();

    expect(fixture.getStatuses()).toEqual(['running', 'completed', 'running', 'queued']);
  });

  it('queues a retried transfer last', async () => {
    const { queue, ids } = await startFourDownloads();
    queue.cancel([ids[0]!]);
    queue.retry([ids[0]!]);
    expect(queue.getTransfers().map(getTransferName)).toEqual(['b.bin', 'c.bin', 'd.bin', 'a.bin']);
  });

  it('fails running transfers on a lost connection, while queued ones wait for the next', async () => {
    const { fixture, queue, ids } = await startFourDownloads();
    fixture.server.dropConnections();
    await queue.waitUntilIdle();
    expect(fixture.getStatuses()).toEqual(['failed', 'failed', 'queued', 'queued']);
    expect(queue.getTransfer(ids[0]!)?.error?.code).toBe('NETWORK_LOST');

    fixture.server.releaseStreams();
    await fixture.connect();
    await queue.waitUntilIdle();

    expect(fixture.getStatuses()).toEqual(['failed', 'failed', 'completed', 'completed']);
  });

  it('starts nothing on a dead connection whose loss nobody reported', async () => {
    const { fixture, queue } = await startFourDownloads();
    fixture.transport.disconnect();
    await queue.waitUntilIdle();
    expect(fixture.getStatuses()).toEqual(['failed', 'failed', 'queued', 'queued']);
  });

  it('clears only finished transfers', async () => {
    const { fixture, queue, ids } = await startFourDownloads();
    queue.cancel([ids[3]!]);
    queue.clear(ids);
    expect(fixture.getStatuses()).toEqual(['running', 'running', 'queued']);
  });
});

describe.each(DIRECTIONS)('a file %s', (direction) => {
  it('copies the content and the modification time', async () => {
    const fixture = await createQueueFixture(direction);
    const bytes = createBytes(MIB + 1);
    fixture.source.addFile('a.bin', bytes, { modifiedAt: 1_600_000_000_000 });

    const transfer = await fixture.runTransfer('a.bin');

    expect(transfer).toMatchObject({ status: 'completed', doneBytes: MIB + 1, totalBytes: MIB + 1 });
    expect(fixture.destination.hashTree()).toEqual({ 'a.bin': hashBytes(bytes) });
    expect(fixture.destination.getNode('a.bin')?.modifiedAt).toBe(1_600_000_000_000);
    expect(fixture.transport.openStreamCount + fixture.localFileSystem.openStreamCount).toBe(0);
  });

  it('reads 100% for an empty file', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('empty', '');
    expect(getPercent(await fixture.runTransfer('empty'))).toBe(100);
    expect(fixture.destination.readText('empty')).toBe('');
  });

  it('leaves the old file and no partial file after a cancel', async () => {
    const fixture = await createQueueFixture(direction, { conflictPolicy: 'overwrite' });
    fixture.source.addFile('a.bin', createBytes(2 * MIB));
    fixture.destination.addFile('a.bin', 'old');
    fixture.server.holdStreams(MIB);
    const ids = await fixture.enqueue('a.bin');
    await flushPromises();
    expect(fixture.destination.listPaths()).toHaveLength(2);

    fixture.queue.cancel(ids);

    expect((await fixture.waitForTransfer(ids[0]!)).status).toBe('cancelled');
    expect(fixture.destination.listPaths()).toEqual(['a.bin']);
    expect(fixture.destination.readText('a.bin')).toBe('old');
  });

  it('retries from zero', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('a.bin', createBytes(2 * MIB));
    fixture.server.dropOffset = MIB;
    const { id } = await fixture.runTransfer('a.bin');

    fixture.queue.retry([id]);
    expect(fixture.queue.getTransfer(id)).toMatchObject({ status: 'queued', doneBytes: 0, error: null });
    await fixture.connect();

    expect((await fixture.waitForTransfer(id)).status).toBe('completed');
    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('fails with the path and the operation if the destination is read-only', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('a.txt');
    fixture.destination.tree.addDirectory(fixture.destination.path, { mode: 0o555 });

    expect((await fixture.runTransfer('a.txt')).error).toMatchObject({
      code: 'PERMISSION',
      message: `Permission denied: cannot write ${fixture.destination.path}/a.txt`,
    });
  });

  it('sends many small selected files as one transfer, and a large one as its own', async () => {
    const fixture = await createQueueFixture(direction);
    const names = createNames(200);
    for (const name of names) fixture.source.addFile(name);
    fixture.source.addFile('large.bin', createBytes(2 * MIB));

    const transfer = await fixture.runTransfer(...names, 'large.bin');

    expect(fixture.queue.getTransfers().map(getTransferName)).toEqual([
      `${names[0]} and 199 more`,
      'large.bin',
    ]);
    expect(transfer).toMatchObject({ status: 'completed', doneFileCount: 200, totalFileCount: 200 });
    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });
});
