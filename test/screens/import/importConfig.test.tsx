import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { profileTable } from '@/lib/storage/tables';

import { chooseMenuItem, enterText, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { renderApp } from '../../support/app/renderApp';
import { TestDevice } from '../../support/app/TestDevice';

async function openImport(device = new TestDevice()) {
  await renderApp({ device });
  await pressElement('Add connection');
  await chooseMenuItem('Import SSH config');
  return device;
}

async function submitConfig(text: string, device?: TestDevice) {
  const startedDevice = await openImport(device);
  await enterText('Config text', text);
  await pressElement('Next');
  return startedDevice;
}

async function importSelection(device: TestDevice) {
  await pressElement('Import');
  await screen.findByText(/ imported$/);
  return device.readTable(profileTable);
}

const findHostRow = (name: RegExp) => screen.findByRole('checkbox', { name });

test('imports a picked file and records its name', async () => {
  const device = await openImport();
  device.pickedFile = { name: 'config', bytes: Buffer.from('\uFEFFHost web\r\n  User ops\r\n') };
  await pressElement('Choose file');
  expect(await importSelection(device)).toMatchObject([
    { name: 'web', username: 'ops', importedFrom: 'config' },
  ]);
});

test('reads the clipboard', async () => {
  await openImport();
  await setStringAsync('Host web\nUser ops');
  await pressElement('Paste');
  expect(await findHostRow(/^web, ops@web/)).toBeChecked();
});

test('imports only the checked hosts', async () => {
  const device = await submitConfig('Host web db\nUser ops');
  await pressElement(/^web,/);
  expect(await importSelection(device)).toMatchObject([{ name: 'db' }]);
});

test('marks a duplicate and leaves it unchecked', async () => {
  const device = new TestDevice();
  device.addTrustedProfile('web-prod');
  await submitConfig('Host web\nHostName srv.example.test\nUser deploy', device);
  expect(await findHostRow(/Duplicate, Saved as web-prod/)).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('marks an IdentityFile as a needed key', async () => {
  const device = await submitConfig('Host web\nUser ops\nIdentityFile ~/.ssh/id');
  expect(await findHostRow(/Key needed, ~\/\.ssh\/id/)).toBeChecked();
  expect(await importSelection(device)).toMatchObject([{ neededKey: '~/.ssh/id' }]);
});

test('asks for a missing username before it imports', async () => {
  const device = await submitConfig('Host web\nHost db\nUser postgres');
  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  await enterText('Username', 'ann');
  expect(await importSelection(device)).toMatchObject([{ username: 'ann' }, { username: 'postgres' }]);
});

test('creates the jump hosts of a chain', async () => {
  const device = await submitConfig('Host web\nProxyJump outer,inner\nHost *\nUser ops');
  const [web, inner, outer] = await importSelection(device);
  expect([web, inner, outer]).toMatchObject([
    { jumpProfileId: inner?.id },
    { name: 'inner', jumpProfileId: outer?.id },
    { name: 'outer' },
  ]);
  expect(screen.getByText('Includes 2 jump hosts')).toBeVisible();
});

test('skips a host that would be an invalid profile', async () => {
  const device = await submitConfig('User ops\nHost web\nHost bad\nHostName a/b');
  expect(await findHostRow(/not a valid host name/)).toBeDisabled();
  expect(await importSelection(device)).toMatchObject([{ name: 'web' }]);
  expect(screen.getByText('1 skipped')).toBeVisible();
});

test('names what was not followed in the report', async () => {
  await importSelection(await submitConfig('Include conf.d/*\nHost web\nUser ops'));
  expect(screen.getByText(/“Include conf\.d\/\*” was not followed/)).toBeVisible();
});

test('says so if storage refuses the profiles', async () => {
  const device = await submitConfig('Host web\nUser ops');
  device.keyValueStore.isRefusingWrites = true;
  await importSelection(device);
  expect(screen.getByText('Not saved on this device')).toBeVisible();
});

test.each([
  ['a binary file', new Uint8Array([0x89, 0x50, 0, 0]), /binary file/],
  ['a file over 1 MB', new Uint8Array(1_000_001), /too large/],
  ['a file without hosts', Buffer.from('Host *'), /No hosts found/],
])('refuses %s', async (_name, bytes, expectedMessage) => {
  const device = await openImport();
  device.pickedFile = { name: 'config', bytes };
  await pressElement('Choose file');
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('keeps the typed text when the user goes back and declines to discard it', async () => {
  await submitConfig('Host web');
  await pressElement('Back');
  await pressElement('Close');
  await answerDialog('Keep editing');
  expect(await screen.findByDisplayValue('Host web')).toBeVisible();
});
