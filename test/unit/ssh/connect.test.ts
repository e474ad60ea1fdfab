import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { createNodeSocket } from '../../../dev/bridge/createNodeSocket';
import { CancelledError } from '../../../src/lib/errors';
import { createSsh2Transport } from '../../../src/lib/ssh/createSsh2Transport';
import type { SocketFactory } from '../../../src/lib/ssh/SocketFactory';
import {
  connectTransport,
  createConnectOptions,
  createProfile,
} from '../../support/servers/connectTransport';
import { findFreePort, listenOnLoopback } from '../../support/servers/listenOnLoopback';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startScriptedServer } from '../../support/servers/startScriptedServer';

const track = registerCleanups(afterEach);
const TARGET = { host: 'srv.example.test', port: 22, username: 'deploy', password: 'secret' };

function connectThrough(createSocket: SocketFactory, target = TARGET, signal?: AbortSignal) {
  const options = { ...createConnectOptions(target), signal };
  return createSsh2Transport(createSocket).connect(createProfile(target), async () => {}, options);
}

async function startTcpServer(handleSocket: (socket: Socket) => void) {
  const server = createServer((socket) => handleSocket(socket.on('error', () => {}).resume()));
  const port = await listenOnLoopback(server);
  return track({
    ...TARGET,
    host: '127.0.0.1',
    port,
    stop: async () => void (await once(server.close(), 'close')),
  });
}

describe('before the handshake', () => {
  it('reports a closed port', async () => {
    const port = await findFreePort();
    await expect(connectTransport({ ...TARGET, host: '127.0.0.1', port })).rejects.toMatchObject({
      code: 'REFUSED',
      message: `Connection refused at 127.0.0.1:${port} — is sshd running?`,
      detail: expect.stringMatching(`^127.0.0.1:${port} · .*ECONNREFUSED`),
    });
  });

  it.each([
    ['ENOTFOUND', 'DNS', 'Could not resolve srv.example.test — check the host name'],
    ['ETIMEDOUT', 'TIMEOUT', 'Connection to srv.example.test:22 timed out'],
    ['EHOSTUNREACH', 'TIMEOUT', 'No route to srv.example.test:22 — check the network or VPN'],
    [undefined, 'NETWORK_LOST', 'Could not connect to srv.example.test:22'],
  ])('maps the socket error %s to %s', async (socketCode, code, message) => {
    const createSocket = () => Promise.reject(Object.assign(new Error('Reason'), { code: socketCode }));
    await expect(connectThrough(createSocket)).rejects.toMatchObject({
      code,
      message,
      detail: 'srv.example.test:22 · Reason',
    });
  });

  it('gives the socket factory an IPv6 address without brackets', async () => {
    const createSocket = jest.fn(() => Promise.reject(new Error('Reason')));
    await expect(connectThrough(createSocket, { ...TARGET, host: '[::1]' })).rejects.toThrow('[::1]:22');
    expect(createSocket).toHaveBeenCalledWith('::1', 22, expect.anything());
  });

  it('aborts the socket factory on cancellation', async () => {
    const controller = new AbortController();
    let socketSignal: AbortSignal | undefined;
    const createSocket: SocketFactory = (_host, _port, signal) => new Promise(() => (socketSignal = signal));
    const attempt = connectThrough(createSocket, TARGET, controller.signal);
    controller.abort();
    await expect(attempt).rejects.toBeInstanceOf(CancelledError);
    expect(socketSignal?.aborted).toBe(true);
  });
});

describe('handshake', () => {
  it('times out if the server says nothing', async () => {
    const server = await startTcpServer(() => {});
    await expect(connectTransport(server, { timeouts: { connectMs: 50 } })).rejects.toMatchObject({
      code: 'TIMEOUT',
    });
  });

  it('reports a server that does not speak SSH', async () => {
    const server = await startTcpServer((socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'));
    await expect(connectTransport(server)).rejects.toMatchObject({
      code: 'PROTOCOL',
      message: `SSH handshake with 127.0.0.1:${server.port} failed`,
    });
  });

  it('reports a server with only obsolete ciphers', async () => {
    const server = track(await startScriptedServer({ algorithms: { cipher: ['aes128-cbc'] } }));
    await expect(connectTransport(server)).rejects.toMatchObject({
      code: 'PROTOCOL',
      message: `127.0.0.1:${server.port} offers no supported algorithm`,
      detail: expect.stringContaining('cipher'),
    });
  });

  it('reads the software name after a greeting', async () => {
    const server = track(await startScriptedServer({ greeting: 'Welcome', ident: 'Router_1.0' }));
    const transport = track(createSsh2Transport(createNodeSocket));
    const serverInfo = await transport.connect(
      createProfile(server),
      async () => {},
      createConnectOptions(server),
    );
    expect(serverInfo.software).toBe('Router_1.0');
  });
});

describe('while the host key prompt is open', () => {
  it('sends not even the user name, and does not time out', async () => {
    const server = track(await startScriptedServer());
    let authRequestCount = NaN;
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    async function onHostKey() {
      jest.advanceTimersByTime(60_000);
      jest.useRealTimers();
      await sleep(50);
      authRequestCount = server.authRequests.length;
    }
    track(await connectTransport(server, { onHostKey }));
    expect(authRequestCount).toBe(0);
  });

  it('fails if the server closes the connection', async () => {
    const server = track(await startScriptedServer());
    const onHostKey = () => new Promise<void>(() => server.connections[0].end());
    await expect(connectTransport(server, { onHostKey })).rejects.toMatchObject({ code: 'NETWORK_LOST' });
  });
});

it('times out if the server does not answer the password', async () => {
  const server = track(
    await startScriptedServer({
      authenticate: (context) =>
        context.method === 'none' ? context.reject(['password']) : jest.advanceTimersByTime(20_000),
    }),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await expect(connectTransport(server).finally(jest.useRealTimers)).rejects.toMatchObject({
    code: 'TIMEOUT',
  });
});
