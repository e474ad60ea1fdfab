import { knownHostTable } from '@/lib/storage/tables';

import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { CHANGED_HOST_KEY, FAKE_HOST_KEY } from '../../../dev/fakes/FakeServer';
import { startCoreStores } from '../../support/stores/startCoreStores';

const HOST = 'srv.example.test';
let device;
let server;

beforeEach(() => {
  device = new FakeDevice();
  server = device.network.addServer(HOST);
  device.addProfile({ name: 'web', host: HOST });
});

test('a trusted host connects without a prompt, whatever the case of its name', async () => {
  device.trustHost(HOST);
  device.addProfile({ name: 'upper', host: 'SRV.example.test' });
  const app = await startCoreStores(device);
  expect(await app.connect('upper')).toBe(true);
});

test('a host that is trusted on another port is unknown', async () => {
  device.trustHost(HOST, { port: 2222 });
  const app = await startCoreStores(device);
  const isConnected = app.connect('web');
  await app.answerPrompt('unknownHostKey', null);
  expect(await isConnected).toBe(false);
});

test('the saved password is not read before the host key is trusted', async () => {
  const getSecret = jest.spyOn(device.secretStore, 'getSecret');
  const app = await startCoreStores(device);
  const isConnected = app.connect('web');
  await app.answerPrompt('unknownHostKey', null);
  await isConnected;
  expect(getSecret).not.toHaveBeenCalled();
});

test('a known host with only a key of a new type gets the changed-key warning', async () => {
  device.trustHost(HOST, { keyType: 'ssh-rsa', fingerprintSha256: 'SHA256:old' });
  const app = await startCoreStores(device);
  const isConnected = app.connect('web');
  await app.answerPrompt('changedHostKey', null);
  await isConnected;
  expect(app.getSession('web')).toMatchObject({ state: 'failed', error: { code: 'HOSTKEY_MISMATCH' } });
});

test('replacing a key removes the old one', async () => {
  device.trustHost(HOST, { keyType: 'ssh-rsa', fingerprintSha256: 'SHA256:old' });
  const app = await startCoreStores(device);
  const isConnected = app.connect('web');
  await app.answerPrompt('changedHostKey', true);
  await isConnected;
  expect(app.knownHosts.getState().knownHosts).toMatchObject([FAKE_HOST_KEY]);
});

test('a reconnect does not accept a changed key', async () => {
  device.trustHost(HOST);
  const app = await startCoreStores(device);
  await app.connect('web');
  server.dropConnections();
  server.hostKey = CHANGED_HOST_KEY;
  const isConnected = app.connect('web');
  await app.answerPrompt('changedHostKey', null);
  expect(await isConnected).toBe(false);
});

test('a connection test does not accept a changed key', async () => {
  device.trustHost(HOST, CHANGED_HOST_KEY);
  const app = await startCoreStores(device);
  const result = app.sessions.getState().testConnection(app.profiles.getState().getProfile('web'));
  await app.answerPrompt('changedHostKey', null);
  await expect(result).rejects.toMatchObject({ code: 'HOSTKEY_MISMATCH' });
});

test('a corrupt known-hosts table gives the warning, not the first-visit prompt', async () => {
  device.keyValueStore.items.set(knownHostTable.key, '{"version":1,"da');
  const app = await startCoreStores(device);
  const isConnected = app.connect('web');
  await app.answerPrompt('changedHostKey', null);
  expect(await isConnected).toBe(false);
});

test('a first-visit prompt cannot replace a key that was trusted while it waited', async () => {
  const app = await startCoreStores(device);
  const isConnected = app.connect('web');
  await app.waitForPrompt();
  app.knownHosts.getState().trustHostKey({ host: HOST, port: 22 }, CHANGED_HOST_KEY);
  await app.answerPrompt('unknownHostKey', true);
  await app.answerPrompt('changedHostKey', null);
  expect(await isConnected).toBe(false);
});

test('each hop of a jump chain is verified under its own host', async () => {
  device.network.addServer('db.example.test').hostKey = CHANGED_HOST_KEY;
  device.addProfile({ name: 'db', host: 'db.example.test', jumpProfileId: 'web' });
  const app = await startCoreStores(device);
  const isConnected = app.connect('db');
  await app.answerPrompt('unknownHostKey', true);
  await app.answerPrompt('unknownHostKey', true);
  await isConnected;
  expect(app.knownHosts.getState().knownHosts).toMatchObject([
    { host: HOST, ...FAKE_HOST_KEY },
    { host: 'db.example.test', ...CHANGED_HOST_KEY },
  ]);
});
