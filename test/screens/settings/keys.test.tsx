import { generateKeyPairSync } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { keyTable, profileTable } from '@/lib/storage/tables';

import { enterText, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { TEST_HOST, TestDevice } from '../../support/app/TestDevice';
import { addStoredKey, openSettings } from './settingsSupport';

const { privateKey } = generateKeyPairSync('ed25519');
const PLAIN_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
const ENCRYPTED_KEY = privateKey
  .export({ type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase: 'right phrase' })
  .toString();

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

async function findAddedKey() {
  await screen.findByText('Key added');
  return device.readTable(keyTable)[0]!;
}

describe('generating', () => {
  beforeEach(() => openSettings(device, /^Keys,/, 'Add key'));

  test('shows the public key, and then lists the key', async () => {
    await pressElement('Generate key');
    const { publicKey } = await findAddedKey();
    expect(screen.getByText(publicKey)).toBeVisible();
    await pressElement('Done');
    expect(await screen.findByLabelText('Phone key, ed25519 · Not in use')).toBeVisible();
  });

  test('encrypts the key under the passphrase', async () => {
    await enterText('Passphrase', 'right phrase');
    await enterText('Confirm', 'right phrase');
    await pressElement('Generate key');
    const secret = device.secretStore.secrets.get((await findAddedKey()).id)!;
    expect(secret).not.toContain('PRIVATE KEY');
    expect(await keyOperations.unlockKey(secret, 'right phrase')).toContain('PRIVATE KEY');
  });

  test('refuses a passphrase that is not confirmed', async () => {
    await enterText('Passphrase', 'right phrase');
    await pressElement('Generate key');
    expect(await screen.findByText('The passphrases do not match')).toBeVisible();
  });

  test('adds no key if secure storage refuses', async () => {
    device.secretStore.isRefusing = true;
    await pressElement('Generate key');
    expect(await screen.findByText(/Secure storage refused/)).toBeVisible();
    expect(device.readTable(keyTable)).toEqual([]);
  });
});

describe('importing', () => {
  beforeEach(() => openSettings(device, /^Keys,/, 'Add key', 'Import'));

  test('names a key after its file', async () => {
    device.pickedFile = { name: 'id_work', bytes: Buffer.from(PLAIN_KEY) };
    await pressElement('Choose file');
    await pressElement('Import key');
    expect(await findAddedKey()).toMatchObject({ label: 'id_work', type: 'ed25519', hasPassphrase: false });
  });

  test('puts no key material in the key-value store', async () => {
    await setStringAsync(PLAIN_KEY);
    await pressElement('Paste');
    await pressElement('Import key');
    await findAddedKey();
    expect([...device.keyValueStore.items.values()].join()).not.toMatch(/PRIVATE|secret/);
  });

  test('asks for the passphrase until it is right', async () => {
    await enterText('Private key', ENCRYPTED_KEY);
    await pressElement('Import key');
    await enterText('Passphrase', 'wrong');
    await pressElement('Import key');
    await screen.findByText('Wrong passphrase for this key.');
    await enterText('Passphrase', 'right phrase');
    await pressElement('Import key');
    expect(await findAddedKey()).toMatchObject({ hasPassphrase: true });
  });

  test('says that a public key is not a private key', async () => {
    await enterText('Private key', 'ssh-ed25519 AAAAC3Nz ann');
    await pressElement('Import key');
    expect(await screen.findByText(/^This is a public key/)).toBeVisible();
  });
});

describe('details', () => {
  let publicKey: string;

  beforeEach(async () => {
    ({ publicKey } = await addStoredKey(device, 'phone'));
    device.addProfile({ name: 'web', host: TEST_HOST, keyId: 'phone' });
    device.addProfile({ name: 'db', host: TEST_HOST, keyId: 'phone' });
    await openSettings(device, /^Keys,/, /^phone,/);
  });

  test('copies the public key', async () => {
    await pressElement('Copy public key');
    expect(await getStringAsync()).toBe(publicKey);
  });

  test('shares the public key', async () => {
    await pressElement('Share public key');
    expect(device.sharedTexts).toEqual([publicKey]);
  });

  test('renames the key', async () => {
    await pressElement('Rename key');
    await enterText('Name', 'work');
    await pressElement('Rename');
    await waitFor(() => expect(device.readTable(keyTable)).toMatchObject([{ label: 'work' }]));
  });

  test('names the profiles that use the key before deleting it', async () => {
    await pressElement('Delete key');
    expect((await answerDialog('Cancel')).message).toMatch(/^web, db will need another key/);
    expect(device.secretStore.secrets.has('phone')).toBe(true);
  });

  test('deletes the secret and unlinks the profiles', async () => {
    await pressElement('Delete key');
    await answerDialog('Delete');
    await screen.findByText('No keys yet');
    expect(device.secretStore.secrets.has('phone')).toBe(false);
    expect(device.readTable(profileTable)).toMatchObject([{ neededKey: 'phone' }, { neededKey: 'phone' }]);
  });
});
