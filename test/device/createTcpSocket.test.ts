import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server, type Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { CancelledError } from '@/lib/errors';
import { createTcpSocket } from '@/services/device/createTcpSocket';

import { createTcpSocketsModule, type PhonePlatform } from '../support/phone/createTcpSocketsModule';
import { listenOnLoopback, LOOPBACK_HOST } from '../support/servers/listenOnLoopback';

jest.mock('react-native-tcp-socket', () => {
  // The library reads its native module at import. `beforeEach` replaces it.
  jest.requireActual('react-native').NativeModules.TcpSockets = { addListener() {}, removeListeners() {} };
  return jest.requireActual('react-native-tcp-socket');
});

let nativeModule: ReturnType<typeof createTcpSocketsModule>;
let server: Server;
let port: number;
let openStreams: Duplex[];

beforeEach(async () => {
  nativeModule = createTcpSocketsModule(Platform.OS as PhonePlatform, (name, event) =>
    DeviceEventEmitter.emit(name, event),
  );
  NativeModules.TcpSockets = nativeModule;
  openStreams = [];
  server = createServer((peer) => openStreams.push(peer.on('error', () => {})));
  port = await listenOnLoopback(server);
});

afterEach(async () => {
  openStreams.forEach((stream) => stream.destroy());
  server.close();
  await waitUntil(() => DeviceEventEmitter.listenerCount('data') === 0);
  expect(nativeModule.sockets.size).toBe(0);
});

async function waitUntil(isDone: () => boolean) {
  while (!isDone()) await setImmediate();
}

function openSocket(signal = new AbortController().signal) {
  return createTcpSocket(LOOPBACK_HOST, port, signal);
}

async function connectToPeer(signal?: AbortSignal) {
  const [stream, [peer]] = await Promise.all([openSocket(signal), once(server, 'connection')]);
  openStreams.push(stream);
  return { stream, peer: peer as Socket };
}

/** Makes the next connection attempt emit `events` instead of connecting. */
function stubConnect(...events: [name: string, body: object][]) {
  jest.spyOn(nativeModule, 'connect').mockImplementation(async (id) => {
    await setImmediate();
    events.forEach(([name, body]) => DeviceEventEmitter.emit(name, { id, ...body }));
  });
}

describe('connecting', () => {
  it('sets a connect timeout and turns off Nagle’s algorithm', async () => {
    const connect = jest.spyOn(nativeModule, 'connect');
    const setNoDelay = jest.spyOn(nativeModule, 'setNoDelay');
    await connectToPeer();
    expect(connect.mock.calls[0]?.[3]).toMatchObject({ connectTimeout: 15_000 });
    expect(setNoDelay).toHaveBeenCalledWith(expect.any(Number), true);
  });

  it('rejects with ECONNREFUSED if nothing listens', async () => {
    await once(server.close(), 'close');
    await expect(openSocket()).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  const ANDROID_PREFIX =
    'failed to connect to a.test/192.0.2.1 (port 22) from /:: (port 40000) after 15000ms';
  it.each([
    ['ENOTFOUND', 'Unable to resolve host "a.test": No address associated with hostname'],
    ['ENOTFOUND', 'nodename nor servname provided, or not known'],
    ['ETIMEDOUT', ANDROID_PREFIX],
    ['ETIMEDOUT', `${ANDROID_PREFIX}: isConnected failed: ETIMEDOUT (Connection timed out)`],
    ['ETIMEDOUT', 'Attempt to connect to host timed out'],
    ['ENETUNREACH', `${ANDROID_PREFIX}: connect failed: ENETUNREACH (Network is unreachable)`],
    ['ENETUNREACH', 'Network is down'],
    ['EHOSTUNREACH', 'Host unreachable'],
    ['EHOSTUNREACH', 'No route to host'],
    [undefined, `${ANDROID_PREFIX}: connect failed: EACCES (Permission denied)`],
  ])('reports %s for "%s"', async (code, message) => {
    stubConnect(['error', { error: message }], ['close', { hadError: true }]);
    await expect(openSocket()).rejects.toMatchObject({ code, message });
  });

  it('rejects with ENOTFOUND if the socket closes without an error before it connects', async () => {
    stubConnect(['close', { hadError: false }]);
    await expect(openSocket()).rejects.toMatchObject({ code: 'ENOTFOUND' });
  });

  it('closes the socket if the signal aborts during the attempt', async () => {
    const controller = new AbortController();
    const attempt = openSocket(controller.signal);
    controller.abort();
    await expect(attempt).rejects.toBeInstanceOf(CancelledError);
    expect(nativeModule.sockets.size).toBe(0);
  });

  it('opens no socket if the signal has already aborted', async () => {
    const connect = jest.spyOn(nativeModule, 'connect');
    const controller = new AbortController();
    controller.abort();
    await expect(openSocket(controller.signal)).rejects.toBeInstanceOf(CancelledError);
    expect(connect).not.toHaveBeenCalled();
  });

  it('ignores an abort after the connection is established', async () => {
    const controller = new AbortController();
    const { stream, peer } = await connectToPeer(controller.signal);
    controller.abort();
    peer.end('reply');
    expect(String(await buffer(stream))).toBe('reply');
  });
});

describe('writing', () => {
  it('sends everything that was written before end()', async () => {
    const { stream, peer } = await connectToPeer();
    const chunks = Array.from({ length: 20 }, () => randomBytes(100_003));
    const received = buffer(peer);
    for (const chunk of chunks) if (!stream.write(chunk)) await once(stream, 'drain');
    await once(stream.resume().end(), 'close');
    expect((await received).equals(Buffer.concat(chunks))).toBe(true);
  });

  it('joins the writes of one turn into one native call', async () => {
    const { stream, peer } = await connectToPeer();
    const write = jest.spyOn(nativeModule, 'write');
    ['length', 'payload', 'tag'].forEach((text) => stream.write(Buffer.from(text)));
    expect(String(await once(peer, 'data'))).toBe('lengthpayloadtag');
    expect(write).toHaveBeenCalledTimes(1);
  });

  it('applies backpressure until the native side confirms a write', async () => {
    const { stream } = await connectToPeer();
    const write = jest.spyOn(nativeModule, 'write').mockImplementation(() => {});
    expect(stream.write(Buffer.alloc(stream.writableHighWaterMark))).toBe(false);
    await setImmediate();
    stream.write(Buffer.from('next'));
    await setImmediate();
    expect(write).toHaveBeenCalledTimes(1);
  });

  it('makes no native write after the server has closed', async () => {
    const { stream, peer } = await connectToPeer();
    const write = jest.spyOn(nativeModule, 'write');
    peer.end('goodbye');
    await waitUntil(() => nativeModule.sockets.size === 0 && stream.readableLength > 0);
    await setImmediate();
    stream.write(Buffer.from('late'));
    expect(String(await buffer(stream))).toBe('goodbye');
    expect(write).not.toHaveBeenCalled();
  });
});

describe('reading', () => {
  it('pauses the native socket while nobody reads, and loses no byte', async () => {
    const { stream, peer } = await connectToPeer();
    const content = randomBytes(4_000_000);
    peer.end(content);
    await waitUntil(() => nativeModule.pausedIds.size === 1);
    expect(stream.readableLength).toBeLessThan(content.length / 4);
    expect((await buffer(stream)).equals(content)).toBe(true);
  });

  it('delivers the data that the library holds back when the server closes', async () => {
    const { stream } = await connectToPeer();
    const [id] = nativeModule.sockets.keys();
    const chunks = [randomBytes(stream.readableHighWaterMark), randomBytes(10)];
    chunks.forEach((chunk) => DeviceEventEmitter.emit('data', { id, data: chunk.toString('base64') }));
    DeviceEventEmitter.emit(Platform.OS === 'android' ? 'end' : 'close', { id });
    expect((await buffer(stream)).equals(Buffer.concat(chunks))).toBe(true);
  });

  it('resumes a paused socket before it destroys it', async () => {
    const { stream, peer } = await connectToPeer();
    peer.write(Buffer.alloc(1_000_000));
    await waitUntil(() => nativeModule.pausedIds.size === 1);
    stream.destroy();
    expect(nativeModule.pausedIds.size).toBe(0);
  });

  it('emits ECONNRESET if the server resets the connection', async () => {
    const { stream, peer } = await connectToPeer();
    peer.resetAndDestroy();
    expect(await once(stream, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
  });
});
