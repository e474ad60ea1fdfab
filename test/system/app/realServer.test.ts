import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { chooseMenuItem, getElement, openMenu, openTab, pressElement } from '../../../dev/browser/actions';
import { getSha256 } from '../../contracts/streams';
import { setUpPreview } from '../../support/browser/setUpPreview';
import { type OpenSshServer, startOpenSshServer } from '../../support/servers/startOpenSshServer';

const FILE_SIZE = 10_000_000;
const TRANSFER_TIMEOUT_MS = 90_000;

const openApp = setUpPreview();
let server: OpenSshServer;

beforeAll(async () => {
  server = await startOpenSshServer();
});

afterAll(() => server?.stop());

async function importKey(page: Page) {
  await openTab(page, 'Settings');
  for (const name of [/^Keys,/, 'Add key', 'Import']) await pressElement(page, name);
  await getElement(page, 'Private key').fill(server.userKey.privateKey);
  await pressElement(page, 'Import key');
  await getElement(page, 'Key added').waitFor();
  await pressElement(page, 'Done');
  await pressElement(page, 'Back');
  await openTab(page, 'Connections');
}

async function saveProfile(page: Page) {
  await pressElement(page, 'New connection');
  const fields = { Name: 'real', Host: server.host, Port: String(server.port), Username: server.username };
  for (const [name, value] of Object.entries(fields))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  await pressElement(page, 'Key');
  await pressElement(page, 'Save');
}

function getLocalSha256(page: Page, localPath: string) {
  return page.evaluate(async (filePath) => {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      fakeDevice.localFileSystem.tree.readBytes(filePath).slice(),
    );
    return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  }, localPath);
}

function addRandomLocalFile(page: Page, localPath: string) {
  return page.evaluate(
    ([filePath, length]) => {
      const bytes = new Uint8Array(length).map(() => Math.random() * 256);
      fakeDevice.localFileSystem.tree.addFile(filePath, bytes);
    },
    [localPath, FILE_SIZE] as const,
  );
}

it('saves a profile, trusts the key of a real sshd, and moves 10 MB each way intact', async () => {
  const remoteBytes = randomBytes(FILE_SIZE);
  await writeFile(path.join(server.homeDirectory, 'download.bin'), remoteBytes);
  const page = await openApp({ startOptions: ['fresh'] });
  await addRandomLocalFile(page, '/documents/upload.bin');
  await importKey(page);
  await saveProfile(page);

  await pressElement(page, 'real');
  await getElement(page, server.hostKeys[0]!.fingerprintSha256).waitFor();
  await pressElement(page, 'Trust and connect');
  await openMenu(page, 'download.bin');
  await chooseMenuItem(page, 'Download');
  await pressElement(page, 'Local');
  await openMenu(page, 'upload.bin');
  await chooseMenuItem(page, 'Upload');
  await pressElement(page, 'Back');
  await openTab(page, 'Transfers');
  await page
    .getByText(/^Completed/)
    .nth(1)
    .waitFor({ timeout: TRANSFER_TIMEOUT_MS });

  expect(await getLocalSha256(page, '/documents/download.bin')).toBe(getSha256(remoteBytes));
  const uploadedBytes = await readFile(path.join(server.homeDirectory, 'upload.bin'));
  expect(uploadedBytes).toHaveLength(FILE_SIZE);
  expect(getSha256(uploadedBytes)).toBe(await getLocalSha256(page, '/documents/upload.bin'));
});

it('imports a jump host chain, links one key to both hops, and connects through it', async () => {
  await writeFile(path.join(server.homeDirectory, 'marker.txt'), '');
  const page = await openApp({ startOptions: ['fresh'] });
  await importKey(page);
  await pressElement(page, 'Import SSH config');
  await getElement(page, 'Config text').fill(
    `Host inner\nProxyJump gate\nHost gate\nHost *\nHostName ${server.host}\nPort ${server.port}\n` +
      `User ${server.username}\nIdentityFile ~/.ssh/work`,
  );
  for (const name of ['Next', 'Import', 'Done', 'inner', 'Choose a key', /^Key, /, /^test, ed25519/, 'Save'])
    await pressElement(page, name);
  await pressElement(page, 'Use for all');

  await pressElement(page, 'inner');
  await pressElement(page, 'Trust and connect');

  await getElement(page, 'marker.txt').waitFor();
  expect(await page.getByText('Key needed').count()).toBe(0);
});
