import { readFile } from 'node:fs/promises';

import { hashTree } from '../../support/servers/hashTree';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';
import { DIRECTIONS } from '../../support/transfers/QueueFixture';
import { setUpSshdFixtures } from '../../support/transfers/SshdFixture';
import { createBytes, MIB } from '../../support/transfers/testData';

const CONTENT = createBytes(24 * MIB);

// Only an upload to a distant server gets stripe channels, whose requests complete out of order.
const createFixture = setUpSshdFixtures(startOpenSshServer, { roundTripMs: 30 });

describe.each(DIRECTIONS)('a large %s over a long round trip', (direction) => {
  it('has no hole before its stored offset at any cut, and resumes to the right file', async () => {
    const fixture = await createFixture(direction);
    await fixture.source.addFile('dump.bin', CONTENT);
    const { id } = await fixture.runUntilReset('dump.bin', 7 * MIB);

    for (const byteCount of [5 * MIB, 6 * MIB, Infinity]) {
      const stored = fixture.queue.getStoredQueue();
      const { offset } = stored.transfers[0]!.checkpoint!.pendingItems[0]!.partial!;
      const [partialName] = await fixture.destination.listNames();
      const partialBytes = await readFile(fixture.destination.getDiskPath(partialName!));
      expect(partialBytes.subarray(0, offset).equals(CONTENT.subarray(0, offset))).toBe(true);
      fixture.startQueue(stored);
      fixture.proxy.resetAfter(direction, byteCount);
      await fixture.reconnectAndResume(id);
    }

    expect(await hashTree(fixture.destination.diskPath)).toBe(await hashTree(fixture.source.diskPath));
  });
});
