import { BufferQuota } from '../../../src/lib/ssh/sftp/BufferQuota';

const CAPACITY = 120;

/** Returns a stream whose requests are one byte each. */
function createStream(quota: BufferQuota) {
  const stream = {
    byteCount: 0,
    fillBuffer() {
      while (quota.requestRoom(stream, stream.byteCount)) {
        stream.byteCount += 1;
        quota.usedBytes += 1;
      }
    },
    finishRequest() {
      stream.byteCount -= 1;
      quota.usedBytes -= 1;
      stream.fillBuffer();
    },
  };
  stream.fillBuffer();
  return stream;
}

function runStreams(streams: ReturnType<typeof createStream>[]) {
  for (let count = 0; count < CAPACITY; count += 1) for (const stream of streams) stream.finishRequest();
  return streams.map((stream) => stream.byteCount);
}

it('admits one request of a new stream while a stalled stream holds the whole capacity', () => {
  const quota = new BufferQuota(CAPACITY);
  expect([createStream(quota).byteCount, createStream(quota).byteCount]).toEqual([CAPACITY, 1]);
});

it('converges on equal shares', () => {
  const quota = new BufferQuota(CAPACITY);
  expect(runStreams([createStream(quota), createStream(quota), createStream(quota)])).toEqual([40, 40, 40]);
});

it('gives a released share to the remaining stream', () => {
  const quota = new BufferQuota(CAPACITY);
  const [first, second] = [createStream(quota), createStream(quota)];
  runStreams([first, second]);
  quota.usedBytes -= second.byteCount;
  quota.releaseShare(second);
  expect(runStreams([first])).toEqual([CAPACITY]);
});
