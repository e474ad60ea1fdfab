import type { Page } from 'playwright-core';

import { chooseMenuItem, getElement, openProfile, pressElement } from './actions';

/** Opens the demo profile web-prod, and waits for its start directory. */
export async function openWorkspace(page: Page): Promise<void> {
  await openProfile(page, 'web-prod');
  await getElement(page, 'releases').waitFor();
}

/** Does nothing if both panes are on screen. */
export async function showLocalPane(page: Page): Promise<void> {
  const segment = page.getByRole('radio', { name: 'Local' });
  if (await segment.isVisible()) await segment.click();
}

/** Opens a path in the remote pane or, if that is not on screen, in the local one. */
export async function goToPath(page: Page, path: string): Promise<void> {
  await pressElement(page, 'More');
  await chooseMenuItem(page, 'Go to path');
  await page.getByLabel('Path', { exact: true }).fill(path);
  await pressElement(page, 'Go');
  await page.getByRole('dialog', { name: 'Go to path', includeHidden: true }).waitFor({ state: 'detached' });
}

/** Opens a file in the viewer. */
export async function openFile(page: Page, path: string): Promise<void> {
  await goToPath(page, path);
  await pressElement(page, 'Open');
}
