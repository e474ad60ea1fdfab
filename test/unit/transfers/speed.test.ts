import { SpeedMeter } from '../../../src/lib/transfers/SpeedMeter';
import { getRemainingSeconds, type Transfer } from '../../../src/lib/transfers/Transfer';

function createSteadyMeter(durationMs: number) {
  const meter = new SpeedMeter(0);
  for (let now = 100; now <= durationMs; now += 100) meter.addBytes(1000, now);
  return meter;
}

describe('SpeedMeter', () => {
  it('averages over the time so far in the first 3 s', () => {
    expect(createSteadyMeter(1000).getBytesPerSecond(1000)).toBe(10_000);
  });

  it('averages over the last 3 s after that', () => {
    const meter = createSteadyMeter(10_000);
    expect(meter.getBytesPerSecond(10_000)).toBe(10_000);
    expect(meter.getBytesPerSecond(11_500)).toBe(5000);
    expect(meter.getBytesPerSecond(13_000)).toBe(0);
  });
});

describe('getRemainingSeconds', () => {
  it.each([
    [100, 6],
    [0, null],
  ])('at %d bytes a second', (speedBps, expectedSeconds) => {
    const transfer = { doneBytes: 450, totalBytes: 1000, speedBps } as Transfer;
    expect(getRemainingSeconds(transfer)).toBe(expectedSeconds);
  });
});
