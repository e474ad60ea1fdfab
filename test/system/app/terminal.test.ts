import type { Page } from 'playwright-core';

import {
  chooseMenuItem,
  getElement,
  openMenu,
  openProfile,
  pressElement,
} from '../../../dev/browser/actions';
import { setUpPreview } from '../../support/browser/setUpPreview';

const openApp = setUpPreview();

function getTerminal(page: Page) {
  const frame = page.frameLocator('iframe[title="Terminal"]');
  return {
    waitForFocus: () => frame.locator('.input-field:focus').waitFor({ state: 'attached' }),
    getRow: (text: RegExp) => frame.locator('.xterm-rows > div', { hasText: text }),
  };
}

async function openTerminal() {
  const page = await openApp();
  await openProfile(page, 'web-prod');
  await getElement(page, 'deploy.sh').waitFor();
  await pressElement(page, 'Terminal');
  const terminal = getTerminal(page);
  await terminal.waitForFocus();
  return { page, terminal };
}

test('the screen of the shell survives a visit to the Workspace', async () => {
  const { page, terminal } = await openTerminal();
  await page.keyboard.type('echo ok\n');
  await terminal.getRow(/^ok\s*$/).waitFor();

  await pressElement(page, 'Hide terminal');
  await pressElement(page, 'Terminal');
  await terminal.waitForFocus();
  await page.keyboard.type('echo again\n');

  await terminal.getRow(/^again\s*$/).waitFor();
  expect(await terminal.getRow(/^ok\s*$/).count()).toBe(1);
});

test('the key bar and the keyboard type into the same line', async () => {
  const { page, terminal } = await openTerminal();
  await page.keyboard.type('echo a');
  await pressElement(page, 'Pipe');
  await terminal.getRow(/a\|/).waitFor();
  await page.keyboard.type('b\n');
  expect((await terminal.getRow(/^a/).textContent())?.trim()).toBe('a|b');
});

test('"Open terminal here" starts in that directory', async () => {
  const page = await openApp();
  await openProfile(page, 'web-prod');
  await openMenu(page, 'logs');
  await chooseMenuItem(page, 'Open terminal here');
  const prompt = getTerminal(page).getRow(/logs\$/);
  expect((await prompt.textContent())?.trim()).toBe('deploy@srv:/var/www/app/logs$');
});

test('End terminal removes the page and returns to the Workspace', async () => {
  const { page } = await openTerminal();
  await pressElement(page, 'Terminal options');
  await chooseMenuItem(page, 'End terminal');
  await page.getByRole('alertdialog').getByText('End terminal', { exact: true }).click();
  await page.locator('iframe').waitFor({ state: 'detached' });
  expect(await getElement(page, 'deploy.sh').isVisible()).toBe(true);
});
