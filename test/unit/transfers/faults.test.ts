import { ConnError } from '../../../src/lib/errors';
import { FileError } from '../../../src/lib/files/FileError';
import type { TransferDirection } from '../../../src/lib/transfers/Transfer';
import { hangForever, type Interceptor } from '../../support/transfers/interceptFileSystem';
import { createQueueFixture, DIRECTIONS, type QueueFixture } from '../../support/transfers/QueueFixture';
import { createBytes, flushPromises, hashBytes, KIB } from '../../support/transfers/testData';

const OLD_BYTES = createBytes(600 * KIB, 'old');
const NEW_BYTES = createBytes(600 * KIB, 'new');
const LOST = new ConnError('NETWORK_LOST', 'Connection lost', '');

interface Fault {
  side: 'local' | 'remote' | 'destination';
  createInterceptor(fixture: QueueFixture): Interceptor;
  /** Runs when the transfer has stalled. */
  interrupt?(fixture: QueueFixture): void;
  expected: object;
}

const FAULTS: Record<string, Fault> = {
  'a reset before the request': {
    side: 'remote',
    createInterceptor:
      ({ server }) =>
      async () => {
        server.dropConnections();
        throw LOST;
      },
    expected: { status: 'failed', error: { code: 'NETWORK_LOST' } },
  },
  'a reset before the reply': {
    side: 'remote',
    createInterceptor:
      ({ server }) =>
      async (_call, proceed) => {
        await proceed().catch(() => {});
        server.dropConnections();
        throw LOST;
      },
    expected: { status: 'failed', error: { code: 'NETWORK_LOST' } },
  },
  'a silent link': {
    side: 'remote',
    createInterceptor:
      ({ server }) =>
      () =>
        new Promise((_resolve, reject) => server.connections.add({ dropConnection: () => reject(LOST) })),
    interrupt: ({ server }) => server.dropConnections(),
    expected: { status: 'failed', error: { code: 'NETWORK_LOST' } },
  },
  'a full disk': {
    side: 'destination',
    createInterceptor:
      () =>
      async ({ path }) => {
        throw new FileError('noSpace', 'write', path, '');
      },
    expected: {
      status: 'failed',
      error: { code: 'NO_SPACE', message: expect.stringMatching(/^No space left/) },
    },
  },
  'a lost grant': {
    side: 'local',
    createInterceptor:
      () =>
      async ({ path }) => {
        throw new FileError('accessLost', 'read', path, '');
      },
    expected: {
      status: 'failed',
      error: { code: 'PERMISSION', message: expect.stringMatching(/^Access lost/) },
    },
  },
  'a kill of the app': {
    side: 'destination',
    createInterceptor: () => (_call, proceed) => proceed().then(hangForever, hangForever),
    interrupt: (fixture) => fixture.restartApp(),
    expected: { status: 'paused' },
  },
};

/** Returns null if the transfer makes no call number `step` on the side of `fault`. */
async function runWithFault(direction: TransferDirection, fault: Fault, step: number) {
  const fixture = await createQueueFixture(direction, { conflictPolicy: 'overwrite' });
  fixture.source.addFile('site/new/a.txt');
  fixture.source.addFile('site/old.bin', NEW_BYTES, { modifiedAt: 2000 });
  fixture.destination.addFile('site/old.bin', OLD_BYTES, { modifiedAt: 1000, mode: 0o640 });
  const side = fixture[fault.side];
  const interceptFault = fault.createInterceptor(fixture);
  side.intercept = (call, proceed) =>
    side.calls.length === step ? interceptFault(call, proceed) : proceed();

  const [id] = await fixture.enqueue('site');
  await flushPromises();
  if (side.calls.length < step) return null;
  side.intercept = (_call, proceed) => proceed();
  fault.interrupt?.(fixture);
  return { fixture, transfer: await fixture.waitForTransfer(id!) };
}

describe.each(DIRECTIONS)('a fault at each step of the %s', (direction) => {
  it.each(Object.entries(FAULTS))(
    '%s leaves whole files, names the cause and resumes',
    async (_name, fault) => {
      let step = 1;
      for (let run; (run = await runWithFault(direction, fault, step)); step += 1) {
        const { fixture, transfer } = run;
        expect({ step, ...transfer }).toMatchObject({ step, ...fault.expected });
        expect([OLD_BYTES, NEW_BYTES].map(hashBytes)).toContain(fixture.destination.hashFile('site/old.bin'));

        const { status, doneBytes, totalBytes } = await fixture.resumeTransfer(transfer.id);

        expect({ step, status, doneBytes }).toEqual({ step, status: 'completed', doneBytes: totalBytes });
        expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
      }
      expect(step).toBeGreaterThan(10);
    },
  );

  it.each(Object.entries(FAULTS))('%s leaves no partial file once it is cancelled', async (_name, fault) => {
    for (let step = 1, run; (run = await runWithFault(direction, fault, step)); step += 1) {
      const { fixture, transfer } = run;

      fixture.queue.cancel([transfer.id]);
      await fixture.connect();
      await fixture.queue.waitUntilIdle();

      expect(fixture.source.listPaths()).toEqual(expect.arrayContaining(fixture.destination.listPaths()));
    }
  });
});
