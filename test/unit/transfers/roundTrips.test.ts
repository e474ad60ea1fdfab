import type { TransferDirection } from '../../../src/lib/transfers/Transfer';
import { createQueueFixture, DIRECTIONS } from '../../support/transfers/QueueFixture';
import { createBytes, createNames, KIB, MIB } from '../../support/transfers/testData';

const ROUND_TRIP_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Counts, on a simulated clock, the sequential round trips that the selection takes. */
async function countRoundTrips(direction: TransferDirection, paths: string[], selection: string[]) {
  const fixture = await createQueueFixture(direction);
  for (const path of paths) fixture.source.addFile(path, createBytes(4 * KIB, path));
  fixture.remote.intercept = async ({ method }, proceed) => {
    if (method !== 'getNameRules') await new Promise((resolve) => setTimeout(resolve, ROUND_TRIP_MS));
    return proceed();
  };
  await fixture.enqueue(...selection);
  let roundTripCount = 0;
  for (; fixture.getStatuses().includes('running'); roundTripCount += 1) {
    await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
  }
  expect(fixture.destination.hashTree()).toEqual(fixture.source.hashTree());
  return roundTripCount;
}

describe.each(DIRECTIONS)('the round trips of the %s', (direction) => {
  it('are at most 15 for a directory of 200 small files', async () => {
    const paths = createNames(200).map((name) => `site/${name}`);
    expect(await countRoundTrips(direction, paths, ['site'])).toBeLessThanOrEqual(15);
  });

  it('are at most 15 for 200 selected small files', async () => {
    expect(await countRoundTrips(direction, createNames(200), createNames(200))).toBeLessThanOrEqual(15);
  });

  it('are at most 20 for 200 small files in 40 directories', async () => {
    const paths = createNames(200).map((name, index) => `site/${index % 40}/${name}`);
    expect(await countRoundTrips(direction, paths, ['site'])).toBeLessThanOrEqual(20);
  });

  it('overlap for at most 4 large files', async () => {
    const fixture = await createQueueFixture(direction);
    for (const name of createNames(10)) fixture.source.addFile(`site/${name}`, { size: 100 * MIB });
    fixture.server.holdStreams(0);

    await fixture.enqueue('site');
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.transport.openStreamCount).toBe(4);
  });
});
