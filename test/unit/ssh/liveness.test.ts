import { setTimeout as sleep } from 'node:timers/promises';

import { LivenessMonitor } from '../../../src/lib/ssh/LivenessMonitor';
import { DEFAULT_TIMEOUTS, type Timeouts } from '../../../src/lib/ssh/timeouts';
import { connectTransport } from '../../support/servers/connectTransport';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startLinkProxy } from '../../support/servers/startLinkProxy';
import { startScriptedServer } from '../../support/servers/startScriptedServer';

const track = registerCleanups(afterEach);

describe('LivenessMonitor', () => {
  function createMonitor(hasPendingRequests: boolean) {
    const connection = {
      hasPendingRequests: () => hasPendingRequests,
      sendProbe: jest.fn(),
      handleSilence: jest.fn(),
    };
    return { connection, monitor: new LivenessMonitor(connection, DEFAULT_TIMEOUTS) };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sends nothing on an idle connection', () => {
    const { connection } = createMonitor(false);
    jest.advanceTimersByTime(600_000);
    expect(connection.sendProbe).not.toHaveBeenCalled();
  });

  it('gives up 20 s after an unanswered keystroke', () => {
    const { connection, monitor } = createMonitor(false);
    monitor.expectReply();
    jest.advanceTimersByTime(19_000);
    expect(connection.handleSilence).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1000);
    expect(connection.handleSilence).toHaveBeenCalled();
  });

  it('waits for a slow request as long as the probes are answered', () => {
    const { connection, monitor } = createMonitor(true);
    connection.sendProbe.mockImplementation(() => monitor.recordData());
    jest.advanceTimersByTime(600_000);
    expect(connection.sendProbe).toHaveBeenCalledTimes(120);
    expect(connection.handleSilence).not.toHaveBeenCalled();
  });
});

describe('a connection', () => {
  const SHORT_TIMEOUTS = { silenceMs: 50, probeMs: 500 };

  /** The server never answers LSTAT. */
  async function connectThroughProxy(timeouts: Partial<Timeouts>, keepAliveSec = 0) {
    const server = track(await startScriptedServer({ serveSftp: (sftp) => sftp.on('LSTAT', () => {}) }));
    const proxy = track(await startLinkProxy(server.port));
    let onConnectionLost = (_error: Error) => {};
    const loss = new Promise<Error>((resolve) => (onConnectionLost = resolve));
    const profile = { port: proxy.port, keepAliveSec };
    return {
      proxy,
      loss,
      transport: track(await connectTransport(server, { profile, timeouts, onConnectionLost })),
    };
  }

  it('fails every pending request if the link goes silent, even with keep-alive 0', async () => {
    const { proxy, transport, loss } = await connectThroughProxy(SHORT_TIMEOUTS);
    proxy.goSilent();
    const results = await Promise.allSettled([transport.stat('/a'), transport.listDir('/b')]);
    const reason = await loss;
    expect(reason).toMatchObject({
      code: 'NETWORK_LOST',
      detail: expect.stringContaining('stopped responding'),
    });
    expect(results).toEqual([
      { status: 'rejected', reason },
      { status: 'rejected', reason },
    ]);
  });

  it('is reported as lost by checkConnection on a silent link', async () => {
    const { proxy, transport, loss } = await connectThroughProxy(SHORT_TIMEOUTS);
    proxy.goSilent();
    transport.checkConnection();
    expect(await loss).toMatchObject({ code: 'NETWORK_LOST' });
  });

  it('is reported as lost by keep-alive on an idle, silent link', async () => {
    const { proxy, loss } = await connectThroughProxy(SHORT_TIMEOUTS, 1);
    proxy.goSilent();
    expect(await loss).toMatchObject({ code: 'NETWORK_LOST' });
  });

  it('survives a slow request while the server answers probes', async () => {
    const { transport } = await connectThroughProxy({ silenceMs: 50, probeMs: 1500 });
    expect(await Promise.race([transport.stat('/a'), sleep(2000, 'pending')])).toBe('pending');
  });
});
