import {
  createQueueFixture,
  DIRECTIONS,
  SESSION_ID,
  type QueueFixture,
} from '../../support/transfers/QueueFixture';
import { createBytes, flushPromises, hashBytes, MIB } from '../../support/transfers/testData';

function addConflicts({ source, destination }: QueueFixture, ...names: string[]) {
  for (const name of names) {
    source.addFile(name, 'new content', { modifiedAt: 2000 });
    destination.addFile(name, 'old', { modifiedAt: 1000 });
  }
}

async function getQuestion({ queue }: QueueFixture) {
  await flushPromises();
  return queue.getQuestion()!;
}

describe.each(DIRECTIONS)('conflicts of the %s', (direction) => {
  it.each([
    ['overwrite', { 'a.txt': 'new content' }, []],
    ['skip', { 'a.txt': 'old' }, ['skipped']],
    ['rename', { 'a (1).txt': 'new content', 'a.txt': 'old' }, ['renamed']],
  ] as const)('follows the policy %s without a question', async (conflictPolicy, expected, noteTypes) => {
    const fixture = await createQueueFixture(direction, { conflictPolicy });
    addConflicts(fixture, 'a.txt');

    const transfer = await fixture.runTransfer('a.txt');

    const { destination } = fixture;
    const texts = destination.listPaths().map((path) => [path, destination.readText(path)]);
    expect(Object.fromEntries(texts)).toEqual(expected);
    expect(transfer.status).toBe('completed');
    expect(transfer.notes.map(({ type }) => type)).toEqual(noteTypes);
  });

  it('renames to the first free number and shows the final path', async () => {
    const fixture = await createQueueFixture(direction, { conflictPolicy: 'rename' });
    addConflicts(fixture, 'a.txt', 'a (1).txt');
    expect((await fixture.runTransfer('a.txt')).destPath).toBe(fixture.destination.getPath('a (2).txt'));
  });

  it('does not rename to the name of another source file', async () => {
    const fixture = await createQueueFixture(direction, { conflictPolicy: 'rename' });
    addConflicts(fixture, 'site/a.txt');
    fixture.source.addFile('site/a (1).txt', 'sibling');

    await fixture.runTransfer('site');

    expect(fixture.destination.readText('site/a (1).txt')).toBe('sibling');
    expect(fixture.destination.readText('site/a (2).txt')).toBe('new content');
  });

  it('asks with both sizes and dates', async () => {
    const fixture = await createQueueFixture(direction);
    addConflicts(fixture, 'a.txt');
    await fixture.enqueue('a.txt');

    const question = await getQuestion(fixture);
    expect(question).toMatchObject({
      source: { size: 11, modifiedAt: 2000 },
      destination: { size: 3, modifiedAt: 1000, path: fixture.destination.getPath('a.txt') },
      canOverwrite: true,
      canApplyToAll: false,
    });
    fixture.queue.answerQuestion(question.id, 'overwrite', false);
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.readText('a.txt')).toBe('new content');
  });

  it('asks for each file unless the answer applies to all', async () => {
    const fixture = await createQueueFixture(direction);
    addConflicts(fixture, 'site/a', 'site/b', 'site/c');
    await fixture.enqueue('site');

    fixture.queue.answerQuestion((await getQuestion(fixture)).id, 'skip', false);
    fixture.queue.answerQuestion((await getQuestion(fixture)).id, 'overwrite', true);
    await fixture.queue.waitUntilIdle();

    const texts = ['a', 'b', 'c'].map((name) => fixture.destination.readText(`site/${name}`));
    expect(texts).toEqual(['old', 'new content', 'new content']);
  });

  it('applies an answer to all of its selection, but not to a later one', async () => {
    const fixture = await createQueueFixture(direction);
    addConflicts(fixture, 'a', 'b', 'c', 'later');
    await fixture.enqueue('a', 'b', 'c');
    await fixture.enqueue('later');

    fixture.queue.answerQuestion((await getQuestion(fixture)).id, 'overwrite', true);

    expect((await getQuestion(fixture)).destination.name).toBe('later');
    expect(fixture.getStatuses()).toEqual(['completed', 'completed', 'completed', 'running']);
  });

  it('withdraws the question when its transfer is paused', async () => {
    const fixture = await createQueueFixture(direction);
    addConflicts(fixture, 'a.txt');
    const ids = await fixture.enqueue('a.txt');
    await getQuestion(fixture);

    fixture.queue.pause(ids);
    await fixture.queue.waitUntilIdle();

    expect(fixture.queue.getQuestion()).toBeNull();
  });

  it('merges directories without a question', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('site/css/new.css');
    fixture.destination.addFile('site/css/old.css');

    await fixture.runTransfer('site');

    expect(fixture.destination.listPaths('site/css/')).toEqual(['site/css/new.css', 'site/css/old.css']);
  });

  it('keeps both when a file meets a directory, even under the policy overwrite', async () => {
    const fixture = await createQueueFixture(direction, { conflictPolicy: 'overwrite' });
    fixture.source.addFile('a');
    fixture.destination.addFile('a/kept');
    fixture.source.addFile('b.d/child');
    fixture.destination.addFile('b.d');

    await fixture.runTransfer('a', 'b.d');

    expect(fixture.destination.listPaths()).toEqual([
      'a/',
      'a/kept',
      'a (1)',
      'b.d',
      'b.d (1)/',
      'b.d (1)/child',
    ]);
  });

  it('skips a whole directory whose name a file has', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('site/css/a.css');
    fixture.destination.addFile('site');
    const [id] = await fixture.enqueue('site');

    const question = await getQuestion(fixture);
    fixture.queue.answerQuestion(question.id, 'skip', false);

    expect(question.canOverwrite).toBe(false);
    expect((await fixture.waitForTransfer(id!)).notes).toMatchObject([{ type: 'skipped', path: 'site' }]);
    expect(fixture.destination.listPaths()).toEqual(['site']);
  });

  it('runs two transfers to one destination one after the other', async () => {
    const fixture = await createQueueFixture(direction, { conflictPolicy: 'overwrite' });
    const secondBytes = createBytes(MIB, 2);
    fixture.source.addFile('first/a.bin', createBytes(2 * MIB, 1));
    fixture.source.addFile('second/a.bin', secondBytes);
    fixture.server.holdStreams(0);
    await fixture.enqueue('first/a.bin', 'second/a.bin');
    expect(fixture.getStatuses()).toEqual(['running', 'queued']);

    fixture.server.releaseStreams();
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.hashTree()).toEqual({ 'a.bin': hashBytes(secondBytes) });
  });

  it('runs a transfer into a directory after the transfer of that directory', async () => {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('site/a.bin', createBytes(MIB));
    fixture.server.holdStreams(0);
    await fixture.enqueue('site');

    fixture.queue.enqueue({
      sessionId: SESSION_ID,
      direction,
      entries: [
        { name: 'a.bin', path: fixture.source.getPath('a.bin'), kind: 'file', size: 1, modifiedAt: 0 },
      ],
      destinationDirectory: fixture.destination.getPath('site'),
    });

    expect(fixture.getStatuses()).toEqual(['running', 'queued']);
  });

  it('keeps a file that appears at the destination during the copy', async () => {
    const fixture = await createQueueFixture(direction, { conflictPolicy: 'overwrite' });
    fixture.source.addFile('a.bin', createBytes(2 * MIB));
    fixture.server.holdStreams(MIB);
    await fixture.enqueue('a.bin');
    await flushPromises();

    fixture.destination.addFile('a.bin', 'written by someone else');
    fixture.server.releaseStreams();
    await fixture.queue.waitUntilIdle();

    expect(fixture.destination.readText('a.bin')).toBe('written by someone else');
    expect(fixture.destination.hashFile('a (1).bin')).toBe(fixture.source.hashFile('a.bin'));
  });
});
