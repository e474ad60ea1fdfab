import { getEventListeners } from 'node:events';
import type { Duplex } from 'node:stream';

import { createNodeSocket } from '../../../dev/bridge/createNodeSocket';
import { createSsh2Transport } from '../../../src/lib/ssh/createSsh2Transport';
import type { SshTransport } from '../../../src/lib/ssh/SshTransport';
import { createConnectOptions, createProfile } from '../../support/servers/connectTransport';
import { openTestShell } from '../../support/servers/openTestShell';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';

const track = registerCleanups(afterEach);
const CYCLE_COUNT = 200;
const CONCURRENT_CYCLE_COUNT = 4;

afterEach(() => jest.useRealTimers());

it('leaves no socket, timer, listener or pending request after 200 connections', async () => {
  const server = track(await startOpenSshServer());
  const { signal } = new AbortController();
  const socketClosures: Promise<unknown>[] = [];
  const leftovers: Promise<unknown>[] = [];
  // Fake timers are counted. Nothing in a cycle waits for one.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });

  const activities: ((transport: SshTransport) => Promise<unknown>)[] = [
    async () => {},
    (transport) => transport.listDir(server.homeDirectory),
    async (transport) => leftovers.push((await openTestShell(transport)).result),
    async (transport) => leftovers.push(transport.stat('/').catch(() => {})),
    (transport) => transport.readStream(server.authorizedKeysPath, { expectedSize: 2_000_000 }),
  ];

  async function runCycle(index: number) {
    const transport = createSsh2Transport(async (...args) => {
      const socket: Duplex = await createNodeSocket(...args);
      socketClosures.push(new Promise((resolve) => socket.once('close', resolve)));
      return socket;
    });
    const jumpHost = index % 7 === 0 ? createProfile(server, { keepAliveSec: 30 }) : undefined;
    const profile = createProfile(server, { keepAliveSec: 30, jumpHost });
    await transport.connect(profile, async () => {}, { ...createConnectOptions(server), signal });
    await activities[index % activities.length](transport);
    transport.disconnect();
  }

  for (let index = 0; index < CYCLE_COUNT; index += CONCURRENT_CYCLE_COUNT) {
    await Promise.all(
      Array.from({ length: CONCURRENT_CYCLE_COUNT }, (_, offset) => runCycle(index + offset)),
    );
  }
  await Promise.all([...socketClosures, ...leftovers]);
  await new Promise(setImmediate);

  expect(socketClosures).toHaveLength(CYCLE_COUNT);
  expect(jest.getTimerCount()).toBe(0);
  expect(getEventListeners(signal, 'abort')).toEqual([]);
});
