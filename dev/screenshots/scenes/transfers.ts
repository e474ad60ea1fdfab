import type { Page } from 'playwright-core';

import { getElement, openProfile, openTab, pressElement } from '../../browser/actions';
import type { Scene } from '../Scene';

function openTransfers(page: Page): Promise<void> {
  return openTab(page, 'Transfers');
}

async function resumeAll(page: Page): Promise<void> {
  await openTransfers(page);
  await pressElement(page, 'Resume all');
}

async function startTransfers(page: Page): Promise<void> {
  await page.evaluate(() => {
    // Without a delay for each of its files, the directory would finish before the image is taken.
    fakeDevice.localFileSystem.tree.onOperation = (operation, path) =>
      operation === 'read' && path.endsWith('.js')
        ? new Promise((resolve) => setTimeout(resolve, 300))
        : undefined;
  });
  await resumeAll(page);
  await getElement(page, /· [3-9]\d\d of 1,204 files/).waitFor();
}

async function openWorkspaceWithTransfers(page: Page): Promise<void> {
  await startTransfers(page);
  await openTab(page, 'Connections');
  await openProfile(page, 'web-prod');
  await getElement(page, 'config').waitFor();
}

export const scenes: Scene[] = [
  { name: 'running', isMain: true, startOptions: ['paused'], prepare: startTransfers },
  {
    name: 'above-workspace',
    startOptions: ['paused'],
    async prepare(page) {
      await openWorkspaceWithTransfers(page);
      await pressElement(page, /^Show \d unfinished/);
    },
  },
  { name: 'progress-control', isMain: true, startOptions: ['paused'], prepare: openWorkspaceWithTransfers },
  { name: 'empty', isMain: true, startOptions: ['fresh'], prepare: openTransfers },
  { name: 'finished', prepare: openTransfers },
  { name: 'paused-offline', startOptions: ['paused', 'offline'], prepare: openTransfers },
  { name: 'many', startOptions: ['many'], prepare: resumeAll },
  {
    name: 'connection-lost',
    isMain: true,
    startOptions: ['paused'],
    async prepare(page) {
      await startTransfers(page);
      await page.evaluate(() => fakeDevice.network.servers.get('srv.example.test')?.dropConnections());
    },
  },
  {
    name: 'details',
    isMain: true,
    async prepare(page) {
      await openTransfers(page);
      await pressElement(page, 'release-2.14.0.zip');
    },
  },
  {
    name: 'not-copied',
    startOptions: ['paused'],
    async prepare(page) {
      await page.evaluate(() => {
        const { tree } = fakeDevice.localFileSystem;
        tree.addFile('/documents/deploy/site-build/.env', '', { mode: 0o000 });
        tree.addSymlink('/documents/deploy/site-build/latest', 'missing');
      });
      await openTransfers(page);
      await pressElement(page, 'Resume site-build');
      await getElement(page, /1 not copied/).waitFor();
      await getElement(page, 'Retry site-build').waitFor();
      await pressElement(page, 'site-build');
    },
  },
  {
    name: 'conflict',
    isMain: true,
    startOptions: ['paused'],
    async prepare(page) {
      await page.evaluate(() => {
        const { tree } = fakeDevice.network.servers.get('srv.example.test')!;
        const modifiedAt = Date.now() - 7 * 86_400_000;
        tree.addFile('/var/www/app/releases/site-build/assets/chunk-1.js', { size: 7_400 }, { modifiedAt });
      });
      await openTransfers(page);
      await pressElement(page, 'Resume site-build');
      await getElement(page, 'Overwrite').waitFor();
    },
  },
  {
    name: 'clear-finished',
    async prepare(page) {
      await openTransfers(page);
      await pressElement(page, 'Clear finished');
    },
  },
];
