import fc from 'fast-check';

import {
  getBaseName,
  getParentPath,
  isEntryName,
  isWithinPath,
  joinPath,
} from '../../../src/lib/files/paths';
import { DestinationDirectory } from '../../../src/lib/transfers/DestinationDirectory';
import { addNameSuffix } from '../../../src/lib/transfers/destinationNames';
import { createQueueFixture, DIRECTIONS, SERVER } from '../../support/transfers/QueueFixture';
import { createBytes, createNames, flushPromises, KIB } from '../../support/transfers/testData';
import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';

const SEED = 20_270_111;
const entryName = fc.string({ unit: 'binary', minLength: 1, maxLength: 8 }).filter(isEntryName);
/** Few characters, so that names collide often. */
const collidingName = fc
  .string({ unit: fc.constantFrom('a', 'A', '.', ':', '：', ' (1)'), minLength: 1, maxLength: 3 })
  .filter(isEntryName);

describe('path joining', () => {
  it('adds exactly one level, which getParentPath and getBaseName take apart again', () => {
    const property = fc.property(fc.array(entryName, { maxLength: 4 }), entryName, (segments, name) => {
      const directoryPath = segments.reduce(joinPath, '/');
      const path = joinPath(directoryPath, name);
      expect([getParentPath(path), getBaseName(path)]).toEqual([directoryPath, name]);
      expect(isWithinPath(path, directoryPath)).toBe(true);
      expect(isWithinPath(`${path}x`, path)).toBe(false);
    });
    fc.assert(property, { seed: SEED });
  });
});

describe('conflict naming', () => {
  it.each([
    ['report.pdf', false, 'report (1).pdf'],
    ['README', false, 'README (1)'],
    ['.bashrc', false, '.bashrc (1)'],
    ['.env.local', false, '.env (1).local'],
    ['backup.tar.gz', false, 'backup (1).tar.gz'],
    ['name.', false, 'name. (1)'],
    ['nginx.d', true, 'nginx.d (1)'],
  ])('numbers %s', (name, isDirectory, expectedName) => {
    expect(addNameSuffix(name, 1, isDirectory)).toBe(expectedName);
  });

  it('gives every source a valid name of its own that overwrites no other file', async () => {
    const names = fc.uniqueArray(collidingName, { maxLength: 12 });
    const foldedNames = fc.uniqueArray(collidingName, {
      maxLength: 12,
      selector: (name) => name.toLowerCase(),
    });
    const property = fc.asyncProperty(names, foldedNames, async (sourceNames, existingNames) => {
      const createEntry = (name: string) =>
        ({ name, path: `/${name}`, kind: 'file', size: 0, modifiedAt: 0 }) as const;
      const directory = new DestinationDirectory(
        new MemoryFileSystem(),
        '/',
        { reservedCharacters: ':', isCaseSensitive: false },
        existingNames.map(createEntry),
        sourceNames.map((name) => ({ name, entry: createEntry(name), parent: null })),
      );

      const finalNames = [];
      for (const name of sourceNames.map((sourceName) => directory.getMappedName(sourceName))) {
        finalNames.push(
          (await directory.findEntry(name)) ? await directory.claimNumberedName(name, false) : name,
        );
      }

      const allNames = [...existingNames, ...finalNames].map((name) => name.toLowerCase());
      expect(new Set(allNames).size).toBe(allNames.length);
      expect(finalNames.filter((name) => !isEntryName(name) || name.includes(':'))).toEqual([]);
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe.each(DIRECTIONS)('the %s queue under random commands', (direction) => {
  const command = fc.record({
    type: fc.constantFrom('pause', 'resume', 'cancel', 'retry', 'disconnect', 'connect', 'limit', 'kill'),
    index: fc.nat(3),
    /** How far the transfers get before the next command, in microtasks. */
    tickCount: fc.nat(1000),
  });

  it('respects maxConcurrent, never sticks, and ends with exact copies', async () => {
    const commands = fc.array(command, { minLength: 5, maxLength: 25 });
    const policy = fc.constantFrom('ask', 'overwrite', 'rename');
    const property = fc.asyncProperty(commands, policy, async (steps, conflictPolicy) => {
      let maxConcurrent = 2;
      let excessCount = 0;
      const fixture = await createQueueFixture(direction, { conflictPolicy });
      const fileNames = ['a.bin', 'b.bin', 'c.bin', 'site/large.bin'];
      for (const name of fileNames) fixture.source.addFile(name, createBytes(600 * KIB, name));
      for (const name of createNames(6)) fixture.source.addFile(`site/nested/${name}`);
      if (conflictPolicy === 'overwrite')
        for (const name of fileNames) fixture.destination.addFile(name, 'old');
      fixture.onChange = () => {
        const runningCount = fixture.getStatuses().filter((status) => status === 'running').length;
        excessCount = Math.max(excessCount, runningCount - maxConcurrent);
      };
      const ids = await fixture.enqueue('site', 'a.bin', 'b.bin', 'c.bin');
      const connect = async () => fixture.queue.findConnection(SERVER) ?? fixture.connect();

      // As in the app, the queue is stored after each command, so a kill loses the progress since then.
      let storedQueue = fixture.saveQueue();

      for (const { type, index, tickCount } of steps) {
        if (type === 'disconnect') fixture.server.dropConnections();
        else if (type === 'connect') await connect();
        else if (type === 'limit') {
          maxConcurrent = index + 1;
          fixture.queue.updateSettings({ maxConcurrent, conflictPolicy });
        } else if (type === 'kill') {
          maxConcurrent = 2;
          fixture.restartApp(storedQueue);
          await flushPromises();
        } else fixture.queue[type]([ids[index]!]);
        storedQueue = fixture.saveQueue();
        for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
      }
      await connect();
      await fixture.queue.waitUntilIdle();
      expect(fixture.getStatuses().filter((status) => status === 'running' || status === 'queued')).toEqual(
        [],
      );

      fixture.queue.resume(ids);
      fixture.queue.retry(ids);
      await fixture.queue.waitUntilIdle();

      expect(excessCount).toBe(0);
      expect(fixture.getStatuses()).toEqual(ids.map(() => 'completed'));
      expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
    });
    await fc.assert(property, { seed: SEED, numRuns: 60 });
  });
});
