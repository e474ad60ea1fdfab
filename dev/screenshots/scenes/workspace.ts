import type { Page } from 'playwright-core';

import { chooseMenuItem, getElement, openMenu, openProfile, pressElement } from '../../browser/actions';
import { goToPath, openFile, openWorkspace, showLocalPane } from '../../browser/workspaceActions';
import type { Scene } from '../Scene';

type Step = (page: Page) => Promise<unknown>;

/** Returns a `prepare` function that opens web-prod and runs `steps`. A string presses that element. */
function runSteps(...steps: (Step | string | RegExp)[]): Scene['prepare'] {
  return async (page) => {
    await openWorkspace(page);
    for (const step of steps) await (typeof step === 'function' ? step(page) : pressElement(page, step));
  };
}

function waitForText(text: string | RegExp): Step {
  return (page) => getElement(page, text).waitFor();
}

function chooseItem(label: string): Step {
  return (page) => chooseMenuItem(page, label);
}

function chooseEntryAction(name: string, label: string): Step {
  return (page) => openMenu(page, name).then(() => chooseMenuItem(page, label));
}

function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

function openPath(path: string): Step {
  return (page) => goToPath(page, path);
}

function viewFile(path: string): Step {
  return (page) => openFile(page, path);
}

function addFile(path: string, content: string | number[], repeatCount: number = 1): Step {
  return (page) =>
    page.evaluate(
      (file) =>
        void fakeDevice.network.servers
          .get('srv.example.test')
          ?.tree.addFile(
            file.path,
            typeof file.content === 'string'
              ? file.content.repeat(file.repeatCount)
              : Uint8Array.from(file.content),
          ),
      { path, content, repeatCount },
    );
}

function setLatency(latencyMs: number): Step {
  return (page) =>
    page.evaluate(
      (latencyMs) =>
        void Object.assign(fakeDevice.network.servers.get('srv.example.test') ?? {}, { latencyMs }),
      latencyMs,
    );
}

const goOffline: Step = (page) => page.evaluate(() => fakeDevice.networkMonitor.setOnline(false));
const openLocalDeploy: Step = async (page) => {
  await showLocalPane(page);
  await page.getByTestId('local-pane').getByText('deploy', { exact: true }).click();
};
const showRemotePane: Step = async (page) => {
  const segment = page.getByRole('radio', { name: 'Remote' });
  if (await segment.isVisible()) await segment.click();
};
const editScript = [viewFile('deploy.sh'), 'Edit', fillField('File content', '#!/bin/sh\necho "edited"\n')];

export const scenes: Scene[] = [
  { name: 'remote', isMain: true, prepare: runSteps(openLocalDeploy, showRemotePane) },
  {
    name: 'transferring',
    isMain: true,
    prepare: runSteps(
      openLocalDeploy,
      showRemotePane,
      chooseEntryAction('config', 'Download'),
      openPath('logs'),
      chooseEntryAction('access.log', 'Download'),
      'Go to app',
      (page) => page.getByRole('alert').waitFor({ state: 'hidden' }),
    ),
  },
  { name: 'local', prepare: runSteps(openLocalDeploy) },
  { name: 'local-roots', prepare: runSteps(showLocalPane, 'All folders') },
  { name: 'local-details', prepare: runSteps(openLocalDeploy, 'todo.txt') },
  {
    name: 'local-access-lost',
    prepare: runSteps(
      showLocalPane,
      'All folders',
      'Projects',
      (page) => page.evaluate(() => fakeDevice.localFileSystem.unmountRoots()),
      'More',
      chooseItem('Refresh'),
      waitForText('Re-authorise'),
    ),
  },
  {
    name: 'selection',
    isMain: true,
    prepare: runSteps(
      openLocalDeploy,
      showRemotePane,
      chooseEntryAction('logs', 'Select'),
      'backup-2027-01-10.tar.gz',
      'deploy.sh',
    ),
  },
  { name: 'entry-menu', prepare: runSteps((page) => openMenu(page, 'logs')) },
  { name: 'sort-menu', prepare: runSteps('Sort') },
  { name: 'more-menu', prepare: runSteps('More') },
  { name: 'details', isMain: true, prepare: runSteps('deploy.sh') },
  {
    name: 'details-directory',
    prepare: runSteps(chooseEntryAction('logs', 'Details'), 'Calculate', waitForText(/MB · 2 items$/)),
  },
  { name: 'details-long-name', prepare: runSteps(openPath('~/odd-names'), /^quarterly.*xlsx$/) },
  { name: 'permissions', isMain: true, prepare: runSteps('deploy.sh', /^Permissions, /) },
  { name: 'new-folder', prepare: runSteps('New folder', fillField('Folder name', 'logs')) },
  { name: 'rename', prepare: runSteps(chooseEntryAction('deploy.sh', 'Rename')) },
  {
    name: 'go-to-path',
    prepare: runSteps(
      'More',
      chooseItem('Go to path'),
      fillField('Path', '/srv/missing'),
      'Go',
      waitForText(/^No such/),
    ),
  },
  { name: 'filter', prepare: runSteps('Filter', fillField('Filter by name', 'de')) },
  { name: 'filter-no-matches', prepare: runSteps('Filter', fillField('Filter by name', 'zzz')) },
  { name: 'delete', prepare: runSteps(chooseEntryAction('releases', 'Delete')) },
  {
    name: 'delete-contents',
    prepare: runSteps(chooseEntryAction('releases', 'Delete'), 'Delete', waitForText('Delete everything')),
  },
  {
    name: 'deleting',
    prepare: runSteps(
      chooseEntryAction('releases', 'Delete'),
      'Delete',
      waitForText('Delete everything'),
      setLatency(1500),
      'Delete everything',
      waitForText(/^Deleting [1-4] of/),
    ),
  },
  {
    name: 'delete-denied',
    prepare: runSteps(openPath('/etc'), chooseEntryAction('hosts', 'Delete'), 'Delete', waitForText('OK')),
  },
  { name: 'loading', prepare: runSteps(setLatency(60_000), 'releases') },
  { name: 'empty', prepare: runSteps(openPath('~/empty')) },
  { name: 'odd-names', prepare: runSteps(openPath('~/odd-names')) },
  { name: 'permission-denied', isMain: true, prepare: runSteps(openPath('/root'), waitForText('Go up')) },
  { name: 'disconnected', isMain: true, prepare: runSteps(goOffline) },
  { name: 'disconnected-unvisited', prepare: runSteps(goOffline, 'releases') },
  {
    name: 'first-rows',
    async prepare(page) {
      await openProfile(page, 'nas');
      await getElement(page, 'photos').waitFor();
      await page.evaluate(
        () =>
          void Object.assign(fakeDevice.network.servers.get('nas.example.test') ?? {}, { latencyMs: 500 }),
      );
      await pressElement(page, 'photos');
      await getElement(page, 'IMG_1.jpg').waitFor();
    },
  },
  {
    name: 'no-sftp',
    async prepare(page) {
      await page.evaluate(() => {
        const tree = fakeDevice.network.servers.get('srv.example.test')?.tree;
        if (!tree) return;
        tree.onOperation = () =>
          Promise.reject(new Error('The server does not offer SFTP — files are unavailable'));
      });
      await openProfile(page, 'web-prod');
      await getElement(page, 'Open terminal').waitFor();
    },
  },
  {
    name: 'end-terminal',
    prepare: runSteps(
      'Terminal',
      (page) => page.waitForTimeout(1500),
      'Hide terminal',
      'Back',
      waitForText('End terminal'),
    ),
  },
  {
    name: 'viewer-text',
    isMain: true,
    prepare: runSteps(viewFile('config/nginx.conf'), waitForText('Edit')),
  },
  {
    name: 'viewer-tail',
    prepare: runSteps(
      addFile('/home/deploy/access.log', '10.0.4.17 - GET /health 200 2 ms\n', 100_000),
      viewFile('~/access.log'),
      waitForText('Read-only'),
    ),
  },
  {
    name: 'viewer-invalid-utf8',
    prepare: runSteps(
      addFile('/home/deploy/menu.txt', [0x63, 0x61, 0x66, 0xe9, 0x0a]),
      viewFile('~/menu.txt'),
      waitForText('Read-only'),
    ),
  },
  {
    name: 'viewer-binary',
    prepare: runSteps(
      addFile('/home/deploy/server', [0x7f, 0x45, 0x4c, 0x46, 0]),
      viewFile('~/server'),
      waitForText('Not a text file'),
    ),
  },
  { name: 'viewer-image', prepare: runSteps(viewFile('og-cover.png'), waitForText(/ × /)) },
  {
    name: 'viewer-denied',
    prepare: runSteps(viewFile('~/odd-names/unreadable.key'), waitForText('Try again')),
  },
  { name: 'editor', isMain: true, prepare: runSteps(viewFile('config/nginx.conf'), 'Edit') },
  { name: 'editor-discard', prepare: runSteps(...editScript, 'Stop editing') },
  {
    name: 'editor-changed',
    prepare: runSteps(
      ...editScript,
      addFile('/var/www/app/deploy.sh', 'changed'),
      'Save',
      waitForText('Overwrite'),
    ),
  },
  {
    name: 'editor-save-failed',
    prepare: runSteps(
      viewFile('/etc/hosts'),
      'Edit',
      fillField('File content', '127.0.0.1 app\n'),
      'Save',
      waitForText(/^Not saved/),
    ),
  },
];
