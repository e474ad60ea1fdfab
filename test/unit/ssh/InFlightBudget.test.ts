import { InFlightBudget, type Reservation } from '../../../src/lib/ssh/sftp/InFlightBudget';

interface Link {
  megabitsPerSecond: number;
  roundTripMs: number;
}

/** Simulates an endless transfer in virtual time. `runFor` returns the figures of the last half of its period. */
async function startSimulation(initialLink: Link) {
  let time = 0;
  let linkIdleTime = 0;
  const budget = new InFlightBudget(() => time);
  const inFlight: { reservation: Reservation; replyTime: number }[] = [];
  const admitted: Reservation[] = [];
  let waitingCount = 0;
  await budget.measureRoundTrip(async () => (time += initialLink.roundTripMs));

  async function runFor(durationMs: number, { megabitsPerSecond, roundTripMs }: Link) {
    const bytesPerMs = megabitsPerSecond * 125;
    const endTime = time + durationMs;
    let byteCount = 0;
    let maxDelayMs = 0;
    while (time < endTime) {
      do {
        for (const reservation of admitted.splice(0)) {
          linkIdleTime = Math.max(linkIdleTime, time) + reservation.byteCount / bytesPerMs;
          inFlight.push({ reservation, replyTime: linkIdleTime + roundTripMs });
          waitingCount -= 1;
        }
        if (waitingCount === 0) {
          waitingCount += 1;
          void budget
            .reserve(budget.getRequestSize(128 * 1024))
            .then((reservation) => admitted.push(reservation));
        }
        await Promise.resolve();
      } while (admitted.length > 0);
      const { reservation, replyTime } = inFlight.shift()!;
      time = Math.max(time, replyTime);
      budget.release(reservation, true);
      if (time < endTime - durationMs / 2) continue;
      byteCount += reservation.byteCount;
      maxDelayMs = Math.max(maxDelayMs, time - reservation.startTime - roundTripMs);
    }
    return { utilization: byteCount / (durationMs / 2) / bytesPerMs, maxDelayMs };
  }

  return runFor;
}

const SLOW_LINK = { megabitsPerSecond: 10, roundTripMs: 50 };
const FAST_LINK = { megabitsPerSecond: 1000, roundTripMs: 100 };

it.each([
  [2, 80],
  [10, 50],
  [100, 5],
  [50, 600],
  [1000, 100],
])('fills %i Mbit/s at %i ms with a short queue', async (megabitsPerSecond, roundTripMs) => {
  const link = { megabitsPerSecond, roundTripMs };
  const { utilization, maxDelayMs } = await (await startSimulation(link))(20_000, link);
  expect(utilization).toBeGreaterThan(0.95);
  expect(maxDelayMs).toBeLessThan(300);
});

it('reaches the rate of a fast link within six round trips', async () => {
  const runFor = await startSimulation(FAST_LINK);
  expect((await runFor(1200, FAST_LINK)).utilization).toBeGreaterThan(0.95);
});

it('queues about 4 MiB at most on a fast link with a short round trip', async () => {
  const link = { megabitsPerSecond: 4000, roundTripMs: 2 };
  const { utilization, maxDelayMs } = await (await startSimulation(link))(1000, link);
  expect(utilization).toBeGreaterThan(0.95);
  expect(maxDelayMs * link.megabitsPerSecond * 125).toBeLessThan(5 * 1024 * 1024);
});

it('shrinks the queue when the link slows down', async () => {
  const runFor = await startSimulation({ ...SLOW_LINK, megabitsPerSecond: 100 });
  await runFor(2000, { ...SLOW_LINK, megabitsPerSecond: 100 });
  expect((await runFor(10_000, SLOW_LINK)).maxDelayMs).toBeLessThan(125);
});

it('recovers when the round trip grows', async () => {
  const runFor = await startSimulation(SLOW_LINK);
  await runFor(2000, SLOW_LINK);
  expect((await runFor(30_000, { ...SLOW_LINK, roundTripMs: 400 })).utilization).toBeGreaterThan(0.9);
});
