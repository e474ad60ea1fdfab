import { act, screen, waitFor } from '@testing-library/react-native';

import { profileTable } from '@/lib/storage/tables';

import { FAKE_PASSWORD } from '../../../dev/fakes/FakeServer';
import { chooseMenuItem, enterText, openMenu, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { renderApp } from '../../support/app/renderApp';
import { TEST_HOST, TestDevice } from '../../support/app/TestDevice';

let device;

beforeEach(() => {
  device = new TestDevice();
  device.addTrustedProfile('web-prod');
});

async function connectAndGoBack() {
  await pressElement('web-prod');
  await screen.findByText('Connected');
  await pressElement('Back');
}

test('an opened profile appears under Recent as connected', async () => {
  await renderApp({ device });
  await connectAndGoBack();
  expect(await screen.findByLabelText('Recent: web-prod, Connected')).toBeOnTheScreen();
});

test('Disconnect closes the connection', async () => {
  await renderApp({ device });
  await connectAndGoBack();
  await openMenu(/^web-prod, /);
  await chooseMenuItem('Disconnect');
  expect(device.server.connections.size).toBe(0);
});

test('Duplicate adds a copy', async () => {
  await renderApp({ device });
  await openMenu('web-prod');
  await chooseMenuItem('Duplicate');
  expect(await screen.findByText('web-prod copy')).toBeOnTheScreen();
});

test('Delete removes the profile after a confirmation', async () => {
  await renderApp({ device });
  await openMenu('web-prod');
  await chooseMenuItem('Delete');
  await answerDialog('Delete');
  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
});

test('deleting a jump host names at most ten of the profiles behind it', async () => {
  for (let index = 1; index <= 12; index += 1)
    device.addProfile({ name: `x${index}`, host: TEST_HOST, jumpProfileId: 'web-prod' }, null);
  await renderApp({ device });
  await openMenu('web-prod');
  await chooseMenuItem('Delete');
  expect((await answerDialog('Cancel')).message).toContain('x10 and 2 more');
});

test('deleting a connected profile warns that it disconnects', async () => {
  await renderApp({ device });
  await connectAndGoBack();
  await openMenu(/^web-prod, /);
  await chooseMenuItem('Delete');
  expect((await answerDialog('Cancel')).message).toContain('It is connected');
});

test('a deleted jump host is explained as a fault of the profile', async () => {
  device.addProfile({ name: 'db', host: TEST_HOST, jumpProfileId: 'deleted' });
  await renderApp({ device });
  await pressElement('db');
  expect(await screen.findByText('Edit the connection and choose another jump host.')).toBeOnTheScreen();
});

test('offline, a profile does not connect', async () => {
  await renderApp({ device });
  act(() => device.networkMonitor.setOnline(false));
  await pressElement('web-prod');
  expect(screen.getAllByText('No network')).toHaveLength(2);
  expect(screen.queryByText('Connecting')).toBeNull();
});

test('offline, Quick connect is disabled', async () => {
  await renderApp({ device });
  act(() => device.networkMonitor.setOnline(false));
  await pressElement('Quick connect');
  await enterText('Address', `deploy@${TEST_HOST}`);
  expect(screen.getByLabelText('Connect')).toBeDisabled();
  expect(screen.getByText('No network')).toBeOnTheScreen();
});

test('a quick connection is saved only through "Save as profile", and stays connected', async () => {
  await renderApp({ device });
  await pressElement('Quick connect');
  await enterText('Address', `ssh admin@${TEST_HOST}`);
  await pressElement('Connect');
  await enterText('Password', FAKE_PASSWORD);
  await pressElement('Sign in');
  await screen.findByText('Connected');
  expect(device.readTable(profileTable)).toHaveLength(1);

  await pressElement('Save as profile');
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  await pressElement('Save');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(device.readTable(profileTable)[1]).toMatchObject({ host: TEST_HOST, username: 'admin' });
});

test('a quick connection that was lost can be removed from the list', async () => {
  await renderApp({ device });
  await pressElement('Quick connect');
  await enterText('Address', `admin@${TEST_HOST}`);
  await pressElement('Connect');
  await enterText('Password', FAKE_PASSWORD);
  await pressElement('Sign in');
  await screen.findByText('Connected');
  await pressElement('Back');
  act(() => device.server.dropConnections());
  await openMenu(`admin@${TEST_HOST}`);
  await chooseMenuItem('Remove');
  expect(screen.queryByText('Quick connections')).toBeNull();
});

test('a refused write shows an inline error and keeps the change', async () => {
  await renderApp({ device });
  device.keyValueStore.isRefusingWrites = true;
  await openMenu('web-prod');
  await chooseMenuItem('Duplicate');
  expect(await screen.findByText('Could not save connections')).toBeOnTheScreen();
  expect(screen.getByText('web-prod copy')).toBeOnTheScreen();
});

test('an unreadable table is reported, and the others still load', async () => {
  device.keyValueStore.items.set('twinport.keys', 'garbage');
  await renderApp({ device });
  expect(await screen.findByText('Could not read keys')).toBeOnTheScreen();
  expect(screen.getByText('web-prod')).toBeOnTheScreen();
});
