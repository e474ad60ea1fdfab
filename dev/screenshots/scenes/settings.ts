import { generateKeyPairSync } from 'node:crypto';

import type { Page } from 'playwright-core';

import { chooseMenuItem, getElement, openMenu, openTab, pressElement } from '../../browser/actions';
import type { Scene } from '../Scene';

type Name = string | RegExp;

function pressInSettings(...names: Name[]): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, 'Settings');
    for (const name of names) await pressElement(page, name);
  };
}

const openKeyImport = pressInSettings(/^Keys,/, 'Add key', 'Import');

async function submitKey(page: Page, text: string): Promise<void> {
  await openKeyImport(page);
  await getElement(page, 'Private key').fill(text);
  await pressElement(page, 'Import key');
}

async function openKeyInstallation(page: Page, profileName: string): Promise<void> {
  await page.getByPlaceholder('Name, host or user').fill(profileName);
  await openMenu(page, profileName);
  await chooseMenuItem(page, /^Install key/);
}

async function installKey(page: Page, profileName: string): Promise<void> {
  await openKeyInstallation(page, profileName);
  await pressElement(page, /^phone,/);
  await pressElement(page, 'Install key');
}

export const scenes: Scene[] = [
  { name: 'main', isMain: true, prepare: pressInSettings() },
  { name: 'conflict', prepare: pressInSettings(/^If a file exists,/) },
  { name: 'keep-alive', prepare: pressInSettings(/^Keep-alive,/) },
  { name: 'font-size', prepare: pressInSettings(/^Terminal font size,/) },
  { name: 'keys', prepare: pressInSettings(/^Keys,/) },
  { name: 'keys-empty', startOptions: ['fresh'], prepare: pressInSettings(/^Keys,/) },
  { name: 'key-details', isMain: true, prepare: pressInSettings(/^Keys,/, /^phone,/) },
  { name: 'key-delete', prepare: pressInSettings(/^Keys,/, /^phone,/, 'Delete key') },
  { name: 'key-generate', prepare: pressInSettings(/^Keys,/, 'Add key') },
  {
    name: 'key-added',
    prepare: async (page) => {
      await pressInSettings(/^Keys,/, 'Add key', 'Generate key')(page);
      await getElement(page, 'Key added').waitFor();
    },
  },
  { name: 'key-import', isMain: true, prepare: openKeyImport },
  {
    name: 'key-import-refused',
    prepare: async (page) => {
      await submitKey(page, 'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none');
      await getElement(page, 'Cannot import this').waitFor();
    },
  },
  {
    name: 'key-import-passphrase',
    prepare: async (page) => {
      const { privateKey } = generateKeyPairSync('ed25519');
      await submitKey(
        page,
        privateKey
          .export({ type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase: 'right' })
          .toString(),
      );
      await getElement(page, 'Passphrase').fill('wrong');
      await pressElement(page, 'Import key');
      await getElement(page, /^Wrong passphrase/).waitFor();
    },
  },
  { name: 'known-hosts', prepare: pressInSettings(/^Known hosts,/) },
  { name: 'known-hosts-empty', startOptions: ['fresh'], prepare: pressInSettings(/^Known hosts,/) },
  {
    name: 'known-host',
    startOptions: ['many'],
    prepare: pressInSettings(/^Known hosts,/, /^analytics.*:22,/),
  },
  { name: 'folders', isMain: true, prepare: pressInSettings(/^Authorised folders,/) },
  { name: 'folders-empty', startOptions: ['fresh'], prepare: pressInSettings(/^Authorised folders,/) },
  { name: 'about', prepare: pressInSettings(/^Twinport,/) },
  { name: 'licences', prepare: pressInSettings(/^Twinport,/, 'Open-source licences') },
  { name: 'licence', prepare: pressInSettings(/^Twinport,/, 'Open-source licences', /^@babel\/core,/) },
  { name: 'install-key', isMain: true, prepare: (page) => openKeyInstallation(page, 'nas') },
  { name: 'install-key-running', prepare: (page) => installKey(page, 'x-slow') },
  {
    name: 'install-key-verified',
    prepare: async (page) => {
      await installKey(page, 'nas');
      await getElement(page, 'The key works').waitFor();
    },
  },
  {
    name: 'install-key-failed',
    prepare: async (page) => {
      await installKey(page, 'x-full');
      await getElement(page, 'Try again').waitFor();
    },
  },
];
