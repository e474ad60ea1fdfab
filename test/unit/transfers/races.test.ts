import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { ConnError } from '../../../src/lib/errors';
import { createQueueFixture, DIRECTIONS, type QueueFixture } from '../../support/transfers/QueueFixture';
import { flushPromises } from '../../support/transfers/testData';

function getIds({ queue }: QueueFixture) {
  return queue.getTransfers().map(({ id }) => id);
}

/** Runs `command` while the first `method` call is on its way to the destination. */
function runDuringCall(fixture: QueueFixture, method: string, command: () => void) {
  fixture.destination.intercept = async (call, proceed) => {
    if (call.method !== method) return proceed();
    fixture.destination.intercept = (_call, proceedLater) => proceedLater();
    await flushPromises();
    command();
    await flushPromises();
    return proceed();
  };
}

describe.each(DIRECTIONS)('a command that races with the %s', (direction) => {
  async function runWithCommand(method: string, ...commands: ('pause' | 'cancel' | 'retry' | 'clear')[]) {
    const fixture = await createQueueFixture(direction);
    fixture.source.addFile('a.txt');
    runDuringCall(fixture, method, () => commands.forEach((name) => fixture.queue[name](getIds(fixture))));
    await fixture.runTransfer('a.txt');
    return fixture;
  }

  it('leaves no partial file if a cancel precedes its creation', async () => {
    const fixture = await runWithCommand('writeStream', 'cancel');
    expect([fixture.getStatuses(), fixture.destination.listPaths()]).toEqual([['cancelled'], []]);
  });

  it.each(['pause', 'cancel'] as const)(
    'reads completed if a %s is too late for the rename',
    async (command) => {
      const fixture = await runWithCommand('rename', command);
      expect([fixture.getStatuses(), fixture.destination.listPaths()]).toEqual([['completed'], ['a.txt']]);
    },
  );

  it.each(['retry', 'clear'] as const)(
    'leaves one copy after a cancel and a %s during the rename',
    async (command) => {
      const fixture = await runWithCommand('rename', 'cancel', command);
      expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
    },
  );
});

describe('a cancel during an in-place overwrite that then fails', () => {
  it('does not hide that the file is incomplete', async () => {
    const fixture = await createQueueFixture('upload', { conflictPolicy: 'overwrite' });
    fixture.source.addFile('a.txt', 'new');
    fixture.destination.addFile('a.txt', 'old', { owner: ROOT_ACCOUNT, mode: 0o666 });
    fixture.destination.intercept = async ({ method, path }, proceed) => {
      if (method !== 'writeStream.write' || path !== fixture.destination.getPath('a.txt')) return proceed();
      fixture.queue.cancel(getIds(fixture));
      throw new ConnError('NETWORK_LOST', 'Connection lost', '');
    };

    expect(await fixture.runTransfer('a.txt')).toMatchObject({
      status: 'failed',
      error: { detail: expect.stringContaining('a.txt is now incomplete') },
    });
  });
});
