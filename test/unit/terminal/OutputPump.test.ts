import fc from 'fast-check';

import { decodeBase64, encodeBase64 } from '@/lib/text/base64';
import { OutputHistory } from '@/lib/terminal/OutputHistory';
import {
  MAX_MESSAGE_BYTES,
  MAX_SKIPPED_BYTES,
  MAX_UNACKNOWLEDGED_MESSAGES,
  OutputPump,
  PAUSE_THRESHOLD_BYTES,
} from '@/lib/terminal/OutputPump';

const FLOOD_CHUNK = Buffer.alloc(MAX_MESSAGE_BYTES, 'y');

function createPump() {
  const messages: Uint8Array[] = [];
  const setSourcePaused = jest.fn();
  const pump = new OutputPump({ sendToPage: (bytes) => messages.push(bytes), setSourcePaused });
  let acknowledgedCount = 0;
  const acknowledgeAll = () => {
    for (; acknowledgedCount < messages.length; acknowledgedCount++) pump.acknowledge();
  };
  const floodUntilPaused = () => {
    let byteCount = 0;
    for (; !pump.isSourcePaused; byteCount += FLOOD_CHUNK.length) pump.push(FLOOD_CHUNK);
    return byteCount;
  };
  const getSentText = () => Buffer.concat(messages).toString('latin1');
  return { pump, messages, setSourcePaused, acknowledgeAll, floodUntilPaused, getSentText };
}

test('sends an echo at once', () => {
  const { pump, getSentText } = createPump();
  pump.push(Buffer.from('a'));
  expect(getSentText()).toBe('a');
});

test('batches what arrives while the page is busy', () => {
  const { pump, messages, acknowledgeAll } = createPump();
  for (let index = 0; index < 100; index++) pump.push(Buffer.from('a'));
  acknowledgeAll();
  expect(messages).toHaveLength(MAX_UNACKNOWLEDGED_MESSAGES + 1);
});

test('delivers every byte in order, whatever the chunk sizes', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(100_000), fc.boolean())), (steps) => {
      const { pump, messages, acknowledgeAll } = createPump();
      const chunks = steps.map(([size], index) => Buffer.alloc(size, `${index}abcdef`));
      steps.forEach(([, isPageIdle], index) => {
        pump.push(chunks[index]);
        if (isPageIdle) acknowledgeAll();
      });
      acknowledgeAll();
      expect(Buffer.concat(messages).equals(Buffer.concat(chunks))).toBe(true);
    }),
  );
});

test('pauses the source after a bounded backlog, and resumes when the page catches up', () => {
  const { setSourcePaused, acknowledgeAll, floodUntilPaused } = createPump();
  const maxByteCount = PAUSE_THRESHOLD_BYTES + (MAX_UNACKNOWLEDGED_MESSAGES + 1) * MAX_MESSAGE_BYTES;
  expect(floodUntilPaused()).toBeLessThanOrEqual(maxByteCount);
  acknowledgeAll();
  expect(setSourcePaused.mock.calls).toEqual([[true], [false]]);
});

describe('after Ctrl-C', () => {
  test('a flood is skipped up to its newest output, with a notice', () => {
    const { pump, acknowledgeAll, floodUntilPaused, getSentText } = createPump();
    floodUntilPaused();
    pump.skipBacklog();
    for (let index = 0; index < 100; index++) pump.push(FLOOD_CHUNK);
    pump.push(Buffer.from('$ '));
    acknowledgeAll();
    expect(getSentText().length).toBeLessThan(5 * MAX_MESSAGE_BYTES);
    expect(getSentText()).toMatch(/output skipped after Ctrl-C[^y]*y+\$ $/);
  });

  test('nothing is skipped if the page was keeping up', () => {
    const { pump, acknowledgeAll, floodUntilPaused, getSentText } = createPump();
    pump.skipBacklog();
    const byteCount = floodUntilPaused();
    acknowledgeAll();
    expect(getSentText()).toHaveLength(byteCount);
  });

  test('skipping ends when the page has caught up', () => {
    const { pump, acknowledgeAll, floodUntilPaused } = createPump();
    floodUntilPaused();
    pump.skipBacklog();
    acknowledgeAll();
    expect(floodUntilPaused()).toBeLessThan(2 * PAUSE_THRESHOLD_BYTES + MAX_MESSAGE_BYTES);
  });

  test('a program that ignores it is paused again', () => {
    const { pump, floodUntilPaused } = createPump();
    floodUntilPaused();
    pump.skipBacklog();
    expect(floodUntilPaused()).toBeLessThan(MAX_SKIPPED_BYTES + PAUSE_THRESHOLD_BYTES);
  });
});

test('a reloaded page gets the recent output, and then the backlog', () => {
  const { pump, messages } = createPump();
  for (const text of ['a', 'b', 'c', 'd']) pump.push(Buffer.from(text));
  messages.length = 0;
  pump.restartPage((history) => messages.push(history));
  expect(messages.map((bytes) => Buffer.from(bytes).toString())).toEqual(['abc', 'd']);
});

test('the history keeps the newest bytes in order', () => {
  const history = new OutputHistory(5);
  for (const text of ['abc', 'defg', 'h']) history.append(Buffer.from(text));
  expect(Buffer.from(history.read()).toString()).toBe('defgh');
});

test('base64 carries every byte value', () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);
  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
  expect(decodeBase64(encodeBase64(bytes))).toEqual(bytes);
});
