import type { Page } from 'playwright-core';

import { chooseMenuItem, getElement, openMenu, pressElement } from '../../../dev/browser/actions';
import { VIEWPORTS } from '../../../dev/browser/viewports';
import { goToPath, openFile, openWorkspace } from '../../../dev/browser/workspaceActions';
import { setUpPreview } from '../../support/browser/setUpPreview';

type Side = 'local' | 'remote';

const openApp = setUpPreview();

/** Adds directories or files whose names are `item1` to `item{count}`, in an unsorted order. */
function addRemoteItems(page: Page, count: number, kind: 'file' | 'dir') {
  return page.evaluate(
    ([count, kind]) => {
      const server = fakeDevice.network.servers.get('srv.example.test')!;
      server.latencyMs = 0;
      for (let index = 0; index < count; index += 1) {
        const path = `/home/deploy/many/item${((index * 7919) % count) + 1}`;
        if (kind === 'dir') server.tree.addDirectory(path);
        else server.tree.addFile(path, { size: index });
      }
    },
    [count, kind] as const,
  );
}

async function scrollList(page: Page, side: Side, deltaY: number) {
  await page.getByTestId(`${side}-list`).hover();
  await page.mouse.wheel(0, deltaY);
}

/** Waits until the first row that is mostly visible is named `name`. */
function waitForTopRow(page: Page, side: Side, name: string) {
  return page.waitForFunction(
    ([side, name]) => {
      const box = document.querySelector(`[data-testid="${side}-list"]`)?.getBoundingClientRect();
      const row =
        box && document.elementFromPoint(box.x + 100, box.y + 26)?.closest('[data-testid="file-row"]');
      return row?.getAttribute('aria-label')?.startsWith(`${name},`);
    },
    [side, name],
  );
}

async function getRowHeight(page: Page) {
  return (await page.getByTestId('file-row').first().boundingBox())!.height;
}

it('shows one pane at a time on a phone', async () => {
  const page = await openApp({ viewport: VIEWPORTS.phone });
  await openWorkspace(page);
  expect(await page.getByTestId('local-pane').count()).toBe(0);
  await getElement(page, /^Downloads go here/).waitFor();

  await pressElement(page, 'Local');

  await getElement(page, 'notes.md').waitFor();
  expect(await page.getByTestId('remote-pane').count()).toBe(0);
});

it.each(['tablet', 'landscapePhone'] as const)('shows both panes side by side on a %s', async (viewport) => {
  const page = await openApp({ viewport: VIEWPORTS[viewport] });
  await openWorkspace(page);
  const localBox = (await page.getByTestId('local-pane').boundingBox())!;
  const remoteBox = (await page.getByTestId('remote-pane').boundingBox())!;
  expect(remoteBox.y).toBe(localBox.y);
  expect(remoteBox.x).toBeCloseTo(localBox.x + localBox.width, 0);
  expect(Math.abs(remoteBox.width - localBox.width)).toBeLessThan(2);

  await openMenu(page, 'config');
  await chooseMenuItem(page, 'Download');
  await page.getByTestId('local-pane').getByText('config', { exact: true }).waitFor();
});

it('keeps the path, scroll position and selection of both panes through rotations', async () => {
  const page = await openApp({ viewport: VIEWPORTS.phone });
  await addRemoteItems(page, 300, 'file');
  await openWorkspace(page);
  await goToPath(page, '~/many');
  await waitForTopRow(page, 'remote', 'item1');
  const rowHeight = await getRowHeight(page);
  await scrollList(page, 'remote', 40 * rowHeight);
  await waitForTopRow(page, 'remote', 'item41');
  await openMenu(page, 'item42');
  await chooseMenuItem(page, 'Select');
  await pressElement(page, 'Local');
  await goToPath(page, '~/deploy/site-build/assets');
  await waitForTopRow(page, 'local', 'chunk-1.js');
  await scrollList(page, 'local', 20 * rowHeight);
  await waitForTopRow(page, 'local', 'chunk-21.js');

  await page.setViewportSize(VIEWPORTS.landscapePhone);
  await waitForTopRow(page, 'local', 'chunk-21.js');
  await waitForTopRow(page, 'remote', 'item41');
  await page.setViewportSize(VIEWPORTS.phone);
  await waitForTopRow(page, 'local', 'chunk-21.js');
  await pressElement(page, 'Remote');

  await waitForTopRow(page, 'remote', 'item41');
  expect(await page.getByRole('checkbox', { checked: true }).getAttribute('aria-label')).toMatch(/^item42,/);
});

it('returns to the same rows after a visit to a subdirectory', async () => {
  const page = await openApp();
  await addRemoteItems(page, 3000, 'dir');
  await openWorkspace(page);
  await goToPath(page, '~/many');
  await getElement(page, 'item2').waitFor();
  await scrollList(page, 'remote', 100 * (await getRowHeight(page)));
  await waitForTopRow(page, 'remote', 'item101');

  await pressElement(page, 'item103');
  await getElement(page, 'This folder is empty').waitFor();
  await pressElement(page, 'Go to many');

  await waitForTopRow(page, 'remote', 'item101');
});

it('opens the editor at the line that the viewer shows', async () => {
  const page = await openApp();
  await page.evaluate(() => {
    const lines = Array.from({ length: 400 }, (_, index) => `line ${index + 1}`);
    fakeDevice.network.servers
      .get('srv.example.test')
      .tree.addFile('/home/deploy/long.txt', lines.join('\n'));
  });
  await openWorkspace(page);
  await openFile(page, '~/long.txt');
  await getElement(page, 'line 10').hover();
  await page.mouse.wheel(0, 4000);
  await getElement(page, 'line 220').waitFor();

  await pressElement(page, 'Edit');
  await page.locator('textarea:focus').waitFor();
  await page.keyboard.type('#');

  expect(await page.getByLabel('File content').inputValue()).toMatch(/^#line (19|20)\d$/m);
});

it('scrolls, sorts and filters 100,000 entries with a few dozen rows mounted', async () => {
  const page = await openApp({ viewport: VIEWPORTS.tablet });
  await addRemoteItems(page, 100_000, 'file');
  await openWorkspace(page);
  await goToPath(page, '~/many');
  await getElement(page, /^100,000 items/).waitFor();
  await waitForTopRow(page, 'remote', 'item1');

  await scrollList(page, 'remote', 100_000_000);
  await getElement(page, 'item100000').waitFor();
  expect(await page.getByTestId('remote-list').getByTestId('file-row').count()).toBeLessThan(80);

  await pressElement(page, 'Sort');
  await chooseMenuItem(page, 'Z to A');
  await waitForTopRow(page, 'remote', 'item100000');

  await pressElement(page, 'Filter');
  await page.getByLabel('Filter by name').fill('item5432');
  await getElement(page, /^11 items found/).waitFor();
  await waitForTopRow(page, 'remote', 'item54329');
});
