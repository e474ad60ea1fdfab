import { keyOperations } from '@/lib/keys/cryptoKeyOperations';

import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { FAKE_PASSWORD } from '../../../dev/fakes/FakeServer';
import { startCoreStores } from '../../support/stores/startCoreStores';

const HOST = 'srv.example.test';
const OTHER_HOST = 'other.example.test';
const PASSPHRASE = 'battery staple';
let device;
let server;

beforeEach(() => {
  device = new FakeDevice();
  server = device.network.addServer(HOST);
  device.network.addServer(OTHER_HOST);
  device.trustHost(HOST);
  device.trustHost(OTHER_HOST);
});

const flushWrites = () => new Promise((resolve) => setImmediate(resolve));

async function signInWithPassword(app, password) {
  const isConnected = app.connect('web');
  await app.answerPrompt('signIn', { type: 'password', password, shouldRemember: true });
  await isConnected;
  await flushWrites();
}

async function startWithKeyProfile(passphrase) {
  const profile = device.addProfile({ name: 'web', host: HOST }, null);
  const app = await startCoreStores(device);
  const key = await app.keys.getState().addKey('phone', await keyOperations.generateKey('phone', passphrase));
  await app.profiles.getState().saveProfiles([{ ...profile, authMethod: 'key', keyId: key.id }]);
  return { app, key };
}

describe('passwords', () => {
  test('a remembered password signs in after a restart', async () => {
    device.addProfile({ name: 'web', host: HOST }, null);
    await signInWithPassword(await startCoreStores(device), FAKE_PASSWORD);
    expect(await (await startCoreStores(device)).connect('web')).toBe(true);
  });

  test('a rejected password is not remembered', async () => {
    device.addProfile({ name: 'web', host: HOST }, null);
    await signInWithPassword(await startCoreStores(device), 'wrong');
    expect(device.secretStore.secrets.size).toBe(0);
  });

  test('a saved password that the server refused is not sent again', async () => {
    device.addProfile({ name: 'web', host: HOST }, 'outdated');
    const app = await startCoreStores(device);
    await app.connect('web');
    await signInWithPassword(app, FAKE_PASSWORD);
    expect(app.getSession('web').state).toBe('connected');
  });

  test('a password that replaces a refused one is used without a prompt', async () => {
    device.addProfile({ name: 'web', host: HOST }, 'outdated');
    const app = await startCoreStores(device);
    await app.connect('web');
    await app.profiles.getState().rememberPassword('web', FAKE_PASSWORD);
    expect(await app.connect('web')).toBe(true);
  });

  test('the password is asked for if secure storage refuses', async () => {
    device.addProfile({ name: 'web', host: HOST });
    device.secretStore.isRefusing = true;
    const app = await startCoreStores(device);
    await signInWithPassword(app, FAKE_PASSWORD);
    expect(app.getSession('web').state).toBe('connected');
  });

  test('the password is asked for if its secret is gone', async () => {
    device.addProfile({ name: 'web', host: HOST });
    device.secretStore.secrets.clear();
    const app = await startCoreStores(device);
    await signInWithPassword(app, FAKE_PASSWORD);
    expect(app.getSession('web').state).toBe('connected');
  });

  test.each([{ host: OTHER_HOST }, { username: 'root' }])(
    'after the edit %j it is sent only if confirmed',
    async (edit) => {
      const profile = device.addProfile({ name: 'web', host: HOST });
      const app = await startCoreStores(device);
      await app.profiles.getState().saveProfiles([{ ...profile, ...edit }]);
      const isConnected = app.connect('web');
      const prompt = await app.answerPrompt('savedPassword', null);
      expect(prompt.savedAccount).toBe(`deploy@${HOST}`);
      expect(await isConnected).toBe(false);
    },
  );

  test('a confirmed password is then saved for the new host', async () => {
    const profile = device.addProfile({ name: 'web', host: HOST });
    const app = await startCoreStores(device);
    await app.profiles.getState().saveProfiles([{ ...profile, host: OTHER_HOST }]);
    const isConnected = app.connect('web');
    await app.answerPrompt('savedPassword', 'send');
    await isConnected;
    await flushWrites();
    expect(await (await startCoreStores(device)).connect('web')).toBe(true);
  });

  test('deleting a profile deletes its password', async () => {
    device.addProfile({ name: 'web', host: HOST });
    await (await startCoreStores(device)).profiles.getState().deleteProfile('web');
    expect(device.secretStore.secrets.size).toBe(0);
  });

  test('deleting a profile deletes a password whose record was never written', async () => {
    device.addProfile({ name: 'web', host: HOST }, null);
    device.keyValueStore.isRefusingWrites = true;
    await signInWithPassword(await startCoreStores(device), FAKE_PASSWORD);
    await (await startCoreStores(device)).profiles.getState().deleteProfile('web');
    expect(device.secretStore.secrets.size).toBe(0);
  });

  test('a profile without a saved password is deleted while secure storage refuses', async () => {
    device.addProfile({ name: 'web', host: HOST }, null);
    device.secretStore.isRefusing = true;
    const { profiles } = await startCoreStores(device);
    await profiles.getState().deleteProfile('web');
    expect(profiles.getState().profiles).toEqual([]);
  });

  test('a duplicate has no saved password', async () => {
    const profile = device.addProfile({ name: 'web', host: HOST });
    const profiles = (await startCoreStores(device)).profiles.getState();
    const { id } = profiles.duplicateProfile(profile);
    expect(profiles.getProfile(id)).toMatchObject({ name: 'web copy', hasSavedPassword: undefined });
  });
});

describe('keys', () => {
  test('a wrong passphrase is asked for again', async () => {
    const { app } = await startWithKeyProfile(PASSPHRASE);
    const isConnected = app.connect('web');
    await app.answerPrompt('passphrase', 'wrong');
    expect((await app.answerPrompt('passphrase', PASSPHRASE)).hasFailed).toBe(true);
    expect(await isConnected).toBe(true);
  });

  test('a key whose secret is gone fails by name', async () => {
    const { app } = await startWithKeyProfile();
    device.secretStore.secrets.clear();
    await app.connect('web');
    expect(app.getSession('web').error.message).toBe('Secure storage has no private key for phone');
  });

  test('a refusal of secure storage is not reported as a lost key', async () => {
    const { app } = await startWithKeyProfile();
    device.secretStore.isRefusing = true;
    await app.connect('web');
    expect(app.getSession('web').error.message).toBe('Secure storage refused to open the key phone');
  });

  test('a damaged private key fails as an authentication error', async () => {
    const { app, key } = await startWithKeyProfile();
    device.secretStore.secrets.set(key.id, '{');
    await app.connect('web');
    expect(app.getSession('web').error).toMatchObject({
      code: 'AUTH_FAILED',
      detail: expect.stringContaining(`${HOST}:22`),
    });
  });

  test('importing a key again without its passphrase updates the method of its profiles', async () => {
    const { app, key } = await startWithKeyProfile(PASSPHRASE);
    const profiles = app.profiles.getState();
    await profiles.saveProfiles([{ ...profiles.getProfile('web'), authMethod: 'keyPassphrase' }]);
    const privateKey = await keyOperations.unlockKey(device.secretStore.secrets.get(key.id), PASSPHRASE);
    await app.keys.getState().addKey('phone', await keyOperations.importKey(privateKey));
    expect(profiles.getProfile('web')).toMatchObject({ keyId: key.id, authMethod: 'key' });
  });

  test('deleting a key deletes its secret', async () => {
    const { app, key } = await startWithKeyProfile();
    await app.keys.getState().deleteKey(key.id);
    expect(device.secretStore.secrets.size).toBe(0);
  });

  test('deleting a key marks its profiles "Key needed"', async () => {
    const { app, key } = await startWithKeyProfile();
    await app.keys.getState().deleteKey(key.id);
    expect(app.profiles.getState().getProfile('web')).toMatchObject({ keyId: undefined, neededKey: 'phone' });
  });

  test('a quick connection keeps the key that signed in', async () => {
    const { app, key } = await startWithKeyProfile();
    const sessionId = app.sessions.getState().quickConnect({ host: HOST, port: 22, username: 'deploy' });
    await app.answerPrompt('signIn', { type: 'key', key });
    await app.connect(sessionId);
    expect(app.getSession(sessionId).profile).toMatchObject({ authMethod: 'key', keyId: key.id });
  });

  test('a one-time code follows the key', async () => {
    server.oneTimeCode = '123456';
    const { app } = await startWithKeyProfile();
    const isConnected = app.connect('web');
    await app.answerPrompt('challenge', ['123456']);
    expect(await isConnected).toBe(true);
  });
});

test('no password, passphrase or private key reaches plain storage, the console or a session', async () => {
  const consoleSpies = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  device.addProfile({ name: 'rejected', host: HOST }, 'wrong password');
  device.addProfile({ name: 'accepted', host: HOST });
  const { app, key } = await startWithKeyProfile(PASSPHRASE);
  const isConnected = app.connect('web');
  await app.answerPrompt('passphrase', PASSPHRASE);
  await Promise.all([isConnected, app.connect('rejected'), app.connect('accepted')]);
  await flushWrites();

  const sessions = Object.values(app.sessions.getState().sessions);
  const exposedText = JSON.stringify([
    [...device.keyValueStore.items],
    consoleSpies.map((spy) => spy.mock.calls),
    sessions.map(({ profile, progress, error }) => [profile, progress, error?.stack, error?.detail]),
  ]);
  const storedKey = device.secretStore.secrets.get(key.id);
  expect(sessions.map(({ state }) => state)).toEqual(['connected', 'failed', 'connected']);
  for (const secret of [
    FAKE_PASSWORD,
    'wrong password',
    PASSPHRASE,
    'PRIVATE KEY',
    storedKey.slice(-40, -10),
  ]) {
    expect(exposedText).not.toContain(secret);
  }
});
