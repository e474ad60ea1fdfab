import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { startCoreStores } from '../../support/stores/startCoreStores';

const HOST = 'srv.example.test';
let app;
let profile;
let server;

beforeEach(async () => {
  const device = new FakeDevice();
  server = device.network.addServer(HOST);
  device.network.addServer('new.example.test');
  device.trustHost(HOST);
  profile = device.addProfile({ name: 'web', host: HOST });
  device.addProfile({ name: 'second', host: HOST });
  device.addProfile({ name: 'unknown', host: 'new.example.test' });
  app = await startCoreStores(device);
});

const saveProfile = (changes) => app.profiles.getState().saveProfiles([{ ...profile, ...changes }]);

test('the state moves through the steps of the login', async () => {
  const states = new Set();
  app.sessions.subscribe(({ sessions }) => states.add(sessions.web.state));
  await app.connect('web');
  expect([...states]).toEqual(['connecting', 'verifyingHost', 'authenticating', 'connected']);
});

test('two calls to connect share one connection', async () => {
  await Promise.all([app.connect('web'), app.connect('web')]);
  expect(server.connections.size).toBe(1);
});

test('disconnecting one session leaves another connected', async () => {
  await Promise.all([app.connect('web'), app.connect('second')]);
  app.sessions.getState().disconnect('web');
  expect([app.getSession('web').state, app.getSession('second').state]).toEqual([
    'disconnected',
    'connected',
  ]);
});

test('cancelling an attempt withdraws its prompt', async () => {
  const isConnected = app.connect('unknown');
  await app.waitForPrompt();
  app.sessions.getState().disconnect('unknown');
  expect(await isConnected).toBe(false);
  expect(app.prompts.getState().queue).toEqual([]);
});

test('a cancelled attempt does not disturb the next one', async () => {
  const firstAttempt = app.connect('web');
  app.sessions.getState().disconnect('web');
  expect(await Promise.all([firstAttempt, app.connect('web')])).toEqual([false, true]);
  expect(server.connections.size).toBe(1);
});

test('a dropped connection is disconnected with NETWORK_LOST', async () => {
  await app.connect('web');
  server.dropConnections();
  expect(app.getSession('web')).toMatchObject({ state: 'disconnected', error: { code: 'NETWORK_LOST' } });
});

test('going offline ends the connection', async () => {
  await app.connect('web');
  app.network.setState({ isOnline: false });
  expect(app.getSession('web')).toMatchObject({ state: 'disconnected', error: { code: 'NETWORK_LOST' } });
  expect(server.connections.size).toBe(0);
});

test('renaming a profile keeps its connection', async () => {
  await app.connect('web');
  await saveProfile({ name: 'renamed' });
  expect(app.getSession('web')).toMatchObject({ state: 'connected', profile: { name: 'renamed' } });
});

test('pointing a profile at another server ends its connection', async () => {
  await app.connect('web');
  await saveProfile({ host: 'new.example.test' });
  expect(app.getSession('web')).toMatchObject({ state: 'disconnected', serverInfo: undefined });
});

test('deleting a profile closes and removes its session', async () => {
  await app.connect('web');
  await app.profiles.getState().deleteProfile('web');
  expect([app.getSession('web'), server.connections.size]).toEqual([undefined, 0]);
});

test('a deleted jump host fails the login, which never goes direct', async () => {
  await saveProfile({ jumpProfileId: 'second' });
  await app.profiles.getState().deleteProfile('second');
  await app.connect('web');
  expect(app.getSession('web').error.message).toBe('The jump host of web was deleted');
});

test('a cycle of jump hosts is refused', async () => {
  await saveProfile({ jumpProfileId: 'web' });
  await app.connect('web');
  expect(app.getSession('web').error.message).toBe('The jump hosts form a loop');
});
