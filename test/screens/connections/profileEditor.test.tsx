import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { profileTable } from '@/lib/storage/tables';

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

test('closing with unsaved edits asks first', async () => {
  await openEditor();
  await enterText('Port', '2222');
  await pressElement('Close');
  await answerDialog('Keep editing');
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('2222');
});
