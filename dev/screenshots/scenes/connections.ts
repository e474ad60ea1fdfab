import type { Page } from 'playwright-core';

import {
  chooseMenuItem,
  getElement,
  openMenu,
  openProfile,
  openTab,
  pressElement,
} from '../../browser/actions';
import type { Scene } from '../Scene';

async function editProfile(page: Page, name: string): Promise<void> {
  await page.getByPlaceholder('Name, host or user').fill(name);
  await openMenu(page, name);
  await chooseMenuItem(page, 'Edit');
}

async function quickConnect(page: Page, address: string): Promise<void> {
  await pressElement(page, 'Quick connect');
  await getElement(page, 'Address').fill(address);
  await pressElement(page, 'Connect');
}

/** A scene that opens a demo profile and waits for `expectedText`. */
function createLoginScene(name: string, profileName: string, expectedText: string, isMain?: boolean): Scene {
  return {
    name,
    isMain,
    prepare: async (page) => {
      await openProfile(page, profileName);
      await getElement(page, expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'list',
    isMain: true,
    prepare: async (page) => {
      await pressElement(page, /^Recent: web-prod/);
      await getElement(page, 'deploy.sh').waitFor();
      await pressElement(page, 'Back');
    },
  },
  { name: 'empty', isMain: true, startOptions: ['fresh'] },
  { name: 'offline', startOptions: ['offline'] },
  { name: 'many', startOptions: ['many'] },
  { name: 'no-matches', prepare: (page) => page.getByPlaceholder('Name, host or user').fill('mainframe') },
  { name: 'menu', prepare: (page) => openMenu(page, /^nas, /) },
  { name: 'key-needed', prepare: (page) => openProfile(page, 'ci-runner') },
  {
    name: 'delete',
    prepare: async (page) => {
      await openMenu(page, /^bastion, /);
      await chooseMenuItem(page, 'Delete');
    },
  },
  { name: 'storage-unreadable', startOptions: ['corruptStorage'] },
  {
    name: 'storage-full',
    startOptions: ['writesFail'],
    prepare: async (page) => {
      await openMenu(page, /^bastion, /);
      await chooseMenuItem(page, 'Duplicate');
      await getElement(page, 'Created bastion copy').waitFor({ state: 'hidden' });
    },
  },
  { name: 'quick-connect', prepare: (page) => pressElement(page, 'Quick connect') },
  { name: 'quick-connect-invalid', prepare: (page) => quickConnect(page, 'deploy@srv.example.test:70000') },
  {
    name: 'sign-in',
    prepare: async (page) => {
      await quickConnect(page, 'deploy@srv.example.test');
      await getElement(page, 'Enter your password').waitFor();
    },
  },
  { name: 'editor-new', startOptions: ['fresh'], prepare: (page) => pressElement(page, 'New connection') },
  {
    name: 'editor-invalid',
    startOptions: ['fresh'],
    prepare: async (page) => {
      await pressElement(page, 'New connection');
      await getElement(page, 'Host').fill('2001:db8::1');
      await getElement(page, 'Port').fill('70000');
    },
  },
  {
    name: 'editor',
    isMain: true,
    prepare: async (page) => {
      await editProfile(page, 'web-prod');
      await pressElement(page, 'Test');
      await getElement(page, 'Connection works').waitFor();
    },
  },
  {
    name: 'editor-test-failed',
    prepare: async (page) => {
      await editProfile(page, 'x-refused');
      await pressElement(page, 'Test');
      await getElement(page, 'Copy error details').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-keys',
    prepare: async (page) => {
      await editProfile(page, 'ci-runner');
      await pressElement(page, /^Key, /);
    },
  },
  {
    name: 'editor-jump-host',
    prepare: async (page) => {
      await editProfile(page, 'db-replica');
      await pressElement(page, /^Jump host, /);
    },
  },
  {
    name: 'editor-jump-host-many',
    startOptions: ['many'],
    prepare: async (page) => {
      await editProfile(page, 'db-replica');
      await pressElement(page, /^Jump host, /);
      await getElement(page, 'Search jump hosts').fill('node-19');
    },
  },
  {
    name: 'editor-discard',
    prepare: async (page) => {
      await editProfile(page, 'nas');
      await getElement(page, 'Port').fill('2222');
      await pressElement(page, 'Close');
    },
  },
  {
    name: 'jump-host-deleted',
    prepare: async (page) => {
      await openMenu(page, /^bastion, /);
      await chooseMenuItem(page, 'Delete');
      await page.getByRole('alertdialog').getByText('Delete', { exact: true }).click();
      await openProfile(page, 'db-replica');
      await getElement(page, 'Try again').waitFor();
    },
  },
  {
    name: 'key-unavailable',
    startOptions: ['secretsFail'],
    prepare: async (page) => {
      await openProfile(page, 'web-prod');
      await getElement(page, 'Try again').waitFor();
    },
  },
  {
    name: 'quick-connections',
    prepare: async (page) => {
      await quickConnect(page, 'deploy@srv.example.test');
      await pressElement(page, /^phone, /);
      await getElement(page, 'Save as profile').waitFor();
      await pressElement(page, 'Back');
    },
  },
  {
    name: 'recovery',
    isErrorExpected: true,
    prepare: async (page) => {
      // Settings formats its counts while it renders.
      await page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format'));
      await openTab(page, 'Settings');
      await getElement(page, 'Back to Twinport').waitFor();
    },
  },
  {
    name: 'saved-password',
    prepare: async (page) => {
      await editProfile(page, 'nas');
      await getElement(page, 'Host').fill('srv.example.test');
      await pressElement(page, 'Test');
      await getElement(page, 'Send saved password').waitFor();
    },
  },
  createLoginScene('connecting', 'x-slow', 'Verify host key, in progress'),
  createLoginScene('unknown-host', 'staging', 'Trust and connect'),
  createLoginScene('changed-key', 'x-changed-key', 'Replace trusted key', true),
  createLoginScene('passphrase', 'worker-1', 'Unlock'),
  createLoginScene('one-time-code', 'x-one-time-code', 'Continue'),
  createLoginScene('auth-failed', 'x-auth-failed', 'Try again', true),
  createLoginScene('dns', 'x-dns', 'Try again'),
  createLoginScene('refused', 'x-refused', 'Try again'),
  createLoginScene('timeout', 'x-timeout', 'Try again'),
  createLoginScene('protocol', 'x-protocol', 'Try again'),
  {
    name: 'key-refused',
    prepare: async (page) => {
      await openProfile(page, 'x-changed-key');
      await getElement(page, 'Replace trusted key').waitFor();
      await pressElement(page, 'Cancel');
      await getElement(page, 'Try again').waitFor();
    },
  },
];
