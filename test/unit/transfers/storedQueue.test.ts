import { createTransfers } from '../../../src/lib/transfers/createTransfers';
import { Journal } from '../../../src/lib/transfers/Journal';
import { limitStoredQueue, type StoredTransfer } from '../../../src/lib/transfers/storedQueue';
import { MAX_NOTE_COUNT } from '../../../src/lib/transfers/Transfer';
import { SERVER, SESSION_ID } from '../../support/transfers/QueueFixture';
import { createNames, MIB } from '../../support/transfers/testData';

/** Returns failed transfers with full lists of notes, whose characters take three bytes each. */
function createFailedTransfers(count: number): StoredTransfer[] {
  const entries = createNames(count).map(
    (name) => ({ name, path: `/${name}`, kind: 'dir', size: 0, modifiedAt: 0 }) as const,
  );
  const notes = Array(MAX_NOTE_COUNT).fill({ type: 'failed', path: '写'.repeat(200), message: 'Failed' });
  return createTransfers(
    { sessionId: SESSION_ID, direction: 'download', entries, destinationDirectory: '/documents' },
    { sessionName: 'web-prod', server: SERVER },
  ).map((transfer) => ({
    transfer: { ...transfer, status: 'failed', notes },
    checkpoint: new Journal().createCheckpoint(),
  }));
}

describe('limitStoredQueue', () => {
  it('fits a row of 2 MiB, in bytes and not in characters', () => {
    const stored = limitStoredQueue({ transfers: createFailedTransfers(40), cleanups: [] });
    expect(Buffer.byteLength(JSON.stringify(stored))).toBeLessThan(2 * MIB);
  });

  it('keeps every transfer that can be resumed', () => {
    const stored = limitStoredQueue({ transfers: createFailedTransfers(40), cleanups: [] });
    expect(stored.transfers).toHaveLength(40);
  });

  it('keeps the clean-up of each of 1,000 cancelled transfers', () => {
    const cleanups = createNames(1000).map((name) => ({
      server: SERVER,
      directoryPath: '/srv',
      partialPaths: [`/srv/${name}`],
      replacedPaths: [],
      sweep: null,
    }));
    expect(limitStoredQueue({ transfers: [], cleanups }).cleanups).toEqual(cleanups);
  });
});
