import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { ConnError } from '../../../src/lib/errors';
import { FileError } from '../../../src/lib/files/FileError';
import { saveFile } from '../../../src/lib/files/saveFile';
import type { TransferDirection } from '../../../src/lib/transfers/Transfer';
import {
  createQueueFixture,
  DIRECTIONS,
  SERVER,
  type QueueFixture,
} from '../../support/transfers/QueueFixture';
import { createBytes, flushPromises, hashBytes, MIB } from '../../support/transfers/testData';

const NEW_BYTES = createBytes(2 * MIB);
const LOST = new ConnError('NETWORK_LOST', 'Connection lost', '');

async function answerQuestion({ queue }: QueueFixture, resolution: 'overwrite' | 'skip') {
  await flushPromises();
  queue.answerQuestion(queue.getQuestion()!.id, resolution, false);
  await flushPromises();
}

/** Starts an overwrite that the user agreed to, which stalls halfway. */
async function startOverwrite(direction: TransferDirection) {
  const fixture = await createQueueFixture(direction);
  fixture.source.addFile('a.bin', NEW_BYTES);
  const oldFile = fixture.destination.addFile('a.bin', 'old', { modifiedAt: 1000 });
  fixture.server.holdStreams(MIB);
  const [id] = await fixture.enqueue('a.bin');
  await answerQuestion(fixture, 'overwrite');
  return { fixture, oldFile, id: id! };
}

describe.each(DIRECTIONS)('a destination that changes during the %s', (direction) => {
  it.each([
    ['skip', Buffer.from('saved meanwhile')],
    ['overwrite', NEW_BYTES],
  ] as const)('is a new conflict, which the answer %s resolves', async (resolution, expectedBytes) => {
    const { fixture } = await startOverwrite(direction);
    fixture.destination.addFile('a.bin', 'saved meanwhile');
    fixture.server.releaseStreams();
    await flushPromises();
    expect(fixture.queue.getQuestion()?.destination.size).toBe(15);
    fixture.destination.calls = [];

    await answerQuestion(fixture, resolution);

    expect(fixture.destination.hashTree()).toEqual({ 'a.bin': hashBytes(expectedBytes) });
    expect(fixture.destination.countCalls('writeStream.write')).toBe(0);
  });

  it('causes only one more question if it changes all the time', async () => {
    const { fixture, oldFile } = await startOverwrite(direction);
    fixture.destination.intercept = (_call, proceed) => {
      oldFile.modifiedAt += 1000;
      return proceed();
    };
    fixture.server.releaseStreams();

    await answerQuestion(fixture, 'overwrite');

    expect(fixture.getStatuses()).toEqual(['completed']);
  });

  it('is created again if it was deleted', async () => {
    const { fixture } = await startOverwrite(direction);
    fixture.destination.tree.removeNode(fixture.destination.getPath('a.bin'));

    fixture.server.releaseStreams();
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });
});

describe('the mode of an overwritten file', () => {
  it('stays private if it was made private during the upload', async () => {
    const { fixture, oldFile } = await startOverwrite('upload');
    oldFile.mode = 0o600;

    fixture.server.releaseStreams();
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.getNode('a.bin')?.mode).toBe(0o600);
  });

  it('applies to the partial file if it was made private during a pause', async () => {
    const { fixture, oldFile, id } = await startOverwrite('upload');
    fixture.queue.pause([id]);
    oldFile.mode = 0o600;
    fixture.server.holdStreams(1.5 * MIB);

    fixture.queue.resume([id]);
    await flushPromises();

    const { destination } = fixture;
    expect(destination.listPaths().map((path) => destination.getNode(path)?.mode)).toEqual([0o600, 0o600]);
  });
});

describe('an in-place overwrite', () => {
  async function createInPlaceFixture(conflictPolicy: 'ask' | 'overwrite') {
    const fixture = await createQueueFixture('upload', { conflictPolicy });
    fixture.source.addFile('a.bin', NEW_BYTES);
    fixture.destination.addFile('a.bin', 'old', { owner: ROOT_ACCOUNT, mode: 0o666 });
    return fixture;
  }

  /** Runs the upload until its first `method` call on the destination file, whose reply is lost. */
  async function runUntilCut(method: string, conflictPolicy: 'ask' | 'overwrite' = 'overwrite') {
    const fixture = await createInPlaceFixture(conflictPolicy);
    const { destination } = fixture;
    destination.intercept = async (call, proceed) => {
      const result = await proceed();
      if (call.method !== method || call.path !== destination.getPath('a.bin')) return result;
      destination.intercept = (_call, proceedLater) => proceedLater();
      fixture.server.dropConnections();
      throw LOST;
    };
    const [id] = await fixture.enqueue('a.bin');
    if (conflictPolicy === 'ask') await answerQuestion(fixture, 'overwrite');
    await fixture.queue.waitUntilIdle();
    await fixture.connect();
    return { fixture, id: id! };
  }

  it('keeps the new version under a visible name after a cut and a cancel', async () => {
    const { fixture, id } = await runUntilCut('writeStream.write');

    fixture.queue.cancel([id]);
    await fixture.queue.waitUntilIdle();

    const [, recoveryName] = fixture.destination.listPaths();
    expect(recoveryName).toMatch(/^a\.bin\./);
    expect(fixture.destination.hashFile(recoveryName!)).toBe(hashBytes(NEW_BYTES));
  });

  it.each(['resume', 'retry'] as const)('is finished by %s, with no file left over', async (command) => {
    const { fixture, id } = await runUntilCut('writeStream.write');

    fixture.queue[command]([id]);
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('leaves no file over if only its last reply was lost', async () => {
    const { fixture, id } = await runUntilCut('writeStream.close', 'ask');

    await fixture.resumeTransfer(id);

    expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('still keeps the new version if the second attempt fails too', async () => {
    const { fixture, id } = await runUntilCut('writeStream.write');
    fixture.destination.intercept = async ({ method }, proceed) =>
      method === 'getFreeBytes' ? 0 : proceed();
    expect((await fixture.resumeTransfer(id)).error?.code).toBe('NO_SPACE');

    fixture.queue.clear([id]);
    await fixture.queue.waitUntilIdle();

    expect(Object.values(fixture.destination.hashTree())).toContain(hashBytes(NEW_BYTES));
  });

  it('does not interleave with a save of the same file', async () => {
    const fixture = await createInPlaceFixture('overwrite');
    const { destination } = fixture;
    const path = destination.getPath('a.bin');
    let saving: Promise<void> | undefined;
    destination.intercept = async (call, proceed) => {
      const result = await proceed();
      if (!saving && call.method === 'writeStream.write' && call.path === path) {
        saving = saveFile(fixture.queue.findConnection(SERVER)!.fileSystem, path, Buffer.from('saved'));
        await flushPromises();
      }
      return result;
    };

    await fixture.runTransfer('a.bin');
    await saving;

    expect(destination.hashTree()).toEqual({ 'a.bin': hashBytes(Buffer.from('saved')) });
  });
});

describe.each(DIRECTIONS)('the partial file of the %s', (direction) => {
  it('is not continued after a failed flush, which can lose confirmed bytes', async () => {
    const { fixture, id } = await startOverwrite(direction);
    const { destination } = fixture;
    destination.intercept = async ({ method, path }, proceed) => {
      const result = await proceed();
      if (method !== 'writeStream.close') return result;
      destination.tree.locate(path, false)?.node?.content.write(MIB, new Uint8Array(4096));
      throw new FileError('noSpace', 'write', path, '');
    };
    fixture.server.releaseStreams();
    await fixture.queue.waitUntilIdle();
    destination.intercept = (_call, proceed) => proceed();

    await fixture.resumeTransfer(id);

    expect(destination.hashTree()).toEqual(fixture.source.hashTree());
  });

  it('gets a new name when it starts over, which no older checkpoint or request can refer to', async () => {
    const { fixture, id } = await startOverwrite(direction);
    fixture.queue.pause([id]);
    await fixture.queue.waitUntilIdle();
    const [firstName] = fixture.destination.listPaths();
    fixture.source.addFile('a.bin', createBytes(3 * MIB, 2));

    fixture.queue.resume([id]);
    await flushPromises();

    expect(fixture.destination.listPaths()).toEqual([expect.stringMatching(/\.part$/), 'a.bin']);
    expect(fixture.destination.listPaths()).not.toContain(firstName);
  });
});
