import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { keyTable, profileTable } from '@/lib/storage/tables';

import { FAKE_PASSWORD } from '../../../dev/fakes/FakeServer';
import { chooseMenuItem, enterText, openMenu, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { renderApp } from '../../support/app/renderApp';
import { TEST_HOST, TestDevice } from '../../support/app/TestDevice';

let device;

beforeEach(() => {
  device = new TestDevice();
  device.trustHost(TEST_HOST);
  device.addProfile({ name: 'bastion', host: 'bastion.example.test' }, null);
});

async function openEditor(savedPassword = null) {
  device.addProfile({ name: 'web-prod', host: TEST_HOST }, savedPassword);
  await renderApp({ device });
  await openMenu('web-prod');
  await chooseMenuItem('Edit');
  await screen.findByText('Edit connection');
}

async function saveProfile() {
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  await pressElement('Save');
  await screen.findByText('All connections');
}

const setRemember = (isOn) =>
  act(async () => fireEvent(screen.getByLabelText('Remember password'), 'valueChange', isOn));

test('a typed password is not stored by default', async () => {
  await openEditor();
  await enterText('Password', FAKE_PASSWORD);
  await saveProfile();
  expect(device.secretStore.secrets.size).toBe(0);
});

test('a remembered password signs in without a prompt', async () => {
  await openEditor();
  await enterText('Password', FAKE_PASSWORD);
  await setRemember(true);
  await saveProfile();
  await pressElement('web-prod');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('turning Remember off deletes the saved password', async () => {
  await openEditor(FAKE_PASSWORD);
  await setRemember(false);
  await saveProfile();
  expect(device.secretStore.secrets.size).toBe(0);
});

test('the profile is saved even if secure storage refuses its password', async () => {
  await openEditor();
  device.secretStore.isRefusing = true;
  await enterText('Password', FAKE_PASSWORD);
  await setRemember(true);
  await saveProfile();
  expect(screen.getByText(/^Secure storage refused the password/)).toBeOnTheScreen();
});

test('Test shows success inline', async () => {
  await openEditor(FAKE_PASSWORD);
  await pressElement('Test');
  expect(await screen.findByText('Connection works')).toBeOnTheScreen();
});

test('Test shows the cause of a failure inline', async () => {
  await openEditor(FAKE_PASSWORD);
  device.server.failure = 'REFUSED';
  await pressElement('Test');
  expect(
    await screen.findByText(`Connection refused at ${TEST_HOST}:22 — is sshd running?`),
  ).toBeOnTheScreen();
});

test('a password that is remembered during Test survives Save', async () => {
  await openEditor();
  await pressElement('Test');
  await screen.findByText('Enter your password');
  await enterText('Password', FAKE_PASSWORD);
  await setRemember(true);
  await pressElement('Sign in');
  await screen.findByText('Connection works');
  await saveProfile();
  expect(device.secretStore.secrets.size).toBe(1);
});

test('a test result is cleared when the host changes', async () => {
  await openEditor(FAKE_PASSWORD);
  await pressElement('Test');
  await screen.findByText('Connection works');
  await enterText('Host', 'other.example.test');
  expect(screen.getByText('Not tested')).toBeOnTheScreen();
});

test('a name that differs only in case is refused', async () => {
  await openEditor();
  await enterText('Name', 'BASTION');
  expect(await screen.findByText('Another connection has this name')).toBeOnTheScreen();
});

test('a jump host is saved', async () => {
  await openEditor();
  await pressElement('Jump host, None');
  await pressElement(/^bastion, /);
  await saveProfile();
  expect(device.readTable(profileTable)[1].jumpProfileId).toBe('bastion');
});

describe('among 1,000 profiles, the jump host picker', () => {
  beforeEach(async () => {
    const [bastion] = device.readTable(profileTable);
    const names = Array.from({ length: 1_000 }, (_, index) => `x-${index}`);
    device.addRecords(profileTable, ...names.map((name) => ({ ...bastion, id: name, name })));
    await openEditor();
    await pressElement('Jump host, None');
  });

  test('renders only the first rows', async () => {
    expect(await screen.findByText('Search to find 971 more.')).toBeOnTheScreen();
  });

  test('finds the last one by search', async () => {
    await enterText('Search jump hosts', 'x-999');
    await pressElement(/^x-999, /);
    expect(await screen.findByLabelText('Jump host, x-999')).toBeOnTheScreen();
  });
});

describe('after a key is chosen for an imported profile', () => {
  beforeEach(async () => {
    const { secret: _secret, ...publicParts } = await keyOperations.generateKey('laptop');
    device.addRecords(keyTable, { ...publicParts, id: 'laptop', label: 'laptop', createdAt: 0 });
    device.addProfile({ name: 'api', host: TEST_HOST, neededKey: '~/.ssh/work' }, null);
    device.addProfile({ name: 'db', host: TEST_HOST, neededKey: '~/.ssh/work' }, null);
    device.addProfile({ name: 'nas', host: TEST_HOST, neededKey: '~/.ssh/home' }, null);
    await renderApp({ device });
    await openMenu('api');
    await chooseMenuItem('Edit');
    await pressElement('Key, Choose a key');
    await pressElement(/^laptop, /);
    await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
    await pressElement('Save');
  });

  const listLinkedNames = () =>
    device.readTable(profileTable).flatMap(({ name, keyId }) => (keyId === 'laptop' ? [name] : []));

  test('the profiles that need the same file can take it too', async () => {
    await answerDialog('Use for all');
    await waitFor(() => expect(listLinkedNames()).toEqual(['api', 'db']));
  });

  test('declining leaves the other profiles as they are', async () => {
    await answerDialog('Only this one');
    expect(listLinkedNames()).toEqual(['api']);
  });
});

test('closing with unsaved edits asks first', async () => {
  await openEditor();
  await enterText('Port', '2222');
  await pressElement('Close');
  await answerDialog('Keep editing');
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('2222');
});
