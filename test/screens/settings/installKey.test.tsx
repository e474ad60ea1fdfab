import { screen, waitFor } from '@testing-library/react-native';

import { profileTable } from '@/lib/storage/tables';

import { FAKE_PASSWORD } from '../../../dev/fakes/FakeServer';
import { chooseMenuItem, findElement, openMenu, pressElement } from '../../support/app/actions';
import { renderApp } from '../../support/app/renderApp';
import { TestDevice } from '../../support/app/TestDevice';
import { addStoredKey } from './settingsSupport';

const AUTHORIZED_KEYS_PATH = '/home/deploy/.ssh/authorized_keys';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.addTrustedProfile('web-prod');
});

async function openInstallKey() {
  await renderApp({ device });
  await openMenu('web-prod');
  await chooseMenuItem(/^Install key/);
}

async function installStoredKey() {
  const { publicKey } = await addStoredKey(device, 'phone');
  await openInstallKey();
  await pressElement('Install key');
  return publicKey;
}

test('adds the key to authorized_keys, and changes the profile only when asked', async () => {
  const publicKey = await installStoredKey();
  await screen.findByText('The key works');
  await pressElement('Not now');
  expect(device.server.tree.readText(AUTHORIZED_KEYS_PATH)).toBe(`${publicKey}\n`);
  expect(device.readTable(profileTable)).toMatchObject([{ authMethod: 'password', hasSavedPassword: true }]);
});

test('switches the profile to the key and deletes its password', async () => {
  await installStoredKey();
  await pressElement('Use this key');
  await waitFor(() => expect(device.secretStore.secrets.has('web-prod')).toBe(false));
  expect(device.readTable(profileTable)).toMatchObject([{ authMethod: 'key', keyId: 'phone' }]);
});

test('does not offer a key that the server refuses', async () => {
  device.server.authorizedPrivateKeys = [];
  await installStoredKey();
  expect(await findElement('Sign in with the key, failed')).toBeVisible();
  expect(screen.queryByText('Use this key')).toBeNull();
});

test('does not take a login without the key for proof', async () => {
  await addStoredKey(device, 'phone');
  const createTransport = device.network.createTransport.bind(device.network);
  // Models a server with `PubkeyAuthentication no`, where the user answers the prompts instead.
  jest.spyOn(device.network, 'createTransport').mockImplementation((profile) => {
    const transport = createTransport(profile);
    const connect = transport.connect.bind(transport);
    const getCredential = async () => ({ type: 'password' as const, password: FAKE_PASSWORD });
    transport.connect = (hop, onHostKey, options) => connect(hop, onHostKey, { ...options, getCredential });
    return transport;
  });
  await openInstallKey();
  await pressElement('Install key');
  expect(await screen.findByText(/The server does not offer key login/)).toBeVisible();
});

test('writes nothing if the password login fails', async () => {
  device.server.password = 'changed';
  await installStoredKey();
  expect(await screen.findByText('Authentication failed for deploy (password)')).toBeVisible();
  expect(device.server.tree.hasEntry(AUTHORIZED_KEYS_PATH)).toBe(false);
});

test('installs a key that is generated on the way', async () => {
  await openInstallKey();
  for (const name of ['Add key', 'Generate key', 'Done', 'Install key']) await pressElement(name);
  await screen.findByText('The key works');
  expect(device.server.tree.readText(AUTHORIZED_KEYS_PATH)).toMatch(
    /^ssh-ed25519 \S+ Phone key \(Twinport\)\n$/,
  );
});

test('is disabled without a network', async () => {
  await addStoredKey(device, 'phone');
  await openInstallKey();
  device.networkMonitor.setOnline(false);
  expect(await screen.findByRole('button', { name: 'No network' })).toBeDisabled();
});
